import { findCandidates, type Effort } from '@/lib/imaging/detect/candidates/candidates';
import { FITTED_WEIGHTS } from '@/lib/imaging/detect/score/fittedWeights';
import { scoreCandidates, type Weights } from '@/lib/imaging/detect/score/scorer';
import { quadArea, type Quad } from '@/lib/imaging/geometry';

import { choose, type Choice } from './choice';
import { toCrop } from './framing';
import type { Maps } from './maps';

export interface Detection {
  /** Fractions of the photo, inside it, convex, and clockwise from the top left. */
  corners: Quad;
  sure: boolean;
}

export const LIVE_EFFORT: Effort = { lines: 14, quads: 350 };
export const FULL_EFFORT: Effort = { lines: 28, quads: 1200 };

/** In cross-validation, at least 97% of crops above this are usable. */
const SURE = 0.88;
/** A crop that keeps more of the photo than this is not worth making. */
const WHOLE = 0.985;

export function searchMaps(maps: Maps, effort: Effort, weights: Weights = FITTED_WEIGHTS): Choice {
  const candidates = findCandidates(maps, effort);
  return choose(candidates, scoreCandidates(candidates, weights).scores);
}

export function conclude({ outline, confidence }: Choice, refine = (rough: Quad) => rough): Detection | null {
  const corners = outline && toCrop(refine(outline));
  return corners && quadArea(corners) < WHOLE ? { corners, sure: confidence > SURE } : null;
}
