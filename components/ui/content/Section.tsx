import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/lib/theme/metrics';

import { Label } from './Label';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <Label role="heading" preset="heading" color="secondaryText">
        {title}
      </Label>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.m },
});
