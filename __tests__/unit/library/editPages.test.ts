import { createHash } from 'node:crypto';

import { memoryDevice } from '@/__tests__/support/memoryDevice';
import {
  addPages,
  choices,
  compress,
  draftOf,
  openEdit,
  photo,
  protect,
  restart,
  scanOf,
} from '@/__tests__/support/nodeApp';
import {
  checkStructure,
  opensWith,
  readImages,
  readPageJpegs,
  readPageSizes,
  readText,
} from '@/__tests__/support/pdfReaders';
import { deviceInFormat } from '@/__tests__/support/storedLibrary';
import { Cancelled } from '@/lib/errors';
import {
  deleteDocument,
  getDocument,
  hasOriginals,
  moveDocument,
  pageImagePaths,
  renameDocument,
} from '@/lib/features/documents/documents';
import { choicesOf } from '@/lib/features/documents/exportChoices';
import { listUnsavedTexts, openNewText } from '@/lib/features/ocr/unsavedText';
import { createFolder, deleteFolder } from '@/lib/features/organise/folders';
import { drawThumbnail } from '@/lib/features/scan/ahead';
import { addCapture, setRetake } from '@/lib/features/scan/capture';
import { completeCrop } from '@/lib/features/scan/cropSteps';
import { draftForm } from '@/lib/features/scan/draftForm';
import { closeDraft, currentDraft, discardDraft } from '@/lib/features/scan/draftStore';
import { editCrop, editLook, movePage, removePage } from '@/lib/features/scan/editing';
import { flatPreview } from '@/lib/features/scan/previews';
import { findUnsavedDrafts, resumeDraft } from '@/lib/features/scan/recovery';
import { changesNothing } from '@/lib/features/scan/savedPages';
import { saveScan } from '@/lib/features/scan/saveScan';
import { listShares } from '@/lib/features/sharing/history';
import { shareDocument } from '@/lib/features/sharing/sharing';
import { FULL_FRAME } from '@/lib/imaging/geometry';
import { nextTurn } from '@/lib/job';
import { commit, library, query } from '@/lib/storage/library';

let start, device, lease, jpegs;

const digest = (bytes) => createHash('sha256').update(bytes).digest('hex');
const pdfOf = ({ filePath }) => device.files.get(filePath);
const imagesOf = async ({ id }) => (await pageImagePaths(id)).map((path) => digest(device.files.get(path)));
const jpegsIn = (document, password?) => readPageJpegs(pdfOf(document), { password }).map(digest);
const rowsOf = ({ id }) => query(({ pages }) => pages.list({ documentId: id }));
const bytesOnDevice = () => [...device.files.values()].reduce((total, { length }) => total + length, 0);
const look = async (pageId) => (await flatPreview(pageId)).image.dispose();

async function save(changes = {}, copies = [], job = {}) {
  const document = await getDocument(currentDraft().editOf.documentId);
  return saveScan({ ...choicesOf(document), ...changes }, job, copies);
}

function expectUntouched() {
  for (const table of ['document', 'page'])
    expect(device.query(`SELECT * FROM ${table}`)).toEqual(start.query(`SELECT * FROM ${table}`));
  expect([...device.files.keys()].filter((path) => !path.startsWith('drafts/'))).toEqual([
    ...start.files.keys(),
  ]);
}

beforeAll(async () => {
  start = device = await restart(memoryDevice());
  const folderId = (await createFolder('Home', null)).id;
  await commit(({ categories }) => categories.insert({ id: 'bills', name: 'Bills', color: '#10B981' }));
  lease = await scanOf(3, {
    folderId,
    categoryId: 'bills',
    header: 'Signed',
    pageSize: 'Legal',
    fillPage: true,
  });
  await shareDocument(lease, {});
  jpegs = jpegsIn(lease);
});

beforeEach(async () => (device = await restart(start.copy())));

