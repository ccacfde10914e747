import { MARGIN } from '@/lib/pdf/build/pageLayout';
import type { Paragraph } from '@/lib/text/blocks';

import type { Flow } from './flow';
import type { TextStyle } from './fontSource';
import { LINE_SPACING, type Typesetter } from './typesetter';

/** Layout that pauses after each line, so that its caller can let the screen draw. */
export type Steps = Generator<void>;

const BODY: TextStyle = { size: 11, weight: 'regular' };
const HEADING_SIZES = [20, 16, 13];
const INDENT = 22;
const MARKER_GAP = 5;

export function* setHeading(flow: Flow, typesetter: Typesetter, level: number, text: string): Steps {
  const style: TextStyle = { size: HEADING_SIZES[level - 1] ?? BODY.size, weight: 'bold' };
  flow.skip(style.size / 2);
  // A heading is never the last thing on its page.
  flow.need((style.size + 3 * BODY.size) * LINE_SPACING);
  for (const line of typesetter.lines(text, style, flow.room.width)) {
    const top = flow.take(line.height);
    line.draw(flow.sheet, MARGIN + line.indent, top);
    yield;
  }
}

export function* setParagraph(
  flow: Flow,
  typesetter: Typesetter,
  { text, depth = 0, marker }: Paragraph,
): Steps {
  let [markerLine] = marker ? typesetter.lines(marker, BODY, flow.room.width) : [null];
  const markerRoom = markerLine ? markerLine.measure() + MARKER_GAP : 0;
  const indent = Math.max(depth * INDENT, markerRoom);
  for (const line of typesetter.lines(text, BODY, flow.room.width - indent)) {
    const top = flow.take(line.height);
    markerLine?.draw(flow.sheet, MARGIN + indent - markerRoom, top);
    markerLine = null;
    line.draw(flow.sheet, MARGIN + indent + line.indent, top);
    yield;
  }
}
