import { useQuery, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { LIBRARY } from '@/lib/features/queries';

/**
 * What `load` returns, loaded again whenever the library changes or the screen comes back to the front.
 * Undefined until the first answer. The screen's frame shows a failure, with Try again.
 */
export function useLibraryQuery<T>(
  key: QueryKey,
  load: () => Promise<T>,
  options?: Pick<UseQueryOptions<T>, 'placeholderData'>,
): T | undefined {
  return useQuery({ queryKey: [LIBRARY, ...key], queryFn: () => load(), enabled: useIsFocused(), ...options })
    .data;
}
