import { runCommand } from '@/scripts/support/command';

import { exportWeb } from './exportWeb';
import { serveWeb } from './server';

// A browser keeps a separate library for each port, so this one never changes.
const PORT = 8417;

runCommand(async () => {
  exportWeb();
  console.log(`Flatleaf is running at ${(await serveWeb(PORT)).origin}`);
});
