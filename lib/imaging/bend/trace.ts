import { BEYOND, DEPTH_STEP, DEPTHS, ON_SIDE, STATIONS, inwardAt } from './edgeMap';

export interface Trace {
  /** At each station, in pages. */
  inward: number[];
  /** From 0 to 1. */
  evidence: number[];
}

function bestPath(map: Uint8Array, stride: number, anchoring: number): number[] {
  const slopeOfStep = DEPTH_STEP / stride;
  const steepest = Math.max(2, Math.round(0.55 / slopeOfStep));
  const turning = 255 * 6 * slopeOfStep ** 2;
  const sloping = 255 * 0.5 * slopeOfStep ** 2;
  const straying = 255 * 1.5;
  const from = new Uint8Array(STATIONS * DEPTHS);
  let [gains, nextGains, slopes, nextSlopes] = [0, 1, 2, 3].map(() => new Float64Array(DEPTHS));
  for (let station = 0; station < STATIONS; station++) {
    const isEnd = station === BEYOND || station === BEYOND + ON_SIDE - 1;
    const worth = station < BEYOND || station >= BEYOND + ON_SIDE ? 0.3 : 1;
    const pull = DEPTH_STEP * (straying * worth + (isEnd ? 255 * anchoring : 0));
    for (let depth = 0; depth < DEPTHS; depth++) {
      let best = -Infinity;
      let source = depth;
      const last = Math.min(DEPTHS - 1, depth + steepest);
      for (let before = Math.max(0, depth - steepest); before <= last; before++) {
        const step = depth - before;
        const turn = step - slopes[before];
        const gain = gains[before] - turning * turn * turn - sloping * step * step;
        if (gain > best) {
          best = gain;
          source = before;
        }
      }
      const cell = station * DEPTHS + depth;
      from[cell] = source;
      nextGains[depth] = best + worth * map[4 * cell] - pull * Math.abs(depth + 0.5 - DEPTHS / 2);
      nextSlopes[depth] = (slopes[source] + depth - source) / 2;
    }
    [gains, nextGains, slopes, nextSlopes] = [nextGains, gains, nextSlopes, slopes];
  }
  const path = [gains.indexOf(Math.max(...gains))];
  for (let station = STATIONS - 1; station > 0; station--) path.unshift(from[station * DEPTHS + path[0]]);
  return path;
}

export function traceEdge(map: Uint8Array, length: number, anchoring: number): Trace {
  const path = bestPath(map, length / ON_SIDE, anchoring);
  const cells = path.map((depth, station) => station * DEPTHS + Math.min(DEPTHS - 3, Math.max(2, depth)));
  return {
    inward: cells.map((cell) => {
      let [sum, moment] = [1e-9, 0];
      for (let away = -2; away <= 2; away++) {
        const weight = (map[4 * (cell + away) + 1] / 255) ** 4;
        sum += weight;
        moment += weight * away;
      }
      return inwardAt((cell % DEPTHS) + moment / sum);
    }),
    evidence: cells.map((cell) => Math.max(map[4 * cell - 4], map[4 * cell], map[4 * cell + 4]) / 255),
  };
}
