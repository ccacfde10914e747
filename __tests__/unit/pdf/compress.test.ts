import { checkStructure, readImages, readText, rewriteWithQpdf } from '@/__tests__/support/pdfReaders';
import { decodePixels, meanDifference, paintPicture } from '@/__tests__/support/pictures';
import { pdfOfFile, scanPdf } from '@/__tests__/support/samplePdfs';
import { sampleJpeg } from '@/__tests__/support/samplePhotos';
import { Cancelled } from '@/lib/errors';
import { encodeJpeg, reencodeJpeg } from '@/lib/imaging/drawing/jpeg';
import { drawToImage, imageLayer, inDrawScope } from '@/lib/imaging/drawing/layer';
import { scaleToEdge } from '@/lib/imaging/geometry';
import { decodeImage } from '@/lib/imaging/import/decode';
import { shrinkPdfImages, estimateCompressedSize } from '@/lib/pdf/edit/compress';
import { pageJpeg } from '@/lib/pdf/edit/inspect';
import { JPEG_QUALITY } from '@/lib/pdf/options';
import { seededRandom } from '@/scripts/scenes/random';
import { loadGraphics } from '@/scripts/support/nodeGraphics';

let graphics;
beforeAll(async () => (graphics = await loadGraphics()));

test.each([
  ['high', 85, 150],
  ['medium', 60, 110],
  ['low', 35, 80],
])('%s is JPEG quality %d at %d dpi on the page, and the rest is kept', async (level, quality, dpi) => {
  const original = rewriteWithQpdf(await scanPdf([sampleJpeg()], { header: 'Kept' }), '--linearize');
  const pdf = await shrinkPdfImages(graphics, original, level, {});
  checkStructure(pdf);
  expect([JPEG_QUALITY[level], readImages(pdf)[0].dpi]).toEqual([quality, dpi]);
  expect(readText(pdf)).toContain('Kept');
  expect(pdf.length).toBeLessThan(original.length);
});

test('the estimate is within 15% for 40 pages of mixed kinds', async () => {
  const random = seededRandom(3);
  const noise = (grain) =>
    encodeJpeg(
      paintPicture(graphics, { width: 700, height: 990 }, () => 200 + random.between(-grain, grain)),
      85,
    );
  const samples = [0, 1, 2].map((index) => decodeImage(graphics, sampleJpeg(index)));
  const photo = (index) =>
    inDrawScope(graphics, (scope) => {
      const whole = imageLayer(scope, samples[index % 3]);
      return encodeJpeg(drawToImage(scope, whole, scaleToEdge(whole.size, 800 + 20 * index)), 60 + index);
    });
  const pdf = await scanPdf(
    Array.from({ length: 40 }, (_, index) => (index % 5 === 4 ? noise(index) : photo(index))),
  );
  for (const level of ['medium', 'low']) {
    const { length } = await shrinkPdfImages(graphics, pdf, level, {});
    expect(Math.abs((await estimateCompressedSize(graphics, pdf, level, {})) / length - 1)).toBeLessThan(
      0.15,
    );
  }
});

test('it never upscales, and gives nothing for text or for a PDF that is already that small', async () => {
  const small = await shrinkPdfImages(
    graphics,
    await scanPdf([reencodeJpeg(graphics, sampleJpeg(), 400, 95).jpeg]),
    'low',
    {},
  );
  expect(readImages(small)).toMatchObject([{ width: 300, height: 400 }]);
  expect(await shrinkPdfImages(graphics, small, 'low', {})).toBeNull();
  expect(await shrinkPdfImages(graphics, await pdfOfFile('a.txt', 'Words'), 'low', {})).toBeNull();
});

test('it reports progress by page and stops on Cancel', async () => {
  const stop = new AbortController();
  const seen = [];
  const job = { signal: stop.signal, onProgress: (done) => seen.push(done) && done === 1 && stop.abort() };
  await expect(
    shrinkPdfImages(graphics, await scanPdf([0, 1, 2].map(sampleJpeg)), 'low', job),
  ).rejects.toBeInstanceOf(Cancelled);
  expect(seen).toEqual([0, 1]);
});

test('a page gives back its own JPEG for OCR', async () => {
  const jpeg = await pageJpeg(await scanPdf([0, 1].map(sampleJpeg)), 1);
  expect(meanDifference(decodePixels(graphics, jpeg), decodePixels(graphics, sampleJpeg(1)))).toBe(0);
  expect(await pageJpeg(await pdfOfFile('a.txt', 'Words'), 0)).toBeNull();
});
