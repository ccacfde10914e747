import * as fc from 'fast-check';

import { between } from '@/__tests__/support/arbitraries';
import { area, drawLandscape } from '@/__tests__/support/markedPage';
import { median } from '@/lib/imaging/bend/curve';
import { gridOf, sidesOf } from '@/lib/imaging/bend/bend';
import { bendBetween, followPaper } from '@/lib/imaging/bend/followPaper';
import { pointAt, tightestSqueeze } from '@/lib/imaging/bend/grid';
import { fromUnitSquare, invert, project, trueAspect } from '@/lib/imaging/flatten/perspective';
import { distance, FULL_FRAME, mapQuad } from '@/lib/imaging/geometry';
import { handwriting, prose } from '@/scripts/scenes/marks';
import { SHEET_MILLIMETRES } from '@/scripts/scenes/paper';
import { seededRandom } from '@/scripts/scenes/random';
import { SAMPLE_PAGES } from '@/scripts/scenes/samplePages';
import { drawScene, type SceneOptions } from '@/scripts/scenes/scene';
import { automaticCrop } from '@/scripts/support/automaticCrop';
import { loadGraphics } from '@/scripts/support/nodeGraphics';

const PHOTO = { width: 1100, height: 1100 };
const { a4, card, receipt } = SHEET_MILLIMETRES;
const LEASE = SAMPLE_PAGES['page-1.jpg'].paper;
const ARCH = [{ shape: 'arch', slope: 25, direction: 0 }] as const;

let graphics;
beforeAll(async () => {
  graphics = await loadGraphics();
});

function photograph(options: SceneOptions) {
  const scene = drawScene(graphics, {
    size: PHOTO,
    paper: LEASE,
    camera: { tilt: 12, pan: 5, spin: 3, fill: 0.78 },
    noise: 4,
    ...options,
  });
  return { ...scene, plain: { corners: scene.corners, rotation: 0, focalLength: null } as const };
}

/** The millimetres of the paper that a crop shows at these shares of its width and height. */
function shownAt({ locate, corners: truth }, paper, { corners, bend }, x, y) {
  const inPhoto = project(fromUnitSquare(corners), bend ? pointAt(gridOf(bend), x, y) : { x, y });
  const unwarped = (point) => project(invert(fromUnitSquare(truth)), point);
  const [goal, place] = [unwarped(inPhoto), { x: paper.width / 2, y: paper.height / 2 }];
  for (let round = 0; round < 30; round++) {
    const reached = unwarped(locate(place));
    place.x += (goal.x - reached.x) * paper.width;
    place.y += (goal.y - reached.y) * paper.height;
  }
  return place;
}

const spread = (values) => Math.max(...values) - Math.min(...values);

/** In millimetres: how far points usually are from their places about the middle, and the most that a row waves. */
function errorsOf(scene, paper, crop) {
  const shares = [0.15, 0.25, 0.35, 0.45, 0.55, 0.65, 0.75];
  const rows = shares.map((y) =>
    shares.map((x) => {
      const shown = shownAt(scene, paper, crop, x, y);
      return { x: shown.x - x * paper.width, y: shown.y - y * paper.height };
    }),
  );
  const [x, y] = ['x', 'y'].map((axis) => median(rows.flat().map((miss) => miss[axis])));
  return {
    drift: median(rows.flat().map((miss) => distance(miss, { x, y }))),
    wave: Math.max(...rows.map((row) => spread(row.map((miss) => miss.y)))),
  };
}

const printed = (size, line) => ({
  size,
  decorate: (pen) =>
    prose(pen, seededRandom(4), area(8, 12, size.width - 16, size.height - 24), '#202020', line),
});

const BENT: Record<string, SceneOptions> = {
  'a sheet curled from side to side': { bends: ARCH },
  'a sheet with one end lifted': { bends: [{ shape: 'liftedEnd', slope: 35 }] },
  'a sheet with one corner lifted': { bends: [{ shape: 'liftedEnd', slope: 35, direction: 50 }] },
  'a letter that was folded in thirds': { bends: [{ shape: 'folded', slope: 14 }] },
  'a sheet folded down its middle, in shadow': {
    bends: [{ shape: 'folded', slope: 12, direction: 0, creases: [0.5] }],
    shadows: [{ depth: 0.5, softness: 0.03, direction: 35, offset: 0 }],
  },
  'a page of a book': {
    paper: printed({ width: 140, height: 215 }, 5),
    bends: [{ shape: 'gutter', slope: 40, direction: 0 }],
  },
  'a curled receipt': { paper: printed(receipt, 5), bends: [{ shape: 'arch', slope: 25, direction: 20 }] },
};

test.each(Object.keys(BENT))('%s comes out flat with no touch', (name) => {
  const scene = photograph(BENT[name]);
  const paper = BENT[name].paper?.size ?? a4;
  const crop = automaticCrop(graphics, scene.image);
  const [before, after] = [scene.plain, crop].map((each) => errorsOf(scene, paper, each));
  expect(after.wave).toBeLessThan(Math.max(0.6, before.wave / 4));
  expect(after.drift).toBeLessThan(Math.min(1.3, before.drift));
  expect(Math.abs(trueAspect(PHOTO, crop) / (paper.width / paper.height) - 1)).toBeLessThan(0.02);
});

