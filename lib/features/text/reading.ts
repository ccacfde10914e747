import { create } from 'zustand';

import type { PickedFile } from '@/lib/device/files/pickedFile';
import { addNote } from '@/lib/features/notes/notes';
import { loadPdfAndHtml } from '@/lib/features/pdfAndHtml/loadPdfAndHtml';
import type { Job } from '@/lib/job';
import { readFile } from '@/lib/storage/library';
import type { ImportedFile } from '@/lib/text/importFile';
import { refuseUnsupportedText } from '@/lib/text/importRules';

/** The file in the File reader. `html` is its sanitised form, if it is a web page. */
export const useReading = create<{ file: ImportedFile | null; html: string | null }>(() => ({
  file: null,
  html: null,
}));

export async function openForReading(
  { name, size, read }: Omit<PickedFile, 'release'>,
  job: Job,
): Promise<void> {
  refuseUnsupportedText(name, size);
  const { readImportedFile, safeHtml } = await loadPdfAndHtml();
  const file = readImportedFile(name, await read());
  useReading.setState({ file, html: file.kind === 'html' ? await safeHtml(file.source, job) : null });
}

export const openStoredText = (name: string, path: string, job: Job) =>
  openForReading({ name, size: 0, read: () => readFile(path) }, job);

export async function saveFileAsNote(file: ImportedFile, job: Job): Promise<string> {
  const { contentOf, plainTextOf } = await loadPdfAndHtml();
  const body = file.kind === 'html' ? plainTextOf(await contentOf(file, job)) : file.source;
  return addNote(file.title, body, 'import');
}
