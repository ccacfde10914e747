import { blend, placeAt, type Nodes } from '@/lib/imaging/bend/grid';

import { addEquation, noEquations, solve, type Equations } from './leastSquares';
import type { Stroke } from './strokes';

/** To a page. A line turns sharply at a fold, but differs little from the next line. */
const NODES_ALONG = 30;
const NODES_ACROSS = 14;
const FEWEST_NODES = 5;
// What the fit pays for the square of each of these. Set on 50 photos of bent invoices and 10 of books and papers.
const UNEVEN_SPACING = 3;
const WAVING = 0.4;
const TWISTING = 10;
const SLIDING_AT_THE_ENDS = 320;
const SLOPING_STROKE = 35;
/** A stroke that is much steeper than this is part of a drawing, and counts for little. */
const LIKELY_SLOPE = 0.2;
const FIXED = 1e12;

/** How far lines that should be straight lie from their places, in pages. A row of nodes runs across the lines. */
export interface Sag extends Nodes {
  /** The pages between two nodes across the lines, and along them. */
  spacing: number;
  stride: number;
  values: Float64Array;
}

/** For a page of these lengths along its lines and across them. */
export function noSag(along: number, across: number): Sag {
  const [rows, columns] = [NODES_ALONG * along, NODES_ACROSS * across].map((nodes) =>
    Math.max(FEWEST_NODES, Math.round(nodes)),
  );
  const values = new Float64Array(columns * rows);
  return { columns, rows, spacing: across / (columns - 1), stride: along / (rows - 1), values };
}

export const sagAt = (sag: Sag, along: number, across: number) =>
  blend(sag.values, sag.columns, placeAt(sag, across, along));

/** The first line and the last are the paper's sides, and stay where they are. So nothing is cut off. */
function littleBending({ columns, rows, spacing, stride }: Sag): Equations {
  const equations = noEquations(columns * rows, 2 * columns);
  const area = spacing * stride;
  const [inRow, inColumn, inCell] = [
    [0, 1, 2],
    [0, columns, 2 * columns],
    [0, 1, columns, columns + 1],
  ];
  const [curve, twist] = [
    [1, -2, 1],
    [1, -1, -1, 1],
  ];
  const [uneven, waving] = [(UNEVEN_SPACING * area) / spacing ** 4, (WAVING * area) / stride ** 4];
  for (let node = 0; node < columns * rows; node++) {
    const column = node % columns;
    const row = (node - column) / columns;
    if (column === 0 || column === columns - 1) addEquation(equations, node, [0], [1], 0, FIXED);
    if (row === 0 || row === rows - 1)
      addEquation(equations, node, [0], [1], 0, SLIDING_AT_THE_ENDS * spacing);
    if (column < columns - 2) addEquation(equations, node, inRow, curve, 0, uneven);
    if (row < rows - 2) addEquation(equations, node, inColumn, curve, 0, waving);
    if (column < columns - 1 && row < rows - 1)
      addEquation(equations, node, inCell, twist, 0, TWISTING / area);
  }
  return equations;
}

/** The sag that also levels the strokes of a page from which `sag` was already taken out. */
export function refitted(sag: Sag, strokes: Stroke[], trust: number): Sag {
  const { columns, stride, values } = sag;
  const inCell = [0, 1, columns, columns + 1];
  const equations = littleBending(sag);
  strokes.forEach(({ along, across, slope, weight }) => {
    const { node, across: far } = placeAt(sag, across, along);
    const near = 1 - far;
    const rise =
      near * (values[node + columns] - values[node]) + far * (values[node + columns + 1] - values[node + 1]);
    const pull = (SLOPING_STROKE * trust * weight) / (stride * (1 + (slope / LIKELY_SLOPE) ** 2)) ** 2;
    addEquation(equations, node, inCell, [-near, -far, near, far], rise + slope * stride, pull);
  });
  return { ...sag, values: solve(equations) };
}
