import { Canvas, ColorMatrix, FilterMode, Image, MipmapMode, type SkImage } from '@shopify/react-native-skia';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import { useTheme } from '@/hooks/useTheme';
import { say } from '@/lib/i18n';
import { toneMatrix } from '@/lib/imaging/filters/tone';

const MARGIN = 12;
const SMOOTH = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

interface LookPreviewProps {
  image?: SkImage;
  brightness: SharedValue<number>;
  contrast: SharedValue<number>;
}

export function LookPreview({ image, brightness, contrast }: LookPreviewProps) {
  const { colors } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const matrix = useDerivedValue(() => toneMatrix(brightness.get(), contrast.get()));
  return (
    <View
      accessible
      role="img"
      aria-label={say('enhance.preview')}
      aria-busy={!image}
      style={[styles.stage, { backgroundColor: colors.hairline }]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {image && width > 0 ? (
        <Canvas style={StyleSheet.absoluteFill}>
          <Image
            image={image}
            fit="contain"
            x={MARGIN}
            y={MARGIN}
            width={width - 2 * MARGIN}
            height={height - 2 * MARGIN}
            sampling={SMOOTH}
          >
            <ColorMatrix matrix={matrix} />
          </Image>
        </Canvas>
      ) : (
        <ActivityIndicator aria-hidden color={colors.brand} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, minHeight: 220, justifyContent: 'center' },
});
