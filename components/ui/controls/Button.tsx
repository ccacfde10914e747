import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/content/Icon';
import { Label } from '@/components/ui/content/Label';
import { usePalette } from '@/hooks/usePalette';
import { RADIUS, SPACE } from '@/lib/theme/metrics';

import { Tappable, type TappableProps } from './Tappable';

const KINDS = {
  main: { fill: 'brand', border: 'brand', text: 'onBrand' },
  plain: { fill: 'surface', border: 'hairline', text: 'text' },
  danger: { fill: 'surface', border: 'hairline', text: 'dangerText' },
  add: { fill: 'screen', border: 'brand', text: 'brandText' },
} as const;

export interface ButtonProps extends TappableProps {
  icon?: IconName;
  kind?: keyof typeof KINDS;
}

export function Button({ label, icon, kind = 'main', style, ...rest }: ButtonProps) {
  const colors = usePalette();
  const { fill, border, text } = KINDS[kind];
  const look = { backgroundColor: colors[fill], borderColor: colors[border] };
  return (
    <Tappable label={label} style={[styles.button, look, kind === 'add' && styles.dashed, style]} {...rest}>
      {icon && <Icon name={icon} size={20} color={colors[text]} />}
      <Label preset="strong" color={text} style={styles.label}>
        {label}
      </Label>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.m,
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
  dashed: { borderStyle: 'dashed', borderWidth: 1.5 },
  label: { flexShrink: 1, textAlign: 'center' },
});
