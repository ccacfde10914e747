import { clearCacheCopies } from '@/lib/device/cache';
import { stopIfCancelled, type Job } from '@/lib/job';
import { commit, readFile } from '@/lib/storage/library';
import { withNewFiles } from '@/lib/storage/newFiles';
import type { Document } from '@/lib/storage/records';

import { loadPdfTools } from './loadPdfTools';
import { storePdf } from './storePdf';

/** Swaps a PDF for its encrypted form, and deletes every readable copy of it. */
export async function protectDocument(document: Document, password: string, job: Job): Promise<void> {
  await withNewFiles(async (addFile) => {
    const file = await storePdf(addFile, await readFile(document.filePath), password);
    stopIfCancelled(job);
    await commit(async ({ documents, pages }, releaseFiles) => {
      await releaseFiles(document.id);
      for (const { id } of await pages.list({ documentId: document.id })) await pages.delete(id);
      await documents.update(document.id, {
        ...file,
        isProtected: true,
        thumbnailPath: null,
        headerText: null,
        updatedAt: Date.now(),
      });
    });
  });
  await clearCacheCopies().catch(() => {});
}

/** A document's PDF, decrypted in memory if it is protected. */
export async function readPdf(document: Document, password = ''): Promise<Uint8Array> {
  const stored = await readFile(document.filePath);
  return document.isProtected ? (await loadPdfTools()).unlockPdf(stored, password) : stored;
}

export async function checkPassword(document: Document, password: string): Promise<string> {
  return (await loadPdfTools()).acceptedPassword(await readFile(document.filePath), password);
}
