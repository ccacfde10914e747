import * as fs from 'node:fs';
import { basename, dirname, join, parse } from 'node:path';

import { FOLDERS, isContentUri, pathOf, readPath, uriOf, writePath } from './disk';
import { isIos, nativeError, phone } from './phone';

const statOf = (path: string) => fs.statSync(path, { throwIfNoEntry: false });

/** What an app can count on having free of Android's Java heap. */
const JAVA_HEAP_BYTES = 48 * 2 ** 20;

function throughJavaHeap(bytes: Uint8Array, copies = 1): Uint8Array {
  if (!isIos && copies * bytes.length > JAVA_HEAP_BYTES)
    throw nativeError('ERR_UNEXPECTED', 'OutOfMemoryError');
  return bytes;
}

function intoJavaScript(bytes: Uint8Array, copies: number): Uint8Array {
  phone.reads.push(bytes.length);
  return throughJavaHeap(bytes, copies);
}

class Entry {
  constructor(protected location: string) {}

  protected get path() {
    return pathOf(this.location);
  }

  protected prepare({ intermediates = false, overwrite = false }) {
    if (isContentUri(this.location))
      throw nativeError('ERR_UNABLE_TO_CREATE', 'create does not work with content:// uris');
    if (statOf(this.path) && !overwrite) throw nativeError('ERR_UNABLE_TO_CREATE', 'it already exists');
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.rmSync(this.path, { recursive: true, force: true });
  }

  delete() {
    if (!statOf(this.path)) throw nativeError('ERR_UNABLE_TO_DELETE', 'path does not exist');
    fs.rmSync(this.path, { recursive: true });
  }

  private async clearWayTo(destination: Entry, overwrite: boolean) {
    const into = destination instanceof FileSystemDirectory && statOf(destination.path);
    const target = into ? join(destination.path, basename(this.path)) : destination.path;
    if (!statOf(dirname(target))) throw nativeError('ERR_DESTINATION_DOES_NOT_EXIST', 'no such folder');
    if (statOf(target) && !overwrite)
      throw nativeError('ERR_DESTINATION_ALREADY_EXISTS', 'it already exists');
    // Not atomic: the old file is gone before the new one arrives.
    fs.rmSync(target, { recursive: true, force: true });
    return target;
  }

  async copy(destination: Entry, { overwrite = false } = {}) {
    fs.cpSync(this.path, await this.clearWayTo(destination, overwrite), { recursive: true });
  }

  async move(destination: Entry, { overwrite = false } = {}) {
    const target = await this.clearWayTo(destination, overwrite);
    fs.renameSync(this.path, target);
    this.location = uriOf(target);
  }
}

class FileSystemFile extends Entry {
  validatePath() {
    if (isIos && !/^file:.*[^/]$/.test(this.location))
      throw new Error('tried to create a file with a directory path');
  }
  get uri() {
    return this.location.replace(/\/$/, '');
  }
  get exists() {
    return statOf(this.path)?.isFile() ?? false;
  }
  get size() {
    return statOf(this.path)?.size ?? null;
  }
  get lastModified() {
    return statOf(this.path)?.mtimeMs ?? null;
  }
  open() {
    if (isContentUri(this.location)) throw nativeError('ERR_UNABLE_TO_READ_HANDLE', 'Illegal seek');
    const descriptor = fs.openSync(this.path, 'r');
    return {
      size: this.size,
      readBytes(length: number) {
        const piece = new Uint8Array(Math.min(length, fs.fstatSync(descriptor).size));
        return intoJavaScript(piece.subarray(0, fs.readSync(descriptor, piece)), 1);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
  create(options = {}) {
    this.prepare(options);
    fs.writeFileSync(this.path, '');
  }
  write(content: string | Uint8Array, { append = false } = {}) {
    if (typeof content === 'string') return writePath(this.path, new TextEncoder().encode(content));
    if (isContentUri(this.location)) throughJavaHeap(content);
    if (append) return fs.appendFileSync(this.path, content);
    // Android hands bytes to FileChannel.write once, and ignores how many it took.
    const isSilent = !isIos && !isContentUri(this.location);
    writePath(this.path, isSilent ? content.subarray(0, phone.freeBytes) : content);
  }
  bytesSync() {
    // Kotlin gathers the stream in a buffer that doubles, and then copies that.
    return intoJavaScript(readPath(this.path).bytes, 2);
  }
  async bytes() {
    return this.bytesSync();
  }
  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }
}

class FileSystemDirectory extends Entry {
  validatePath() {}
  get uri() {
    return this.location.replace(/\/?$/, '/');
  }
  get exists() {
    return statOf(this.path)?.isDirectory() ?? false;
  }
  create(options: { idempotent?: boolean; intermediates?: boolean } = {}) {
    if (options.idempotent && this.exists) return;
    this.prepare(options);
    fs.mkdirSync(this.path);
  }
  /** As Android's document provider does it: a name that is taken gets a number. */
  createFile(fileName: string) {
    if (/[/\\]/.test(fileName))
      throw nativeError('ERR_UNABLE_TO_CREATE', 'child name must be a single path segment');
    const { name, ext } = parse(fileName);
    let path = join(this.path, fileName);
    for (let number = 1; statOf(path); number++) path = join(this.path, `${name} (${number})${ext}`);
    fs.writeFileSync(path, '');
    return { uri: uriOf(path) };
  }
  listAsRecords() {
    return Array.from(fs.readdirSync(this.path, { withFileTypes: true }), (entry) => ({
      isDirectory: entry.isDirectory(),
      uri: uriOf(join(this.path, entry.name)) + (entry.isDirectory() ? '/' : ''),
    }));
  }
}

export const FileSystem = {
  FileSystemFile,
  FileSystemDirectory,
  documentDirectory: `${uriOf(FOLDERS.documents)}/`,
  cacheDirectory: `${uriOf(FOLDERS.cache)}/`,
  get availableDiskSpace() {
    return phone.freeBytes;
  },
  async pickDirectoryAsync() {
    if (phone.cancelsSaving)
      throw nativeError(isIos ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED', 'cancelled');
    return { uri: uriOf(FOLDERS.saved) };
  },
};
