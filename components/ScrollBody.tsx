import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { GUTTER } from '@/lib/theme/metrics';

/** A screen's scrolling content, with the app's gutters. */
export function ScrollBody(props: ScrollViewProps) {
  return <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled" {...props} />;
}

/** The footer's height and a field's error line. */
const ABOVE_KEYBOARD = 110;

/** The same for a form: the field being typed in stays above the keyboard and the footer. */
export function FormBody(props: ScrollViewProps) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={ABOVE_KEYBOARD}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: GUTTER, padding: GUTTER },
});
