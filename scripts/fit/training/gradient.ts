import { scoreCandidates, type Scorer } from '@/lib/imaging/detect/score/scorer';

import type { Example } from './examples';
import { addToUnit } from './optimiser';

/** How far the scorer may pick its own favourite among good candidates. At 1 it grows overconfident, and loses two points. */
const OWN_SAY = 0.35;
/** A candidate with this much less overlap deserves 1/e of the belief. */
const OVERLAP_SCALE = 0.012;
const NEGLIGIBLE = 0.002;

function softmax(values: Float32Array): Float32Array {
  const top = values.reduce((most, value) => Math.max(most, value));
  const odds = values.map((value) => Math.exp(value - top));
  const total = odds.reduce((sum, value) => sum + value);
  return odds.map((value) => value / total);
}

/**
 * The loss is minus the log of the belief given to good candidates, each counted by its worth.
 * "No page found" competes with a score of 0.
 */
function scoreSlopes(scores: Float32Array, { worths }: Example): Float32Array {
  const all = new Float32Array(worths.length);
  all.set(scores);
  const deserved = softmax(all.map((score, at) => OWN_SAY * score + worths[at] / OVERLAP_SCALE));
  return softmax(all).map((belief, at) => belief - deserved[at]);
}

/** Back-propagates one example's loss through the scorer. */
export function addGradient(example: Example, scorer: Scorer, gradient: Scorer): void {
  const { scores, sideUnits, quadUnits } = scoreCandidates(example, scorer);
  const slopes = scoreSlopes(scores, example);
  const [units, width] = [scorer.quad.length, scorer.side.length];
  const sides = sideUnits.length / width;
  const summarySlopes = new Float32Array(sides * units);
  for (let quad = 0; quad < example.count; quad++) {
    if (Math.abs(slopes[quad]) < NEGLIGIBLE) continue;
    for (let unit = 0; unit < units; unit++) {
      if (quadUnits[quad * units + unit] === 0) continue;
      const slope = slopes[quad] * scorer.score[unit];
      gradient.score[unit] += slopes[quad] * quadUnits[quad * units + unit];
      addToUnit(gradient.quad[unit], slope, example.quadFeatures, quad);
      addToUnit(gradient.photo[unit], slope, example.photoFeatures, 0);
      for (let slot = 4 * quad; slot < 4 * quad + 4; slot++)
        summarySlopes[example.sideIndex[slot] * units + unit] += slope;
    }
  }
  const sideSlopes = new Float64Array(width);
  for (let side = 0; side < sides; side++) {
    for (let unit = 0; unit < units; unit++) {
      const slope = summarySlopes[side * units + unit];
      if (slope === 0) continue;
      addToUnit(gradient.summary[unit], slope, sideUnits, side);
      const weights = scorer.summary[unit];
      for (let at = 0; at < width; at++) sideSlopes[at] += slope * weights[at];
    }
    for (let at = 0; at < width; at++) {
      if (sideSlopes[at] !== 0 && sideUnits[side * width + at] > 0)
        addToUnit(gradient.side[at], sideSlopes[at], example.sideFeatures, side);
      sideSlopes[at] = 0;
    }
  }
}
