import { StyleSheet, View, type ViewProps } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { RADIUS } from '@/lib/theme/metrics';

export function Card({ style, ...rest }: ViewProps) {
  const colors = usePalette();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.hairline }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
});
