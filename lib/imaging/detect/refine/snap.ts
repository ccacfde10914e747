import type { SkImage } from '@shopify/react-native-skia';

import { clampToFrame } from '@/lib/imaging/detect/framing';
import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { sizeOf } from '@/lib/imaging/drawing/pixels';
import {
  distance,
  intersect,
  isConvex,
  mapQuad,
  toFractions,
  toPixels,
  type Point,
  type Quad,
  type Size,
} from '@/lib/imaging/geometry';

import { stretchOf } from './refine';
import { fitSide, type SideFit } from './sideFit';
import { readStrips, type Stretch } from './strips';
import { surfaceContrast } from './surfaces';

/** Less than this is texture or print, not an edge. */
const REAL_EDGE = 0.25;
/** In grey levels. Less than this is one surface with a line on it. */
const TWO_SURFACES = 12;
/** Strips are wider than the reach, so that an edge at its limit has room to show both of its hands. */
const ROOM = 1.4;
/** The length of side looked at beside a corner, in reaches, when the whole side leads nowhere. */
const CORNER_ARM = 4;

function fitEdges(graphics: Graphics, photo: SkImage, stretches: Stretch[]): (SideFit | null)[] {
  return readStrips(graphics, photo, stretches).map((strip) => {
    const fit = fitSide(strip, 1);
    return fit.support > REAL_EDGE && surfaceContrast(strip, fit.chain) > TWO_SURFACES ? fit : null;
  });
}

/** The corners with some of them moved to places given in pixels, if that leaves a convex shape. */
function withMoved(corners: Quad, photo: Size, moves: Record<number, Point>): Quad | null {
  const moved = toFractions(
    mapQuad(toPixels(corners, photo), (corner, index) => moves[index] ?? corner),
    photo,
  );
  const snapped = mapQuad(corners, (corner, index) => (index in moves ? clampToFrame(moved[index]) : corner));
  return isConvex(snapped) ? snapped : null;
}

/**
 * Lays the side from corner `side` to the next on a real edge within `reach`, a fraction of the photo's
 * long edge. Its corners slide along the neighbouring sides. Null when there is no such edge.
 */
export function snapSide(
  graphics: Graphics,
  photo: SkImage,
  corners: Quad,
  side: number,
  reach: number,
): Quad | null {
  const size = sizeOf(photo);
  const stretch = stretchOf(corners, side, size, reach * ROOM);
  const [fit] = fitEdges(graphics, photo, [stretch]);
  if (!fit) return null;
  const [from, to] = [fit.start[0], fit.end[1]];
  if ((distance(from, stretch.from) + distance(to, stretch.to)) / 2 > stretch.reach / ROOM) return null;
  const inPixels = toPixels(corners, size);
  const first = intersect(from, to, inPixels[(side + 3) % 4], stretch.from);
  const second = intersect(from, to, inPixels[(side + 2) % 4], stretch.to);
  return first && second && withMoved(corners, size, { [side]: first, [(side + 1) % 4]: second });
}

/** Moves one corner to where two real edges meet within `reach`. Null when none do. */
export function snapCorner(
  graphics: Graphics,
  photo: SkImage,
  corners: Quad,
  corner: number,
  reach: number,
): Quad | null {
  const size = sizeOf(photo);
  const [arriving, leaving] = [(corner + 3) % 4, corner].map((side) =>
    stretchOf(corners, side, size, reach * ROOM),
  );
  const [handle, limit] = [leaving.from, leaving.reach / ROOM];
  const armTowards = (end: Point) => {
    const part = Math.min(1, (CORNER_ARM * limit) / distance(handle, end));
    return { x: handle.x + part * (end.x - handle.x), y: handle.y + part * (end.y - handle.y) };
  };
  // The neighbouring corners may not have been placed yet, and then only the sides' first stretches help.
  const [wholeIn, wholeOut, armIn, armOut] = fitEdges(graphics, photo, [
    arriving,
    leaving,
    { from: armTowards(arriving.from), to: handle, reach: 2 * limit },
    { from: handle, to: armTowards(leaving.to), reach: 2 * limit },
  ]);
  const [into, outOf] = [wholeIn ?? armIn, wholeOut ?? armOut];
  const meeting = into && outOf && intersect(...into.end, ...outOf.start);
  return meeting && distance(meeting, handle) <= limit
    ? withMoved(corners, size, { [corner]: meeting })
    : null;
}
