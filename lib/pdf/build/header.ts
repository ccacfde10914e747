import { printable } from '@/lib/pdf/text/characters';
import type { Typesetter } from '@/lib/pdf/text/typesetter';

import { HEADER_MARGIN, MARGIN } from './pageLayout';
import type { Sheet } from './sheet';

const STYLE = { size: 10, weight: 'regular' } as const;
/** Room for 60 of the widest characters, so that a header never wraps. */
const UNWRAPPED_WIDTH = 1300;
/** Printers can cut off a sheet's outer 12 pt, and stacked accents rise a point above their line. */
const TOP = 13;
const GAP_BELOW = 4;
const HEIGHT = HEADER_MARGIN - TOP - GAP_BELOW;

export const headerText = (header: string | null): string =>
  printable(header ?? '')
    .replace(/\s+/g, ' ')
    .trim();

/** Sets the header once, and returns what draws it: centred in the top margin, shrunk if it would not fit. */
export function setHeader(typesetter: Typesetter, text: string): (sheet: Sheet) => void {
  const [line] = typesetter.lines(text, STYLE, UNWRAPPED_WIDTH);
  const width = line.measure();
  return (sheet) => {
    const scale = Math.min(1, (sheet.size.width - 2 * MARGIN) / width, HEIGHT / line.height);
    line.draw(sheet, (sheet.size.width - width * scale) / 2, TOP, scale);
  };
}
