import type { Translate } from '@/hooks/useText';
import { errorOf, rateOf, sizeOf, type Tally } from '@/services/analysis/views';
import { joined, type NameOf, scoreLine, sideNames } from '@/services/export/phrases';
import type { Format, Lineup, Match, Rally } from '@/services/rules/model';

export { joined, type NameOf, scoreLine, sideNames };

export const scoreAfter = (rally: Rally): string =>
  scoreLine({ scoreA: rally.scoreAAfter, scoreB: rally.scoreBAfter });

export const versus = (t: Translate, lineup: Lineup, nameOf: NameOf): string =>
  t('match.versus', { a: sideNames(lineup, 'A', nameOf), b: sideNames(lineup, 'B', nameOf) });

export const matchTitle = (t: Translate, match: Match, nameOf: NameOf): string =>
  match.title || versus(t, match, nameOf);

export const percent = (rate: number | null): string => (rate === null ? '–' : `${Math.round(rate * 100)}%`);

export const wonOf = (tally: Tally): string => `${tally.won.length}/${sizeOf(tally)}`;

/** A rate always stands with its count. */
export const rateWithCount = (tally: Tally): string =>
  sizeOf(tally) ? `${percent(rateOf(tally))} (${wonOf(tally)})` : '0/0';

/** Such as "Smash · Winner". */
export function rallyEnding(t: Translate, format: Format, rally: Rally): string {
  if (rally.hitterId === null) return t('rally.pointOnly');
  return joined(t(`shot.${rally.shotType ?? 'skipped'}`), t(`ending.${errorOf(format, rally) ?? 'winner'}`));
}
