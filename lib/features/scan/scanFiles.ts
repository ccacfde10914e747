import { newId } from '@/lib/device/runtime/ids';
import { UserError } from '@/lib/errors';
import { pdfOptions, type ExportChoices } from '@/lib/features/documents/exportChoices';
import { splitForEncryption, storePdf } from '@/lib/features/documents/storePdf';
import { thumbnailOfJpeg } from '@/lib/features/documents/thumbnail';
import { loadPdfAndHtml } from '@/lib/features/pdfAndHtml/loadPdfAndHtml';
import { say } from '@/lib/i18n';
import type { Job } from '@/lib/job';
import { readFile } from '@/lib/storage/library';
import type { AddFile } from '@/lib/storage/newFiles';
import type { Page } from '@/lib/storage/records';

import type { Draft } from './draft';
import { photoPath } from './draftFolder';
import { finishPages } from './finishing';

/**
 * Writes a draft's files into the library, except those that are there already, and returns them with the rows of
 * its pages. With a password there is only the encrypted PDF.
 */
export async function writeScanFiles(
  addFile: AddFile,
  draft: Draft,
  choices: ExportChoices,
  password: string,
  job: Job,
) {
  if (draft.pages.length === 0) throw new UserError(say('pdf.noPages'));
  const [making, encrypting] = splitForEncryption(job, password);
  const rows: Omit<Page, 'documentId'>[] = [];
  let thumbnailPath: string | null = null;

  async function* jpegs() {
    for await (const { page, index, jpeg, thumbnail, keptPath } of finishPages(
      draft,
      choices.quality,
      making,
    )) {
      if (!password) {
        const { id, crop, look, side, flattensCurves, saved } = page;
        thumbnailPath ??= await addFile('jpg', thumbnail ?? (await thumbnailOfJpeg(jpeg)));
        rows.push({
          id: newId(),
          index,
          originalPath: saved?.originalPath ?? (await addFile('jpg', await readFile(photoPath(draft, id)))),
          processedPath: keptPath ?? (await addFile('jpg', jpeg)),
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
  return { ...file, thumbnailPath, rows };
}
