import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { IconButton } from '@/components/ui/controls/IconButton';
import { say } from '@/lib/i18n';
import { GUTTER, SPACE } from '@/lib/theme/metrics';

import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

type EditorFrameProps = Omit<ScreenFrameProps, 'action'>;

/**
 * For a multiline field that fills the screen and scrolls by itself. A small phone has no room for the text
 * between the keyboard and a footer, and an iPhone's keyboard has no key that closes it.
 */
export function EditorFrame({ footer, children, ...frame }: EditorFrameProps) {
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);
  const done = (
    <IconButton icon="keyboard-close" label={say('common.hideKeyboard')} onPress={Keyboard.dismiss} />
  );
  return (
    <ScreenFrame {...frame} action={isTyping && done} footer={!isTyping && footer}>
      <View style={styles.body}>{children}</View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACE.l, padding: GUTTER },
});
