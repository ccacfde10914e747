import * as fc from 'fast-check';

import { between, cameraWith } from '@/__tests__/support/arbitraries';
import { bendOf, bendSchema, gridOf } from '@/lib/imaging/bend/bend';
import { flatGrid, tightestSqueeze } from '@/lib/imaging/bend/grid';
import { planeOf } from '@/lib/imaging/bend/plane';
import { sheetWithin } from '@/lib/imaging/bend/sides/sheet';
import { noSag, refitted, sagAt } from '@/lib/imaging/bend/writing/sag';
import { ROTATIONS } from '@/lib/imaging/edits';
import { photoToPage, project, trueAspect } from '@/lib/imaging/flatten/perspective';
import { meshOf } from '@/lib/imaging/flatten/warp';
import { distance, mapQuad, toFractions } from '@/lib/imaging/geometry';
import { aimCamera } from '@/scripts/scenes/camera';
import { SHEET_MILLIMETRES } from '@/scripts/scenes/paper';

const seeded = { seed: 11, numRuns: 100 };
const PHOTO = { width: 3024, height: 4032 };
const PAGE = { width: 2480, height: 3508 };

const anyCrop = fc
  .tuple(
    cameraWith(between(0.5, 1)),
    fc.constantFrom(...Object.values(SHEET_MILLIMETRES)),
    fc.constantFrom(...ROTATIONS),
    fc.nat(3),
  )
  .map(([camera, paper, rotation, first]) => {
    const corners = toFractions(aimCamera(camera, paper, PHOTO).corners, PHOTO);
    return { corners: mapQuad(corners, (_, at) => corners[(first + at) % 4]), rotation, focalLength: null };
  });

const alongSide = (inwardAt) => Array.from({ length: 61 }, (_, at) => inwardAt(at / 60));
const curledAndFolded = fc
  .tuple(between(-0.06, 0.06), between(-0.02, 0.02), between(0.2, 0.8))
  .map(([curl, fold, crease]) =>
    alongSide((t) => 4 * curl * t * (1 - t) + fold * Math.min(t / crease, (1 - t) / (1 - crease))),
  );

test('on a flat page the grid is the perspective warp, with the same proportions', () => {
  fc.assert(
    fc.property(anyCrop, (crop) => {
      const { grid, widening } = sheetWithin(planeOf(PHOTO, crop), Array(4).fill(alongSide(() => 0)));
      const bend = bendOf(grid, widening);
      const { columns, rows, sources } = meshOf(PHOTO, crop, bend);
      const even = flatGrid(columns, rows);
      const toPage = photoToPage(PHOTO, crop, PAGE);
      const misses = sources.map((source, node) =>
        distance(project(toPage, source), { x: even.x[node] * PAGE.width, y: even.y[node] * PAGE.height }),
      );
      expect(Math.max(...misses)).toBeLessThan(0.01);
      expect(trueAspect(PHOTO, { ...crop, bend })).toBeCloseTo(trueAspect(PHOTO, crop), 9);
    }),
    seeded,
  );
});

test('between curled and folded sides the grid never folds over, and its corners stay', () => {
  fc.assert(
    fc.property(anyCrop, fc.array(curledAndFolded, { minLength: 4, maxLength: 4 }), (crop, bows) => {
      const { grid } = sheetWithin(planeOf(PHOTO, crop), bows);
      expect(tightestSqueeze(grid)).toBeGreaterThan(0);
      const { x, y, columns } = gridOf(bendOf(grid));
      expect(
        [0, columns - 1, x.length - 1, x.length - columns].flatMap((node) => [x[node], y[node]]),
      ).toEqual([0, 0, 1, 0, 1, 1, 0, 1]);
    }),
    seeded,
  );
});

test('a node that passes its neighbour is seen as a fold', () => {
  fc.assert(
    fc.property(fc.nat(4), fc.nat(6), fc.constantFrom('x', 'y'), (column, row, axis) => {
      const grid = flatGrid(6, 8);
      grid[axis][row * 6 + column] += 0.21;
      expect(tightestSqueeze(grid)).toBeLessThan(0);
    }),
    seeded,
  );
});

test('a stored grid comes back to within a fifth of a pixel', () => {
  fc.assert(
    fc.property(anyCrop, curledAndFolded, (crop, bow) => {
      const { grid } = sheetWithin(planeOf(PHOTO, crop), Array(4).fill(bow));
      const back = gridOf(bendSchema.parse(JSON.parse(JSON.stringify(bendOf(grid)))));
      const misses = grid.x.map((x, node) => Math.hypot(x - back.x[node], grid.y[node] - back.y[node]));
      expect(PAGE.height * Math.max(...misses)).toBeLessThan(0.2);
    }),
    seeded,
  );
});

describe('the fit to the writing', () => {
  const anyStroke = fc.record({
    along: between(0, 1),
    across: between(0, 1),
    slope: between(-0.4, 0.4),
    weight: between(0, 2),
  });

  test('moves no side, whatever the strokes say', () => {
    fc.assert(
      fc.property(fc.array(anyStroke, { maxLength: 300, size: 'max' }), between(0, 1), (strokes, along) => {
        const sag = refitted(noSag(0.84, 1.19), strokes, 1);
        expect(Math.hypot(sagAt(sag, along, 0), sagAt(sag, along, 1))).toBeLessThan(1e-6);
      }),
      { ...seeded, numRuns: 30 },
    );
  });

  test('finds how far lines sag from their slopes', () => {
    const { x, y } = flatGrid(30, 30);
    fc.assert(
      fc.property(between(-0.03, 0.03), (depth) => {
        const strokes = Array.from(x, (along, at) => ({
          along,
          across: y[at],
          slope: depth * Math.PI * Math.cos(Math.PI * along) * Math.sin(Math.PI * y[at]),
          weight: 1,
        }));
        const sag = refitted(noSag(1, 1), strokes, 1);
        expect(Math.abs(sagAt(sag, 0.5, 0.5) - sagAt(sag, 0, 0.5) - depth)).toBeLessThanOrEqual(
          0.05 * Math.abs(depth),
        );
      }),
      { ...seeded, numRuns: 10 },
    );
  });
});
