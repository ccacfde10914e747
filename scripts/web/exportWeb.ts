import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { copyVendorFiles } from './vendorFiles';

const ROOT = join(__dirname, '../..');

/** `WEB_BUILD` lets two builds stand side by side. */
export const WEB_BUILD = join(ROOT, process.env.WEB_BUILD ?? 'dist/web');

export function expoExport(outputFolder: string, ...options: string[]): void {
  const expo = require.resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, 'export', '--output-dir', outputFolder, ...options], {
    cwd: ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export function exportWeb(): void {
  console.log('Building the browser app…');
  expoExport(WEB_BUILD, '--platform', 'web');
  copyVendorFiles(WEB_BUILD);
}
