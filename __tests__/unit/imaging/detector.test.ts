import { spawnSync } from 'node:child_process';

import * as fc from 'fast-check';

import { paintPicture } from '@/__tests__/support/pictures';
import sampleCorners from '@/assets/samples/corners.json';
import { detectOutline, detectPage } from '@/lib/imaging/detect/detector';
import { toCrop } from '@/lib/imaging/detect/framing';
import { overlap } from '@/lib/imaging/detect/overlap';
import { snapCorner, snapSide } from '@/lib/imaging/detect/refine/snap';
import { disposing } from '@/lib/imaging/drawing/disposal';
import { distance, isConvex, mapQuad } from '@/lib/imaging/geometry';
import { accuracyOf } from '@/scripts/fit/validate';
import { cleanScene, cornerError } from '@/scripts/scenes/cleanScene';
import { seededRandom } from '@/scripts/scenes/random';
import { randomScene } from '@/scripts/scenes/randomScene';
import { SAMPLE_PAGES } from '@/scripts/scenes/samplePages';
import { drawScene } from '@/scripts/scenes/scene';
import { loadGraphics } from '@/scripts/support/nodeGraphics';

let graphics;
beforeAll(async () => (graphics = await loadGraphics()));

const detect = (image, pass = detectPage) => disposing((disposeLater) => pass(graphics, disposeLater(image)));

function expectTargets({ usable, tight, sure, usableWhenSure }) {
  expect(usable).toBeGreaterThanOrEqual(0.91);
  expect(tight).toBeGreaterThanOrEqual(0.85);
  expect(sure).toBeGreaterThanOrEqual(0.7);
  expect(usableWhenSure).toBeGreaterThanOrEqual(0.97);
}

test('80 drawn scenes that it was not fitted on meet the targets', () => {
  const random = seededRandom(-1);
  const outcomes = Array.from({ length: 80 }, () => {
    const { image, corners } = drawScene(graphics, randomScene(random, 640));
    return { truth: corners, found: detect(image) };
  });
  expectTargets(accuracyOf(outcomes));
});

test('corners on a clean 12 MP photo are within 10 px', () => {
  const random = seededRandom(-2);
  for (let scene = 0; scene < 3; scene++) {
    const { image, corners } = drawScene(graphics, cleanScene(random));
    expect(cornerError(corners, detect(image)?.corners)).toBeLessThanOrEqual(10);
  }
});

test('the live pass finds the page in a small frame', () => {
  const { image, corners } = drawScene(graphics, {
    ...SAMPLE_PAGES['page-2.jpg'],
    size: { width: 240, height: 320 },
  });
  expect(overlap(corners, detect(image, detectOutline).corners)).toBeGreaterThan(0.95);
});

test.each([
  [1, 1],
  [2, 900],
  [300, 400],
])('a blank picture of %d×%d is left whole', (width, height) => {
  expect(detect(paintPicture(graphics, { width, height }, () => 230))).toBeNull();
});

test('any outline becomes a convex crop inside the photo, or none', () => {
  const coordinate = fc.integer({ min: -20, max: 120 }).map((percent) => percent / 100);
  const point = fc.record({ x: coordinate, y: coordinate });
  fc.assert(
    fc.property(fc.tuple(point, point, point, point).filter(isConvex), (outline) => {
      const crop = toCrop(outline);
      fc.pre(crop !== null);
      expect(isConvex(crop)).toBe(true);
      for (const { x, y } of crop) expect([Math.min(x, y) >= 0, Math.max(x, y) <= 1]).toEqual([true, true]);
    }),
    { seed: 3, numRuns: 200 },
  );
});

test('a corner or side snaps to an edge close by, and not from far away', () => {
  const { image, corners } = drawScene(graphics, SAMPLE_PAGES['page-1.jpg']);
  const moved = (indexes, by) =>
    mapQuad(corners, ({ x, y }, index) => (indexes.includes(index) ? { x: x - by, y: y - by } : { x, y }));
  expect(distance(snapCorner(graphics, image, moved([0], 0.01), 0, 0.025)[0], corners[0])).toBeLessThan(
    0.002,
  );
  expect(distance(snapSide(graphics, image, moved([0, 1], 0.01), 0, 0.025)[1], corners[1])).toBeLessThan(
    0.015,
  );
  expect(snapCorner(graphics, image, moved([0], 0.09), 0, 0.025)).toBeNull();
});

test('the command prints a line a photo, or one line and nothing else on failure', () => {
  const run = (...files) => spawnSync('npm', ['run', '-s', 'detect', '--', ...files], { encoding: 'utf8' });
  const file = 'assets/samples/page-1.jpg';
  const corners = sampleCorners['page-1.jpg'].map(({ x, y }) => [expect.closeTo(x, 2), expect.closeTo(y, 2)]);
  expect(JSON.parse(run(file).stdout)).toEqual({ file, corners, sure: true, ms: expect.any(Number) });
  expect(run(file, 'package.json')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/^.*package\.json.*\n$/),
  });
});
