import { memoryDevice } from '@/__tests__/support/memoryDevice';
import { choices, compress, draftOf, protect, restart, scanOf } from '@/__tests__/support/nodeApp';
import { browseDocuments } from '@/lib/features/documents/browsing';
import { deleteDocument, moveDocument, renameDocument } from '@/lib/features/documents/documents';
import { saveCategory } from '@/lib/features/organise/categories';
import { createFolder, deleteFolder, moveFolder } from '@/lib/features/organise/folders';
import { saveScan } from '@/lib/features/scan/saveScan';
import { listShares, removeShare } from '@/lib/features/sharing/history';
import { shareDocument, shareLooseText } from '@/lib/features/sharing/sharing';
import { migrate } from '@/lib/storage/migrations';
import { sweepLeftovers } from '@/lib/storage/sweep';

let device;
beforeEach(async () => (device = await restart(memoryDevice())));

const names = () => device.query('SELECT name FROM document ORDER BY name').map(({ name }) => name);
const found = async (search) =>
  (await browseDocuments({ folderId: null, categoryId: null, search }, 9)).map(({ name }) => name);

test('a duplicate name gets a suffix on save, rename and move, but only in the same folder', async () => {
  const folder = await createFolder('Home', null);
  const first = await scanOf(1);
  await scanOf(1, { name: 'lease' });
  const filed = await scanOf(1, { folderId: folder.id });
  await renameDocument(first, ' Lease ');
  expect(names()).toEqual(['Lease', 'Lease', 'lease (2)']);
  await moveDocument(filed, null);
  expect(names()).toEqual(['Lease', 'Lease (3)', 'lease (2)']);
  expect((await createFolder('Home', null)).name).toBe('Home (2)');
});

test('a name is only ever text, and search ignores case and accents in every folder', async () => {
  const name = `Łódź "50%_'); DROP TABLE document; --`;
  await scanOf(1, { name, folderId: (await createFolder('Deep', null)).id });
  await scanOf(1, { name: 'Привет 500' });
  expect([await found('LODZ'), await found('%_'), await found('пРИ')]).toEqual([
    [name],
    [name],
    ['Привет 500'],
  ]);
});

test('category names are unique, and a folder cannot move into itself or below', async () => {
  await saveCategory({ name: 'Bills', color: '#EF4444' });
  await expect(saveCategory({ name: ' bills', color: '#EF4444' })).rejects.toThrow('already a category');
  const outer = await createFolder('A', null);
  const inner = await createFolder('B', outer.id);
  for (const { id } of [outer, inner]) await expect(moveFolder(outer, id)).rejects.toThrow('into itself');
});

test('a scan whose folder was deleted meanwhile is saved at the top level', async () => {
  const folder = await createFolder('Gone', null);
  await deleteFolder(folder);
  expect((await scanOf(1, { folderId: folder.id })).folderId).toBeNull();
});

test('a share is recorded as the sheet opens, and outlives its document as "file missing"', async () => {
  const document = await scanOf(1);
  await shareDocument(document, {});
  expect(await listShares(9)).toMatchObject([{ fileName: 'Lease.pdf', format: 'pdf', isMissing: false }]);
  await deleteDocument(document.id);
  expect(await listShares(9)).toMatchObject([{ fileName: 'Lease.pdf', isMissing: true }]);
  expect(device.files.size).toBe(0);
});

test('loose shared text is kept until its entry is removed', async () => {
  await shareLooseText('Words', 'Привет');
  const [entry] = await listShares(9);
  expect(`${Buffer.from(device.files.get(entry.textPath))}`).toBe('Привет');
  await removeShare(entry.id);
  expect(device.files.size).toBe(0);
});

test('a compressed copy owns its files', async () => {
  const document = await scanOf(1);
  const copy = await compress(document, 'low', 'copy');
  await deleteDocument(document.id);
  expect([...device.files.keys()].sort()).toEqual([copy.filePath, copy.thumbnailPath].sort());
});

test('after Protect, neither the password nor the header is anywhere in storage', async () => {
  await protect(await scanOf(2, { header: 'Secret header' }), 'sesame-1234');
  expect(device.files.size).toBe(1);
  expect(Buffer.concat([device.dump(), ...device.files.values()]).toString('latin1')).not.toMatch(
    /Secret header|sesame/,
  );
});

test('a sweep at any moment of a save takes nothing', async () => {
  await draftOf(3);
  let isSaving = true;
  const saving = saveScan(choices(), {}).finally(() => (isSaving = false));
  while (isSaving) await Promise.all([sweepLeftovers(), new Promise(setImmediate)]);
  await saving;
  expect([...device.files.keys()].sort()).toEqual(
    device
      .query('SELECT path FROM ownedFile')
      .map(({ path }) => path)
      .sort(),
  );
  expect(device.files.size).toBe(8);
});

test('a new database never sweeps the files of a lost one, on any later launch', async () => {
  await scanOf(1);
  const withoutDatabase = memoryDevice({ files: device.files });
  await restart(await restart(withoutDatabase));
  expect(withoutDatabase.files).toEqual(device.files);
});

test('migrations run once each, a failed one changes nothing, and a newer format is refused', async () => {
  const empty = memoryDevice();
  const { sql } = empty.start();
  const steps = ['CREATE TABLE a (x)', 'INSERT INTO a VALUES (1)'];
  await migrate(sql, steps.slice(0, 1));
  await expect(migrate(sql, [steps[0], `${steps[1]}; nonsense`])).rejects.toThrow('syntax');
  await migrate(sql, steps);
  await migrate(sql, steps);
  expect(empty.query('SELECT x FROM a')).toEqual([{ x: 1 }]);
  await expect(migrate(sql, steps.slice(0, 1))).rejects.toThrow('newer version');
});

test('a scan saves although the category chosen for it has been deleted since', async () => {
  expect(await scanOf(1, { categoryId: 'gone' })).toMatchObject({ categoryId: null });
});
