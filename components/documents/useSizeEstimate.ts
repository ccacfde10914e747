import { useEffect, useState } from 'react';

import { estimateSize } from '@/lib/features/documents/compression';
import type { OpenedPdf } from '@/lib/features/documents/reading';
import type { Quality } from '@/lib/pdf/options';

/** The size after compressing at `level`: undefined while it is worked out, and null if it cannot be. */
export function useSizeEstimate(opened: OpenedPdf, level: Quality): number | null | undefined {
  const [estimates, setEstimates] = useState<Partial<Record<Quality, number | null>>>({});
  const estimate = estimates[level];

  useEffect(() => {
    if (estimate !== undefined) return;
    const wanted = new AbortController();
    void estimateSize(opened, level, { signal: wanted.signal })
      .catch(() => null)
      .then((size) => wanted.signal.aborted || setEstimates((known) => ({ ...known, [level]: size })));
    return () => wanted.abort();
  }, [opened, level, estimate]);

  return estimate;
}
