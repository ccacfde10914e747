import type { Size } from '@/lib/imaging/geometry';
import { GUTTER, SPACE } from '@/lib/theme/metrics';

export const TILE_RATIO = 0.8;
export const TILE_GAP = SPACE.m;
/** Three to a row on any phone, and wide enough to tell one page of print from the next. */
const LEAST_COLUMNS = 3;
const LEAST_TILE_WIDTH = 104;

export const columnsIn = (width: number) =>
  Math.max(LEAST_COLUMNS, Math.floor((width - 2 * GUTTER + TILE_GAP) / (LEAST_TILE_WIDTH + TILE_GAP)));

/** The scroll offset nearest to `offset` at which the whole of a tile shows. */
export function offsetToShow(view: Size, index: number, offset: number): number {
  const columns = columnsIn(view.width);
  const height = (view.width - 2 * GUTTER - (columns - 1) * TILE_GAP) / columns / TILE_RATIO;
  const atTop = Math.floor(index / columns) * (height + TILE_GAP);
  return Math.min(atTop, Math.max(offset, atTop + height + 2 * GUTTER - view.height));
}
