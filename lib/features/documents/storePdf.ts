import { UserError } from '@/lib/errors';
import { say } from '@/lib/i18n';
import { readFile } from '@/lib/storage/library';
import type { AddFile } from '@/lib/storage/newFiles';

import { loadPdfTools } from './loadPdfTools';

/** Writes a PDF, encrypted if there is a password. */
export async function storePdf(addFile: AddFile, pdf: Uint8Array, password = '') {
  const bytes = password ? await (await loadPdfTools()).protectPdf(pdf, password) : pdf;
  const filePath = await addFile('pdf', bytes);
  if (password) {
    // Every readable copy is about to be deleted, so this one has to be whole.
    const stored = await readFile(filePath);
    if (!bytes.every((byte, index) => byte === stored[index])) throw new UserError(say('pdf.protectFailed'));
  }
  return { filePath, sizeBytes: bytes.length };
}
