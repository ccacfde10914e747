import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/content/EmptyState';
import { Button } from '@/components/ui/controls/Button';
import type { CameraProblem } from '@/lib/device/camera/feed';
import { SAMPLE_PHOTO_URIS } from '@/lib/device/camera/samplePhotos';
import { say } from '@/lib/i18n';

import { openSettings, takeInSamples } from './cameraActions';

interface NoCameraProps {
  problem: CameraProblem;
  hasRoom: boolean;
  onRetry(): void;
}

export function NoCamera({ problem, hasRoom, onRetry }: NoCameraProps) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="camera-off-outline"
        title={say(`camera.${problem}`)}
        line={say(`camera.${problem}Line`)}
      >
        {problem === 'denied' && (
          <Button label={say('camera.openSettings')} icon="cog-outline" onPress={openSettings} />
        )}
        {(problem === 'failed' || problem === 'silent') && (
          <Button label={say('common.tryAgain')} icon="refresh" onPress={onRetry} />
        )}
        {SAMPLE_PHOTO_URIS.length > 0 && (
          <Button
            label={say('camera.samples')}
            icon="file-image-outline"
            kind={problem === 'absent' ? 'main' : 'plain'}
            disabled={!hasRoom}
            onPress={takeInSamples}
          />
        )}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
