import type { SkImage } from '@shopify/react-native-skia';

import { readPanels } from '@/lib/imaging/detect/passes';
import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { inDrawScope } from '@/lib/imaging/drawing/layer';
import { sizeOf } from '@/lib/imaging/drawing/pixels';
import { distance, type Point, type Size } from '@/lib/imaging/geometry';
import { LUMA } from '@/lib/imaging/luma';

export const STATIONS = 40;
export const DEPTHS = 56;

/** A guess at a side, in the photo's pixels, with the page on its right, and how far to look to each hand. */
export interface Stretch {
  from: Point;
  to: Point;
  reach: number;
}

/** The photo along a stretch, straightened: a row for each station, running from outside the page to inside. */
export interface Strip extends Stretch {
  photo: Size;
  /** Four bytes to a sample: by default, brightness and two colour differences. */
  samples: Uint8Array;
}

/** `shader` makes each sample, and begins with `STRIP_INPUTS`. */
export type ReadStrips = (stretches: Stretch[], shader?: string) => Strip[];

export const STRIP_INPUTS = `
uniform shader source;
uniform float2 origin;
uniform float2 along;
uniform float2 inward;
float3 photo(float2 spot) { return source.eval(origin + spot.x * inward + spot.y * along).rgb; }`;

// Averaging along the side quietens texture and leaves the edge as sharp as it was.
const COLORS = `${STRIP_INPUTS}
half4 main(float2 at) {
  float3 rgb = float3(0.0);
  for (float tap = 0.5; tap < 6.0; tap += 1.0) {
    rgb += photo(at + float2(fract(tap / 3.0), tap / 6.0) - 0.5) / 6.0;
  }
  float luma = dot(rgb, float3(${LUMA.join()}));
  return half4(luma, saturate(rgb.br - luma + 0.5), 1.0);
}`;

/** Where a place in the strip is in the photo. Both run from 0 at the strip's corner. */
export function placeOf({ from, to, reach }: Stretch, station: number, depth: number): Point {
  const along = station / STATIONS;
  const inward = (((2 * depth) / DEPTHS - 1) * reach) / distance(from, to);
  return {
    x: from.x + along * (to.x - from.x) - inward * (to.y - from.y),
    y: from.y + along * (to.y - from.y) + inward * (to.x - from.x),
  };
}

export function readStrips(
  graphics: Graphics,
  photo: SkImage,
  stretches: Stretch[],
  shader = COLORS,
): Strip[] {
  const panels = stretches.map((stretch) => {
    const [origin, along, inward] = [placeOf(stretch, 0, 0), placeOf(stretch, 1, 0), placeOf(stretch, 0, 1)];
    const steps = [along, inward].flatMap(({ x, y }) => [x - origin.x, y - origin.y]);
    return { shader, uniforms: [origin.x, origin.y, ...steps] };
  });
  const size = { width: DEPTHS, height: STATIONS };
  const rows = inDrawScope(graphics, (scope) => readPanels(scope, photo, size, panels));
  return stretches.map((stretch, index) => ({ ...stretch, photo: sizeOf(photo), samples: rows[index] }));
}
