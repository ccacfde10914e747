import { scanPdf } from '@/__tests__/support/samplePdfs';
import { sampleJpeg } from '@/__tests__/support/samplePhotos';
import { reencodeJpeg } from '@/lib/imaging/drawing/jpeg';
import { loadGraphics } from '@/scripts/support/nodeGraphics';

/** A scan of the sample photos at a very high quality, with pages added until it passes `bytes`. */
export async function bulkyPdf(bytes) {
  const graphics = await loadGraphics();
  const jpegs = [];
  for (let total = 0; total <= bytes; total += jpegs.at(-1).length) {
    jpegs.push(reencodeJpeg(graphics, sampleJpeg(jpegs.length), 2000 - jpegs.length, 98).jpeg);
  }
  return Buffer.from(await scanPdf(jpegs));
}
