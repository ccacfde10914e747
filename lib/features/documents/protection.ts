import { clearCacheCopies } from '@/lib/device/files/cache';
import { deleteText } from '@/lib/features/ocr/unsavedText';
import { refuseWhileEditWaits } from '@/lib/features/scan/recovery';
import { partOf, stopIfCancelled, type Job } from '@/lib/job';
import { commit, library, query, readFile, type ReleaseFiles } from '@/lib/storage/library';
import { withNewFiles, type AddFile } from '@/lib/storage/newFiles';
import type { Document } from '@/lib/storage/records';
import type { Repository } from '@/lib/storage/repository';

import { familyOf, insertCopy, rewriteDocument } from './documents';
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

/** A document, and what changes in it once its encrypted file is committed. */
interface Encrypted {
  target: Document;
  changes: Partial<Document>;
}

export async function encryptEach(
  addFile: AddFile,
  targets: Document[],
  password: string,
  job: Job,
  read = ({ filePath }: Document) => readFile(filePath),
): Promise<Encrypted[]> {
  const totalBytes = targets.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
  const encrypted: Encrypted[] = [];
  let done = 0;
  for (const target of targets) {
    const part = partOf(job, done, (done += target.sizeBytes / totalBytes));
    const file = await storePdf(addFile, await read(target), password, part);
    encrypted.push({
      target,
      changes: { ...file, isProtected: true, thumbnailPath: null, headerText: null },
    });
  }
  return encrypted;
}

export async function swapForProtected(
  repository: Repository,
  releaseFiles: ReleaseFiles,
  { target, changes }: Encrypted,
): Promise<Document> {
  for (const { id } of await repository.unsavedTexts.list({ documentId: target.id }))
    await deleteText(repository, id);
  return rewriteDocument(repository, releaseFiles, target, changes);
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
  await refuseWhileEditWaits(document);
  const read = async (target: Document) => (target === document ? pdf : readFile(target.filePath));
  const result = await withNewFiles(async (addFile) => {
    const encrypted = await encryptEach(addFile, [document, ...copies], password, job, read);
    stopIfCancelled(job);
    return commit(async (repository, releaseFiles) => {
      const saved: Document[] = [];
      for (const each of encrypted) {
        saved.push(
          each.target === document && isSigned
            ? await insertCopy(repository, document, each.changes)
            : await swapForProtected(repository, releaseFiles, each),
        );
      }
      return saved;
    });
  });
  await clearCacheCopies().catch(() => {});
  return result;
}
