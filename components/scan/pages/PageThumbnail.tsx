import { Image } from 'expo-image';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/content/Icon';
import { usePalette } from '@/hooks/usePalette';
import type { DraftPage } from '@/lib/features/scan/draft';
import { SPACE } from '@/lib/theme/metrics';

import { usePageThumbnail } from './usePageThumbnail';

interface PageThumbnailProps {
  page: DraftPage;
  aspectRatio: number;
  mayDraw?: boolean;
}

/** For a picture that was drawn before Rotate, so that the tap shows at once. */
function turnedBy(degrees: number, aspectRatio: number): ViewStyle {
  const stretch = degrees % 180 === 0 ? 1 : aspectRatio;
  return {
    width: `${100 / stretch}%`,
    height: `${100 * stretch}%`,
    transform: [{ rotate: `${degrees}deg` }],
  };
}

export function PageThumbnail({ page, aspectRatio, mayDraw = true }: PageThumbnailProps) {
  const colors = usePalette();
  const { thumbnail, isCurrent } = usePageThumbnail(page, mayDraw);
  return (
    <View
      aria-busy={!isCurrent && thumbnail !== null}
      style={[styles.frame, { aspectRatio, backgroundColor: colors.hairline }]}
    >
      {thumbnail ? (
        <View style={[styles.margin, turnedBy(page.crop.rotation - thumbnail.rotation, aspectRatio)]}>
          <Image
            source={thumbnail.uri}
            cachePolicy="none"
            accessibilityLabel=""
            contentFit="contain"
            style={[styles.picture, !isCurrent && styles.outdated]}
          />
        </View>
      ) : (
        <Icon
          name={thumbnail === null ? 'image-off-outline' : 'image-outline'}
          size={32}
          color={colors.secondaryText}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  margin: { position: 'absolute', padding: SPACE.s },
  picture: { flex: 1 },
  outdated: { opacity: 0.55 },
});
