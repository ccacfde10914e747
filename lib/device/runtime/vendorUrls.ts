/** Where the browser build serves the files that libraries load at run time. */
export const VENDOR_URLS = {
  canvasKit: '/vendor/canvaskit.wasm',
  pdfjs: '/vendor/pdfjs',
  tesseract: '/vendor/tesseract',
} as const;
