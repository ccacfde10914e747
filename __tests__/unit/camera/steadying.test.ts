import * as fc from 'fast-check';

import { follow, HOLD_MS, NO_TRACK } from '@/lib/features/camera/steadying';
import { FULL_FRAME, isConvex, mapQuad, type Quad } from '@/lib/imaging/geometry';

const seeded = { seed: 1, numRuns: 200 };
const pageAt = (left: number) => mapQuad(FULL_FRAME, ({ x, y }) => ({ x: left + 0.4 * x, y: 0.2 + 0.6 * y }));
const PAGE = pageAt(0.1);
const sure = (corners: Quad) => ({ corners, sure: true });
const unsure = (corners: Quad) => ({ corners, sure: false });

/** What is shown after each sighting. */
function watch(sightings, everyMs = 100) {
  let track = NO_TRACK;
  return sightings.map((sighting, index) => (track = follow(track, sighting, 1e6 + index * everyMs)).shown);
}

const shaken = (most: number) => {
  const offset = fc.double({ min: -most, max: most, noNaN: true });
  return fc
    .array(fc.record({ x: offset, y: offset }), { minLength: 4, maxLength: 4 })
    .map((by) => mapQuad(PAGE, ({ x, y }, index) => ({ x: x + by[index].x, y: y + by[index].y })));
};

test('the detector’s own noise does not move the outline at all', () => {
  fc.assert(
    fc.property(fc.array(shaken(0.003)), (noisy) => {
      expect(new Set(watch([PAGE, ...noisy].map(sure)))).toEqual(new Set([PAGE]));
    }),
    seeded,
  );
});

test('a tremor is damped', () => {
  const shown = watch([0.1, 0.12, 0.1, 0.12, 0.1, 0.12].map((left) => sure(pageAt(left))));
  expect(Math.abs(shown[5][0].x - shown[4][0].x)).toBeLessThan(0.01);
});

test('wherever the page comes to rest, the outline settles on it and stays convex on the way', () => {
  fc.assert(
    fc.property(shaken(0.06), (rested) => {
      const shown = watch([PAGE, rested, rested, rested, rested].map(sure));
      expect(shown.every(isConvex)).toBe(true);
      rested.forEach(({ x, y }, index) =>
        expect(Math.hypot(shown[4][index].x - x, shown[4][index].y - y)).toBeLessThan(0.005),
      );
    }),
    seeded,
  );
});

test('a real move is followed at once', () => {
  expect(watch([sure(PAGE), sure(pageAt(0.5))])[1]).toEqual(pageAt(0.5));
});

test.each([1, 2, 3])('the outline does not spin when the corners come numbered %i further on', (shift) => {
  const renumbered = mapQuad(PAGE, (_, index) => pageAt(0.15)[(index + shift) % 4]);
  expect(watch([sure(PAGE), sure(renumbered)])[1]).toEqual(pageAt(0.15));
});

test('a missed video frame is bridged, and a page that has left is dropped', () => {
  expect(watch([sure(PAGE), null, sure(PAGE), null, null], HOLD_MS / 2)).toEqual([
    PAGE,
    PAGE,
    PAGE,
    PAGE,
    null,
  ]);
});

test('at a phone’s pace one miss is enough', () => {
  expect(watch([sure(PAGE), null], 1000)).toEqual([PAGE, null]);
});

test('an unsure guess shows only when it is seen twice, and one alone never drags the outline away', () => {
  expect(watch([unsure(PAGE), unsure(pageAt(0.5)), unsure(pageAt(0.5))])).toEqual([null, null, pageAt(0.5)]);
  expect(watch([sure(PAGE), unsure(pageAt(0.5)), unsure(PAGE)])).toEqual([PAGE, PAGE, PAGE]);
});
