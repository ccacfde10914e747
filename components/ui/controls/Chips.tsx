import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/content/Icon';
import { Label } from '@/components/ui/content/Label';
import { usePalette } from '@/hooks/usePalette';
import { RADIUS, SPACE } from '@/lib/theme/metrics';

import { Tappable } from './Tappable';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  accent?: string;
}

export interface ChipsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  choices: Choice<Value>[];
  value: Value;
  onChange(value: Value): unknown;
}

export function Chips<Value>({ label, choices, value, onChange }: ChipsProps<Value>) {
  const colors = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        const text = chosen ? 'brandText' : 'text';
        return (
          <Tappable
            key={String(choice.value)}
            role="radio"
            aria-checked={chosen}
            label={choice.label}
            onPress={() => onChange(choice.value)}
            style={[
              styles.chip,
              chosen
                ? { borderColor: colors.brand, backgroundColor: colors.brandWash }
                : { borderColor: colors.hairline },
            ]}
          >
            {choice.icon && <Icon name={choice.icon} size={16} color={choice.accent ?? colors[text]} />}
            <Label preset="control" color={text} style={styles.label}>
              {choice.label}
            </Label>
          </Tappable>
        );
      })}
    </View>
  );
}

/** Chips under a visible caption, for forms. */
export function ChipsField<Value>(props: ChipsProps<Value>) {
  return (
    <View style={styles.field}>
      <Label preset="control">{props.label}</Label>
      <Chips {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.s },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.m },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    borderWidth: 1,
    borderRadius: RADIUS.chip,
  },
  label: { flexShrink: 1 },
});
