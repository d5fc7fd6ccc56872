import { useMemo } from 'react';
import { useSearch } from '@/components/shared/useSearch';
import type { Player } from '@/services/rules/model';
import { byName, playerTexts } from '@/services/search/players';

const NOBODY: readonly string[] = [];

/** The players that a query finds. Among equals, `firstIds` lead in their order, and the rest go by name. */
export function usePlayerSearch(
  players: readonly Player[],
  query: string,
  firstIds: readonly string[] = NOBODY,
): readonly Player[] {
  const sorted = useMemo(() => byName(players), [players]);
  const ordered = useMemo(() => {
    const places = new Map([...new Set(firstIds)].map((id, at) => [id, at]));
    const placeOf = ({ id }: Player): number => places.get(id) ?? places.size;
    return [...sorted].sort((a, b) => placeOf(a) - placeOf(b));
  }, [sorted, firstIds]);
  return useSearch(ordered, playerTexts, query);
}
