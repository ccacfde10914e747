import { z } from 'zod';

import { joinBytes } from '@/lib/bytes';
import type { Pixels } from '@/lib/imaging/drawing/pixels';
import type { Size } from '@/lib/imaging/geometry';

import type { Survey } from './survey';

// A line of JSON, and then the bytes of the white, ink and blocks maps.

const NEW_LINE = 10;
const size = z.object({ width: z.int(), height: z.int() });
const headerSchema = z.object({
  fullEdge: z.number(),
  isPicture: z.boolean(),
  range: z.array(z.number()),
  board: z.array(z.number()).nullable(),
  stock: z.array(z.number()).nullable(),
  black: z.number(),
  greying: z.number(),
  cast: z.number(),
  maps: z.object({ white: size, ink: size, blocks: size }),
});

export function encodeSurvey(survey: Survey): Uint8Array {
  const { white, ink, blocks } = survey.maps;
  const header = new TextEncoder().encode(`${JSON.stringify(headerSchema.parse(survey))}\n`);
  return joinBytes([header, white.rgba, ink.rgba, blocks.rgba]);
}

/** Throws if the file is not whole. */
export function decodeSurvey(bytes: Uint8Array): Survey {
  let end = bytes.indexOf(NEW_LINE) + 1;
  const { maps, ...levels } = headerSchema.parse(
    JSON.parse(new TextDecoder().decode(bytes.subarray(0, end))),
  );
  function nextMap({ width, height }: Size): Pixels {
    const start = end;
    end += 4 * width * height;
    if (end > bytes.length) throw new Error('The survey is cut short');
    return { width, height, rgba: new Uint8Array(bytes.subarray(start, end)) };
  }
  return {
    ...levels,
    maps: { white: nextMap(maps.white), ink: nextMap(maps.ink), blocks: nextMap(maps.blocks) },
  };
}
