import {
  colourNear,
  decodePixels,
  levelAt,
  levelsIn,
  meanDifference,
  paintPicture,
  takePixels,
} from '@/__tests__/support/pictures';
import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { encodeJpeg, reencodeJpeg } from '@/lib/imaging/drawing/jpeg';
import { readPixels } from '@/lib/imaging/drawing/pixels';
import type { Crop } from '@/lib/imaging/edits';
import { flatten } from '@/lib/imaging/flatten/flatten';
import { FULL_FRAME, mapQuad } from '@/lib/imaging/geometry';
import { renderPage } from '@/lib/imaging/page';
import { PAGE_QUALITY } from '@/lib/pdf/options';
import { drawScene } from '@/scripts/scenes/scene';
import { loadGraphics } from '@/scripts/support/nodeGraphics';

const WHOLE: Crop = { corners: FULL_FRAME, rotation: 0, focalLength: null };
const SLANTED: Crop = {
  ...WHOLE,
  corners: [
    { x: 0.2, y: 0.1 },
    { x: 0.85, y: 0.15 },
    { x: 0.95, y: 0.9 },
    { x: 0.05, y: 0.85 },
  ],
};

let graphics: Graphics;
beforeAll(async () => {
  graphics = await loadGraphics();
});

const fineStripes = () =>
  paintPicture(graphics, { width: 1200, height: 1200 }, (x) => 128 + 127 * Math.sin((2 * Math.PI * x) / 2.6));
/** Plain sampling leaves the stripes' whole contrast as bands. */
const FAINT = 40;
const spread = (levels: Uint8Array) => levelAt(levels, 0.99) - levelAt(levels, 0.01);

test('the full frame keeps every pixel', () => {
  const photo = paintPicture(graphics, { width: 90, height: 70 }, (x, y) => [
    (x * 97) % 256,
    (y * 61) % 256,
    9,
  ]);
  expect(meanDifference(takePixels(flatten(graphics, photo, WHOLE)), readPixels(photo))).toBe(0);
});

test('rotation is clockwise', () => {
  const photo = paintPicture(graphics, { width: 80, height: 40 }, (x, y) => (x < 20 && y < 20 ? 0 : 255));
  const page = takePixels(flatten(graphics, photo, { ...WHOLE, rotation: 90 }));
  expect([page.width, page.height]).toEqual([40, 80]);
  expect(colourNear(page, 0.9, 0.1)).toEqual([0, 0, 0]);
});

test('a crop that is a little wide shows no desk, and keeps writing 2 mm from the edge', () => {
  const { image, corners } = drawScene(graphics, {
    camera: { tilt: 30, spin: 8 },
    desk: { pattern: 'plain', color: '#000000' },
    paper: { color: '#FFFFFF', decorate: (pen) => pen.box('#000000', 2, 2, 2, 2) },
  });
  const onePixelOut = mapQuad(corners, ({ x, y }) => ({
    x: x + Math.sign(x - 0.5) / 1500,
    y: y + Math.sign(y - 0.5) / 2000,
  }));
  const page = takePixels(flatten(graphics, image, { ...WHOLE, corners: onePixelOut }));
  for (const border of [
    [0, 0, 1, 0.001],
    [0, 0.999, 1, 1],
    [0, 0, 0.001, 1],
    [0.999, 0, 1, 1],
  ]) {
    expect(levelsIn(page, ...border)[0]).toBeGreaterThan(235);
  }
  const inked = levelsIn(page, 0, 0, 0.05, 0.05).filter((level) => level < 128).length;
  expect(inked / (2 * (page.width / 210)) ** 2).toBeGreaterThan(0.85);
});

test.each([
  ['the full frame', WHOLE],
  ['a slanted crop', SLANTED],
])('fine stripes average out in a preview of %s', (_, crop) => {
  expect(spread(levelsIn(takePixels(flatten(graphics, fineStripes(), crop, 200))))).toBeLessThan(FAINT);
});

test('re-encoding averages fine stripes out, never enlarges, and returns a buffer of its own', () => {
  const original = encodeJpeg(fineStripes(), 95);
  const { jpeg, size } = reencodeJpeg(graphics, original, 230, 85);
  expect(size).toEqual({ width: 230, height: 230 });
  expect(spread(levelsIn(decodePixels(graphics, jpeg)))).toBeLessThan(FAINT);
  expect(jpeg.buffer.byteLength).toBe(jpeg.length);
  expect(reencodeJpeg(graphics, jpeg, 5000, 60).size).toEqual(size);
});

test('a finished page comes with a thumbnail of the same picture', () => {
  const photo = paintPicture(graphics, { width: 600, height: 800 }, (x) => (x < 300 ? [200, 30, 30] : 250));
  const look = { filter: 'original', brightness: 0, contrast: 0 } as const;
  const { jpeg, thumbnail } = renderPage(graphics, photo, WHOLE, look, PAGE_QUALITY.high);
  const [page, small] = [jpeg, thumbnail].map((bytes) => decodePixels(graphics, bytes));
  expect([page.width, page.height, small.width, small.height]).toEqual([600, 800, 192, 256]);
  colourNear(small, 0.2, 0.5).forEach((level, i) =>
    expect(Math.abs(level - [200, 30, 30][i])).toBeLessThan(5),
  );
});
