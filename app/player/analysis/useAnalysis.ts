import { useMemo } from 'react';
import { useAllCounts } from '@/hooks/collected';
import { useCurrent, useLibrary } from '@/hooks/reads';
import { countsOf } from '@/services/analysis/counts';
import { type MatchFilter, NO_FILTER, passesFilter } from '@/services/analysis/filter';
import { type Profile, profileOf } from '@/services/analysis/profile';
import { type Summary, summaryOf } from '@/services/analysis/summary';
import { type ZoneFigures, zoneFiguresOf } from '@/services/analysis/zone-figures';
import type { MatchRecord, ShotType } from '@/services/rules/model';

interface Analysis {
  /** The matches in the filter, newest first. */
  records: MatchRecord[];
  summary: Summary;
  zones: ZoneFigures;
  /** The chosen partner, in the same matches. */
  partner: Profile | null;
}

/** The player's own figures are there at once. The others' join them when every match has been counted. */
export function useAnalysis(
  all: readonly MatchRecord[],
  playerId: string,
  filter: MatchFilter,
  shot: ShotType | null,
): Analysis {
  const { players } = useLibrary();
  const everyone = useCurrent(useAllCounts())?.everyone ?? null;
  const added = useMemo(() => {
    const records = all.filter(({ match }) => passesFilter(match, playerId, filter));
    const counts = records.map(countsOf);
    return {
      records,
      summary: summaryOf(profileOf(counts, playerId, filter, everyone), players),
      partner: filter.partnerId ? profileOf(counts, filter.partnerId, NO_FILTER, everyone) : null,
    };
  }, [all, playerId, filter, everyone, players]);
  const { profile, zones } = added.summary;
  return { ...added, zones: shot ? zoneFiguresOf(profile, players, shot) : zones };
}
