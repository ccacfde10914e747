import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

/** A light tick under the finger. A phone that cannot give one stays silent. */
export function tick(): void {
  // On Android this call follows the user's touch-feedback setting.
  const feedback =
    Platform.OS === 'android' ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick) : selectionAsync();
  feedback.catch(() => {});
}
