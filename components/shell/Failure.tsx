import { router, type ErrorBoundaryProps } from 'expo-router';

import { EmptyState } from '@/components/ui/content/EmptyState';
import { Button } from '@/components/ui/controls/Button';
import type { Action } from '@/components/ui/controls/Tappable';
import { ScrollBody } from '@/components/ui/frames/ScrollBody';
import { describeError } from '@/lib/errors';
import { say } from '@/lib/i18n';

interface FailureProps {
  title: string;
  error: unknown;
  actionLabel: string;
  onPress: Action;
}

export function Failure({ title, error, actionLabel, onPress }: FailureProps) {
  return (
    <ScrollBody>
      <EmptyState icon="alert-circle-outline" title={title} line={describeError(error)}>
        <Button label={actionLabel} onPress={onPress} />
      </EmptyState>
    </ScrollBody>
  );
}

/** Stands in for a screen that threw. */
export function ScreenFailure({ error, retry }: ErrorBoundaryProps) {
  function goHome() {
    router.dismissTo('/');
    return retry();
  }
  return (
    <Failure
      title={say('launch.screenFailed')}
      error={error}
      actionLabel={say('common.backToDocuments')}
      onPress={goHome}
    />
  );
}
