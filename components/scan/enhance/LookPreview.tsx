import type { SkImage } from '@shopify/react-native-skia';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import type { Placement } from '@/components/scan/liveImage/liveDrawing';
import { LiveImage } from '@/components/scan/liveImage/LiveImage';
import { usePalette } from '@/hooks/usePalette';
import { say } from '@/lib/i18n';
import { toneMatrix } from '@/lib/imaging/filters/tone';
import type { Size } from '@/lib/imaging/geometry';

const MARGIN = 12;

interface LookPreviewProps {
  image?: SkImage;
  brightness: SharedValue<number>;
  contrast: SharedValue<number>;
}

interface TonedImageProps extends Required<LookPreviewProps> {
  stage: Size;
}

function TonedImage({ image, stage, brightness, contrast }: TonedImageProps) {
  const scale = Math.min(
    (stage.width - 2 * MARGIN) / image.width(),
    (stage.height - 2 * MARGIN) / image.height(),
  );
  const size = { width: Math.ceil(scale * image.width()), height: Math.ceil(scale * image.height()) };
  const placement = useDerivedValue<Placement>(() => ({
    matrix: [scale, 0, 0, 0, scale, 0, 0, 0, 1],
    colorMatrix: toneMatrix(brightness.get(), contrast.get()),
  }));
  return (
    <View style={styles.centre}>
      <LiveImage image={image} size={size} placement={placement} />
    </View>
  );
}

export function LookPreview({ image, ...tones }: LookPreviewProps) {
  const colors = usePalette();
  const [stage, setStage] = useState<Size>();
  return (
    <View
      accessible
      role="img"
      aria-label={say('enhance.preview')}
      aria-busy={!image}
      style={[styles.stage, { backgroundColor: colors.hairline }]}
      onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
    >
      {image && stage && stage.width > 2 * MARGIN ? (
        <TonedImage image={image} stage={stage} {...tones} />
      ) : (
        <ActivityIndicator aria-hidden color={colors.brand} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, minHeight: 180, justifyContent: 'center' },
  centre: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
