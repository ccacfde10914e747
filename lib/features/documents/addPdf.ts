import type { PickedFile } from '@/lib/device/files/pickedFile';
import { newId } from '@/lib/device/runtime/ids';
import { nameFromFile } from '@/lib/features/names';
import { loadPdfAndHtml } from '@/lib/features/pdfAndHtml/loadPdfAndHtml';
import { stopIfCancelled, type Job } from '@/lib/job';
import { refuseOversizedPdf } from '@/lib/pdf/rules';
import { commit } from '@/lib/storage/library';
import { withNewFiles } from '@/lib/storage/newFiles';
import type { Document } from '@/lib/storage/records';

import { insertDocument } from './documents';
import { storePdf } from './storePdf';
import { thumbnailOfJpeg } from './thumbnail';

async function thumbnailOf(pdf: Uint8Array): Promise<Uint8Array | null> {
  const jpeg = await (await loadPdfAndHtml()).pageJpeg(pdf, 0);
  return jpeg && thumbnailOfJpeg(jpeg);
}

/** Copies a PDF into the library, byte for byte. */
export async function addPdf(file: PickedFile, folderId: string | null, job: Job): Promise<Document> {
  refuseOversizedPdf(file.name, file.size);
  const pdf = await file.read();
  const { pageCount, isProtected } = await (await loadPdfAndHtml()).inspectPdf(pdf, file.name);
  // A picture that will not decode is no reason to refuse the PDF: the list shows an icon instead.
  const thumbnail = isProtected ? null : await thumbnailOf(pdf).catch(() => null);

  return withNewFiles(async (addFile) => {
    const stored = await storePdf(addFile, pdf);
    const thumbnailPath = thumbnail && (await addFile('jpg', thumbnail));
    stopIfCancelled(job);
    return commit((repository) =>
      insertDocument(repository, {
        ...stored,
        id: newId(),
        name: nameFromFile(file.name),
        kind: 'import',
        format: 'pdf',
        folderId,
        categoryId: null,
        thumbnailPath,
        pageCount,
        pageSize: 'Fit',
        fillPage: false,
        headerText: null,
        isProtected,
        quality: 'high',
      }),
    );
  });
}
