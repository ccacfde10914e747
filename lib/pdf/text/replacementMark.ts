import type { PDFContext, PDFRef } from 'pdf-lib';

/** In ems. */
export const MARK_WIDTH = 0.9;
export const MARK_CODE = '!';

const DIAMOND = '450 780 m 880 350 l 450 -80 l 20 350 l h';
const HOOK =
  '300 440 m 300 630 600 630 600 450 c 600 340 490 350 490 250 c 410 250 l ' +
  '410 380 515 380 515 450 c 515 525 385 525 385 440 c h';
const DOT = '405 100 90 90 re';

const TO_UNICODE = `/CIDInit /ProcSet findresource begin 12 dict begin begincmap
/CMapName /Replacement def /CMapType 2 def
1 begincodespacerange <00> <FF> endcodespacerange
1 beginbfchar <21> <FFFD> endbfchar
endcmap CMapName currentdict /CMap defineresource pop end end`;

/** A font of one glyph, U+FFFD, which stands for undecodable bytes and which Helvetica and Inter both lack. */
export function embedReplacementMark(context: PDFContext): PDFRef {
  const code = MARK_CODE.charCodeAt(0);
  const advance = MARK_WIDTH * 1000;
  const bounds = [20, -80, 880, 780];
  const outline = `${advance} 0 ${bounds.join(' ')} d1 ${DIAMOND} ${HOOK} ${DOT} f*`;
  return context.register(
    context.obj({
      Type: 'Font',
      Subtype: 'Type3',
      FontBBox: bounds,
      FontMatrix: [0.001, 0, 0, 0.001, 0, 0],
      CharProcs: { uniFFFD: context.register(context.stream(outline)) },
      Encoding: { Type: 'Encoding', Differences: [code, 'uniFFFD'] },
      FirstChar: code,
      LastChar: code,
      Widths: [advance],
      ToUnicode: context.register(context.stream(TO_UNICODE)),
    }),
  );
}
