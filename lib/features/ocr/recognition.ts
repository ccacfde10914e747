import { create } from 'zustand';

import { UserError } from '@/lib/errors';
import { pageImagePaths } from '@/lib/features/documents/documents';
import { loadPdfTools } from '@/lib/features/documents/loadPdfTools';
import { readPdf } from '@/lib/features/documents/protection';
import { openDraft } from '@/lib/features/scan/draftStore';
import { finishPages } from '@/lib/features/scan/finishing';
import { say } from '@/lib/i18n';
import type { Job } from '@/lib/job';
import { readFile } from '@/lib/storage/library';
import type { Document } from '@/lib/storage/records';

/** What the recogniser read last. It is kept in memory only, since it may come from a protected PDF. */
export const useRecognition = create<{ result: { title: string; text: string } | null }>(() => ({
  result: null,
}));

async function recognise(title: string, jpeg: Uint8Array, job: Job): Promise<void> {
  const { recogniseText } = await import('@/lib/device/ocr');
  useRecognition.setState({ result: { title, text: await recogniseText(jpeg, job) } });
}

export async function readDraftText(job: Job): Promise<void> {
  for await (const { jpeg } of finishPages(openDraft(), 'high', job))
    await recognise(say('ocr.title'), jpeg, job);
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
      : await (await loadPdfTools()).pageJpeg(await readPdf(document, password), index);
  if (!jpeg) throw new UserError(say('ocr.noPicture'));
  await recognise(document.name, jpeg, job);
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
  const { pagesWithJpeg } = await loadPdfTools();
  // The viewer itself says so if the file is missing or damaged.
  return readFile(filePath)
    .then(pagesWithJpeg)
    .catch(() => []);
}
