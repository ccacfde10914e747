import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/ui/content/Card';
import { Label } from '@/components/ui/content/Label';
import { useFieldInView } from '@/components/ui/frames/useFieldInView';
import { usePalette } from '@/hooks/usePalette';
import { SPACE } from '@/lib/theme/metrics';

interface DialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  buttons: ReactNode;
}

export function Dialog({ title, message, children, buttons }: DialogProps) {
  const colors = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const fieldInView = useFieldInView();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { backgroundColor: colors.scrim }]}>
      <Card
        role="dialog"
        aria-modal
        aria-label={title}
        style={[
          styles.card,
          { backgroundColor: colors.screen, marginTop: top + SPACE.xl, marginBottom: bottom + SPACE.xl },
        ]}
      >
        <ScrollView
          {...fieldInView}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
        >
          <Label role="heading" preset="title">
            {title}
          </Label>
          {message ? <Label color="secondaryText">{message}</Label> : null}
          {children}
          <View style={styles.buttons}>{buttons}</View>
        </ScrollView>
      </Card>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACE.xxl },
  card: { width: '100%', maxWidth: 400, flexShrink: 1 },
  content: { gap: SPACE.l, padding: SPACE.xl },
  buttons: { gap: SPACE.m, marginTop: SPACE.xs },
});
