import { linesOfWords } from '@/__tests__/support/longPictures';
import { readImages } from '@/__tests__/support/pdfReaders';
import { readByOcr, shareOfWords } from '@/__tests__/support/readingBack';
import { scanPdf } from '@/__tests__/support/samplePdfs';
import { detectPage } from '@/lib/imaging/detect/detector';
import { renderPage } from '@/lib/imaging/page';
import { PAGE_QUALITY, QUALITIES } from '@/lib/pdf/options';
import { drawScene } from '@/scripts/scenes/scene';
import { loadGraphics } from '@/scripts/support/nodeGraphics';

const LOOK = { filter: 'auto', brightness: 0, contrast: 0 } as const;

/** Takes a 12 MP photo of the paper, and returns what makes its PDF with no touch. */
async function photograph(paper, camera) {
  const graphics = await loadGraphics();
  const { image } = drawScene(graphics, { size: { width: 3024, height: 4032 }, paper, camera, noise: 8 });
  const crop = { corners: detectPage(graphics, image).corners, rotation: 0, focalLength: null } as const;
  return (quality) => scanPdf([renderPage(graphics, image, crop, LOOK, PAGE_QUALITY[quality]).jpeg]);
}

describe('8 pt print on A4', () => {
  const lines = linesOfWords(24, 16);
  let pdfAt;
  beforeAll(
    async () => (pdfAt = await photograph({ lines, textSize: 8 }, { tilt: 15, spin: 4, fill: 0.88 })),
  );

  test.each([
    ['medium', 200, 400_000],
    ['low', 150, 200_000],
  ])('is read back on %s, at %d dpi and in under %d bytes', async (quality, dpi, bytes) => {
    const pdf = await pdfAt(quality);
    expect(Math.round(readImages(pdf)[0].height / (297 / 25.4))).toBe(dpi);
    expect(pdf.length).toBeLessThan(bytes);
    expect(shareOfWords(lines, await readByOcr(pdf, 300))).toBeGreaterThanOrEqual(0.95);
  });
});

describe('a receipt of 80 × 600 mm', () => {
  const lines = linesOfWords(116, 5);
  let pdfAt;
  beforeAll(async () => {
    const paper = { size: { width: 80, height: 600 }, lines, textSize: 9 };
    pdfAt = await photograph(paper, { tilt: 5, spin: 3, fill: 0.9 });
  });

  test.each(QUALITIES)('is read back from end to end on %s', async (quality) => {
    expect(shareOfWords(lines, await readByOcr(await pdfAt(quality), 400))).toBeGreaterThanOrEqual(0.95);
  });
});
