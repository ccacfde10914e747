import { BEYOND, DEPTH_STEP, DEPTHS, ON_SIDE, STATIONS, inwardAt } from './edgeMap';

const STEEPEST_SLOPE = 0.95;
// What a path pays at each station, where a perfect edge earns 255. Set on 50 photos of bent invoices.
const PER_SQUARED_TURN = 1020;
const PER_SQUARED_SLOPE = 77;
const PER_PAGE_FROM_THE_SIDE = 380;
/** Beyond a side's ends its edge may have stopped, so stations count for less there. */
const WORTH_BEYOND = 0.3;
/** A path this far behind the best one is given up. */
const HOPELESS = 1200;
/** In depths, to each hand of the path. */
const CENTRING = 2;

export interface Trace {
  /** At each station, in pages. */
  inward: number[];
  /** From 0 to 1. */
  evidence: number[];
}

/** The depth at each station of the path that earns the most, by dynamic programming. */
function bestPath(map: Uint8Array, stride: number, anchoring: number): number[] {
  const slopeOfStep = DEPTH_STEP / stride;
  const steepest = Math.max(2, Math.round(STEEPEST_SLOPE / slopeOfStep));
  const turning = PER_SQUARED_TURN * slopeOfStep ** 2;
  const sloping = PER_SQUARED_SLOPE * slopeOfStep ** 2;
  const distances = Array.from({ length: DEPTHS }, (_, depth) => Math.abs(inwardAt(depth)));
  const depths = distances.length;
  const sources: Uint8Array[] = [];
  let gains = new Float64Array(depths);
  let slopes = new Float64Array(depths);
  let best = 0;
  for (let station = 0; station < STATIONS; station++) {
    const next = new Float64Array(depths).fill(-Infinity);
    const from = new Uint8Array(depths);
    const least = best - HOPELESS;
    for (let before = 0; before < depths; before++) {
      const earned = gains[before];
      if (earned < least) continue;
      const heading = before + slopes[before];
      const last = before + steepest < depths ? before + steepest : depths - 1;
      for (let depth = before > steepest ? before - steepest : 0; depth <= last; depth++) {
        const step = depth - before;
        const turn = depth - heading;
        const gain = earned - turning * turn * turn - sloping * step * step;
        if (gain <= next[depth]) continue;
        next[depth] = gain;
        from[depth] = before;
      }
    }

    const isEnd = station === BEYOND || station === BEYOND + ON_SIDE - 1;
    const worth = station < BEYOND || station >= BEYOND + ON_SIDE ? WORTH_BEYOND : 1;
    const pull = PER_PAGE_FROM_THE_SIDE * (isEnd ? anchoring : worth);
    const nextSlopes = new Float64Array(depths);
    best = -Infinity;
    for (let depth = 0, at = 4 * station * depths; depth < depths; depth++, at += 4) {
      const gain = (next[depth] += worth * map[at] - pull * distances[depth]);
      if (gain > best) best = gain;
      nextSlopes[depth] = (slopes[from[depth]] + depth - from[depth]) / 2;
    }
    sources.push(from);
    gains = next;
    slopes = nextSlopes;
  }
  const path = [gains.indexOf(best)];
  for (let station = STATIONS - 1; station > 0; station--) path.unshift(sources[station][path[0]]);
  return path;
}

/** The middle of the steepest change about a cell, to a fraction of a depth. */
function centred(map: Uint8Array, cell: number): number {
  let [sum, moment] = [1e-9, 0];
  for (let away = -CENTRING; away <= CENTRING; away++) {
    const weight = (map[4 * (cell + away) + 1] / 255) ** 4;
    sum += weight;
    moment += weight * away;
  }
  return (cell % DEPTHS) + moment / sum;
}

/** The likeliest edge along a side. Its ends are drawn to the side `anchoring` times as strongly as the rest. */
export function traceEdge(map: Uint8Array, length: number, anchoring: number): Trace {
  const cells = bestPath(map, length / ON_SIDE, anchoring).map(
    (depth, station) => station * DEPTHS + Math.min(DEPTHS - 1 - CENTRING, Math.max(CENTRING, depth)),
  );
  return {
    inward: cells.map((cell) => inwardAt(centred(map, cell))),
    evidence: cells.map((cell) => Math.max(map[4 * cell - 4], map[4 * cell], map[4 * cell + 4]) / 255),
  };
}
