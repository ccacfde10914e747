import { UserError } from '@/lib/errors';
import { say } from '@/lib/i18n';

import { openPdf, savePdf } from './open';
import { WrongPassword } from './rules';

/** Encrypts with AES-256 (revision 6), and opens the result with the password before returning it. */
export async function protectPdf(pdf: Uint8Array, password: string): Promise<Uint8Array> {
  const document = await openPdf(pdf);
  const userPassword = password.normalize('NFKC');
  document.setProtection({ algorithm: 'AES-256', userPassword, ownerPassword: password });
  const encrypted = await savePdf(document);
  const reopened = await openPdf(encrypted, userPassword);
  if (
    !reopened.isEncrypted ||
    !reopened.isAuthenticated ||
    reopened.getPageCount() !== document.getPageCount()
  ) {
    throw new UserError(say('pdf.protectFailed'));
  }
  return encrypted;
}

/** The PDF without its encryption, for use in memory only. */
export async function unlockPdf(pdf: Uint8Array, password: string): Promise<Uint8Array> {
  for (const spelling of new Set([password.normalize('NFKC'), password])) {
    const document = await openPdf(pdf, spelling);
    if (!document.isAuthenticated) continue;
    document.removeProtection({ ignorePermissions: true });
    return savePdf(document);
  }
  throw new WrongPassword();
}
