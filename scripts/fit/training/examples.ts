import { findCandidates, outlineOf } from '@/lib/imaging/detect/candidates/candidates';
import type { Classifier } from '@/lib/imaging/detect/score/layers';
import { overlap } from '@/lib/imaging/detect/overlap';
import { QUAD_FEATURES, SIDE_FEATURES } from '@/lib/imaging/detect/score/features';
import type { Described } from '@/lib/imaging/detect/score/scorer';
import { FULL_EFFORT, LIVE_EFFORT } from '@/lib/imaging/detect/effort';
import { FULL_FRAME } from '@/lib/imaging/geometry';

import type { View } from '@/scripts/fit/pictures/views';

/** One picture's candidates. The first is the whole frame. */
export interface Example extends Described {
  /** What each candidate is worth, as its overlap with the truth, and last what "no page found" is. */
  worths: Float32Array;
}

/** A crop that overlaps the page by less than this is worse than finding none. */
const WORTH_OF_GIVING_UP = 0.5;

export function makeExample({ maps, isLive, truth, isFlat }: View, rim: Classifier): Example {
  const candidates = findCandidates(maps, isLive ? LIVE_EFFORT : FULL_EFFORT, rim);
  const page = isFlat ? FULL_FRAME : truth;
  const worths = new Float32Array(candidates.count + 1).map((_, at) => {
    if (at === candidates.count) return page ? WORTH_OF_GIVING_UP : 1;
    return page ? overlap(page, outlineOf(candidates, at)) : 0;
  });
  return { ...candidates, worths };
}

function pickRows(table: Float32Array, width: number, rows: number[]): Float32Array {
  const picked = new Float32Array(rows.length * width);
  rows.forEach((row, at) => picked.set(table.subarray(row * width, (row + 1) * width), at * width));
  return picked;
}

export function keepOnly(example: Example, candidates: number[]): Example {
  const used = candidates.flatMap((candidate) => [
    ...example.sideIndex.subarray(4 * candidate, 4 * candidate + 4),
  ]);
  const sides = [...new Set(used)];
  const places = new Map(sides.map((side, place) => [side, place]));
  return {
    ...example,
    count: candidates.length,
    sideIndex: Int32Array.from(used, (side) => places.get(side)!),
    sideFeatures: pickRows(example.sideFeatures, SIDE_FEATURES, sides),
    quadFeatures: pickRows(example.quadFeatures, QUAD_FEATURES, candidates),
    worths: pickRows(example.worths, 1, [...candidates, example.count]),
  };
}
