import { loadPdfAndHtml } from '@/lib/features/pdfAndHtml/loadPdfAndHtml';
import type { Job } from '@/lib/job';
import { readFile } from '@/lib/storage/library';
import type { Document } from '@/lib/storage/records';

/** A document with its PDF read into memory, decrypted if `password` is set. */
export interface OpenedPdf {
  document: Document;
  pdf: Uint8Array;
  password?: string;
  /** Any rewriting voids a digital signature, so such a PDF is only ever copied. */
  isSigned: boolean;
}

/** A document's PDF, decrypted in memory if it is protected. */
export async function readPdf(document: Document, password = '', job: Job = {}): Promise<Uint8Array> {
  const stored = await readFile(document.filePath);
  return document.isProtected ? (await loadPdfAndHtml()).unlockPdf(stored, password, job) : stored;
}

export async function openForRewriting(
  document: Document,
  password?: string,
  job: Job = {},
): Promise<OpenedPdf> {
  const pdf = await readPdf(document, password, job);
  // The app signs nothing, so only a PDF from outside needs parsing to find out.
  const isSigned = document.kind === 'import' && (await (await loadPdfAndHtml()).isSigned(pdf));
  return { document, pdf, password, isSigned };
}

export async function checkPassword(document: Document, password: string): Promise<string> {
  return (await loadPdfAndHtml()).acceptedPassword(await readFile(document.filePath), password);
}
