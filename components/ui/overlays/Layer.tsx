import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

interface LayerProps {
  /** Whether another layer lies over this one. */
  covered: boolean;
  children: ReactNode;
}

/** A full-screen layer that keyboards and screen readers cannot reach while it is covered. */
export function Layer({ covered, children }: LayerProps) {
  const unreachable = Platform.OS === 'web' ? { inert: covered } : {};
  return (
    <View collapsable={false} aria-hidden={covered} {...unreachable} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
