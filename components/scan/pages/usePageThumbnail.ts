import { useEffect, useState } from 'react';

import { Cancelled } from '@/lib/errors';
import type { DraftPage } from '@/lib/features/scan/draft';
import { drawThumbnail, knownThumbnail, type Thumbnail } from '@/lib/features/scan/previews';

/**
 * A small picture of a draft's page: undefined until the first is drawn, and null if its photo cannot be read.
 * After an edit the last one stands in for the next.
 */
export function usePageThumbnail({ id, crop, look }: DraftPage): Thumbnail | null | undefined {
  const known = knownThumbnail({ crop, look });
  const [last, setLast] = useState<Thumbnail | null | undefined>(known);

  useEffect(() => {
    if (knownThumbnail({ crop, look })) return;
    const wanted = new AbortController();
    drawThumbnail(id, wanted.signal).then(setLast, (error) => error instanceof Cancelled || setLast(null));
    return () => wanted.abort();
  }, [id, crop, look]);

  return known ?? last;
}
