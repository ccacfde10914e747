import type { Size } from '@/lib/imaging/geometry';
import type { Jpeg } from '@/lib/pdf/build/jpegHeader';

export type Weight = 'regular' | 'bold';

export interface TextStyle {
  /** In points. */
  size: number;
  weight: Weight;
}

/** One line of text as a picture. Lengths are in points. */
export interface LinePicture extends Size {
  image: Jpeg;
  /** From the left edge of the column: right-to-left lines end at its right edge. */
  indent: number;
}

/** The device's own fonts, for the scripts that Inter lacks. */
export interface SystemFonts {
  has(character: string): boolean;
  drawLines(paragraph: string, style: TextStyle, width: number): Iterable<LinePicture>;
}

/** Asked only for text that Helvetica cannot encode. */
export interface FontSource {
  loadInter(weight: Weight): Promise<Uint8Array>;
  system?: SystemFonts;
}
