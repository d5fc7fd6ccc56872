import { useMemo, useState } from 'react';
import { usePlayerSearch } from '@/components/player/usePlayerSearch';
import type { Team } from '@/services/roster/teams';
import type { Player } from '@/services/rules/model';

interface ShownPlayers {
  query: string;
  setQuery: (query: string) => void;
  found: readonly Player[];
  newIds: readonly string[];
}

/**
 * The players under a team filter and a search. Neither hides those who were just added, on whichever
 * screen: the search is cleared, and they lead the list until another team is chosen.
 */
export function useShownPlayers(players: readonly Player[], team: Team | undefined): ShownPlayers {
  const [query, setQuery] = useState('');
  const [newIds, setNewIds] = useState<string[]>([]);
  const [seen, setSeen] = useState({ players, team });
  if (seen.players !== players || seen.team !== team) {
    const known = new Set(seen.players.map(({ id }) => id));
    const added = players.map(({ id }) => id).filter((id) => !known.has(id));
    setSeen({ players, team });
    if (added.length) setQuery('');
    // Among nobody else, the first players need no pointing out.
    if (added.length || seen.team?.name !== team?.name) setNewIds(known.size ? added : []);
  }
  const listed = useMemo(() => {
    if (!team) return players;
    const ids = new Set([...newIds, ...team.members.map(({ id }) => id)]);
    return players.filter(({ id }) => ids.has(id));
  }, [players, team, newIds]);
  return { query, setQuery, newIds, found: usePlayerSearch(listed, query, newIds) };
}
