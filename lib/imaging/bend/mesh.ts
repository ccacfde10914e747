import type { Point } from '@/lib/imaging/geometry';

import type { Grid } from './bend';

/** A place in a grid: the first node of its cell, and the shares of the cell's width and height. */
export interface Place {
  node: number;
  across: number;
  down: number;
}

export function blend(values: Float64Array, columns: number, { node, across, down }: Place): number {
  const above = values[node] + across * (values[node + 1] - values[node]);
  const below = values[node + columns] + across * (values[node + columns + 1] - values[node + columns]);
  return above + down * (below - above);
}

const MOST_ROUNDS = 12;
const CLOSE_ENOUGH = 2e-5;

/** Outside the grid, its shares of the nearest cell go beyond 0 or 1. */
export function placeAt({ columns, rows }: Grid, column: number, row: number): Place {
  const left = column < 0 ? 0 : column < columns - 2 ? column | 0 : columns - 2;
  const top = row < 0 ? 0 : row < rows - 2 ? row | 0 : rows - 2;
  return { node: top * columns + left, across: column - left, down: row - top };
}

/** The place in the grid that lies at a point. */
export function placeOf(grid: Grid, point: Point): Place {
  const { columns, rows, x, y } = grid;
  let column = point.x * (columns - 1);
  let row = point.y * (rows - 1);
  for (let round = 0; ; round++) {
    const place = placeAt(grid, column, row);
    const missX = point.x - blend(x, columns, place);
    const missY = point.y - blend(y, columns, place);
    if (round === MOST_ROUNDS || missX * missX + missY * missY < CLOSE_ENOUGH * CLOSE_ENOUGH) return place;
    column += missX / (x[place.node + 1] - x[place.node]);
    row += missY / (y[place.node + columns] - y[place.node]);
  }
}

/** The smallest triangle at any cell's corner, as a multiple of a flat sheet's. Below 0 the grid folds over. */
export function tightestSqueeze({ columns, rows, x, y }: Grid): number {
  const area = (a: number, b: number, c: number) =>
    (x[b] - x[a]) * (y[c] - y[a]) - (y[b] - y[a]) * (x[c] - x[a]);
  let least = Infinity;
  for (let a = 0; a < x.length - columns; a++) {
    if (a % columns === columns - 1) continue;
    const d = a + columns;
    least = Math.min(
      least,
      area(a, a + 1, d),
      area(a + 1, d + 1, a),
      area(d + 1, d, a + 1),
      area(d, a, d + 1),
    );
  }
  return least * (columns - 1) * (rows - 1);
}
