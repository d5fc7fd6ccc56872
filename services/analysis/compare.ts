import type { Match } from '../rules/model';
import { newestFirst } from '../rules/progress';
import { playsIn } from '../rules/sides';
import { type MatchFilter, NO_FILTER, passesFilter } from './filter';

/**
 * The earlier and the later half of some matches, each newest first. They share no day, unless all were played
 * on one.
 */
export function halvesOf(matches: readonly Match[]): [Match[], Match[]] {
  const sorted = [...matches].sort(newestFirst);
  const days = [...new Set(sorted.map(({ date }) => date))];
  const cut =
    days.length > 1
      ? sorted.findIndex(({ date }) => date === days[Math.ceil(days.length / 2)])
      : Math.ceil(sorted.length / 2);
  return [sorted.slice(cut), sorted.slice(0, cut)];
}

/**
 * One player's filter, as it applies to another. Where it names that other player, it names the first instead.
 * An opponent, partner or match that the other never had is let go.
 */
export function filterFor(
  otherId: string,
  playerId: string,
  filter: MatchFilter,
  matches: readonly Match[],
): MatchFilter {
  const theirs = matches.filter((match) => playsIn(match, otherId));
  let kept = NO_FILTER;
  for (const key of ['matchId', 'opponentId', 'partnerId'] as const) {
    const narrower = { ...kept, [key]: filter[key] === otherId ? playerId : filter[key] };
    if (theirs.some((match) => passesFilter(match, otherId, narrower))) kept = narrower;
  }
  return { ...kept, from: filter.from, to: filter.to, format: filter.format };
}
