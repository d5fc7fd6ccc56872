import type { Translate, Wording } from '@/hooks/useText';
import type { Period } from '@/services/analysis/filter';
import { errorOf, rateOf, sizeOf, type Tally } from '@/services/analysis/views';
import { columnOf, rowOf, type Zone } from '@/services/analysis/zones';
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

export const signed = (value: number): string => (value > 0 ? `+${value}` : value < 0 ? `−${-value}` : '±0');

export const wonOf = (tally: Tally): string => `${tally.won.length}/${sizeOf(tally)}`;

/** A rate always stands with its count. */
export const rateWithCount = (tally: Tally): string =>
  sizeOf(tally) ? `${percent(rateOf(tally))} (${wonOf(tally)})` : '0/0';

export const periodText = ({ t, day }: Wording, { from, to }: Period): string =>
  t('filter.range', { from: from ? day(from) : '', to: to ? day(to) : '' });

export const zoneName = (t: Translate, zone: Zone): string => t(`zone.${rowOf(zone)}.${columnOf(zone)}`);

/** Such as "Smash · Winner". */
export function rallyEnding(t: Translate, format: Format, rally: Rally): string {
  if (rally.hitterId === null) return t('rally.pointOnly');
  return joined(t(`shot.${rally.shotType ?? 'skipped'}`), t(`ending.${errorOf(format, rally) ?? 'winner'}`));
}
