import { create } from 'zustand';

import { graphics } from '@/lib/device/graphics/graphics';
import { newId } from '@/lib/device/runtime/ids';
import { insertDocument } from '@/lib/features/documents/documents';
import {
  documentFields,
  pdfOptions,
  withoutPassword,
  type ExportChoices,
} from '@/lib/features/documents/exportChoices';
import { splitForEncryption, storePdf } from '@/lib/features/documents/storePdf';
import type { FormKeeper } from '@/lib/features/formKeeper';
import { deleteText } from '@/lib/features/ocr/unsavedText';
import { loadPdfAndHtml } from '@/lib/features/pdfAndHtml/loadPdfAndHtml';
import { stopIfCancelled, type Job } from '@/lib/job';
import { commit, commitQuietly, query } from '@/lib/storage/library';
import { withNewFiles } from '@/lib/storage/newFiles';
import type { Document } from '@/lib/storage/records';
import type { ImportedFile } from '@/lib/text/importFile';

export interface TextExport {
  /** Tells this text from others: the id of its note or OCR result, or the name of its file. */
  id: string;
  origin: 'note' | 'ocr' | 'import';
  title: string;
  text: Pick<ImportedFile, 'kind' | 'source'>;
}

/** The text on its way to the Export form, which is too long for a route's parameters. */
export const useTextExport = create<{ pending: (TextExport & { form: FormKeeper }) | null }>(() => ({
  pending: null,
}));

export async function prepareExport(text: TextExport): Promise<void> {
  const { id } = text;
  const typed = await query(({ typedExports }) => typedExports.get(id));
  const form: FormKeeper = {
    recall: () => typed?.fields ?? {},
    store: (fields) =>
      commitQuietly(async ({ typedExports }) => {
        await typedExports.delete(id);
        await typedExports.insert({ id, fields: withoutPassword(fields) });
      }),
  };
  useTextExport.setState({ pending: { ...text, form } });
}

export function saveTextPdf(
  { id, origin, text }: TextExport,
  choices: ExportChoices,
  job: Job,
): Promise<Document> {
  return withNewFiles(async (addFile) => {
    const { buildTextPdf, contentOf, pdfFonts } = await loadPdfAndHtml();
    const [making, encrypting] = splitForEncryption(job, choices.password);
    const blocks = await contentOf(text, making);
    const { pdf, pageCount } = await graphics.whileAllowed(() =>
      buildTextPdf(graphics, blocks, pdfOptions(choices), pdfFonts, making),
    );
    const file = await storePdf(addFile, pdf, choices.password, encrypting);
    stopIfCancelled(job);
    const fields = {
      ...documentFields(choices),
      ...file,
      id: newId(),
      kind: origin,
      pageCount,
      fillPage: false,
      thumbnailPath: null,
    };
    return commit(async (repository) => {
      // The PDF takes over from an OCR result and from the form, and a protected one must leave neither readable.
      await deleteText(repository, id);
      return insertDocument(repository, fields);
    });
  });
}
