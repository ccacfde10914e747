import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/lib/theme/metrics';

import { Button, type ButtonProps } from './Button';

interface ButtonRowProps {
  /** False entries are left out. */
  buttons: (ButtonProps | false)[];
}

/** Buttons side by side, or one above the other when the text is large. */
export function ButtonRow({ buttons }: ButtonRowProps) {
  return (
    <View style={styles.row}>
      {buttons
        .filter((button) => button !== false)
        .map((button) => (
          <Button key={button.label} style={styles.button} {...button} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.m },
  button: { flexGrow: 1, maxWidth: '100%' },
});
