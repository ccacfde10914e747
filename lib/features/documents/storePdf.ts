import { UserError } from '@/lib/errors';
import { loadPdfAndHtml } from '@/lib/features/pdfAndHtml/loadPdfAndHtml';
import { say } from '@/lib/i18n';
import { partOf, type Job } from '@/lib/job';
import { readFile } from '@/lib/storage/library';
import type { AddFile } from '@/lib/storage/newFiles';

/** Eight bytes to a step and no callback, as Hermes has no JIT. Each array starts its own buffer. */
function isSame(a: Uint8Array, b: Uint8Array): boolean {
  if (a.length !== b.length) return false;
  const words = (a.length >> 3) * 2;
  const [left, right] = [a, b].map(({ buffer, byteOffset }) => new Int32Array(buffer, byteOffset, words));
  for (let at = 0; at < words; at += 2) {
    if (left[at] !== right[at] || left[at + 1] !== right[at + 1]) return false;
  }
  return a.subarray(4 * words).join() === b.subarray(4 * words).join();
}

/** Writes a PDF, encrypted if there is a password. */
export async function storePdf(addFile: AddFile, pdf: Uint8Array, password = '', job: Job = {}) {
  const bytes = password ? await (await loadPdfAndHtml()).protectPdf(pdf, password, job) : pdf;
  const filePath = await addFile('pdf', bytes);
  // Every readable copy is about to be deleted, so this one has to be whole.
  if (password && !isSame(bytes, await readFile(filePath))) throw new UserError(say('pdf.protectFailed'));
  return { filePath, sizeBytes: bytes.length };
}

/** Splits a job's progress between making a PDF and encrypting it, which takes about as long. */
export function splitForEncryption(job: Job, password = ''): [making: Job, encrypting: Job] {
  return password ? [partOf(job, 0, 0.5), partOf(job, 0.5, 1)] : [job, job];
}
