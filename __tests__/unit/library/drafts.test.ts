import { memoryDevice } from '@/__tests__/support/memoryDevice';
import { choices, draftOf, photo, pickedFile, restart } from '@/__tests__/support/nodeApp';
import { graphics } from '@/lib/device/graphics/graphics';
import { drawThumbnail } from '@/lib/features/scan/ahead';
import { addCapture, addPhotos } from '@/lib/features/scan/capture';
import { MAX_PAGES } from '@/lib/features/scan/draft';
import { photoPath } from '@/lib/features/scan/draftFolder';
import { closeDraft, currentDraft, startDraft } from '@/lib/features/scan/draftStore';
import { editCrop, removePage } from '@/lib/features/scan/editing';
import { findUnsavedDrafts, resumeDraft } from '@/lib/features/scan/recovery';
import { saveScan } from '@/lib/features/scan/saveScan';
import { reencodeJpeg } from '@/lib/imaging/drawing/jpeg';

let device;
beforeEach(async () => (device = await restart(memoryDevice())));

const pageIds = (draft = currentDraft()) => draft.pages.map(({ id }) => id);

async function resumeAfterRestart() {
  await restart(device);
  return resumeDraft((await findUnsavedDrafts())[0]);
}

test('a capture is the first thing written, and its raw bytes do not stay', async () => {
  startDraft('scan');
  await addCapture(photo());
  expect(device.writes[0]).toMatch(/\.capture$/);
  expect([...device.files.keys()].filter((path) => path.endsWith('.capture'))).toEqual([]);
});

test('a scan takes 100 pages and names the photo that would be one too many', async () => {
  const tiny = reencodeJpeg(graphics, await photo().read(), 16, 50).jpeg;
  startDraft('scan');
  const problems = await addPhotos(
    Array.from({ length: MAX_PAGES + 1 }, (_, index) => pickedFile(`${index + 1}.jpg`, tiny)),
  );
  expect(currentDraft().pages).toHaveLength(100);
  expect(problems).toEqual([expect.stringContaining('101.jpg')]);
});

test('unsaved scans are listed newest first, each with its own first page', async () => {
  const drafts = [];
  for (const pageCount of [1, 3, 2, 1]) {
    await drawThumbnail((await draftOf(pageCount)).pages[0].id);
    drafts.unshift(currentDraft());
  }
  await closeDraft();
  // The order on disk says nothing, and looking at an old scan does not make it new.
  device.files = new Map([...device.files].sort());
  await resumeDraft(drafts[3]);
  await closeDraft();
  expect(await findUnsavedDrafts()).toMatchObject(
    drafts.map(({ id, pages }) => ({ id, pageCount: pages.length, picturePath: pages[0].thumbnail.path })),
  );
});

test('after a kill at any write of a pick, each photo is either a page or named as missing, once', async () => {
  const pick = () => addPhotos([photo(0), photo(1), photo(2)]);
  startDraft('scan');
  await pick();
  // Before the first write there is nothing to know of the pick.
  for (const at of [...device.writes.keys()].slice(1)) {
    device = await restart(memoryDevice());
    startDraft('scan');
    device.fault = { kind: 'kill', at };
    await pick();
    const messages = await resumeAfterRestart();
    const arrived = pageIds().map((id) => `photo ${parseInt(id, 10) - 1}.jpg`);
    expect([...arrived, ...(messages.join().match(/photo \d\.jpg/g) ?? [])]).toEqual(
      [0, 1, 2].map((index) => photo(index).name),
    );
    expect(messages.filter((message) => !message.includes('did not arrive'))).toEqual([]);
    if (arrived.length > 0) expect(await resumeAfterRestart()).toEqual([]);
  }
});

test('Cancel during a pick names the photos that it kept out', async () => {
  const stop = new AbortController();
  startDraft('scan');
  const job = { signal: stop.signal, onProgress: (done) => done === 1 && stop.abort() };
  expect(await addPhotos([photo(0), photo(1), photo(2)], job)).toEqual([
    expect.stringContaining('did not arrive: “photo 1.jpg”, “photo 2.jpg”'),
  ]);
});

test('a draft with a damaged manifest is rebuilt from its photos, in order', async () => {
  const ids = pageIds(await draftOf(11));
  for (const path of device.files.keys())
    if (path.endsWith('.json')) device.files.set(path, Buffer.from('{"version":1'));
  expect(await resumeAfterRestart()).toEqual([expect.stringContaining('Every photo is here')]);
  expect(pageIds()).toEqual(ids);
});

test('a missing photo costs only its page, with a message', async () => {
  const draft = await draftOf(3);
  const [first, lost, last] = pageIds();
  device.files.delete(photoPath(draft, lost));
  expect(await resumeAfterRestart()).toEqual([expect.stringContaining('damaged or missing: 1')]);
  expect(pageIds()).toEqual([first, last]);
});

test('a damaged photo is named by its page, and the rest saves once that page is deleted', async () => {
  const draft = await draftOf(3);
  device.files.set(photoPath(draft, pageIds()[1]), new Uint8Array(9));
  await expect(saveScan(choices(), {})).rejects.toThrow('page 2 cannot be read');
  await removePage(pageIds()[1]);
  expect((await saveScan(choices(), {})).pageCount).toBe(2);
});

test('under 50 MB free, saving is refused and the draft stays in memory and on disk', async () => {
  const ids = pageIds(await draftOf(2));
  device.freeBytes = 50 * 2 ** 20 - 1;
  await expect(saveScan(choices(), {})).rejects.toThrow('Not enough storage');
  expect(pageIds()).toEqual(ids);
  await resumeAfterRestart();
  device.freeBytes++;
  expect((await saveScan(choices(), {})).pageCount).toBe(2);
});

test('saving holds one decoded photo at a time', async () => {
  await draftOf(5);
  const { Image } = graphics.skia;
  const decode = Image.MakeImageFromEncoded.bind(Image);
  const alive = new Set();
  let most = 0;
  const watch = jest.spyOn(Image, 'MakeImageFromEncoded').mockImplementation((source) => {
    const image = decode(source);
    const dispose = image.dispose.bind(image);
    most = Math.max(most, alive.add(image).size);
    return Object.assign(image, { dispose: () => alive.delete(image) && dispose() });
  });
  await saveScan(choices(), {});
  watch.mockRestore();
  expect([most, alive.size]).toEqual([1, 0]);
});

describe.each([
  new DOMException('The operation failed because it would exceed the quota.', 'QuotaExceededError'),
  new Error('database or disk is full'),
])('when space runs out in the middle of a write (%s)', (error) => {
  test('Save says so, and the scan saves later', async () => {
    await draftOf(1);
    const isInDatabase = !(error instanceof DOMException);
    Object.assign(device, { writes: [], fault: { at: isInDatabase ? 5 : 1, error } });
    await expect(saveScan(choices(), {})).rejects.toThrow(/^Not enough storage/);
    expect([...device.files.keys()].filter((path) => !path.startsWith('drafts'))).toEqual([]);
    expect((await saveScan(choices(), {})).pageCount).toBe(1);
  });

  test('a pick names the photo that did not fit, and an edit says that it is not stored', async () => {
    startDraft('scan');
    device.fault = { at: 1, error };
    expect(await addPhotos([photo(0), photo(1)])).toEqual([
      expect.stringMatching(/^“photo 0.jpg” was not added. Not enough storage/),
    ]);
    Object.assign(device, { writes: [], fault: { at: 0, error } });
    await expect(editCrop(pageIds()[0], { rotation: 90 })).rejects.toThrow(
      /^Not enough storage.*not stored yet/,
    );
  });
});
