import type { Folder } from '@/lib/storage/records';

export interface NestedFolder {
  folder: Folder;
  depth: number;
}

/** The folders under `rootId`, each followed by its own. */
export function nestFolders(folders: Folder[], rootId: string | null = null): NestedFolder[] {
  const children = new Map<string | null, Folder[]>();
  for (const folder of folders) {
    const siblings = children.get(folder.parentId) ?? [];
    siblings.push(folder);
    children.set(folder.parentId, siblings);
  }
  const under = (parentId: string | null, depth: number): NestedFolder[] =>
    (children.get(parentId) ?? []).flatMap((folder) => [{ folder, depth }, ...under(folder.id, depth + 1)]);
  return under(rootId, 0);
}

export const folderAndBelow = (folders: Folder[], id: string) => [
  id,
  ...nestFolders(folders, id).map(({ folder }) => folder.id),
];

/** From the outermost folder down to this one. Empty for the top level. */
export function folderPath(folders: Folder[], id: string | null): Folder[] {
  const folder = folders.find((candidate) => candidate.id === id);
  return folder ? [...folderPath(folders, folder.parentId), folder] : [];
}
