import { distance, type Point } from '@/lib/imaging/geometry';

export interface Sample extends Point {
  ms: number;
}

/** A fingertip rolls a few points in the moment that it leaves the glass. */
export const LIFT_MS = 80;
const LIFT_SLIP = 6;
/** In screen points: about how far a hurried finger misses by. */
export const SNAP_REACH = 14;
/** A drag this long is a fresh try at an edge, where a shorter one is a correction. */
const FRESH_TRY = 48;

/** Adds a sample, and keeps only those that `restingPoint` may still need. */
export function extendTrail(trail: Sample[], sample: Sample): Sample[] {
  'worklet';
  return [...trail, sample].filter((_, index, all) => (all[index + 1] ?? sample).ms > sample.ms - LIFT_MS);
}

/** Where the finger meant to stop, given that it lifted at `ms`. */
export function restingPoint(trail: Sample[], ms: number): Point {
  'worklet';
  const last = trail[trail.length - 1];
  const [beforeLift] = extendTrail(trail, { ...last, ms });
  return distance(beforeLift, last) <= LIFT_SLIP ? beforeLift : last;
}

/**
 * Whether a handle that went `from` one point to where it was `dropped` should go on to the `edge` beside it.
 * A short move away from an edge, or from one that was `alreadyOffered`, is the user overruling the snap.
 */
export function welcomesSnap(from: Point, dropped: Point, edge: Point, alreadyOffered: boolean): boolean {
  if (distance(dropped, edge) >= distance(from, edge)) return false;
  return !alreadyOffered || distance(from, dropped) >= FRESH_TRY;
}
