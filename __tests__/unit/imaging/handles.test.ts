import * as fc from 'fast-check';

import { bendOf, sidesOf } from '@/lib/imaging/bend/bend';
import { flatGrid } from '@/lib/imaging/bend/grid';
import {
  endsOf,
  handlePoint,
  HANDLES,
  moveHandle,
  SHARPEST_SINE,
  SHORTEST_SIDE,
} from '@/lib/imaging/editor/handles';
import { extendTrail, restingPoint, welcomesSnap } from '@/lib/imaging/editor/handlesRelease';
import {
  fitPhoto,
  fromView,
  imageToView,
  LENS_RADIUS,
  placeLens,
  storedHandle,
  toView,
} from '@/lib/imaging/editor/handlesView';
import { blendSides, GRAB_REACH, handleOn, nearestHandle, outlineInView } from '@/lib/imaging/editor/outline';
import { ROTATIONS } from '@/lib/imaging/edits';
import { fromUnitSquare, project } from '@/lib/imaging/flatten/perspective';
import { distance, FULL_FRAME, isConvex, mapQuad, toPixels, crossProduct } from '@/lib/imaging/geometry';

const seeded = { seed: 1, numRuns: 150 };
const check = (...args) => fc.assert(fc.property(...args), seeded);
const between = (min, max) => fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);
const pointWithin = (reach) => fc.record({ x: between(-reach, reach), y: between(-reach, reach) });
const at = (x, y) => ({ x, y });
const plus = (a, b) => at(a.x + b.x, a.y + b.y);

const PHOTO = { width: 300, height: 400 };
const WHOLE = toPixels(FULL_FRAME, PHOTO);
const PAGE = [at(60, 70), at(240, 50), at(260, 350), at(40, 330)];
const handle = fc.constantFrom(...HANDLES);
const corner = fc.constantFrom(0, 1, 2, 3);
const side = fc.constantFrom(4, 5, 6, 7);
/** Any shape that a user can reach by dragging. */
const shape = fc
  .array(fc.tuple(handle, pointWithin(500)), { maxLength: 12 })
  .map((moves) => moves.reduce((quad, [which, by]) => moveHandle(quad, which, by, PHOTO), WHOLE));

describe('moving a handle', () => {
  test('any run of drags leaves a convex shape of useful size inside the photo', () => {
    check(shape, (quad) => {
      expect(isConvex(quad)).toBe(true);
      quad.forEach((point, index) => {
        const [before, after] = [quad[(index + 3) % 4], quad[(index + 1) % 4]];
        const sine = crossProduct(before, point, after) / distance(before, point) / distance(point, after);
        expect(sine).toBeGreaterThan(SHARPEST_SINE - 1e-6);
        expect(distance(point, after)).toBeGreaterThan(SHORTEST_SIDE - 1e-5);
        expect(Math.min(point.x, point.y, PHOTO.width - point.x, PHOTO.height - point.y)).toBeGreaterThan(
          -1e-5,
        );
      });
    });
  });

  test('only the corners of that handle move', () => {
    check(shape, handle, pointWithin(500), (quad, which, by) => {
      const own = endsOf(quad, which);
      moveHandle(quad, which, by, PHOTO).forEach((point, index) => {
        if (!own.includes(quad[index])) expect(point).toEqual(quad[index]);
      });
    });
  });

  test('a free corner goes exactly as far as the finger', () => {
    check(corner, pointWithin(35), (which, by) => {
      expect(distance(moveHandle(PAGE, which, by, PHOTO)[which], plus(PAGE[which], by))).toBeLessThan(1e-9);
    });
  });

  test('a blocked corner never ends up further from the finger than it began', () => {
    check(shape, corner, fc.record({ x: between(0, 300), y: between(0, 400) }), (quad, which, finger) => {
      const by = at(finger.x - quad[which].x, finger.y - quad[which].y);
      const moved = moveHandle(quad, which, by, PHOTO)[which];
      expect(distance(moved, finger)).toBeLessThanOrEqual(distance(quad[which], finger) + 1e-9);
    });
  });

  test('a blocked corner slides along its limit without jumping', () => {
    const path = Array.from({ length: 120 }, (_, step) => at(250 - step, 200 + step));
    const places = path.map((by) => moveHandle(WHOLE, 0, by, PHOTO)[0]);
    expect(distance(places[0], places.at(-1))).toBeGreaterThan(50);
    places.slice(1).forEach((place, index) => expect(distance(place, places[index])).toBeLessThan(4));
  });

  test('a corner that rests on its limit can still slide along it', () => {
    const blocked = moveHandle(WHOLE, 0, at(300, 400), PHOTO);
    expect(distance(moveHandle(blocked, 0, at(60, -20), PHOTO)[0], blocked[0])).toBeGreaterThan(20);
  });

  test('a corner slides along the edge of the photo', () => {
    expect(moveHandle(PAGE, 0, at(-200, 30), PHOTO)[0]).toEqual(at(0, 100));
  });

  test('a side never turns', () => {
    check(shape, side, pointWithin(500), (quad, which, by) => {
      const [[a, b], [c, d]] = [quad, moveHandle(quad, which, by, PHOTO)].map((each) => endsOf(each, which));
      const cosine =
        ((b.x - a.x) * (d.x - c.x) + (b.y - a.y) * (d.y - c.y)) / distance(a, b) / distance(c, d);
      expect(cosine).toBeCloseTo(1, 9);
    });
  });

  test('a free side stays under the finger, and its neighbours keep their lines', () => {
    check(side, pointWithin(20), (which, by) => {
      const moved = moveHandle(PAGE, which, by, PHOTO);
      expect(crossProduct(...endsOf(moved, which), plus(handlePoint(PAGE, which), by))).toBeCloseTo(0, 6);
      for (const neighbour of [4 + ((which + 1) % 4), 4 + ((which + 3) % 4)]) {
        for (const end of endsOf(moved, neighbour))
          expect(crossProduct(...endsOf(PAGE, neighbour), end)).toBeCloseTo(0, 6);
      }
    });
  });

  test('a side carries on when one of its ends meets the edge of the photo', () => {
    const leaning = [at(0, 100), at(250, 100), at(250, 300), at(60, 300)];
    expect(moveHandle(leaning, 4, at(0, -60), PHOTO).slice(0, 2)).toEqual([at(0, 40), at(250, 40)]);
  });

  test('a side pulled past the photo stops at its edge', () => {
    const top = handlePoint(moveHandle(moveHandle(WHOLE, 4, at(0, 90), PHOTO), 4, at(0, -300), PHOTO), 4);
    expect(top.y).toBeCloseTo(0, 2);
  });

  test('a detected shape below the limits can grow but not shrink', () => {
    const tiny = [at(100, 100), at(110, 100), at(110, 110), at(100, 110)];
    expect(moveHandle(tiny, 5, at(50, 0), PHOTO)[1]).toEqual(at(160, 100));
    expect(moveHandle(tiny, 5, at(-8, 0), PHOTO)[1].x).toBeCloseTo(110, 2);
  });
});

