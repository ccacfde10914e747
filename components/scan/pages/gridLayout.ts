import type { Size } from '@/lib/imaging/geometry';
import { GUTTER, SPACE } from '@/lib/theme/metrics';

export const TILE_RATIO = 0.8;
export const TILE_GAP = SPACE.m;
/** Three to a row on any phone, and wide enough to tell one page of print from the next. */
const LEAST_COLUMNS = 3;
const LEAST_TILE_WIDTH = 104;

export const columnsIn = (width: number) =>
  Math.max(LEAST_COLUMNS, Math.floor((width - 2 * GUTTER + TILE_GAP) / (LEAST_TILE_WIDTH + TILE_GAP)));

/** From the top of one row to the top of the next. */
function rowPitch(width: number): number {
  const columns = columnsIn(width);
  return (width - 2 * GUTTER - (columns - 1) * TILE_GAP) / columns / TILE_RATIO + TILE_GAP;
}

/** The scroll offset nearest to `offset` at which the whole of a tile shows. */
export function offsetToShow({ width, height }: Size, index: number, offset: number): number {
  const atTop = Math.floor(index / columnsIn(width)) * rowPitch(width);
  const atBottom = atTop + rowPitch(width) - TILE_GAP + 2 * GUTTER - height;
  return Math.min(atTop, Math.max(offset, atBottom));
}

export function tilesInView({ width, height }: Size, offset: number) {
  const rowAt = (y: number) => Math.floor((y - GUTTER) / rowPitch(width));
  return {
    first: rowAt(offset) * columnsIn(width),
    last: (rowAt(offset + height) + 1) * columnsIn(width) - 1,
  };
}
