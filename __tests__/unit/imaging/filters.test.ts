import type { SkImage } from '@shopify/react-native-skia';

import {
  colourNear,
  levelAt,
  levelsIn,
  meanDifference,
  paintPicture,
  takePixels,
} from '@/__tests__/support/pictures';
import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { FILTERS, type Crop, type Filter } from '@/lib/imaging/edits';
import { applyLook } from '@/lib/imaging/filters/applyLook';
import { toneMatrix } from '@/lib/imaging/filters/tone';
import { flatten } from '@/lib/imaging/flatten/flatten';
import { FULL_FRAME } from '@/lib/imaging/geometry';
import { decodeImage } from '@/lib/imaging/import/decode';
import { renderPage, renderThumbnail } from '@/lib/imaging/page';
import { surveyPage } from '@/lib/imaging/survey/survey';
import { PAGE_QUALITY } from '@/lib/pdf/options';
import { seededRandom } from '@/scripts/scenes/random';
import { drawScene } from '@/scripts/scenes/scene';
import { loadGraphics } from '@/scripts/support/nodeGraphics';

const PAGE = { width: 500, height: 700 };
const WHOLE = { corners: FULL_FRAME, rotation: 0, focalLength: null } as const;

let graphics: Graphics;
beforeAll(async () => {
  graphics = await loadGraphics();
});

const plain = (filter: Filter) => ({ filter, brightness: 0, contrast: 0 });
const previewOf = (photo: SkImage, crop: Crop = WHOLE) => ({
  image: flatten(graphics, photo, crop, 1280),
  survey: surveyPage(graphics, photo, crop),
});
const filtered = (page: SkImage, filter: Filter) =>
  takePixels(applyLook(graphics, previewOf(page), plain(filter)));
/** Rows of upright strokes in the top half of the page. */
const isStroke = (x: number, y: number) =>
  x > 40 && x < 460 && y > 40 && y < 340 && y % 30 < 14 && x % 11 < 3;
const written = (ink: number | number[], paper: number | number[]) =>
  paintPicture(graphics, PAGE, (x, y) => (isStroke(x, y) ? ink : paper));
function grainy(level: number, grain: number) {
  const random = seededRandom(1);
  return paintPicture(graphics, PAGE, () => level + random.between(-grain, grain));
}

describe('Auto boost', () => {
  test('stretches the 1st to 99th percentile over the full range', () => {
    const levels = levelsIn(
      filtered(
        paintPicture(graphics, PAGE, (x) => 60 + (130 * x) / 500),
        'auto',
      ),
    );
    expect(levelAt(levels, 0.01)).toBeLessThan(3);
    expect(levelAt(levels, 0.04)).toBeGreaterThan(3);
    expect(Math.abs(levelAt(levels, 0.5) - 128)).toBeLessThan(4);
    expect(levelAt(levels, 0.96)).toBeLessThan(252);
    expect(levelAt(levels, 0.99)).toBeGreaterThan(252);
  });

  test('turns a blank page white and not into noise, and leaves a blank board dark', () => {
    expect(levelsIn(filtered(grainy(200, 4), 'auto'))[0]).toBeGreaterThan(230);
    expect(levelAt(levelsIn(filtered(grainy(35, 4), 'auto')), 1)).toBeLessThan(110);
  });

  test("takes out a lamp's tint but not the paper's own colour", () => {
    expect(Math.min(...colourNear(filtered(written(30, [210, 200, 180]), 'auto'), 0.5, 0.9))).toBeGreaterThan(
      250,
    );
    expect(colourNear(filtered(written(30, [230, 210, 90]), 'auto'), 0.5, 0.9)[2]).toBeLessThan(150);
  });
});

