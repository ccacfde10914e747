import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import type { Action } from '@/components/ui/controls/Tappable';
import { describeError } from '@/lib/errors';
import { say } from '@/lib/i18n';
import { SPACE } from '@/lib/theme/metrics';

import { Banner } from './Banner';

interface LoadFailureProps {
  error: unknown;
  onRetry: Action;
}

export function LoadFailure({ error, onRetry }: LoadFailureProps) {
  return (
    <View style={styles.failure}>
      <Banner tone="error" text={describeError(error, 'error.notLoaded')} />
      <Button kind="plain" icon="refresh" label={say('common.tryAgain')} onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { gap: SPACE.m },
});
