import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CameraFeed, PreviewProps } from '@/lib/device/camera/feed';
import { setSwitch, useSwitch } from '@/lib/features/camera/switches';
import { chooseTorch, useTorch } from '@/lib/features/camera/torch';
import { say } from '@/lib/i18n';
import { fitInside, type Size } from '@/lib/imaging/geometry';
import { SPACE } from '@/lib/theme/metrics';

import { LiveOutline } from './LiveOutline';
import { Preview } from './Preview';
import { Toggle } from './Toggle';

/** A phone's whole sensor. iOS crops the photo to any other shape of preview. */
const SENSOR_SHAPE: Size = { width: 3, height: 4 };

interface ViewfinderProps extends Pick<PreviewProps, 'active' | 'onState'> {
  draftId: string;
  feed?: CameraFeed;
  /** False while no photo is being lined up, which rests the outline. */
  aiming: boolean;
  /** Under the system's photo picker, where the camera runs on and the torch must not. */
  covered: boolean;
  /** A hidden one still notices when the permission changes, or the camera starts after all. */
  hidden: boolean;
  /** While Hands-free is on. */
  onLinedUp?(feed: CameraFeed): void;
}

export function Viewfinder({
  draftId,
  feed,
  aiming,
  covered,
  hidden,
  active,
  onState,
  onLinedUp,
}: ViewfinderProps) {
  const [shape, setShape] = useState(SENSOR_SHAPE);
  const [room, setRoom] = useState<Size>({ width: 0, height: 0 });
  const torch = useTorch(draftId);
  const outlineOn = useSwitch('liveOutline');
  // The preview is never cropped, so it shows just what the photo will.
  const box = fitInside(shape, room);

  return (
    <View
      style={[styles.room, hidden && styles.hidden]}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      <View style={box}>
        <Preview active={active} torch={torch && !covered} onState={onState} onShape={setShape} />
        <LiveOutline
          feed={aiming && (outlineOn || onLinedUp) ? feed : undefined}
          drawn={outlineOn}
          box={box}
          onLinedUp={onLinedUp}
        />
      </View>
      {feed && (
        <View style={styles.toggles}>
          {feed.hasTorch && (
            <Toggle
              label={say('camera.torch')}
              icon={torch ? 'flashlight' : 'flashlight-off'}
              on={torch}
              onChange={(on) => chooseTorch(draftId, on)}
            />
          )}
          <Toggle
            label={say('camera.outline')}
            icon="vector-square"
            on={outlineOn}
            onChange={(on) => setSwitch('liveOutline', on)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: 'black',
  },
  hidden: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
  toggles: {
    position: 'absolute',
    top: 0,
    left: SPACE.m,
    right: SPACE.m,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACE.m,
  },
});
