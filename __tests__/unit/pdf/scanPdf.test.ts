import {
  checkStructure,
  countInk,
  readFonts,
  readImages,
  readPageSizes,
  readTitle,
  readWords,
  renderPage,
} from '@/__tests__/support/pdfReaders';
import { scanPdf } from '@/__tests__/support/samplePdfs';
import { sampleJpeg } from '@/__tests__/support/samplePhotos';

const photo = sampleJpeg();

test.each([
  ['A4', 595, 842],
  ['Letter', 612, 792],
  ['Legal', 612, 1008],
  ['Fit', 631.5, 842],
])(
  '%s is %d×%d pt, with the image in its own proportions inside 24 pt margins',
  async (pageSize, width, height) => {
    const pdf = await scanPdf([photo], { pageSize });
    checkStructure(pdf);
    expect(readPageSizes(pdf)).toEqual([{ width, height }]);
    const page = renderPage(pdf);
    expect(countInk(page)).toBe(
      countInk(page, { left: 23, top: 23, right: width - 22, bottom: height - 22 }),
    );
    const scale = Math.min((width - 48) / 1500, (height - 48) / 2000);
    expect(readImages(pdf)).toMatchObject([
      { width: 1500, height: 2000, encoding: 'jpeg', dpi: Math.round(72 / scale) },
    ]);
  },
);

test('a PDF is its JPEGs plus a few kilobytes, with no font unless the header needs one', async () => {
  const jpegs = [0, 1, 2].map(sampleJpeg);
  const extra = (pdf) => pdf.length - jpegs.reduce((total, { length }) => total + length, 0);
  const [plain, latin, mixed] = await Promise.all(
    [null, 'Café €5', 'Łódź ₹500 Привет'].map((header) => scanPdf(jpegs, { header })),
  );
  expect([plain, latin, mixed].map((pdf) => readFonts(pdf).map(({ embedded }) => embedded))).toEqual([
    [],
    [false],
    [true],
  ]);
  expect(Math.max(extra(plain), extra(latin))).toBeLessThan(3000);
  expect(extra(mixed)).toBeLessThan(10_000);
});

test('every letter of a header beyond Helvetica is visible on every page', async () => {
  const header = [...'Łódź₹500Привет'].join(' ');
  const pdf = await scanPdf([photo, photo], { header });
  for (const number of [1, 2]) {
    const page = renderPage(pdf, { page: number, dpi: 288 });
    const words = readWords(pdf, { page: number });
    expect(words.map(({ text }) => text).join('')).toBe(header.replaceAll(' ', ''));
    for (const { left, right } of words) {
      expect(countInk(page, { left: 4 * left, right: 4 * right, bottom: 4 * 23 })).toBeGreaterThan(60);
    }
  }
});

test('a header is 10 pt, and shrinks only if it would not fit', async () => {
  const [short] = readWords(await scanPdf([photo], { header: 'WWW' }));
  // Helvetica's W is 0.944 em wide.
  expect(short.right - short.left).toBeCloseTo(3 * 9.44, 1);
  const [long] = readWords(await scanPdf([photo], { header: 'W'.repeat(60) }));
  expect([long.left > 23.9, long.right < 571.1]).toEqual([true, true]);
});

test('a title and a header stay text, and a character that no font has is named', async () => {
  const text = ') Tj \\ (/JS <41>';
  const pdf = await scanPdf([photo], { title: text, header: text });
  checkStructure(pdf);
  expect([readTitle(pdf), readWords(pdf).length]).toEqual([text, 5]);
  await expect(scanPdf([photo], { header: 'Notes 漢' })).rejects.toThrow('漢');
});
