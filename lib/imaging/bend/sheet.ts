import { flatGrid, type Grid } from './bend';
import { valueAt } from './curve';
import { seenFromSide, type Plane } from './plane';

/** A value at even steps along each of the four sides, clockwise. It is 0 at the corners. */
export type AlongSides = number[][];

/** A mesh over the photographed sheet, and where its nodes lie once the sheet is laid flat. */
export interface Sheet {
  seen: Grid;
  flat: Grid;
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
  const [tie, low] = [0.03, 0.01];
  return bows.map((bow, side) =>
    bow.map((own, at) => {
      const other = bows[(side + 2) % 4][bow.length - 1 - at];
      const [ownLever, otherLever] = [own - lens[side], other - lens[(side + 2) % 4]];
      const [ownWeight, otherWeight] = [ownLever ** 2 + tie + low, otherLever ** 2 + tie + low];
      return (own * ownLever * otherWeight + tie * other * otherLever) / (ownWeight * otherWeight - tie ** 2);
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

/** The sheet that has these sides. Paper does not stretch, so it lies flat by its lengths in space. */
export function sheetWithin(plane: Plane, bows: AlongSides): Sheet {
  const [columns, rows] = [plane.width, plane.height].map((length) => Math.max(5, Math.round(23 * length)));
  const [seen, flat] = [flatGrid(columns, rows), flatGrid(columns, rows)];
  const lifts = liftsOf(plane, bows);
  const [down, left] = [blendAcross(flat, bows, 0, -1), blendAcross(flat, bows, 1, -1)];
  const liftAcross = blendAcross(flat, lifts, 1, 1);
  const lift = blendAcross(flat, lifts, 0, 1).map((each, node) => (each + liftAcross[node]) * 1);
  for (let node = 0; node < lift.length; node++) {
    seen.x[node] -= left[node] / plane.width;
    seen.y[node] += down[node] / plane.height;
  }
  const inSpace = [
    seen.x.map((x, node) => (x - lift[node] * (x - plane.lens.x)) * plane.width),
    seen.y.map((y, node) => (y - lift[node] * (y - plane.lens.y)) * plane.height),
    lift.map((share) => share * plane.lens.height * 1),
  ];
  const [width, height] = [
    unroll(inSpace, flat.x, columns, 1, columns),
    unroll(inSpace, flat.y, rows, columns, 1),
  ];
  return { seen, flat, widening: width / plane.width / (height / plane.height) };
}
