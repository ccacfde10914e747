import {
  distance,
  intersect,
  mapQuad,
  crossProduct,
  type Point,
  type Quad,
  type Size,
} from '@/lib/imaging/geometry';

// Everything here is in screen points from the photo's top left. Worklets are not hoisted, so callees come first.

/** 0-3 are the corners. 4-7 are the sides that start at those corners. */
export const HANDLES = [0, 1, 2, 3, 4, 5, 6, 7] as const;
export type Handle = (typeof HANDLES)[number];

export const SHORTEST_SIDE = 28;
/** Corners stay between 20° and 160°, so the shape never looks like a triangle or a sliver. */
export const SHARPEST_SINE = Math.sin(Math.PI / 9);
const HALVINGS = 18;
const ACROSS = { x: 1, y: 0 };
const LEGS = [{ x: 1, y: 1 }, ACROSS, { x: 0, y: 1 }, ACROSS];

export function isCorner(handle: Handle): boolean {
  'worklet';
  return handle < 4;
}

/** The ends of a side, or a corner twice. */
export function endsOf(quad: Quad, handle: Handle): [Point, Point] {
  'worklet';
  return [quad[handle % 4], quad[isCorner(handle) ? handle : (handle + 1) % 4]];
}

export function handlePoint(quad: Quad, handle: Handle): Point {
  'worklet';
  const [from, to] = endsOf(quad, handle);
  return { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
}

/** 1 or more for a shape of useful size, and positive only for a convex one. */
function soundness(quad: Quad): number {
  'worklet';
  let worst = Infinity;
  for (let index = 0; index < 4; index++) {
    const before = quad[(index + 3) % 4];
    const after = quad[(index + 1) % 4];
    const side = distance(quad[index], after);
    const sine = crossProduct(before, quad[index], after) / (side * distance(before, quad[index]));
    worst = Math.min(worst, side / SHORTEST_SIDE, sine / SHARPEST_SINE);
  }
  return worst;
}

export function clampTo(photo: Size, { x, y }: Point): Point {
  'worklet';
  return { x: Math.min(Math.max(x, 0), photo.width), y: Math.min(Math.max(y, 0), photo.height) };
}

/** A detected shape may start out below the limits. It can still be edited, but not made worse. */
export function isAllowed(quad: Quad, start: Quad, photo: Size): boolean {
  'worklet';
  const isInside = quad.every((corner) => distance(corner, clampTo(photo, corner)) < 1e-6);
  return isInside && soundness(quad) >= Math.min(1, soundness(start)) - 1e-9;
}

/** The shape after as much of a move as the limits allow. `after` gives the shape after a part of it. */
function furthest(after: (part: Point) => Quad, by: Point, start: Quad, photo: Size): Quad {
  'worklet';
  const whole = after(by);
  if (isAllowed(whole, start, photo)) return whole;
  let share = 0;
  for (let halving = 1; halving <= HALVINGS; halving++) {
    const tried = share + 0.5 ** halving;
    if (isAllowed(after({ x: by.x * tried, y: by.y * tried }), start, photo)) share = tried;
  }
  return after({ x: by.x * share, y: by.y * share });
}

/** Straight towards the finger, then along each axis, so that a blocked corner slides and does not stick. */
function moveCorner(start: Quad, corner: number, by: Point, photo: Size): Quad {
  'worklet';
  const target = clampTo(photo, { x: start[corner].x + by.x, y: start[corner].y + by.y });
  return LEGS.reduce((quad, leg) => {
    const { x, y } = quad[corner];
    const after = (part: Point) =>
      mapQuad(quad, (old, index) => (index === corner ? { x: x + part.x, y: y + part.y } : old));
    return furthest(after, { x: (target.x - x) * leg.x, y: (target.y - y) * leg.y }, start, photo);
  }, start);
}

/** The side, shifted. Its ends follow the neighbouring sides, or the photo's edge once they reach it. */
function shiftSide(start: Quad, side: Handle, shift: Point, photo: Size): Quad {
  'worklet';
  const [from, to] = endsOf(start, side).map(({ x, y }) => ({ x: x + shift.x, y: y + shift.y }));
  const run = { x: to.x - from.x, y: to.y - from.y };
  const axis = Math.abs(run.x) > Math.abs(run.y) ? 'x' : 'y';
  return mapQuad(start, (corner, index) => {
    if (index !== side % 4 && index !== (side + 1) % 4) return corner;
    const neighbour = start[(index + (index === side % 4 ? 3 : 1)) % 4];
    const end = intersect(neighbour, corner, from, to) ?? corner;
    const back = (clampTo(photo, end)[axis] - end[axis]) / run[axis];
    return { x: end.x + back * run.x, y: end.y + back * run.y };
  });
}

/** The shape after a handle is pulled `by` some way from `start`. A side keeps its direction. */
export function moveHandle(start: Quad, handle: Handle, by: Point, photo: Size): Quad {
  'worklet';
  if (isCorner(handle)) return moveCorner(start, handle, by, photo);
  return furthest((part) => shiftSide(start, handle, part, photo), by, start, photo);
}
