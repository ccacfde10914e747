import { SensorType, useAnimatedReaction, useAnimatedSensor, useSharedValue } from 'react-native-reanimated';

import { nextGrip, USUAL_GRIP } from '@/lib/device/camera/orientation';

const SENSING = { interval: 100, adjustToInterfaceOrientation: false };

/** Follows how the phone is held, which a portrait-only app is not otherwise told. */
export function useGrip() {
  const { sensor } = useAnimatedSensor(SensorType.GRAVITY, SENSING);
  const grip = useSharedValue(USUAL_GRIP);
  useAnimatedReaction(
    () => sensor.get(),
    (down) => grip.set(nextGrip(grip.get(), down)),
  );
  return grip;
}
