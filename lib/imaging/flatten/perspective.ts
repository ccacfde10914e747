import type { Crop } from '@/lib/imaging/edits';
import {
  distance,
  mapQuad,
  toPixels,
  crossProduct,
  type Point,
  type Quad,
  type Size,
} from '@/lib/imaging/geometry';

// Worklets are not hoisted, so each function stands above its callers.

/** The middle of phones' main lenses, which run from 0.60 to 0.66 of the photo's diagonal. */
export const USUAL_LENS = 0.63;
const FILM_DIAGONAL_MM = Math.hypot(36, 24);
/** A tilt of 70° foreshortens three times. A shape that implies more was not made by a camera. */
const MOST_FORESHORTENING = 3;
/** The share of the page given up along each side: about 1 mm of A4, or 12 px of a 12 MP photo. */
const TRIM = 0.004;
const ON_FRAME = 1e-4;

/** Which of the crop's corners ends up at the top left of the finished page. */
export function firstCorner(photo: Size, crop: Crop): number {
  'worklet';
  // The way that the page's rows run, plus the way that its columns run turned a quarter back.
  const [a, b, c, d] = toPixels(crop.corners, photo);
  const [across, down] = [
    Math.atan2(b.y - a.y + c.y - d.y, b.x - a.x + c.x - d.x),
    Math.atan2(a.x - d.x + b.x - c.x, d.y - a.y + c.y - b.y),
  ];
  const slant = Math.atan2(Math.sin(across) + Math.sin(down), Math.cos(across) + Math.cos(down));
  return (8 - Math.round(slant / (Math.PI / 2)) - crop.rotation / 90) % 4;
}

/** The corners in pixels, clockwise from that one. */
export function pageCorners(photo: Size, crop: Crop): Quad {
  'worklet';
  const [quad, first] = [toPixels(crop.corners, photo), firstCorner(photo, crop)];
  return mapQuad(quad, (_, index) => quad[(first + index) % 4]);
}

/** Row-major, from the unit square to the quadrilateral. */
export function fromUnitSquare([a, b, c, d]: Quad): number[] {
  'worklet';
  const farCorner = crossProduct(b, c, d);
  const [depthAtB, depthAtD] = [crossProduct(a, c, d) / farCorner, crossProduct(a, b, c) / farCorner];
  // prettier-ignore
  return [
    depthAtB * b.x - a.x, depthAtD * d.x - a.x, a.x,
    depthAtB * b.y - a.y, depthAtD * d.y - a.y, a.y,
    depthAtB - 1,         depthAtD - 1,         1,
  ];
}

/** The point through a row-major 3×3 matrix. */
export function project(m: number[], { x, y }: Point): Point {
  'worklet';
  const depth = m[6] * x + m[7] * y + m[8];
  return { x: (m[0] * x + m[1] * y + m[2]) / depth, y: (m[3] * x + m[4] * y + m[5]) / depth };
}

export function invert([a, b, c, d, e, f, g, h, i]: number[]): number[] {
  'worklet';
  const determinant = a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g);
  // prettier-ignore
  return [
    e * i - f * h, c * h - b * i, b * f - c * e,
    f * g - d * i, a * i - c * g, c * d - a * f,
    d * h - e * g, b * g - a * h, a * e - b * d,
  ].map((value) => value / determinant);
}

export function focalInPixels(photo: Size, focalLength: number | null): number {
  'worklet';
  return (focalLength ? focalLength / FILM_DIAGONAL_MM : USUAL_LENS) * Math.hypot(photo.width, photo.height);
}

/** Width over height of the rectangle that has these corners in the photo, by undoing the camera (Zhang and He). */
export function aspectThrough(focal: number, photo: Size, corners: Quad): number {
  'worklet';
  const m = fromUnitSquare(
    mapQuad(corners, ({ x, y }) => ({ x: x - photo.width / 2, y: y - photo.height / 2 })),
  );
  const measured = Math.hypot(m[0], m[3], focal * m[6]) / Math.hypot(m[1], m[4], focal * m[7]);
  const [a, b, c, d] = corners;
  const apparent = (distance(a, b) + distance(d, c)) / (distance(a, d) + distance(b, c));
  return Math.min(Math.max(measured, apparent / MOST_FORESHORTENING), apparent * MOST_FORESHORTENING);
}

/** Width over height of the real page, laid flat, after its rotation. */
export function trueAspect(photo: Size, crop: Crop): number {
  'worklet';
  const flat = aspectThrough(focalInPixels(photo, crop.focalLength), photo, pageCorners(photo, crop));
  const widening = crop.bend?.widening ?? 1;
  return firstCorner(photo, crop) % 2 ? flat / widening : flat * widening;
}

/** A side that runs along the photo's own edge has no desk beyond it. */
function trimOf(photo: Size, from: Point, to: Point): number {
  'worklet';
  const [x, y] = [(from.x + to.x) / photo.width - 1, (from.y + to.y) / photo.height - 1];
  return Math.max(Math.abs(x), Math.abs(y)) > 1 - ON_FRAME ? 0 : TRIM;
}

/** The share given up along each side of the rotated page, clockwise from the top, less a `margin` around it. */
export function trimsOf(photo: Size, crop: Crop, margin: number): number[] {
  'worklet';
  const corners = pageCorners(photo, crop);
  return corners.map((from, side) => trimOf(photo, from, corners[(side + 1) % 4]) - margin);
}

/** Row-major 3×3, from the photo's pixels to those of the flattened, rotated page drawn at size `page`. */
export function photoToPage(photo: Size, crop: Crop, page: Size, margin = 0): number[] {
  'worklet';
  const [top, right, bottom, left] = trimsOf(photo, crop, margin);
  const m = invert(fromUnitSquare(pageCorners(photo, crop)));
  const depth = m.slice(6);
  return [
    ...depth.map((w, i) => ((m[i] - left * w) * page.width) / (1 - left - right)),
    ...depth.map((w, i) => ((m[3 + i] - top * w) * page.height) / (1 - top - bottom)),
    ...depth,
  ];
}
