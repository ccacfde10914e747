import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { GUTTER, SPACE } from '@/lib/theme/metrics';

/** A long list of rows, with the app's gutters. */
export function ItemList<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={7}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.m, padding: GUTTER },
});
