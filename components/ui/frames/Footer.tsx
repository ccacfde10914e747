import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { GUTTER, SPACE } from '@/lib/theme/metrics';

import { useJustArrived } from './useJustArrived';

interface FooterProps {
  children: ReactNode;
}

/** Every screen's main action is in this same spot, so a double tap must not carry over from one to the next. */
export function Footer({ children }: FooterProps) {
  const colors = usePalette();
  const justArrived = useJustArrived();
  return (
    <View style={[styles.footer, { borderColor: colors.hairline }]}>
      {children}
      {justArrived && <View testID="arrival-guard" collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACE.m, paddingHorizontal: GUTTER, paddingVertical: SPACE.l, borderTopWidth: 1 },
});
