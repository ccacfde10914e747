import { QueryClient } from '@tanstack/react-query';

import { onLibraryChange } from '@/lib/storage/library';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Everything is on the device, so being offline pauses nothing, and a failure will not pass by itself.
      networkMode: 'always',
      retry: false,
      refetchOnWindowFocus: false,
      // Nothing outlives the screen that shows it, so nothing decrypted or deleted stays in memory.
      gcTime: 0,
    },
  },
});

/** Queries whose key starts with this load again after every commit. */
export const LIBRARY = 'library';

onLibraryChange(() => {
  const queryKey = [LIBRARY];
  // A first load that is under way would otherwise be left to finish, with what it read before the commit.
  void queryClient.cancelQueries({ queryKey });
  void queryClient.invalidateQueries({ queryKey });
});
