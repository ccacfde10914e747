import { clearCacheCopies } from '@/lib/device/files/cache';
import {
  insertDocument,
  rewriteDocument,
  withFreePlace,
  type DocumentContent,
} from '@/lib/features/documents/documents';
import { documentFields, type ExportChoices } from '@/lib/features/documents/exportChoices';
import { encryptEach, swapForProtected } from '@/lib/features/documents/protection';
import { measureSpace } from '@/lib/features/documents/space';
import { splitForEncryption } from '@/lib/features/documents/storePdf';
import { stopIfCancelled, type Job } from '@/lib/job';
import { commit, type ReleaseFiles } from '@/lib/storage/library';
import { withNewFiles } from '@/lib/storage/newFiles';
import type { Document } from '@/lib/storage/records';
import type { Repository } from '@/lib/storage/repository';

import { currentDraft, retireDraft } from './draftStore';
import { writeScanFiles } from './scanFiles';

async function insertOrReplace(repository: Repository, releaseFiles: ReleaseFiles, content: DocumentContent) {
  const target = await repository.documents.get(content.id);
  if (!target) return insertDocument(repository, content);
  const changes = { ...(await withFreePlace(repository, content)), revision: target.revision + 1 };
  return content.isProtected
    ? swapForProtected(repository, releaseFiles, { target, changes })
    : rewriteDocument(repository, releaseFiles, target, changes);
}

/**
 * Turns the open draft into a document, or replaces the one that it edits. If there is a password, that document's
 * `copies` get it too. The draft goes only once all is committed.
 */
export async function saveScan(choices: ExportChoices, job: Job, copies: Document[] = []): Promise<Document> {
  const draft = currentDraft();
  const id = draft.editOf?.documentId ?? draft.id;
  const fields = { ...documentFields(choices), id, kind: 'scan' as const, pageCount: draft.pages.length };
  const password = fields.isProtected ? choices.password : '';
  const [saving, encryptingCopies] = copies.length > 0 ? splitForEncryption(job, password) : [job, job];

  const document = await withNewFiles(async (addFile) => {
    const { rows, ...files } = await writeScanFiles(addFile, draft, choices, password, saving);
    const encrypted = password ? await encryptEach(addFile, copies, password, encryptingCopies) : [];
    stopIfCancelled(job);
    return commit(async (repository, releaseFiles) => {
      const saved = await insertOrReplace(repository, releaseFiles, { ...fields, ...files });
      for (const row of rows) await repository.pages.insert({ ...row, documentId: id });
      for (const copy of encrypted) await swapForProtected(repository, releaseFiles, copy);
      return { ...saved, spaceBytes: await measureSpace(repository, id) };
    });
  });

  await retireDraft(draft);
  if (document.isProtected) await clearCacheCopies().catch(() => {});
  return document;
}
