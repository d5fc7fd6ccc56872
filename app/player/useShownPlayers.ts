import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { usePlayerSearch } from '@/components/player/usePlayerSearch';
import type { Team } from '@/services/roster/teams';
import type { Player } from '@/services/rules/model';
import { justAdded } from './just-added';

interface ShownPlayers {
  query: string;
  setQuery: (query: string) => void;
  found: readonly Player[];
  newIds: readonly string[];
}

/**
 * The players under a team filter and a search. Neither hides those who were just added, on whichever
 * screen: the search is cleared, and they stay listed until another team is chosen.
 */
export function useShownPlayers(players: readonly Player[], team: Team | undefined): ShownPlayers {
  const [query, setQuery] = useState('');
  const additions = useStore(justAdded);
  const [seenCount, setSeenCount] = useState(players.length);
  if (seenCount !== players.length) {
    setSeenCount(players.length);
    if (players.length > seenCount) setQuery('');
  }
  const listed = useMemo(() => {
    if (!team) return players;
    const ids = new Set([...additions.flat(), ...team.members.map(({ id }) => id)]);
    return players.filter(({ id }) => ids.has(id));
  }, [players, team, additions]);
  // Among nobody else, the first players need no pointing out.
  const newIds = additions[0]?.length < players.length ? additions[0] : undefined;
  return { query, setQuery, newIds: newIds ?? [], found: usePlayerSearch(listed, query, newIds) };
}
