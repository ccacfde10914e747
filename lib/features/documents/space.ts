import { announceChange, commitQuietly, library, query } from '@/lib/storage/library';
import type { Repository } from '@/lib/storage/repository';

import { hasPages } from './documents';

export async function totalSize(paths: string[]): Promise<number> {
  const sizes = await Promise.all([...new Set(paths)].map((path) => library().files.size(path)));
  return sizes.reduce((total, size) => total + size, 0);
}

/** Stores and returns a document's `spaceBytes`. */
export async function measureSpace(repository: Repository, id: string): Promise<number | null> {
  if (!(await hasPages(repository, id))) return null;
  const spaceBytes = await totalSize(await repository.filesOwnedBy(id));
  await repository.documents.update(id, { spaceBytes });
  return spaceBytes;
}

/** For scans that were saved before format 4. A migration cannot see their files. */
export async function measureOlderScans(): Promise<void> {
  const ids = await query((repository) => repository.unmeasuredScanIds());
  for (const id of ids) await commitQuietly((repository) => measureSpace(repository, id));
  if (ids.length > 0) announceChange();
}
