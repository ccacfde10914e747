import type { OutgoingFile } from '@/lib/device/outgoing/outgoingFile';
import { pageImagePaths } from '@/lib/features/documents/documents';
import { loadPdfAndHtml } from '@/lib/features/pdfAndHtml/loadPdfAndHtml';
import { checkpoint, type Job } from '@/lib/job';
import type { SheetOptions } from '@/lib/pdf/options';
import { readFile } from '@/lib/storage/library';
import type { Document } from '@/lib/storage/records';

const pdfFile = (name: string, read: OutgoingFile['read']): OutgoingFile => ({
  name: `${name}.pdf`,
  mimeType: 'application/pdf',
  read,
});

/** Numbered so that they sort in page order. */
export function imageFiles(name: string, paths: string[], job: Job): OutgoingFile[] {
  const digits = String(paths.length).length;
  return paths.map((path, index) => ({
    name: paths.length > 1 ? `${name} ${String(index + 1).padStart(digits, '0')}.jpg` : `${name}.jpg`,
    mimeType: 'image/jpeg',
    async read() {
      await checkpoint(job, index, paths.length);
      return readFile(path);
    },
  }));
}

export function pdfOfImages(name: string, paths: string[], sheet: SheetOptions, job: Job): OutgoingFile {
  async function* jpegs() {
    for (const image of imageFiles(name, paths, job)) yield await image.read();
  }
  return pdfFile(name, async () => {
    const { buildScanPdf, pdfFonts } = await loadPdfAndHtml();
    return buildScanPdf(jpegs(), { title: name, header: null, ...sheet }, pdfFonts);
  });
}

export async function documentAsPdf(
  { id, name, format, filePath, pageSize }: Document,
  job: Job,
): Promise<OutgoingFile> {
  if (format === 'pdf') return pdfFile(name, () => readFile(filePath));
  return pdfOfImages(name, await pageImagePaths(id), { pageSize }, job);
}

export const documentAsImages = async ({ id, name }: Document, job: Job) =>
  imageFiles(name, await pageImagePaths(id), job);
