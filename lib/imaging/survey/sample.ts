import type { Pixels } from '@/lib/imaging/drawing/pixels';
import { LUMA } from '@/lib/imaging/luma';

export interface Sample extends Pixels {
  luma: Uint8Array;
}

export function withLuma(pixels: Pixels): Sample {
  const { rgba } = pixels;
  const [red, green, blue] = LUMA;
  const luma = new Uint8Array(rgba.length / 4);
  for (let i = 0; i < luma.length; i++) {
    luma[i] = red * rgba[4 * i] + green * rgba[4 * i + 1] + blue * rgba[4 * i + 2] + 0.5;
  }
  return { ...pixels, luma };
}

export const colorAt = ({ rgba }: Pixels, cell: number) => [
  rgba[4 * cell],
  rgba[4 * cell + 1],
  rgba[4 * cell + 2],
];

/** The level that this share of the values does not exceed. */
export function percentile(values: Uint8Array, share: number): number {
  const counts = new Uint32Array(256);
  for (let i = 0; i < values.length; i++) counts[values[i]]++;
  let level = 0;
  for (let seen = counts[0]; seen < share * values.length; seen += counts[level]) level++;
  return level;
}

/** The mean colour, from 0 to 1, of the pixels whose brightness lies between two percentiles. */
export function colorBetween({ rgba, luma }: Sample, from: number, to: number): number[] {
  const [low, high] = [percentile(luma, from), percentile(luma, to)];
  let [red, green, blue, count] = [0, 0, 0, 0];
  for (let i = 0; i < luma.length; i++) {
    if (luma[i] < low || luma[i] > high) continue;
    red += rgba[4 * i];
    green += rgba[4 * i + 1];
    blue += rgba[4 * i + 2];
    count++;
  }
  return [red, green, blue].map((sum) => sum / count / 255);
}
