import { polygonArea } from '@/lib/imaging/detect/overlap';
import { distance, crossProduct, type Point, type Size } from '@/lib/imaging/geometry';

import type { Edges } from './edges';
import type { Line } from './lines';

/** Edges this strong are followed: Canny's upper threshold. */
const STRONG = 0.7;
/** A contour counts as a quadrilateral when four of its points hold this share of its hull. */
const SQUARENESS = 0.85;
const SMALLEST_SHARE = 0.04;

/** The convex hull of a contour, from the leftmost and rightmost of its pixels in each row. */
function hullOf(pixels: Int32Array, { width, height }: Size): Point[] {
  const left = new Int32Array(height).fill(width);
  const right = new Int32Array(height).fill(-1);
  for (let at = 0; at < pixels.length; at++) {
    const x = pixels[at] % width;
    const y = (pixels[at] - x) / width;
    if (x < left[y]) left[y] = x;
    if (x > right[y]) right[y] = x;
  }
  const hull: Point[] = [];
  for (let step = 0; step < 2 * height; step++) {
    const row = step < height ? step : 2 * height - 1 - step;
    if (right[row] < 0) continue;
    const point = { x: (step < height ? right : left)[row] + (1 - width) / 2, y: row + (1 - height) / 2 };
    while (hull.length > 1 && crossProduct(hull[hull.length - 2], hull[hull.length - 1], point) <= 0)
      hull.pop();
    hull.push(point);
  }
  return hull;
}

/** Drops the point that matters least until four are left. */
function fourCorners(hull: Point[]): Point[] {
  const kept = [...hull];
  while (kept.length > 4) {
    const losses = kept.map((point, at) =>
      crossProduct(kept[(at + kept.length - 1) % kept.length], point, kept[(at + 1) % kept.length]),
    );
    kept.splice(losses.indexOf(Math.min(...losses)), 1);
  }
  return kept;
}

function longContours(edges: Edges, { width, height }: Size): Int32Array[] {
  const unvisited = new Uint8Array(width * height);
  const { pixel, weight, count } = edges;
  for (let edge = 0; edge < count; edge++) if (weight[edge] > STRONG) unvisited[pixel[edge]] = 1;
  const around = [-width - 1, -width, 1 - width, -1, 1, width - 1, width, width + 1];
  const queue = new Int32Array(count);
  const contours: Int32Array[] = [];
  for (let edge = 0, end = 0; edge < count; edge++) {
    if (!unvisited[pixel[edge]]) continue;
    const start = end;
    unvisited[(queue[end++] = pixel[edge])] = 0;
    for (let head = start; head < end; head++) {
      for (let way = 0, from = queue[head]; way < 8; way++) {
        const next = from + around[way];
        if (unvisited[next]) unvisited[(queue[end++] = next)] = 0;
      }
    }
    if (end - start > (width + height) / 2) contours.push(queue.subarray(start, end));
  }
  return contours.sort((a, b) => b.length - a.length).slice(0, 3);
}

/**
 * The sides of the largest four-sided contour. They join the corners of a folded or curled sheet,
 * where no straight edge runs.
 */
export function contourLines(edges: Edges, size: Size): Line[] {
  const [corners = []] = longContours(edges, size)
    .map((pixels) => hullOf(pixels, size))
    .map((hull) => ({ hull, four: fourCorners(hull) }))
    .filter(
      ({ hull, four }) =>
        polygonArea(four) >
        Math.max(SQUARENESS * polygonArea(hull), SMALLEST_SHARE * size.width * size.height),
    )
    .map(({ four }) => four)
    .sort((a, b) => polygonArea(b) - polygonArea(a));
  return corners.map((from, at) => {
    const to = corners[(at + 1) % corners.length];
    const [nx, ny] = [(to.y - from.y) / distance(from, to), (from.x - to.x) / distance(from, to)];
    return { nx, ny, offset: from.x * nx + from.y * ny };
  });
}
