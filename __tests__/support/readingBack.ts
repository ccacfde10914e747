import { dirname, join } from 'node:path';

import { createWorker, OEM } from 'tesseract.js';

import { readPageSizes, renderPage, type Pdf } from './pdfReaders';

/** The share of the lines' words that the text has, exactly and in order. */
export function shareOfWords(lines: string[], text: string): number {
  const [expected, read] = [lines.join(' ').split(' '), text.split(/\s+/)];
  let common = Array(read.length + 1).fill(0);
  for (const word of expected) {
    const next = [0];
    read.forEach((found, i) => next.push(found === word ? common[i] + 1 : Math.max(common[i + 1], next[i])));
    common = next;
  }
  return common[read.length] / expected.length;
}

/** What tesseract.js reads on the pages as poppler draws them. */
export async function readByOcr(pdf: Pdf, dpi: number): Promise<string> {
  const langPath = join(dirname(require.resolve('@tesseract.js-data/eng')), '4.0.0_best_int');
  const reader = await createWorker('eng', OEM.LSTM_ONLY, { langPath, cacheMethod: 'none' });
  try {
    let text = '';
    for (const index of readPageSizes(pdf).keys()) {
      const { width, height, rgb } = renderPage(pdf, { page: index + 1, dpi });
      const ppm = Buffer.concat([Buffer.from(`P6\n${width} ${height}\n255\n`), rgb]);
      text += `${(await reader.recognize(ppm)).data.text}\n`;
    }
    return text;
  } finally {
    await reader.terminate();
  }
}
