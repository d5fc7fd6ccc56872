import { useMemo } from 'react';
import type { Player } from '@/services/rules/model';
import { playerSearch } from '@/services/rules/names';

export function usePlayerSearch(players: readonly Player[], query: string): Player[] {
  const search = useMemo(() => playerSearch(players), [players]);
  return useMemo(() => search(query), [search, query]);
}
