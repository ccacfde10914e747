import type { Pixels } from '@/lib/imaging/drawing/pixels';

import { PAPER_LEVEL, type Cells } from './maps';
import { percentile } from './sample';

/** Faint ink is strengthened up to here and no further. */
const FAINTEST_INK = 0.8;
/** Where the maps show no mark the gain is less, so that an empty page stays empty. */
const UNSEEN_INK = 0.6;
/** How far below the paper a pixel must be to count as a mark at all. */
const LEAST_MARK = 0.045;
const PALEST_SHARP_INK = 0.68;
const MOST_GRAIN = 0.14;
/** On a smaller page, print has blurred to a grey that must be neither blackened nor bleached. */
const LEGIBLE_EDGE = 480;
/** In cells. Three tiles span a few lines of print. */
const TILE = 3;
/** From one tile to the next. A larger step leads to another kind of mark, or to none. */
const STEEPEST_PALING = 0.16;

/** Levels as shares of the local paper's brightness. */
export interface InkLevels {
  /** Anything brighter is bare paper. */
  white: number;
  /** The page's 1st percentile, or the heart of its strokes where they cover less than that. */
  black: number;
  /** For each tile: the darkest stroke nearby in red, and the mean nearby in green. */
  local: Pixels;
  /** Whether the writing is faded, blurred or too small to have sharp strokes. */
  isFaint: boolean;
}

function sharesOf({ sample, ground }: Cells, bare: Uint8Array): Uint8Array {
  const shares = new Uint8Array(bare.length);
  let count = 0;
  for (let cell = 0; cell < bare.length; cell++) {
    if (bare[cell])
      shares[count++] = Math.min(
        255,
        (PAPER_LEVEL * (sample.luma[cell] + 1)) / (ground.luma[cell] + 1) + 0.5,
      );
  }
  return shares.subarray(0, count);
}

function localLevels(
  { width, height, darkest, mean }: Cells,
  bare: Uint8Array,
  levelOf: (darkest: number) => number,
): Pixels {
  const across = Math.ceil(width / TILE) + 2;
  const tileOf = (x: number, y: number) => (Math.floor(y / TILE) + 1) * across + Math.floor(x / TILE) + 1;
  const inks = new Float32Array(across * (Math.ceil(height / TILE) + 2)).fill(PAPER_LEVEL);
  const cover = new Float32Array(inks.length);
  for (let y = 0, cell = 0; y < height; y++) {
    for (let x = 0; x < width; x++, cell++) {
      if (!bare[cell]) continue;
      const tile = tileOf(x, y);
      inks[tile] = Math.min(inks[tile], darkest[cell]);
      cover[tile] += Math.max(0, PAPER_LEVEL - mean[cell]);
    }
  }
  const size = { width: across - 2, height: Math.ceil(height / TILE) };
  const rgba = new Uint8Array(4 * size.width * size.height).fill(255);
  const near = [-across, 0, across].flatMap((row) => [row - 1, row, row + 1]);
  const tiles = Array.from({ length: size.width * size.height }, (_, at) =>
    tileOf((at % size.width) * TILE, Math.floor(at / size.width) * TILE),
  );
  const darkestNear = new Uint8Array(inks.length).fill(PAPER_LEVEL);
  tiles.forEach((tile, at) => {
    let [ink, covered] = [255, 0];
    for (let i = 0; i < near.length; i++) {
      ink = Math.min(ink, inks[tile + near[i]]);
      covered += cover[tile + near[i]];
    }
    darkestNear[tile] = ink;
    rgba[4 * at + 1] = 255 * (1 - covered / (near.length * TILE * TILE * PAPER_LEVEL));
  });
  // Where print pales towards a glare, the darkest stroke nearby is darker than the tile's own. This moves it back.
  tiles.forEach((tile, at) => {
    let ink = darkestNear[tile];
    const palest = Math.min(ink + STEEPEST_PALING * PAPER_LEVEL, FAINTEST_INK * PAPER_LEVEL);
    for (let i = 0; i < near.length; i++) {
      const beside = darkestNear[tile + near[i]];
      if (beside > ink && beside < palest) ink = beside;
    }
    rgba[4 * at] = 255 * levelOf(ink);
  });
  return { ...size, rgba };
}

export function measureInk(cells: Cells, bare: Uint8Array, pageEdge: number): InkLevels {
  const shares = sharesOf(cells, bare);
  const levelAt = (values: Uint8Array, share: number) =>
    values.length ? percentile(values, share) / PAPER_LEVEL : 1;
  // Most cells hold no ink, so their darkest pixel is the grain's.
  const floor = levelAt(
    cells.darkest.filter((_, cell) => bare[cell]),
    0.7,
  );
  const grain = Math.min(MOST_GRAIN, 0.01 + 1.7 * Math.max(0, 1 - floor));
  const palestMark = (1 - grain - LEAST_MARK) * PAPER_LEVEL;
  const marks = shares.filter((share) => share < palestMark);
  const black = Math.min(levelAt(shares, 0.01), levelAt(marks, 0.15));
  const detail = Math.min(1, pageEdge / LEGIBLE_EDGE);
  const white = 1 - grain * detail;
  // The filters divide by the white point first, which lifts the ink as well.
  const levelOf = (darkest: number) =>
    detail * (darkest < palestMark ? Math.min(FAINTEST_INK, darkest / PAPER_LEVEL / white) : UNSEEN_INK);
  return {
    white,
    black: black * detail,
    local: localLevels(cells, bare, levelOf),
    isFaint: black > PALEST_SHARP_INK || detail < 1,
  };
}
