import { File } from 'expo-file-system';

import type { FontSource } from '@/lib/pdf/fontSource';
import { createSystemFonts } from '@/lib/pdf/systemFonts';

import { graphics } from './graphics';
import { locateInter } from './pdfFontsBundled';

export const pdfFonts: FontSource = {
  loadInter: async (weight) => new File(await locateInter(weight)).bytes(),
  system: createSystemFonts(graphics),
};