describe('Save', () => {
  test('replaces the document where it is, with its own choices, and until then leaves it untouched', async () => {
    const [, second, third] = await openEdit(lease);
    await removePage(second);
    await movePage(third, 0);
    await editLook((await addPages(photo(1))).pages[2].id, { filter: 'light' });
    await restart(device);
    expectUntouched();

    expect(await findUnsavedDrafts()).toMatchObject([{ pageCount: 3, edited: { name: 'Lease' } }]);
    await openEdit(lease);
    const saved = await save();
    const { id, name, folderId, categoryId, createdAt, pageSize, fillPage, headerText } = lease;
    expect(saved).toMatchObject({
      id,
      name,
      folderId,
      categoryId,
      createdAt,
      pageSize,
      fillPage,
      headerText,
    });
    expect(await query(({ documents }) => documents.list())).toEqual([saved]);
    expect(await listShares(9)).toMatchObject([{ documentId: id, isMissing: false }]);
    checkStructure(pdfOf(saved));
    expect(readText(pdfOf(saved), { page: 3 })).toContain('Signed');
    expect(jpegsIn(saved).map((jpeg) => jpegs.indexOf(jpeg))).toEqual([2, 0, -1]);
    expect(device.files.size).toBe(start.files.size);
    expect(saved.spaceBytes).toBe(bytesOnDevice());
  });

  test.each([
    ['turned', (id) => editCrop(id, { rotation: 90 })],
    ['recropped', (id) => editCrop(id, { corners: FULL_FRAME })],
    ['filtered', (id) => editLook(id, { filter: 'light' })],
    ['brightened', (id) => editLook(id, { brightness: 20 })],
  ])('draws a %s page again, and no other', async (_, change) => {
    await change((await openEdit(lease))[1]);
    expect(jpegsIn(await save()).map((jpeg) => jpegs.indexOf(jpeg))).toEqual([0, -1, 2]);
  });

  test('keeps the JPEGs from PDF to images and back, and draws them again at another quality', async () => {
    await openEdit(lease);
    const images = await save({ format: 'images' });
    expect(await imagesOf(images)).toEqual(jpegs);
    expect(images.spaceBytes).toBe(bytesOnDevice());

    await removePage((await openEdit(images))[0]);
    const fewer = await save();
    expect([fewer.format, digest(device.files.get(fewer.filePath))]).toEqual(['images', jpegs[1]]);

    await openEdit(fewer);
    const pdf = await save({ format: 'pdf', pageSize: 'A4' });
    expect(jpegsIn(pdf)).toEqual(jpegs.slice(1));
    expect(readPageSizes(pdfOf(pdf))[0]).toEqual({ width: 595, height: 842 });

    await openEdit(pdf);
    expect((await save({ quality: 'low' })).sizeBytes).toBeLessThan(0.7 * pdf.sizeBytes);
  });

  test('with a password leaves nothing readable of the document, its copy, its text or its edit', async () => {
    const copy = await compress(lease, 'low', 'copy');
    await openNewText(
      { id: 'read', title: '', text: 'Rent', safeText: '', documentId: lease.id, createdAt: 0 },
      true,
    );
    await look((await openEdit(lease))[0]);
    await addPages(photo());
    const saved = await save({ password: 'abcd' }, [copy]);
    expect(saved).toMatchObject({ id: lease.id, isProtected: true, headerText: null, spaceBytes: null });
    expect(
      [...device.files.values()].map((file) => [opensWith(file).qpdf, opensWith(file, 'abcd').qpdf]),
    ).toEqual([
      [false, true],
      [false, true],
    ]);
    expect(jpegsIn(saved, 'abcd')).toEqual([...jpegs, expect.any(String)]);
    expect([await listUnsavedTexts(), await hasOriginals(lease.id)]).toEqual([[], false]);
  });

  test('numbers only a name that another document has', async () => {
    await scanOf(1, { name: 'Deed', folderId: lease.folderId });
    await openEdit(lease);
    expect((await save({ name: 'deed' })).name).toBe('deed (2)');
  });

  test('loses no page to a missing original, or to a missing page image', async () => {
    const rows = await rowsOf(lease);
    device.files.delete(rows[0].originalPath);
    device.files.delete(rows[1].processedPath);
    await openEdit(lease);
    expect(jpegsIn(await save())).toEqual([jpegs[0], expect.any(String), jpegs[2]]);
  });

  test('that is cancelled or short of storage keeps the document and the edit', async () => {
    device.freeBytes = 0;
    const [first] = await openEdit(lease);
    device.freeBytes = 40e6;
    await removePage(first);
    await expect(save()).rejects.toThrow('Not enough storage');
    device.freeBytes = 1e9;
    const stop = new AbortController();
    const job = { signal: stop.signal, onProgress: (done) => done > 0 && stop.abort() };
    await expect(save({}, [], job)).rejects.toBeInstanceOf(Cancelled);
    expectUntouched();
    expect(jpegsIn(await save())).toEqual(jpegs.slice(1));
  });
});

