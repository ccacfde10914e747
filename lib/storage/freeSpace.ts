import { discardFiles, library } from './library';
import { rethrowIfFull, StorageFull } from './storageFull';

export const MIN_FREE_BYTES = 50 * 1024 * 1024;

export async function requireFreeSpace(bytes: number): Promise<void> {
  const free = await library().files.freeBytes();
  if (free !== null && free < bytes) throw new StorageFull();
}

/** A write that fails leaves no part of the file behind. */
export async function writeIfItFits(path: string, bytes: Uint8Array): Promise<void> {
  await requireFreeSpace(bytes.length);
  try {
    await library().files.write(path, bytes);
  } catch (error) {
    await discardFiles([path]);
    rethrowIfFull(error);
  }
}
