import type { SkImage } from '@shopify/react-native-skia';

import { samplingFor, warpedLayer, type DrawScope } from '@/lib/imaging/drawing/layer';
import { readPixels } from '@/lib/imaging/drawing/pixels';
import { invert } from '@/lib/imaging/flatten/perspective';

import type { Snippet } from './snippets';

export const PATCH = { width: 48, height: 16 };
export const PATCH_PIXELS = PATCH.width * PATCH.height;
/** In heights of the line, to take in its ascenders and descenders. */
const PATCH_REACH = 1.6;

/** From a patch's place in the strip to the page. A sideways snippet is read from the bottom up. */
function stripToPage({ isSideways, along, middle, height, slope }: Snippet, index: number): number[] {
  const scale = (PATCH_REACH * height) / PATCH.height;
  const forward = isSideways ? -scale : scale;
  const row = (byX: number, byY: number, centre: number) => [
    byX,
    byY,
    centre - (byX * PATCH.height) / 2 - byY * PATCH.width * (index + 0.5),
  ];
  const alongRow = row(-slope * scale, forward, along);
  const acrossRow = row(scale, slope * forward, middle);
  return isSideways ? [...acrossRow, ...alongRow, 0, 0, 1] : [...alongRow, ...acrossRow, 0, 0, 1];
}

/** The snippets' greys, level and at one size, each column by column. */
export function cutPatches(scope: DrawScope, page: SkImage, snippets: Snippet[]): Uint8Array[] {
  if (snippets.length === 0) return [];
  const { graphics, disposeLater } = scope;
  const size = { width: PATCH.height, height: PATCH.width * snippets.length };
  const paint = disposeLater(graphics.skia.Paint());
  const strip = graphics.render(size, (canvas) =>
    snippets.forEach((snippet, index) => {
      const sampling = samplingFor((PATCH_REACH * snippet.height) / PATCH.height);
      paint.setShader(warpedLayer(scope, page, size, invert(stripToPage(snippet, index)), sampling).shader);
      canvas.drawRect({ x: 0, y: index * PATCH.width, width: PATCH.height, height: PATCH.width }, paint);
    }),
  );
  const { rgba } = readPixels(disposeLater(strip));
  return snippets.map((_, index) => {
    const patch = new Uint8Array(PATCH_PIXELS);
    for (let at = 0, from = 4 * index * PATCH_PIXELS; at < PATCH_PIXELS; at++, from += 4)
      patch[at] = rgba[from];
    return patch;
  });
}

/** The patch with a mean of 0 and a spread of 1, and its ink positive, be it darker than its ground or lighter. */
export function inkOf(patch: Uint8Array): Float32Array {
  const { width, height } = PATCH;
  const count = width * height;
  let [sum, squares, rim] = [0, 0, 0];
  for (let at = 0; at < count; at++) {
    const grey = patch[at];
    sum += grey;
    squares += grey * grey;
  }
  for (let at = 0; at < count; at += height) rim += patch[at] + patch[at + height - 1];
  const mean = sum / count;
  const gain = (rim > 2 * width * mean ? -1 : 1) / Math.sqrt(squares / count - mean * mean + 1);
  const ink = new Float32Array(count);
  for (let at = 0; at < count; at++) ink[at] = gain * (patch[at] - mean);
  return ink;
}
