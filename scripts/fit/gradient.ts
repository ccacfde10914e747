import { scoreCandidates, type Layer, type Weights } from '@/lib/imaging/detect/score/scorer';

import type { Example } from './examples';

/** How far the scorer may pick its own favourite among good candidates. At 1 it grows overconfident, and loses two points. */
const OWN_SAY = 0.35;
/** A candidate with this much less overlap deserves 1/e of the belief. */
const OVERLAP_SCALE = 0.02;

function softmax(values: number[]): number[] {
  const top = Math.max(...values);
  const odds = values.map((value) => Math.exp(value - top));
  const total = odds.reduce((sum, value) => sum + value);
  return odds.map((value) => value / total);
}

/**
 * The loss is minus the log of the belief given to good candidates, each counted by its worth.
 * "No document" competes with a score of 0, and is worth what the whole frame is.
 */
function scoreSlopes(scores: Float32Array, { overlaps }: Example): number[] {
  const all = [...scores, 0];
  const fit = [...overlaps, overlaps[0]];
  const beliefs = softmax(all);
  const deserved = softmax(all.map((score, at) => OWN_SAY * score + fit[at] / OVERLAP_SCALE));
  return beliefs.map((belief, at) => belief - deserved[at]);
}

function addToUnit(layer: Layer, unit: number, slope: number, inputs: Float32Array, row: number): void {
  const weights = layer[unit];
  const width = weights.length - 1;
  for (let at = 0; at < width; at++) weights[at] += slope * inputs[row * width + at];
  weights[width] += slope;
}

/** Back-propagates one example's loss through the scorer. */
export function addGradient(example: Example, weights: Weights, gradient: Weights): void {
  const { scores, sideUnits, quadUnits } = scoreCandidates(example, weights);
  const slopes = scoreSlopes(scores, example);
  const [units, width] = [weights.quad.length, weights.side.length];
  const sideSlopes = new Float32Array(sideUnits.length);
  for (let quad = 0; quad < example.count; quad++) {
    if (Math.abs(slopes[quad]) < 1e-3) continue;
    for (let unit = 0; unit < units; unit++) {
      if (quadUnits[quad * units + unit] === 0) continue;
      const slope = slopes[quad] * weights.score[unit];
      gradient.score[unit] += slopes[quad] * quadUnits[quad * units + unit];
      addToUnit(gradient.quad, unit, slope, example.quadFeatures, quad);
      for (let slot = 4 * quad; slot < 4 * quad + 4; slot++) {
        const side = example.sideIndex[slot];
        addToUnit(gradient.summary, unit, slope, sideUnits, side);
        for (let at = 0; at < width; at++) sideSlopes[side * width + at] += slope * weights.summary[unit][at];
      }
    }
  }
  for (let at = 0; at < sideSlopes.length; at++) {
    if (sideSlopes[at] === 0 || sideUnits[at] === 0) continue;
    addToUnit(gradient.side, at % width, sideSlopes[at], example.sideFeatures, Math.floor(at / width));
  }
}
