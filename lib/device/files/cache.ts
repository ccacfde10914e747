import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { safeFileName, type OutgoingFile } from '@/lib/device/outgoing/outgoingFile';
import { newId } from '@/lib/device/runtime/ids';
import { rethrowIfFull } from '@/lib/storage/storageFull';

import { readWhole, writeWhole } from './wholeFiles';

const OWN_FOLDER = 'Copies';
// Named one by one, because fonts and other assets that the runtime needs are cached beside them.
const COPY_FOLDERS = [OWN_FOLDER, 'Camera', 'ImagePicker', 'ImageManipulator'];

/** Alone in a folder, so that names never clash. */
const placeForCopy = (name: string) => new File(Paths.cache, OWN_FOLDER, newId(), safeFileName(name));

/** Writes a file where other apps and native libraries can read it. */
export async function copyToCache(file: Omit<OutgoingFile, 'mimeType'>): Promise<File> {
  const bytes = await file.read();
  const copy = placeForCopy(file.name);
  copy.create({ intermediates: true });
  try {
    writeWhole(copy, bytes);
  } catch (error) {
    deleteCacheCopy(copy);
    throw error;
  }
  return copy;
}

/** Android finds no file type in a URI whose name holds an apostrophe or the like, unless it is escaped. */
export function uriForOthers(copy: File): string {
  return copy.uri.replace(
    /[^\w.()%/-](?=[^/]*$)/g,
    (character) => `%${character.charCodeAt(0).toString(16)}`,
  );
}

function deleteIfPresent(folder: Directory): void {
  if (folder.exists) folder.delete();
}

export function deleteCacheCopy(copy: File): void {
  deleteIfPresent(copy.parentDirectory);
}

/** Lends `work` the URI of a copy that lasts only as long as the work does. */
export async function withCacheCopy<Result>(
  file: Omit<OutgoingFile, 'mimeType'>,
  work: (uri: string) => Promise<Result>,
): Promise<Result> {
  const copy = await copyToCache(file);
  try {
    return await work(uriForOthers(copy));
  } finally {
    deleteCacheCopy(copy);
  }
}

/** Reads another app's file. The system streams it into the cache, whatever its size. */
export async function readThroughCache(file: File): Promise<Uint8Array> {
  const copy = placeForCopy('picked');
  copy.parentDirectory.create({ intermediates: true });
  try {
    await file.copy(copy).catch(rethrowIfFull);
    // From a provider that gives only a pipe, the copy comes out empty and reports nothing.
    return await (copy.size ? readWhole(copy) : file.bytes());
  } finally {
    deleteCacheCopy(copy);
  }
}

// iOS's document picker puts its copies in tmp/<bundle id>-Inbox.
function pickerInboxes(): Directory[] {
  const temporary = new Directory(Paths.document.parentDirectory, 'tmp');
  if (!temporary.exists) return [];
  return temporary
    .list()
    .filter((entry): entry is Directory => entry instanceof Directory && entry.name.endsWith('-Inbox'));
}

export async function clearCacheCopies(): Promise<void> {
  for (const name of COPY_FOLDERS) deleteIfPresent(new Directory(Paths.cache, name));
  if (Platform.OS === 'ios')
    pickerInboxes().forEach((inbox) => inbox.list().forEach((copy) => copy.delete()));
}
