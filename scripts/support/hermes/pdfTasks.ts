// The app's PDF, encryption, HTML and geometry code as tasks for the Hermes VM. Tests and benchmarks share them.
import { serve, type Files } from './serve';

import type { Crop } from '@/lib/imaging/edits';
import type { Size } from '@/lib/imaging/geometry';
import { photoToPage, trueAspect } from '@/lib/imaging/flatten/perspective';
import type { FontSource } from '@/lib/pdf/text/fontSource';
import type { PdfOptions } from '@/lib/pdf/options';
import { protectPdf, unlockPdf } from '@/lib/pdf/edit/protect';
import { buildScanPdf } from '@/lib/pdf/build/scanPdf';
import { buildTextPdf } from '@/lib/pdf/text/textPdf';
import { contentOf } from '@/lib/text/content';
import { readImportedFile } from '@/lib/text/importFile';
import { safeHtml } from '@/lib/text/safeHtml';

const OPTIONS: PdfOptions = { title: 'Hermes', pageSize: 'A4', header: null };

const textOf = (bytes: Uint8Array) => new TextDecoder().decode(bytes);
const fontsIn = (files: Files): FontSource => ({ loadInter: async (weight) => files[weight] });
const noGraphics = () => Promise.reject(new Error('The VM has no Skia'));

async function timed<T extends object>(work: () => Promise<T>) {
  const start = Date.now();
  return { ...(await work()), ms: Date.now() - start };
}

async function* twice(jpeg: Uint8Array) {
  yield* [jpeg, jpeg];
}

async function convert(name: string, files: Files) {
  const blocks = await contentOf(readImportedFile(name, files.source), {});
  return buildTextPdf(noGraphics, blocks, OPTIONS, fontsIn(files), {});
}

serve({
  scan: (files) =>
    buildScanPdf(twice(files.jpeg), { ...OPTIONS, header: textOf(files.header) }, fontsIn(files)),
  protect: ({ pdf, password }) => timed(async () => ({ pdf: await protectPdf(pdf, textOf(password)) })),
  unlock: ({ pdf, password }) => timed(async () => ({ pdf: await unlockPdf(pdf, textOf(password)) })),
  text: (files) => timed(() => convert('a.txt', files)),
  html: (files) => timed(() => convert('a.html', files)),
  sanitise: ({ source }) => safeHtml(textOf(source), {}),
  async geometry({ scene }) {
    const { photo, crop } = JSON.parse(textOf(scene)) as { photo: Size; crop: Crop };
    return [trueAspect(photo, crop), ...photoToPage(photo, crop, photo)];
  },
});
