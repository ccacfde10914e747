import type { DrawScope, Layer } from '@/lib/imaging/drawing/layer';
import { LUMA } from '@/lib/imaging/luma';
import type { Survey } from '@/lib/imaging/survey/survey';

import { BELOW_INK, color } from './color';
import { groundMatrix } from './tone';

/** On a nearly blank page both percentiles are paper, and a full stretch would show only its grain. */
const MOST_GAIN = 2.5;

// Even paper is the 99th percentile already, so its stretch only raises the black point to the 1st.
const STRETCHED = `max(${BELOW_INK}, min(pageInk, ${1 - 1 / MOST_GAIN}))`;

/** Brightness is stretched, and colour grows only as a longer exposure would make it. */
function stretchMatrix([low, high]: number[]): number[] {
  const range = Math.max(high - low, 1 / MOST_GAIN);
  const black = Math.max(0, high - range);
  const exposure = 1 / (black + range);
  const rows = LUMA.flatMap((_, row) => [
    ...LUMA.map((weight, column) => weight / range + exposure * (Number(row === column) - weight)),
    0,
    -black / range,
  ]);
  return [...rows, 0, 0, 0, 1, 0];
}

/** Stretches the 1st to 99th percentile of brightness over the full range. Paper and boards are evened first. */
export function autoBoost(scope: DrawScope, page: Layer, survey: Survey): Layer {
  if (survey.isPicture) return { ...page, colorMatrices: [stretchMatrix(survey.range)] };
  const even = color(scope, page, survey, STRETCHED);
  return survey.stock ? { ...even, colorMatrices: [groundMatrix(survey.stock, 0)] } : even;
}