describe('the outline', () => {
  const STRAIGHT = sidesOf(undefined);
  const grid = flatGrid(9, 5);
  grid.x.subarray(0, 9).forEach((x, node) => (grid.y[node] = -0.1 * Math.sin(Math.PI * x)));
  const ARCHED = sidesOf(bendOf(grid));
  const stored = (quad) => fromView(quad, { ...PHOTO, rotation: 0 });
  const view = fc
    .constantFrom(...ROTATIONS)
    .map((degrees) => fitPhoto(PHOTO, degrees, { width: 390, height: 500 }));

  test('with no bend has its handles on the corners and halfway between them', () => {
    check(shape, view, handle, (quad, shown, which) => {
      const expected = handlePoint(toView(stored(quad), shown), which);
      expect(distance(handleOn(outlineInView(stored(quad), STRAIGHT, shown), which), expected)).toBeLessThan(
        1e-6,
      );
    });
  });

  test('keeps a curve on the same part of the photo at any rotation', () => {
    const crest = project(fromUnitSquare(PAGE), ARCHED[0][4]);
    check(view, (shown) => {
      const outline = outlineInView(stored(PAGE), ARCHED, shown);
      const drawn = project(imageToView(PHOTO, shown, 1, at(0, 0)), crest);
      expect(distance(outline[shown.rotation / 90][4], drawn)).toBeLessThan(1e-6);
    });
  });

  test('has the handle of a curved side on the curve', () => {
    const box = [at(50, 100), at(250, 100), at(250, 300), at(50, 300)];
    const outline = outlineInView(stored(box), ARCHED, { ...PHOTO, rotation: 0 });
    expect(distance(handleOn(outline, 4), at(150, 80))).toBeLessThan(0.05);
  });

  test('stays inside the photo, and a bulge stays outwards, however steep the perspective', () => {
    const steep = [at(0, 200), at(300, 200), at(160, 400), at(140, 400)];
    check(fc.oneof(shape, fc.constant(steep)), (quad) => {
      const [top] = outlineInView(stored(quad), ARCHED, { ...PHOTO, rotation: 0 });
      for (const point of top) {
        expect(
          Math.min(point.x, point.y, PHOTO.width - point.x, PHOTO.height - point.y),
        ).toBeGreaterThanOrEqual(0);
      }
    });
    const [top] = outlineInView(stored(steep), ARCHED, { ...PHOTO, rotation: 0 });
    expect(Math.max(...top.slice(1, -1).map(({ y }) => y))).toBeLessThan(200);
  });

  test('bends gradually from straight sides to curved ones', () => {
    const crests = [0, 0.5, 1].map((share) => blendSides(STRAIGHT, ARCHED, share)[0][4].y);
    expect(crests).toEqual([0, -0.05, -0.1].map((y) => expect.closeTo(y, 3)));
  });

  test('gives a touch the nearest handle within reach, or none', () => {
    check(shape, view, fc.constantFrom(STRAIGHT, ARCHED), pointWithin(450), (quad, shown, sides, finger) => {
      const outline = outlineInView(stored(quad), sides, shown);
      const grabbed = nearestHandle(outline, finger);
      const nearest = Math.min(...HANDLES.map((which) => distance(handleOn(outline, which), finger)));
      if (nearest > GRAB_REACH) expect(grabbed).toBeNull();
      else expect(distance(handleOn(outline, grabbed), finger)).toBe(nearest);
    });
  });
});

