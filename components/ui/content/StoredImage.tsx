import { Image, type ImageProps } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useFileUri } from '@/hooks/useFileUri';
import { usePalette } from '@/hooks/usePalette';
import { say } from '@/lib/i18n';

import { Icon } from './Icon';

interface StoredImageProps {
  path: string;
  /** Empty where the text beside the image already says what it is. */
  label: string;
  fit?: ImageProps['contentFit'];
  style: StyleProp<ViewStyle>;
}

export function StoredImage({ path, label, fit = 'contain', style }: StoredImageProps) {
  const colors = usePalette();
  const uri = useFileUri(path);
  return (
    <View style={[styles.frame, style]}>
      {uri === null && (
        <View accessible role="img" aria-label={say('storage.fileMissing')}>
          <Icon name="image-off-outline" color={colors.secondaryText} />
        </View>
      )}
      {uri && (
        // A disk cache would keep a readable copy of a page after Protect or Delete.
        <Image
          source={{ uri }}
          cachePolicy="memory"
          accessibilityLabel={label}
          accessible={label !== ''}
          contentFit={fit}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
