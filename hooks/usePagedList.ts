import { useCallback, useState } from 'react';

import { useLibraryData } from './useLibraryData';

const PAGE = 40;

/** A list that loads only as far as it is scrolled, so a large library opens as fast as a small one. */
export function usePagedList<Item>(load: (limit: number) => Promise<Item[]>) {
  const [grown, setGrown] = useState({ load, limit: PAGE });
  const limit = grown.load === load ? grown.limit : PAGE;
  const data = useLibraryData(useCallback(() => load(limit), [load, limit]));
  const onEndReached = () => data?.length === limit && setGrown({ load, limit: limit + PAGE });
  return { data, onEndReached };
}
