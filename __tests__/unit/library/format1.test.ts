import { choices, restart } from '@/__tests__/support/nodeApp';
import { readPageSizes, readText } from '@/__tests__/support/pdfReaders';
import { deviceInFormat } from '@/__tests__/support/storedLibrary';
import { browseDocuments } from '@/lib/features/documents/browsing';
import { readPdf } from '@/lib/features/documents/reading';
import { listNotes } from '@/lib/features/notes/notes';
import { listCategories } from '@/lib/features/organise/categories';
import { listFolders } from '@/lib/features/organise/folders';
import { folderPath } from '@/lib/features/organise/folderTree';
import { currentDraft } from '@/lib/features/scan/draftStore';
import { findUnsavedDrafts, resumeDraft } from '@/lib/features/scan/recovery';
import { saveScan } from '@/lib/features/scan/saveScan';
import { useStoredSettings } from '@/lib/features/settings/settings';
import { listShares } from '@/lib/features/sharing/history';
import { documentAsPdf, pdfOfImages } from '@/lib/features/sharing/outgoing';
import { cardSides, listCards } from '@/lib/features/wallet/cards';
import { query, readFile } from '@/lib/storage/library';

let device;
beforeEach(async () => (device = await restart(deviceInFormat(1))));

const find = async (search) => (await browseDocuments({ folderId: null, categoryId: null, search }, 9))[0];

test('opening it keeps every file, and its settings', () => {
  expect(device.files.size).toBe(deviceInFormat(1).files.size);
  expect(useStoredSettings.getState()).toMatchObject({
    defaultPageSize: 'Letter',
    torchDefault: true,
    autoBoost: true,
  });
});

test('a scan opens, with its folder, category and edits', async () => {
  const scan = await find('lodz');
  expect(readText(await readPdf(scan), { page: 2 })).toContain('Signed copy');
  expect(folderPath(await listFolders(), scan.folderId).map(({ name }) => name)).toEqual(['Home', 'Flat']);
  expect(await listCategories()).toEqual([{ id: scan.categoryId, name: 'Contracts', color: '#10B981' }]);
  expect(await query(({ pages }) => pages.list({ documentId: scan.id }))).toMatchObject([
    { side: 'front', filter: 'auto', corners: { length: 4 } },
    { side: 'back', filter: 'light', contrast: 20 },
  ]);
});

test('the protected PDF, the images, the card and the note open', async () => {
  expect(readText(await readPdf(await find('secret'), 'abcd'))).toContain('The code is 1234.');
  expect(readPageSizes(await (await documentAsPdf(await find('photo'), {})).read())).toHaveLength(1);
  const [card] = await listCards();
  expect(card).toMatchObject({ name: 'Driving', type: 'licence' });
  expect(
    readPageSizes(await pdfOfImages(card.name, cardSides(card), { pageSize: 'A4' }, {}).read()),
  ).toHaveLength(2);
  expect(await listNotes(9)).toMatchObject([{ title: 'Shopping', body: 'Tea\nRice' }]);
});

test('compressed copies are linked to their originals, and namesakes are not', async () => {
  const old = deviceInFormat(1);
  const [scan] = old.query("SELECT * FROM document WHERE name LIKE 'Lease%'");
  const rows = {
    copy: { name: `${scan.name} (2)` },
    copyOfCopy: { name: `${scan.name} (2) (2)` },
    added: { name: 'Bill', kind: 'import' },
    namesake: { name: 'Bill (2)', kind: 'import' },
    addedCopy: { name: 'Bill (3)', kind: 'import', quality: 'low' },
  };
  for (const [id, changes] of Object.entries(rows)) {
    const row = Object.values({ ...scan, quality: 'high', ...changes, id });
    await old.start().sql.runAsync(`INSERT INTO document VALUES (${row.map(() => '?')})`, row);
  }
  await restart(old);
  expect(old.query('SELECT id, originalId FROM document WHERE originalId NOT NULL ORDER BY id')).toEqual([
    { id: 'addedCopy', originalId: 'added' },
    { id: 'copy', originalId: scan.id },
    { id: 'copyOfCopy', originalId: scan.id },
  ]);
});

test('the Shared list opens', async () => {
  const shares = await listShares(9);
  expect(Object.fromEntries(shares.map(({ fileName, isMissing }) => [fileName, isMissing]))).toEqual({
    'Lease Łódź.pdf': false,
    'Gone.pdf': true,
    'Driving.pdf': false,
    'Shopping.txt': false,
    'Words.txt': false,
  });
  expect(`${Buffer.from(await readFile(shares.find(({ textPath }) => textPath).textPath))}`).toBe(
    'Read from a photo',
  );
});

test('the draft resumes with its edits, and saves', async () => {
  expect(await resumeDraft((await findUnsavedDrafts())[0])).toEqual([]);
  expect(currentDraft()).toMatchObject({
    mode: 'batch',
    pages: [
      { isConfirmed: true, look: { filter: 'color', brightness: 10 } },
      { isConfirmed: false, setByUser: { corners: true }, crop: { rotation: 90 } },
    ],
  });
  expect(readPageSizes(await readPdf(await saveScan(choices(), {})))).toHaveLength(2);
});
