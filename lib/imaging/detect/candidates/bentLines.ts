import { distance, type Point, type Size } from '@/lib/imaging/geometry';

import { COS, SIN, type Edges } from './edges';
import { edgesNear, type Line } from './lines';

/** In pixels. */
const PACE = 2;
/** What each pace costs. A walk ends where it stood best, once it has lost `PATIENCE` since. */
const TOLL = 0.25;
const PATIENCE = 1.5;
/** The cosines of the sharpest turn in one pace, and of the most that a walk may turn in all. */
const SHARPEST_FOLD = 0.8;
const WIDEST_TURN = 0.7;
/** A walk that keeps this close to its line adds nothing to it. */
const LEAST_BEND = 3.5;
/** Walks whose ends are this close went the same way. */
const SAME_END = 5;
const FEWEST_POINTS = 14;
/** Past its ends, a walk carries on as its last few points ran. */
const END_POINTS = 6;

function lineThrough(points: Point[]): Line {
  const [from, to] = [points[0], points[points.length - 1]];
  const [nx, ny] = [(to.y - from.y) / distance(from, to), (from.x - to.x) / distance(from, to)];
  const offset = from.x * nx + from.y * ny;
  const knots = points.map(({ x, y }) => ({ along: y * nx - x * ny, bow: x * nx + y * ny - offset }));
  knots.sort((a, b) => a.along - b.along);
  const last = knots.length - 1;
  function bowAt(along: number): number {
    let next = 0;
    while (next <= last && knots[next].along <= along) next++;
    const a = knots[next === 0 ? 0 : next > last ? last - END_POINTS : next - 1];
    const b = knots[next === 0 ? END_POINTS : next > last ? last : next];
    return a.bow + ((b.bow - a.bow) * (along - a.along)) / (b.along - a.along);
  }
  return { nx, ny, offset, bowAt };
}

/**
 * The lines, each followed by its bent form if the edge that it lies on curves or folds away from it.
 * The corners of such a sheet are on no straight line.
 */
export function withBentLines(
  lines: Line[],
  edges: Edges,
  say: Float32Array,
  size: Size,
  most: number,
): Line[] {
  const { width, height } = size;
  const { x: xs, y: ys, angle, pixel, count } = edges;
  const edgeAt = new Int32Array(width * height).fill(-1);
  for (let edge = 0; edge < count; edge++) {
    const along = SIN[angle[edge]] > Math.SQRT1_2 ? 1 : width;
    edgeAt[pixel[edge]] = edgeAt[pixel[edge] + along] = edge;
  }

  function walk(start: number, headingX: number, headingY: number): number[] {
    const path: number[] = [];
    let [x, y, dx, dy] = [xs[start], ys[start], headingX, headingY];
    let [gain, bestGain, bestLength] = [0, 0, 0];
    while (gain > bestGain - PATIENCE) {
      x += PACE * dx;
      y += PACE * dy;
      if (Math.abs(x) > width / 2 - 2 || Math.abs(y) > height / 2 - 2) break;
      let next = -1;
      let merit = 0;
      for (let aside = -2; aside <= 2; aside += 2 / 3) {
        const edge = edgeAt[((y + aside * dx + height / 2) | 0) * width + ((x - aside * dy + width / 2) | 0)];
        if (!(edge >= 0)) continue;
        const agreement = Math.abs(COS[angle[edge]] * dy - SIN[angle[edge]] * dx);
        const worth = (say[edge] * agreement * agreement) / (1 + (aside * aside) / 6);
        if (agreement < SHARPEST_FOLD || worth <= merit) continue;
        if (Math.abs(COS[angle[edge]] * headingY - SIN[angle[edge]] * headingX) < WIDEST_TURN) continue;
        next = edge;
        merit = worth;
      }
      gain += merit - TOLL;
      if (next < 0 || next === (path[path.length - 1] ?? start)) continue;
      const aside = (ys[next] - y) * dx - (xs[next] - x) * dy;
      x -= aside * dy;
      y += aside * dx;
      const pull = COS[angle[next]] * dy > SIN[angle[next]] * dx ? 0.6 : -0.6;
      dx -= pull * SIN[angle[next]];
      dy += pull * COS[angle[next]];
      const norm = Math.sqrt(dx * dx + dy * dy);
      dx /= norm;
      dy /= norm;
      if (path.push(next) > width + height) break;
      if (gain <= bestGain) continue;
      bestGain = gain;
      bestLength = path.length;
    }
    return path.slice(0, bestLength);
  }

  const known: Point[][] = [];
  const members = new Int32Array(count);
  return lines.flatMap((line) => {
    const { nx, ny, offset } = line;
    const near = members.subarray(0, known.length < most ? edgesNear(edges, line, 0.8, members, 2) : 0);
    if (near.length === 0) return line;
    const start = near.reduce((best, edge) => (say[edge] >= say[best] ? edge : best));
    const path = [...walk(start, ny, -nx).reverse(), start, ...walk(start, -ny, nx)];
    const isBent = path.some((edge) => Math.abs(xs[edge] * nx + ys[edge] * ny - offset) > LEAST_BEND);
    if (!isBent || path.length < FEWEST_POINTS) return line;
    const points = path.map((edge) => ({ x: xs[edge], y: ys[edge] }));
    const ends = [points[0], points[points.length - 1]];
    if (known.some((others) => ends.every((end) => others.some((other) => distance(end, other) < SAME_END))))
      return line;
    known.push(ends);
    return [line, lineThrough(points)];
  });
}
