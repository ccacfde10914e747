import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER } from '@/lib/theme/metrics';

interface EditorBodyProps {
  children: ReactNode;
}

/** For a multiline field that fills the screen and scrolls by itself. */
export function EditorBody({ children }: EditorBodyProps) {
  return <View style={styles.body}>{children}</View>;
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: 12, padding: GUTTER },
});
