import { cpSync, rmSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

import { VENDOR_URLS } from '@/lib/device/runtime/vendorUrls';

const PACKAGES = join(__dirname, '../../node_modules');

const SOURCES_BY_FOLDER = {
  [dirname(VENDOR_URLS.canvasKit)]: ['canvaskit-wasm/bin/full/canvaskit.wasm'],
  [VENDOR_URLS.pdfjs]: [
    'pdfjs-dist/legacy/build/pdf.min.mjs',
    'pdfjs-dist/legacy/build/pdf.worker.min.mjs',
    'pdfjs-dist/cmaps',
    'pdfjs-dist/iccs',
    'pdfjs-dist/standard_fonts',
    'pdfjs-dist/wasm',
  ],
  [VENDOR_URLS.tesseract]: [
    'tesseract.js/dist/worker.min.js',
    // The worker loads one of these three, by what the browser's WebAssembly can do.
    'tesseract.js-core/tesseract-core-lstm.wasm.js',
    'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
    'tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm.js',
    '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  ],
};

/** Copies what the browser loads at run time into `<publicFolder>/vendor`, so nothing comes from another host. */
export function copyVendorFiles(publicFolder: string): void {
  rmSync(join(publicFolder, 'vendor'), { recursive: true, force: true });
  for (const [folder, sources] of Object.entries(SOURCES_BY_FOLDER)) {
    for (const source of sources) {
      cpSync(join(PACKAGES, source), join(publicFolder, folder, basename(source)), { recursive: true });
    }
  }
}
