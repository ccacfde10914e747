import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';

import {
  colourNear,
  decodePixels,
  meanDifference,
  paintPicture,
  takePixels,
} from '@/__tests__/support/pictures';
import { UserError } from '@/lib/errors';
import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { ImageFormat } from '@/lib/imaging/drawing/skiaEnums';
import { importPhoto, refuseOversizedFile } from '@/lib/imaging/import/photo';
import { loadGraphics } from '@/scripts/support/nodeGraphics';

const { JPEG, PNG, WEBP } = ImageFormat;
/** One drawn picture as ImageMagick and libheif save it, in each way that people's files differ. */
const FORMATS = join(__dirname, '../../fixtures/photos');

let graphics: Graphics;
beforeAll(async () => {
  graphics = await loadGraphics();
});

/** Light, with a dark top left corner. */
const marked = (format: number, width = 64, height = 32) =>
  paintPicture(graphics, { width, height }, (x, y) =>
    x < width / 4 && y < height / 4 ? 0 : 200 + ((x * y) % 40),
  ).encodeToBytes(format, 90);

function segment(code: number, body: Buffer): Buffer {
  return Buffer.concat([Buffer.of(0xff, code, (body.length + 2) >> 8, (body.length + 2) & 255), body]);
}

function exif(orientation: number, lens: number): Buffer {
  const short = (value: number) => `${value.toString(16).padStart(4, '0')}0000`;
  const main = `0002 0112000300000001${short(orientation)} 876900040000000100000026 00000000`;
  const camera = `0001 a405000300000001${short(lens)} 00000000`;
  const tiff = Buffer.from(`4d4d002a00000008${main}${camera}`.replaceAll(' ', ''), 'hex');
  return segment(0xe1, Buffer.concat([Buffer.from('Exif\0\0'), tiff, Buffer.from('secret place')]));
}

const withSegments = (jpeg: Uint8Array, ...segments: Buffer[]) =>
  Buffer.concat([jpeg.subarray(0, 2), ...segments, jpeg.subarray(2)]);

async function refusal(bytes: Uint8Array, decoder?: () => Promise<Uint8Array>): Promise<string> {
  const error = await importPhoto(graphics, bytes, 'page 2.jpg', decoder).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(UserError);
  expect(error.message).toContain('page 2.jpg');
  return error.message;
}

test.each([
  [1, 0.1, 0.1],
  [2, 0.9, 0.1],
  [3, 0.9, 0.9],
  [4, 0.1, 0.9],
  [5, 0.1, 0.1],
  [6, 0.9, 0.1],
  [7, 0.9, 0.9],
  [8, 0.1, 0.9],
])('EXIF orientation %d opens upright, now and from storage', async (orientation, x, y) => {
  const { jpeg, image } = await importPhoto(graphics, withSegments(marked(JPEG), exif(orientation, 26)), 'a');
  const pixels = takePixels(image);
  expect(pixels.width).toBe(orientation > 4 ? 32 : 64);
  expect(colourNear(pixels, x, y)[0]).toBeLessThan(30);
  expect(meanDifference(decodePixels(graphics, jpeg), pixels)).toBe(0);
});

test('a JPEG loses its metadata and whatever follows its end, and no quality', async () => {
  const clean = marked(JPEG);
  const notes = [0xfe, 0xe1, 0xe2, 0xed].map((code) =>
    segment(code, Buffer.from('secret \xff\xd9 note', 'latin1')),
  );
  const file = Buffer.concat([
    withSegments(clean, exif(1, 26), ...notes),
    Buffer.from('secret video'),
    clean,
  ]);
  const { jpeg, focalLength } = await importPhoto(graphics, file, 'a');
  expect(focalLength).toBe(26);
  expect(Buffer.from(jpeg).equals(clean)).toBe(true);
});

test('an unknown lens or broken EXIF does not stop the import', async () => {
  for (const tags of [
    exif(1, 0),
    exif(0, 0),
    segment(0xe1, Buffer.from('Exif\0\0MM\0*\xff\xff', 'latin1')),
  ]) {
    expect((await importPhoto(graphics, withSegments(marked(JPEG), tags), 'a')).focalLength).toBeNull();
  }
});

