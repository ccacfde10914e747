import type { Size } from '@/lib/imaging/geometry';

import { percentile, type Sample } from './levels';

const TILE = 8;
/** In levels: less than this is grain. */
const LEAST_SKEW = 6;
/** Of 162 labelled documents, chalk boards scored 5 or more, and no page with dark writing above 1.8. */
const LIGHT_TO_DARK_TILES = 3;
const BRIGHTEST_BOARD = 200;

/** Faint ink is strengthened up to here and no further, so that an empty page stays empty. */
const FAINTEST_INK = 0.7;
/** How far below the paper a pixel must be to count as a mark at all. */
const LEAST_MARK = 0.05;
const MOST_GRAIN = 0.14;
/** What is this much fainter than the writing is taken for a crease, or for print on the back. */
const GHOST_SHARE = 0.13;
/** On a smaller page, print has blurred to a grey that must be neither blackened nor bleached. */
const LEGIBLE_EDGE = 480;

/** Whether this is chalk on a board. Writing is the minority in its tile, so it skews the tile its own way. */
export function hasLightWriting({ width, height, luma }: Sample): boolean {
  const tile = new Uint8Array(TILE * TILE);
  let [light, dark] = [2, 2];
  for (let top = 0; top + TILE <= height; top += TILE) {
    for (let left = 0; left + TILE <= width; left += TILE) {
      for (let row = 0; row < TILE; row++) {
        const start = (top + row) * width + left;
        tile.set(luma.subarray(start, start + TILE), row * TILE);
      }
      tile.sort();
      const skew = tile[tile.length - 2] + tile[1] - 2 * tile[tile.length / 2];
      if (skew > LEAST_SKEW) light++;
      else if (skew < -LEAST_SKEW) dark++;
    }
  }
  return light > LIGHT_TO_DARK_TILES * dark && percentile(luma, 0.5) < BRIGHTEST_BOARD;
}

/** Levels as shares of the local paper's brightness. */
export interface InkLevels {
  /** The heart of a stroke. */
  ink: number;
  /** Anything brighter is bare paper. */
  white: number;
}

/** From a sample of the page divided by its paper, in which `paperLevel` stands for 1. */
export function measureInk(shares: Uint8Array, paperLevel: number, page: Size): InkLevels {
  // Grain is measured on its bright side, where there is no ink to mistake for it.
  const [typical, bright] = [0.65, 0.95].map((share) => percentile(shares, share) / paperLevel);
  const floor = 1 - Math.min(MOST_GRAIN, Math.max(LEAST_MARK, 1 - typical + 4 * (bright - typical)));
  const marks = shares.filter((share) => share < floor * paperLevel);
  const ink = Math.min(FAINTEST_INK, marks.length ? percentile(marks, 0.15) / paperLevel : 1);
  const white = Math.min(floor, 1 - GHOST_SHARE * (1 - ink));
  const detail = Math.min(1, Math.max(page.width, page.height) / LEGIBLE_EDGE);
  return { ink: ink * detail, white: 1 - (1 - white) * detail };
}
