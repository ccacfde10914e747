import { fitInside, type Point, type Size } from '@/lib/imaging/geometry';
import type { PageSize } from '@/lib/pdf/options';

/** In points, measured from the top left of the page. */
export type Box = Point & Size;

export const POINTS_PER_INCH = 72;
export const MARGIN = 24;

export const PAPER: Record<Exclude<PageSize, 'Fit'>, Size> = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
  Legal: { width: 612, height: 1008 },
};

const LONGEST_FITTED_EDGE = 842;
// Any smaller, and the margins would leave no room for the image.
const SHORTEST_FITTED_EDGE = 3 * MARGIN;

export function pageSizeFor(pageSize: PageSize, image: Size): Size {
  if (pageSize !== 'Fit') return PAPER[pageSize];
  const { width, height } = fitInside(image, { width: LONGEST_FITTED_EDGE, height: LONGEST_FITTED_EDGE }, 1);
  return { width: Math.max(SHORTEST_FITTED_EDGE, width), height: Math.max(SHORTEST_FITTED_EDGE, height) };
}

export function centreInsideMargins(page: Size, image: Size): Box {
  const size = fitInside(image, { width: page.width - 2 * MARGIN, height: page.height - 2 * MARGIN });
  return { x: (page.width - size.width) / 2, y: (page.height - size.height) / 2, ...size };
}
