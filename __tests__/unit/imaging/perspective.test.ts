import * as fc from 'fast-check';

import { between, cameraWith } from '@/__tests__/support/arbitraries';
import { median } from '@/lib/imaging/bend/curve';
import { ROTATIONS, type Crop } from '@/lib/imaging/edits';
import { flattenedSize } from '@/lib/imaging/flatten/flatten';
import { photoToPage, trueAspect } from '@/lib/imaging/flatten/perspective';
import {
  distance,
  FULL_FRAME,
  isConvex,
  mapQuad,
  toFractions,
  toPixels,
  type Point,
  type Quad,
} from '@/lib/imaging/geometry';
import { aimCamera } from '@/scripts/scenes/camera';
import { SHEET_MILLIMETRES } from '@/scripts/scenes/paper';

const seeded = { seed: 3, numRuns: 500 };
const PHOTO = { width: 3024, height: 4032 };
const size = fc.record({
  width: fc.integer({ min: 1, max: 4096 }),
  height: fc.integer({ min: 1, max: 4096 }),
});
const rotation = fc.constantFrom(...ROTATIONS);
const cropOf = (corners: Quad, rest: Partial<Crop> = {}): Crop => ({
  corners,
  rotation: 0,
  focalLength: null,
  ...rest,
});

const anywhere = fc.record({ x: between(0, 1), y: between(0, 1) });
const anyConvexShape = fc.tuple(anywhere, anywhere, anywhere, anywhere).filter(isConvex);

function project(m: number[], { x, y }: Point) {
  const depth = m[6] * x + m[7] * y + m[8];
  return { x: (m[0] * x + m[1] * y + m[2]) / depth, y: (m[3] * x + m[4] * y + m[5]) / depth, depth };
}

describe.each(Object.entries(SHEET_MILLIMETRES))(
  'true proportions of %s at up to 40° of tilt',
  (_, paper) => {
    function errors(lens: fc.Arbitrary<number>, named: boolean, cornerError: number) {
      const slip = fc.array(between(-cornerError, cornerError), { minLength: 8, maxLength: 8 });
      return fc.sample(fc.tuple(cameraWith(lens), slip), seeded).map(([camera, slips]) => {
        const seen = mapQuad(aimCamera(camera, paper, PHOTO).corners, ({ x, y }, i) => ({
          x: x + slips[2 * i],
          y: y + slips[2 * i + 1],
        }));
        const focalLength = named ? Math.round(camera.lens * Math.hypot(36, 24)) : null;
        const { width, height } = flattenedSize(PHOTO, cropOf(toFractions(seen, PHOTO), { focalLength }));
        return Math.abs(width / height / (paper.width / paper.height) - 1);
      });
    }

    test.each([
      ['an unnamed main lens', between(0.6, 0.66), false, 0.02],
      ['any lens from 13 to 85 mm that EXIF names', between(0.3, 1.97), true, 0.02],
      // So long a lens shows little perspective, and a slip of 2 px counts for more.
      ['any lens from 13 to 120 mm that EXIF names', between(0.3, 2.8), true, 0.021],
    ])('through %s', (_name, lens, named, worst) => {
      const measured = errors(lens, named, 2);
      expect(median(measured)).toBeLessThanOrEqual(0.003);
      expect(Math.max(...measured)).toBeLessThanOrEqual(worst);
    });
  },
);

test('the full frame maps onto itself, pixel for pixel', () => {
  fc.assert(
    fc.property(size, (photo) => {
      fc.pre(Math.max(photo.width, photo.height) <= 3508);
      expect(flattenedSize(photo, cropOf(FULL_FRAME))).toEqual(photo);
      const matrix = photoToPage(photo, cropOf(FULL_FRAME), photo);
      [1, 0, 0, 0, 1, 0, 0, 0, 1].forEach((value, i) => expect(matrix[i]).toBeCloseTo(value, 9));
    }),
    seeded,
  );
});

test('an upright rectangle keeps its pixel ratio, wherever it is and whatever the lens', () => {
  const [near, far] = [between(0, 0.45), between(0.55, 1)];
  fc.assert(
    fc.property(
      near,
      near,
      far,
      far,
      fc.option(between(13, 200)),
      (left, top, right, bottom, focalLength) => {
        const corners = mapQuad(FULL_FRAME, ({ x, y }) => ({ x: x ? right : left, y: y ? bottom : top }));
        const ratio = ((right - left) * PHOTO.width) / ((bottom - top) * PHOTO.height);
        expect(trueAspect(PHOTO, cropOf(corners, { focalLength }))).toBeCloseTo(ratio, 6);
      },
    ),
    seeded,
  );
});

test('any convex shape gives a page within the limits, whose corners it reaches', () => {
  fc.assert(
    fc.property(anyConvexShape, rotation, (corners, turned) => {
      const crop = cropOf(corners, { rotation: turned });
      const page = flattenedSize(PHOTO, crop);
      const pixels = toPixels(corners, PHOTO);
      const longestSide = Math.max(...pixels.map((corner, i) => distance(corner, pixels[(i + 1) % 4])));
      expect(Math.min(page.width, page.height)).toBeGreaterThanOrEqual(1);
      expect(Math.max(page.width, page.height)).toBe(Math.round(Math.min(3508, longestSide)));
      for (const corner of pixels) {
        const { x, y, depth } = project(photoToPage(PHOTO, crop, page), corner);
        expect(depth).toBeGreaterThan(0);
        for (const share of [x / page.width, y / page.height]) {
          expect(Math.abs(share - 0.5)).toBeGreaterThan(0.4999);
          expect(Math.abs(share - 0.5)).toBeLessThan(0.505);
        }
      }
    }),
    seeded,
  );
});

test('a quarter turn moves the top left corner to the top right and inverts the ratio', () => {
  fc.assert(
    fc.property(anyConvexShape, (corners) => {
      const [upright, turned] = [cropOf(corners), cropOf(corners, { rotation: 90 })];
      const unit = { width: 1, height: 1 };
      expect(trueAspect(PHOTO, upright) * trueAspect(PHOTO, turned)).toBeCloseTo(1, 5);
      const corner = toPixels(corners, PHOTO)[0];
      const [before, after] = [upright, turned].map((crop) =>
        project(photoToPage(PHOTO, crop, unit), corner),
      );
      expect(after.x).toBeCloseTo(1 - before.y, 4);
      expect(after.y).toBeCloseTo(before.x, 4);
    }),
    seeded,
  );
});

test('a slanted page comes out the nearest way up, whichever corner is listed first', () => {
  fc.assert(
    fc.property(between(-42, 42), fc.nat(3), (spin, first) => {
      const camera = { tilt: 10, pan: 0, spin, lens: 0.63, fill: 0.8, shift: { x: 0, y: 0 } };
      const { corners } = aimCamera(camera, SHEET_MILLIMETRES.a4, PHOTO);
      const listed = mapQuad(corners, (_, i) => corners[(i + first) % 4]);
      const matrix = photoToPage(PHOTO, cropOf(toFractions(listed, PHOTO)), { width: 1, height: 1 });
      expect(distance(project(matrix, corners[0]), { x: 0, y: 0 })).toBeLessThan(0.01);
    }),
    seeded,
  );
});
