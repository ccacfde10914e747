import type { Pixels } from '@/lib/imaging/drawing/pixels';

import { floodPaper } from './floodPaper';
import { colorBetween, type Sample } from './levels';

/** Filters turn the last tenth of the range white. Brighter paper under a picture saves its pale tones. */
const HEADROOM = 1.06;

/** For each hidden cell, the colours of the nearest bare cell in four directions, weighted, and the weight. */
function gatherBarePaper({ width, height, rgba }: Pixels, bare: Uint8Array): Float32Array {
  const sums = new Float32Array(rgba.length);
  function sweep(start: number, stride: number, count: number): void {
    let last = -1;
    for (let cell = start; cell !== start + stride * count; cell += stride) {
      if (bare[cell]) last = cell;
      else if (last >= 0) {
        const weight = (stride / (cell - last)) ** 2;
        for (let channel = 0; channel < 3; channel++)
          sums[4 * cell + channel] += weight * rgba[4 * last + channel];
        sums[4 * cell + 3] += weight;
      }
    }
  }
  for (let y = 0; y < height; y++) {
    sweep(y * width, 1, width);
    sweep((y + 1) * width - 1, -1, width);
  }
  for (let x = 0; x < width; x++) {
    sweep(x, width, height);
    sweep((height - 1) * width + x, -width, height);
  }
  return sums;
}

/** The paper's likely colour where a picture or a block of colour hides it, and transparent where it shows. */
export function hiddenPaper(cells: Sample): Pixels {
  const { width, height, rgba } = cells;
  const usual = colorBetween(cells, 0.6, 0.95);
  const bare = floodPaper(cells, usual);
  const sums = gatherBarePaper(cells, bare);
  const patch = new Uint8Array(rgba);
  for (let cell = 0; cell < bare.length; cell++) patch[4 * cell + 3] = 0;
  for (let cell = 0; cell < bare.length; cell++) {
    if (bare[cell]) continue;
    const weight = sums[4 * cell + 3];
    for (let channel = 0; channel < 3; channel++) {
      const level = weight ? sums[4 * cell + channel] / weight : 255 * usual[channel];
      patch[4 * cell + channel] = Math.min(255, HEADROOM * level);
    }
    // The block's edge may lie in a neighbour, so those are covered too, each in its own colour.
    const x = cell % width;
    for (let row = cell - width; row <= cell + width; row += width) {
      for (let near = x > 0 ? row - 1 : row; near <= (x < width - 1 ? row + 1 : row); near++)
        patch[4 * near + 3] = 255;
    }
  }
  return { width, height, rgba: patch };
}
