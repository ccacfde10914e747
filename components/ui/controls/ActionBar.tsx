import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/content/Icon';
import { Label } from '@/components/ui/content/Label';
import { SPACE } from '@/lib/theme/metrics';

import { Tappable, type Action } from './Tappable';

export interface NamedAction {
  label: string;
  /** For a screen reader, where the label alone does not say what is acted on. */
  'aria-label'?: string;
  icon: IconName;
  onPress: Action;
  disabled?: boolean;
}

interface ActionBarProps {
  /** False entries are left out. */
  actions: (NamedAction | false)[];
}

/** A screen's lesser actions: icons over short labels, wrapping when the text is large. */
export function ActionBar({ actions }: ActionBarProps) {
  return (
    <View style={styles.bar}>
      {actions
        .filter((action) => action !== false)
        .map(({ icon, ...action }) => (
          <Tappable key={action.label} style={styles.action} {...action}>
            <Icon name={icon} />
            <Label preset="smallControl">{action.label}</Label>
          </Tappable>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACE.m },
  action: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xxs, padding: SPACE.xs },
});
