import type { Layer, DrawScope } from '@/lib/imaging/drawing/layer';
import { LUMA, lumaOf } from '@/lib/imaging/luma';

import { colorBetween, percentile, samplePage, type Sample } from './levels';
import { hasLightWriting } from './writing';

/** On a nearly blank page both percentiles are paper, and a full stretch would show only its grain. */
const MOST_GAIN = 2.5;
/** A tint up to this strong is the lamp's. One twice as strong is the paper's own, and stays. */
const LAMP_TINT = 0.15;

/** How far each channel of the brightest parts is from grey, as a share of their brightness. */
function lampTint(sample: Sample): number[] {
  if (hasLightWriting(sample)) return [0, 0, 0];
  const brightest = colorBetween(sample, 0.6, 0.99);
  const level = lumaOf(brightest);
  const tint = brightest.map((channel) => (channel - level) / Math.max(level, 0.1));
  const strength = Math.max(...tint.map(Math.abs));
  return tint.map((share) => share * Math.min(1, Math.max(0, 2 - strength / LAMP_TINT)));
}

/**
 * Stretches brightness so that its 1st to 99th percentile covers the full range. Colour grows only as a longer
 * exposure would make it, less the lamp's tint, which the stretch would otherwise make stronger.
 */
export function autoBoost(scope: DrawScope, page: Layer): Layer {
  const sample = samplePage(scope, page);
  const [low, high] = [percentile(sample.luma, 0.01) / 255, percentile(sample.luma, 0.99) / 255];
  const range = Math.max(high - low, 1 / MOST_GAIN);
  const black = Math.max(0, high - range);
  const exposure = 1 / (black + range);
  const rows = lampTint(sample).flatMap((tint, row) => [
    ...LUMA.map(
      (weight, column) => weight / range + exposure * (Number(row === column) - weight * (1 + tint)),
    ),
    0,
    -black / range,
  ]);
  return { ...page, colorMatrices: [[...rows, 0, 0, 0, 1, 0]] };
}
