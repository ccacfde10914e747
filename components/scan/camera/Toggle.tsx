import { StyleSheet } from 'react-native';

import type { IconName } from '@/components/ui/content/Icon';
import { IconButton } from '@/components/ui/controls/IconButton';
import { usePalette } from '@/hooks/usePalette';
import { TOUCH_TARGET } from '@/lib/theme/metrics';

interface ToggleProps {
  label: string;
  icon: IconName;
  on: boolean;
  onChange(on: boolean): unknown;
}

/** A round switch that can be read over any picture. */
export function Toggle({ label, icon, on, onChange }: ToggleProps) {
  const colors = usePalette();
  return (
    <IconButton
      role="switch"
      aria-checked={on}
      label={label}
      icon={icon}
      color={on ? colors.onBrand : colors.text}
      onPress={() => onChange(!on)}
      style={[styles.toggle, { backgroundColor: on ? colors.brandText : colors.scrim }]}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { borderRadius: TOUCH_TARGET / 2 },
});
