import { lumaOf } from '@/lib/imaging/luma';

import type { Sample } from './levels';

/** A sunlit shadow leaves about a third of the paper's brightness. Anything much darker is printed. */
const DEEPEST_SHADOW = 0.25;
/** How far light can tint paper: skylight in a sunlit shadow comes to about 0.2. */
const MOST_TINT = 0.25;
/** From one cell to the next, light fades by less than this, and the edge of a printed block by more. */
const GENTLE_STEP = 0.04;

/** Red and blue as shares of brightness, which a shadow changes little. */
function tintsOf({ rgba, luma }: Sample): Float32Array {
  const tints = new Float32Array(2 * luma.length);
  for (let cell = 0; cell < luma.length; cell++) {
    tints[2 * cell] = rgba[4 * cell] / (luma[cell] + 1);
    tints[2 * cell + 1] = rgba[4 * cell + 2] / (luma[cell] + 1);
  }
  return tints;
}

/**
 * Floods the paper from the page's border, climbing freely and descending only gently. A shadow comes in over
 * the border, so it is reached; a picture or a coloured block sits behind a sharp drop, so it is not.
 */
export function floodPaper(cells: Sample, paper: number[]): Uint8Array {
  const { width, height, luma } = cells;
  const tints = tintsOf(cells);
  const tintGap = (cell: number, red: number, blue: number) =>
    Math.max(Math.abs(tints[2 * cell] - red), Math.abs(tints[2 * cell + 1] - blue));
  const level = lumaOf(paper) + 1 / 255;
  const [paperRed, paperBlue] = [paper[0] / level, paper[2] / level];
  const reached = new Uint8Array(luma.length);
  const queue: number[] = [];

  function enter(cell: number): void {
    if (luma[cell] < 255 * DEEPEST_SHADOW * level || tintGap(cell, paperRed, paperBlue) > MOST_TINT) return;
    reached[cell] = 1;
    queue.push(cell);
  }
  function step(from: number, to: number): void {
    if (reached[to]) return;
    const rise = (luma[to] - luma[from]) / (luma[to] + 1);
    const tintStep = tintGap(to, tints[2 * from], tints[2 * from + 1]);
    if (rise > -GENTLE_STEP && tintStep < GENTLE_STEP + Math.max(0, rise) / 2) enter(to);
  }

  for (let x = 0; x < width; x++) [x, (height - 1) * width + x].forEach(enter);
  for (let y = 0; y < height; y++) [y * width, (y + 1) * width - 1].forEach(enter);
  for (let next = 0; next < queue.length; next++) {
    const cell = queue[next];
    if (cell % width > 0) step(cell, cell - 1);
    if (cell % width < width - 1) step(cell, cell + 1);
    if (cell >= width) step(cell, cell - width);
    if (cell < luma.length - width) step(cell, cell + width);
  }
  return reached;
}
