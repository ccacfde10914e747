import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { GUTTER } from '@/lib/theme/metrics';

/** A screen's scrolling content, with the app's gutters. */
export function ScrollBody(props: ScrollViewProps) {
  return <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled" {...props} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: GUTTER, padding: GUTTER },
});
