import { blockText, type Block, type Cell } from './blocks';
import { wholeNumber } from './listMarkers';
import type { Attributes } from './walkHtml';

const MAX_COLUMN_SPAN = 50;

type DraftCell = Omit<Cell, 'text'> & { blocks: Block[] };

/** Collects the cells of one `table`. */
export class HtmlTable {
  private readonly rows: DraftCell[][] = [];
  /** For each column, the first row that no cell from above reaches into. */
  private readonly freeFromRow: number[] = [];
  private column = 0;

  startRow(): void {
    this.rows.push([]);
    this.column = 0;
  }

  /** Returns where the cell's content goes. */
  startCell(isHeader: boolean, { colspan, rowspan }: Attributes): Block[] {
    if (this.rows.length === 0) this.startRow();
    const row = this.rows.length - 1;
    while (this.column < MAX_COLUMN_SPAN && this.freeFromRow[this.column] > row) this.column++;
    const columnSpan = Math.min(MAX_COLUMN_SPAN, Math.max(1, wholeNumber(colspan, 1)));
    const cell: DraftCell = { isHeader, column: this.column, columnSpan, blocks: [] };
    const endRow = row + wholeNumber(rowspan, 1);
    for (let step = 0; step < columnSpan; step++) this.freeFromRow[this.column++] = endRow;
    this.rows[row].push(cell);
    return cell.blocks;
  }

  /** A table of data, or the content of its cells in turn if it only lays out the page, as in most email. */
  finish(): Block[] {
    const holdsMoreThanText = (cell: DraftCell) => cell.blocks.some((block) => block.kind !== 'paragraph');
    const rows = this.rows.filter((row) => row.some((cell) => cell.blocks.length > 0));
    if (rows.every((row) => row.length === 1) || rows.some((row) => row.some(holdsMoreThanText))) {
      return rows.flatMap((row) => row.flatMap((cell) => cell.blocks));
    }
    const toCell = ({ blocks, isHeader, column, columnSpan }: DraftCell): Cell => ({
      text: blocks.map(blockText).join('\n'),
      isHeader,
      column,
      columnSpan,
    });
    return [{ kind: 'table', rows: rows.map((row) => row.map(toCell)) }];
  }
}