describe('an edit', () => {
  test('of 100 pages opens without reading or copying a photo, and Pages shows the saved images', async () => {
    const [row] = await rowsOf(lease);
    await commit(async ({ pages }) => {
      for (let index = 3; index < 100; index++) await pages.insert({ ...row, id: `more${index}`, index });
    });
    const read = jest.spyOn(library().files, 'read');
    device.writes = [];
    const ids = await openEdit(lease);
    expect(new Set(ids).size).toBe(100);
    expect(read).not.toHaveBeenCalled();
    expect(device.writes).toEqual([expect.stringMatching(/\.json$/)]);
    await drawThumbnail(ids[99]);
    expect(read.mock.calls).toEqual([[row.processedPath]]);
  });

  test('that was only looked at, or whose changes were taken back, leaves nothing', async () => {
    const [first] = await openEdit(lease);
    await look(first);
    for (const [change, takeBack] of [
      [() => editCrop(first, { rotation: 90 }), () => editCrop(first, { rotation: 0 })],
      [() => movePage(first, 2), () => movePage(first, 0)],
      [() => addPages(photo()), () => removePage(currentDraft().pages[3].id)],
      [() => draftForm.store({ header: '' }), () => draftForm.store({})],
    ]) {
      await change();
      expect(changesNothing(currentDraft())).toBe(false);
      await takeBack();
      expect(changesNothing(currentDraft())).toBe(true);
    }
    await restart(device);
    expect(await findUnsavedDrafts()).toEqual([]);
    expect(device.files.size).toBe(start.files.size);
  });

  test('with every page deleted cannot be saved, and opens whole the next time', async () => {
    for (const id of await openEdit(lease)) await removePage(id);
    for (const format of ['pdf', 'images']) await expect(save({ format })).rejects.toThrow(/page/);
    await restart(device);
    expect(await findUnsavedDrafts()).toEqual([]);
    expectUntouched();
    expect(await openEdit(lease)).toHaveLength(3);
  });

  test('that retakes a saved page and is then discarded leaves the document its photo', async () => {
    const [first] = await openEdit(lease);
    await setRetake(first);
    await addCapture(photo(1));
    expect(currentDraft().pages.map(({ saved }) => Boolean(saved))).toEqual([false, true, true]);
    await discardDraft(currentDraft());
    expectUntouched();
  });

  test('waits beside an unsaved scan, and is the same one when it is opened again', async () => {
    const other = await draftOf(1);
    await removePage((await openEdit(lease))[0]);
    await closeDraft();
    expect(await openEdit(lease)).toHaveLength(2);
    await closeDraft();
    expect(await findUnsavedDrafts()).toHaveLength(2);
    await openEdit(lease);
    await save();
    expect(await findUnsavedDrafts()).toMatchObject([{ id: other.id, pageCount: 1, edited: null }]);
  });

  test('is not cleared away while its first change is still being written', async () => {
    const [first] = await openEdit(lease);
    const { files } = library();
    const { write } = files;
    files.write = (path, bytes) => nextTurn().then(() => write(path, bytes));
    const [, , unsaved] = await Promise.all([movePage(first, 2), closeDraft(), findUnsavedDrafts()]);
    expect(unsaved).toHaveLength(1);
  });

  test('that lost its manifest is rebuilt from its document and its photos', async () => {
    await openEdit(lease);
    await addPages(photo());
    await restart(device);
    device.files.delete([...device.files.keys()].find((path) => path.endsWith('.json')));
    await resumeDraft((await findUnsavedDrafts())[0]);
    expect(jpegsIn(await save())).toEqual([...jpegs, expect.any(String)]);
  });
});

