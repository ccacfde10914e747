import { TransientError, UserError } from '@/lib/errors';
import { say } from '@/lib/i18n';

import type { FileStore } from './fileStore';

export class StorageFull extends TransientError {
  constructor(message = say('storage.full')) {
    super(message);
  }
}

// How browsers, Android, iOS and SQLite each say it. None gives a code that reaches JavaScript.
const OUT_OF_SPACE = /QuotaExceeded|No space left|enough space|out of space|disk is full/i;

const isOutOfSpace = (error: unknown) => error instanceof StorageFull || OUT_OF_SPACE.test(String(error));

/** For a write that failed: the free space that a system reports beforehand is only an estimate. */
export function rethrowIfFull(error: unknown): never {
  throw isOutOfSpace(error) ? new StorageFull() : error;
}

const TRIAL = { path: 'space-trial', bytes: 256 * 1024 };

/** The browser's SQLite does not say why a write failed, so a file is written to see whether one still fits. */
export async function rethrowIfFilesAreFull(files: FileStore, failure: unknown): Promise<never> {
  if (failure instanceof UserError) throw failure;
  const refusal = await files.write(TRIAL.path, new Uint8Array(TRIAL.bytes)).catch((error: unknown) => error);
  await files.remove(TRIAL.path).catch(() => {});
  return rethrowIfFull(isOutOfSpace(refusal) ? refusal : failure);
}
