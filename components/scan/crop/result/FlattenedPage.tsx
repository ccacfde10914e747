import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { LiveImage } from '@/components/scan/liveImage/LiveImage';
import { soon, useDisposal } from '@/components/scan/liveImage/pixelWork';
import { usePalette } from '@/hooks/usePalette';
import { graphics } from '@/lib/device/graphics/graphics';
import { sizeOf } from '@/lib/imaging/drawing/pixels';
import { isSameCrop, type Crop } from '@/lib/imaging/edits';
import { flatten, flattenedSize } from '@/lib/imaging/flatten/flatten';
import { fitInside, inWholePixels, type Size } from '@/lib/imaging/geometry';

/** The browser's `LiveImage` has this many pixels to a point on any screen. */
const LEAST_DENSITY = 2;

interface PictureProps {
  image: SkImage;
  size: Size;
}

function Picture({ image, size }: PictureProps) {
  const colors = usePalette();
  const [across, down] = [size.width / image.width(), size.height / image.height()];
  const placement = useDerivedValue(() => ({ matrix: [across, 0, 0, 0, down, 0, 0, 0, 1] }));
  return (
    <View testID="flattened-page" style={[styles.centre, { backgroundColor: colors.screen }]}>
      <LiveImage image={image} size={size} placement={placement} />
    </View>
  );
}

interface FlattenedPageProps {
  photo: SkImage;
  crop: Crop;
  /** The size of its parent, which it covers. */
  room: Size;
  /** Shown until this crop is drawn. */
  children?: ReactNode;
}

/** The page as it will be saved, bend and all, before any filter. */
export function FlattenedPage({ photo, crop, room, children }: FlattenedPageProps) {
  const [drawn, setDrawn] = useState<{ image: SkImage; crop: Crop }>();
  const size = inWholePixels(fitInside(flattenedSize(sizeOf(photo), crop), room));
  const edge = Math.max(size.width, size.height) * Math.max(LEAST_DENSITY, PixelRatio.get());
  useDisposal(drawn?.image);
  useEffect(
    () =>
      soon(
        () => flatten(graphics, photo, crop, edge),
        (image) => setDrawn({ image, crop }),
      ),
    [photo, crop, edge],
  );
  return drawn && isSameCrop(drawn.crop, crop) ? <Picture image={drawn.image} size={size} /> : children;
}

const styles = StyleSheet.create({
  centre: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
