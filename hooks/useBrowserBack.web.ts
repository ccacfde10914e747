import { useIsFocused, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** Takes over the browser's own Back button, which the navigator obeys without asking the screen. */
export function useBrowserBack(onBack: () => void, enabled: boolean): void {
  const handle = useEffectEvent(onBack);
  const pathname = usePathname();
  const isActive = useIsFocused() && enabled;

  useEffect(() => {
    // Older browsers cannot be asked to stay.
    const { navigation } = window as Partial<Window>;
    if (!isActive || !navigation) return;
    function stay(event: NavigateEvent) {
      const { index, url } = event.destination;
      const isBack = event.navigationType === 'traverse' && index < (navigation?.currentEntry?.index ?? 0);
      // The router itself steps back through the history as it returns to this screen.
      if (!isBack || !event.cancelable || new URL(url).pathname === pathname) return;
      event.preventDefault();
      handle();
    }
    navigation.addEventListener('navigate', stay);
    return () => navigation.removeEventListener('navigate', stay);
  }, [isActive, pathname]);
}
