import { useMemo } from 'react';
import { searchIn, type SearchOrder } from '@/services/search/search';

/** The index lasts as long as `items` and `textsOf` stay the same. */
export function useSearch<Item>(
  items: readonly Item[],
  textsOf: (item: Item) => string[],
  query: string,
  order: SearchOrder = 'bestFirst',
): readonly Item[] {
  const search = useMemo(() => searchIn(items, textsOf, order), [items, textsOf, order]);
  return useMemo(() => search(query), [search, query]);
}
