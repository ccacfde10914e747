import { hand, pageOnDesk, slidingOff } from '@/__tests__/support/pagesOnDesk';
import { MOST_COVERED, SHARP } from '@/lib/features/camera/trigger';
import { inspectPage } from '@/lib/imaging/inspect/inspection';
import { isSamePrint } from '@/lib/imaging/inspect/printChange';
import { loadGraphics } from '@/scripts/support/nodeGraphics';

const BLANK = { print: { lineCount: 0 } };
const HARD_SHADOW = { shadows: [{ depth: 0.5, softness: 0.01, direction: 40, offset: 0 }] };

let graphics, first;

function inspect(number, options?, move = (corners) => corners) {
  const { image, corners } = pageOnDesk(graphics, number, options);
  const inspection = inspectPage(graphics, image, move(corners));
  image.dispose();
  return inspection;
}

const isSame = (a, b) => isSamePrint(graphics, a.print, b.print);

beforeAll(async () => {
  graphics = await loadGraphics();
  first = inspect(1);
});

test.each([
  ['the phone has drifted', { camera: { tilt: 14, spin: -4, fill: 0.7, shift: { x: 0.04, y: -0.03 } } }],
  ['the light is dim and warm', { lamp: '#907850' }],
  ['a hard shadow lies over half of it', HARD_SHADOW],
  ['it lies sideways', { camera: { spin: 92, fill: 0.95 } }],
  ['it lies upside down', { camera: { spin: 182 } }],
  ['a thumb holds it', { over: (pen) => pen.box('#D9A585', -50, 150, 72, 22, 11) }],
])('a page is sharp, clear and the same when %s', (_, options) => {
  const seen = inspect(1, options);
  expect(seen.sharpness).toBeGreaterThan(SHARP);
  expect(seen.covered).toBe(0);
  expect(isSame(first, seen)).toBe(true);
});

test('a page is the same when a corner of its outline is 1.5% off', () => {
  const slip = ([corner, ...others]) => [{ x: corner.x + 0.011, y: corner.y - 0.011 }, ...others];
  expect(isSame(first, inspect(1, {}, slip))).toBe(true);
});

test.each(['#E8BFA6', '#7C4F36', '#202024'])('a hand of %s covers a page, and makes no new one', (skin) => {
  const seen = inspect(1, { over: hand(skin) });
  expect(seen.covered).toBeGreaterThan(10 * MOST_COVERED);
  expect(isSame(first, seen)).toBe(true);
});

test('a picture of the colour of skin that runs to the edge is print, not a hand', () => {
  const seen = inspect(1, { over: (pen) => pen.box('#D9A585', 0, 150, 210, 147) });
  expect(seen.covered).toBe(0);
  expect(isSame(first, seen)).toBe(false);
});

test.each([
  ['other words on the same lines', 2, {}],
  ['other words under a hand', 2, { over: hand() }],
  ['no print', 2, BLANK],
  ['the first page half slid off it', 2, { over: slidingOff(1, 100) }],
])('a page in exactly the same place is new when it has %s', (_, number, options) => {
  expect(isSame(first, inspect(number, options))).toBe(false);
});

test('two letters that differ in their last three lines are two pages', () => {
  const print = { shared: 33 };
  expect(isSame(inspect(1, { print }), inspect(2, { print }))).toBe(false);
});

test('a blank page is sharp by its edges, the same under a shadow, and not one with a line of print', () => {
  const blank = inspect(1, BLANK);
  expect(blank.sharpness).toBeGreaterThan(SHARP);
  expect(isSame(blank, inspect(1, { ...BLANK, ...HARD_SHADOW }))).toBe(true);
  expect(isSame(blank, inspect(1, { print: { lineCount: 1 } }))).toBe(false);
});

test.each([
  ['out of focus', { blur: [1.3, 1.3] }],
  ['shaken across', { blur: [2, 0] }],
  ['shaken up and down', { blur: [0, 2] }],
  ['blank and out of focus', { ...BLANK, blur: [2, 2] }],
])('a page that is %s is not sharp', (_, options) => {
  expect(inspect(1, options).sharpness).toBeLessThan(SHARP);
});
