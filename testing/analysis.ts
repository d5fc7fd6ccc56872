import { countsOf } from '@/services/analysis/counts';
import { type MatchFilter, NO_FILTER } from '@/services/analysis/filter';
import { everyoneOf } from '@/services/analysis/others';
import { profileOf } from '@/services/analysis/profile';
import type { MatchFacts, ShotType } from '@/services/rules/model';
import { replayed, shotAt } from './samples';

export const netted = (hitter: string, shot: ShotType | null) => ({
  ...shotAt(hitter, 0, 0, shot),
  tap: null,
});

export const times = <Item>(count: number, item: Item): Item[] => Array(count).fill(item);

/** Counts some matches, and gives any player's profile beside the others in them. */
export function profilesIn(...matches: MatchFacts[]) {
  const counts = matches.map((facts) => countsOf(replayed(facts)));
  const everyone = everyoneOf(counts);
  return (id = 'A1', filter: Partial<MatchFilter> = {}) =>
    profileOf(counts, id, { ...NO_FILTER, ...filter }, everyone);
}
