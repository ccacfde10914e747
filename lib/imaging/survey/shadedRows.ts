import { boundsOf, cellBeyond, depthOf, eachNeighbor, regionsOf } from './grid';
import type { Cells } from './maps';
import { isDarker, withEdgesClosed } from './steps';

/** In cells. A panel between two folds is wider. */
const WIDEST_ROW = 16;
const FEWEST_CELLS = 6;
const LEAST_WALLED = 0.7;

/** Whether brighter ground lies past the region on one hand, along most of its length. */
function isWalled(cells: Cells, region: number[], way: number): boolean {
  const outermost = new Map<number, number>();
  for (const cell of region) {
    const line = Math.abs(way) === 1 ? Math.floor(cell / cells.width) : cell % cells.width;
    if (way * cell >= way * (outermost.get(line) ?? cell)) outermost.set(line, cell);
  }
  const walled = [...outermost.values()].filter(
    (cell) =>
      depthOf(cells, cell) > 0 &&
      [2, 3, 4].some((steps) => isDarker(cells, cell, cellBeyond(cells, cell, cell + way, steps))),
  );
  return walled.length > LEAST_WALLED * outermost.size;
}

function withFeetOfWalls(cells: Cells, inner: number[]): number[] {
  const all = new Set(inner);
  const visit = (next: number, cell: number) => {
    if (!all.has(next) && !isDarker(cells, cell, next)) all.add(next);
  };
  for (const cell of inner) eachNeighbor(cells, cell, visit);
  return [...all];
}

/** The cells of strips between two straight steps. They are print, though they reach the border or have gaps. */
export function findShadedRows(cells: Cells, smooth: Uint8Array): number[] {
  const rows = regionsOf(cells, withEdgesClosed(cells, smooth)).filter((region) => {
    if (region.length < FEWEST_CELLS) return false;
    const { width, height, fill } = boundsOf(cells, region);
    const across = width >= height ? cells.width : 1;
    return (
      fill > 0.5 &&
      Math.min(width, height) < WIDEST_ROW &&
      [across, -across].every((way) => isWalled(cells, region, way))
    );
  });
  return withFeetOfWalls(cells, rows.flat());
}
