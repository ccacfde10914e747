export interface Cell {
  text: string;
  isHeader: boolean;
  /** From 0. */
  column: number;
  columnSpan: number;
}

export interface Paragraph {
  kind: 'paragraph';
  /** Line breaks, tabs and runs of spaces are kept. */
  text: string;
  /** How many lists and quotations it is inside. */
  depth?: number;
  /** A list item's bullet or number. */
  marker?: string;
}

export interface Table {
  kind: 'table';
  rows: Cell[][];
}

export interface Picture {
  kind: 'picture';
  base64: string;
  /** What stands for it in plain text, and in a PDF if it cannot be decoded. */
  text: string;
  /** In CSS pixels, where the page gave one. */
  width?: number;
}

/** A document's content without its styling. */
export type Block = { kind: 'heading'; level: number; text: string } | Paragraph | Table | Picture;

export const isListItem = (block?: Block): boolean =>
  block?.kind === 'paragraph' && block.marker !== undefined;

export function rowText(row: Cell[], separator: string): string {
  const gapBefore = (index: number) => separator.repeat(row[index].column - (row[index - 1]?.column ?? 0));
  return row.map((cell, index) => gapBefore(index) + cell.text.replace(/\n/g, ' ')).join('');
}

export function blockText(block: Block): string {
  if (block.kind === 'table') return block.rows.map((row) => rowText(row, '\t')).join('\n');
  if (block.kind !== 'paragraph' || !block.marker) return block.text;
  return `${'  '.repeat(Math.max(0, (block.depth ?? 1) - 1))}${block.marker} ${block.text}`;
}
