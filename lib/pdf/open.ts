import { PDF } from '@libpdf/core';

import { UserError } from '@/lib/errors';
import { say } from '@/lib/i18n';

/** Reads a PDF's index; objects are parsed as they are used. A locked PDF opens too, unauthenticated. */
export async function openPdf(bytes: Uint8Array, password?: string): Promise<PDF> {
  try {
    return await PDF.load(bytes, { credentials: password });
  } catch {
    throw new UserError(say('pdf.unreadable'));
  }
}

/** The bytes in a buffer of their own length: native code is handed the buffer, not the view. */
export async function savePdf(document: PDF): Promise<Uint8Array> {
  const bytes = await document.save();
  return bytes.length === bytes.buffer.byteLength ? bytes : bytes.slice();
}
