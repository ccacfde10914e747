import { useFocusEffect, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/content/Banner';
import { Label } from '@/components/ui/content/Label';
import { LoadFailure } from '@/components/ui/content/LoadFailure';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Tappable } from '@/components/ui/controls/Tappable';
import { dismissNotice, useNotice } from '@/lib/features/feedback/notices';
import { say } from '@/lib/i18n';
import { GUTTER, SPACE } from '@/lib/theme/metrics';

import { loadAgain, useLoadFailure } from './useLoadFailure';

const SUCCESS_MS = 5000;
/** A notice younger than this was raised on the way out, and is meant for the next screen. */
const HANDOVER_MS = 1500;

function dismissOnLeaving(): () => void {
  const onArrival = useNotice.getState().notice;
  return () => {
    const { notice } = useNotice.getState();
    // An offer is handed over only once, however quickly its screen is left.
    const wasOffered = notice?.offer && notice === onArrival;
    if (notice && (wasOffered || Date.now() - notice.at > HANDOVER_MS)) dismissNotice();
  };
}

export function NoticeSlot() {
  const isFocused = useIsFocused();
  const notice = useNotice((state) => (isFocused ? state.notice : null));
  const anyFailure = useLoadFailure();
  const failure = isFocused ? anyFailure : null;
  useFocusEffect(dismissOnLeaving);

  useEffect(() => {
    // iOS has no live regions.
    if (notice && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(notice.text);
    if (notice?.tone !== 'success' || notice.offer) return;
    const timer = setTimeout(dismissNotice, SUCCESS_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice && !failure) return null;
  return (
    <View style={styles.slot}>
      {failure && <LoadFailure error={failure} onRetry={loadAgain} />}
      {notice && (
        <Banner
          tone={notice.tone}
          text={notice.text}
          action={
            <View style={styles.actions}>
              {notice.offer && (
                <Tappable {...notice.offer} style={styles.offer}>
                  <Label preset="strong" color="brandText">
                    {notice.offer.label}
                  </Label>
                </Tappable>
              )}
              <IconButton icon="close" label={say('common.dismiss')} onPress={dismissNotice} />
            </View>
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { gap: SPACE.m, paddingHorizontal: GUTTER, paddingTop: SPACE.l },
  actions: { flexDirection: 'row' },
  offer: { justifyContent: 'center', paddingHorizontal: SPACE.m },
});
