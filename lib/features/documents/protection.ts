import { clearCacheCopies } from '@/lib/device/files/cache';
import { deleteText } from '@/lib/features/ocr/unsavedText';
import { partOf, stopIfCancelled, type Job } from '@/lib/job';
import { commit, library, query, readFile, type ReleaseFiles } from '@/lib/storage/library';
import { withNewFiles } from '@/lib/storage/newFiles';
import type { Document } from '@/lib/storage/records';
import type { Repository } from '@/lib/storage/repository';

import { familyOf, insertCopy } from './documents';
import type { OpenedPdf } from './reading';
import { storePdf } from './storePdf';

/** Where else the library holds a document's content readable. */
export interface ReadableElsewhere {
  copies: Document[];
  /** What the document is itself a copy of. */
  original: Document | null;
  hasUnsavedText: boolean;
}

export async function findReadableElsewhere(document: Document): Promise<ReadableElsewhere> {
  const { relatives, original, texts } = await query(async ({ documents, unsavedTexts }) => ({
    relatives: await documents.list({ originalId: familyOf(document), isProtected: false }),
    original: document.originalId ? await documents.get(document.originalId) : null,
    texts: await unsavedTexts.list(),
  }));
  const copies: Document[] = [];
  for (const relative of relatives) {
    if (relative.id !== document.id && (await library().files.exists(relative.filePath)))
      copies.push(relative);
  }
  return {
    copies,
    original: original?.isProtected ? null : original,
    hasUnsavedText: texts.some(({ documentId }) => [document, ...copies].some(({ id }) => id === documentId)),
  };
}

type StoredPdf = Pick<Document, 'filePath' | 'sizeBytes'>;

const protectedAs = (file: StoredPdf) => ({
  ...file,
  isProtected: true,
  thumbnailPath: null,
  headerText: null,
  updatedAt: Date.now(),
});

async function swapForProtected(
  repository: Repository,
  releaseFiles: ReleaseFiles,
  document: Document,
  file: StoredPdf,
): Promise<Document> {
  const { documents, pages, unsavedTexts } = repository;
  const documentId = document.id;
  await releaseFiles(documentId);
  for (const { id } of await pages.list({ documentId })) await pages.delete(id);
  for (const { id } of await unsavedTexts.list({ documentId })) await deleteText(repository, id);
  const changes = protectedAs(file);
  await documents.update(documentId, changes);
  return { ...document, ...changes };
}

/**
 * Swaps a PDF and its `copies` for their encrypted forms, all or none, and deletes whatever of them is readable.
 * A signed PDF stays as it is and gets a protected copy. Returns the protected documents, that one's first.
 */
export async function protectDocument(
  { document, pdf, isSigned }: OpenedPdf,
  password: string,
  copies: Document[],
  job: Job,
): Promise<Document[]> {
  const targets = [document, ...copies];
  const totalBytes = targets.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
  const result = await withNewFiles(async (addFile) => {
    const files: StoredPdf[] = [];
    let done = 0;
    for (const target of targets) {
      const part = partOf(job, done, (done += target.sizeBytes / totalBytes));
      files.push(
        await storePdf(addFile, target === document ? pdf : await readFile(target.filePath), password, part),
      );
    }
    stopIfCancelled(job);
    return commit(async (repository, releaseFiles) => {
      const saved: Document[] = [];
      for (const [index, target] of targets.entries()) {
        saved.push(
          target === document && isSigned
            ? await insertCopy(repository, target, protectedAs(files[index]))
            : await swapForProtected(repository, releaseFiles, target, files[index]),
        );
      }
      return saved;
    });
  });
  await clearCacheCopies().catch(() => {});
  return result;
}
