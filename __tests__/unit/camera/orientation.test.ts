import * as fc from 'fast-check';

import { nextGrip, rotationOfStill, USUAL_GRIP } from '@/lib/device/camera/orientation';
import { overPreview } from '@/lib/features/camera/overPreview';
import { ROTATIONS } from '@/lib/imaging/edits';
import { fitInside, mapQuad } from '@/lib/imaging/geometry';

const seeded = { seed: 1, numRuns: 400 };
const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const point = fc.record({ x: between(0, 1), y: between(0, 1) });
const size = fc.record({ width: between(1, 5000), height: between(1, 5000) });
const radians = (degrees: number) => (degrees * Math.PI) / 180;

/** Gravity on a phone that is rolled anticlockwise, and raised from lying flat by `tilt`. */
const gravity = (roll: number, tilt: number) => ({
  x: -9.81 * Math.sin(radians(tilt)) * Math.sin(radians(roll)),
  y: -9.81 * Math.sin(radians(tilt)) * Math.cos(radians(roll)),
  z: -9.81 * Math.cos(radians(tilt)),
});

/** Where a point of the preview is for someone who stands upright and looks at the rolled phone. */
function inTheWorld({ x, y }, roll: number) {
  const [sin, cos] = [Math.sin(radians(roll)), Math.cos(radians(roll))];
  return { x: 0.5 + (x - 0.5) * cos + (y - 0.5) * sin, y: 0.5 - (x - 0.5) * sin + (y - 0.5) * cos };
}

const stillSize = (roll: number) => (roll % 180 ? { width: 400, height: 300 } : { width: 300, height: 400 });
const TAG_BY_ROLL = { 0: 6, 90: 1, 180: 8, 270: 3 };

const hold = fc.record({
  roll: fc.constantFrom(...ROTATIONS),
  askew: between(-40, 40),
  tilt: between(30, 150),
});

test.each([
  ['tags its stills', (roll) => TAG_BY_ROLL[roll]],
  ['turns the pixels and tags them upright', () => 1],
  ['turns the pixels and writes no tag', () => undefined],
])('however a phone that %s is held, the outline lands on the page', (_, tagFor) => {
  fc.assert(
    fc.property(fc.tuple(point, point, point, point), fc.array(hold, { minLength: 1 }), (page, holds) => {
      const grip = holds.reduce(
        (last, { roll, askew, tilt }) => nextGrip(last, gravity(roll + askew, tilt)),
        USUAL_GRIP,
      );
      const { roll } = holds.at(-1);
      const inStill = mapQuad(page, (corner) => inTheWorld(corner, roll));
      const drawn = overPreview(inStill, rotationOfStill(stillSize(roll), tagFor(roll), grip));
      expect(drawn).toEqual(page.map(({ x, y }) => ({ x: expect.closeTo(x, 9), y: expect.closeTo(y, 9) })));
    }),
    seeded,
  );
});

test('a phone that is lowered flat over a desk keeps the grip that it had', () => {
  const sideways = nextGrip(USUAL_GRIP, gravity(270, 60));
  fc.assert(
    fc.property(between(0, 360), between(0, 26), (roll, tilt) => {
      expect(nextGrip(sideways, gravity(roll, tilt))).toEqual({ upright: 0, sideways: 270 });
    }),
    seeded,
  );
});

test('without a gravity sensor, tags still decide', () => {
  const grip = nextGrip(USUAL_GRIP, { x: 0, y: 0, z: 0 });
  expect(ROTATIONS.map((roll) => rotationOfStill(stillSize(roll), TAG_BY_ROLL[roll], grip))).toEqual(
    ROTATIONS,
  );
});

test('the preview keeps the picture’s shape, and is as large as the room allows', () => {
  fc.assert(
    fc.property(size, size, (shape, room) => {
      const box = fitInside(shape, room);
      expect(box.width / box.height / (shape.width / shape.height)).toBeCloseTo(1, 9);
      expect(Math.max(box.width / room.width, box.height / room.height)).toBeCloseTo(1, 9);
    }),
    seeded,
  );
});
