import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Asset } from 'expo-asset';

import type { Weight } from '@/lib/pdf/text/fontSource';

const INTER: Record<Weight, number> = { regular: Inter_400Regular, bold: Inter_700Bold };

/** Where the bundled font can be read. Android first copies it out of the app's package. */
export async function locateInter(weight: Weight): Promise<string> {
  const asset = await Asset.fromModule(INTER[weight]).downloadAsync();
  return asset.localUri ?? asset.uri;
}
