import { pngWithProfile, PRIMARIES, withProfile } from '@/__tests__/support/colorProfiles';
import { phone, resetPhone } from '@/__tests__/support/phone';
import { startAsUser } from '@/__tests__/support/phone/user';
import { colourNear, paintPicture, takePixels } from '@/__tests__/support/pictures';
import { graphics } from '@/lib/device/graphics/graphics';
import { cutLongPicture } from '@/lib/imaging/cut/longPicture';
import { DrawingLost } from '@/lib/imaging/drawing/graphics';
import { encodeJpeg } from '@/lib/imaging/drawing/jpeg';

beforeEach(resetPhone);

/** Longer than any texture, and three pages long. */
const longPicture = () => paintPicture(graphics, { width: 1000, height: 4200 }, (x) => (x < 20 ? 0 : 200));
const smallOne = (colour) => paintPicture(graphics, { width: 256, height: 1100 }, () => colour);

it.each([
  ['PNG', (image) => pngWithProfile(image.encodeToBytes(), PRIMARIES.displayP3), [217, 42, 88]],
  ['JPEG', (image) => withProfile(encodeJpeg(image, 100), PRIMARIES.displayP3), [217, 42, 88]],
  ['sRGB PNG', (image) => pngWithProfile(image.encodeToBytes(), PRIMARIES.sRGB), [200, 60, 90]],
])('obeys the colour profile of a long %s', async (_, encode, seen) => {
  const [piece] = await cutLongPicture(graphics, encode(smallOne([200, 60, 90])), 'a');
  const errors = colourNear(takePixels(await piece()), 0.5, 0.5).map((level, i) => Math.abs(level - seen[i]));
  expect(Math.max(...errors)).toBeLessThan(4);
});

it('draws a piece again when the GPU dropped it, and does not blame the picture', async () => {
  const png = smallOne(200).encodeToBytes();
  const [piece] = await cutLongPicture(graphics, png, 'a');
  phone.droppedDrawings = 3;
  expect(colourNear(takePixels(await piece()), 0.5, 0.5)).toEqual([200, 200, 200]);
  phone.droppedDrawings = Infinity;
  await expect(cutLongPicture(graphics, png, 'a')).rejects.toBeInstanceOf(DrawingLost);
});

it('reads every piece of a picture that is longer than a texture, after one Confirm', async () => {
  phone.photosToPick = [{ name: 'chat.png', bytes: longPicture().encodeToBytes() }];
  phone.recognisedLines = ['Some words'];
  const user = startAsUser();
  await user.openTool('Image to text');
  await user.tap('Gallery');
  await user.confirmCrop();
  expect((await user.screen.findByDisplayValue(/Some words/)).props.value).toBe(
    'Some words\nSome words\nSome words',
  );
});
