import { curledPhoto } from '@/__tests__/support/curledPage';
import { memoryDevice } from '@/__tests__/support/memoryDevice';
import { photo, pickedFile, restart } from '@/__tests__/support/nodeApp';
import { graphics } from '@/lib/device/graphics/graphics';
import { Cancelled } from '@/lib/errors';
import { addPhotos } from '@/lib/features/scan/capture';
import { confirmSureCrops, mayBeSure } from '@/lib/features/scan/confirming';
import { photoPath } from '@/lib/features/scan/draftFolder';
import { changePage, currentDraft, startDraft } from '@/lib/features/scan/draftStore';
import { DrawingLost } from '@/lib/imaging/drawing/graphics';
import { FULL_FRAME } from '@/lib/imaging/geometry';

let device;
beforeEach(async () => {
  device = await restart(memoryDevice());
  startDraft('scan');
});
afterEach(() => jest.restoreAllMocks());

const pages = () => currentDraft().pages;
const confirmed = () => pages().map(({ isConfirmed }) => isConfirmed);

test('a sure crop that nobody saw gets its bend and its turn', async () => {
  await addPhotos([pickedFile('curled.jpg', curledPhoto(graphics, { spin: 90, edge: 1200 }).jpeg)]);
  await confirmSureCrops();
  expect(pages()).toMatchObject([
    { isConfirmed: true, pending: [], crop: { rotation: 270, bend: expect.anything() } },
  ]);
});

test('an unsure crop, a photo with no page and one that cannot be read keep waiting', async () => {
  await addPhotos([0, 1, 2, 0].map(photo));
  for (const [index, detection] of [{ corners: FULL_FRAME, sure: false }, null].entries())
    await changePage(pages()[index].id, () => ({ detection, pending: [] }));
  device.files.set(photoPath(currentDraft(), pages()[2].id), new Uint8Array(9));
  await confirmSureCrops();
  expect(confirmed()).toEqual([false, false, false, true]);
  expect(mayBeSure(currentDraft())).toEqual([pages()[2]]);
});

test('Cancel keeps the crops that are confirmed, and a second run counts only the rest', async () => {
  await addPhotos([0, 1, 2].map(photo));
  const stop = new AbortController();
  const cancelling = { signal: stop.signal, onProgress: (done) => done === 1 && stop.abort() };
  await expect(confirmSureCrops(cancelling)).rejects.toBeInstanceOf(Cancelled);
  expect(confirmed()).toEqual([true, false, false]);

  const onProgress = jest.fn();
  await confirmSureCrops({ onProgress });
  expect(onProgress.mock.calls.map((call) => call.join(' of '))).toEqual(['0 of 2', '1 of 2']);
  expect(confirmed()).toEqual([true, true, true]);
});

test('a fault of the GPU is reported, and confirms nothing', async () => {
  await addPhotos([photo()]);
  jest.spyOn(graphics, 'render').mockImplementation(() => {
    throw new DrawingLost();
  });
  await expect(confirmSureCrops()).rejects.toBeInstanceOf(DrawingLost);
  expect(confirmed()).toEqual([false]);
});
