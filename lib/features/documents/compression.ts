import { graphics } from '@/lib/device/graphics/graphics';
import { loadPdfAndHtml } from '@/lib/features/pdfAndHtml/loadPdfAndHtml';
import { refuseWhileEditWaits } from '@/lib/features/scan/recovery';
import { stopIfCancelled, type Job } from '@/lib/job';
import type { Quality } from '@/lib/pdf/options';
import { commit, library } from '@/lib/storage/library';
import { withNewFiles } from '@/lib/storage/newFiles';
import type { Document } from '@/lib/storage/records';

import { insertCopy, rewriteDocument } from './documents';
import type { OpenedPdf } from './reading';
import { splitForEncryption, storePdf } from './storePdf';

export const COMPRESS_TARGETS = ['copy', 'replace'] as const;
export type CompressTarget = (typeof COMPRESS_TARGETS)[number];

export async function estimateSize({ document, pdf }: OpenedPdf, level: Quality, job: Job): Promise<number> {
  const estimate = await (await loadPdfAndHtml()).estimateCompressedSize(graphics, pdf, level, job);
  return estimate < pdf.length ? Math.min(estimate, document.sizeBytes) : document.sizeBytes;
}

/** The smaller document, or null if the PDF is already as small as this level makes it. It has no originals. */
export async function compressDocument(
  { document, pdf, password, isSigned }: OpenedPdf,
  level: Quality,
  target: CompressTarget,
  job: Job,
): Promise<Document | null> {
  const replaces = target === 'replace' && !isSigned;
  if (replaces) await refuseWhileEditWaits(document);
  const [making, encrypting] = splitForEncryption(job, password);
  const smaller = await (await loadPdfAndHtml()).shrinkPdfImages(graphics, pdf, level, making);
  if (!smaller) return null;

  return withNewFiles(async (addFile) => {
    const changes = { ...(await storePdf(addFile, smaller, password, encrypting)), quality: level };
    stopIfCancelled(job);
    if (replaces)
      return commit((repository, releaseFiles) =>
        rewriteDocument(repository, releaseFiles, document, changes),
      );
    const { files } = library();
    const source = document.thumbnailPath;
    const thumbnailPath =
      source && (await files.exists(source)) ? await addFile('jpg', await files.read(source)) : null;
    return commit((repository) => insertCopy(repository, document, { ...changes, thumbnailPath }));
  });
}
