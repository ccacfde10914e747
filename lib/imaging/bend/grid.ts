import type { Point } from '@/lib/imaging/geometry';

/** Evenly spaced nodes, which are numbered row by row. */
export interface Nodes {
  columns: number;
  rows: number;
}

/**
 * Where evenly spaced points of the flat sheet lie once the photo's perspective is undone: in the unit square
 * whose corners are the crop's, in their stored order.
 */
export interface Grid extends Nodes {
  x: Float64Array;
  y: Float64Array;
}

export function flatGrid(columns: number, rows: number): Grid {
  const [x, y] = [new Float64Array(columns * rows), new Float64Array(columns * rows)];
  for (let node = 0; node < x.length; node++) {
    x[node] = (node % columns) / (columns - 1);
    y[node] = Math.floor(node / columns) / (rows - 1);
  }
  return { columns, rows, x, y };
}

/** A place in a grid: the first node of its cell, and the shares of the cell's width and height. */
interface Place {
  node: number;
  across: number;
  down: number;
}

export function blend(values: Float64Array, columns: number, { node, across, down }: Place): number {
  const above = values[node] + across * (values[node + 1] - values[node]);
  const below = values[node + columns] + across * (values[node + columns + 1] - values[node + columns]);
  return above + down * (below - above);
}

/** The place at these shares of the grid's width and height. Outside it, the nearest cell's shares go beyond 0 or 1. */
export function placeAt({ columns, rows }: Nodes, x: number, y: number): Place {
  const column = x * (columns - 1);
  const row = y * (rows - 1);
  const left = column < 0 ? 0 : column < columns - 2 ? column | 0 : columns - 2;
  const top = row < 0 ? 0 : row < rows - 2 ? row | 0 : rows - 2;
  return { node: top * columns + left, across: column - left, down: row - top };
}

export function pointAt(grid: Grid, x: number, y: number): Point {
  const place = placeAt(grid, x, y);
  return { x: blend(grid.x, grid.columns, place), y: blend(grid.y, grid.columns, place) };
}

/** The grid with each node moved to the point that `source` names for it, both as shares of the grid. */
export function resampled(grid: Grid, source: (x: number, y: number) => Point): Grid {
  const { columns, rows, x, y } = flatGrid(grid.columns, grid.rows);
  for (let node = 0; node < x.length; node++) {
    const from = source(x[node], y[node]);
    const point = pointAt(grid, from.x, from.y);
    x[node] = point.x;
    y[node] = point.y;
  }
  return { columns, rows, x, y };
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
