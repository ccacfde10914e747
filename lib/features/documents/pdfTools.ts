export { pdfFonts } from '@/lib/device/pdfFonts';
export { compressPdf, estimateCompressedSize } from '@/lib/pdf/compress';
export { inspectPdf, pageJpeg, pagesWithJpeg } from '@/lib/pdf/inspect';
export { acceptedPassword, protectPdf, unlockPdf } from '@/lib/pdf/protect';
export { buildScanPdf } from '@/lib/pdf/scanPdf';
export { buildTextPdf } from '@/lib/pdf/textPdf';
export { contentOf, plainTextOf } from '@/lib/text/content';
export { readImportedFile } from '@/lib/text/importFile';
export { safeHtml } from '@/lib/text/safeHtml';
