import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { SPACE } from '@/lib/theme/metrics';

import { Icon, type IconName } from './Icon';
import { Label } from './Label';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  line: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, line, children }: EmptyStateProps) {
  const colors = usePalette();
  return (
    <View style={styles.frame}>
      <Icon name={icon} size={64} color={colors.outline} />
      <Label role="heading" preset="title" style={styles.text}>
        {title}
      </Label>
      <Label color="secondaryText" style={styles.text}>
        {line}
      </Label>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.m, padding: SPACE.xxl },
  text: { textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: SPACE.m, marginTop: SPACE.xl },
});
