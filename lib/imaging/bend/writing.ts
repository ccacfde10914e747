import type { SkImage } from '@shopify/react-native-skia';

import { drawToImage, nearestLayer, shaderLayer, type DrawScope } from '@/lib/imaging/drawing/layer';
import { readPixels, type Pixels } from '@/lib/imaging/drawing/pixels';
import { FULL_FRAME, inWholePixels, mapQuad, type Point } from '@/lib/imaging/geometry';

import type { Plane } from './plane';
import { slicesOf } from './slices';

/** A short piece of a line of writing, or of a ruled line, in the unit square. */
export interface Stroke extends Point {
  /** Its direction, of which the larger part is 1. */
  way: Point;
  weight: number;
}

const WINDOW = 14;
const MOST_SHIFT = 4;

const INK_EDGES = `
uniform shader slices;

half level(float2 at, float away) { return dot(slices.eval(at + float2(away, 0)).rgb, half3(1.0 / 3)); }

half4 main(float2 at) {
  half here = level(at, -1), next = level(at, 1);
  half before = max(max(here, level(at, -3)), max(level(at, -8), level(at, -${28})));
  half after = max(max(next, level(at, 3)), max(level(at, 8), level(at, ${28})));
  half paper = min(before, after);
  half change = (min(next, paper) - min(here, paper)) / (paper + 0.05);
  return half4(saturate(128.0 / 255 + change), 0, 0, 1);
}`;

function followLines({
  width,
  height,
  rgba,
}: Pixels): { at: number; slice: number; shift: number; weight: number }[] {
  const changes = new Int8Array(width * height);
  for (let at = 0; at < changes.length; at++) changes[at] = rgba[4 * at] - 128;
  const found = [];
  const fits = new Float64Array(2 * MOST_SHIFT + 1);
  for (let slice = 1; slice < height - 1; slice++) {
    for (let at = MOST_SHIFT; at + WINDOW + MOST_SHIFT <= width; at += 10) {
      const start = slice * width + at;
      const end = start + WINDOW;
      let energy = 0;
      for (let i = start; i < end; i++) energy += changes[i] * changes[i];
      if (energy < 300) continue;
      let best = 0;
      for (let shift = -MOST_SHIFT; shift <= MOST_SHIFT; shift++) {
        let together = 0;
        let apart = energy;
        for (let i = start; i < end; i++) {
          const before = changes[i - width - shift];
          const after = changes[i + width + shift];
          const sum = before + changes[i] + after;
          together += sum * sum;
          apart += before * before + after * after;
        }
        fits[shift + MOST_SHIFT] = together / (3 * apart);
        if (fits[shift + MOST_SHIFT] > fits[best]) best = shift + MOST_SHIFT;
      }
      if (best === 0 || best === 2 * MOST_SHIFT || fits[best] < 0.75) continue;
      const between =
        (fits[best + 1] - fits[best - 1]) / (2 * (2 * fits[best] - fits[best + 1] - fits[best - 1]));
      found.push({
        at: at + WINDOW / 2,
        slice: slice + 0.5,
        shift: best - MOST_SHIFT + between,
        weight: ((fits[best] - 0.75) / (1 - 0.75)) ** 1,
      });
    }
  }
  return found;
}

/** The strokes that run roughly along one axis of the unit square. */
export function readStrokes(scope: DrawScope, photo: SkImage, plane: Plane, axis: keyof Point): Stroke[] {
  const [along, across] = axis === 'x' ? [plane.width, plane.height] : [plane.height, plane.width];
  const inSquare = ({ x, y }: Point) => (axis === 'x' ? { x: y, y: x } : { x, y });
  const size = inWholePixels({ width: 640 * across, height: 56 * along });
  const slices = slicesOf(scope, photo, plane, mapQuad(FULL_FRAME, inSquare), size);
  const edges = readPixels(drawToImage(scope, shaderLayer(scope, INK_EDGES, [nearestLayer(scope, slices)])));
  return followLines(edges).map(({ at, slice, shift, weight }) => ({
    ...inSquare({ x: at / size.width, y: slice / size.height }),
    way: inSquare({ x: (shift * size.height) / size.width, y: 1 }),
    weight,
  }));
}
