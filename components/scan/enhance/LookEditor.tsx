import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { attempt } from '@/lib/features/feedback/notices';
import type { DraftPage } from '@/lib/features/scan/draft';
import { editLook } from '@/lib/features/scan/editing';
import { say } from '@/lib/i18n';
import { GUTTER, SPACE } from '@/lib/theme/metrics';

import { FilterStrip } from './FilterStrip';
import { LookPreview } from './LookPreview';
import { ToneSlider } from './ToneSlider';
import { useLookPreview } from './useLookPreview';

interface LookEditorProps {
  page: DraftPage;
  /** Under the sliders. */
  children: ReactNode;
}

export function LookEditor({ page, children }: LookEditorProps) {
  const { filtered, thumbnails } = useLookPreview(page);
  const tones = {
    brightness: useSharedValue(page.look.brightness),
    contrast: useSharedValue(page.look.contrast),
  };

  return (
    <ScrollView testID="enhance" contentContainerStyle={styles.content} alwaysBounceVertical={false}>
      <LookPreview image={filtered} {...tones} />
      <FilterStrip
        thumbnails={thumbnails}
        value={page.look.filter}
        onChange={(filter) => editLook(page.id, { filter })}
      />
      <View style={styles.sliders}>
        {(['brightness', 'contrast'] as const).map((tone) => (
          <ToneSlider
            key={tone}
            label={say(`enhance.${tone}`)}
            initial={page.look[tone]}
            onSlide={(value) => tones[tone].set(value)}
            onSettle={(value) => void attempt(() => editLook(page.id, { [tone]: value }))}
          />
        ))}
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.m },
  sliders: { paddingHorizontal: GUTTER, paddingBottom: SPACE.m },
});
