import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { runCommand } from './support/command';
import { expoExport, PROJECT_ROOT } from './support/expoExport';

const PLATFORMS = ['ios', 'android'];
const HERMES_MAGIC = 'c61fbc03c103191f';

interface Metadata {
  fileMetadata: Record<string, { bundle: string }>;
}

runCommand(async () => {
  const folder = join(PROJECT_ROOT, 'dist/phones');
  expoExport(folder, ...PLATFORMS);
  const { fileMetadata }: Metadata = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8'));
  for (const platform of PLATFORMS) {
    const bundle = readFileSync(join(folder, fileMetadata[platform].bundle));
    if (bundle.toString('hex', 0, 8) !== HERMES_MAGIC)
      throw new Error(`The ${platform} bundle is not Hermes bytecode`);
    console.log(`${platform}: ${(bundle.length / 1e6).toFixed(1)} MB of Hermes bytecode`);
  }
});
