import { readFileSync } from 'node:fs';

import { countInk, readImages, readText, renderPage } from '@/__tests__/support/pdfReaders';
import { createSystemFonts } from '@/lib/pdf/text/systemFonts';
import { buildTextPdf } from '@/lib/pdf/text/textPdf';
import { nodeFonts } from '@/scripts/support/nodeFonts';
import { loadGraphics } from '@/scripts/support/nodeGraphics';

// Node has no system fonts. The icon font stands in for one: it has characters that Inter lacks.
const OTHER_FONT =
  '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf';
const OTHER_SCRIPT = '\u{F0214}';

async function pdfOf(text) {
  const graphics = await loadGraphics();
  const { skia } = graphics;
  const provider = skia.TypefaceFontProvider.Make();
  const face = skia.Typeface.MakeFreeTypeFaceFromData(
    skia.Data.fromBytes(readFileSync(require.resolve(OTHER_FONT))),
  );
  // The family that CanvasKit falls back to.
  provider.registerFont(face, 'sans-serif');
  const fonts = { ...nodeFonts, system: createSystemFonts(graphics, provider) };
  const options = { title: 'Other', pageSize: 'A4', header: null };
  return (await buildTextPdf(graphics, [{ kind: 'paragraph', text }], options, fonts, {})).pdf;
}

test('a line that only a system font can draw is wrapped and placed as pictures, and the rest stays text', async () => {
  const pdf = await pdfOf(`Before\n${OTHER_SCRIPT.repeat(70)}\nAfter`);
  expect(readText(pdf)).toMatch(/Before[^]*After/);
  expect(readImages(pdf)).toHaveLength(2);
  expect(countInk(renderPage(pdf))).toBeGreaterThan(70 * 30);
});

test('a character that no font has is named', async () => {
  await expect(pdfOf(`${OTHER_SCRIPT} 漢`)).rejects.toThrow(/draw [^\u{F0214}]*漢/u);
});
