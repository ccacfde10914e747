import { clearCacheCopies } from '@/lib/device/files/cache';
import { fetchAhead } from '@/lib/device/runtime/fetchAhead';
import { loadPdfAndHtml } from '@/lib/features/pdfAndHtml/loadPdfAndHtml';
import type { Storage } from '@/lib/storage/deviceStorage';
import { openLibrary } from '@/lib/storage/library';
import { sweepLeftovers } from '@/lib/storage/sweep';

import { measureOlderScans } from './documents/space';
import { loadSettings } from './settings/settings';

export async function launch(storage: Storage): Promise<void> {
  await openLibrary(storage);
  await loadSettings();
  // The first screen does not wait for tidying, and whatever fails is tried again at the next launch.
  void Promise.allSettled([sweepLeftovers(), clearCacheCopies(), measureOlderScans()]);
  fetchAhead(loadPdfAndHtml);
}
