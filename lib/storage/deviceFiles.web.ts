import type { FileStore } from './fileStore';

async function folderAt(names: string[], create = false): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of names) folder = await folder.getDirectoryHandle(name, { create });
  return folder;
}

async function locate(path: string, create = false) {
  const names = path.split('/');
  return { folder: await folderAt(names.slice(0, -1), create), name: names[names.length - 1] };
}

async function handleAt(path: string, create = false): Promise<FileSystemFileHandle> {
  const { folder, name } = await locate(path, create);
  return folder.getFileHandle(name, { create });
}

const fileAt = async (path: string) => (await handleAt(path)).getFile();

const ifMissing =
  <T>(value: T) =>
  (error: unknown): T => {
    if (error instanceof DOMException && error.name === 'NotFoundError') return value;
    throw error;
  };

async function namesIn(folder: FileSystemDirectoryHandle): Promise<string[]> {
  const names: string[] = [];
  for await (const name of folder.keys()) names.push(name);
  return names;
}

export const deviceFiles: FileStore = {
  read: async (path) => new Uint8Array(await (await fileAt(path)).arrayBuffer()),
  async write(path, bytes) {
    const stream = await (await handleAt(path, true)).createWritable();
    await stream.write(bytes as Uint8Array<ArrayBuffer>);
    await stream.close();
  },
  remove: (path) =>
    locate(path)
      .then(({ folder, name }) => folder.removeEntry(name, { recursive: true }))
      .catch(ifMissing(undefined)),
  exists: (path) => handleAt(path).then(() => true, ifMissing(false)),
  size: (path) => fileAt(path).then(({ size }) => size, ifMissing(0)),
  writtenAt: async (path) => (await fileAt(path)).lastModified,
  list: (path) => folderAt(path.split('/')).then(namesIn, ifMissing([])),
  async link(path) {
    const uri = URL.createObjectURL(await fileAt(path));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
  async freeBytes() {
    const { quota, usage = 0 } = await navigator.storage.estimate();
    return quota === undefined ? null : quota - usage;
  },
};
