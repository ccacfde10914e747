import { useEffect, useState } from 'react';

import { Cancelled } from '@/lib/errors';
import type { DraftPage } from '@/lib/features/scan/draft';
import { drawThumbnail, knownThumbnail } from '@/lib/features/scan/previews';

/** A small picture of a draft's page: undefined while it is drawn, and null if its photo cannot be read. */
export function usePageThumbnail({ id, crop, look }: DraftPage): string | null | undefined {
  const [drawn, setDrawn] = useState<string | null>();

  useEffect(() => {
    if (knownThumbnail({ crop, look })) return;
    const wanted = new AbortController();
    drawThumbnail(id, wanted.signal).then(setDrawn, (error) => error instanceof Cancelled || setDrawn(null));
    return () => wanted.abort();
  }, [id, crop, look]);

  return knownThumbnail({ crop, look }) ?? drawn;
}
