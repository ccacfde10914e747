import { drawToImage, type Layer, type DrawScope } from '@/lib/imaging/drawing/layer';
import { readPixels, type Pixels } from '@/lib/imaging/drawing/pixels';
import { scaleToEdge } from '@/lib/imaging/geometry';
import { LUMA } from '@/lib/imaging/luma';

/** About 18,000 samples: enough for a 1st percentile, and few enough to loop over without a JIT. */
const SAMPLE_EDGE = 160;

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

/** Pixels picked on a grid. Averaging would turn thin black strokes grey. */
export function samplePage(scope: DrawScope, page: Layer): Sample {
  return withLuma(readPixels(drawToImage(scope, page, scaleToEdge(page.size, SAMPLE_EDGE))));
}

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
