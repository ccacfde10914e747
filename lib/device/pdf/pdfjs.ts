import type * as PdfJs from 'pdfjs-dist';

import { VENDOR_URLS } from '@/lib/device/runtime/vendorUrls';

/** Opens a PDF in the browser. pdf.js is fetched on first use; aborting frees the document and its worker. */
export async function openWithPdfJs(
  url: string,
  password: string | undefined,
  signal: AbortSignal,
): Promise<PdfJs.PDFDocumentProxy> {
  const folder = VENDOR_URLS.pdfjs;
  const library = `${folder}/pdf.min.mjs`;
  const pdfjs: typeof PdfJs = await import(/* @metro-ignore */ library);
  signal.throwIfAborted();
  pdfjs.GlobalWorkerOptions.workerSrc = `${folder}/pdf.worker.min.mjs`;
  const loading = pdfjs.getDocument({
    url,
    password,
    isEvalSupported: false,
    cMapUrl: `${folder}/cmaps/`,
    iccUrl: `${folder}/iccs/`,
    standardFontDataUrl: `${folder}/standard_fonts/`,
    wasmUrl: `${folder}/wasm/`,
  });
  signal.addEventListener('abort', () => loading.destroy());
  return loading.promise;
}
