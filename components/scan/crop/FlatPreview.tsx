import type { SkImage } from '@shopify/react-native-skia';
import { View } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import type { Placement } from '@/components/scan/liveImage/liveDrawing';
import { LiveImage } from '@/components/scan/liveImage/LiveImage';
import { say } from '@/lib/i18n';
import { sizeOf } from '@/lib/imaging/drawing/pixels';
import type { Crop } from '@/lib/imaging/edits';
import { photoToPage, trueAspect } from '@/lib/imaging/flatten/perspective';
import type { Quad } from '@/lib/imaging/geometry';

export const PREVIEW = { width: 68, height: 68 };

interface FlatPreviewProps {
  /** A small copy of the photo. */
  image: SkImage;
  corners: DerivedValue<Quad>;
  crop: Crop;
}

export function FlatPreview({ image, corners, crop: { rotation, focalLength } }: FlatPreviewProps) {
  const photo = sizeOf(image);
  const placement = useDerivedValue<Placement>(() => {
    const crop = { corners: corners.get(), rotation, focalLength };
    const aspect = trueAspect(photo, crop);
    const [width, height] = [PREVIEW.width * Math.min(1, aspect), PREVIEW.height / Math.max(1, aspect)];
    const page = { x: (PREVIEW.width - width) / 2, y: (PREVIEW.height - height) / 2, width, height };
    const toPage = photoToPage(photo, crop, page);
    const shifts = [page.x, page.y, 0];
    const matrix = toPage.map((value, at) => value + shifts[Math.floor(at / 3)] * toPage[6 + (at % 3)]);
    return { matrix, clip: page };
  });

  return (
    <View accessible role="img" aria-label={say('crop.preview')} style={PREVIEW}>
      <LiveImage image={image} size={PREVIEW} placement={placement} />
    </View>
  );
}
