import { memoryDevice } from '@/__tests__/support/memoryDevice';
import { choices, photo, pickedFile, restart } from '@/__tests__/support/nodeApp';
import { graphics } from '@/lib/device/graphics/graphics';
import { pageImagePaths } from '@/lib/features/documents/documents';
import { drawThumbnail, preparePage, preparePageLater, takeCropStepAhead } from '@/lib/features/scan/ahead';
import { addPhotos } from '@/lib/features/scan/capture';
import { confirmAll } from '@/lib/features/scan/confirming';
import { photoPath } from '@/lib/features/scan/draftFolder';
import { currentDraft, startDraft } from '@/lib/features/scan/draftStore';
import { confirmCrop, editLook, removePage, rotatePage } from '@/lib/features/scan/editing';
import { borrowPhoto, isInMemory } from '@/lib/features/scan/photoSlot';
import { flatPreview } from '@/lib/features/scan/previews';
import { findUnsavedDrafts, resumeDraft } from '@/lib/features/scan/recovery';
import { saveScan } from '@/lib/features/scan/saveScan';

let device, confirmed, expected, decoding, photoSizes;

const idOf = (index) => currentDraft().pages[index].id;
const pathOf = (index) => photoPath(currentDraft(), idOf(index));
const keptFiles = () => [...device.files.keys()].filter((path) => path.includes('previews/'));

/** Which of the three photos were decoded since the last call, in order. */
function decodes() {
  const sizes = decoding.mock.calls.splice(0).map(([bytes]) => bytes.length);
  return sizes.map((size) => photoSizes.indexOf(size)).filter((index) => index >= 0);
}

async function pickThree() {
  device = await restart(memoryDevice());
  startDraft('scan');
  decoding.mockClear();
  await addPhotos([0, 1, 2].map(photo));
  photoSizes = [0, 1, 2].map((index) => device.files.get(pathOf(index)).length);
}

async function resume(from) {
  device = await restart(from);
  await resumeDraft((await findUnsavedDrafts())[0]);
  decoding.mockClear();
}

async function savedPages(changes?) {
  const paths = await pageImagePaths((await saveScan(choices(changes), {})).id);
  return paths.map((path) => Buffer.from(device.files.get(path)).toString('base64'));
}
const areAsExpected = async (changes?) =>
  (await savedPages(changes)).map((jpeg, index) => jpeg === expected[index]);

let decodedByConfirmAll;
beforeAll(async () => {
  decoding = jest.spyOn(graphics.skia.Data, 'fromBytes');
  await pickThree();
  await confirmAll(idOf(0), {});
  confirmed = device.copy();
  (await flatPreview(idOf(0))).image.dispose();
  for (const { id } of currentDraft().pages) await drawThumbnail(id);
  expected = await savedPages();
  decodedByConfirmAll = decodes();
});

test('from the pick through Confirm all, Enhance and Pages to the PDF, each photo is decoded once', () => {
  expect(decodedByConfirmAll).toEqual([0, 1, 2]);
});

test('so it is one by one, with the next crop worked out early and at most two photos in memory', async () => {
  await pickThree();
  for (const index of [0, 1, 2]) {
    const onCrop = await borrowPhoto(pathOf(index));
    if (index < 2) await takeCropStepAhead(idOf(index + 1), () => true);
    await confirmCrop(idOf(index));
    await preparePageLater(idOf(index));
    onCrop.release();
    expect([0, 1, 2].map(pathOf).filter(isInMemory).length).toBeLessThan(3);
  }
  await drawThumbnail(idOf(2));
  expect(await areAsExpected()).toEqual([true, true, true]);
  expect(decodes()).toEqual([0, 1, 2]);
});

test('pages whose kept files are gone come out the same, byte for byte', async () => {
  await resume(confirmed.copy());
  keptFiles().forEach((path) => device.files.delete(path));
  expect(await areAsExpected()).toEqual([true, true, true]);
});

test('only a page whose crop or look has changed is drawn again, and all are at another quality', async () => {
  await resume(confirmed.copy());
  await rotatePage(idOf(0));
  await editLook(idOf(2), { brightness: -20 });
  expect(await areAsExpected()).toEqual([false, true, false]);
  expect(decodes()).toEqual([0, 2]);
  await resume(confirmed.copy());
  expect(await areAsExpected({ quality: 'low' })).toEqual([false, false, false]);
});

test('a kill at any write of a redrawn page leaves no half of a file in use', async () => {
  async function redraw(fault) {
    await resume(confirmed.copy());
    await editLook(idOf(1), { filter: 'original' });
    (await borrowPhoto(pathOf(1))).release();
    Object.assign(device, { writes: [], fault });
    await preparePage(idOf(1));
    const writeCount = device.writes.length;
    await resume(device);
    return { writeCount, result: (await drawThumbnail(idOf(1))).uri + (await savedPages())[1] };
  }
  const { writeCount, result } = await redraw(null);
  expect(writeCount).toBeGreaterThan(3);
  for (let at = 0; at < writeCount; at++)
    expect((await redraw({ kind: 'kill', at })).result === result).toBe(true);
});

test('kept files go when they are replaced or their page does, and a full disk still shows a page', async () => {
  await resume(confirmed.copy());
  const count = keptFiles().length;
  await editLook(idOf(1), { filter: 'original' });
  await drawThumbnail(idOf(1));
  await removePage(idOf(1));
  expect(keptFiles()).toHaveLength(count - 3);
  await editLook(idOf(1), { filter: 'original' });
  device.freeBytes = 0;
  expect((await drawThumbnail(idOf(1))).edits).toContain('original');
});

test('a JPEG that no decoder here reads is named, also when it queues behind another', async () => {
  const lossless = Buffer.from(await photo().read());
  lossless[lossless.indexOf(Uint8Array.of(0xff, 0xc0)) + 1] = 0xc3;
  device = await restart(memoryDevice());
  startDraft('scan');
  const problems = await addPhotos([photo(), pickedFile('lossless.jpg', new Uint8Array(lossless))]);
  expect(problems).toEqual([expect.stringContaining('lossless.jpg')]);
});
