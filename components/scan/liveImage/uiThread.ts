import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

/** Calls back once the UI thread has run all that was sent to it so far, such as the order to stop drawing. */
export function afterUiThread(callback: () => void): void {
  scheduleOnUI(() => {
    'worklet';
    scheduleOnRN(callback);
  });
}
