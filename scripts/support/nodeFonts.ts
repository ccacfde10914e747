import { readFile } from 'node:fs/promises';

import type { FontSource, Weight } from '@/lib/pdf/text/fontSource';

const INTER: Record<Weight, string> = {
  regular: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  bold: '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
};

/** The app's bundled fonts, for scripts and tests. */
export const nodeFonts: FontSource = {
  loadInter: async (weight) => new Uint8Array(await readFile(require.resolve(INTER[weight]))),
};
