import {
  ClipOp,
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkRect,
} from '@shopify/react-native-skia';
import type { DerivedValue } from 'react-native-reanimated';

import type { Size } from '@/lib/imaging/geometry';

const { Intersect } = ClipOp;
const { Linear } = FilterMode;
const { None: NoMipmaps } = MipmapMode;

export interface Placement {
  /** Row-major 3×3, from the image's pixels to the view's points. */
  matrix: number[];
  clip?: SkRect;
  /** 4×5. */
  colorMatrix?: number[];
}

export interface LiveImageProps {
  /** In main memory. After unmounting, dispose it only in `afterUiThread`. */
  image: SkImage;
  size: Size;
  placement: DerivedValue<Placement>;
}

export function drawPlaced(canvas: SkCanvas, image: SkImage, { matrix, clip, colorMatrix }: Placement): void {
  'worklet';
  const paint = Skia.Paint();
  if (colorMatrix) {
    const filter = Skia.ColorFilter.MakeMatrix(colorMatrix);
    paint.setColorFilter(filter);
    filter.dispose();
  }
  canvas.save();
  if (clip) canvas.clipRect(clip, Intersect, true);
  canvas.concat(matrix);
  canvas.drawImageOptions(image, 0, 0, Linear, NoMipmaps, paint);
  canvas.restore();
  paint.dispose();
}
