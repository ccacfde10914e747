import type { Size } from '@/lib/imaging/geometry';

import { ANGLES, COS, SIN, type Edges } from './edges';

/** The points where x·nx + y·ny = offset, from the centre of the map. It runs along (-ny, nx). */
export interface Line {
  nx: number;
  ny: number;
  offset: number;
  /** How far a bent line lies off that, towards (nx, ny), at a place along it. */
  bowAt?(along: number): number;
}

const BIN = 2;
/** An edge votes for lines within this many angle steps of its own direction. */
const VOTE_SPREAD = 2;
const MEMBER_SPREAD = 7;
const FEWEST_VOTES = 0.6;
/** Each line found makes its neighbours in angle less urgent, so wood grain cannot take every place. */
const CROWDING = 0.85;

export function frameLines({ width, height }: Size): Line[] {
  return [
    { nx: 1, ny: 0, offset: width / 2 },
    { nx: -1, ny: 0, offset: width / 2 },
    { nx: 0, ny: 1, offset: height / 2 },
    { nx: 0, ny: -1, offset: height / 2 },
  ];
}

/** Writes to `found` the edges within `reach` of the line that run roughly its way, and returns how many. */
export function edgesNear(
  edges: Edges,
  { nx, ny, offset }: Line,
  reach: number,
  found: Int32Array,
  spread = MEMBER_SPREAD,
): number {
  const { x, y, firstOf } = edges;
  const middle = Math.round((Math.atan2(ny, nx) * ANGLES) / Math.PI) + 2 * ANGLES;
  let count = 0;
  for (let step = middle - spread; step <= middle + spread; step++) {
    for (let edge = firstOf[step % ANGLES], end = firstOf[(step % ANGLES) + 1]; edge < end; edge++) {
      const away = x[edge] * nx + y[edge] * ny - offset;
      if (away < reach && away > -reach) found[count++] = edge;
    }
  }
  return count;
}

/** Least squares through the members, trusting each less the further it is from the line so far. */
function refit(line: Line, { x, y }: Edges, weight: Float32Array, members: Int32Array, count: number): Line {
  const { nx, ny, offset } = line;
  let [total, sumAlong, sumAway, sumSquares, sumProducts] = [1e-6, 0, 0, 1, 0];
  for (let member = 0; member < count; member++) {
    const edge = members[member];
    const along = y[edge] * nx - x[edge] * ny;
    const away = x[edge] * nx + y[edge] * ny - offset;
    const trust = weight[edge] / (1 + 2 * away * away);
    total += trust;
    sumAlong += trust * along;
    sumAway += trust * away;
    sumSquares += trust * along * along;
    sumProducts += trust * along * away;
  }
  const slope = (sumProducts - (sumAlong * sumAway) / total) / (sumSquares - (sumAlong * sumAlong) / total);
  const norm = Math.hypot(1, slope);
  return {
    nx: (nx + slope * ny) / norm,
    ny: (ny - slope * nx) / norm,
    offset: (offset + (sumAway - slope * sumAlong) / total) / norm,
  };
}

/** The strongest straight lines, best first: take the top vote, refit it, withdraw its edges, repeat. */
export function findLines(edges: Edges, say: Float32Array, size: Size, most: number): Line[] {
  const { x, y, angle: angleOf } = edges;
  const middle = Math.ceil(Math.hypot(size.width, size.height) / 2 / BIN) + 1;
  const bins = 2 * middle + 1;
  const votes = new Float32Array(ANGLES * bins);
  const unspent = say.slice();
  function vote(edge: number, amount: number): void {
    const atX = x[edge] / BIN;
    const atY = y[edge] / BIN;
    for (
      let step = angleOf[edge] + ANGLES - VOTE_SPREAD, last = step + 2 * VOTE_SPREAD;
      step <= last;
      step++
    ) {
      const angle = step % ANGLES;
      votes[angle * bins + ((atX * COS[angle] + atY * SIN[angle] + middle + 0.5) | 0)] += amount;
    }
  }
  for (let edge = 0; edge < edges.count; edge++) vote(edge, unspent[edge]);

  // Votes only fall, so an angle's last known peak bounds it, and only the leader needs a fresh look.
  const peaks = new Float32Array(ANGLES).fill(Infinity);
  const urgency = new Float32Array(ANGLES).fill(1);
  const members = new Int32Array(edges.count);
  const lines: Line[] = [];
  while (lines.length < most) {
    let angle = 0;
    for (let other = 1, best = peaks[0] * urgency[0]; other < ANGLES; other++) {
      if (peaks[other] * urgency[other] <= best) continue;
      angle = other;
      best = peaks[other] * urgency[other];
    }
    let top = angle * bins;
    for (let bin = top, end = top + bins; bin < end; bin++) if (votes[bin] > votes[top]) top = bin;
    if (votes[top] < peaks[angle]) {
      peaks[angle] = votes[top];
      continue;
    }
    if (votes[top] < FEWEST_VOTES) break;

    let line = { nx: COS[angle], ny: SIN[angle], offset: (top - angle * bins - middle) * BIN };
    const count = edgesNear(edges, line, 3.5, members);
    for (let round = 0; round < 3; round++) line = refit(line, edges, unspent, members, count);
    for (let member = 0; member < count; member++) {
      const edge = members[member];
      if (unspent[edge] === 0 || Math.abs(x[edge] * line.nx + y[edge] * line.ny - line.offset) > 1.5)
        continue;
      vote(edge, -unspent[edge]);
      unspent[edge] = 0;
    }
    votes[top] = 0;
    for (let step = -3; step <= 3; step++) urgency[(angle + step + ANGLES) % ANGLES] *= CROWDING;
    lines.push(line);
  }
  return lines;
}
