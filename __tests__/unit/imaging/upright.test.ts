import type { SkImage } from '@shopify/react-native-skia';

import { paintPicture } from '@/__tests__/support/pictures';
import { followPaper } from '@/lib/imaging/bend/followPaper';
import { detectPage } from '@/lib/imaging/detect/detector';
import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { inDrawScope } from '@/lib/imaging/drawing/layer';
import { ROTATIONS } from '@/lib/imaging/edits';
import { FULL_FRAME } from '@/lib/imaging/geometry';
import { uprightRotation } from '@/lib/imaging/upright/upright';
import { handwriting, picture, typeset } from '@/scripts/scenes/marks';
import { createPen, type Pen } from '@/scripts/scenes/pen';
import { seededRandom, type Random } from '@/scripts/scenes/random';
import { SAMPLE_PAGES } from '@/scripts/scenes/samplePages';
import { drawScene, type SceneOptions } from '@/scripts/scenes/scene';
import { loadGraphics } from '@/scripts/support/nodeGraphics';
import { turned } from '@/scripts/upright/turned';

type Fill = (pen: Pen, random: Random) => void;

const SHEET = { x: 0, y: 0, width: 480, height: 480 };
const WHOLE = { corners: FULL_FRAME, rotation: 0, focalLength: null } as const;
const SET_UPRIGHT = [0, 270, 180, 90];
const LEFT_ALONE = [0, 0, 0, 0];
const GREEK = 'το συμβόλαιο ισχύει από την ημέρα της υπογραφής και για δώδεκα μήνες';
const PROSE = SAMPLE_PAGES['page-3.jpg'].paper.lines.filter((line) => line.length > 50);

let graphics: Graphics;
beforeAll(async () => {
  graphics = await loadGraphics();
});

/** The answer for each of the picture's four turns. It disposes the picture. */
const rotationsOf = (image: SkImage, cropOf = (_: SkImage) => WHOLE) =>
  inDrawScope(graphics, (scope) => {
    scope.disposeLater(image);
    return ROTATIONS.map((turn) => turned(scope, image, turn)).map((photo) =>
      uprightRotation(graphics, photo, cropOf(photo)),
    );
  });

const sheetOf = (...fills: Fill[]) =>
  graphics.render(SHEET, (canvas) => {
    canvas.drawColor(graphics.skia.Color('#EEEEEE'));
    for (const fill of fills) fill(createPen(graphics.skia, canvas), seededRandom(1));
  });

const lines =
  (texts: string[], ink = '#222222'): Fill =>
  (pen) =>
    texts.forEach((text, row) => pen.text(ink, text, 16, 30 + 21 * row, 13));

const shuffled =
  (words: string, gap = ' '): Fill =>
  (pen, random) => {
    const line = () => Array.from({ length: 9 }, () => random.pick(words.split(' '))).join(gap);
    lines(Array.from({ length: 20 }, line))(pen, random);
  };

const turnedBy =
  (degrees: number, fill: Fill): Fill =>
  (pen, random) => {
    pen.canvas.save();
    pen.canvas.rotate(degrees, SHEET.width / 2, SHEET.height / 2);
    fill(pen, random);
    pen.canvas.restore();
  };

/** Made-up square characters of a few level and upright strokes, this far apart each way. */
const characters =
  (across: number, down: number): Fill =>
  (pen, random) => {
    for (let y = 20; y < 450; y += down)
      for (let x = 20; x < 450; x += across)
        for (let stroke = 0; stroke < 3; stroke++) {
          pen.box('#222222', x + random.between(0, 4), y + random.between(0, 14), random.between(6, 11), 1.2);
          pen.box('#222222', x + random.between(0, 14), y + random.between(0, 4), 1.2, random.between(6, 11));
        }
  };

const scribbles =
  (width: number): Fill =>
  (pen, random) =>
    handwriting(pen, random, { ...SHEET, width }, '#223388', 13);

