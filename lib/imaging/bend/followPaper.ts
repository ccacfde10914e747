import type { SkImage } from '@shopify/react-native-skia';

import { clampToFrame } from '@/lib/imaging/detect/framing';
import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { inDrawScope, type DrawScope } from '@/lib/imaging/drawing/layer';
import { sizeOf } from '@/lib/imaging/drawing/pixels';
import type { Crop } from '@/lib/imaging/edits';
import { invert, project } from '@/lib/imaging/flatten/perspective';
import { FULL_FRAME, isConvex, isSameQuad, mapQuad, toFractions, type Point } from '@/lib/imaging/geometry';

import type { Bend } from './bend';
import { valueAt } from './curve';
import { fitBend } from './fitBend';
import { planeOf, type Plane } from './plane';
import { readEdgeMap, stationAt } from './sides/edgeMap';
import { UNSEEN, cornersOf, findSides, pointsOf, type Side } from './sides/outline';

/** How strongly a traced side's ends are held to the corners that the detector found, and to the user's. */
const DETECTED_ANCHORING = 14;
const PLACED_ANCHORING = 140;
/** In pages: how far from the paper's edge a finger may leave a corner. */
const NEAR_CORNER = 0.025;
/** Long side over short. The pictures of a thinner strip would not fit in a texture. */
const THINNEST_STRIP = 14;

const hasSidesToTrace = ({ corners }: Crop, { width, height }: Plane) =>
  !isSameQuad(corners, FULL_FRAME) && Math.max(width / height, height / width) < THINNEST_STRIP;

function traceSides(scope: DrawScope, photo: SkImage, plane: Plane, anchoring: number): Side[] {
  const maps = FULL_FRAME.map((_, side) => readEdgeMap(scope, photo, plane, side));
  return findSides(plane, maps, anchoring);
}

/** The detector's crop with the paper's bend, and its corners where the bent sides meet. A flat page's is unchanged. */
export function followPaper(
  graphics: Graphics,
  photo: SkImage,
  { corners, rotation, focalLength }: Crop,
): Crop {
  const plain = { corners, rotation, focalLength };
  const size = sizeOf(photo);
  const plane = planeOf(size, plain);
  const inPhoto = (point: Point) => project(plane.toPhoto, point);
  if (!hasSidesToTrace(plain, plane)) return plain;
  return inDrawScope(graphics, (scope) => {
    const sides = traceSides(scope, photo, plane, DETECTED_ANCHORING);
    const met = mapQuad(
      cornersOf(
        plane,
        sides.map(({ edge }) => edge),
      ),
      inPhoto,
    );
    const moved = { ...plain, corners: mapQuad(toFractions(met, size), clampToFrame) };
    if (!isConvex(moved.corners)) return plain;
    const fromPhoto = invert(planeOf(size, moved).toPhoto);
    const traced = sides.map(({ edge, seen }, side) => ({
      seen,
      points: pointsOf(plane, edge, side).map((point) => project(fromPhoto, inPhoto(point))),
    }));
    const bend = fitBend(scope, photo, moved, traced);
    return bend ? { ...moved, bend } : plain;
  });
}

/** The bend between corners that the user placed. A side whose ends are not on the paper's edge stays straight. */
export function bendBetween(graphics: Graphics, photo: SkImage, crop: Crop): Bend | undefined {
  const plane = planeOf(sizeOf(photo), crop);
  const joinsCorners = ({ edge }: Side) =>
    [0, 1].every((end) => Math.abs(valueAt(edge, stationAt(end))) < NEAR_CORNER);
  if (!hasSidesToTrace(crop, plane)) return undefined;
  return inDrawScope(graphics, (scope) => {
    const traced = traceSides(scope, photo, plane, PLACED_ANCHORING)
      .map((side) => (joinsCorners(side) ? side : UNSEEN))
      .map(({ edge, seen }, side) => ({ seen, points: pointsOf(plane, edge, side) }));
    return fitBend(scope, photo, { ...crop, bend: undefined }, traced);
  });
}
