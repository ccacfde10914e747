import { findCandidates, outlineOf } from '@/lib/imaging/detect/candidates/candidates';
import type { Maps } from '@/lib/imaging/detect/maps';
import { overlap } from '@/lib/imaging/detect/overlap';
import { QUAD_FEATURES, SIDE_FEATURES } from '@/lib/imaging/detect/score/features';
import type { Described } from '@/lib/imaging/detect/score/scorer';
import { FULL_EFFORT } from '@/lib/imaging/detect/search';
import { FULL_FRAME, type Quad } from '@/lib/imaging/geometry';

/** One picture's candidates, and how well each overlaps the truth. The first is the whole frame. */
export interface Example extends Described {
  overlaps: Float32Array;
  hasDocument: boolean;
}

export function makeExample(maps: Maps, truth: Quad | null): Example {
  const candidates = findCandidates(maps, FULL_EFFORT);
  const { count, sideIndex, sideFeatures, quadFeatures } = candidates;
  const overlaps = new Float32Array(count).map((_, at) =>
    overlap(truth ?? FULL_FRAME, outlineOf(candidates, at)),
  );
  return { count, sideIndex, sideFeatures, quadFeatures, overlaps, hasDocument: truth !== null };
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
    overlaps: pickRows(example.overlaps, 1, candidates),
  };
}
