import { useEffect, useState } from 'react';

import { Cancelled } from '@/lib/errors';
import { drawThumbnail, keptThumbnail, type Thumbnail } from '@/lib/features/scan/ahead';
import { editsKey, type DraftPage } from '@/lib/features/scan/draft';

/**
 * A small picture of a draft's page: undefined until there is one, and null if its photo cannot be read. After an
 * edit the last one stands in, until `mayDraw` lets the next be drawn.
 */
export function usePageThumbnail(page: DraftPage, mayDraw: boolean) {
  const [onArrival] = useState(page);
  const [thumbnail, setThumbnail] = useState<Thumbnail | null>();
  const edits = editsKey(page);
  const isCurrent = thumbnail?.edits === edits;

  useEffect(() => {
    void keptThumbnail(onArrival).then((kept) => kept && setThumbnail((drawn) => drawn ?? kept));
  }, [onArrival]);

  useEffect(() => {
    if (isCurrent || !mayDraw) return;
    const wanted = new AbortController();
    drawThumbnail(page.id, wanted.signal).then(
      setThumbnail,
      (error) => error instanceof Cancelled || setThumbnail(null),
    );
    return () => wanted.abort();
  }, [page.id, edits, isCurrent, mayDraw]);

  return { thumbnail, isCurrent };
}
