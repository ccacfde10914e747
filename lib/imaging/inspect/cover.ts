import type { SkImage } from '@shopify/react-native-skia';

import { median } from '@/lib/imaging/bend/curve';
import { drawToImage, imageLayer, type DrawScope } from '@/lib/imaging/drawing/layer';
import { readPixels } from '@/lib/imaging/drawing/pixels';
import type { Point } from '@/lib/imaging/geometry';

import { MARGIN, square, VIEW_EDGE } from './pageView';

const CELL = 8;
const CELLS = VIEW_EDGE / CELL;
const FIRST = MARGIN / CELL;
const LAST = CELLS - 1 - FIRST;
/** A thumb that holds the page down stays within this many cells of its edge. */
const THUMB_CELLS = 4;

/** Pale skin is 0.3 from white paper in tint. At this, no shadow in 101 photos was taken for a hand. */
const PAPER_TINT = 0.22;
/** A shadow leaves more of the light than this. */
const PAPER_LIGHT = 0.25;
const SAME_TINT = 0.14;
const SAME_LIGHT = 0.7;

/** For each cell of a view, row by row: 1 where something lies over the page. */
export type Cover = Uint8Array;

interface Color {
  light: number;
  /** Logarithms of red and blue over green, which no change of exposure moves. */
  red: number;
  blue: number;
}

const tintGap = (a: Color, b: Color) => Math.abs(a.red - b.red) + Math.abs(a.blue - b.blue);

const isAlike = (a: Color, b: Color) =>
  tintGap(a, b) < SAME_TINT && Math.min(a.light, b.light) > SAME_LIGHT * Math.max(a.light, b.light);

/** How many cells lie between this one and the page's edge. Negative outside the page. */
function depthOf(cell: number): number {
  const [x, y] = [cell % CELLS, Math.floor(cell / CELLS)];
  return Math.min(x - FIRST, y - FIRST, LAST - x, LAST - y);
}

const ALL_CELLS = Array.from({ length: CELLS * CELLS }, (_, cell) => cell);
const INNER_CELLS = ALL_CELLS.filter((cell) => depthOf(cell) >= THUMB_CELLS);
const STEPS = [1, -1, CELLS, -CELLS];
/** Pairs of cells that face each other across the page's edge, each one cell clear of it. */
const CROSSINGS = ALL_CELLS.filter((cell) => depthOf(cell) === 1).flatMap((inside) =>
  STEPS.filter((step) => depthOf(inside + 2 * step) === -1).map((step) => [inside, inside + 3 * step]),
);

function readColors(scope: DrawScope, view: SkImage): Color[] {
  const { rgba } = readPixels(drawToImage(scope, imageLayer(scope, view, square(CELLS))));
  return ALL_CELLS.map((cell) => {
    // The offset keeps the noise of a nearly black cell from giving it a tint.
    const light = rgba[4 * cell + 1] + 8;
    return {
      light,
      red: Math.log((rgba[4 * cell] + 8) / light),
      blue: Math.log((rgba[4 * cell + 2] + 8) / light),
    };
  });
}

/** Finds what is unlike the paper and runs on across the page's edge, as a hand does and a printed picture does not. */
export function findCover(scope: DrawScope, view: SkImage): Cover {
  const colors = readColors(scope, view);
  const inMargins = (part: keyof Color) => median(CROSSINGS.map(([inside]) => colors[inside][part]));
  const paper = { light: inMargins('light'), red: inMargins('red'), blue: inMargins('blue') };
  const isPaper = (color: Color) =>
    tintGap(color, paper) < PAPER_TINT && color.light > PAPER_LIGHT * paper.light;
  const cover = new Uint8Array(CELLS * CELLS);
  const reached: number[] = [];
  function spread(from: number, to: number) {
    if (cover[to] || depthOf(to) < 0 || isPaper(colors[to]) || !isAlike(colors[from], colors[to])) return;
    cover[to] = 1;
    reached.push(to);
  }
  for (const [inside, outside] of CROSSINGS) spread(outside, inside);
  for (const cell of reached) for (const step of STEPS) spread(cell, cell + step);
  return cover;
}

export const coveredShare = (cover: Cover) =>
  INNER_CELLS.filter((cell) => cover[cell]).length / INNER_CELLS.length;

/** Whether anything lies within `reach` of a point of the view. */
export function isCoveredNear(cover: Cover, { x, y }: Point, reach: number): boolean {
  const cellAt = (place: number) => Math.min(CELLS - 1, Math.max(0, Math.floor(place / CELL)));
  for (let row = cellAt(y - reach); row <= cellAt(y + reach); row++) {
    if (cover.subarray(row * CELLS + cellAt(x - reach), row * CELLS + cellAt(x + reach) + 1).includes(1))
      return true;
  }
  return false;
}
