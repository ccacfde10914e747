import { newId } from '@/lib/device/runtime/ids';
import { checked, documentNameRule, foldForSearch, NAME_LIMITS, uniqueName } from '@/lib/features/names';
import { commit, query, type ReleaseFiles } from '@/lib/storage/library';
import type { Document } from '@/lib/storage/records';
import type { Repository } from '@/lib/storage/repository';

type Placed = Pick<Document, 'id' | 'name' | 'folderId'>;

async function nameInFolder(repository: Repository, { id, name, folderId }: Placed) {
  const taken = await repository.documentNames(folderId, id);
  const free = uniqueName(checked(documentNameRule, name), taken, NAME_LIMITS.document);
  return { name: free, searchName: foldForSearch(free) };
}

/** What a save decides about a document. */
export type DocumentContent = Omit<
  Document,
  'searchName' | 'spaceBytes' | 'originalId' | 'revision' | 'createdAt' | 'updatedAt'
>;

/** A scan can wait for days, and outlive the folder or the category that it was meant for. */
export async function withFreePlace(repository: Repository, fields: DocumentContent) {
  const folderId = fields.folderId && ((await repository.folders.get(fields.folderId))?.id ?? null);
  const categoryId = fields.categoryId && ((await repository.categories.get(fields.categoryId))?.id ?? null);
  return { ...fields, ...(await nameInFolder(repository, { ...fields, folderId })), folderId, categoryId };
}

export async function insertDocument(
  repository: Repository,
  fields: DocumentContent,
  originalId: string | null = null,
): Promise<Document> {
  const placed = await withFreePlace(repository, fields);
  const now = Date.now();
  const document = { ...placed, spaceBytes: null, originalId, revision: 0, createdAt: now, updatedAt: now };
  await repository.documents.insert(document);
  return document;
}

/** Gives a document another file. Its pages go, and with them the originals that no new page takes over. */
export async function rewriteDocument(
  { documents, pages }: Repository,
  releaseFiles: ReleaseFiles,
  document: Document,
  content: Partial<Document>,
): Promise<Document> {
  await releaseFiles(document.id);
  for (const { id } of await pages.list({ documentId: document.id })) await pages.delete(id);
  const changes = { ...content, spaceBytes: null, updatedAt: Date.now() };
  await documents.update(document.id, changes);
  return { ...document, ...changes };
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

/** Only a scan has pages, with their originals, and only until it is protected or compressed. */
export const hasPages = async ({ pages }: Repository, documentId: string) =>
  (await pages.list({ documentId }, 1)).length > 0;

export const hasOriginals = (id: string) => query((repository) => hasPages(repository, id));

/** The finished images of a scan. */
export const pageImagePaths = async (documentId: string) =>
  (await query(({ pages }) => pages.list({ documentId }))).map((page) => page.processedPath);
