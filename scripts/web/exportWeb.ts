import { join } from 'node:path';

import { expoExport, PROJECT_ROOT } from '@/scripts/support/expoExport';

import { copyVendorFiles } from './vendorFiles';

/** `WEB_BUILD` lets two builds stand side by side. */
export const WEB_BUILD = join(PROJECT_ROOT, process.env.WEB_BUILD ?? 'dist/web');

export function exportWeb(): void {
  console.log('Building the browser app…');
  expoExport(WEB_BUILD, 'web');
  copyVendorFiles(WEB_BUILD);
}
