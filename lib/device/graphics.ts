import { Skia } from '@shopify/react-native-skia';

import { createGraphics } from '@/lib/imaging/graphics';

export const graphics = createGraphics(Skia);
