import fontkit from '@pdf-lib/fontkit';
import type { PDFDocument, PDFFont } from 'pdf-lib';

interface SubsetInternals {
  loca: { version?: number };
  _addGlyph(id: number): number;
}

/**
 * fontkit halves a small subset's glyph offsets to store them in 16 bits. Inter's glyphs have odd lengths,
 * so most would come out invisible: keep the offsets whole.
 */
function keepWholeOffsets(subset: SubsetInternals): void {
  const addGlyph = subset._addGlyph.bind(subset);
  subset._addGlyph = (id) => {
    subset.loca.version = 1;
    return addGlyph(id);
  };
}

export interface InterFile {
  has(character: string): boolean;
  /** Only the glyphs that get used are stored. */
  embedIn(document: PDFDocument): Promise<PDFFont>;
}

export function readInter(bytes: Uint8Array): InterFile {
  const font = fontkit.create(bytes);
  const subset = font.createSubset();
  keepWholeOffsets(subset as unknown as SubsetInternals);
  font.createSubset = () => subset;
  return {
    has: (character) => character.length === 1 && font.hasGlyphForCodePoint(character.charCodeAt(0)),
    embedIn(document) {
      document.registerFontkit({ create: () => font });
      return document.embedFont(bytes, { subset: true });
    },
  };
}
