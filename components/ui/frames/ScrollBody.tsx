import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { GUTTER } from '@/lib/theme/metrics';

import { useFieldInView } from './useFieldInView';

/** A screen's scrolling content, with the app's gutters. Its frame makes room for the keyboard, so it must not. */
export function ScrollBody(props: ScrollViewProps) {
  const fieldInView = useFieldInView();
  return (
    <ScrollView
      {...fieldInView}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: GUTTER, padding: GUTTER },
});
