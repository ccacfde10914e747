import { CameraView } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { PreviewProps } from '@/lib/device/camera/feed';
import { cameraAllowed } from '@/lib/device/camera/permission';
import { stillsFeed } from '@/lib/device/camera/stills';

import { useGrip } from './useGrip';

export function Preview({ active, torch, onState }: PreviewProps) {
  const [allowed, setAllowed] = useState<boolean>();
  const hasAsked = useRef(false);

  useEffect(() => {
    if (!active) return;
    // Android's permission dialog sends the app to the background, so asking on every return would never end.
    cameraAllowed(!hasAsked.current).then(setAllowed, () => onState({ problem: 'failed' }));
    hasAsked.current = true;
  }, [active, onState]);

  useEffect(() => {
    if (allowed !== false) return;
    onState({ problem: 'denied' });
    return () => onState({});
  }, [allowed, onState]);

  return active && allowed ? <RunningCamera torch={torch} onState={onState} /> : null;
}

function RunningCamera({ torch, onState }: Pick<PreviewProps, 'torch' | 'onState'>) {
  const view = useRef<CameraView>(null);
  const grip = useGrip();
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');

  useEffect(() => {
    const camera = view.current;
    if (status === 'failed') onState({ problem: 'failed' });
    if (status !== 'ready' || !camera) return;
    const feed = stillsFeed(
      (options) => camera.takePictureAsync(options),
      () => grip.get(),
    );
    onState({ feed });
    return () => onState({});
  }, [status, grip, onState]);

  return (
    <CameraView
      ref={view}
      ratio="4:3"
      // Android would flash the whole screen for every probe.
      animateShutter={false}
      // iOS can light the torch only once its session runs.
      enableTorch={torch && status === 'ready'}
      // iOS says so even after it has failed to open the camera.
      onCameraReady={() => setStatus((before) => (before === 'failed' ? before : 'ready'))}
      onMountError={() => setStatus('failed')}
      style={StyleSheet.absoluteFill}
    />
  );
}
