import type { Worker } from 'tesseract.js';

import { VENDOR_URLS } from '@/lib/device/runtime/vendorUrls';
import { stopIfCancelled, type Job } from '@/lib/job';

import { untilCancelled } from './untilCancelled';

async function startWorker(job: Job): Promise<Worker> {
  const { createWorker, OEM, PSM } = await import('tesseract.js');
  const worker = await new Promise<Worker>((resolve, reject) => {
    createWorker('eng', OEM.LSTM_ONLY, {
      workerPath: `${VENDOR_URLS.tesseract}/worker.min.js`,
      corePath: VENDOR_URLS.tesseract,
      langPath: VENDOR_URLS.tesseract,
      workerBlobURL: false,
      // By default the language data is stored in IndexedDB.
      cacheMethod: 'none',
      // When the language data fails to load, this is the only sign: the promise never settles.
      errorHandler: reject,
      logger: ({ status, progress }) => {
        if (status === 'recognizing text') job.onProgress?.(Math.round(progress * 100), 100);
      },
    }).then(resolve, reject);
  });
  // The default takes the page for one block of text, and drops headings and columns.
  await worker.setParameters({ tessedit_pageseg_mode: PSM.AUTO });
  return worker;
}

export async function recogniseText(jpeg: Uint8Array, job: Job): Promise<string> {
  stopIfCancelled(job);
  const starting = startWorker(job);
  try {
    const worker = await untilCancelled(starting, job);
    const { data } = await untilCancelled(worker.recognize(new Blob([jpeg as Uint8Array<ArrayBuffer>])), job);
    return data.text.trim();
  } finally {
    // Not awaited, so that Cancel is immediate while the worker is still starting.
    starting.then((worker) => worker.terminate()).catch(() => {});
  }
}
