import { clearCacheCopies } from '@/lib/device/files/cache';
import { newId } from '@/lib/device/runtime/ids';
import { insertDocument } from '@/lib/features/documents/documents';
import { documentFields, pdfOptions, type ExportChoices } from '@/lib/features/documents/exportChoices';
import { splitForEncryption, storePdf } from '@/lib/features/documents/storePdf';
import { loadPdfAndHtml } from '@/lib/features/pdfAndHtml/loadPdfAndHtml';
import { stopIfCancelled, type Job } from '@/lib/job';
import { commit, readFile } from '@/lib/storage/library';
import { withNewFiles } from '@/lib/storage/newFiles';
import type { Document, Page } from '@/lib/storage/records';

import { photoPath } from './draftFolder';
import { currentDraft, retireDraft } from './draftStore';
import { finishPages } from './finishing';

/** Turns the open draft into a document. The draft goes only once the document is committed. */
export async function saveScan(choices: ExportChoices, job: Job): Promise<Document> {
  const draft = currentDraft();
  const fields = documentFields(choices);
  const password = fields.isProtected ? choices.password : '';
  const [making, encrypting] = splitForEncryption(job, password);

  const document = await withNewFiles(async (addFile) => {
    const rows: Page[] = [];
    let thumbnailPath: string | null = null;

    async function* jpegs() {
      for await (const { page, index, jpeg, thumbnail } of finishPages(draft, choices.quality, making)) {
        if (!fields.isProtected) {
          thumbnailPath ??= await addFile('jpg', thumbnail);
          const originalPath = await addFile('jpg', await readFile(photoPath(draft, page.id)));
          const processedPath = await addFile('jpg', jpeg);
          const { crop, look, side, flattensCurves } = page;
          rows.push({
            id: newId(),
            documentId: draft.id,
            index,
            originalPath,
            processedPath,
            side,
            ...crop,
            bend: crop.bend ?? null,
            flattensCurves,
            ...look,
          });
        }
        yield jpeg;
      }
    }

    async function asImages() {
      let sizeBytes = 0;
      for await (const jpeg of jpegs()) sizeBytes += jpeg.length;
      return { filePath: rows[0].processedPath, sizeBytes };
    }

    async function asPdf() {
      const { buildScanPdf, pdfFonts } = await loadPdfAndHtml();
      const pdf = await buildScanPdf(jpegs(), pdfOptions(choices), pdfFonts);
      return storePdf(addFile, pdf, password, encrypting);
    }

    const file = await (choices.format === 'pdf' ? asPdf() : asImages());
    stopIfCancelled(job);
    return commit(async (repository) => {
      const pageCount = draft.pages.length;
      const saved = await insertDocument(repository, {
        ...fields,
        ...file,
        id: draft.id,
        kind: 'scan',
        pageCount,
        thumbnailPath,
      });
      for (const row of rows) await repository.pages.insert(row);
      return saved;
    });
  });

  await retireDraft(draft);
  if (document.isProtected) await clearCacheCopies().catch(() => {});
  return document;
}
