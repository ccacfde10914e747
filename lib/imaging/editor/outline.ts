import { fromUnitSquare, project } from '@/lib/imaging/flatten/perspective';
import { distance, mapQuad, type Point, type Quad } from '@/lib/imaging/geometry';

import { clampTo, HANDLES, isCorner, type Handle } from './handles';
import { toView, type PhotoView } from './handlesView';

// Worklets are not hoisted, so callees come first.

/** Four lines of points, clockwise, each from its own corner to the next. */
export type Sides = Point[][];

export const GRAB_REACH = 64;
const UNIT_SQUARE = { width: 1, height: 1 };

function partWay(from: Point, to: Point, share: number): Point {
  'worklet';
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

/** The point at a share of the side's length. */
export function pointAlong(side: Point[], share: number): Point {
  'worklet';
  const lengths = side.slice(1).map((point, index) => distance(side[index], point));
  let left = share * lengths.reduce((sum, length) => sum + length, 0);
  for (let index = 0; index < lengths.length; index++) {
    if (left < lengths[index]) return partWay(side[index], side[index + 1], left / lengths[index]);
    left -= lengths[index];
  }
  return side[side.length - 1];
}

function withPointCount(side: Point[], count: number): Point[] {
  'worklet';
  return Array.from({ length: count }, (_, index) => {
    const at = (index * (side.length - 1)) / (count - 1);
    return partWay(side[Math.floor(at)], side[Math.ceil(at)], at % 1);
  });
}

/** The sides a share of the way through changing from one shape to another. */
export function blendSides(from: Sides, to: Sides, share: number): Sides {
  'worklet';
  if (share >= 1) return to;
  return to.map((side, index) => {
    const count = Math.max(side.length, from[index].length);
    const start = withPointCount(from[index], count);
    return withPointCount(side, count).map((end, at) => partWay(start[at], end, share));
  });
}

/** Corners dragged into a steep perspective bring its horizon close, and a bulge must stop well short of that. */
function shortOfHorizon(matrix: number[], point: Point): Point {
  'worklet';
  const onSquare = clampTo(UNIT_SQUARE, point);
  const [safe, depth] = [onSquare, point].map(({ x, y }) => matrix[6] * x + matrix[7] * y + matrix[8]);
  return depth >= safe / 2 ? point : partWay(onSquare, point, safe / 2 / (safe - depth));
}

/** Lays the sides of a bend between stored corners. The result is in screen points, in the handles' order. */
export function outlineInView(corners: Quad, sides: Sides, view: PhotoView): Sides {
  'worklet';
  const [quad, turns] = [toView(corners, view), view.rotation / 90];
  const matrix = fromUnitSquare(mapQuad(quad, (_, index) => quad[(index + turns) % 4]));
  return quad.map((_, index) =>
    sides[(index + 4 - turns) % 4].map((point) =>
      clampTo(view, project(matrix, shortOfHorizon(matrix, point))),
    ),
  );
}

/** A corner, or the middle of a side. */
export function handleOn(outline: Sides, handle: Handle): Point {
  'worklet';
  return isCorner(handle) ? outline[handle][0] : pointAlong(outline[handle % 4], 0.5);
}

export function nearestHandle(outline: Sides, finger: Point): Handle | null {
  'worklet';
  const distances = HANDLES.map((handle) => distance(handleOn(outline, handle), finger));
  const nearest = Math.min(...distances);
  return nearest <= GRAB_REACH ? HANDLES[distances.indexOf(nearest)] : null;
}
