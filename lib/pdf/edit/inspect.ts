import type { PDFPage } from '@libpdf/core';

import { UserError } from '@/lib/errors';
import { say } from '@/lib/i18n';
import { refuseOversizedPdf } from '@/lib/pdf/rules';

import { openPdf, tryPassword } from './open';
import { createJpegFinder, type PlacedJpeg } from './placedJpegs';
import { extractJpeg } from './plainJpeg';

/** A PDF that opens without a password is not protected, even if its author restricted printing or copying. */
export async function inspectPdf(
  bytes: Uint8Array,
  name: string,
): Promise<{ pageCount: number; isProtected: boolean }> {
  refuseOversizedPdf(name, bytes.length);
  const opened = await tryPassword(bytes).catch((cause: unknown) => {
    throw new UserError(say('pdf.unreadableFile', { name }), { cause });
  });
  return {
    pageCount: opened.isLocked ? opened.pageCount : opened.document.getPageCount(),
    isProtected: opened.isLocked,
  };
}

/** The largest JPEG that reaches at least half way across the page, so never a logo. */
function mainJpeg(page: PDFPage, placed: PlacedJpeg[]): PlacedJpeg | undefined {
  const area = ({ size }: PlacedJpeg) => size.width * size.height;
  const halfway = Math.min(page.width, page.height) / 2;
  return placed
    .filter(({ size }) => Math.max(size.width, size.height) >= halfway)
    .sort((a, b) => area(b) - area(a))[0];
}

/** The page's main JPEG, not re-encoded. If the page shows it turned, its EXIF orientation says so. */
export async function pageJpeg(pdf: Uint8Array, pageIndex: number): Promise<Uint8Array | null> {
  const document = await openPdf(pdf);
  const page = document.getPage(pageIndex);
  const main = page && mainJpeg(page, createJpegFinder(document)(page));
  return main ? extractJpeg(main.jpeg, main.quarterTurns) : null;
}

export async function pagesWithJpeg(pdf: Uint8Array): Promise<boolean[]> {
  const document = await openPdf(pdf);
  const findJpegs = createJpegFinder(document);
  return document.getPages().map((page) => mainJpeg(page, findJpegs(page)) !== undefined);
}
