import { printable } from '@/lib/pdf/text/characters';
import type { Typesetter } from '@/lib/pdf/text/typesetter';

import { MARGIN } from './pageLayout';
import type { Sheet } from './sheet';

const STYLE = { size: 10, weight: 'regular' } as const;
/** Room for 60 of the widest characters, so that a header never wraps. */
const UNWRAPPED_WIDTH = 1300;

export const headerText = (header: string | null): string =>
  printable(header ?? '')
    .replace(/\s+/g, ' ')
    .trim();

/** Sets the header once, and returns what draws it: centred in the top margin, shrunk if it would not fit. */
export function setHeader(typesetter: Typesetter, text: string): (sheet: Sheet) => void {
  const [line] = typesetter.lines(text, STYLE, UNWRAPPED_WIDTH);
  const width = line.measure();
  return (sheet) => {
    const scale = Math.min(1, (sheet.size.width - 2 * MARGIN) / width, MARGIN / line.height);
    line.draw(sheet, (sheet.size.width - width * scale) / 2, (MARGIN - line.height * scale) / 2, scale);
  };
}
