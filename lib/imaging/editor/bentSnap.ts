import type { SkImage } from '@shopify/react-native-skia';

import { sidesOf, type Bend } from '@/lib/imaging/bend/bend';
import { snapCorner } from '@/lib/imaging/detect/refine/snap';
import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { fromUnitSquare, project } from '@/lib/imaging/flatten/perspective';
import { intersect, mapQuad, type Point, type Quad } from '@/lib/imaging/geometry';

import { pointAlong } from './outline';

/** The share of a curved side, beside a corner, that is as good as straight. */
const STRAIGHT_PART = 0.15;

/** A small quadrilateral that starts at the corner, and whose two sides there run along the curves. */
function tipAt(corners: Quad, bend: Bend, corner: number): Quad {
  const [matrix, sides, tip] = [fromUnitSquare(corners), sidesOf(bend), corners[corner]];
  const after = project(matrix, pointAlong(sides[corner], STRAIGHT_PART));
  const before = project(matrix, pointAlong(sides[(corner + 3) % 4], 1 - STRAIGHT_PART));
  return [tip, after, { x: after.x + before.x - tip.x, y: after.y + before.y - tip.y }, before];
}

/**
 * Snaps a handle, by its stored number, on a sheet that is bent. A straight line fitted to a curved edge misses
 * the paper's corners, so a corner goes by the edges just beside it, and a side by the corners at its ends.
 */
export function snapOnBentSheet(
  graphics: Graphics,
  photo: SkImage,
  corners: Quad,
  bend: Bend,
  handle: number,
  reach: number,
): Quad | null {
  const paperCorner = (corner: number) =>
    snapCorner(graphics, photo, tipAt(corners, bend, corner), 0, reach)?.[0];
  const moved = (moves: Record<number, Point>) => mapQuad(corners, (corner, index) => moves[index] ?? corner);
  const [first, second, third, fourth] = [0, 1, 2, 3].map((step) => (handle + step) % 4);

  const from = paperCorner(first);
  if (!from) return null;
  if (handle === first) return moved({ [first]: from });
  const to = paperCorner(second);
  if (!to) return null;
  const start = intersect(from, to, corners[fourth], corners[first]);
  const end = intersect(from, to, corners[third], corners[second]);
  return start && end && moved({ [first]: start, [second]: end });
}
