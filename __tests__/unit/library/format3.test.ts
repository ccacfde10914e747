import { choices, restart } from '@/__tests__/support/nodeApp';
import { readImages, readPageSizes } from '@/__tests__/support/pdfReaders';
import { deviceInFormat } from '@/__tests__/support/storedLibrary';
import { listPdfs } from '@/lib/features/documents/browsing';
import { readPdf } from '@/lib/features/documents/reading';
import { findUnsavedDrafts, resumeDraft } from '@/lib/features/scan/recovery';
import { saveScan } from '@/lib/features/scan/saveScan';

test('opening it keeps every file, and Fill the page for the scan and for the next', async () => {
  const device = await restart(deviceInFormat(3));
  expect(device.files.size).toBe(deviceInFormat(3).files.size);
  const [scan] = await listPdfs(9);
  expect([scan.fillPage, choices().fillPage]).toEqual([true, true]);
  expect(readPageSizes(await readPdf(scan))).toHaveLength(1);
});

test('the draft resumes with a long picture that was cut and one that was half cut, and saves', async () => {
  await restart(deviceInFormat(3));
  expect(await resumeDraft((await findUnsavedDrafts())[0])).toEqual([]);
  const pdf = await readPdf(await saveScan(choices(), {}));
  expect(readImages(pdf)).toMatchObject(Array(8).fill({ width: 280, height: 396 }));
});

test.each([1, 2])('a library in format %d comes up with its margins', async (version) => {
  await restart(deviceInFormat(version));
  const fills = [choices(), ...(await listPdfs(9))].map(({ fillPage }) => fillPage);
  expect(fills).toEqual([false, false, false]);
});
