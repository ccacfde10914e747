import { notifyManager, type QueryFilters } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { queryClient } from '@/lib/features/queries';

// Only the screen in front has active queries.
const FAILED: QueryFilters = {
  type: 'active',
  predicate: ({ state, meta }) => state.status === 'error' && !meta?.showsOwnFailure,
};

const subscribe = (onChange: () => void) =>
  queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange));

/** Why something that the screen shows could not be loaded, or null. */
export const useLoadFailure = () =>
  useSyncExternalStore(
    subscribe,
    () => queryClient.getQueryCache().findAll(FAILED).at(0)?.state.error ?? null,
  );

export const loadAgain = () => queryClient.refetchQueries(FAILED);
