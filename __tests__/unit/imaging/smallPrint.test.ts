import type { SkImage } from '@shopify/react-native-skia';

import { colourAt, renderPage as renderPdfPage, type RenderedPage } from '@/__tests__/support/pdfReaders';
import { readByOcr, shareOfWords } from '@/__tests__/support/readingBack';
import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { encodeJpeg } from '@/lib/imaging/drawing/jpeg';
import type { Crop, Filter } from '@/lib/imaging/edits';
import { importPhoto } from '@/lib/imaging/import/photo';
import { renderPage } from '@/lib/imaging/page';
import { buildScanPdf } from '@/lib/pdf/build/scanPdf';
import { PAGE_QUALITY } from '@/lib/pdf/options';
import { seededRandom } from '@/scripts/scenes/random';
import { drawScene } from '@/scripts/scenes/scene';
import { nodeFonts } from '@/scripts/support/nodeFonts';
import { loadGraphics } from '@/scripts/support/nodeGraphics';

const VOCABULARY =
  `the tenant shall keep every room in good order and return all keys before noon on final day
  rent is due monthly by bank transfer with water heating repairs notice deposit garden quiet hours 2027 450`.split(
    /\s+/,
  );
const random = seededRandom(5);
const LINES = Array.from({ length: 24 }, () => Array.from({ length: 18 }, () => random.pick(VOCABULARY)));

let graphics: Graphics;
let photo: SkImage;
let crop: Crop;

beforeAll(async () => {
  graphics = await loadGraphics();
  const { image, corners } = drawScene(graphics, {
    size: { width: 3024, height: 4032 },
    camera: { tilt: 15, spin: 4, fill: 0.88 },
    paper: { lines: LINES.map((words) => words.join(' ')), textSize: 8, signature: '#1F3FAE' },
    // Over the left of the page, signature included. Its edge is half a millimetre wide and crosses every line.
    shadows: [{ depth: 0.6, softness: 0.0012, direction: 170, offset: 0 }],
    noise: 8,
  });
  photo = (await importPhoto(graphics, encodeJpeg(image, 90), 'lease.jpg')).image;
  crop = { corners, rotation: 0, focalLength: null };
});

function printed(filter: Filter): Promise<Uint8Array> {
  async function* pages() {
    yield renderPage(graphics, photo, crop, { filter, brightness: 0, contrast: 0 }, PAGE_QUALITY.high).jpeg;
  }
  return buildScanPdf(pages(), { title: 'Lease', pageSize: 'A4', header: null }, nodeFonts);
}

const shareReadBack = async (pdf: Uint8Array) => shareOfWords(LINES.flat(), await readByOcr(pdf, 300));

function coloursBetween(page: RenderedPage, top: number, bottom: number): number[][] {
  const colours = [];
  for (let y = top * page.height; y < bottom * page.height; y += 3) {
    for (let x = 0; x < page.width; x += 3) colours.push(colourAt(page, x, y));
  }
  return colours;
}

describe('8 pt print under a hard shadow, in a 12 MP photo', () => {
  test('is read back from the Light PDF', async () => {
    expect(await shareReadBack(await printed('light'))).toBeGreaterThanOrEqual(0.95);
  });

  test.each(['auto', 'color'] as const)(
    'is read back in %s, on white and with a blue signature',
    async (filter) => {
      const pdf = await printed(filter);
      expect(await shareReadBack(pdf)).toBeGreaterThanOrEqual(0.95);
      const page = renderPdfPage(pdf, { dpi: 300 });
      expect(coloursBetween(page, 0.5, 0.75).filter((colour) => Math.min(...colour) < 245)).toEqual([]);
      const signature = coloursBetween(page, 0.78, 0.92).filter(([red]) => red < 100);
      expect(signature.length).toBeGreaterThan(500);
      const blue = signature.filter(([red, green, level]) => level > Math.max(red, green) + 60);
      expect(blue.length / signature.length).toBeGreaterThan(0.95);
    },
  );
});
