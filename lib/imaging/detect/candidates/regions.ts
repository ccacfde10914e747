import type { Maps } from '@/lib/imaging/detect/maps';

import { CELL, type Overview } from './overview';

/** What is summed over the inside of a candidate. */
export const REGION = {
  area: 0,
  luma: 1,
  blue: 2,
  red: 3,
  lumaSquared: 4,
  tintSquared: 5,
  print: 6,
  chalk: 7,
  clutter: 8,
  writing: 9,
};
export const REGION_CHANNELS = 10;

/**
 * Running sums along each row of a coarse grid. Adding them up along an outline gives the sum over its
 * inside (Green's theorem), so a candidate's inside costs four additions whatever its size.
 */
export interface Regions {
  columns: number;
  rows: number;
  /** Indexed by row, then column boundary, then channel. */
  sums: Float32Array;
  /** Over the whole map, in pixels. */
  totals: Float64Array;
}

export function sumRegions(
  { width, gradient, ink, color }: Maps,
  { columns, rows, writing }: Overview,
): Regions {
  const sums = new Float32Array(rows * (columns + 1) * REGION_CHANNELS);
  const totals = new Float64Array(REGION_CHANNELS);
  const diagonal = 4 * (width + 1);
  for (let row = 0, to = 0; row < rows; row++) {
    let [luma, blue, red, lumaSquared, tintSquared, print, chalk, clutter, written] = [
      0, 0, 0, 0, 0, 0, 0, 0, 0,
    ];
    for (
      let column = 0, at = 4 * ((row * CELL + 1) * width + 1);
      column < columns;
      column++, at += 4 * CELL
    ) {
      const bright = ink[at + 2] / 255 - 0.5;
      const bluish = color[at + 1] / 255 - 0.5;
      const reddish = color[at + 2] / 255 - 0.5;
      const busy = gradient[at] / 255;
      to += REGION_CHANNELS;
      sums[to] = (column + 1) * CELL;
      sums[to + 1] = luma += CELL * bright;
      sums[to + 2] = blue += CELL * bluish;
      sums[to + 3] = red += CELL * reddish;
      sums[to + 4] = lumaSquared += CELL * bright * bright;
      sums[to + 5] = tintSquared += CELL * (bluish * bluish + reddish * reddish);
      sums[to + 6] = print += (ink[at - diagonal] + ink[at] + ink[at + diagonal]) / 255;
      sums[to + 7] = chalk += (ink[at + 1 - diagonal] + ink[at + 1] + ink[at + 1 + diagonal]) / 255;
      sums[to + 8] = clutter += CELL * busy;
      sums[to + 9] = written += CELL * writing[row * columns + column];
    }
    for (let channel = 0; channel < REGION_CHANNELS; channel++) totals[channel] += CELL * sums[to + channel];
    to += REGION_CHANNELS;
  }
  return { columns, rows, sums, totals };
}
