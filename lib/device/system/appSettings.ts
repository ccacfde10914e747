import { openSettings } from 'expo-linking';

/** Opens the app's page in the system's settings, and says whether it could. */
export function openAppSettings(): Promise<boolean> {
  return openSettings().then(
    () => true,
    () => false,
  );
}
