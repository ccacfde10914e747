import type { Size } from '@/lib/imaging/geometry';

/** Calls `visit` with each of the cell's four neighbours that exists. */
export function eachNeighbor(
  { width, height }: Size,
  cell: number,
  visit: (next: number, cell: number) => void,
): void {
  const x = cell % width;
  if (x > 0) visit(cell - 1, cell);
  if (x < width - 1) visit(cell + 1, cell);
  if (cell >= width) visit(cell - width, cell);
  if (cell < width * (height - 1)) visit(cell + width, cell);
}

/** Walks every row and every column, once from each end. */
export function eachLine(
  { width, height }: Size,
  walk: (start: number, stride: number, count: number) => void,
): void {
  for (let y = 0; y < height; y++) {
    walk(y * width, 1, width);
    walk((y + 1) * width - 1, -1, width);
  }
  for (let x = 0; x < width; x++) {
    walk(x, width, height);
    walk((height - 1) * width + x, -width, height);
  }
}

/** `start` and the unseen cells that belong and are joined to it, which are then marked as seen. */
export function flood(
  grid: Size,
  start: number,
  seen: Uint8Array,
  belongs: (cell: number) => boolean,
): number[] {
  const members = [start];
  seen[start] = 1;
  const visit = (cell: number) => {
    if (seen[cell] || !belongs(cell)) return;
    seen[cell] = 1;
    members.push(cell);
  };
  for (let at = 0; at < members.length; at++) eachNeighbor(grid, members[at], visit);
  return members;
}

/** The joined groups of the cells that are set. */
export function regionsOf(grid: Size, mask: Uint8Array): number[][] {
  const seen = new Uint8Array(mask.length);
  const isSet = (cell: number) => mask[cell] > 0;
  const regions: number[][] = [];
  for (let cell = 0; cell < mask.length; cell++) {
    if (mask[cell] && !seen[cell]) regions.push(flood(grid, cell, seen, isSet));
  }
  return regions;
}

/** How many cells lie between this one and the nearest side. */
export function depthOf({ width, height }: Size, cell: number): number {
  const x = cell % width;
  const y = (cell - x) / width;
  return Math.min(x, y, width - 1 - x, height - 1 - y);
}

export function borderOf({ width, height }: Size): number[] {
  const border: number[] = [];
  for (let x = 0; x < width; x++) border.push(x, (height - 1) * width + x);
  for (let y = 1; y < height - 1; y++) border.push(y * width, (y + 1) * width - 1);
  return border;
}

/** The cell `steps` away from `from` by way of its neighbour `next`, or the last one before the side. */
export function cellBeyond({ width, height }: Size, from: number, next: number, steps: number): number {
  const along = (start: number, then: number, count: number) =>
    Math.min(count - 1, Math.max(0, start + steps * (then - start)));
  return (
    along(Math.floor(from / width), Math.floor(next / width), height) * width +
    along(from % width, next % width, width)
  );
}

interface Bounds extends Size {
  /** The share of the box that the cells cover. */
  fill: number;
}

export function boundsOf(grid: Size, cells: number[]): Bounds {
  let [left, right, top, bottom] = [grid.width, 0, grid.height, 0];
  for (let at = 0; at < cells.length; at++) {
    const x = cells[at] % grid.width;
    const y = (cells[at] - x) / grid.width;
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  const [width, height] = [right - left + 1, bottom - top + 1];
  return { width, height, fill: cells.length / (width * height) };
}
