import { valueAt } from '@/lib/imaging/bend/curve';
import { flatGrid, pointAt, resampled, type Grid } from '@/lib/imaging/bend/grid';
import { seenFromSide, type Plane } from '@/lib/imaging/bend/plane';
import type { Point } from '@/lib/imaging/geometry';

/** Cells of 8 mm on A4, which follow a fold to within a millimetre. */
const NODES_TO_A_PAGE = 30;
const FEWEST_NODES = 5;
/** Against a side's squared distance from the lens: how much it is taken to rise as its opposite does, and not to rise. */
const LIKE_OPPOSITE = 0.1;
const LYING_LOW = 0.01;

/** A value at even steps along each of the four sides, clockwise. It is 0 at the corners. */
export type AlongSides = number[][];

export interface Sheet {
  grid: Grid;
  widening: number;
}

/** The value at each node, blended between a side and the one opposite, whose own counts `opposite` times. */
function blendAcross({ x, y }: Grid, values: AlongSides, side: 0 | 1, opposite: number): Float64Array {
  const [near, far] = [values[side], values[side + 2]];
  const last = near.length - 1;
  return x.map((_, node) => {
    const along = side ? y[node] : x[node];
    const across = side ? 1 - x[node] : y[node];
    return (1 - across) * valueAt(near, along * last) + across * opposite * valueAt(far, (1 - along) * last);
  });
}

/**
 * How high the sides stand above the corners' plane, as shares of the lens's height. A raised point seems to move
 * away from the spot under the lens. A side that runs near that spot hides its rise, and takes its opposite's.
 */
function liftsOf(plane: Plane, bows: AlongSides): AlongSides {
  const lens = bows.map((_, side) => seenFromSide(plane, side, plane.lens).inward);
  return bows.map((bow, side) =>
    bow.map((own, at) => {
      const other = bows[(side + 2) % 4][bow.length - 1 - at];
      const [ownLever, otherLever] = [own - lens[side], other - lens[(side + 2) % 4]];
      const [ownWeight, otherWeight] = [ownLever, otherLever].map(
        (lever) => lever ** 2 + LIKE_OPPOSITE + LYING_LOW,
      );
      return (
        (own * ownLever * otherWeight + LIKE_OPPOSITE * other * otherLever) /
        (ownWeight * otherWeight - LIKE_OPPOSITE ** 2)
      );
    }),
  );
}

/** Fills `shares` with each node's share of the length of its line through space, and returns the mean length. */
function unroll(
  [x, y, z]: Float64Array[],
  shares: Float64Array,
  count: number,
  step: number,
  lineStep: number,
): number {
  const lines = shares.length / count;
  let total = 0;
  for (let line = 0; line < lines; line++) {
    const first = line * lineStep;
    const last = first + (count - 1) * step;
    for (let node = first + step; node <= last; node += step) {
      const before = node - step;
      shares[node] =
        shares[before] + Math.hypot(x[node] - x[before], y[node] - y[before], z[node] - z[before]);
    }
    total += shares[last];
    for (let node = first; node <= last; node += step) shares[node] /= shares[last];
  }
  return total / lines;
}

/** The point that a nearly even grid takes to x and y. */
function sourceOf(grid: Grid, x: number, y: number): Point {
  const source = { x, y };
  for (let round = 0; round < 3; round++) {
    const reached = pointAt(grid, source.x, source.y);
    source.x += x - reached.x;
    source.y += y - reached.y;
  }
  return source;
}

/** The sheet that has these sides. Paper does not stretch, so it lies flat by its lengths in space. */
export function sheetWithin(plane: Plane, bows: AlongSides): Sheet {
  const [columns, rows] = [plane.width, plane.height].map((length) =>
    Math.max(FEWEST_NODES, Math.round(NODES_TO_A_PAGE * length)),
  );
  const [seen, flat] = [flatGrid(columns, rows), flatGrid(columns, rows)];
  const lifts = liftsOf(plane, bows);
  const [down, left] = [blendAcross(flat, bows, 0, -1), blendAcross(flat, bows, 1, -1)];
  const liftAcross = blendAcross(flat, lifts, 1, 1);
  const lift = blendAcross(flat, lifts, 0, 1).map((each, node) => each + liftAcross[node]);
  for (let node = 0; node < lift.length; node++) {
    seen.x[node] -= left[node] / plane.width;
    seen.y[node] += down[node] / plane.height;
  }
  const inSpace = [
    seen.x.map((x, node) => (x - lift[node] * (x - plane.lens.x)) * plane.width),
    seen.y.map((y, node) => (y - lift[node] * (y - plane.lens.y)) * plane.height),
    lift.map((share) => share * plane.lens.height),
  ];
  const [width, height] = [
    unroll(inSpace, flat.x, columns, 1, columns),
    unroll(inSpace, flat.y, rows, columns, 1),
  ];
  const grid = resampled(seen, (x, y) => sourceOf(flat, x, y));
  return { grid, widening: width / plane.width / (height / plane.height) };
}
