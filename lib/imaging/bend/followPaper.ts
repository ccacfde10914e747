import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { inDrawScope, type DrawScope } from '@/lib/imaging/drawing/layer';
import { sizeOf } from '@/lib/imaging/drawing/pixels';
import type { Crop } from '@/lib/imaging/edits';
import { invert, project } from '@/lib/imaging/flatten/perspective';
import { isConvex, mapQuad, quadArea, toFractions, type Point } from '@/lib/imaging/geometry';

import { bendOf, type Bend } from './bend';
import { valueAt, valueBetween } from './curve';
import { ON_SIDE, readEdgeMap, stationAt } from './edgeMap';
import { tightestSqueeze } from './mesh';
import { STRAIGHT, cornersOf, findEdges, pointsOf, type Edge } from './outline';
import { planeOf, seenFromSide, type Plane } from './plane';
import { sheetWithin } from './sheet';
import { straightened } from './straighten';
import { readStrokes } from './writing';

const SIDES = [0, 1, 2, 3];

function bowOf(plane: Plane, points: Point[], side: number): number[] {
  const seen = points.map((point) => seenFromSide(plane, side, point));
  const [places, values] = [seen.map(({ along }) => along), seen.map(({ inward }) => inward)];
  const bow = Array.from({ length: ON_SIDE + 1 }, (_, at) => valueBetween(places, values, at / ON_SIDE));
  return bow.map((inward, at) => inward - valueAt([bow[0], bow[ON_SIDE]], at / ON_SIDE));
}

function bendAlong(scope: DrawScope, photo: SkImage, plane: Plane, sides: Point[][]): Bend | undefined {
  const bows = sides.map((points, side) => bowOf(plane, points, side));
  if (bows.flat().every((inward) => Math.abs(inward) < 0.005)) return undefined;
  const sheet = sheetWithin(plane, bows);
  const strokes = { x: readStrokes(scope, photo, plane, 'x'), y: readStrokes(scope, photo, plane, 'y') };
  const grid = straightened(sheet, strokes);
  return tightestSqueeze(grid) > 0.15 ? bendOf(grid, sheet.widening) : undefined;
}

function edgesOf(
  scope: DrawScope,
  photo: SkImage,
  crop: Crop,
  anchoring: number,
): { plane: Plane; edges: Edge[] } {
  const plane = planeOf(sizeOf(photo), crop);
  if (quadArea(crop.corners) > 0.999) return { plane, edges: SIDES.map(() => STRAIGHT) };
  return {
    plane,
    edges: findEdges(
      plane,
      SIDES.map((side) => readEdgeMap(scope, photo, plane, side)),
      anchoring,
    ),
  };
}

/** The detector's crop with the paper's bend, and its corners where the bent sides meet. A flat page's is unchanged. */
export function followPaper(
  graphics: Graphics,
  photo: SkImage,
  { corners, rotation, focalLength }: Crop,
): Crop {
  const plain = { corners, rotation, focalLength };
  const size = sizeOf(photo);
  return inDrawScope(graphics, (scope) => {
    const { plane, edges } = edgesOf(scope, photo, plain, 20);
    const met = toFractions(
      mapQuad(cornersOf(plane, edges), (corner) => project(plane.toPhoto, corner)),
      size,
    );
    const inFrame = (share: number) => Math.min(1, Math.max(0, share));
    const moved = { ...plain, corners: mapQuad(met, ({ x, y }) => ({ x: inFrame(x), y: inFrame(y) })) };
    if (!isConvex(moved.corners)) return plain;
    const own = planeOf(size, moved);
    const fromPhoto = invert(own.toPhoto);
    const sides = edges.map((edge, side) =>
      pointsOf(plane, edge, side).map((point) => project(fromPhoto, project(plane.toPhoto, point))),
    );
    const bend = bendAlong(scope, photo, own, sides);
    return bend ? { ...moved, bend } : plain;
  });
}

/** The bend between corners that the user placed. A side whose ends are not on the paper's edge stays straight. */
export function bendBetween(graphics: Graphics, photo: SkImage, crop: Crop): Bend | undefined {
  return inDrawScope(graphics, (scope) => {
    const { plane, edges } = edgesOf(scope, photo, crop, 200);
    const joinsCorners = (edge: Edge) =>
      [0, 1].every((end) => Math.abs(valueAt(edge, stationAt(end))) < 0.025);
    return bendAlong(
      scope,
      photo,
      plane,
      edges.map((edge, side) => pointsOf(plane, joinsCorners(edge) ? edge : STRAIGHT, side)),
    );
  });
}
