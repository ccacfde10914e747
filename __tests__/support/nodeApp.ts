// The app's features in Node, on a memory device. Import this before any of them.
import '@/__tests__/support/nodeDevice';

import { graphics } from '@/lib/device/graphics/graphics';
import { compressDocument } from '@/lib/features/documents/compression';
import { defaultChoices } from '@/lib/features/documents/exportChoices';
import { protectDocument } from '@/lib/features/documents/protection';
import { openForRewriting } from '@/lib/features/documents/reading';
import { launch } from '@/lib/features/launch';
import { addPhotos } from '@/lib/features/scan/capture';
import { closeDraft, currentDraft, startDraft } from '@/lib/features/scan/draftStore';
import { editName } from '@/lib/features/scan/editDraft';
import { confirmCrop, editCrop } from '@/lib/features/scan/editing';
import { resumeDraft } from '@/lib/features/scan/recovery';
import { saveScan } from '@/lib/features/scan/saveScan';
import { reencodeJpeg } from '@/lib/imaging/drawing/jpeg';
import { loadGraphics } from '@/scripts/support/nodeGraphics';

import { sampleJpeg } from './samplePhotos';

const photos = [];

beforeAll(async () => {
  Object.assign(graphics, await loadGraphics());
  photos.push(...[0, 1, 2].map((index) => reencodeJpeg(graphics, sampleJpeg(index), 600, 95).jpeg));
});

export const pickedFile = (name, bytes) => ({
  name,
  size: bytes.length,
  read: async () => bytes,
  release: async () => {},
});

export const photo = (index = 0) => pickedFile(`photo ${index}.jpg`, photos[index % photos.length]);

export const choices = (changes = {}) => ({ ...defaultChoices(null, 'Lease'), ...changes });

/** Starts the app afresh, and waits for the tidying that follows a launch. */
export async function restart(device) {
  await closeDraft();
  await launch(device.start());
  await new Promise((resolve) => setTimeout(resolve));
  device.writes = [];
  return device;
}

export async function addPages(...files) {
  expect(await addPhotos(files)).toEqual([]);
  for (const { id } of currentDraft().pages.slice(-files.length)) {
    // The samples are flat and upright, and saying so spares most of a page's work.
    await editCrop(id, { rotation: 0, flattensCurves: false });
    await confirmCrop(id);
  }
  return currentDraft();
}

export function draftOf(pageCount, purpose = 'scan') {
  startDraft(purpose);
  return addPages(...Array.from({ length: pageCount }, (_, index) => photo(index)));
}

/** Opens a saved scan for editing, and returns the ids of its pages. */
export async function openEdit(document) {
  expect(await resumeDraft(editName(document))).toEqual([]);
  return currentDraft().pages.map(({ id }) => id);
}

export const protect = async (document, password, copies = [], job = {}) =>
  protectDocument(await openForRewriting(document), password, copies, job);

export const compress = async (document, level, target) =>
  compressDocument(await openForRewriting(document), level, target, {});

export async function scanOf(pageCount, changes = {}) {
  await draftOf(pageCount);
  return saveScan(choices(changes), {});
}
