import type { PDF } from '@libpdf/core';

import { UserError } from '@/lib/errors';
import { say } from '@/lib/i18n';
import { partOf, type Job } from '@/lib/job';
import { WrongPassword } from '@/lib/pdf/rules';

import { openPdf, savePdf, tryPassword } from './open';
import { removeSignatures } from './signatures';

/** The first version whose readers know AES-256. */
const AES_256_VERSION = '1.7';

function saveUnencrypted(document: PDF, job: Job): Promise<Uint8Array> {
  document.removeProtection({ ignorePermissions: true });
  return savePdf(document, job);
}

/** Encrypts with AES-256 (revision 6), and opens the result with the password before returning it. */
export async function protectPdf(pdf: Uint8Array, password: string, job: Job = {}): Promise<Uint8Array> {
  const source = await openPdf(pdf);
  const decrypted = source.isEncrypted ? 0.5 : 0;
  const document = source.isEncrypted
    ? await openPdf(await saveUnencrypted(source, partOf(job, 0, decrypted)))
    : source;
  removeSignatures(document);
  // The standard has readers normalise what is typed; qpdf and poppler do not. A PDF has two passwords, so
  // each kind of reader gets its own spelling of a password such as "m²".
  const userPassword = password.normalize('NFKC');
  // An author's limits on printing and copying stay, so such a PDF gets a random owner password.
  const access = source.isEncrypted ? { permissions: source.getPermissions() } : { ownerPassword: password };
  document.setProtection({ algorithm: 'AES-256', userPassword, ...access });
  document.upgradeVersion(AES_256_VERSION);
  const encrypted = await savePdf(document, partOf(job, decrypted, 1));

  const check = await tryPassword(encrypted, userPassword);
  if (
    check.isLocked ||
    !check.document.isEncrypted ||
    check.document.getPageCount() !== source.getPageCount()
  ) {
    throw new UserError(say('pdf.protectFailed'));
  }
  return encrypted;
}

async function openWithPassword(pdf: Uint8Array, typed: string) {
  for (const spelling of new Set([typed.normalize('NFKC'), typed])) {
    const opened = await tryPassword(pdf, spelling);
    if (!opened.isLocked) return { document: opened.document, spelling };
  }
  throw new WrongPassword();
}

/** The spelling of a typed password that opens the PDF, found without decrypting its pages. */
export const acceptedPassword = async (pdf: Uint8Array, typed: string) =>
  (await openWithPassword(pdf, typed)).spelling;

/** The PDF without its encryption, for use in memory only. */
export async function unlockPdf(pdf: Uint8Array, password: string, job: Job = {}): Promise<Uint8Array> {
  return saveUnencrypted((await openWithPassword(pdf, password)).document, job);
}
