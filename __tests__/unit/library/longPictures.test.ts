import { memoryDevice } from '@/__tests__/support/memoryDevice';
import { choices, photo, pickedFile, restart } from '@/__tests__/support/nodeApp';
import { readImages } from '@/__tests__/support/pdfReaders';
import { paintPicture } from '@/__tests__/support/pictures';
import { graphics } from '@/lib/device/graphics/graphics';
import { readPdf } from '@/lib/features/documents/reading';
import { addPhotos } from '@/lib/features/scan/capture';
import { photoPath } from '@/lib/features/scan/draftFolder';
import { currentDraft, startDraft } from '@/lib/features/scan/draftStore';
import { confirmCrop, editCrop, removePage, removePhoto } from '@/lib/features/scan/editing';
import { findUnsavedDrafts, resumeDraft } from '@/lib/features/scan/recovery';
import { saveScan } from '@/lib/features/scan/saveScan';

/** White cards, which the detector would crop to, on a ground that tells each piece from the next. */
function picture(name, width, height) {
  const isCard = (x, y) => x > 0.15 * width && x < 0.85 * width && y % 410 > 80 && y % 410 < 330;
  const image = paintPicture(graphics, { width, height }, (x, y) =>
    isCard(x, y) ? 250 : (100 * y) / height,
  );
  return pickedFile(name, image.encodeToBytes());
}
const fourPages = () => picture('long.png', 300, 1600);
const onePage = () => picture('short.png', 12, 16);

let device;
async function startAfresh(purpose = 'scan') {
  device = await restart(memoryDevice());
  startDraft(purpose);
}
beforeEach(() => startAfresh());

const pageIds = () => currentDraft().pages.map(({ id }) => id);
const photoPaths = () => pageIds().map((id) => photoPath(currentDraft(), id));
const originals = () => photoPaths().map((path) => Buffer.from(device.files.get(path)).toString('base64'));
const photosOnDisk = () => [...device.files.keys()].filter((path) => !/json$|previews/.test(path)).sort();

async function resumeAfterRestart() {
  await restart(device);
  return resumeDraft((await findUnsavedDrafts())[0]);
}

test('its pieces take its place in a pick, and one Confirm keeps them all whole', async () => {
  expect(await addPhotos([fourPages(), photo()])).toEqual([]);
  await confirmCrop(pageIds()[0]);
  expect(currentDraft().pages.map(({ isConfirmed }) => isConfirmed)).toEqual([...Array(4).fill(true), false]);
  const images = readImages(await readPdf(await saveScan(choices(), {})));
  expect(images.slice(0, 4)).toMatchObject(Array(4).fill({ width: 300, height: 424 }));
});

test('after a piece is changed, Crop asks about the next', async () => {
  await addPhotos([fourPages()]);
  await editCrop(pageIds()[0], { rotation: 180 });
  await confirmCrop(pageIds()[0]);
  expect(currentDraft().pages.map(({ isConfirmed }) => isConfirmed)).toEqual([true, false, false, false]);
});

test('deleting a page takes one piece, and discarding the photo takes them all', async () => {
  await addPhotos([onePage(), fourPages()]);
  await removePage(pageIds()[2]);
  expect([await resumeAfterRestart(), pageIds().length]).toEqual([[], 4]);
  await removePhoto(pageIds()[1]);
  expect([await resumeAfterRestart(), pageIds().length, photosOnDisk().length]).toEqual([[], 1, 1]);
});

test.each(['kill', 'failure'])('after a %s at any write, it is all there or it is named', async (kind) => {
  const file = fourPages();
  await addPhotos([onePage()]);
  device.writes = [];
  await addPhotos([file]);
  const [whole, writes] = [originals().slice(1), [...device.writes.keys()]];
  // Before the first write there is nothing to know of the pick.
  for (const at of writes.slice(1)) {
    await startAfresh();
    await addPhotos([onePage()]);
    Object.assign(device, { writes: [], fault: { kind, at } });
    const problems = await addPhotos([file]);
    const messages = [...(kind === 'kill' ? [] : problems), ...(await resumeAfterRestart())];
    expect(originals().slice(1)).toEqual(messages.join().includes('long.png') ? [] : whole);
    expect(photosOnDisk()).toEqual(photoPaths());
  }
});

test('a kill at any write of the recovery loses nothing either', async () => {
  device.fault = { kind: 'kill', at: 4 };
  await addPhotos([fourPages()]);
  const halfCut = device.copy();
  expect(photosOnDisk()).toHaveLength(4);
  await resumeAfterRestart();
  const [whole, writes] = [originals(), [...device.writes.keys()]];
  expect(whole).toHaveLength(4);
  for (const at of writes) {
    device = await restart(halfCut.copy());
    device.fault = { kind: 'kill', at };
    await resumeDraft((await findUnsavedDrafts())[0]).catch(() => {});
    expect([await resumeAfterRestart(), originals(), photosOnDisk()]).toEqual([[], whole, photoPaths()]);
  }
});

test('without a manifest the pieces come back in order, and still whole', async () => {
  await addPhotos([picture('long.png', 300, 4800), onePage()]);
  const { pages } = currentDraft();
  expect(pages.length).toBeGreaterThan(11);
  device.files = new Map([...device.files].filter(([path]) => !path.endsWith('.json')).reverse());
  await resumeAfterRestart();
  expect(currentDraft().pages).toEqual(pages);
});

test('Cancel partway leaves none of it, and names it', async () => {
  const stop = new AbortController();
  const job = { signal: stop.signal, onProgress: (done, total) => done / total >= 0.5 && stop.abort() };
  expect(await addPhotos([fourPages()], job)).toEqual([
    expect.stringContaining('did not arrive: “long.png”'),
  ]);
  expect([pageIds(), photosOnDisk()]).toEqual([[], []]);
});

test('it may fill a scan to 100 pages, and past that is refused whole', async () => {
  await addPhotos(Array(97).fill(onePage()));
  expect(await addPhotos([fourPages()])).toEqual([
    '“long.png” was not added: its 4 pages would take this scan past 100. Add it to a new scan.',
  ]);
  expect(photosOnDisk()).toHaveLength(97);
  await removePage(pageIds()[0]);
  expect([await addPhotos([fourPages()]), pageIds().length]).toEqual([[], 100]);
});

test('a card takes it as one side, unless that would shrink it', async () => {
  await startAfresh('card');
  expect(await addPhotos([picture('longer.png', 300, 4200), fourPages()])).toEqual([
    expect.stringContaining('“longer.png” is too long for a card'),
  ]);
  expect(currentDraft().pages).toMatchObject([{ side: 'front' }]);
});
