import { Skia } from '@shopify/react-native-skia';

import { createGraphicsOnWebGl } from './graphicsOnWebGl';

export const graphics = createGraphicsOnWebGl(Skia, CanvasKit);
