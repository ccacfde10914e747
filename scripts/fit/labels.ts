import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import type { SkImage } from '@shopify/react-native-skia';
import { z } from 'zod';

import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { FULL_FRAME, mapQuad, type Quad } from '@/lib/imaging/geometry';
import { decodeImage } from '@/lib/imaging/import/photo';

export interface Truth {
  /** Null for a picture that is best left whole: no document, or a flat one. */
  truth: Quad | null;
  /** Whether it is a flat scan or a screenshot. */
  isFlat: boolean;
}

export interface Label extends Truth {
  path: string;
  source: string;
  /** The scene. Photos of one group are never split between fitting and testing. */
  group: string;
  kind: string;
}

const labelsRule = z.array(
  z.object({
    file: z.string(),
    source: z.string(),
    group: z.string(),
    kind: z.string(),
    corners: z
      .array(z.tuple([z.number(), z.number()]))
      .length(4)
      .nullable(),
  }),
);

/** Reads a list of photos that lie beside it. */
export function readLabels(path: string): Label[] {
  return labelsRule.parse(JSON.parse(readFileSync(path, 'utf8'))).map(({ file, corners, ...label }) => ({
    ...label,
    path: join(dirname(path), file),
    isFlat: label.kind === 'flat',
    truth:
      corners && label.kind !== 'flat'
        ? mapQuad(FULL_FRAME, (_, at) => ({ x: corners[at][0], y: corners[at][1] }))
        : null,
  }));
}

/** The caller disposes the image. */
export function openLabelled(graphics: Graphics, { path }: Label): SkImage {
  return decodeImage(graphics, new Uint8Array(readFileSync(path)));
}
