import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/content/Icon';
import { usePalette } from '@/hooks/usePalette';
import type { DraftPage } from '@/lib/features/scan/draft';
import { SPACE } from '@/lib/theme/metrics';

import { usePageThumbnail } from './usePageThumbnail';

interface PageThumbnailProps {
  page: DraftPage;
  aspectRatio: number;
}

export function PageThumbnail({ page, aspectRatio }: PageThumbnailProps) {
  const colors = usePalette();
  const uri = usePageThumbnail(page);
  return (
    <View style={[styles.frame, { aspectRatio, backgroundColor: colors.hairline }]}>
      {uri ? (
        <Image
          source={uri}
          cachePolicy="none"
          accessibilityLabel=""
          contentFit="contain"
          style={styles.picture}
        />
      ) : (
        <Icon
          name={uri === null ? 'image-off-outline' : 'image-outline'}
          size={32}
          color={colors.secondaryText}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  picture: { position: 'absolute', inset: SPACE.m },
});
