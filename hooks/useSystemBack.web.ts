import { useEffect, useEffectEvent } from 'react';

const handlers: (() => void)[] = [];

addEventListener('keydown', ({ key }) => key === 'Escape' && handlers.at(-1)?.(), { capture: true });

/** Escape stands in for Android's Back. The handler that was enabled last wins. */
export function useSystemBack(onBack: () => void, enabled = true): void {
  const handle = useEffectEvent(onBack);
  useEffect(() => {
    if (!enabled) return;
    const handler = () => handle();
    handlers.push(handler);
    return () => void handlers.splice(handlers.indexOf(handler), 1);
  }, [enabled]);
}
