import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { listMatches, openMatch } from '@/services/matches';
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
import { LIBRARY_KEY, recordKey } from './keys';

export interface Library {
  players: Player[];
  /** Newest first. */
  matches: Match[];
  settings: Settings;
  faults: ListFault[];
}

const NOTHING: Library = { players: [], matches: [], settings: DEFAULT_SETTINGS, faults: [] };

/** The lists that are read at start. A match's games and rallies are read when it is shown. */
export function useLibraryQuery<Part>(
  select: (library: Library) => Part,
  subscribed = true,
): UseQueryResult<Part> {
  const repository = useRepository();
  return useQuery({
    queryKey: LIBRARY_KEY,
    select,
    subscribed,
    queryFn: async (): Promise<Library> => ({
      players: await listPlayers(repository),
      matches: await listMatches(repository),
      settings: await loadSettings(repository),
      faults: await listFaults(repository),
    }),
  });
}

const whole = (library: Library): Library => library;

// Screens underneath do not listen, here and below, so that a change redraws only the screen in front.
export function useLibrary(): Library {
  return useLibraryQuery(whole, useIsFocused()).data ?? NOTHING;
}

export function useRecord(matchId: string): UseQueryResult<MatchRecord> {
  const repository = useRepository();
  const subscribed = useIsFocused();
  return useQuery({
    queryKey: recordKey(matchId),
    queryFn: () => openMatch(repository, matchId),
    subscribed,
  });
}

/** A new screen waits for current data. One that is drawn keeps its last, and so its state, until that comes. */
export function useCurrent<Data>({ data, isStale }: UseQueryResult<Data>): Data | undefined {
  const [shown, setShown] = useState(isStale ? undefined : data);
  if (isStale || data === undefined) return shown;
  if (data !== shown) setShown(data);
  return data;
}
