import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Stays true under iOS's own dialogs and Control Centre, where the app is only inactive. */
export const useInForeground = () =>
  useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');
