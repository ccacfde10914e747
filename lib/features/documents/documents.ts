import { newId } from '@/lib/device/runtime/ids';
import { checked, documentNameRule, foldForSearch, NAME_LIMITS, uniqueName } from '@/lib/features/names';
import { commit, query } from '@/lib/storage/library';
import type { Document } from '@/lib/storage/records';
import type { Repository } from '@/lib/storage/repository';

type Placed = Pick<Document, 'id' | 'name' | 'folderId'>;

async function nameInFolder(repository: Repository, { id, name, folderId }: Placed) {
  const taken = await repository.documentNames(folderId, id);
  const free = uniqueName(checked(documentNameRule, name), taken, NAME_LIMITS.document);
  return { name: free, searchName: foldForSearch(free) };
}

export async function insertDocument(
  repository: Repository,
  fields: Omit<Document, 'searchName' | 'originalId' | 'createdAt' | 'updatedAt'>,
  originalId: string | null = null,
): Promise<Document> {
  // A scan can wait for days, and outlive the folder or the category that it was meant for.
  const folderId = fields.folderId && ((await repository.folders.get(fields.folderId))?.id ?? null);
  const categoryId = fields.categoryId && ((await repository.categories.get(fields.categoryId))?.id ?? null);
  const names = await nameInFolder(repository, { ...fields, folderId });
  const now = Date.now();
  const document = { ...fields, ...names, folderId, categoryId, originalId, createdAt: now, updatedAt: now };
  await repository.documents.insert(document);
  return document;
}

/** A document and all the copies that come from it share this. */
export const familyOf = ({ id, originalId }: Document) => originalId ?? id;

export const insertCopy = (repository: Repository, source: Document, changes: Partial<Document>) =>
  insertDocument(repository, { ...source, ...changes, id: newId() }, familyOf(source));

function place(document: Placed): Promise<void> {
  return commit(async (repository) => {
    const names = await nameInFolder(repository, document);
    await repository.documents.update(document.id, {
      ...names,
      folderId: document.folderId,
      updatedAt: Date.now(),
    });
  });
}

export const renameDocument = (document: Document, name: string) => place({ ...document, name });

export const moveDocument = (document: Document, folderId: string | null) => place({ ...document, folderId });

export const changeDocument = (id: string, changes: Partial<Pick<Document, 'categoryId' | 'pageCount'>>) =>
  commit(({ documents }) => documents.update(id, { ...changes, updatedAt: Date.now() }));

export const deleteDocument = (id: string) =>
  commit(async ({ documents }, releaseFiles) => {
    await releaseFiles(id);
    await documents.delete(id);
  });

export const getDocument = (id: string) => query(({ documents }) => documents.get(id));

/** The finished images of a scan. A protected or copied PDF has none. */
export const pageImagePaths = async (documentId: string) =>
  (await query(({ pages }) => pages.list({ documentId }))).map((page) => page.processedPath);
