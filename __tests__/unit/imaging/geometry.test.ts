import * as fc from 'fast-check';

import {
  FULL_FRAME,
  intersect,
  isConvex,
  quadArea,
  shrinkToEdge,
  toPixels,
  crossProduct,
} from '@/lib/imaging/geometry';

const seeded = { seed: 1, numRuns: 200 };
const point = fc.record({ x: fc.integer({ min: -500, max: 500 }), y: fc.integer({ min: -500, max: 500 }) });
const size = fc.record({
  width: fc.integer({ min: 1, max: 9000 }),
  height: fc.integer({ min: 1, max: 9000 }),
});

test('the full frame is convex and covers the photo', () => {
  fc.assert(
    fc.property(size, (photo) => {
      expect(isConvex(toPixels(FULL_FRAME, photo))).toBe(true);
      expect(quadArea(toPixels(FULL_FRAME, photo))).toBe(photo.width * photo.height);
    }),
    seeded,
  );
});

test('swapping two neighbouring corners never leaves a shape convex', () => {
  fc.assert(
    fc.property(
      point,
      point,
      point,
      point,
      (a, b, c, d) => !(isConvex([a, b, c, d]) && isConvex([b, a, c, d])),
    ),
    seeded,
  );
});

test('an intersection lies on both lines', () => {
  fc.assert(
    fc.property(point, point, point, point, (a, b, c, d) => {
      const crossing = intersect(a, b, c, d);
      fc.pre(crossing !== null);
      expect(crossProduct(a, b, crossing)).toBeCloseTo(0, 3);
      expect(crossProduct(c, d, crossing)).toBeCloseTo(0, 3);
    }),
    seeded,
  );
});

test('shrinking respects the limit and never enlarges', () => {
  fc.assert(
    fc.property(size, (photo) => {
      const { width, height } = shrinkToEdge(photo, 4096);
      expect(Math.max(width, height)).toBe(Math.min(4096, Math.max(photo.width, photo.height)));
      expect(Math.min(width, height)).toBeGreaterThan(0);
    }),
    seeded,
  );
});
