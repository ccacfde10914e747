import { StyleSheet, View } from 'react-native';

import { tint } from '@/lib/theme/colors';
import { RADIUS, SPACE } from '@/lib/theme/metrics';

import { Icon, type IconName } from './Icon';
import { Label } from './Label';

export interface TagProps {
  icon: IconName;
  accent: string;
  text: string;
}

export function Tag({ icon, accent, text }: TagProps) {
  return (
    <View style={[styles.tag, { backgroundColor: tint(accent) }]}>
      <Icon name={icon} size={13} color={accent} />
      <Label preset="smallControl" numberOfLines={1} style={styles.text}>
        {text}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xxs,
    borderRadius: RADIUS.chip,
  },
  text: { flexShrink: 1 },
});
