import type { Maps } from '@/lib/imaging/detect/maps';
import type { Point } from '@/lib/imaging/geometry';

/** Pixels to a side of a cell. */
export const CELL = 3;
/** Marks with less grain than this are noise, or the desk's own pattern. */
const FAINTEST_WRITING = 60;
/** An edge's strength where no pixel nearby differs by a grey level. */
const STILL = 4;

/** The photo at a glance, on a coarse grid. Each cell's values run from 0 to 1. */
export interface Overview {
  columns: number;
  rows: number;
  writing: Float32Array;
  /** The means of each cell and its eight neighbours. */
  writingAround: Float32Array;
  clutterAround: Float32Array;
  /** The share of the cells in which nothing changes at all, as in no real photo. */
  stillShare: number;
  /** The middle of the writing, in pixels from the centre. It is nearly always on the page. */
  focus: Point;
  /** The colour behind that writing, in the maps' bytes. */
  paper: { luma: number; blue: number; red: number };
}

/** Means of three along each row, written as columns, so that doing it twice blurs both ways. */
function blurAndFlip(cells: Float32Array, columns: number, rows: number): Float32Array {
  const blurred = new Float32Array(cells.length);
  for (let row = 0; row < rows; row++) {
    let before = cells[row * columns];
    let here = before;
    for (let at = row * columns + 1, to = row, end = at + columns - 1; at <= end; at++, to += rows) {
      const after = at < end ? cells[at] : here;
      blurred[to] = (before + here + after) / 3;
      before = here;
      here = after;
    }
  }
  return blurred;
}

export function takeOverview({ width, height, gradient, ink, color }: Maps): Overview {
  const columns = Math.floor(width / CELL);
  const rows = Math.floor(height / CELL);
  const writing = new Float32Array(columns * rows);
  const clutter = new Float32Array(columns * rows);
  const diagonal = 4 * (width + 1);
  let [total, x, y, luma, blue, red, still] = [1e-6, 0, 0, 0, 0, 0, 0];
  for (let row = 0, cell = 0; row < rows; row++) {
    const down = (row + 0.5) / rows - 0.5;
    for (let column = 0; column < columns; column++, cell++) {
      const middle = 4 * ((row * CELL + 1) * width + column * CELL + 1);
      let written = 0;
      for (let at = middle - diagonal; at <= middle + diagonal; at += diagonal) {
        const grain = gradient[at + 2];
        if (grain <= FAINTEST_WRITING) continue;
        const marks = ink[at] + ink[at + 1];
        if (marks > FAINTEST_WRITING) written += (marks < grain ? marks : grain) - FAINTEST_WRITING;
      }
      writing[cell] = written /= written + 100;
      clutter[cell] = gradient[middle] / 255;
      if (gradient[middle] < STILL) still++;
      // People aim at the page, so the centre counts most, and decides alone when nothing is written.
      const across = (column + 0.5) / columns - 0.5;
      const remoteness = 1 + 25 * (across * across + down * down);
      const say = (written + 0.01) / (remoteness * remoteness);
      total += say;
      x += say * across;
      y += say * down;
      luma += say * ink[middle + 2];
      blue += say * color[middle + 1];
      red += say * color[middle + 2];
    }
  }
  const blur = (cells: Float32Array) => blurAndFlip(blurAndFlip(cells, columns, rows), rows, columns);
  return {
    columns,
    rows,
    writing,
    writingAround: blur(writing),
    clutterAround: blur(clutter),
    stillShare: still / (columns * rows || 1),
    focus: { x: (x / total) * width, y: (y / total) * height },
    paper: { luma: luma / total, blue: blue / total, red: red / total },
  };
}
