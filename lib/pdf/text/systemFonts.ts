import type { SkImage, SkParagraph, SkTypefaceFontProvider } from '@shopify/react-native-skia';

import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { encodeJpeg } from '@/lib/imaging/drawing/jpeg';
import { inDrawScope } from '@/lib/imaging/drawing/layer';
import { FontWeight, TextDirection } from '@/lib/imaging/drawing/skiaEnums';
import type { Box } from '@/lib/pdf/build/pageLayout';
import { JPEG_QUALITY } from '@/lib/pdf/options';
import { piecesOf } from '@/lib/text/pieces';

import type { LinePicture, SystemFonts, TextStyle } from './fontSource';

/** Pixels to the point: 216 dpi. */
const SCALE = 3;
/** Drawing one line paints its whole paragraph, so long paragraphs are laid out in pieces. */
const PIECE_LENGTH = 2000;
/** No font has this code point, so it shows what a missing character looks like. */
const UNASSIGNED = '\u0378';
const PROBE = { style: { size: 8, weight: 'regular' }, box: { x: 0, y: 0, width: 48, height: 48 } } as const;
const STARTS_RIGHT_TO_LEFT =
  /^[^A-Za-z\xc0-\u058f\u0900-\u1fff\u3040-\ud7ff]*?[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const FONT_WEIGHT = { regular: FontWeight.Normal, bold: FontWeight.Bold };

/** Skia shapes and wraps the text, falling back through the device's fonts, or through `provider`'s in Node. */
export function createSystemFonts(graphics: Graphics, provider?: SkTypefaceFontProvider): SystemFonts {
  const { skia } = graphics;
  let missingGlyph: { width: number; pixels: string } | undefined;

  function layOut(text: string, style: TextStyle, width: number, rightToLeft = false): SkParagraph {
    const paragraphStyle = { textDirection: rightToLeft ? TextDirection.RTL : TextDirection.LTR };
    // The native binding counts its arguments, so an undefined provider is not the same as none.
    const builder = provider
      ? skia.ParagraphBuilder.Make(paragraphStyle, provider)
      : skia.ParagraphBuilder.Make(paragraphStyle);
    builder.pushStyle({
      color: skia.Color('black'),
      fontSize: style.size * SCALE,
      fontStyle: { weight: FONT_WEIGHT[style.weight] },
    });
    const paragraph = builder.addText(text).build();
    paragraph.layout(width * SCALE);
    return paragraph;
  }

  function capture<Result>(paragraph: SkParagraph, box: Box, read: (image: SkImage) => Result): Result {
    return inDrawScope(graphics, ({ disposeLater }) => {
      const image = graphics.render(box, (canvas) => {
        canvas.drawColor(skia.Color('white'));
        paragraph.paint(canvas, -box.x, -box.y);
      });
      return read(disposeLater(image));
    });
  }

  /** Pixels are read only where the width does not already tell the character from a missing one. */
  function probe(character: string, widthOfMissing?: number) {
    const paragraph = layOut(character, PROBE.style, PROBE.box.width);
    const width = paragraph.getLongestLine();
    const isInDoubt = width === (widthOfMissing ?? width);
    const pixels = isInDoubt ? capture(paragraph, PROBE.box, (image) => image.encodeToBase64()) : '';
    paragraph.dispose();
    return { width, pixels };
  }

  function pictureOf(paragraph: SkParagraph, box: Box): LinePicture {
    const { x, width, height } = box;
    const bytes = capture(paragraph, box, (image) => encodeJpeg(image, JPEG_QUALITY.high));
    const image = { bytes, width, height, colorSpace: 'DeviceRGB' };
    return { image, indent: x / SCALE, width: width / SCALE, height: height / SCALE };
  }

  return {
    has(character) {
      missingGlyph ??= probe(UNASSIGNED);
      return probe(character, missingGlyph.width).pixels !== missingGlyph.pixels;
    },
    *drawLines(text, style, width) {
      const rightToLeft = STARTS_RIGHT_TO_LEFT.test(text);
      for (const piece of piecesOf(text.replace(/\t/g, '    '), PIECE_LENGTH)) {
        const paragraph = layOut(piece, style, width, rightToLeft);
        try {
          for (const line of paragraph.getLineMetrics()) {
            yield pictureOf(paragraph, {
              x: Math.floor(line.left) - 1,
              y: Math.floor(line.baseline - line.ascent),
              width: Math.ceil(line.width) + 3,
              height: Math.ceil(line.ascent + line.descent),
            });
          }
        } finally {
          paragraph.dispose();
        }
      }
    },
  };
}
