import { newId } from '@/lib/device/runtime/ids';
import { UserError } from '@/lib/errors';
import { pageImagePaths } from '@/lib/features/documents/documents';
import { readPdf } from '@/lib/features/documents/reading';
import { loadPdfAndHtml } from '@/lib/features/pdfAndHtml/loadPdfAndHtml';
import { currentDraft } from '@/lib/features/scan/draftStore';
import { finishPages } from '@/lib/features/scan/finishing';
import { say } from '@/lib/i18n';
import { partOf, type Job } from '@/lib/job';
import { readFile } from '@/lib/storage/library';
import type { Document } from '@/lib/storage/records';

import { openNewText } from './unsavedText';

async function recognise(jpeg: Uint8Array, job: Job): Promise<string> {
  return (await import('@/lib/device/ocr/ocr')).recogniseText(jpeg, job);
}

/** The result takes the draft's id, and its place: the photo is about to go, so the text cannot be had again. */
export async function readDraftText(job: Job): Promise<void> {
  const draft = currentDraft();
  const count = draft.pages.length;
  const texts: string[] = [];
  for await (const { jpeg, index } of finishPages(draft, 'high', job))
    texts.push(await recognise(jpeg, partOf(job, index / count, (index + 1) / count)));
  const text = texts.filter(Boolean).join('\n');
  const title = say('ocr.title');
  await openNewText(
    { id: draft.id, title, text, safeText: '', documentId: null, createdAt: Date.now() },
    true,
  );
}

export async function readPageText(
  document: Document,
  index: number,
  password: string | undefined,
  job: Job,
) {
  const jpeg =
    document.format === 'images'
      ? await readFile((await pageImagePaths(document.id))[index])
      : await (await loadPdfAndHtml()).pageJpeg(await readPdf(document, password, job), index);
  if (!jpeg) throw new UserError(say('ocr.noPicture'));
  const text = await recognise(jpeg, job);
  await openNewText(
    {
      id: newId(),
      title: document.name,
      text,
      safeText: text,
      documentId: document.id,
      createdAt: Date.now(),
    },
    !document.isProtected,
  );
}

/** For each page, whether OCR is worth offering. Decrypting an added PDF only to find out would be too slow. */
export async function readablePages({
  kind,
  filePath,
  pageCount,
  isProtected,
}: Pick<Document, 'kind' | 'filePath' | 'pageCount' | 'isProtected'>): Promise<boolean[]> {
  if (kind !== 'import' || isProtected)
    return Array<boolean>(pageCount).fill(kind === 'scan' || kind === 'import');
  const { pagesWithJpeg } = await loadPdfAndHtml();
  // The viewer itself says so if the file is missing or damaged.
  return readFile(filePath)
    .then(pagesWithJpeg)
    .catch(() => []);
}
