import { cellBeyond, eachLine, eachNeighbor } from './grid';
import { LEAST_STEP, type Cells } from './maps';

/** As a share of its brightness: a cell this near to another is the same surface. */
const SAME_LEVEL = 0.04;
/** In cells: a step this long is an edge, which goes on through weaker steps and over a gap as long. */
const LEAST_EDGE = 4;

/** In any channel, since a yellow highlighter darkens blue alone. */
export function isDarker({ ground: { rgba, luma } }: Cells, cell: number, other: number): boolean {
  const drop = Math.max(
    rgba[4 * other] - rgba[4 * cell],
    rgba[4 * other + 1] - rgba[4 * cell + 1],
    rgba[4 * other + 2] - rgba[4 * cell + 2],
  );
  return drop > SAME_LEVEL * luma[other] + 1;
}

/** Calls `visit` for each cell of the mask that is beside one outside it. `climbs` if the ground rises behind it. */
function alongOutline(
  cells: Cells,
  mask: Uint8Array,
  visit: (inside: number, outside: number, climbs: boolean) => void,
): void {
  const look = (inside: number, outside: number) => {
    if (mask[inside]) visit(inside, outside, isDarker(cells, inside, cellBeyond(cells, outside, inside, 2)));
  };
  for (let cell = 0; cell < mask.length; cell++) if (!mask[cell]) eachNeighbor(cells, cell, look);
}

/** A cell halfway up a step is not at its foot, but it belongs to neither surface. */
function withoutSlopes(cells: Cells, mask: Uint8Array): Uint8Array {
  const level = mask.slice();
  alongOutline(cells, mask, (inside, outside, climbs) => {
    if (climbs && isDarker(cells, outside, inside)) level[inside] = 0;
  });
  return level;
}

/** The cells that are part of no step. */
export function smoothCells(cells: Cells): Uint8Array {
  const { step } = cells;
  const smooth = new Uint8Array(step.length);
  for (let cell = 0; cell < step.length; cell++) if (step[cell] < LEAST_STEP) smooth[cell] = 1;
  return withoutSlopes(cells, smooth);
}

/** The smooth cells, less those that are only a gap in a straight edge. */
export function withEdgesClosed(cells: Cells, smooth: Uint8Array): Uint8Array {
  const { step } = cells;
  const closed = smooth.slice();
  eachLine(cells, (start, stride, count) => {
    let run = 0;
    let gap = 0;
    for (let cell = start, end = start + stride * count; cell !== end; cell += stride) {
      if (step[cell] < (run >= LEAST_EDGE ? LEAST_STEP / 2 : LEAST_STEP)) {
        if (run && ++gap > Math.min(LEAST_EDGE, run / 2)) run = gap = 0;
        continue;
      }
      for (let back = 0; back <= gap; back++) closed[cell - back * stride] = 0;
      run++;
      gap = 0;
    }
  });
  return closed;
}

/** The mask with the neighbours that are as bright as it is, such as the foot of a fold or of a shadow's edge. */
export function grownToSteps(cells: Cells, mask: Uint8Array): Uint8Array {
  const grown = mask.slice();
  alongOutline(cells, mask, (inside, outside, climbs) => {
    if (!climbs && !isDarker(cells, outside, inside)) grown[outside] = 1;
  });
  return grown;
}
