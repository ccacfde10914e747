import type { Pixels } from '@/lib/imaging/drawing/pixels';

import { SLICE_THICKNESS, STEADY } from './slices';

// In pixels of a slice. A window holds about two lines of print.
const WINDOW = 20;
const WINDOW_STEP = 14;
const MOST_SHIFT = 4;
/** The sum of a window's squared changes. Less is the grain of bare paper. */
const LEAST_ENERGY = 300;
/** Where 1 is a window that is the same in both of the slices beside it. */
const LEAST_LIKENESS = 0.5;
/** A stroke's slope counts up to this, so that a signature does not outweigh a page of print. */
const STEEP = 0.1;

/** A short piece of a line of writing, or of a ruled line. */
export interface Stroke {
  /** Its place along the lines and across them, as shares of the page. */
  along: number;
  across: number;
  slope: number;
  weight: number;
}

export const amountOf = (strokes: Stroke[]) => strokes.reduce((sum, { weight }) => sum + weight, 0);

export function meanSlope(strokes: Stroke[], slopeOf = ({ slope }: Stroke) => slope): number {
  const total = strokes.reduce(
    (sum, each) => sum + each.weight * Math.min(STEEP, Math.abs(slopeOf(each))),
    0,
  );
  return total / (amountOf(strokes) || 1);
}

/** How well a window matches the two that lie `away` before and after it. */
function matchOf(changes: Int8Array, start: number, away: number): number {
  let match = 0;
  for (let at = start, end = start + WINDOW; at < end; at++)
    match += changes[at] * (changes[at - away] + changes[at + away]);
  return match;
}

/** Where the crest of a cosine through three values is, from the middle one. A parabola leans to whole pixels. */
function crestOf(before: number, peak: number, after: number): number {
  const pace = Math.acos(Math.max(-0.9, Math.min(0.999, (before + after) / (2 * peak))));
  return Math.atan((after - before) / (2 * peak * Math.sin(pace))) / pace;
}

/** Finds how far the lines shift from each slice to the next. A perfect match weighs `worth`. */
export function findStrokes({ width, height, rgba }: Pixels, worth: number): Stroke[] {
  const changes = new Int8Array(width * height);
  const energyUpTo = new Float64Array(changes.length + 1);
  for (let at = 0, sum = 0, steady = STEADY, end = changes.length; at < end; at++) {
    const change = (changes[at] = rgba[4 * at] - steady);
    energyUpTo[at + 1] = sum += change * change;
  }
  const energyOf = (start: number) => energyUpTo[start + WINDOW] - energyUpTo[start];

  const strokes: Stroke[] = [];
  for (let slice = 1; slice < height - 1; slice++) {
    for (let at = MOST_SHIFT; at + WINDOW + MOST_SHIFT <= width; at += WINDOW_STEP) {
      const start = slice * width + at;
      if (energyOf(start) < LEAST_ENERGY) continue;
      // The nearest peak is taken, and not the highest, which in close print may be the next line's.
      const back = matchOf(changes, start, width - 1);
      const forth = matchOf(changes, start, width + 1);
      const way = forth > back ? 1 : -1;
      let shift = 0;
      let before = Math.min(back, forth);
      let peak = matchOf(changes, start, width);
      let after = Math.max(back, forth);
      while (after > peak && shift * way < MOST_SHIFT - 1) {
        shift += way;
        before = peak;
        peak = after;
        after = matchOf(changes, start, width + shift + way);
      }
      const likeness =
        peak / (energyOf(start) + (energyOf(start - width - shift) + energyOf(start + width + shift)) / 2);
      if (after > peak || likeness <= LEAST_LIKENESS) continue;
      strokes.push({
        along: (slice + 0.5) / height,
        across: (at + WINDOW / 2) / width,
        slope: (shift + way * crestOf(before, peak, after)) / SLICE_THICKNESS,
        weight: worth * ((likeness - LEAST_LIKENESS) / (1 - LEAST_LIKENESS)) ** 3,
      });
    }
  }
  return strokes;
}
