import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/content/Icon';
import { Label } from '@/components/ui/content/Label';
import type { NamedAction } from '@/components/ui/controls/ActionBar';
import type { Choice } from '@/components/ui/controls/Chips';
import { Tappable } from '@/components/ui/controls/Tappable';
import { indentFor, SPACE } from '@/lib/theme/metrics';

import { present } from './present';
import { Sheet } from './Sheet';

interface Option<Value> extends Choice<Value> {
  /** How deep it sits in a tree. */
  depth?: number;
  disabled?: boolean;
}

/** A sheet of options, with a tick beside `current`. */
export function choose<Value>(title: string, options: Option<Value>[], current?: Value) {
  return present<Value>((close) => (
    <Sheet title={title} onClose={close}>
      <View>
        {options.map(({ value, label, icon, accent, depth = 0, disabled }, index) => (
          <Tappable
            key={index}
            label={label}
            disabled={disabled}
            onPress={() => close(value)}
            style={[styles.option, { paddingLeft: indentFor(depth) }]}
          >
            {icon && <Icon name={icon} color={accent} />}
            <Label style={styles.label}>{label}</Label>
            {value === current && <Icon name="check" />}
          </Tappable>
        ))}
      </View>
    </Sheet>
  ));
}

/** A sheet of actions. The chosen one runs once the sheet has closed. */
export async function showMenu(title: string, actions: NamedAction[]): Promise<void> {
  const options = actions.map(({ onPress, ...option }) => ({ ...option, value: onPress }));
  await (
    await choose(title, options)
  )?.();
}

const styles = StyleSheet.create({
  option: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: SPACE.l },
  label: { flex: 1 },
});
