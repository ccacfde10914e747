import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { IconName } from '@/components/ui/content/Icon';
import { IconTile } from '@/components/ui/content/IconTile';
import { Label } from '@/components/ui/content/Label';
import { IconButton } from '@/components/ui/controls/IconButton';
import type { Action } from '@/components/ui/controls/Tappable';
import { usePalette } from '@/hooks/usePalette';
import { say } from '@/lib/i18n';
import { SPACE } from '@/lib/theme/metrics';

import { Footer } from './Footer';
import { NoticeSlot } from './NoticeSlot';

/** A reloaded browser page has no screen behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

export interface ScreenFrameProps {
  title: string;
  subtitle?: string;
  icon: IconName;
  accent?: string;
  onBack?: Action;
  /** One control at the right of the header. */
  action?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function ScreenFrame({
  title,
  subtitle,
  icon,
  accent,
  onBack = goBack,
  action,
  footer,
  children,
}: ScreenFrameProps) {
  const colors = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { backgroundColor: colors.screen }]}>
      {/* The keyboard covers the home bar, so that inset is not needed above it. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
        <View style={[styles.fill, { paddingTop: top, paddingBottom: bottom }]}>
          <View style={[styles.header, { borderColor: colors.hairline }]}>
            <IconButton icon="arrow-left" label={say('common.back')} onPress={onBack} />
            <IconTile icon={icon} accent={accent} place="header" />
            <View style={styles.titles}>
              <Label role="heading" preset="title" numberOfLines={1}>
                {title}
              </Label>
              {subtitle ? (
                <Label preset="caption" color="secondaryText" numberOfLines={1}>
                  {subtitle}
                </Label>
              ) : null}
            </View>
            {action}
          </View>
          <NoticeSlot />
          <View style={styles.fill}>{children}</View>
          {footer ? <Footer>{footer}</Footer> : null}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    padding: SPACE.xs,
    borderBottomWidth: 1,
  },
  titles: { flex: 1, paddingHorizontal: SPACE.s },
});
