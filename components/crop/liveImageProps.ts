import type { SkImage, SkRect } from '@shopify/react-native-skia';
import type { DerivedValue } from 'react-native-reanimated';

import type { Size } from '@/lib/imaging/geometry';

export interface LiveImageProps {
  /** In main memory, and not disposed while this is mounted. */
  image: SkImage;
  size: Size;
  /** Row-major 3×3, from the image's pixels to this view's points. */
  matrix: DerivedValue<number[]>;
  clip?: DerivedValue<SkRect>;
}
