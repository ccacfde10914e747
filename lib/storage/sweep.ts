import { discardFiles, library, query } from './library';

/** Removes the files that a kill left without a row. Drafts live elsewhere and are never touched. */
export async function sweepLeftovers(): Promise<void> {
  const { files, folder, pending } = library();
  // The order matters: a listed file that is no longer pending has its row by the time the rows are read.
  const settled = (await files.list(folder))
    .map((name) => `${folder}/${name}`)
    .filter((path) => !pending.has(path));
  const owned = new Set(await query((repository) => repository.allOwnedFiles()));
  await discardFiles(settled.filter((path) => !owned.has(path)));
}
