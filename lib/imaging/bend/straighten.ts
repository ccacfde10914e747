import type { Point } from '@/lib/imaging/geometry';

import { flatGrid, type Grid } from './bend';
import { addEquation, copyOf, noEquations, solve, type Equations } from './leastSquares';
import { blend, placeOf } from './mesh';
import type { Sheet } from './sheet';
import type { Stroke } from './writing';

function littleBending({ columns, rows }: Grid, axis: keyof Point): Equations {
  const equations = noEquations(columns * rows, 2 * columns);
  const [across, down] = axis === 'x' ? [10, 0.5] : [0.5, 10];
  const [inRow, inColumn, inCell] = [
    [0, 1, 2],
    [0, columns, 2 * columns],
    [0, 1, columns, columns + 1],
  ];
  const [curve, twist] = [
    [1, -2, 1],
    [1, -1, -1, 1],
  ];
  for (let node = 0; node < columns * rows; node++) {
    const column = node % columns;
    const row = (node - column) / columns;
    const isHeld = axis === 'x' ? column % (columns - 1) === 0 : row % (rows - 1) === 0;
    addEquation(equations, node, [0], [1], 0, isHeld ? 1e9 : 0.005);
    if (column < columns - 2) addEquation(equations, node, inRow, curve, 0, across);
    if (row < rows - 2) addEquation(equations, node, inColumn, curve, 0, down);
    if (column < columns - 1 && row < rows - 1) addEquation(equations, node, inCell, twist, 0, 2);
  }
  return equations;
}

/** One coordinate of the sheet's flat places, corrected so that it stays the same along each stroke. */
function levelled({ seen, flat }: Sheet, axis: keyof Point, strokes: Stroke[]): Float64Array {
  const { columns } = seen;
  const inCell = [0, 1, columns, columns + 1];
  const total = (values: Float64Array, node: number, factors: number[]) =>
    factors[0] * values[node] +
    factors[1] * values[node + 1] +
    factors[2] * values[node + columns] +
    factors[3] * values[node + columns + 1];
  const cell = 1 / ((axis === 'x' ? columns : seen.rows) - 1);
  const wishes = strokes.map((stroke) => {
    const { node, across, down } = placeOf(seen, stroke);
    const perColumn = [down - 1, 1 - down, -down, down];
    const perRow = [across - 1, -across, 1 - across, across];
    const columnsCrossed =
      stroke.way.x * total(seen.y, node, perRow) - stroke.way.y * total(seen.x, node, perRow);
    const rowsCrossed =
      stroke.way.y * total(seen.x, node, perColumn) - stroke.way.x * total(seen.y, node, perColumn);
    const length = Math.hypot(columnsCrossed, rowsCrossed);
    const factors = perColumn.map((each, at) => (each * columnsCrossed + perRow[at] * rowsCrossed) / length);
    const isInside = Math.max(Math.abs(across - 0.5), Math.abs(down - 0.5)) <= 0.501;
    return { node, factors, slope: total(flat[axis], node, factors), weight: isInside ? stroke.weight : 0 };
  });
  const stiffness = littleBending(seen, axis);
  let correction: Float64Array = new Float64Array(seen.x.length);
  for (const tolerance of [0.1, 0.05, 0.04].filter(Boolean)) {
    const equations = copyOf(stiffness);
    for (const { node, factors, slope, weight } of wishes) {
      const miss = (slope + total(correction, node, factors)) / (tolerance * cell);
      addEquation(equations, node, inCell, factors, -slope, (1 * weight) / (1 + miss * miss) ** 2);
    }
    correction = solve(equations);
  }
  return flat[axis].map((value, node) => value + correction[node]);
}

export function straightened(sheet: Sheet, strokes: Record<keyof Point, Stroke[]>): Grid {
  const { seen } = sheet;
  const { columns, rows } = seen;
  const flat = { columns, rows, x: levelled(sheet, 'x', strokes.y), y: levelled(sheet, 'y', strokes.x) };
  const grid = flatGrid(columns, rows);
  for (let node = 0; node < columns * rows; node++) {
    const place = placeOf(flat, { x: grid.x[node], y: grid.y[node] });
    grid.x[node] = blend(seen.x, columns, place);
    grid.y[node] = blend(seen.y, columns, place);
  }
  return grid;
}
