import type { Layer, Studio } from '@/lib/imaging/layer';

import { percentile, samplePage } from './levels';
import { LUMA } from './tone';

/** On a nearly blank page both percentiles are paper, and a full stretch would show only its grain. */
const MOST_GAIN = 2.5;

/** Stretches brightness so that its 1st to 99th percentile covers the full range. */
export function autoBoost(studio: Studio, page: Layer): Layer {
  const { luma } = samplePage(studio, page);
  const [low, high] = [percentile(luma, 0.01) / 255, percentile(luma, 0.99) / 255];
  const range = Math.max(high - low, 1 / MOST_GAIN);
  const black = Math.max(0, high - range);
  // Colour grows only as a longer exposure would make it, so tinted light does not turn paper yellow.
  const exposure = 1 / (black + range);
  const rows = LUMA.flatMap((_, row) => [
    ...LUMA.map((weight, column) => (1 / range - exposure) * weight + (row === column ? exposure : 0)),
    0,
    -black / range,
  ]);
  return { ...page, colorMatrices: [[...rows, 0, 0, 0, 1, 0]] };
}
