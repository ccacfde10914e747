import Slider from '@react-native-community/slider';
import { useState, type KeyboardEvent } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Label } from '@/components/ui/content/Label';
import { usePalette } from '@/hooks/usePalette';
import { SPACE, TOUCH_TARGET } from '@/lib/theme/metrics';
import { TYPE } from '@/lib/theme/type';

const LIMIT = 100;
const STEP = 5;
/** The library takes a value of 0 for none at all, so its scale is moved clear of 0. */
const SHIFT = 2 * LIMIT;
const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -STEP,
  ArrowDown: -STEP,
  ArrowRight: STEP,
  ArrowUp: STEP,
};

interface ToneSliderProps {
  label: string;
  initial: number;
  onSlide(value: number): void;
  onSettle(value: number): void;
}

export function ToneSlider({ label, initial, onSlide, onSettle }: ToneSliderProps) {
  const colors = usePalette();
  const [settled, setSettled] = useState(initial);
  const [shown, setShown] = useState(initial);

  function slide(value: number) {
    setShown(value);
    onSlide(value);
  }

  function store(value: number) {
    slide(value);
    setSettled(value);
    onSettle(value);
  }

  const nudge = (by = 0) => by !== 0 && store(Math.max(-LIMIT, Math.min(LIMIT, shown + by)));
  // The library's browser slider takes no keys, and on Android a screen reader's step never settles.
  const withoutDragging =
    Platform.OS === 'web'
      ? { tabIndex: 0 as const, onKeyDown: ({ key }: KeyboardEvent) => nudge(KEY_STEPS[key]) }
      : { accessible: true, accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }] };

  return (
    <View
      role="slider"
      aria-label={label}
      aria-valuemin={-LIMIT}
      aria-valuemax={LIMIT}
      aria-valuenow={shown}
      aria-valuetext={String(shown)}
      onAccessibilityAction={({ nativeEvent }) =>
        nudge(nativeEvent.actionName === 'increment' ? STEP : -STEP)
      }
      {...withoutDragging}
      style={styles.row}
    >
      <Label preset="control" style={styles.name}>
        {label}
      </Label>
      <View aria-hidden style={styles.track}>
        <Slider
          value={settled + SHIFT}
          minimumValue={SHIFT - LIMIT}
          maximumValue={SHIFT + LIMIT}
          step={STEP}
          tapToSeek
          minimumTrackTintColor={colors.brand}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.brand}
          onValueChange={(position) => slide(position - SHIFT)}
          onSlidingComplete={(position) => store(position - SHIFT)}
          style={styles.slider}
        />
      </View>
      <Label preset="control" color="secondaryText" style={styles.value}>
        {shown}
      </Label>
    </View>
  );
}

const EM = TYPE.control.fontSize;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  name: { minWidth: 5.5 * EM },
  track: { flex: 1 },
  slider: { height: TOUCH_TARGET },
  value: { minWidth: 2.5 * EM, textAlign: 'right' },
});
