import { borderOf, boundsOf, cellBeyond, depthOf, eachNeighbor, flood } from './grid';
import { PAPER_LEVEL, seesOutside, type Cells } from './maps';
import { colorAt } from './sample';

/** Of the page's length: how far a bent side can lie within its straight crop. */
const DEEPEST_WEDGE = 0.2;
/** A band that is printed to the page's edge is as wide at both ends, and a wedge is not. */
const FULLEST_WEDGE = 0.85;
const THINNEST_BAND = 3;
/** A fingertip has parallel sides too, but it is narrow, in cells, and its end is round. */
const WIDEST_FINGERTIP = 30;
const FULLEST_FINGERTIP = 0.95;
/** How unlike the desk may be: just across the crop's side, and further in, under the page's own shadow. */
const BESIDE = { shading: 2.5, tint: 0.12 };
export const IN_SHADOW = { shading: 6, tint: 0.22 };
/** As a share of its ground: a cell with a pixel darker than this holds a stroke. */
const STROKE = 0.6;
const MOST_STROKES = 0.1;

export function isAlike(a: number[], b: number[], { shading, tint }: typeof BESIDE): boolean {
  // The margin keeps the noise of a black desk from counting as colour.
  const margin = 15;
  const [sumA, sumB] = [a, b].map(([red, green, blue]) => red + green + blue + 3 * margin);
  return (
    Math.max(sumA / sumB, sumB / sumA) < shading &&
    a.every((level, channel) => Math.abs((level + margin) / sumA - (b[channel] + margin) / sumB) < tint)
  );
}

const goesOnOutside = (cells: Cells, cell: number) =>
  seesOutside(cells, cell) && isAlike(colorAt(cells.ground, cell), colorAt(cells.outside, cell), BESIDE);

function isWedgeOrFingertip(cells: Cells, patch: number[]): boolean {
  const depth = patch.reduce((deepest, cell) => Math.max(deepest, depthOf(cells, cell) + 1), 0);
  const base = patch.filter((cell) => depthOf(cells, cell) === 0 && seesOutside(cells, cell));
  const fullest = base.length > WIDEST_FINGERTIP ? FULLEST_WEDGE : FULLEST_FINGERTIP;
  return (
    depth < DEEPEST_WEDGE * Math.max(cells.width, cells.height) &&
    (depth < THINNEST_BAND || boundsOf(cells, patch).fill < fullest) &&
    2 * base.filter((cell) => goesOnOutside(cells, cell)).length > base.length
  );
}

/** Dark writing shows as strokes within the patch, and light writing as holes that do not lead to the paper. */
function isBlank(cells: Cells, bare: Uint8Array, seen: Uint8Array, patch: number[]): boolean {
  let [outline, onPaper, strokes] = [0, 0, 0];
  const visit = (next: number, cell: number) => {
    if (seen[next]) return;
    outline++;
    onPaper += bare[next] | bare[cellBeyond(cells, cell, next, 2)] | bare[cellBeyond(cells, cell, next, 3)];
  };
  for (const cell of patch) {
    const before = outline;
    eachNeighbor(cells, cell, visit);
    const depth = cells.ground.luma[cell] * (1 - cells.darkest[cell] / PAPER_LEVEL);
    if (outline === before && cells.darkest[cell] < STROKE * PAPER_LEVEL && depth > 20) strokes++;
  }
  return strokes <= MOST_STROKES * patch.length && onPaper >= 0.8 * outline;
}

/** Fingertips, and the wedges of desk that a straight crop leaves. They go on outside the crop, and print does not. */
export function findDesk(cells: Cells, bare: Uint8Array): Uint8Array {
  const [desk, seen] = [new Uint8Array(bare.length), new Uint8Array(bare.length)];
  const claim = (cell: number) => void (desk[cell] = 1 - bare[cell]);
  for (const start of borderOf(cells)) {
    if (bare[start] || seen[start] || !goesOnOutside(cells, start)) continue;
    const surface = colorAt(cells.outside, start);
    const isDesk = (cell: number) => !bare[cell] && isAlike(colorAt(cells.ground, cell), surface, IN_SHADOW);
    const patch = flood(cells, start, seen, isDesk);
    if (!isWedgeOrFingertip(cells, patch) || !isBlank(cells, bare, seen, patch)) continue;
    for (const cell of patch) {
      claim(cell);
      eachNeighbor(cells, cell, claim);
    }
  }
  return desk;
}
