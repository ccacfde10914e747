import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/content/Icon';
import { Label } from '@/components/ui/content/Label';
import { Tappable } from '@/components/ui/controls/Tappable';
import { usePalette } from '@/hooks/usePalette';
import { SPACE, TOUCH_TARGET } from '@/lib/theme/metrics';

interface ToggleProps {
  label: string;
  icon: IconName;
  on: boolean;
  onChange(on: boolean): unknown;
}

/** A labelled switch that can be read over any picture. */
export function Toggle({ label, icon, on, onChange }: ToggleProps) {
  const colors = usePalette();
  const ink = on ? 'onBrand' : 'text';
  return (
    <Tappable
      role="switch"
      aria-checked={on}
      label={label}
      onPress={() => onChange(!on)}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: on ? colors.brandText : colors.surface }]}>
        <Icon name={icon} size={18} color={colors[ink]} />
        <Label preset="smallControl" color={ink}>
          {label}
        </Label>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  // Lower than its target, so that it hides little of the page.
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderRadius: TOUCH_TARGET / 2,
  },
});
