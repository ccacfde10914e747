import { create } from 'zustand';

import { graphics } from '@/lib/device/graphics';
import { newId } from '@/lib/device/ids';
import { insertDocument } from '@/lib/features/documents/documents';
import { documentFields, pdfOptions, type ExportChoices } from '@/lib/features/documents/exportChoices';
import { loadPdfTools } from '@/lib/features/documents/loadPdfTools';
import { storePdf } from '@/lib/features/documents/storePdf';
import { stopIfCancelled, type Job } from '@/lib/job';
import { commit } from '@/lib/storage/library';
import { withNewFiles } from '@/lib/storage/newFiles';
import type { Document } from '@/lib/storage/records';
import type { ImportedFile } from '@/lib/text/importFile';

export interface TextExport {
  origin: 'note' | 'ocr' | 'import';
  title: string;
  text: Pick<ImportedFile, 'kind' | 'source'>;
}

/** The text on its way to the Export form, which is too long for a route's parameters. */
export const useTextExport = create<{ pending: TextExport | null }>(() => ({ pending: null }));

export function saveTextPdf(
  { origin, text }: TextExport,
  choices: ExportChoices,
  job: Job,
): Promise<Document> {
  return withNewFiles(async (addFile) => {
    const { buildTextPdf, contentOf, pdfFonts } = await loadPdfTools();
    const blocks = await contentOf(text, job);
    const { pdf, pageCount } = await buildTextPdf(graphics, blocks, pdfOptions(choices), pdfFonts, job);
    const file = await storePdf(addFile, pdf, choices.password);
    stopIfCancelled(job);
    const fields = {
      ...documentFields(choices),
      ...file,
      id: newId(),
      kind: origin,
      pageCount,
      thumbnailPath: null,
    };
    return commit((repository) => insertDocument(repository, fields));
  });
}
