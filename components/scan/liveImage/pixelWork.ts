import type { SkImage } from '@shopify/react-native-skia';
import { useEffect } from 'react';

import { graphics } from '@/lib/device/graphics/graphics';
import { reportError } from '@/lib/features/feedback/notices';
import { disposeIfImage } from '@/lib/imaging/drawing/disposal';

import { afterUiThread } from './uiThread';

export function useDisposal(image: SkImage | undefined): void {
  useEffect(() => () => afterUiThread(() => image?.dispose()), [image]);
}

/** Runs pixel work after the screen has answered the tap, and drops it if the inputs change first. */
export function soon<Result>(work: () => Result, show: (result: Result) => void): () => void {
  let wanted = true;
  const timer = setTimeout(() => {
    graphics
      .whileAllowed(() => wanted && work())
      .then((result) => (wanted && result ? show(result) : disposeIfImage(result)), reportError);
  }, 30);
  return () => {
    wanted = false;
    clearTimeout(timer);
  };
}
