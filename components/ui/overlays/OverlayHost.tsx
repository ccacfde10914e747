import { usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { useSystemBack } from '@/hooks/useSystemBack';
import { useTask } from '@/lib/features/feedback/tasks';

import { Layer } from './Layer';
import { useOverlays } from './present';
import { TaskCard } from './TaskCard';

interface OverlayHostProps {
  children: ReactNode;
}

export function OverlayHost({ children }: OverlayHostProps) {
  const overlays = useOverlays((state) => state.overlays);
  const isBusy = useTask((state) => state.task !== null);
  const top = overlays[overlays.length - 1];
  useSystemBack(() => top.dismiss(), overlays.length > 0);

  // The browser's own Back button changes the screen under an open dialog.
  const pathname = usePathname();
  useEffect(() => () => useOverlays.getState().overlays.forEach(({ dismiss }) => dismiss()), [pathname]);

  return (
    <>
      <Layer covered={isBusy || overlays.length > 0}>{children}</Layer>
      {overlays.map((overlay) => (
        <Layer key={overlay.key} covered={isBusy || overlay !== top}>
          {overlay.content}
        </Layer>
      ))}
      {isBusy && <TaskCard />}
    </>
  );
}
