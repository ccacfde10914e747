import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { estimateSize } from '@/lib/features/documents/compression';
import type { OpenedPdf } from '@/lib/features/documents/reading';
import { queryClient } from '@/lib/features/queries';
import type { Quality } from '@/lib/pdf/options';

const ESTIMATES = ['sizeEstimate'];

/** The size after compressing at `level`. Each level is worked out once while the sheet is open. */
export function useSizeEstimate(opened: OpenedPdf, level: Quality) {
  // A query holds its function, and this one holds the decrypted PDF.
  useEffect(() => () => queryClient.removeQueries({ queryKey: ESTIMATES }), []);
  return useQuery({
    queryKey: [...ESTIMATES, opened.document.filePath, level],
    queryFn: ({ signal }) => estimateSize(opened, level, { signal }),
    staleTime: Infinity,
    gcTime: Infinity,
    meta: { showsOwnFailure: true },
  });
}
