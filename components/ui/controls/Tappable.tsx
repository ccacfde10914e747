import { useRef } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { attempt } from '@/lib/features/feedback/notices';
import { TOUCH_TARGET } from '@/lib/theme/metrics';

/** May be async: its failure is shown as a notice, and further taps wait until it settles. */
export type Action = () => unknown;

export interface TappableProps extends Omit<PressableProps, 'onPress' | 'onLongPress' | 'style'> {
  label: string;
  onPress: Action;
  onLongPress?: Action;
  style?: StyleProp<ViewStyle>;
}

export function Tappable({ label, onPress, onLongPress, style, disabled, ...rest }: TappableProps) {
  const busy = useRef(false);

  async function perform(action: Action) {
    if (busy.current) return;
    busy.current = true;
    await attempt(action);
    busy.current = false;
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => void perform(onPress)}
      onLongPress={onLongPress && (() => void perform(onLongPress))}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
