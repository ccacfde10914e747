import type { Crop } from '@/lib/imaging/edits';
import { aspectThrough, focalInPixels, fromUnitSquare } from '@/lib/imaging/flatten/perspective';
import { mapQuad, toPixels, type Point, type Size } from '@/lib/imaging/geometry';

/** The plane through a crop's corners. Its lengths are in pages: the crop's area is 1. */
export interface Plane extends Size {
  /** From the unit square to the photo's pixels. */
  toPhoto: number[];
  /** The point right under the lens, in the unit square, and how far above it the lens is. */
  lens: Point & { height: number };
}

const dot = (a: number[], b: number[]) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

export function planeOf(photo: Size, { corners, focalLength }: Crop): Plane {
  const quad = toPixels(corners, photo);
  const focal = focalInPixels(photo, focalLength);
  const width = Math.sqrt(aspectThrough(focal, photo, quad));
  const m = fromUnitSquare(
    mapQuad(quad, ({ x, y }) => ({ x: x - photo.width / 2, y: y - photo.height / 2 })),
  );
  const [across, down, origin] = [0, 1, 2].map((column) => [m[column], m[3 + column], focal * m[6 + column]]);
  const area = Math.sqrt(dot(across, across) * dot(down, down) - dot(across, down) ** 2);
  const footAlong = (way: number[], other: number[]) =>
    (dot(origin, other) * dot(way, other) - dot(origin, way) * dot(other, other)) / area ** 2;
  const [x, y] = [footAlong(across, down), footAlong(down, across)];
  const height = Math.hypot(...origin.map((start, axis) => start + x * across[axis] + y * down[axis]));
  return {
    width,
    height: 1 / width,
    toPhoto: fromUnitSquare(quad),
    lens: { x, y, height: height / Math.sqrt(area) },
  };
}

export const lengthOfSide = (plane: Size, side: number) => (side % 2 ? plane.height : plane.width);

/** The point of the unit square at the share `along` of a side, clockwise, and `inward` pages from it. */
export function besideSide(plane: Size, side: number, along: number, inward: number): Point {
  const depth = inward / lengthOfSide(plane, side + 1);
  const ring = [along, 1 - depth, 1 - along, depth];
  return { x: ring[side], y: ring[(side + 3) % 4] };
}

/** The reverse of `besideSide`. */
export function seenFromSide(plane: Size, side: number, { x, y }: Point): { along: number; inward: number } {
  const ring = [x, y, 1 - x, 1 - y];
  return { along: ring[side], inward: ring[(side + 1) % 4] * lengthOfSide(plane, side + 1) };
}
