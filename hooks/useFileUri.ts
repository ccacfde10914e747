import { useEffect, useState } from 'react';

import { library } from '@/lib/storage/library';

/** An address for a stored file: undefined until it is known, and null when there is no such file. */
export function useFileUri(path: string | null): string | null | undefined {
  const [linked, setLinked] = useState<{ path: string; uri: string | null }>();

  useEffect(() => {
    if (!path) return;
    let wanted = true;
    const link = library()
      .files.link(path)
      .catch(() => null);
    void link.then((found) => wanted && setLinked({ path, uri: found?.uri ?? null }));
    return () => {
      wanted = false;
      void link.then((found) => found?.release());
    };
  }, [path]);

  if (!path) return null;
  return linked?.path === path ? linked.uri : undefined;
}
