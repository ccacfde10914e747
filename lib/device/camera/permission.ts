import { Camera } from 'expo-camera';

/** Whether the camera may be used, asking the user if `mayAsk` and the system still lets the app ask. */
export async function cameraAllowed(mayAsk: boolean): Promise<boolean> {
  const { granted, canAskAgain } = await Camera.getCameraPermissionsAsync();
  if (granted || !canAskAgain || !mayAsk) return granted;
  return (await Camera.requestCameraPermissionsAsync()).granted;
}
