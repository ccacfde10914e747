import { PdfDict, type PDF, type PdfRef } from '@libpdf/core';

import { openPdf } from './open';

/** The form's fields that hold a signature. Reading them changes nothing, unlike libpdf's own form model. */
function signedFields(document: PDF): PdfDict[] {
  const resolve = (ref: PdfRef) => document.getObject(ref);
  const dictsIn = (owner: PdfDict | undefined, key: string) => {
    const list = owner?.getArray(key, resolve);
    return Array.from({ length: list?.length ?? 0 }, (_, index) => list?.at(index, resolve)).filter(
      (entry) => entry instanceof PdfDict,
    );
  };
  // A set, so that a field that lists itself among its children is visited once.
  const fields = new Set(dictsIn(document.getCatalog().getDict('AcroForm', resolve), 'Fields'));
  for (const field of fields) dictsIn(field, 'Kids').forEach((child) => fields.add(child));
  return [...fields].filter((field) => field.getDict('V', resolve)?.has('ByteRange'));
}

/** A certificate over the whole document, or over its usage rights, stands in the catalogue's `Perms`. */
export async function isSigned(pdf: Uint8Array): Promise<boolean> {
  const document = await openPdf(pdf);
  return document.getCatalog().has('Perms') || signedFields(document).length > 0;
}

/** Rewriting a PDF voids its signatures. Left in, they would tell readers that it was tampered with. */
export function removeSignatures(document: PDF): void {
  const catalog = document.getCatalog();
  for (const field of signedFields(document)) field.delete('V');
  catalog.getDict('AcroForm', (ref) => document.getObject(ref))?.delete('SigFlags');
  catalog.delete('Perms');
}
