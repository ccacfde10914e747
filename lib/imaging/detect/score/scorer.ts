import type { Candidates } from '@/lib/imaging/detect/candidates/candidates';

import { applyLayer, type Classifier, type Layer } from './layers';

/** Each side is summarised once. A candidate adds its four summaries, and the photo's, to its own units. */
export interface Scorer {
  side: Layer;
  summary: Layer;
  photo: Layer;
  quad: Layer;
  score: number[];
}

export interface Weights extends Scorer {
  /** Says which edge pixels lie on the paper's rim. */
  rim: Classifier;
}

export type Described = Pick<
  Candidates,
  'count' | 'sideIndex' | 'sideFeatures' | 'quadFeatures' | 'photoFeatures'
>;

/** One score for every candidate, in one pass: the log of its odds against there being no document. */
export function scoreCandidates(
  { count, sideIndex, sideFeatures, quadFeatures, photoFeatures }: Described,
  weights: Scorer,
) {
  const sideUnits = applyLayer(weights.side, sideFeatures);
  for (let at = 0, end = sideUnits.length; at < end; at++) if (sideUnits[at] < 0) sideUnits[at] = 0;
  const summaries = applyLayer(weights.summary, sideUnits);
  const quadUnits = applyLayer(weights.quad, quadFeatures);
  const photoUnits = applyLayer(weights.photo, photoFeatures);
  const { score } = weights;
  const units = score.length;
  const scores = new Float32Array(count);
  for (let quad = 0, at = 0; quad < count; quad++) {
    const a = sideIndex[4 * quad] * units;
    const b = sideIndex[4 * quad + 1] * units;
    const c = sideIndex[4 * quad + 2] * units;
    const d = sideIndex[4 * quad + 3] * units;
    let sum = 0;
    for (let unit = 0; unit < units; unit++, at++) {
      const value =
        quadUnits[at] +
        photoUnits[unit] +
        summaries[a + unit] +
        summaries[b + unit] +
        summaries[c + unit] +
        summaries[d + unit];
      // The first unit is never cut off, which keeps a plain linear score underneath the rest.
      sum += score[unit] * (quadUnits[at] = value > 0 || unit === 0 ? value : 0);
    }
    scores[quad] = sum;
  }
  return { scores, sideUnits, quadUnits };
}
