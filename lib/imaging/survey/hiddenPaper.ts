import type { Pixels } from '@/lib/imaging/drawing/pixels';

import { eachLine, regionsOf } from './grid';
import { colorBetween, type Sample } from './sample';

/** For each hidden cell, the colours of the nearest bare cell in four directions, weighted, and the weight. */
function gatherBarePaper({ width, height, rgba, luma }: Sample, bare: Uint8Array): Float32Array {
  const sums = new Float32Array(rgba.length);
  function sweep(start: number, stride: number, count: number): void {
    let last = -1;
    let paper = -1;
    for (let cell = start; cell !== start + stride * count; cell += stride) {
      if (bare[cell]) {
        // The last bare cell may be part of the way down the block's edge.
        paper = last >= 0 && last === cell - stride && luma[last] > luma[cell] ? last : cell;
        last = cell;
      } else if (last >= 0) {
        const weight = (stride / (cell - last)) ** 2;
        for (let channel = 0; channel < 3; channel++)
          sums[4 * cell + channel] += weight * rgba[4 * paper + channel];
        sums[4 * cell + 3] += weight;
      }
    }
  }
  eachLine({ width, height }, sweep);
  return sums;
}

/**
 * The paper's likely colour where a picture or a block of colour hides it, and transparent where it shows.
 * Under the desk it is black, beside which anything is white.
 */
export function hiddenPaper(cells: Sample, bare: Uint8Array, desk: Uint8Array): Pixels {
  const { width, height, rgba } = cells;
  const usual = colorBetween(cells, 0.6, 0.95);
  const sums = gatherBarePaper(cells, bare);
  const patch = new Uint8Array(rgba);
  for (let cell = 0; cell < bare.length; cell++) patch[4 * cell + 3] = 0;
  for (let cell = 0; cell < bare.length; cell++) {
    if (bare[cell]) continue;
    const weight = sums[4 * cell + 3];
    for (let channel = 0; channel < 3; channel++) {
      const level = weight ? sums[4 * cell + channel] / weight : 255 * usual[channel];
      patch[4 * cell + channel] = desk[cell] ? 0 : level;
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

/** Bold print hides a few cells too, but has fewer than this that are hidden on every side. */
const LEAST_BLOCK = 8;

/** Opaque where there is a picture or a block of colour, and transparent elsewhere. */
export function blocksOf(cells: Sample, bare: Uint8Array): Pixels {
  const { width, height } = cells;
  const rgba = new Uint8Array(4 * bare.length);
  const isInner = (cell: number) =>
    !(bare[cell - 1] | bare[cell + 1] | bare[cell - width] | bare[cell + width]);
  for (const region of regionsOf(
    cells,
    bare.map((shows) => 1 - shows),
  )) {
    if (region.filter(isInner).length < LEAST_BLOCK) continue;
    for (const cell of region) rgba.fill(255, 4 * cell, 4 * cell + 4);
  }
  return { width, height, rgba };
}
