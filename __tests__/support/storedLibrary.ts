import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { memoryDevice } from './memoryDevice';

/** A device that holds a library as a release stored it. Fixtures never change: every later release opens them. */
export function deviceInFormat(version) {
  const root = join(__dirname, `../fixtures/format-${version}`);
  const files = readdirSync(join(root, 'files'), { recursive: true })
    .filter((path) => statSync(join(root, 'files', path)).isFile())
    .map((path) => [path, new Uint8Array(readFileSync(join(root, 'files', path)))]);
  return memoryDevice({ database: readFileSync(join(root, 'flatleaf.db')), files });
}
