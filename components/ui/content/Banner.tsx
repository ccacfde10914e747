import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Tone } from '@/lib/features/feedback/notices';
import { ACCENTS, tint } from '@/lib/theme/colors';
import { RADIUS, SPACE } from '@/lib/theme/metrics';

import { Icon } from './Icon';
import { Label } from './Label';

const TONES = {
  info: { icon: 'information-outline', accent: ACCENTS.sky },
  success: { icon: 'check-circle-outline', accent: ACCENTS.green },
  warning: { icon: 'alert-outline', accent: ACCENTS.amber },
  error: { icon: 'alert-circle-outline', accent: ACCENTS.red },
} as const;

interface BannerProps {
  tone: Tone;
  text: string;
  action?: ReactNode;
}

export function Banner({ tone, text, action }: BannerProps) {
  const { icon, accent } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: tint(accent) }]}>
      <Icon name={icon} size={20} color={accent} />
      <ScrollView style={styles.message} alwaysBounceVertical={false}>
        <Label
          role={tone === 'error' ? 'alert' : 'status'}
          aria-live="polite"
          preset="control"
          style={styles.text}
        >
          {text}
        </Label>
      </ScrollView>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingLeft: SPACE.l,
    borderRadius: RADIUS.button,
  },
  // A pick of many bad files makes a long message, which must not push the screen away.
  message: { flex: 1, maxHeight: 200 },
  text: { paddingVertical: SPACE.l, paddingRight: SPACE.m },
});
