import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { drawScreenshot, linesOfWords, THEMES } from '@/__tests__/support/longPictures';
import {
  checkStructure,
  opensWith,
  readImages,
  readPageSizes,
  readText,
} from '@/__tests__/support/pdfReaders';
import { readByOcr, shareOfWords } from '@/__tests__/support/readingBack';
import { encodeJpeg } from '@/lib/imaging/drawing/jpeg';
import { drawScene } from '@/scripts/scenes/scene';
import { loadGraphics } from '@/scripts/support/nodeGraphics';

const folder = mkdtempSync(join(tmpdir(), 'scan-command-'));
const [photo, broken, out] = ['photo.jpg', 'broken.jpg', 'out.pdf'].map((name) => join(folder, name));
const scan = (...args: string[]) =>
  spawnSync('npm', ['run', '-s', 'scan', '--', ...args], { encoding: 'utf8' });

beforeAll(async () => {
  const { image } = drawScene(await loadGraphics(), {
    size: { width: 600, height: 800 },
    camera: { tilt: 25 },
    paper: { heading: 'Lease', lines: Array(20).fill('The rent is due on the first day of each month.') },
  });
  const jpeg = encodeJpeg(image, 90);
  writeFileSync(photo, jpeg);
  writeFileSync(broken, jpeg.subarray(0, jpeg.length / 2));
});
afterEach(() => rmSync(out, { force: true }));
afterAll(() => rmSync(folder, { recursive: true }));

test('by default each photo is cropped to its true shape on an A4 page', () => {
  expect(scan(photo, photo, '--out', out)).toMatchObject({ status: 0, stderr: '' });
  checkStructure(out);
  expect(readPageSizes(out)).toEqual(Array(2).fill({ width: 595, height: 842 }));
  const [{ width, height }] = readImages(out);
  expect(width / height).toBeCloseTo(210 / 297, 1);
  expect(height).toBeLessThan(700);
});

test('every option takes effect', () => {
  const options =
    '--filter light --page-size Letter --quality low --header Chem --fill --full-image --password abcd';
  expect(scan(photo, '--out', out, ...options.split(' ')).status).toBe(0);
  const password = 'abcd';
  expect(opensWith(out)).toEqual({ qpdf: false, poppler: false });
  expect(readPageSizes(out, { password })).toEqual([{ width: 612, height: 792 }]);
  expect(readText(out, { password })).toContain('Chem');
  // 800 px over the 760 pt below the header.
  expect(readImages(out, { password })).toMatchObject([{ width: 600, height: 800, dpi: 76 }]);
});

test.each(['light', 'dark'])(
  'a %s scrolling screenshot is read back from end to end, even on Low',
  async (theme) => {
    const [lines, long] = [linesOfWords(170, 4), join(folder, 'long.png')];
    writeFileSync(long, drawScreenshot(await loadGraphics(), lines, 540, THEMES[theme]).encodeToBytes());
    expect(scan(long, '--out', out, '--quality', 'low').status).toBe(0);
    expect(new Set(readImages(out).map(({ width }) => width))).toEqual(new Set([540]));
    expect(shareOfWords(lines, await readByOcr(out, 100))).toBeGreaterThanOrEqual(0.95);
  },
);

test.each([
  ['a damaged photo', [photo, broken], 'broken.jpg'],
  ['a missing photo', [join(folder, 'gone.jpg')], 'gone.jpg'],
  ['a folder', [folder], folder],
  ['no photo', [], 'Usage'],
  ['an unknown filter', [photo, '--filter', 'sepia'], '--filter'],
  ['a short password', [photo, '--password', 'abc'], '4'],
])('%s gives one line, a failing status and no file', (_, args, cause) => {
  const { status, stdout, stderr } = scan(...args, '--out', out);
  expect([status, stdout, existsSync(out)]).toEqual([1, '', false]);
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(cause)]);
});