test.each<[string, number, SceneOptions['bends']]>([
  ['flat', 90, []],
  ['folded', 180, [{ shape: 'folded', slope: 20 }]],
  ['curled', 270, [{ shape: 'arch', slope: 30, direction: 0 }]],
])('a %s sheet that lies turned by %d° comes upright', (_, spin, bends) => {
  const { image } = drawScene(graphics, {
    paper: SAMPLE_PAGES['page-1.jpg'].paper,
    size: { width: 800, height: 800 },
    camera: { tilt: 8, spin: spin + 3, fill: 0.8 },
    desk: { pattern: 'plain', color: '#4A3828' },
    bends,
  });
  const crop = followPaper(graphics, image, { ...WHOLE, corners: detectPage(graphics, image).corners });
  expect(uprightRotation(graphics, image, crop)).toBe(360 - spin);
  image.dispose();
});

test.each<[string, Fill[]]>([
  ['capitals', [lines(PROSE.map((line) => line.toUpperCase()))]],
  ['light print on a dark ground', [(pen) => pen.box('#202838', 0, 0, 480, 480), lines(PROSE, '#FFFFFF')]],
  ['Cyrillic', [shuffled('договор аренды квартиры вступает в силу после подписания обеими сторонами')]],
  [
    'print with a note up its margin',
    [lines(PROSE.map((line) => line.slice(0, 55))), turnedBy(90, lines(['Form 12, page 1']))],
  ],
])('a page of %s comes upright from every turn', (_, fills) => {
  expect(rotationsOf(sheetOf(...fills))).toEqual(SET_UPRIGHT);
});

test.each<[string, Fill]>([
  ['nothing', () => {}],
  ['handwriting', scribbles(SHEET.width)],
  ['pictures', (pen, random) => typeset(pen, random, SHEET, [picture], '#222222', 10)],
  ['an unknown script in rows', characters(17, 28)],
  ['an unknown script in columns', characters(28, 17)],
  ['only two lines of print', lines(PROSE.slice(0, 2))],
])('a page with %s is left alone in every turn', (_, fill) => {
  expect(rotationsOf(sheetOf(fill))).toEqual(LEFT_ALONE);
});

test.each<[string, Fill[]]>([
  [
    'print beside a larger sideways block',
    [lines(PROSE.slice(0, 8).map((line) => line.slice(0, 20))), turnedBy(90, lines(PROSE))],
  ],
  [
    'handwriting beside three sideways lines of print',
    [scribbles(380), turnedBy(90, lines(PROSE.slice(0, 3)))],
  ],
  ['print above an upside-down slip', [lines(PROSE.slice(0, 8)), turnedBy(180, lines(PROSE))]],
])('%s is not turned', (_, fills) => {
  const sheet = sheetOf(...fills);
  expect(uprightRotation(graphics, sheet, WHOLE)).toBe(0);
  sheet.dispose();
});

test.each([
  ['Greek', GREEK, ' '],
  ['figures that look alike both ways up', '0 8 69 96 609 888 6009 9806 80 600', '     '],
  ['one sum over and over', '0.00', '     '],
])('a page of %s is never turned wrongly', (_, words, gap) => {
  rotationsOf(sheetOf(shuffled(words, gap))).forEach((rotation, turn) =>
    expect([0, SET_UPRIGHT[turn]]).toContain(rotation),
  );
});

// Not met: one turn gets too few votes, and is left alone.
test.failing('a page of Greek comes upright from every turn', () => {
  expect(rotationsOf(sheetOf(shuffled(GREEK)))).toEqual(SET_UPRIGHT);
});

test("the answer does not depend on the crop's own rotation", () => {
  expect(rotationsOf(sheetOf(lines(PROSE)), () => ({ ...WHOLE, rotation: 90 }))).toEqual(SET_UPRIGHT);
});

test.each([
  [1, 1],
  [3, 900],
  [900, 20],
])('a picture of %d×%d pixels is left alone', (width, height) => {
  const image = paintPicture(graphics, { width, height }, (x, y) => ((x * 7 + y * 3) % 11 > 3 ? 220 : 30));
  expect(rotationsOf(image)).toEqual(LEFT_ALONE);
});
