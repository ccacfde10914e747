import { memoryDevice } from '@/__tests__/support/memoryDevice';
import {
  addPages,
  choices,
  compress,
  draftOf,
  openEdit,
  protect,
  photo,
  restart,
  scanOf,
} from '@/__tests__/support/nodeApp';
import { deleteDocument, moveDocument } from '@/lib/features/documents/documents';
import { createFolder, deleteFolder } from '@/lib/features/organise/folders';
import { addCapture, addPhotos } from '@/lib/features/scan/capture';
import { originalPath } from '@/lib/features/scan/draftFolder';
import { currentDraft } from '@/lib/features/scan/draftStore';
import { editLook, movePage, removePage } from '@/lib/features/scan/editing';
import { findUnsavedDrafts, resumeDraft } from '@/lib/features/scan/recovery';
import { saveScan } from '@/lib/features/scan/saveScan';
import { saveCard } from '@/lib/features/wallet/cards';

const endOf = (bytes) => Buffer.from(bytes.subarray(-8)).toString('latin1');

function expectWhole(device, path) {
  expect(device.files.has(path)).toBe(true);
  expect(endOf(device.files.get(path))).toMatch(path.endsWith('.pdf') ? /%%EOF/ : /\xff\xd9$/);
}

async function resumeAny() {
  const [unsaved, ...others] = await findUnsavedDrafts();
  expect(others).toEqual([]);
  if (unsaved) await resumeDraft(unsaved);
  return unsaved ? currentDraft() : null;
}

/** Restarts, checks that rows and files agree, and describes what the user then has. */
async function stateAfterRestart(device) {
  await restart(device);
  const draft = await resumeAny();
  const owned = device.query('SELECT DISTINCT path FROM ownedFile').map(({ path }) => path);
  const drafted = draft?.pages.map(({ id }) => originalPath(draft, id)) ?? [];
  for (const path of [...owned, ...drafted]) expectWhole(device, path);
  const stored = [...device.files.keys()].filter((path) => !draft || !path.includes(draft.id));
  expect(stored.sort()).toEqual(owned.sort());
  for (const { filePath, sizeBytes } of device.query("SELECT * FROM document WHERE format = 'pdf'")) {
    expect(device.files.get(filePath)).toHaveLength(sizeBytes);
  }
  return {
    documents: device.query('SELECT name, folderId, pageCount, isProtected, quality FROM document'),
    pages: device.query('SELECT "filter" FROM page ORDER BY "index"'),
    rows: ['folder', 'walletCard'].map((table) => device.query(`SELECT id FROM ${table}`).length),
    draft: draft?.pages.map(({ id, look }) => `${parseInt(id, 10)} ${look.filter}`),
  };
}

async function filedScan() {
  const outer = await createFolder('A', null);
  const inner = await createFolder('B', outer.id);
  return { outer, document: await scanOf(1, { folderId: inner.id }) };
}

async function scanWithCopy() {
  const document = await scanOf(1);
  return { document, copy: await compress(document, 'low', 'copy') };
}

/** Of two pages, one is kept and one deleted, and a new one is added. */
async function editedScan() {
  const document = await scanOf(2);
  const [, second] = await openEdit(document);
  await removePage(second);
  await editLook((await addPages(photo(2))).pages[1].id, { filter: 'original' });
  return document;
}

const OPERATIONS = {
  capture: [() => draftOf(1), () => addCapture(photo(1))],
  'add from the gallery': [() => draftOf(1), () => addPhotos([photo(1)])],
  'edit a page': [() => draftOf(2), ({ pages }) => editLook(pages[0].id, { filter: 'light' })],
  'reorder pages': [() => draftOf(2), ({ pages }) => movePage(pages[1].id, 0)],
  'delete a page': [() => draftOf(2), ({ pages }) => removePage(pages[0].id)],
  save: [() => draftOf(2), () => saveScan(choices(), {})],
  'save with a password': [() => draftOf(1), () => saveScan(choices({ password: 'abcd' }), {})],
  'save a card': [() => draftOf(2, 'card'), () => saveCard({ name: 'ID', type: 'id' }, {})],
  'delete a page of a saved scan': [
    () => scanOf(2),
    async (document) => removePage((await openEdit(document))[0]),
  ],
  'capture into an edit': [editedScan, () => addCapture(photo(1))],
  'save an edit': [editedScan, () => saveScan(choices(), {})],
  'save an edit as images': [editedScan, () => saveScan(choices({ format: 'images' }), {})],
  'save an edit with a password': [editedScan, () => saveScan(choices({ password: 'abcd' }), {})],
  'delete a scan while its edit waits': [editedScan, ({ id }) => deleteDocument(id)],
  'compress and replace': [filedScan, async ({ document }) => compress(document, 'low', 'replace')],
  protect: [filedScan, ({ document }) => protect(document, 'abcd')],
  'protect with a copy': [scanWithCopy, ({ document, copy }) => protect(document, 'abcd', [copy])],
  move: [filedScan, ({ document, outer }) => moveDocument(document, outer.id)],
  delete: [filedScan, ({ document }) => deleteDocument(document.id)],
  'delete a folder': [filedScan, ({ outer }) => deleteFolder(outer)],
};

test.each(Object.keys(OPERATIONS))(
  '%s: a failure or a kill at any write leaves the old state or the new',
  async (name) => {
    const [prepare, operate] = OPERATIONS[name];
    const start = await restart(memoryDevice());
    const subject = await prepare();

    async function run(fault) {
      const device = await restart(start.copy());
      await resumeAny();
      Object.assign(device, { writes: [], fault });
      const hasThrown = await operate(subject).then(
        () => false,
        () => true,
      );
      return { hasThrown, writes: device.writes, state: await stateAfterRestart(device) };
    }

    const before = await stateAfterRestart(start.copy());
    const { writes, state: after } = await run(null);
    expect(after).not.toEqual(before);

    for (const at of writes.keys()) {
      for (const kind of ['failure', 'kill']) {
        const { hasThrown, state } = await run({ kind, at });
        // What the user was told must be true. A photo that is on disk is kept even after an error.
        const allowed =
          kind === 'failure' && !/capture|gallery/.test(name)
            ? [hasThrown ? before : after]
            : [before, after];
        expect(allowed.map((each) => ({ kind, write: writes[at], ...each }))).toContainEqual({
          kind,
          write: writes[at],
          ...state,
        });
      }
    }
  },
);
