import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';

import { soon, useDisposal } from '@/components/scan/liveImage/pixelWork';
import { graphics } from '@/lib/device/graphics/graphics';
import { reportError } from '@/lib/features/feedback/notices';
import type { DraftPage } from '@/lib/features/scan/draft';
import { asDataUri, flatPreview } from '@/lib/features/scan/previews';
import { FILTERS, type Filter } from '@/lib/imaging/edits';
import { applyLook, type Preview } from '@/lib/imaging/filters/applyLook';
import { renderThumbnail } from '@/lib/imaging/page';

const STRIP_EDGE = 200;

/** The page in its filter, before the sliders, and a thumbnail of it in each filter. */
export function useLookPreview({ id, look: { filter, brightness, contrast } }: DraftPage) {
  const [flat, setFlat] = useState<Preview>();
  const [filtered, setFiltered] = useState<SkImage>();
  const [thumbnails, setThumbnails] = useState<Partial<Record<Filter, string>>>({});
  const isShown = filtered !== undefined;
  useDisposal(flat?.image);
  useDisposal(filtered);

  useEffect(() => {
    let wanted = true;
    flatPreview(id).then((preview) => (wanted ? setFlat(preview) : preview.image.dispose()), reportError);
    return () => {
      wanted = false;
    };
  }, [id]);

  useEffect(
    () => flat && soon(() => applyLook(graphics, flat, { filter, brightness: 0, contrast: 0 }), setFiltered),
    [flat, filter],
  );

  useEffect(() => {
    if (!flat || !isShown) return;
    let cancel: () => void;
    // One at a time, so that a tap on Next need not wait for all of them.
    const drawFrom = (index: number) => {
      const look = { filter: FILTERS[index], brightness, contrast };
      cancel = soon(
        () => asDataUri(renderThumbnail(graphics, flat, look, STRIP_EDGE)),
        (uri) => {
          setThumbnails((drawn) => ({ ...drawn, [look.filter]: uri }));
          if (index + 1 < FILTERS.length) drawFrom(index + 1);
        },
      );
    };
    drawFrom(0);
    return () => cancel();
  }, [flat, isShown, brightness, contrast]);

  return { filtered, thumbnails };
}
