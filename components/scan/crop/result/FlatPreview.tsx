import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import type { CropPhoto } from '@/components/scan/crop/useCropPhoto';
import type { LiveCrop } from '@/components/scan/crop/useLiveCrop';
import type { Placement } from '@/components/scan/liveImage/liveDrawing';
import { LiveImage } from '@/components/scan/liveImage/LiveImage';
import { Icon } from '@/components/ui/content/Icon';
import { Tappable } from '@/components/ui/controls/Tappable';
import { usePalette } from '@/hooks/usePalette';
import type { DraftPage } from '@/lib/features/scan/draft';
import { say } from '@/lib/i18n';
import { sizeOf } from '@/lib/imaging/drawing/pixels';
import { photoToPage, trueAspect } from '@/lib/imaging/flatten/perspective';
import { RADIUS, SPACE } from '@/lib/theme/metrics';

import { FlattenedPage } from './FlattenedPage';
import { showLargePreview } from './LargePreview';

export const PREVIEW = { width: 80, height: 80 };

interface FlatPreviewProps {
  page: DraftPage;
  photo: CropPhoto;
  live: LiveCrop;
}

/** Follows a finger in plain perspective, which the UI thread can draw. At rest, a bent page is laid over that. */
export function FlatPreview({ page: { id, crop }, photo, live: { corners, openTouches } }: FlatPreviewProps) {
  const colors = usePalette();
  const { rotation, focalLength } = crop;
  const photoSize = sizeOf(photo.small);
  const atRest = useAnimatedStyle(() => ({ opacity: openTouches.get() > 0 ? 0 : 1 }));
  const placement = useDerivedValue<Placement>(() => {
    const plain = { corners: corners.get(), rotation, focalLength };
    const aspect = trueAspect(photoSize, plain);
    const [width, height] = [PREVIEW.width * Math.min(1, aspect), PREVIEW.height / Math.max(1, aspect)];
    const page = { x: (PREVIEW.width - width) / 2, y: (PREVIEW.height - height) / 2, width, height };
    const toPage = photoToPage(photoSize, plain, page);
    const shifts = [page.x, page.y, 0];
    const matrix = toPage.map((value, at) => value + shifts[Math.floor(at / 3)] * toPage[6 + (at % 3)]);
    return { matrix, clip: page };
  });

  return (
    <Tappable label={say('crop.enlarge')} onPress={() => showLargePreview(id, photo.full)} style={PREVIEW}>
      <View style={styles.pictures}>
        <LiveImage image={photo.small} size={PREVIEW} placement={placement} />
        <Animated.View style={[StyleSheet.absoluteFill, atRest]}>
          {crop.bend && <FlattenedPage photo={photo.small} crop={crop} room={PREVIEW} />}
        </Animated.View>
      </View>
      <View style={[styles.hint, { backgroundColor: colors.hairline }]}>
        <Icon name="arrow-expand" size={16} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pictures: { pointerEvents: 'none' },
  hint: { position: 'absolute', right: 0, bottom: 0, padding: SPACE.xs, borderRadius: RADIUS.chip },
});
