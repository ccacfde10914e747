import { MAX_PAGE_EDGE } from '@/lib/imaging/flatten/flatten';

export interface PageQuality {
  jpegQuality: number;
  /** The longest edge of a page that is shaped like a sheet, in pixels. */
  maxEdge: number;
}

/** A page more slender than A4 may be longer, up to as many pixels, or a receipt's print would be too small to read. */
export function longestEdgeAt({ maxEdge }: PageQuality, aspect: number): number {
  const slenderness = Math.max(aspect, 1 / aspect) / Math.SQRT2;
  return Math.min(MAX_PAGE_EDGE, maxEdge * Math.sqrt(Math.max(1, slenderness)));
}
