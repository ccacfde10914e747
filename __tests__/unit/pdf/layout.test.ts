import { readPageSizes, renderPage } from '@/__tests__/support/pdfReaders';
import { paintPicture } from '@/__tests__/support/pictures';
import { pdfOfFile, scanPdf } from '@/__tests__/support/samplePdfs';
import { encodeJpeg } from '@/lib/imaging/drawing/jpeg';
import { loadGraphics } from '@/scripts/support/nodeGraphics';

const PIXELS_PER_POINT = 2;
const isRed = (red, green) => red > green + 100;
const isPrint = (red) => red < 224;

let redPicture;
beforeAll(async () => {
  const graphics = await loadGraphics();
  redPicture = (width, height) =>
    encodeJpeg(
      paintPicture(graphics, { width, height }, () => [255, 0, 0]),
      90,
    );
});

/** In points, on the first page as poppler draws it. */
function boundsOf(pdf, matches) {
  const page = renderPage(pdf, { dpi: 72 * PIXELS_PER_POINT });
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let y = 0; y < page.height; y++) {
    for (let x = 0, at = 3 * y * page.width; x < page.width; x++, at += 3) {
      if (page.rgb[at + 1] === 255 || !matches(page.rgb[at], page.rgb[at + 1])) continue;
      if (x < left) left = x;
      if (x >= right) right = x + 1;
      if (y < top) top = y;
      bottom = y + 1;
    }
  }
  expect(right).toBeGreaterThan(left);
  return [left, top, right, bottom].map((pixels) => pixels / PIXELS_PER_POINT);
}

const toAPoint = (edges) => edges.map((edge) => expect.closeTo(edge, -0.3));

test.each([
  ['A4', 595, 842],
  ['Letter', 612, 792],
  ['Legal', 612, 1008],
])('%s is turned for each page that is wider than it is tall', async (pageSize, short, long) => {
  const pdf = await scanPdf([redPicture(297, 210), redPicture(210, 297), redPicture(210, 210)], { pageSize });
  const upright = { width: short, height: long };
  expect(readPageSizes(pdf)).toEqual([{ width: long, height: short }, upright, upright]);
});

test.each([
  ['A4', [297, 210], false, [34, 24, 808, 571]],
  ['A4', [297, 210], true, [0, 0, 842, 595]],
  ['A4', [210, 297], true, [0, 0, 595, 842]],
  ['A4', [100, 200], true, [87, 0, 508, 842]],
  ['Legal', [210, 297], true, [0, 71, 612, 937]],
  ['Fit', [300, 200], true, [0, 0, 300, 200]],
])('on %s a picture of %j, filling: %s, is whole at %j', async (pageSize, size, fillPage, edges) => {
  const pdf = await scanPdf([redPicture(...size)], { pageSize, fillPage });
  expect(boundsOf(pdf, isRed)).toEqual(toAPoint(edges));
});

test('a filled sheet that fits its picture grows to hold the header', async () => {
  const pdf = await scanPdf([redPicture(300, 200)], { pageSize: 'Fit', fillPage: true, header: 'Notes' });
  expect(readPageSizes(pdf)).toEqual([{ width: 300, height: 232 }]);
  expect(boundsOf(pdf, isRed)).toEqual(toAPoint([0, 32, 300, 232]));
});

describe.each(['Ångström (gjy)', 'ẨǺỖ gjy', 'W'.repeat(60)])('the header %s', (header) => {
  test.each([
    ['A4', [100, 200], false],
    ['A4', [210, 297], true],
    ['Letter', [250, 210], true],
    ['Fit', [200, 600], false],
    ['Fit', [200, 600], true],
  ])(
    'is 12 pt from the edges of %s, and clear of a picture of %j, filling: %s',
    async (pageSize, size, fillPage) => {
      const pdf = await scanPdf([redPicture(...size)], { pageSize, fillPage, header });
      const [left, top, right, bottom] = boundsOf(pdf, isPrint);
      expect(Math.min(left, top, readPageSizes(pdf)[0].width - right)).toBeGreaterThanOrEqual(12);
      expect(boundsOf(pdf, isRed)[1] - bottom).toBeGreaterThanOrEqual(4);
    },
  );

  test('is 12 pt from the edges of a text PDF, and clear of what it begins with', async () => {
    const html = `<img alt="Red" src="data:image/jpeg;base64,${Buffer.from(redPicture(200, 99)).toString('base64')}">`;
    const pdf = await pdfOfFile('a.html', html, { header });
    const [left, top, right, bottom] = boundsOf(pdf, isPrint);
    expect(Math.min(left, top, 595 - right)).toBeGreaterThanOrEqual(12);
    expect(boundsOf(pdf, isRed)[1] - bottom).toBeGreaterThanOrEqual(4);
  });
});
