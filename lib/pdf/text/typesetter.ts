import { StandardFonts } from 'pdf-lib';

import { UserError } from '@/lib/errors';
import { say } from '@/lib/i18n';
import type { Sheet } from '@/lib/pdf/build/sheet';
import type { Writer } from '@/lib/pdf/build/writer';

import { charactersBeyondHelvetica } from './characters';
import { Face } from './face';
import type { FontSource, LinePicture, SystemFonts, TextStyle, Weight } from './fontSource';

export const LINE_SPACING = 1.4;
/** From the top of a line, in ems. */
const BASELINE = 1.05;
/** About 100 pages and 100 MB. */
const MAX_PICTURE_LINES = 5000;
const CHARACTERS_NAMED = 5;
const HELVETICA = { regular: StandardFonts.Helvetica, bold: StandardFonts.HelveticaBold };

export interface Line {
  height: number;
  /** From the left edge of the column. */
  indent: number;
  measure(): number;
  draw(sheet: Sheet, x: number, top: number, scale?: number): void;
}

function nameCharacters(characters: string[]): string {
  const code = (character: string) => character.codePointAt(0)?.toString(16).toUpperCase().padStart(4, '0');
  const named = characters
    .slice(0, CHARACTERS_NAMED)
    .map((character) => `“${character}” (U+${code(character)})`);
  const count = characters.length - named.length;
  return count > 0 ? say('pdf.moreCharacters', { characters: named.join(', '), count }) : named.join(', ');
}

/** Turns printable text into lines: in Helvetica if that covers the document, else in Inter, else as pictures. */
export class Typesetter {
  /** For progress. */
  charactersSet = 0;
  private pictureLines = 0;

  private constructor(
    private readonly writer: Writer,
    private readonly faces: Record<Weight, Face>,
    private readonly beyondInter: Set<string>,
    private readonly system?: SystemFonts,
  ) {}

  /** `unusual` holds every character beyond Helvetica that will be set. Throws if one has no font. */
  static async open(
    writer: Writer,
    fonts: FontSource,
    unusual: Set<string>,
    withBold: boolean,
  ): Promise<Typesetter> {
    const loadInter = async (weight: Weight) =>
      (await import('./inter')).readInter(await fonts.loadInter(weight));
    const inter = unusual.size > 0 ? await loadInter('regular') : null;
    const beyondInter = [...unusual].filter((character) => !inter?.has(character));
    const missing = beyondInter.filter((character) => !fonts.system?.has(character));
    if (missing.length > 0) {
      throw new UserError(say('pdf.missingCharacters', { characters: nameCharacters(missing) }));
    }

    const openFace = async (weight: Weight) => {
      if (!inter || beyondInter.length === unusual.size) {
        return new Face(writer, writer.document.embedStandardFont(HELVETICA[weight]));
      }
      const file = weight === 'regular' ? inter : await loadInter(weight);
      return new Face(writer, await file.embedIn(writer.document));
    };
    const regular = await openFace('regular');
    const bold = withBold ? await openFace('bold') : regular;
    return new Typesetter(writer, { regular, bold }, new Set(beyondInter), fonts.system);
  }

  /** The lines of `text`, wrapped to `width`, set only as they are asked for. */
  *lines(text: string, style: TextStyle, width: number): Generator<Line> {
    const face = this.faces[style.weight];
    for (let start = 0; start <= text.length;) {
      const lineBreak = text.indexOf('\n', start);
      const paragraph = text.slice(start, lineBreak < 0 ? text.length : lineBreak);
      start += paragraph.length + 1;
      if (this.system && this.needsPictures(paragraph)) {
        for (const picture of this.system.drawLines(paragraph, style, width))
          yield this.pictureLine(picture, style);
        this.charactersSet += paragraph.length;
        continue;
      }
      let from = 0;
      do {
        const to = face.lineEnd(paragraph, from, width / style.size);
        yield textLine(face, paragraph.slice(from, to).trimEnd(), style.size);
        this.charactersSet += to - from;
        from = to;
      } while (from < paragraph.length);
    }
  }

  /** The width of the longest line before wrapping. Pictures are taken to be an em to a character. */
  measure(text: string, { size, weight }: TextStyle): number {
    const ems = (line: string) => (this.needsPictures(line) ? line.length : this.faces[weight].measure(line));
    return size * text.split('\n').reduce((widest, line) => Math.max(widest, ems(line)), 0);
  }

  private needsPictures(paragraph: string): boolean {
    const { beyondInter } = this;
    return (
      beyondInter.size > 0 &&
      charactersBeyondHelvetica(paragraph).some((character) => beyondInter.has(character))
    );
  }

  private pictureLine(picture: LinePicture, style: TextStyle): Line {
    if (++this.pictureLines > MAX_PICTURE_LINES) {
      throw new UserError(say('pdf.tooManyPictureLines', { limit: MAX_PICTURE_LINES.toLocaleString('en') }));
    }
    const ref = this.writer.addJpeg(picture.image);
    const height = Math.max(picture.height, style.size * LINE_SPACING);
    return {
      height,
      indent: picture.indent,
      measure: () => picture.width,
      draw: (sheet, x, top, scale = 1) =>
        sheet.drawImage(ref, {
          x,
          y: top + (scale * (height - picture.height)) / 2,
          width: picture.width * scale,
          height: picture.height * scale,
        }),
    };
  }
}

function textLine(face: Face, text: string, size: number): Line {
  return {
    height: size * LINE_SPACING,
    indent: 0,
    measure: () => face.measure(text) * size,
    draw(sheet, x, top, scale = 1) {
      if (text) sheet.drawText(face.show(text), size * scale, x, top + size * scale * BASELINE);
    },
  };
}
