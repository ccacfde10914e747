import type { SkImage } from '@shopify/react-native-skia';
import { View } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { say } from '@/lib/i18n';
import type { Crop } from '@/lib/imaging/edits';
import type { Quad } from '@/lib/imaging/geometry';
import { photoToPage, trueAspect } from '@/lib/imaging/perspective';
import { sizeOf } from '@/lib/imaging/pixels';

import { LiveImage } from './LiveImage';

export const PREVIEW = { width: 68, height: 68 };

interface FlatPreviewProps {
  /** A small copy of the photo. */
  image: SkImage;
  corners: DerivedValue<Quad>;
  crop: Crop;
}

export function FlatPreview({ image, corners, crop: { rotation, focalLength } }: FlatPreviewProps) {
  const photo = sizeOf(image);
  const page = useDerivedValue(() => {
    const aspect = trueAspect(photo, { corners: corners.get(), rotation, focalLength });
    const [width, height] = [PREVIEW.width * Math.min(1, aspect), PREVIEW.height / Math.max(1, aspect)];
    return { x: (PREVIEW.width - width) / 2, y: (PREVIEW.height - height) / 2, width, height };
  });
  const matrix = useDerivedValue(() => {
    const area = page.get();
    const toPage = photoToPage(photo, { corners: corners.get(), rotation, focalLength }, area);
    const shifts = [area.x, area.y, 0];
    return toPage.map((value, index) => value + shifts[Math.floor(index / 3)] * toPage[6 + (index % 3)]);
  });

  return (
    <View accessible role="img" aria-label={say('crop.preview')} style={PREVIEW}>
      <LiveImage image={image} size={PREVIEW} matrix={matrix} clip={page} />
    </View>
  );
}
