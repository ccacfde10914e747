import { FileMode, type File } from 'expo-file-system';

import { nextTurn } from '@/lib/job';
import { rethrowIfFull, StorageFull } from '@/lib/storage/storageFull';

// Android passes what is read, and what is written to a content:// URI, through its small Java heap.
const PIECE_BYTES = 8 * 2 ** 20;

/** For a file:// URI. A handle on another app's file may be a pipe, which cannot be read this way. */
export async function readWhole(file: File): Promise<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    const bytes = new Uint8Array(handle.size ?? 0);
    for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
      if (at > 0) await nextTurn();
      bytes.set(handle.readBytes(PIECE_BYTES), at);
    }
    return bytes;
  } finally {
    handle.close();
  }
}

/** For a file:// URI. When the disk fills, Android writes what fits and reports nothing. */
export function writeWhole(file: File, bytes: Uint8Array): void {
  try {
    file.write(bytes);
  } catch (error) {
    rethrowIfFull(error);
  }
  if (file.size !== bytes.length) throw new StorageFull();
}

/** For an empty file at a content:// URI. */
export function writeInPieces(file: File, bytes: Uint8Array): void {
  for (let at = 0; at < bytes.length; at += PIECE_BYTES)
    file.write(bytes.subarray(at, at + PIECE_BYTES), { append: at > 0 });
}
