import { detectOutline, detectPage } from '@/lib/imaging/detect/detector';
import { clipTo, overlap, polygonArea } from '@/lib/imaging/detect/overlap';
import { cutsOffWriting } from '@/lib/imaging/detect/refine/cutWriting';
import { readStrips } from '@/lib/imaging/detect/refine/strips';
import { disposing } from '@/lib/imaging/drawing/disposal';
import { FULL_FRAME } from '@/lib/imaging/geometry';
import { accuracyOf } from '@/scripts/fit/validate';
import { leafOfBook } from '@/scripts/scenes/hard/books';
import { CLOTHS, spreadCloth } from '@/scripts/scenes/hard/cloths';
import { HARD_SCENES } from '@/scripts/scenes/hard/hardScenes';
import { SHEET_MILLIMETRES } from '@/scripts/scenes/paper';
import { seededRandom } from '@/scripts/scenes/random';
import { SAMPLE_PAGES } from '@/scripts/scenes/samplePages';
import { drawScene } from '@/scripts/scenes/scene';
import { drawScreenshot } from '@/scripts/scenes/hard/screenshot';
import { framedForm, letterhead } from '@/scripts/scenes/hard/stationery';
import { loadGraphics } from '@/scripts/support/nodeGraphics';

const size = { width: 480, height: 640 };
const { paper: letter } = SAMPLE_PAGES['page-1.jpg'];

let graphics;
beforeAll(async () => (graphics = await loadGraphics()));

const inBothPasses = (image) =>
  disposing((disposeLater) => [detectPage(graphics, disposeLater(image)), detectOutline(graphics, image)]);

function outcomeOf(scene) {
  const { image, corners } = drawScene(graphics, scene);
  return { truth: corners, found: disposing((disposeLater) => detectPage(graphics, disposeLater(image))) };
}

function shareKept({ truth, found }) {
  const visible = clipTo(FULL_FRAME, truth);
  return polygonArea(clipTo(found.corners, visible)) / polygonArea(visible);
}

describe('scenes of every kind that misleads', () => {
  let outcomes;
  beforeAll(() => {
    outcomes = Object.entries(HARD_SCENES).flatMap(([kind, make], index) => {
      const random = seededRandom(-10 - index);
      return [1, 2].map(() => ({ kind, ...outcomeOf(make(random, 448)) }));
    });
  });
  const sureButUnder = (share) =>
    outcomes.filter((outcome) => outcome.found?.sure && shareKept(outcome) < share);

  test('are mostly cropped well, and a sure crop keeps 90% of the page', () => {
    expect(accuracyOf(outcomes).usable).toBeGreaterThan(0.8);
    expect(sureButUnder(0.9)).toEqual([]);
  });

  // Not met: a distant page can lose a thin dark letterhead or a margin.
  test.failing('have no sure crop that keeps under 95%', () => {
    expect(sureButUnder(0.95)).toEqual([]);
  });
});

const seeded = () => seededRandom(-5);
const plain = (color) => ({ pattern: 'plain', color });
const onTable = (pen) => pen.box('#DEDCD4', -110, -120, 430, 560);
const onCloth = (pen) => spreadCloth(pen, seeded(), CLOTHS.checked, SHEET_MILLIMETRES.a4);
const book = leafOfBook(seeded());

test.each([
  ['a dark letterhead on a dark desk', { paper: letterhead(seeded(), '#1E2230'), desk: plain('#30302E') }],
  [
    'a framed form on a pale desk',
    { paper: { ...framedForm(seeded()), color: '#F2F0EA' }, desk: plain('#E2E1DE') },
  ],
  [
    'a page on a small table',
    { paper: { ...letter, lift: 0.05 }, camera: { fill: 0.42, tilt: 15 }, under: onTable },
  ],
  ['white on white', { paper: { ...letter, lift: 0 }, desk: plain('#E8E7E4') }],
  ['a page on checked cloth', { paper: letter, desk: plain('#EEECE6'), under: onCloth }],
  [
    'a folded letter',
    { paper: letter, bends: [{ shape: 'folded', slope: 22, direction: 90, creases: [0.5] }] },
  ],
  ['a curled letter', { paper: letter, bends: [{ shape: 'arch', slope: 28, direction: 0 }] }],
  ['a page of an open book', { paper: book.paper, under: book.rest }],
])('%s is cropped at the paper’s corners', (_, scene) => {
  const { truth, found } = outcomeOf({ size, camera: { tilt: 18, spin: -4 }, noise: 4, ...scene });
  expect(overlap(truth, found.corners)).toBeGreaterThan(0.95);
});

test.each([1, 2, 3])(
  'a letterhead exactly as dark as the desk is kept, or the crop is unsure (%d)',
  (seed) => {
    const color = 'rgba(40,36,34,1)';
    const paper = { ...letterhead(seededRandom(-seed), color), lift: 0 };
    const camera = { tilt: 10 * seed, spin: 3 };
    const outcome = outcomeOf({ size, paper, camera, desk: plain(color), noise: 4 });
    expect(outcome.found.sure && shareKept(outcome) < 0.98).toBe(false);
  },
);

test('a line of print beyond a side counts as cut off, and the grain of the desk does not', () => {
  const decorate = (pen) => pen.text('#222', 'Keep this sheet for your records', 20, 288, 4.5);
  const { image, corners, locate } = drawScene(graphics, { size, paper: { ...letter, decorate }, noise: 6 });
  const cuts = (crop) =>
    cutsOffWriting(crop, size, (stretches, shader) => readStrips(graphics, image, stretches, shader));
  expect(cuts(corners)).toBe(false);
  expect(cuts([corners[0], corners[1], locate({ x: 210, y: 280 }), locate({ x: 0, y: 280 })])).toBe(true);
  image.dispose();
});

describe('a picture with nothing to crop', () => {
  const KEPT_WHOLE = [{ corners: FULL_FRAME, sure: true }, null];

  test.each([1, 2, 3])('is kept whole if it is a screenshot (%d)', (seed) => {
    expect(inBothPasses(drawScreenshot(graphics, seededRandom(-seed), 640))).toEqual(KEPT_WHOLE);
  });

  test('is kept whole if it is a flat scan', () => {
    const scan = { size: { width: 452, height: 640 }, paper: letter, camera: { fill: 1.02 } };
    expect(inBothPasses(drawScene(graphics, scan).image)).toEqual(KEPT_WHOLE);
  });

  test('has no page if it is a bare desk', () => {
    const desk = { size, paper: { color: 'transparent', lift: 0 }, noise: 6 };
    expect(inBothPasses(drawScene(graphics, desk).image)).toEqual([null, null]);
  });
});
