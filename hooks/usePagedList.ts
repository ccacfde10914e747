import { hashKey, keepPreviousData, type QueryKey } from '@tanstack/react-query';
import { useState } from 'react';

import { useLibraryQuery } from './useLibraryQuery';

const PAGE = 40;

/** A list that loads only as far as it is scrolled, so a large library opens as fast as a small one. */
export function usePagedList<Item>(key: QueryKey, load: (limit: number) => Promise<Item[]>) {
  const list = hashKey(key);
  const [grown, setGrown] = useState({ list, limit: PAGE });
  const limit = grown.list === list ? grown.limit : PAGE;
  const data = useLibraryQuery([...key, limit], () => load(limit), { placeholderData: keepPreviousData });
  const onEndReached = () => data?.length === limit && setGrown({ list, limit: limit + PAGE });
  return { data, onEndReached };
}