describe('while an edit waits', () => {
  let waiting;
  beforeAll(async () => {
    waiting = await restart(start.copy());
    await look((await openEdit(lease))[0]);
    await addPages(photo(1));
  });
  beforeEach(async () => (device = await restart(waiting.copy())));

  test('a new name and a new folder are kept by its Save', async () => {
    await renameDocument(lease, 'Deed');
    await moveDocument(await getDocument(lease.id), null);
    await openEdit(lease);
    expect(await save()).toMatchObject({ id: lease.id, name: 'Deed', folderId: null, pageCount: 4 });
  });

  test.each([
    ['the document', () => deleteDocument(lease.id)],
    ['its folder', () => deleteFolder({ id: lease.folderId, parentId: null })],
  ])('deleting %s leaves only the added page, as a scan of its own', async (_, remove) => {
    await remove();
    const [unsaved] = await findUnsavedDrafts();
    expect(unsaved).toMatchObject({ pageCount: 1, edited: null });
    expect([...device.files.keys()].filter((path) => !path.endsWith('.json'))).toEqual([unsaved.picturePath]);
    expect(await resumeDraft(unsaved)).toEqual([]);
    const saved = await saveScan(choices(), {});
    await editCrop((await openEdit(saved))[0], { rotation: 90 });
    await restart(device);
    expect(await findUnsavedDrafts()).toMatchObject([{ pageCount: 1, edited: saved }]);
  });

  test.each([
    ['Protect', () => protect(lease, 'abcd'), 1],
    ['Compress with Replace', () => compress(lease, 'low', 'replace'), 2],
  ])('%s is refused, and drops the originals once the edit is discarded', async (_, rewrite, filesLeft) => {
    await expect(rewrite()).rejects.toThrow('Save or discard your changes to “Lease” first');
    expectUntouched();
    await discardDraft((await findUnsavedDrafts())[0]);
    // Nor do the previews of an edit that changed nothing stay behind.
    await look((await openEdit(lease))[0]);
    await closeDraft();
    await rewrite();
    expect(device.files.size).toBe(filesLeft);
    expect([await hasOriginals(lease.id), (await getDocument(lease.id)).spaceBytes]).toEqual([false, null]);
  });

  test('a compressed copy is of the document as it was saved, and has no originals', async () => {
    const copy = await compress(lease, 'low', 'copy');
    expect([copy.pageCount, copy.spaceBytes, await hasOriginals(copy.id)]).toEqual([3, null, false]);
    expect(await openEdit(lease)).toHaveLength(4);
  });
});

describe('a scan from a stored library', () => {
  const storedScan = async () =>
    (await query(({ documents }) => documents.list())).find(({ name }) => /^Lease/.test(name));

  test.each([1, 2, 3, 4])('in format %d is measured, and keeps its crops and JPEGs', async (version) => {
    device = await restart(deviceInFormat(version));
    for (const draft of await findUnsavedDrafts()) await discardDraft(draft);
    const scan = await storedScan();
    const owned = device.query(`SELECT path FROM ownedFile WHERE ownerId = '${scan.id}'`);
    expect(scan.spaceBytes).toBe(owned.reduce((total, { path }) => total + device.files.get(path).length, 0));

    const [before, rows] = [jpegsIn(scan), await rowsOf(scan)];
    for (const id of await openEdit(scan)) await look(id);
    await addPages(photo());
    await restart(device);
    await openEdit(scan);
    const saved = await save();
    expect(jpegsIn(saved)).toEqual([...before, expect.any(String)]);
    expect((await rowsOf(saved)).slice(0, -1)).toEqual(
      rows.map((row) => ({ ...row, id: expect.any(String) })),
    );
  });

  test('is neither bent nor turned by being opened, though it is curled and sideways', async () => {
    device = await restart(deviceInFormat(4));
    for (const draft of await findUnsavedDrafts()) await discardDraft(draft);
    const scan = await storedScan();
    const [{ id, corners, focalLength }] = await rowsOf(scan);
    await commit(({ pages }) => pages.update(id, { bend: null, rotation: 0 }));
    const page = await completeCrop((await openEdit(scan))[0]);
    expect(page.crop).toEqual({ corners, rotation: 0, focalLength });
  });

  test('that an earlier release compressed in place does not get its large images back', async () => {
    const { sizeBytes } = await compress(lease, 'low', 'copy');
    await commit(({ documents }) => documents.update(lease.id, { sizeBytes, quality: 'low' }));
    await openEdit(lease);
    const saved = await save();
    expect(readImages(pdfOf(saved))).toHaveLength(3);
    expect(saved.sizeBytes).toBeLessThan(0.7 * lease.sizeBytes);
  });
});
