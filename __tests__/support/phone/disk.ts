import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join, relative } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { isIos, nativeError, phone, type NamedBytes } from './phone';

const root = fs.mkdtempSync(join(tmpdir(), 'flatleaf-phone-'));

/** Real folders, so that qpdf and poppler can read what the app wrote. */
export const FOLDERS = {
  documents: join(root, 'app', isIos ? 'Documents' : 'files'),
  cache: join(root, 'app', isIos ? 'Library/Caches' : 'cache'),
  temporary: join(root, 'app/tmp'),
  /** The user's own files, outside the app: Android reaches them by content:// URIs. */
  outside: join(root, 'outside'),
  /** Where Save to Files and the folder picker lead. */
  saved: join(root, 'outside/saved'),
};

const CONTENT = 'content://com.android.externalstorage.documents/document/';

export const isContentUri = (uri: string) => uri.startsWith(CONTENT);

export function uriOf(path: string): string {
  if (!path.startsWith(FOLDERS.outside)) return pathToFileURL(path).href;
  return CONTENT + encodeURIComponent(relative(FOLDERS.outside, path));
}

export function pathOf(uri: string): string {
  if (isContentUri(uri)) return join(FOLDERS.outside, decodeURIComponent(uri.slice(CONTENT.length)));
  if (!isIos && /[[\]|^ ]/.test(uri))
    throw nativeError('ERR_UNEXPECTED', `Illegal character in path: ${uri}`);
  return fileURLToPath(uri);
}

export const readPath = (path: string): NamedBytes => ({
  name: basename(path),
  bytes: new Uint8Array(fs.readFileSync(path)),
});

export function writePath(path: string, bytes: Uint8Array): void {
  fs.writeFileSync(path, bytes.subarray(0, phone.freeBytes));
  if (bytes.length > phone.freeBytes) throw nativeError('ERR_UNEXPECTED', 'No space left on device');
}

/** Writes a file as a library or the system would, and returns its URI. */
export function place(path: string, bytes: Uint8Array): string {
  fs.mkdirSync(dirname(path), { recursive: true });
  writePath(path, bytes);
  return uriOf(path);
}

export const leaveInCache = (folder: string, extension: string, bytes: Uint8Array) =>
  place(join(FOLDERS.cache, folder, randomUUID() + extension), bytes);

/** Every file under one of the phone's folders, by its relative path. */
export function filesIn(folder: keyof typeof FOLDERS): string[] {
  const paths = fs.readdirSync(FOLDERS[folder], { recursive: true }) as string[];
  return [...paths].filter((path) => fs.statSync(join(FOLDERS[folder], path)).isFile()).sort();
}

export const readFrom = (folder: keyof typeof FOLDERS, path: string) =>
  readPath(join(FOLDERS[folder], path)).bytes;

export const removeDisk = () => fs.rmSync(root, { recursive: true, force: true });

export function formatDisk(): void {
  removeDisk();
  for (const folder of Object.values(FOLDERS)) fs.mkdirSync(folder, { recursive: true });
}
