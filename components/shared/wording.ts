import type { Translate } from '@/hooks/useText';
import { errorOf } from '@/services/analysis/views';
import { joined, type NameOf, scoreLine, sideNames } from '@/services/export/phrases';
import type { Format, Lineup, Match, Rally } from '@/services/rules/model';

export { joined, type NameOf, scoreLine, sideNames };

export const scoreAfter = (rally: Rally): string =>
  scoreLine({ scoreA: rally.scoreAAfter, scoreB: rally.scoreBAfter });

export const versus = (t: Translate, lineup: Lineup, nameOf: NameOf): string =>
  t('match.versus', { a: sideNames(lineup, 'A', nameOf), b: sideNames(lineup, 'B', nameOf) });

export const matchTitle = (t: Translate, match: Match, nameOf: NameOf): string =>
  match.title || versus(t, match, nameOf);

/** Such as "Smash · Winner". */
export function rallyEnding(t: Translate, format: Format, rally: Rally): string {
  if (rally.hitterId === null) return t('rally.pointOnly');
  return joined(t(`shot.${rally.shotType ?? 'skipped'}`), t(`ending.${errorOf(format, rally) ?? 'winner'}`));
}
