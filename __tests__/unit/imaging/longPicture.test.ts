import { drawScreenshot, linesOfWords, THEMES } from '@/__tests__/support/longPictures';
import { colourNear, paintPicture, takePixels } from '@/__tests__/support/pictures';
import { cutLongPicture, isLongPicture } from '@/lib/imaging/cut/longPicture';
import { encodeJpeg } from '@/lib/imaging/drawing/jpeg';
import { readPixels } from '@/lib/imaging/drawing/pixels';
import { addNoise } from '@/scripts/scenes/light';
import { createPen } from '@/scripts/scenes/pen';
import { seededRandom } from '@/scripts/scenes/random';
import { loadGraphics } from '@/scripts/support/nodeGraphics';

// A line of one short word is the easiest to take for a gap.
const LINES = linesOfWords(200, 7).map((line, row) => (row % 3 ? line : 'ok'));

let graphics;
beforeAll(async () => (graphics = await loadGraphics()));

async function piecesOf(bytes, decoder?) {
  const pieces = [];
  for (const piece of await cutLongPicture(graphics, bytes, 'long.png', decoder))
    pieces.push(takePixels(await piece()));
  return pieces;
}

/** For each row, how many of its pixels are print. */
const printByRow = ({ width, height, rgba }, isPrint) =>
  Array.from({ length: height }, (_, y) => {
    let count = 0;
    for (let x = 0; x < 0.95 * width; x++) count += Number(isPrint(rgba[4 * (y * width + x) + 1]));
    return count;
  });

/** The height of each run of rows with print. A line that is cut through makes two. */
const lineHeights = (pixels, isPrint) =>
  printByRow(pixels, isPrint)
    .map(Math.sign)
    .join('')
    .match(/1+/g)
    ?.map(({ length }) => length) ?? [];

const blank = (width, height, colour: number | number[] = 255) =>
  paintPicture(graphics, { width, height }, () => colour).encodeToBytes();

test.each([
  ['a scrolling screenshot', true, 1080, 15000],
  ['a web page that would be shrunk', true, 1440, 4500],
  ['a small scan of a long receipt', true, 400, 3000],
  ['a long receipt on its side', true, 9000, 900],
  ['a long receipt that its EXIF stands up', true, 3000, 400, 6],
  ['a screenshot', false, 1080, 2340],
  ['that of the narrowest phone', false, 832, 2268],
  ['a short receipt', false, 600, 2000],
  ['a 200 MP photo', false, 12240, 16320],
  ['a line of text', false, 2400, 200],
  ['the widest monitor', false, 5120, 1440],
  ['a sliver', false, 20, 900],
])('%s is cut: %s', (...[, isCut, width, height, orientation]) => {
  expect(isLongPicture({ width, height, orientation })).toBe(isCut);
});

test.each([
  ['light', THEMES.light, (level) => level < 128],
  ['dark', THEMES.dark, (level) => level > 128],
  ['faded', { ...THEMES.light, ink: '#C8C8C8' }, (level) => level < 220],
])(
  'a %s screenshot is cut into sheets with every line whole, once and in order',
  async (_, theme, isPrint) => {
    const image = drawScreenshot(graphics, LINES, 540, theme);
    const pieces = await piecesOf(image.encodeToBytes());
    const whole = takePixels(image);
    expect(pieces.flatMap((piece) => lineHeights(piece, isPrint))).toEqual(lineHeights(whole, isPrint));
    expect(pieces.flatMap((piece) => printByRow(piece, isPrint)).filter(Boolean)).toEqual(
      printByRow(whole, isPrint).filter(Boolean),
    );
    for (const { width, height } of pieces.slice(0, -1)) expect([width, height]).toEqual([540, 764]);
  },
);

test('grain and JPEG ringing do not draw a cut into a line', async () => {
  const clean = drawScreenshot(graphics, LINES, 540);
  const whole = readPixels(clean);
  const grainy = graphics.render(whole, (canvas) => {
    canvas.drawImage(clean, 0, 0);
    addNoise(createPen(graphics.skia, canvas), 10, seededRandom(1));
  });
  const pieces = await piecesOf(encodeJpeg(grainy, 70));
  expect(pieces.flatMap((piece) => lineHeights(piece, (level) => level < 150))).toHaveLength(LINES.length);
});

test('a picture on its side is cut into landscape sheets', async () => {
  const bars = paintPicture(graphics, { width: 4200, height: 300 }, (x, y) =>
    x % 30 < 20 && y % 6 < 2 ? 0 : 255,
  );
  const pieces = await piecesOf(bars.encodeToBytes());
  const firstRows = pieces.map(({ width, rgba }) => ({ width: 1, height: width, rgba }));
  expect(firstRows.flatMap((row) => lineHeights(row, (level) => level < 128))).toEqual(Array(140).fill(20));
  expect(pieces[0]).toMatchObject({ width: 424, height: 300 });
});

const endingInDot = (dot) =>
  paintPicture(graphics, { width: 300, height: 2000 }, (x, y) =>
    x === 9 && y === 1999 ? dot : [20, 30, 40],
  ).encodeToBytes();

test('an empty end makes no page, and one with the faintest mark does', async () => {
  expect(await piecesOf(endingInDot([20, 30, 40]))).toHaveLength(4);
  expect(await piecesOf(endingInDot([24, 34, 44]))).toHaveLength(5);
});

test('a short last piece is made up to a sheet in its own colour, and transparency is white', async () => {
  const last = (await piecesOf(endingInDot([99, 99, 99]))).at(-1);
  expect([last.height, colourNear(last, 0.5, 0.99)]).toEqual([424, [20, 30, 40]]);
  expect(colourNear((await piecesOf(blank(300, 2000, [0, 0, 0, 0])))[0], 0.5, 0.5)).toEqual([255, 255, 255]);
});

test('the platform shrinks only a picture that is broader than a page, or over 50 megapixels', async () => {
  const small = blank(300, 5000);
  const decoder = jest.fn(async () => small);
  const claiming = (width, height) => {
    const png = Buffer.from(small);
    png.writeUInt32BE(width, 16);
    png.writeUInt32BE(height, 20);
    return png;
  };
  for (const file of [small, claiming(4961, 16000), claiming(2000, 100000)]) await piecesOf(file, decoder);
  expect(decoder.mock.calls.map(([, maxEdge]) => maxEdge)).toEqual([8000, 50000]);
});

test('a long picture that is cut short is refused by name', async () => {
  await expect(piecesOf(blank(300, 5000).slice(0, -40))).rejects.toThrow('“long.png” is damaged');
});
