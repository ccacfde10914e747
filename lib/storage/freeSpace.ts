import { UserError } from '@/lib/errors';
import { say } from '@/lib/i18n';

import { library } from './library';

export const MIN_FREE_BYTES = 50 * 1024 * 1024;

export class StorageFull extends UserError {}

export async function requireFreeSpace(bytes: number): Promise<void> {
  const free = await library().files.freeBytes();
  if (free !== null && free < bytes) throw new StorageFull(say('storage.full'));
}

export async function writeIfItFits(path: string, bytes: Uint8Array): Promise<void> {
  await requireFreeSpace(bytes.length);
  await library().files.write(path, bytes);
}
