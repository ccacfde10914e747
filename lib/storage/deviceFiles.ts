import { Directory, File, Paths } from 'expo-file-system';

import { readWhole, writeWhole } from '@/lib/device/files/wholeFiles';

import type { FileStore } from './fileStore';

const fileAt = (path: string) => new File(Paths.document, path);
const folderAt = (path: string) => new Directory(Paths.document, path);

export const deviceFiles: FileStore = {
  read: (path) => readWhole(fileAt(path)),
  async write(path, bytes) {
    const file = fileAt(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    writeWhole(file, bytes);
  },
  async remove(path) {
    [fileAt(path), folderAt(path)].find((entry) => entry.exists)?.delete();
  },
  exists: async (path) => fileAt(path).exists,
  // Typed as a number, but null where there is no file.
  size: async (path) => fileAt(path).size ?? 0,
  writtenAt: async (path) => fileAt(path).lastModified ?? 0,
  async list(path) {
    const folder = folderAt(path);
    // Records are plain objects; list() would make a native object for each of thousands of files.
    return folder.exists ? folder.listAsRecords().map(({ uri }) => Paths.basename(uri)) : [];
  },
  async link(path) {
    const file = fileAt(path);
    if (!file.exists) throw new Error(`No file at ${path}`);
    return { uri: file.uri, release() {} };
  },
  freeBytes: async () => Paths.availableDiskSpace,
};
