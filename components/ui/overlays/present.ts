import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

// Dialogs and sheets are drawn in the app's own tree. iOS cannot open a share sheet or a picker
// while a native modal is still closing, and the browser has no Alert.

interface Overlay {
  key: number;
  content: ReactNode;
  dismiss(): void;
}

export const useOverlays = create<{ overlays: Overlay[] }>(() => ({ overlays: [] }));

/** Closing with no value means that the user backed out. */
export type Close<T> = (value?: T) => void;

let nextKey = 0;

/** Shows a dialog or sheet over everything, and resolves with what it closes with. */
export function present<T>(render: (close: Close<T>) => ReactNode): Promise<T | undefined> {
  return new Promise((resolve) => {
    const key = nextKey++;
    const close: Close<T> = (value) => {
      useOverlays.setState(({ overlays }) => ({
        overlays: overlays.filter((overlay) => overlay.key !== key),
      }));
      resolve(value);
    };
    Keyboard.dismiss();
    const overlay = { key, content: render(close), dismiss: () => close() };
    useOverlays.setState(({ overlays }) => ({ overlays: [...overlays, overlay] }));
  });
}