describe('a rumpled sheet', () => {
  let before, after;
  beforeAll(() => {
    const scene = photograph({ bends: [{ shape: 'rumpled', slope: 16 }] });
    [before, after] = [scene.plain, automaticCrop(graphics, scene.image)].map((crop) =>
      errorsOf(scene, a4, crop),
    );
  });

  test('has its rows levelled', () => {
    expect(after.wave).toBeLessThan(before.wave / 4);
    expect(after.drift).toBeLessThan(0.7 * before.drift);
  });

  // Not met: its sides cannot say where each row belongs.
  test.failing('comes out as flat as a curled one', () => {
    expect(after.drift).toBeLessThan(1.3);
  });
});

const thumb = (pen) => pen.box('#D9A585', -25, 130, 40, 22, 11);
const board = (color, ink) => ({
  size: { width: 300, height: 200 },
  color,
  decorate: (pen) => handwriting(pen, seededRandom(2), area(20, 15, 260, 170), ink, 8),
});
const hiddenCorner = (pen) => pen.box('#202020', -20, 190, 90, 40, 5);

const PLAIN: Record<string, SceneOptions> = {
  'a flat page': {},
  'a flat page under a thumb': { over: thumb },
  'a flat page whose print is askew': {
    paper: {
      decorate(pen) {
        pen.canvas.save();
        pen.canvas.rotate(3, 105, 150);
        prose(pen, seededRandom(4), area(20, 20, 170, 250), '#202020', 6);
        pen.canvas.restore();
      },
    },
  },
  'a card with round corners': { paper: { ...printed(card, 4), radius: 3.2 } },
  'a white board with a corner hidden': { paper: board('#E4E6E6', '#2F4A8A'), over: hiddenCorner },
  'a chalk board with a corner hidden': { paper: board('#2F4F43', '#D5E0D8'), over: hiddenCorner },
  'a photograph that has curled': {
    paper: { size: { width: 150, height: 100 }, decorate: (pen) => drawLandscape(pen, area(0, 0, 150, 100)) },
    bends: [{ shape: 'arch', slope: 12, direction: 0 }],
  },
};

test.each(Object.keys(PLAIN))('%s keeps the plain perspective warp', (name) => {
  const { image, plain } = photograph(PLAIN[name]);
  expect(followPaper(graphics, image, plain)).toEqual(plain);
});

describe('between corners that the user placed', () => {
  let curled;
  beforeAll(() => {
    curled = photograph({ bends: ARCH, desk: { pattern: 'tiles', color: '#8A4B43' }, over: thumb });
  });
  const bendFor = (corners) => bendBetween(graphics, curled.image, { ...curled.plain, corners });

  test('the grid never folds over', () => {
    const slips = fc.array(between(-0.08, 0.08), { minLength: 8, maxLength: 8 });
    const bends = fc
      .sample(slips, { seed: 2, numRuns: 8 })
      .map((slip) =>
        bendFor(mapQuad(curled.corners, ({ x, y }, at) => ({ x: x + slip[at], y: y + slip[at + 4] }))),
      )
      .filter(Boolean);
    expect(bends.length).toBeGreaterThan(2);
    expect(Math.min(...bends.map((bend) => tightestSqueeze(gridOf(bend))))).toBeGreaterThan(0);
  });

  test("a side that was drawn into the page does not pull away to the paper's edge", () => {
    const [, , ...bottom] = curled.corners;
    const [top, , foot] = sidesOf(
      bendFor([curled.locate({ x: 0, y: 14 }), curled.locate({ x: 210, y: 14 }), ...bottom]),
    );
    expect(Math.max(...top.map(({ y }) => Math.abs(y)))).toBe(0);
    expect(Math.max(...foot.map(({ y }) => Math.abs(y - 1)))).toBeGreaterThan(0.005);
  });

  test('a whole picture and a thin strip are never bent', () => {
    expect(bendFor(FULL_FRAME)).toBeUndefined();
    expect(bendFor(mapQuad(FULL_FRAME, ({ x, y }) => ({ x, y: 0.5 + y / 100 })))).toBeUndefined();
  });
});

test('a side does not follow a printed curve that has writing beyond it', () => {
  const curve = Array.from({ length: 43 }, (_, at) => ({
    x: 5 * at,
    y: 2 + 20 * Math.sin((Math.PI * at) / 42),
  }));
  const decorate = (pen) => {
    pen.stroke('#203070', 2, curve);
    pen.text('#202020', 'Alder Row Lettings', 80, 11, 6);
  };
  const scene = photograph({
    paper: { ...LEASE, lift: 0, color: '#F4F2EC', decorate },
    desk: { pattern: 'plain', color: '#F2F0EA' },
  });
  const crop = followPaper(graphics, scene.image, scene.plain);
  expect(shownAt(scene, a4, crop, 0.5, 0).y).toBeLessThan(3);
});

test("a detected side that stopped at a printed rule goes on to the paper's edge", () => {
  const scene = photograph({
    bends: ARCH,
    paper: { ...LEASE, decorate: (pen) => pen.box('#1010E0', 15, 285, 180, 2) },
  });
  const corners = mapQuad(FULL_FRAME, ({ x, y }) => scene.locate({ x: 210 * x, y: 287 * y }));
  const crop = followPaper(graphics, scene.image, { ...scene.plain, corners });
  expect(shownAt(scene, a4, crop, 0.5, 1).y).toBeGreaterThan(296);
});