describe.each(['color', 'light'] as const)('%s', (filter) => {
  test('leaves no trace of a hard shadow, and keeps the writing under it', () => {
    const lit = (x: number, y: number) => (x + y / 3 > 330 ? 0.45 : 1);
    const page = filtered(
      paintPicture(graphics, PAGE, (x, y) => (isStroke(x, y) ? 50 : 220) * lit(x, y)),
      filter,
    );
    expect(levelsIn(page, 0, 0.55)[0]).toBeGreaterThan(245);
    expect(levelAt(levelsIn(page, 0.7, 0.1, 0.9, 0.45), 0.08)).toBeLessThan(50);
  });

  test('leaves a grainy blank page white', () => {
    expect(levelAt(levelsIn(filtered(grainy(150, 8), filter)), 0.001)).toBeGreaterThan(245);
  });

  test('strengthens faint writing', () => {
    expect(levelAt(levelsIn(filtered(written(150, 200), filter)), 0.02)).toBeLessThan(130);
  });

  test.each([
    ['grey', [120, 120, 120]],
    ['black', [25, 25, 25]],
    ['red', [180, 40, 35]],
  ])('does not hollow out a %s block', (_, block) => {
    const inBlock = (x: number, y: number) => x > 100 && x < 400 && y > 400 && y < 640;
    const page = filtered(
      paintPicture(graphics, PAGE, (x, y) => (inBlock(x, y) ? block : isStroke(x, y) ? 40 : 215)),
      filter,
    );
    const levels = levelsIn(page, 0.24, 0.6, 0.76, 0.89);
    expect(levelAt(levels, 1)).toBeLessThan(160);
    expect(levelAt(levels, 1) - levels[0]).toBeLessThan(8);
    expect(levelsIn(page, 0, 0.55, 0.195, 1)[0]).toBeGreaterThan(245);
  });

  test.each([1, 0])('stays whole on a page of one pixel at level %d', (level) => {
    const dot = paintPicture(graphics, { width: 1, height: 1 }, () => 255 * level);
    expect(filtered(dot, filter).rgba[3]).toBe(255);
  });
});

test('chalk turns black on white in Light, and stays light on a dark board in Colour', () => {
  const board = written([150, 165, 150], [45, 80, 60]);
  const [light, color] = [filtered(board, 'light'), filtered(board, 'color')];
  expect(levelAt(levelsIn(light), 0.02)).toBeLessThan(30);
  expect(colourNear(light, 0.5, 0.9)).toEqual([255, 255, 255]);
  expect(levelAt(levelsIn(color), 0.98)).toBeGreaterThan(220);
  expect(Math.max(...colourNear(color, 0.5, 0.9))).toBeLessThan(70);
});

test('Denoise removes specks, keeps hairlines and steepens edges', () => {
  const colourOf = (x: number, y: number) => {
    if (y < 200) return x % 17 === 3 && y % 13 === 5 ? 0 : 180;
    return y === 300 || y > 500 ? 80 : 180;
  };
  const page = filtered(paintPicture(graphics, PAGE, colourOf), 'denoise');
  expect(levelsIn(page, 0, 0, 1, 0.3)[0]).toBeGreaterThan(175);
  expect(colourNear(page, 0.5, 300.5 / 700)[0]).toBeLessThanOrEqual(80);
  const edge = levelsIn(page, 0.4, 0.7, 0.6, 0.73);
  expect(levelAt(edge, 1) - edge[0]).toBeGreaterThan(115);
});

test('Denoise calms grain', () => {
  const levels = levelsIn(filtered(grainy(150, 6), 'denoise'));
  expect(levelAt(levels, 0.95) - levelAt(levels, 0.05)).toBeLessThanOrEqual(7);
});

test('the sliders do what their matrix says, after the filter', () => {
  const page = paintPicture(graphics, { width: 10, height: 10 }, () => 90);
  const level = (brightness: number, contrast: number) =>
    takePixels(applyLook(graphics, previewOf(page), { filter: 'original', brightness, contrast })).rgba[0];
  const [gain, , , , offset] = toneMatrix(30, -40);
  expect(level(30, -40)).toBe(Math.round(90 * gain + 255 * offset));
  expect(level(0, 0)).toBe(90);
  expect([level(-100, 0), level(0, 100)].every((darker) => darker < 50)).toBe(true);
  expect([level(100, 0), level(0, -100)].every((lighter) => lighter > 110)).toBe(true);
});

describe('a preview looks like the finished page', () => {
  let scene: ReturnType<typeof drawScene>;
  beforeAll(() => {
    scene = drawScene(graphics, {
      paper: {
        heading: 'Notes',
        logo: '#C0392B',
        lines: Array(25).fill('Read the lease before signing it, and keep a copy.'),
      },
      shadows: [{ depth: 0.4, softness: 0.03, direction: 20, offset: 0 }],
    });
  });

  test.each(FILTERS)('in %s', (filter) => {
    const crop = { ...WHOLE, corners: scene.corners };
    const overview = (image: SkImage) => takePixels(flatten(graphics, image, WHOLE, 34));
    const expected = overview(
      decodeImage(
        graphics,
        renderPage(graphics, scene.image, crop, plain(filter), { ...PAGE_QUALITY.high, jpegQuality: 90 })
          .jpeg,
      ),
    );
    const flat = previewOf(scene.image, crop);
    const thumbnail = decodeImage(graphics, renderThumbnail(graphics, flat, plain(filter), 200));
    for (const preview of [applyLook(graphics, flat, plain(filter)), thumbnail]) {
      expect(meanDifference(overview(preview), expected)).toBeLessThan(8);
    }
  });
});
