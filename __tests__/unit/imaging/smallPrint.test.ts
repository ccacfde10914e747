import { dirname, join } from 'node:path';

import type { SkImage } from '@shopify/react-native-skia';
import { createWorker, OEM, type Worker } from 'tesseract.js';

import { colourAt, renderPage as renderPdfPage, type RenderedPage } from '@/__tests__/support/pdfReaders';
import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { encodeJpeg } from '@/lib/imaging/drawing/jpeg';
import type { Crop } from '@/lib/imaging/edits';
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
let reader: Worker;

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
  const langPath = join(dirname(require.resolve('@tesseract.js-data/eng')), '4.0.0_best_int');
  reader = await createWorker('eng', OEM.LSTM_ONLY, { langPath, cacheMethod: 'none' });
});
afterAll(() => reader.terminate());

async function printed(filter: 'light' | 'color'): Promise<RenderedPage> {
  async function* pages() {
    yield renderPage(graphics, photo, crop, { filter, brightness: 0, contrast: 0 }, PAGE_QUALITY.high).jpeg;
  }
  const pdf = await buildScanPdf(pages(), { title: 'Lease', pageSize: 'A4', header: null }, nodeFonts);
  return renderPdfPage(pdf, { dpi: 300 });
}

/** The share of the printed words that OCR gives back exactly and in order. */
async function shareReadBack({ width, height, rgb }: RenderedPage): Promise<number> {
  const { data } = await reader.recognize(Buffer.concat([Buffer.from(`P6\n${width} ${height}\n255\n`), rgb]));
  const [expected, read] = [LINES.flat(), data.text.split(/\s+/)];
  let common = Array(read.length + 1).fill(0);
  for (const word of expected) {
    const next = [0];
    read.forEach((found, i) => next.push(found === word ? common[i] + 1 : Math.max(common[i + 1], next[i])));
    common = next;
  }
  return common[read.length] / expected.length;
}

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

  test('is read back from the Colour PDF, whose paper is white and whose signature is blue', async () => {
    const page = await printed('color');
    expect(await shareReadBack(page)).toBeGreaterThanOrEqual(0.95);
    expect(coloursBetween(page, 0.5, 0.75).filter((colour) => Math.min(...colour) < 245)).toEqual([]);
    const signature = coloursBetween(page, 0.78, 0.92).filter(([red]) => red < 100);
    expect(signature.length).toBeGreaterThan(500);
    const blue = signature.filter(([red, green, level]) => level > Math.max(red, green) + 60);
    expect(blue.length / signature.length).toBeGreaterThan(0.95);
  });
});
