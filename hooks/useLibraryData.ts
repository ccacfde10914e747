import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { reportError } from '@/lib/features/feedback/notices';
import { useLibraryRevision } from '@/lib/storage/library';

/**
 * What `load` returns, loaded again whenever the library changes or the screen comes back to the front.
 * Undefined until the first answer. `load` must keep its identity between renders.
 */
export function useLibraryData<T>(load: () => Promise<T>): T | undefined {
  const revision = useLibraryRevision();
  const isFocused = useIsFocused();
  const [data, setData] = useState<T>();

  useEffect(() => {
    if (!isFocused) return;
    let wanted = true;
    load().then((loaded) => wanted && setData(loaded), reportError);
    return () => {
      wanted = false;
    };
  }, [load, revision, isFocused]);

  return data;
}
