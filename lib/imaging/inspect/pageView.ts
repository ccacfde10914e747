import type { Size } from '@/lib/imaging/geometry';

// A view is the page flattened to a square, whatever its shape, with a margin of what lies around it.

/** A pixel is about 1 mm of A4, which shows words and the gaps between them. */
export const PAGE_EDGE = 256;
export const MARGIN = 16;
export const VIEW_EDGE = PAGE_EDGE + 2 * MARGIN;

export const square = (edge: number): Size => ({ width: edge, height: edge });
