export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Clockwise from the top left. Stored corners are 0-1 fractions of the upright photo. */
export type Quad = readonly [Point, Point, Point, Point];

export const FULL_FRAME: Quad = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

export function mapQuad(quad: Quad, move: (corner: Point, index: number) => Point): Quad {
  'worklet';
  return [move(quad[0], 0), move(quad[1], 1), move(quad[2], 2), move(quad[3], 3)];
}

export function toPixels(quad: Quad, size: Size): Quad {
  'worklet';
  return mapQuad(quad, ({ x, y }) => ({ x: x * size.width, y: y * size.height }));
}

export function toFractions(quad: Quad, size: Size): Quad {
  'worklet';
  return mapQuad(quad, ({ x, y }) => ({ x: x / size.width, y: y / size.height }));
}

export function distance(a: Point, b: Point): number {
  'worklet';
  return Math.hypot(b.x - a.x, b.y - a.y);
}

export const isSameQuad = (a: Quad, b: Quad) => a.every((corner, index) => distance(corner, b[index]) < 1e-6);

/** Twice the area of the triangle: positive when a, b, c run clockwise on screen. */
export function crossProduct(a: Point, b: Point, c: Point): number {
  'worklet';
  return (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
}

export function quadArea([a, b, c, d]: Quad): number {
  'worklet';
  return (crossProduct(a, b, c) + crossProduct(a, c, d)) / 2;
}

export function isConvex([a, b, c, d]: Quad): boolean {
  'worklet';
  return (
    crossProduct(a, b, c) > 0 &&
    crossProduct(b, c, d) > 0 &&
    crossProduct(c, d, a) > 0 &&
    crossProduct(d, a, b) > 0
  );
}

/** Where the line through a and b meets the line through c and d, or null if they are parallel. */
export function intersect(a: Point, b: Point, c: Point, d: Point): Point | null {
  'worklet';
  const fromA = crossProduct(c, d, a);
  const span = fromA - crossProduct(c, d, b);
  if (Math.abs(span) < 1e-12) return null;
  return { x: a.x + (fromA / span) * (b.x - a.x), y: a.y + (fromA / span) * (b.y - a.y) };
}

/** The largest size of the same shape inside `room`, enlarged at most `maxScale` times. */
export function fitInside(content: Size, room: Size, maxScale = Infinity): Size {
  const scale = Math.min(maxScale, room.width / content.width, room.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}

export const scaled = ({ width, height }: Size, scale: number): Size => ({
  width: scale * width,
  height: scale * height,
});

export const inWholePixels = ({ width, height }: Size): Size => ({
  width: Math.max(1, Math.round(width)),
  height: Math.max(1, Math.round(height)),
});

/** The size in whole pixels with its long edge at most `maxEdge`. Never larger than it was. */
export const shrinkToEdge = (size: Size, maxEdge: number) =>
  inWholePixels(fitInside(size, { width: maxEdge, height: maxEdge }, 1));

/** The size in whole pixels with its long edge at exactly `edge`. */
export const scaleToEdge = (size: Size, edge: number) =>
  inWholePixels(fitInside(size, { width: edge, height: edge }));
