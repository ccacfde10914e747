import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';

import { afterUiThread } from '@/components/scan/liveImage/uiThread';
import { graphics } from '@/lib/device/graphics/graphics';
import { TransientError } from '@/lib/errors';
import { reportError } from '@/lib/features/feedback/notices';
import { borrowPhoto } from '@/lib/features/scan/photoSlot';
import { drawLayer, imageLayer, inDrawScope } from '@/lib/imaging/drawing/layer';
import { sizeOf } from '@/lib/imaging/drawing/pixels';
import { shrinkToEdge } from '@/lib/imaging/geometry';

/** The stage of a large phone, in pixels. */
const SCREEN_EDGE = 1400;
const PREVIEW_EDGE = 320;

export interface CropPhoto {
  full: SkImage;
  screen: SkImage;
  small: SkImage;
}

function smallerCopy(image: SkImage, maxEdge: number): SkImage {
  const size = shrinkToEdge(sizeOf(image), maxEdge);
  return inDrawScope(graphics, (scope) =>
    graphics.toMemory(drawLayer(graphics, imageLayer(scope, image, size))),
  );
}

/** The photo at the sizes that Crop draws: undefined while it loads, and null if it cannot be read. */
export function useCropPhoto(path: string): CropPhoto | null | undefined {
  const [photo, setPhoto] = useState<CropPhoto | null>();

  useEffect(() => {
    let wanted = true;
    const copies: SkImage[] = [];
    const loan = borrowPhoto(path);
    loan
      .then(({ image: full }) =>
        graphics.whileAllowed(() => {
          if (!wanted) return null;
          const screen = smallerCopy(full, SCREEN_EDGE);
          copies.push(screen);
          const small = smallerCopy(screen, PREVIEW_EDGE);
          copies.push(small);
          return { full, screen, small };
        }),
      )
      // Crop tells the user to remove an unreadable photo, so a fault of the device must never pass for one.
      .then(
        (loaded) => loaded && setPhoto(loaded),
        (error: unknown) => (error instanceof TransientError ? reportError(error) : setPhoto(null)),
      );

    return () => {
      wanted = false;
      afterUiThread(() => {
        copies.forEach((copy) => copy.dispose());
        loan.then(({ release }) => release()).catch(() => {});
      });
    };
  }, [path]);

  return photo;
}
