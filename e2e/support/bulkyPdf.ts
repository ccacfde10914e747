import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { reencodeJpeg } from '@/lib/imaging/jpeg';
import { buildScanPdf } from '@/lib/pdf/scanPdf';
import { nodeFonts } from '@/scripts/support/nodeFonts';
import { loadGraphics } from '@/scripts/support/nodeGraphics';

/** A scan of the sample photos at a very high quality, with pages added until it passes `bytes`. */
export async function bulkyPdf(bytes) {
  const graphics = await loadGraphics();
  async function* pages() {
    for (let total = 0, number = 0; total <= bytes; number++) {
      const photo = readFileSync(join(__dirname, `../../assets/samples/page-${(number % 3) + 1}.jpg`));
      const { jpeg } = reencodeJpeg(graphics, photo, 2000 - number, 98);
      total += jpeg.length;
      yield jpeg;
    }
  }
  return Buffer.from(await buildScanPdf(pages(), { title: 'Scan', pageSize: 'A4', header: null }, nodeFonts));
}
