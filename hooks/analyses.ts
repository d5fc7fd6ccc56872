import { useQuery } from '@tanstack/react-query';
import type { MatchFilter } from '@/services/analysis/filter';
import { analyseMatch, type MatchAnalysis } from '@/services/analysis/match';
import { analysePlayer, type PlayerAnalysis } from '@/services/analysis/player';
import { analyseZones, type Zones } from '@/services/analysis/zones';
import type { MatchRecord, ShotType } from '@/services/rules/model';

const serials = new WeakMap<object, number>();
let lastSerial = 0;

/** Stands for an input in a query key. Changed data is a new object, so no result outlives its input. */
function serialOf(input: object): number {
  if (!serials.has(input)) serials.set(input, ++lastSerial);
  return serials.get(input)!;
}

// As initial data the result is there in the first render, with no loading state.
function useCached<Result extends object>(input: object, key: unknown[], analyse: () => Result): Result {
  const queryKey = ['analysis', serialOf(input), ...key];
  return useQuery({ queryKey, queryFn: analyse, initialData: analyse, staleTime: 'static' }).data as Result;
}

export const useMatchAnalysis = (record: MatchRecord, gameId: string | null): MatchAnalysis =>
  useCached(record, ['match', gameId], () => analyseMatch(record, gameId));

export const usePlayerAnalysis = (
  records: readonly MatchRecord[],
  playerId: string,
  filter: MatchFilter,
): PlayerAnalysis =>
  useCached(records, ['points', playerId, filter], () => analysePlayer(records, playerId, filter));

export const useZones = (records: readonly MatchRecord[], playerId: string, shot: ShotType | null): Zones =>
  useCached(records, ['zones', playerId, shot], () => analyseZones(records, playerId, shot));
