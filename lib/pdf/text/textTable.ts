import { MARGIN } from '@/lib/pdf/build/pageLayout';
import { rowText, type Cell } from '@/lib/text/blocks';

import type { Flow } from './flow';
import type { TextStyle } from './fontSource';
import { setParagraph, type Steps } from './textBlocks';
import type { Line, Typesetter } from './typesetter';

const SIZES = { largest: 10, smallest: 6 };
/** Type shrinks until the average column is this many ems wide. */
const COLUMN_EMS = 6;
/** Wider tables are written a row to a paragraph. */
const MAX_COLUMNS = 20;
/** A row of no more lines than this is not split between pages. */
const UNBROKEN_LINES = 8;

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** Narrow columns get what they ask for, and the others share the rest equally. */
function shareOut(wanted: number[], room: number): number[] {
  let left = room;
  for (const [index, narrowest] of [...wanted].sort((a, b) => a - b).entries()) {
    const share = left / (wanted.length - index);
    if (narrowest > share) return wanted.map((width) => Math.min(width, share));
    left -= narrowest;
  }
  return wanted;
}

export function* setTable(flow: Flow, typesetter: Typesetter, rows: Cell[][]): Steps {
  const columns = rows.reduce((most, row) => Math.max(most, row[row.length - 1].column + 1), 0);
  if (columns > MAX_COLUMNS) {
    for (const row of rows) {
      yield* setParagraph(flow, typesetter, { kind: 'paragraph', text: rowText(row, ' | ') });
      flow.rule(flow.room.width, SIZES.smallest / 2);
    }
    return;
  }

  const size = Math.max(SIZES.smallest, Math.min(SIZES.largest, flow.room.width / columns / COLUMN_EMS));
  const styleOf = (cell: Cell): TextStyle => ({ size, weight: cell.isHeader ? 'bold' : 'regular' });
  const gutter = size;
  const wanted = Array<number>(columns).fill(2 * gutter);
  for (const row of rows) {
    for (const cell of row) {
      const span = Math.min(cell.columnSpan, columns - cell.column);
      const share = (typesetter.measure(cell.text, styleOf(cell)) + gutter + 1) / span;
      for (let column = cell.column; column < cell.column + span; column++)
        wanted[column] = Math.max(wanted[column], share);
    }
    yield;
  }
  const widths = shareOut(wanted, flow.room.width + gutter);
  const edges = Array.from({ length: columns + 1 }, (_, column) => MARGIN + sum(widths.slice(0, column)));

  for (const row of rows) {
    const cells: Line[][] = [];
    for (const cell of row) {
      const width = edges[Math.min(columns, cell.column + cell.columnSpan)] - edges[cell.column] - gutter;
      const lines: Line[] = [];
      for (const line of typesetter.lines(cell.text, styleOf(cell), width)) {
        lines.push(line);
        yield;
      }
      cells.push(lines);
    }
    const heights = Array.from({ length: Math.max(...cells.map((lines) => lines.length)) }, (_, index) =>
      Math.max(...cells.map((lines) => lines[index]?.height ?? 0)),
    );
    if (heights.length <= UNBROKEN_LINES) flow.need(sum(heights));
    for (const [index, height] of heights.entries()) {
      const top = flow.take(height);
      cells.forEach((lines, cell) =>
        lines[index]?.draw(flow.sheet, edges[row[cell].column] + lines[index].indent, top),
      );
      yield;
    }
    flow.rule(sum(widths) - gutter, size / 4);
  }
}
