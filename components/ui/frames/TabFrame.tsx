import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Label } from '@/components/ui/content/Label';
import { IconButton } from '@/components/ui/controls/IconButton';
import { usePalette } from '@/hooks/usePalette';
import { say } from '@/lib/i18n';
import { GUTTER, SPACE } from '@/lib/theme/metrics';

import { Footer } from './Footer';
import { NoticeSlot } from './NoticeSlot';

interface TabFrameProps {
  title: string;
  footer?: ReactNode;
  children: ReactNode;
}

export function TabFrame({ title, footer, children }: TabFrameProps) {
  const colors = usePalette();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { backgroundColor: colors.screen, paddingTop: top }]}>
      <View style={[styles.header, { borderColor: colors.hairline }]}>
        <Label role="heading" preset="tabTitle" style={styles.fill}>
          {title}
        </Label>
        <IconButton
          icon="cog-outline"
          label={say('common.settings')}
          onPress={() => router.navigate('/settings')}
        />
      </View>
      <NoticeSlot />
      <View style={styles.fill}>{children}</View>
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: SPACE.xs,
    borderBottomWidth: 1,
  },
});
