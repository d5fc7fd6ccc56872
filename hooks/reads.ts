import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type History, historyOf, listMatches, openMatch } from '@/services/matches';
import { listPlayers } from '@/services/players';
import {
  DEFAULT_SETTINGS,
  type Match,
  type MatchRecord,
  type Player,
  type Settings,
} from '@/services/rules/model';
import { listFaults, loadSettings } from '@/services/settings';
import type { ListFault } from '@/services/storage/repository-types';
import { useRepository } from './DataProvider';
import { useText } from './useText';

export interface Library {
  players: Player[];
  playersById: Map<string, Player>;
  /** Newest first. */
  matches: Match[];
  settings: Settings;
  faults: ListFault[];
}

export const LIBRARY_KEY = ['library'];
export const HISTORY_KEY = ['history'];
export const recordKey = (matchId: string): string[] => ['record', matchId];

const NOTHING: Library = {
  players: [],
  playersById: new Map(),
  matches: [],
  settings: DEFAULT_SETTINGS,
  faults: [],
};

/** The lists that are read at start. A match's games and rallies are read when it is shown. */
export function useLibraryQuery(): UseQueryResult<Library> {
  const repository = useRepository();
  return useQuery({
    queryKey: LIBRARY_KEY,
    queryFn: async (): Promise<Library> => {
      const players = await listPlayers(repository);
      return {
        players,
        playersById: new Map(players.map((player) => [player.id, player])),
        matches: await listMatches(repository),
        settings: await loadSettings(repository),
        faults: await listFaults(repository),
      };
    },
  });
}

export const useLibrary = (): Library => useLibraryQuery().data ?? NOTHING;

export function useNameOf(): (playerId: string) => string {
  const { t } = useText();
  const { playersById } = useLibrary();
  return (playerId) => playersById.get(playerId)?.name ?? t('players.unknown');
}

// Screens underneath do not listen, so that a rally redraws only the screen in front.
export function useRecord(matchId: string): UseQueryResult<MatchRecord> {
  const repository = useRepository();
  const subscribed = useIsFocused();
  return useQuery({
    queryKey: recordKey(matchId),
    queryFn: () => openMatch(repository, matchId),
    subscribed,
  });
}

export function useHistory(playerId: string): UseQueryResult<History> {
  const repository = useRepository();
  const subscribed = useIsFocused();
  return useQuery({
    queryKey: [...HISTORY_KEY, playerId],
    queryFn: () => historyOf(repository, playerId),
    subscribed,
  });
}
