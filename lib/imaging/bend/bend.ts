import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { z } from 'zod';

import type { Point } from '@/lib/imaging/geometry';

import { flatGrid, type Grid } from './grid';

/** Steps to a side of the page: finer than a pixel of the largest one. */
const SHIFT_STEPS = 16384;
const BYTES_TO_A_NODE = 4;

/** How a sheet departs from the flat quadrilateral of its corners, in the form that is stored. */
export const bendSchema = z
  .object({
    columns: z.int().min(2),
    rows: z.int().min(2),
    /** How far each node of the grid lies from its place on a flat sheet, as pairs of 16-bit numbers. */
    shifts: z.base64(),
    /** The sheet's width over its height once it is laid flat, as a multiple of what its corners imply. */
    widening: z.number().positive(),
  })
  .refine(
    ({ columns, rows, shifts }) => shifts.length === 4 * Math.ceil((columns * rows * BYTES_TO_A_NODE) / 3),
  );
export type Bend = z.infer<typeof bendSchema>;

export function bendOf({ columns, rows, x, y }: Grid, widening = 1): Bend {
  const flat = flatGrid(columns, rows);
  const shifts = new Int16Array(2 * x.length);
  for (let node = 0; node < x.length; node++) {
    shifts[2 * node] = Math.round((x[node] - flat.x[node]) * SHIFT_STEPS);
    shifts[2 * node + 1] = Math.round((y[node] - flat.y[node]) * SHIFT_STEPS);
  }
  return { columns, rows, shifts: toBase64(new Uint8Array(shifts.buffer)), widening };
}

export function gridOf(bend: Bend): Grid {
  const grid = flatGrid(bend.columns, bend.rows);
  const shifts = new Int16Array(Uint8Array.from(fromBase64(bend.shifts)).buffer);
  for (let node = 0; node < grid.x.length; node++) {
    grid.x[node] += shifts[2 * node] / SHIFT_STEPS;
    grid.y[node] += shifts[2 * node + 1] / SHIFT_STEPS;
  }
  return grid;
}

/** The four sides in the unit square, clockwise, each from its own corner to the next. Straight with no bend. */
export function sidesOf(bend: Bend | undefined): Point[][] {
  const { columns, rows, x, y } = bend ? gridOf(bend) : flatGrid(2, 2);
  const walk = (first: number, step: number, length: number) =>
    Array.from({ length }, (_, at) => ({ x: x[first + at * step], y: y[first + at * step] }));
  return [
    walk(0, 1, columns),
    walk(columns - 1, columns, rows),
    walk(x.length - 1, -1, columns),
    walk(x.length - columns, -columns, rows),
  ];
}
