import type { FontSource } from '@/lib/pdf/text/fontSource';

import { locateInter } from './pdfFontsBundled';

export const pdfFonts: FontSource = {
  async loadInter(weight) {
    const response = await fetch(await locateInter(weight));
    return new Uint8Array(await response.arrayBuffer());
  },
};
