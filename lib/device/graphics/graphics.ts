import { Skia } from '@shopify/react-native-skia';
import { Platform } from 'react-native';

import { createGraphics } from '@/lib/imaging/drawing/graphics';

import { watchGpu } from './gpuWitness';
import { whileActive } from './whileActive';

export const graphics = createGraphics(Skia, {
  // Its surfaces have no colour space, and Skia draws on those without converting.
  managesColor: false,
  decodesLazily: true,
  watch: () => watchGpu(Skia),
  ...(Platform.OS === 'ios' && { whileAllowed: whileActive }),
});
