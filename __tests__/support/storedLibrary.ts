import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { memoryDevice } from './memoryDevice';

const rootOf = (version) => join(__dirname, `../fixtures/format-${version}`);

export const databaseInFormat = (version) => readFileSync(join(rootOf(version), 'flatleaf.db'));

/** Pairs of a path and its bytes. */
export function filesInFormat(version) {
  const folder = join(rootOf(version), 'files');
  return readdirSync(folder, { recursive: true })
    .filter((path) => statSync(join(folder, path)).isFile())
    .map((path) => [path, new Uint8Array(readFileSync(join(folder, path)))]);
}

/** A device that holds a library as a release stored it. Fixtures never change: every later release opens them. */
export const deviceInFormat = (version) =>
  memoryDevice({
    database: databaseInFormat(version),
    files: filesInFormat(version),
  });
