import { fitInside, type Point, type Size } from '@/lib/imaging/geometry';
import type { PageSize, SheetOptions } from '@/lib/pdf/options';

/** In points, measured from the top left of the page. */
export type Box = Point & Size;

export const POINTS_PER_INCH = 72;
export const MARGIN = 24;
/** The top margin of a sheet that has a header, which is drawn inside it. */
export const HEADER_MARGIN = 32;

export const PAPER: Record<Exclude<PageSize, 'Fit'>, Size> = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
  Legal: { width: 612, height: 1008 },
};

const LONGEST_FITTED_EDGE = 842;
// Any smaller, and the margins would leave no room for the image.
const SHORTEST_FITTED_EDGE = 3 * MARGIN;

/** A sheet of the image's own shape, with `extraHeight` added. */
function fittedSheet(image: Size, extraHeight: number): Size {
  const largest = { width: LONGEST_FITTED_EDGE, height: LONGEST_FITTED_EDGE - extraHeight };
  const { width, height } = fitInside(image, largest, 1);
  return {
    width: Math.max(SHORTEST_FITTED_EDGE, width),
    height: Math.max(SHORTEST_FITTED_EDGE, height + extraHeight),
  };
}

const turned = ({ width, height }: Size): Size => ({ width: height, height: width });

/** The sheet for an image, and the image's place on it: as large as fits, centred inside the margins. */
export function layOutImage(
  image: Size,
  { pageSize, fillPage, staysUpright }: SheetOptions,
  hasHeader: boolean,
): { sheet: Size; box: Box } {
  const margin = fillPage ? 0 : MARGIN;
  const top = hasHeader ? HEADER_MARGIN : margin;
  let sheet: Size;
  if (pageSize === 'Fit') sheet = fittedSheet(image, fillPage ? top : 0);
  else sheet = image.width > image.height && !staysUpright ? turned(PAPER[pageSize]) : PAPER[pageSize];
  const room = { width: sheet.width - 2 * margin, height: sheet.height - top - margin };
  const size = fitInside(image, room);
  return {
    sheet,
    box: { x: (sheet.width - size.width) / 2, y: top + (room.height - size.height) / 2, ...size },
  };
}