describe('the view', () => {
  const pixels = fc.integer({ min: 200, max: 4096 });
  const photo = fc.record({ width: pixels, height: pixels });
  const stage = fc.record({ width: between(320, 640), height: between(200, 900) });
  const rotation = fc.constantFrom(...ROTATIONS);
  const corners = shape.map((quad) => fromView(quad, { ...PHOTO, rotation: 0 }));

  test('keeps the photo 32 points or more from the sides of the screen', () => {
    check(photo, rotation, stage, (size, degrees, room) => {
      const { left, top, width, height } = fitPhoto(size, degrees, room);
      expect(Math.min(left, room.width - left - width)).toBeGreaterThanOrEqual(32);
      expect(Math.min(top, room.height - top - height)).toBeGreaterThanOrEqual(20);
    });
  });

  test('gives back the corners that it was given, at any rotation', () => {
    check(corners, photo, rotation, stage, (quad, size, degrees, room) => {
      const view = fitPhoto(size, degrees, room);
      expect(isConvex(toView(quad, view))).toBe(true);
      fromView(toView(quad, view), view).forEach((point, index) => {
        expect(distance(point, quad[index])).toBeLessThan(1e-9);
      });
    });
  });

  test('draws each corner of the page under its handle', () => {
    check(corners, photo, rotation, stage, handle, (quad, size, degrees, room, which) => {
      const view = fitPhoto(size, degrees, room);
      const m = imageToView(size, view, 4, at(7, 9));
      const drawn = mapQuad(toPixels(quad, size), ({ x, y }) =>
        at(m[0] * x + m[1] * y + m[2], m[3] * x + m[4] * y + m[5]),
      );
      const { x, y } = handlePoint(toView(quad, view), which);
      expect(distance(handlePoint(drawn, storedHandle(which, view)), at(4 * x + 7, 4 * y + 9))).toBeLessThan(
        1e-6,
      );
    });
  });

  test('keeps the magnifier on the stage and away from the finger', () => {
    const path = fc.array(fc.record({ x: between(-20, 660), y: between(-60, 300) }), { maxLength: 30 });
    check(stage, path, (room, fingers) => {
      let lens = null;
      for (const finger of fingers) {
        lens = placeLens(finger, room, lens);
        expect(distance(lens, finger)).toBeGreaterThan(LENS_RADIUS + 30);
        expect(Math.min(lens.x, room.width - lens.x, lens.y)).toBeGreaterThan(LENS_RADIUS);
      }
    });
  });

  test('leaves the magnifier where it is while the finger is far from it', () => {
    const room = { width: 360, height: 400 };
    const lens = placeLens(at(50, 300), room, null);
    expect(placeLens(at(310, 300), room, lens)).toBe(lens);
  });
});

describe('letting go', () => {
  const trailOf = (...samples) => samples.map(([x, ms]) => ({ x, y: 0, ms })).reduce(extendTrail, []);

  test('the roll of a lifting finger is ignored', () => {
    expect(restingPoint(trailOf([0, 0], [50, 100], [52, 900], [54, 916]), 930).x).toBe(50);
  });

  test('a small move that came to rest counts', () => {
    expect(restingPoint(trailOf([0, 0], [50, 100], [52, 900]), 1100).x).toBe(52);
  });

  test('a flick counts in full', () => {
    expect(restingPoint(trailOf([0, 0], [20, 16], [40, 32], [60, 48]), 50).x).toBe(60);
  });

  test('a tap moves nothing', () => {
    expect(restingPoint(trailOf([0, 0], [2, 30]), 60).x).toBe(0);
  });

  test('the trail stays short however long the drag', () => {
    const samples = Array.from({ length: 1000 }, (_, frame) => [frame, frame * 8]);
    expect(trailOf(...samples).length).toBeLessThan(15);
  });

  test('a handle dragged off an edge is never pulled back', () => {
    const edge = at(100, 100);
    check(pointWithin(14), fc.boolean(), (by, offered) => !welcomesSnap(edge, plus(edge, by), edge, offered));
  });

  test('an edge that was turned down is offered again only after a long drag', () => {
    expect(welcomesSnap(at(10, 0), at(4, 0), at(0, 0), false)).toBe(true);
    expect(welcomesSnap(at(10, 0), at(4, 0), at(0, 0), true)).toBe(false);
    expect(welcomesSnap(at(90, 0), at(4, 0), at(0, 0), true)).toBe(true);
  });
});
