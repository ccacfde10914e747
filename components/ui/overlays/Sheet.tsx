import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Label } from '@/components/ui/content/Label';
import { IconButton } from '@/components/ui/controls/IconButton';
import { usePalette } from '@/hooks/usePalette';
import { say } from '@/lib/i18n';
import { GUTTER, RADIUS, SPACE } from '@/lib/theme/metrics';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

export function Sheet({ title, onClose, children }: SheetProps) {
  const colors = usePalette();
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[styles.fill, { backgroundColor: colors.scrim }]}
    >
      <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={() => onClose()} />
      {/* The library's own background and handle announce themselves as sliders, and hide the content on iOS. */}
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={null}
        enablePanDownToClose
        animationConfigs={OPENING}
        maxDynamicContentSize={height * 0.85}
        onClose={() => onClose()}
        style={[styles.sheet, { backgroundColor: colors.screen }]}
      >
        <BottomSheetScrollView contentContainerStyle={[styles.content, { paddingBottom: bottom + GUTTER }]}>
          <View style={styles.header}>
            <Label role="heading" preset="title" numberOfLines={2} style={styles.fill}>
              {title}
            </Label>
            <IconButton icon="close" label={say('common.close')} onPress={() => onClose()} />
          </View>
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const OPENING = { duration: 200 };

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card, overflow: 'hidden' },
  content: { gap: SPACE.l, paddingHorizontal: GUTTER, paddingTop: SPACE.m },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.l },
});
