import { StyleSheet, Switch, View } from 'react-native';

import type { IconName } from '@/components/ui/content/Icon';
import { IconTile } from '@/components/ui/content/IconTile';
import { Label } from '@/components/ui/content/Label';
import { usePalette } from '@/hooks/usePalette';
import { LIGHT } from '@/lib/theme/colors';
import { SPACE } from '@/lib/theme/metrics';

import { Tappable } from './Tappable';

interface SwitchRowProps {
  label: string;
  detail: string;
  icon?: IconName;
  accent?: string;
  /** In small type and with no padding, for a place outside a list. */
  compact?: boolean;
  value: boolean;
  onChange(value: boolean): unknown;
}

// The browser's switch has its own colour for "on", and is a second control inside the row unless inert.
const BROWSER_THUMB = { activeThumbColor: LIGHT.screen };
const DECORATION = { inert: true };

/** The whole row is the switch, which makes a target far larger than the switch itself. */
export function SwitchRow({ label, detail, icon, accent, compact, value, onChange }: SwitchRowProps) {
  const colors = usePalette();
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      label={label}
      accessibilityHint={detail}
      onPress={() => onChange(!value)}
      style={[styles.row, !compact && styles.padded]}
    >
      {icon && <IconTile icon={icon} accent={accent} />}
      <View style={styles.texts}>
        <Label preset={compact ? 'smallControl' : 'strong'}>{label}</Label>
        <Label preset="caption" color="secondaryText">
          {detail}
        </Label>
      </View>
      <View aria-hidden {...DECORATION} style={styles.decoration}>
        <Switch
          value={value}
          trackColor={{ true: colors.brand, false: colors.outline }}
          thumbColor={LIGHT.screen}
          {...BROWSER_THUMB}
        />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.l },
  padded: { padding: SPACE.l },
  texts: { flex: 1, gap: SPACE.xxs },
  decoration: { pointerEvents: 'none' },
});
