import type { Point, Size } from '@/lib/imaging/geometry';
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
  const scale = Math.min(1, LONGEST_FITTED_EDGE / Math.max(image.width, image.height));
  const fit = (pixels: number) => Math.max(SHORTEST_FITTED_EDGE, pixels * scale);
  return { width: fit(image.width), height: fit(image.height) };
}

export function scaleToFit(content: Size, room: Size, maxScale = Infinity): Size {
  const scale = Math.min(maxScale, room.width / content.width, room.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}

export function centreInsideMargins(page: Size, image: Size): Box {
  const size = scaleToFit(image, { width: page.width - 2 * MARGIN, height: page.height - 2 * MARGIN });
  return { x: (page.width - size.width) / 2, y: (page.height - size.height) / 2, ...size };
}
