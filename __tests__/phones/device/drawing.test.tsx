import { PRIMARIES, withProfile } from '@/__tests__/support/colorProfiles';
import { isIos, moveApp, phone, resetPhone } from '@/__tests__/support/phone';
import { colourNear, decodePixels, paintPicture, takePixels } from '@/__tests__/support/pictures';
import { graphics } from '@/lib/device/graphics/graphics';
import { DrawingLost } from '@/lib/imaging/drawing/graphics';
import { encodeJpeg } from '@/lib/imaging/drawing/jpeg';
import * as skiaEnums from '@/lib/imaging/drawing/skiaEnums';
import { FULL_FRAME } from '@/lib/imaging/geometry';
import { importPhoto } from '@/lib/imaging/import/photo';
import { renderPage } from '@/lib/imaging/page';
import { PAGE_QUALITY } from '@/lib/pdf/options';

beforeEach(resetPhone);

const SIZE = { width: 64, height: 64 };
const plain = (colour) => paintPicture(graphics, SIZE, () => colour);
const near = (colour, within) => colour.map((level) => expect.closeTo(level, -Math.log10(2 * within)));
const centreOf = (jpeg) => colourNear(decodePixels(graphics, jpeg), 0.5, 0.5);

const pageOf = (photo) =>
  renderPage(
    graphics,
    photo,
    { corners: FULL_FRAME, rotation: 0, focalLength: null },
    { filter: 'original', brightness: 0, contrast: 0 },
    { ...PAGE_QUALITY.high, jpegQuality: 95 },
  ).jpeg;

it('draws a page again when the GPU dropped it, and gives an error when it keeps doing so', () => {
  phone.droppedDrawings = 2;
  expect(centreOf(pageOf(plain(200)))).toEqual(near([200, 200, 200], 2));
  phone.droppedDrawings = Infinity;
  expect(() => pageOf(plain(200))).toThrow(DrawingLost);
});

it('does not call a picture damaged because the GPU failed on it', async () => {
  const png = plain([9, 9, 9, 128]).encodeToBytes();
  phone.droppedDrawings = Infinity;
  await expect(importPhoto(graphics, png, 'a.png')).rejects.toBeInstanceOf(DrawingLost);
});

(isIos ? it : it.skip)(
  'draws again after a trip to the background that began and ended within the page',
  async () => {
    let trips = 0;
    phone.onDraw = ({ width }) => void (width > 1 && trips < 2 && moveApp(trips++ ? 'active' : 'background'));
    const photo = plain(200);
    expect(centreOf(await graphics.whileAllowed(() => pageOf(photo)))).toEqual(near([200, 200, 200], 2));
    expect(trips).toBe(2);
  },
);

it.each([
  // Display P3's numbers for sRGB's pure red, then for a softer one.
  ['displayP3', [234, 51, 35], [255, 0, 0]],
  ['displayP3', [200, 60, 90], [217, 42, 88]],
  ['displayP3', [180, 180, 180], [180, 180, 180]],
  ['sRGB', [200, 60, 90], [200, 60, 90]],
])('a photo in %s with %j comes out as %j', async (space, stored, seen) => {
  const file = withProfile(encodeJpeg(plain(stored), 100), PRIMARIES[space]);
  const { image, jpeg } = await importPhoto(graphics, file, 'a.jpg');
  // A saturated colour's darkest channel is steep in sRGB, so one level of rounding in P3 is several there.
  expect(centreOf(pageOf(image))).toEqual(near(seen, 7));
  expect(colourNear(takePixels(image), 0.5, 0.5)).toEqual(centreOf(jpeg));
});

it('spends no drawing on a photo that is sRGB already', async () => {
  phone.onDraw = jest.fn();
  await importPhoto(graphics, withProfile(encodeJpeg(plain(90), 100), PRIMARIES.sRGB), 'a.jpg');
  expect(phone.onDraw).not.toHaveBeenCalled();
});

it('knows Skia’s enums by the values that Skia gives them', () => {
  const skia = jest.requireMock('@shopify/react-native-skia');
  for (const [name, values] of Object.entries(skiaEnums)) expect(skia[name]).toMatchObject(values);
});
