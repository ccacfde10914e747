import type { Maps } from '@/lib/imaging/detect/maps';

import type { Line } from './lines';
import { CELL, type Overview } from './overview';
import { CHANNELS, LEFT_BAND, RIGHT_BAND, STRIDE, type Profile } from './profiles';

/** In pixels from the line. */
const NEAR = 2.5;
const FAR = 7;
const BEYOND = 16;

/** Writes what lies on each hand of a line at each station, in the order of `ON_LINE` and `BAND`. */
export function sampleBands(
  { sums, start, stations, bows }: Profile,
  { nx, ny, offset }: Line,
  { maps, overview }: { maps: Maps; overview: Overview },
): void {
  const { width, height, gradient, ink, color } = maps;
  const { columns, rows, writingAround } = overview;
  function writingAt(x: number, y: number): number {
    const isOutside = x < 0 || y < 0 || x >= columns * CELL || y >= rows * CELL;
    return isOutside ? 0 : writingAround[((y / CELL) | 0) * columns + ((x / CELL) | 0)];
  }
  function unlikeness(a: number, b: number): number {
    const blue = color[a + 1] - color[b + 1];
    const red = color[a + 2] - color[b + 2];
    const luma = ink[a + 2] - ink[b + 2];
    const squared = luma * luma + 4 * (blue * blue + red * red);
    return squared / (squared + 300);
  }
  function pixelAt(x: number, y: number): number {
    return (
      4 *
      ((y < 0 ? 0 : y >= height ? height - 1 : y | 0) * width + (x < 0 ? 0 : x >= width ? width - 1 : x | 0))
    );
  }
  function sampleBand(to: number, near: number, far: number, on: number, across: number): void {
    sums[to] = ink[near + 2] / 255 - 0.5;
    sums[to + 1] = color[near + 1] / 255 - 0.5;
    sums[to + 2] = color[near + 2] / 255 - 0.5;
    sums[to + 3] = ink[near] / 255;
    sums[to + 4] = (ink[near + 1] + ink[far + 1]) / 510;
    sums[to + 5] = ink[far] / 255;
    sums[to + 6] = gradient[far] / 255;
    sums[to + 7] = unlikeness(near, far);
    sums[to + 10] = unlikeness(across, far);
    sums[to + 11] = gradient[near] / (gradient[near] + gradient[on] + 10);
  }
  for (let station = 0, to = CHANNELS; station < stations; station++, to += CHANNELS) {
    const along = start + (station + 0.5) * STRIDE;
    const away = offset + (bows[station] + bows[station + 1]) / 2;
    const x = width / 2 + nx * away - ny * along;
    const y = height / 2 + ny * away + nx * along;
    if (x < 0 || y < 0 || x > width || y > height) continue;
    const on = pixelAt(x, y);
    const right = pixelAt(x - NEAR * nx, y - NEAR * ny);
    const left = pixelAt(x + NEAR * nx, y + NEAR * ny);
    const farRight = pixelAt(x - FAR * nx, y - FAR * ny);
    const farLeft = pixelAt(x + FAR * nx, y + FAR * ny);
    sampleBand(to + RIGHT_BAND, right, farRight, on, left);
    sampleBand(to + LEFT_BAND, left, farLeft, on, right);
    sums[to + RIGHT_BAND + 8] = writingAt(x - FAR * nx, y - FAR * ny);
    sums[to + RIGHT_BAND + 9] = writingAt(x - BEYOND * nx, y - BEYOND * ny);
    sums[to + LEFT_BAND + 8] = writingAt(x + FAR * nx, y + FAR * ny);
    sums[to + LEFT_BAND + 9] = writingAt(x + BEYOND * nx, y + BEYOND * ny);
    const step = ink[right + 2] - ink[left + 2];
    const stepSize = step < 0 ? -step : step;
    const farStep = ink[farRight + 2] - ink[farLeft + 2];
    const blue = color[right + 1] - color[left + 1];
    const red = color[right + 2] - color[left + 2];
    const tint = blue * blue + red * red;
    sums[to] = 1;
    if (sums[to + 1] > 1) sums[to + 1] = 1;
    if (sums[to + 2] > 1) sums[to + 2] = 1;
    sums[to + 4] = ink[on] / 255;
    sums[to + 5] = step / (stepSize + 15);
    sums[to + 6] = stepSize / (stepSize + 15);
    sums[to + 7] = tint / (tint + 60);
    sums[to + 8] = farStep / ((farStep < 0 ? -farStep : farStep) + 15);
  }
}
