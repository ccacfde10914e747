import { withCacheCopy } from '@/lib/device/files/cache';
import { stopIfCancelled, type Job } from '@/lib/job';

import { untilCancelled } from './untilCancelled';

/** Adapts a phone's recogniser, which reads only files and cannot be stopped, to bytes and a job. */
export function ocrFromFile(recognise: (uri: string) => Promise<string>) {
  return async (jpeg: Uint8Array, job: Job): Promise<string> => {
    stopIfCancelled(job);
    const page = { name: 'page.jpg', read: async () => jpeg };
    return (await withCacheCopy(page, (uri) => untilCancelled(recognise(uri), job))).trim();
  };
}
