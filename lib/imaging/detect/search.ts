import { findCandidates } from '@/lib/imaging/detect/candidates/candidates';
import { cutsOffWriting } from '@/lib/imaging/detect/refine/cutWriting';
import { refineOutline } from '@/lib/imaging/detect/refine/refine';
import type { ReadStrips } from '@/lib/imaging/detect/refine/strips';
import { FITTED_WEIGHTS } from '@/lib/imaging/detect/score/fittedWeights';
import { scoreCandidates, type Weights } from '@/lib/imaging/detect/score/scorer';
import { FULL_FRAME, quadArea, type Quad, type Size } from '@/lib/imaging/geometry';

import { choose, type Choice } from './choice';
import { FULL_EFFORT, LIVE_EFFORT, type Effort } from './effort';
import { toCrop } from './framing';
import type { Maps } from './maps';

export interface Detection {
  /** Fractions of the photo, inside it, convex, and clockwise from the top left. */
  corners: Quad;
  sure: boolean;
}

/** The belief that a crop needs to be sure, and that a picture needs to be called flat. Chosen by cross-validation. */
const SURE = 0.92;
const SURELY_FLAT = 0.6;
/** A crop that keeps more of the photo than this is not worth making. */
const WHOLE = 0.985;

/** The detection, if it is one that crops the photo. */
export const unlessWhole = (found: Detection | null) =>
  found && quadArea(found.corners) <= WHOLE ? found : null;

function searchMaps(maps: Maps, effort: Effort, weights: Weights): Choice {
  const candidates = findCandidates(maps, effort, weights.rim);
  return choose(candidates, scoreCandidates(candidates, weights).scores);
}

/** All of the live pass but its shaders. */
export function findOutline(maps: Maps, weights = FITTED_WEIGHTS): Detection | null {
  const { outline, confidence } = searchMaps(maps, LIVE_EFFORT, weights);
  const corners = outline && toCrop(outline);
  return unlessWhole(corners && { corners, sure: confidence > SURE });
}

/** All of the full pass but its shaders. */
export function findPage(
  maps: Maps,
  photo: Size,
  read: ReadStrips,
  weights = FITTED_WEIGHTS,
): Detection | null {
  const { outline, confidence } = searchMaps(maps, FULL_EFFORT, weights);
  const corners = outline && toCrop(refineOutline(outline, photo, read));
  if (!corners) return null;
  if (quadArea(corners) > WHOLE) return confidence > SURELY_FLAT ? { corners: FULL_FRAME, sure: true } : null;
  return { corners, sure: confidence > SURE && !cutsOffWriting(corners, photo, read) };
}
