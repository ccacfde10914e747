import { UserError } from '@/lib/errors';
import { say } from '@/lib/i18n';

import { openDatabase, type Database } from './database';
import type { Storage } from './deviceStorage';
import type { FileStore } from './fileStore';
import type { Repository } from './repository';
import { rethrowIfFilesAreFull } from './storageFull';

interface Library {
  database: Database;
  files: FileStore;
  /** Named after the database, so that a new database can never sweep away an older one's files. */
  folder: string;
  /** Files of saves under way, which no row owns yet. */
  pending: Set<string>;
}

let opened: Library | undefined;

const listeners: (() => void)[] = [];

/** Calls back after every committed change, for as long as the app runs. */
export const onLibraryChange = (listener: () => void) => void listeners.push(listener);

export const announceChange = () => listeners.forEach((listener) => listener());

export async function openLibrary({ sql, files }: Storage): Promise<void> {
  const database = await openDatabase(sql, (failure) => rethrowIfFilesAreFull(files, failure));
  const id = await database.read((repository) => repository.libraryId());
  opened = { database, files, folder: `library-${id}`, pending: new Set() };
}

export function library(): Library {
  if (!opened) throw new Error('The library is not open');
  return opened;
}

export const query: Database['read'] = (work) => library().database.read(work);

/** A transaction that changes nothing on show in a list, and so reloads none. For keeping up with typing. */
export const commitQuietly: Database['write'] = (work) => library().database.write(work);

export async function readFile(path: string): Promise<Uint8Array> {
  const { files } = library();
  if (!(await files.exists(path))) throw new UserError(say('storage.fileMissing'));
  return files.read(path);
}

/** For files that no row owns any more. One that will not go is left to the next sweep. */
export async function discardFiles(paths: Iterable<string>): Promise<void> {
  const { files } = library();
  for (const path of paths) await files.remove(path).catch(() => {});
}

/** Call before deleting or changing a row: the files that it no longer owns afterwards are deleted. */
export type ReleaseFiles = (ownerId: string) => Promise<void>;

/** Runs one transaction, and only then deletes the files that it released. */
export async function commit<T>(
  work: (repository: Repository, releaseFiles: ReleaseFiles) => Promise<T>,
): Promise<T> {
  const released = new Set<string>();
  const result = await library().database.write(async (repository) => {
    const owners: string[] = [];
    const value = await work(repository, async (ownerId) => {
      owners.push(ownerId);
      for (const path of await repository.filesOwnedBy(ownerId)) released.add(path);
    });
    for (const ownerId of owners) {
      for (const path of await repository.filesOwnedBy(ownerId)) released.delete(path);
    }
    return value;
  });
  await discardFiles(released);
  announceChange();
  return result;
}
