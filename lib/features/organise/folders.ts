import { newId } from '@/lib/device/runtime/ids';
import { UserError } from '@/lib/errors';
import { useBrowsing } from '@/lib/features/documents/browsing';
import { checked, NAME_LIMITS, nameRule, uniqueName } from '@/lib/features/names';
import { say } from '@/lib/i18n';
import { commit, query } from '@/lib/storage/library';
import type { Folder } from '@/lib/storage/records';
import type { Repository } from '@/lib/storage/repository';

import { folderAndBelow } from './folderTree';

const folderNameRule = nameRule(NAME_LIMITS.folder);

async function nameInParent({ folders }: Repository, { id, name, parentId }: Folder): Promise<string> {
  const taken = (await folders.list({ parentId }))
    .filter((sibling) => sibling.id !== id)
    .map((sibling) => sibling.name);
  return uniqueName(checked(folderNameRule, name), taken, NAME_LIMITS.folder);
}

export const listFolders = () => query(({ folders }) => folders.list());

export function createFolder(name: string, parentId: string | null): Promise<Folder> {
  return commit(async (repository) => {
    const folder = { id: newId(), name, parentId, createdAt: Date.now() };
    folder.name = await nameInParent(repository, folder);
    await repository.folders.insert(folder);
    return folder;
  });
}

function place(folder: Folder): Promise<void> {
  return commit(async (repository) => {
    const { id, parentId } = folder;
    if (parentId && folderAndBelow(await repository.folders.list(), id).includes(parentId)) {
      throw new UserError(say('folder.intoItself'));
    }
    await repository.folders.update(id, { parentId, name: await nameInParent(repository, folder) });
  });
}

export const renameFolder = (folder: Folder, name: string) => place({ ...folder, name });

export const moveFolder = (folder: Folder, parentId: string | null) => place({ ...folder, parentId });

async function contentsOf({ folders, documents }: Repository, id: string) {
  const folderIds = folderAndBelow(await folders.list(), id);
  const documentIds: string[] = [];
  for (const folderId of folderIds)
    documentIds.push(...(await documents.list({ folderId })).map((found) => found.id));
  return { folderIds, documentIds };
}

/** Everything that deleting the folder would take with it, at any depth. */
export const folderContents = (id: string) => query((repository) => contentsOf(repository, id));

export async function deleteFolder({ id, parentId }: Folder): Promise<void> {
  const { folderIds } = await commit(async (repository, releaseFiles) => {
    const contents = await contentsOf(repository, id);
    for (const documentId of contents.documentIds) await releaseFiles(documentId);
    await repository.folders.delete(id);
    return contents;
  });
  useBrowsing.setState(({ folderId }) =>
    folderId && folderIds.includes(folderId) ? { folderId: parentId } : {},
  );
}
