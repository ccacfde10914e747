import { commit, library, query } from '@/lib/storage/library';
import type { ShareRecord } from '@/lib/storage/records';

export interface ShareEntry extends ShareRecord {
  isMissing: boolean;
}

async function isMissing({ documentId, cardId, noteId, textPath }: ShareRecord): Promise<boolean> {
  if (noteId) return false;
  const path = await query(async ({ documents, cards }) => {
    if (documentId) return (await documents.get(documentId))?.filePath;
    return cardId ? (await cards.get(cardId))?.frontPath : textPath;
  });
  return !path || !(await library().files.exists(path));
}

export async function listShares(limit: number): Promise<ShareEntry[]> {
  const records = await query(({ shares }) => shares.list({}, limit));
  return Promise.all(records.map(async (record) => ({ ...record, isMissing: await isMissing(record) })));
}

export const removeShare = (id: string) =>
  commit(async ({ shares }, releaseFiles) => {
    await releaseFiles(id);
    await shares.delete(id);
  });