test.each([PNG, WEBP])('transparency lands on white (format %d)', async (format) => {
  const picture = paintPicture(graphics, { width: 64, height: 64 }, (x) => [0, 0, 0, x < 32 ? 0 : 255]);
  const stored = decodePixels(
    graphics,
    (await importPhoto(graphics, picture.encodeToBytes(format, 100), 'a')).jpeg,
  );
  expect([colourNear(stored, 0.1, 0.5), colourNear(stored, 0.9, 0.5)]).toEqual([
    [255, 255, 255],
    [0, 0, 0],
  ]);
});

test("a large photo is shrunk to 4096 px, by the platform's decoder where there is one", async () => {
  const large = withSegments(marked(JPEG, 5000, 100), exif(6, 26));
  const bySkia = await importPhoto(graphics, large, 'a');
  expect(decodePixels(graphics, bySkia.jpeg)).toMatchObject({ width: 82, height: 4096 });
  const decoder = jest.fn(async () => bySkia.jpeg);
  expect(await importPhoto(graphics, large, 'a', decoder)).toMatchObject({ focalLength: 26 });
  await importPhoto(graphics, marked(JPEG), 'a', decoder);
  expect(decoder.mock.calls).toEqual([[large, 4096]]);
});

test('empty, foreign and unsupported files are refused by name', async () => {
  expect(await refusal(new Uint8Array())).toMatch('empty');
  expect(await refusal(Buffer.from('%PDF-1.7 not a picture'))).toMatch('not an image');
  expect(await refusal(Buffer.from('GIF89a\x10\0\x10\0\0\0\0;'))).toMatch('GIF');
});

test.each([JPEG, PNG, WEBP])('a file cut short anywhere is refused (format %d)', async (format) => {
  const whole = marked(format);
  for (let length = 1; length < whole.length - 4; length += 7) {
    expect(await refusal(whole.slice(0, length))).toMatch('damaged');
  }
});

test('oversized images are refused from their header, before any decoder runs', async () => {
  const png = Buffer.from(marked(PNG));
  png.writeUInt32BE(16_000, 16);
  png.writeUInt32BE(16_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  const decoder = jest.fn();
  expect(await refusal(png, decoder)).toMatch('250 megapixels');
  expect(decoder).not.toHaveBeenCalled();
  expect(() => refuseOversizedFile('big.png', 100 * 2 ** 20 + 1)).toThrow(/big\.png.*100 MB/);
  expect(() => refuseOversizedFile('big.png', 100 * 2 ** 20)).not.toThrow();
});

describe('files from other software', () => {
  const read = (name: string) => readFileSync(`${FORMATS}/${name}`);

  test('every JPEG, PNG and WebP imports opaque, and is stored as it was shown', async () => {
    for (const name of readdirSync(FORMATS).filter((file) => /\.(jpg|png|webp)$/.test(file))) {
      const { jpeg, image } = await importPhoto(graphics, read(name), name);
      const pixels = takePixels(image);
      expect([name, pixels.rgba.every((level, i) => i % 4 < 3 || level === 255)]).toEqual([name, true]);
      expect([name, meanDifference(decodePixels(graphics, jpeg), pixels) < 10]).toEqual([name, true]);
      if (name.startsWith('exif')) expect(pixels).toMatchObject({ width: 90, height: 60 });
    }
  });

  test.each(['with-lens.heic', 'plain.heif'])(
    '%s goes to the platform, and is named where that fails',
    async (name) => {
      expect((await importPhoto(graphics, read(name), name, async () => marked(JPEG))).image.width()).toBe(
        64,
      );
      expect(await refusal(read(name))).toMatch('HEIC');
      expect(await refusal(read(name), () => Promise.reject(new Error('no codec')))).toMatch('HEIC');
    },
  );

  test("HEIC's lens is read before it is converted", async () => {
    expect(
      (await importPhoto(graphics, read('with-lens.heic'), 'a', async () => marked(JPEG))).focalLength,
    ).toBe(26);
  });
});
