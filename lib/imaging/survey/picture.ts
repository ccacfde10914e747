import { isCard } from './card';
import { isCertificate } from './certificate';
import { borderOf, depthOf } from './grid';
import { LEAST_STEP, PAPER_LEVEL, seesOutside, type Cells } from './maps';
import { percentile, type Sample } from './sample';

/** In cells: the width of a page's margin. */
const MARGIN = 12;
/** As shares of the ground: a cell's darkest pixel is above the first if it is blank, and below the second in print. */
const BLANK = 0.95;
const STROKE = 0.8;
const FAINT_STROKE = 0.88;
/** In levels. */
const SENSOR_NOISE = 7;
const DARKEST_PAPER = 80;
/** Out of 255: the step at the outline of a thing, and not at a fold. */
const OUTLINE_STEP = 30;

/** Shares of the cells, but for `margin`, which is the blank share of the margin's. */
interface Content {
  hidden: number;
  steps: number;
  outlines: number;
  /** Strokes on even ground, and the same with the faint ones. */
  writing: number;
  marks: number;
  margin: number;
}

function contentOf(cells: Cells, bare: Uint8Array): Content {
  const { width, step, darkest } = cells;
  const { luma } = cells.ground;
  let [hidden, steps, outlines, writing, marks, margin, blankMargin] = [0, 0, 0, 0, 0, 0, 0];
  for (let cell = 0; cell < bare.length; cell++) {
    const depth = depthOf(cells, cell);
    if (!bare[cell]) hidden++;
    if (step[cell] >= LEAST_STEP) steps++;
    if (step[cell] > OUTLINE_STEP) outlines++;
    if (depth < MARGIN) {
      margin++;
      if (bare[cell] && step[cell] < LEAST_STEP && darkest[cell] >= BLANK * PAPER_LEVEL) blankMargin++;
    }
    if (depth < 2 || !bare[cell] || darkest[cell] >= FAINT_STROKE * PAPER_LEVEL) continue;
    const level = luma[cell];
    if (level * (1 - darkest[cell] / PAPER_LEVEL) < SENSOR_NOISE) continue;
    const unevenness = Math.max(
      Math.abs(luma[cell - 2] - level),
      Math.abs(luma[cell + 2] - level),
      Math.abs(luma[cell - 2 * width] - level),
      Math.abs(luma[cell + 2 * width] - level),
    );
    if (unevenness >= 0.08 * level + 2) continue;
    marks++;
    if (darkest[cell] < STROKE * PAPER_LEVEL) writing++;
  }
  const all = bare.length;
  return {
    hidden: hidden / all,
    steps: steps / all,
    outlines: outlines / all,
    writing: writing / all,
    marks: marks / all,
    margin: blankMargin / margin,
  };
}

/** The share of the ground whose hue changes faster than light does, and how far the hues spread, out of 255. */
function huesOf({ width, height, rgba }: Sample): { pattern: number; spread: number } {
  const [reds, blues] = [new Uint8Array(width * height), new Uint8Array(width * height)];
  for (let cell = 0, at = 0; cell < reds.length; cell++, at += 4) {
    const sum = rgba[at] + rgba[at + 1] + rgba[at + 2] + 30;
    reds[cell] = (255 * (rgba[at] + 10)) / sum;
    blues[cell] = (255 * (rgba[at + 2] + 10)) / sum;
  }
  const bend = (cell: number, way: number) =>
    Math.abs(2 * reds[cell] - reds[cell - way] - reds[cell + way]) +
    Math.abs(2 * blues[cell] - blues[cell - way] - blues[cell + way]);
  const [red, blue] = [percentile(reds, 0.5), percentile(blues, 0.5)];
  const distances: number[] = [];
  let patterned = 0;
  for (let y = 6; y < height - 6; y += 2) {
    for (let cell = y * width + 6; cell < (y + 1) * width - 6; cell += 2) {
      if (Math.max(bend(cell, 4), bend(cell, 4 * width)) > 5) patterned += 4;
      distances.push(Math.abs(reds[cell] - red) + Math.abs(blues[cell] - blue));
    }
  }
  return { pattern: patterned / reds.length, spread: percentile(Uint8Array.from(distances), 0.85) };
}

/** Whether this is a photograph, a card, a banknote or a coloured certificate, and so no paper to be whitened. */
export function isPicture(cells: Cells, bare: Uint8Array): boolean {
  const { hidden, steps, outlines, writing, marks, margin } = contentOf(cells, bare);
  const { pattern, spread } = huesOf(cells.ground);
  // Where a sheet's edges were found, it takes more to doubt that it is paper.
  const isCropped = borderOf(cells).some((cell) => seesOutside(cells, cell));
  if (isCropped && (isCard(cells.sample, Math.min(pattern, steps)) || isCertificate(cells))) return true;
  const isColourful = pattern > 0.09 || spread > 12;
  if (isColourful && writing < 0.005 && marks < 0.02) return true;
  if (marks < 0.001 && (!isCropped || percentile(cells.ground.luma, 0.9) < DARKEST_PAPER)) return true;
  if (margin > 0.85) return false;
  const isBusyToTheEdge = (margin < 0.45 && steps > 0.18) || pattern > 0.5;
  const writingPerOutline = hidden > 0.4 ? 1 : isCropped ? 0.25 : 0.6;
  return isBusyToTheEdge || (outlines > 0.03 && writing < writingPerOutline * outlines);
}
