import { File } from 'expo-file-system';

import { graphics } from '@/lib/device/graphics/graphics';
import type { FontSource } from '@/lib/pdf/text/fontSource';
import { createSystemFonts } from '@/lib/pdf/text/systemFonts';

import { locateInter } from './pdfFontsBundled';

export const pdfFonts: FontSource = {
  loadInter: async (weight) => new File(await locateInter(weight)).bytes(),
  system: createSystemFonts(graphics),
};
