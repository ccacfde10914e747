import { PdfName, PdfNumber, type PDF } from '@libpdf/core';
import { PDFDocument } from 'pdf-lib';

import { TransientError } from '@/lib/errors';
import { MAX_TEXTURE_EDGE, type Graphics } from '@/lib/imaging/drawing/graphics';
import { reencodeJpeg } from '@/lib/imaging/drawing/jpeg';
import type { Size } from '@/lib/imaging/geometry';
import { checkpoint, type Job } from '@/lib/job';
import { POINTS_PER_INCH } from '@/lib/pdf/build/pageLayout';
import { JPEG_QUALITY, type Quality } from '@/lib/pdf/options';
import { COMPRESSION_DPI } from '@/lib/pdf/rules';

import { openPdf, savePdf } from './open';
import { createJpegFinder } from './placedJpegs';
import { extractJpeg, type PlainJpeg } from './plainJpeg';
import { estimateTotal } from './sampling';
import { removeSignatures } from './signatures';

/** Encoding a JPEG again at its own level saves a few bytes and loses detail each time. */
const WORTHWHILE_SHARE = 0.97;
const TOLERATED_GROWTH = 64 * 1024;
const PAGES_BETWEEN_CHECKPOINTS = 25;

interface Target {
  jpeg: PlainJpeg;
  /** At most 1. */
  scale: number;
}

/** An image that is drawn more than once keeps the detail that its largest use needs. */
async function findTargets(document: PDF, level: Quality, job: Job): Promise<Target[]> {
  const pixelsPerPoint = COMPRESSION_DPI[level] / POINTS_PER_INCH;
  const findJpegs = createJpegFinder(document);
  const scales = new Map<PlainJpeg, number>();
  for (const page of document.getPages()) {
    if (page.index % PAGES_BETWEEN_CHECKPOINTS === 0) await checkpoint(job, 0, 1);
    for (const { jpeg, size } of findJpegs(page)) {
      const needed = pixelsPerPoint * Math.max(size.width / jpeg.width, size.height / jpeg.height);
      scales.set(jpeg, Math.max(scales.get(jpeg) ?? 0, Math.min(1, needed)));
    }
  }
  return [...scales].map(([jpeg, scale]) => ({ jpeg, scale }));
}

/** Null where the image is best left as it is: already that small, or not decodable. */
function shrink(
  graphics: Graphics,
  { jpeg, scale }: Target,
  level: Quality,
): { jpeg: Uint8Array; size: Size } | null {
  const edge = Math.min(MAX_TEXTURE_EDGE, Math.max(1, Math.round(scale * Math.max(jpeg.width, jpeg.height))));
  const file = extractJpeg(jpeg);
  if (!file) return null;
  try {
    const smaller = reencodeJpeg(graphics, file, edge, JPEG_QUALITY[level]);
    return smaller.jpeg.length < jpeg.stream.data.length * WORTHWHILE_SHARE ? smaller : null;
  } catch (error) {
    if (error instanceof TransientError) throw error;
    return null;
  }
}

function replace({ stream, isGrey }: PlainJpeg, jpeg: Uint8Array, size: Size): void {
  stream.setData(jpeg);
  stream.set('Filter', PdfName.of('DCTDecode'));
  stream.set('Width', PdfNumber.of(size.width));
  stream.set('Height', PdfNumber.of(size.height));
  stream.delete('Decode');
  // Skia always writes three channels. An image that had three keeps its colour space.
  if (isGrey) stream.set('ColorSpace', PdfName.of('DeviceRGB'));
}

const imageBytes = (targets: Target[]) =>
  targets.reduce((total, { jpeg }) => total + jpeg.stream.data.length, 0);

/**
 * libpdf writes every small object out in full. Where the source had many of them packed into compressed
 * streams, as tagged PDFs do, that can outweigh all that was saved, so pdf-lib packs them again.
 */
async function saveCompactly(document: PDF, expectedLength: number, { signal }: Job): Promise<Uint8Array> {
  removeSignatures(document);
  const saved = await savePdf(document, { signal });
  if (document.isEncrypted || saved.length < expectedLength + TOLERATED_GROWTH) return saved;
  const reread = await PDFDocument.load(saved, {
    updateMetadata: false,
    parseSpeed: 500,
    throwOnInvalidObject: true,
  }).catch(() => null);
  return reread?.save({ addDefaultPage: false, updateFieldAppearances: false, objectsPerTick: 500 }) ?? saved;
}

/** Re-encodes the plain JPEGs and keeps everything else. Null if that makes the PDF no smaller. */
export async function shrinkPdfImages(
  graphics: Graphics,
  pdf: Uint8Array,
  level: Quality,
  job: Job,
): Promise<Uint8Array | null> {
  const document = await openPdf(pdf);
  const targets = await findTargets(document, level, job);
  const otherBytes = pdf.length - imageBytes(targets);
  let isChanged = false;
  for (const [index, target] of targets.entries()) {
    const smaller = await graphics.whileAllowed(() => shrink(graphics, target, level));
    if (smaller) replace(target.jpeg, smaller.jpeg, smaller.size);
    isChanged ||= smaller !== null;
    await checkpoint(job, index + 1, targets.length);
  }
  if (!isChanged) return null;
  const compressed = await saveCompactly(document, otherBytes + imageBytes(targets), job);
  return compressed.length < pdf.length ? compressed : null;
}

/** Re-encodes a few of the images and scales up. The PDF's own size if it would get no smaller. */
export async function estimateCompressedSize(
  graphics: Graphics,
  pdf: Uint8Array,
  level: Quality,
  job: Job,
): Promise<number> {
  const document = await openPdf(pdf);
  const targets = await findTargets(document, level, job);
  let isChanged = false;
  const estimate = await estimateTotal(
    targets.map((target) => ({
      bytes: target.jpeg.stream.data.length,
      pixels: target.jpeg.width * target.jpeg.height,
      scale: target.scale,
      measure() {
        const smaller = shrink(graphics, target, level);
        isChanged ||= smaller !== null;
        return (smaller?.jpeg ?? target.jpeg.stream.data).length;
      },
    })),
    job,
  );
  if (!isChanged) return pdf.length;
  // Rewriting changes the size of everything else too, so that part is measured, with the images emptied.
  const otherBytes = pdf.length - imageBytes(targets);
  for (const { jpeg } of targets) replace(jpeg, new Uint8Array(), jpeg);
  return Math.min(pdf.length, Math.round(estimate) + (await saveCompactly(document, otherBytes, job)).length);
}
