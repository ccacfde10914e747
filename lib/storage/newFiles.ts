import { newId } from '@/lib/device/runtime/ids';

import { MIN_FREE_BYTES, requireFreeSpace, writeIfItFits } from './freeSpace';
import { discardFiles, library } from './library';

/** Writes a file under a fresh name and returns its path. */
export type AddFile = (extension: 'pdf' | 'jpg' | 'txt', bytes: Uint8Array) => Promise<string>;

/**
 * `save` adds files and ends by committing the rows that own them. If it throws, its files are removed;
 * if the app is killed, the next sweep removes them.
 */
export async function withNewFiles<T>(save: (addFile: AddFile) => Promise<T>): Promise<T> {
  const { folder, pending } = library();
  const added: string[] = [];
  await requireFreeSpace(MIN_FREE_BYTES);
  try {
    return await save(async (extension, bytes) => {
      const path = `${folder}/${newId()}.${extension}`;
      added.push(path);
      pending.add(path);
      await writeIfItFits(path, bytes);
      return path;
    });
  } catch (error) {
    await discardFiles(added);
    throw error;
  } finally {
    for (const path of added) pending.delete(path);
  }
}
