import { rename, rm, writeFile } from 'node:fs/promises';

/** Writes beside the target and then renames, so a failure leaves the old file or none, never part of one. */
export async function writeOutput(path: string, bytes: Uint8Array): Promise<void> {
  const partial = `${path}.${process.pid}.partial`;
  try {
    await writeFile(partial, bytes);
    await rename(partial, path);
  } catch (error) {
    await rm(partial, { force: true }).catch(() => {});
    throw new Error(`Could not write ${path} (${(error as NodeJS.ErrnoException).code})`);
  }
}
