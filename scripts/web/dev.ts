import { join } from 'node:path';

import { runCommand } from '@/scripts/support/command';
import { PROJECT_ROOT, runExpo } from '@/scripts/support/expoExport';

import { copyVendorFiles } from './vendorFiles';

// Metro serves this folder as it is. It lies under dist/ so that no export picks it up.
const PUBLIC_FOLDER = 'dist/dev';
// Not the port of `npm start`, so work on the app has a library of its own.
const PORT = '8418';

runCommand(async () => {
  copyVendorFiles(join(PROJECT_ROOT, PUBLIC_FOLDER));
  runExpo(['start', '--web', '--localhost', '--port', PORT], 'inherit', {
    EXPO_PUBLIC_FOLDER: PUBLIC_FOLDER,
  });
});
