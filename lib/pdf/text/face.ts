import type { PDFFont } from 'pdf-lib';

import type { Writer } from '@/lib/pdf/build/writer';

import { isInkless, REPLACEMENT } from './characters';
import { embedReplacementMark, MARK_CODE, MARK_WIDTH } from './replacementMark';

const TAB = 9;
const SPACE = 32;
/** In ems: half an inch in body text. */
const TAB_STOP = 3.3;

const nextTabStop = (x: number) => (Math.floor(x / TAB_STOP + 0.05) + 1) * TAB_STOP;
const escapeString = (bytes: string) =>
  bytes
    .replace(/[()\\]/g, '\\$&')
    .replace(/\r/g, '\\r')
    .replace(/\n/g, '\\n');

/**
 * Measures, wraps and encodes text in one font, in ems. pdf-lib is asked once for each character,
 * since it would shape every word afresh, far too slowly for a long text.
 */
export class Face {
  private readonly widths = new Float32Array(0x10000).fill(-1);
  private readonly codes = new Map<number, string>();
  private readonly select: string;
  private readonly asciiIsItsOwnCode: boolean;

  constructor(
    private readonly writer: Writer,
    private readonly font: PDFFont,
  ) {
    this.select = writer.addFont(font.ref);
    this.asciiIsItsOwnCode = font.name.startsWith('Helvetica');
  }

  measure(line: string): number {
    let x = 0;
    for (let index = 0; index < line.length; index++) {
      const unit = line.charCodeAt(index);
      x = unit === TAB ? nextTabStop(x) : x + (this.widths[unit] < 0 ? this.learn(unit) : this.widths[unit]);
    }
    return x;
  }

  /** Where the line that begins at `start` ends: after a word, or inside one that is wider than the line. */
  lineEnd(paragraph: string, start: number, width: number): number {
    const { widths } = this;
    const { length } = paragraph;
    let x = 0;
    let wordStart = start;
    for (let index = start; index < length; index++) {
      const unit = paragraph.charCodeAt(index);
      if (unit === TAB) x = nextTabStop(x);
      else x += widths[unit] < 0 ? this.learn(unit) : widths[unit];
      if (unit <= SPACE) wordStart = index + 1;
      else if (x > width && index > start) return wordStart > start ? wordStart : index;
    }
    return length;
  }

  /** The operators that draw a line that has been measured or wrapped. */
  show(line: string): string {
    if (!line.includes('\t')) return `${this.select}(${this.encode(line)})Tj`;
    let x = 0;
    const columns = line.split('\t').map((column) => {
      const step = nextTabStop(x + this.measure(column)) - x;
      x += step;
      return `(${this.encode(column)})Tj ${step.toFixed(1)} 0 Td`;
    });
    return this.select + columns.join('');
  }

  private encode(text: string): string {
    const needsCode = this.asciiIsItsOwnCode ? /[^ -'*-[\]-~]/g : /[^]/g;
    return text.replace(needsCode, (character) => this.codes.get(character.charCodeAt(0)) ?? '');
  }

  private learn(unit: number): number {
    const { code, width } = this.glyphFor(String.fromCharCode(unit));
    this.codes.set(unit, code);
    this.widths[unit] = width;
    return width;
  }

  private glyphFor(character: string): { code: string; width: number } {
    if (isInkless(character)) return { code: '', width: 0 };
    if (character === REPLACEMENT) {
      const selectMark = this.writer.addFont(embedReplacementMark(this.writer.document.context));
      return { code: `)Tj${selectMark}(${MARK_CODE})Tj${this.select}(`, width: MARK_WIDTH };
    }
    const code = escapeString(String.fromCharCode(...this.font.encodeText(character).asBytes()));
    return { code, width: this.font.widthOfTextAtSize(character, 1) };
  }
}
