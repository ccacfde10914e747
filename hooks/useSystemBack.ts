import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Takes over Android's Back while `enabled`. The handler that was enabled last wins. */
export function useSystemBack(onBack: () => void, enabled = true): void {
  const handle = useEffectEvent(onBack);
  useEffect(() => {
    if (!enabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handle();
      return true;
    });
    return () => subscription.remove();
  }, [enabled]);
}
