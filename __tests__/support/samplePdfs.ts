import { buildScanPdf } from '@/lib/pdf/build/scanPdf';
import { buildTextPdf } from '@/lib/pdf/text/textPdf';
import { contentOf } from '@/lib/text/content';
import { readImportedFile } from '@/lib/text/importFile';
import { nodeFonts } from '@/scripts/support/nodeFonts';
import { loadGraphics } from '@/scripts/support/nodeGraphics';

const OPTIONS = { title: 'Sample', pageSize: 'A4', header: null };

export function scanPdf(jpegs, options = {}) {
  async function* pages() {
    yield* jpegs;
  }
  return buildScanPdf(pages(), { ...OPTIONS, ...options }, nodeFonts);
}

export async function pdfOfFile(name, content, options = {}) {
  const blocks = await contentOf(readImportedFile(name, new Uint8Array(Buffer.from(content))), {});
  return (await buildTextPdf(loadGraphics, blocks, { ...OPTIONS, ...options }, nodeFonts, {})).pdf;
}
