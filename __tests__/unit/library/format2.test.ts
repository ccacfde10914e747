import { choices, restart } from '@/__tests__/support/nodeApp';
import { readPageSizes } from '@/__tests__/support/pdfReaders';
import { deviceInFormat } from '@/__tests__/support/storedLibrary';
import { listPdfs } from '@/lib/features/documents/browsing';
import { findReadableElsewhere } from '@/lib/features/documents/protection';
import { readPdf } from '@/lib/features/documents/reading';
import { listUnsavedTexts } from '@/lib/features/ocr/unsavedText';
import { draftForm } from '@/lib/features/scan/draftForm';
import { findUnsavedDrafts, resumeDraft } from '@/lib/features/scan/recovery';
import { saveScan } from '@/lib/features/scan/saveScan';
import { prepareExport, useTextExport } from '@/lib/features/text/textExport';

let device;
beforeEach(async () => (device = await restart(deviceInFormat(2))));

test('opening it keeps every file, and a scan knows its copy', async () => {
  expect(device.files.size).toBe(deviceInFormat(2).files.size);
  const [copy, scan] = await listPdfs(9);
  expect(await findReadableElsewhere(scan)).toEqual({ copies: [copy], original: null, hasUnsavedText: true });
  for (const document of [scan, copy]) expect(readPageSizes(await readPdf(document))).toHaveLength(1);
});

test('the OCR result opens, with what was typed on its Export form', async () => {
  const [unsaved] = await listUnsavedTexts();
  expect(unsaved).toMatchObject({ title: 'Lease', text: 'Lease Agreement', safeText: 'Lease Agreemenl' });
  await prepareExport({ id: unsaved.id });
  expect(useTextExport.getState().pending.form.recall()).toEqual({ name: 'Words', pageSize: 'Legal' });
});

test('the draft resumes with its form and its interrupted pick, and saves', async () => {
  expect(await resumeDraft((await findUnsavedDrafts())[0])).toEqual([expect.stringContaining('photo 2.jpg')]);
  expect(draftForm.recall()).toEqual({ header: 'Minutes', hadPassword: true });
  expect((await saveScan(choices(), {})).pageCount).toBe(1);
});
