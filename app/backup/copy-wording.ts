import { joined, type NameOf, rallyEnding, sideNames, versus } from '@/components/shared/wording';
import type { Translate, Wording } from '@/hooks/useText';
import { type Difference, firstDifferingRally } from '@/services/backup/copies';
import { gameScores } from '@/services/export/phrases';
import type { MatchFacts } from '@/services/rules/model';
import { replayMatch } from '@/services/rules/replay';

export const scoresOf = ({ match, games }: MatchFacts): string => gameScores(replayMatch(match, games));

export const linesOf = (...lines: (string | false | null)[]): string => lines.filter(Boolean).join('\n');

export function resultOf(t: Translate, copy: MatchFacts, nameOf: NameOf): string {
  const { ending, status } = copy.match;
  return linesOf(
    scoresOf(copy),
    ending && `${t(`restore.ending.${ending.kind}`)}: ${sideNames(copy.match, ending.side, nameOf)}`,
    status === 'abandoned' && t('status.abandoned'),
  );
}

/** What a copy holds where the two differ. Its result, which is always shown, covers the ending. */
export function valueAt(
  difference: Difference,
  copy: MatchFacts,
  other: MatchFacts,
  { t, day }: Wording,
  nameOf: NameOf,
): string | null {
  const { match, games } = copy;
  switch (difference) {
    case 'title':
    case 'note':
      return t(`restore.${difference}`, { text: match[difference] || t('restore.none') });
    case 'date':
      return day(match.date);
    case 'players':
      return versus(t, match, nameOf);
    case 'rules':
      return t('restore.rules', { points: match.pointsPerGame, cap: match.cap, games: match.bestOf });
    case 'service':
      return t('restore.service', {
        text: games
          .map((game) => `${nameOf(game.firstServerId)} → ${nameOf(game.firstReceiverId)}`)
          .join(', '),
      });
    case 'ending':
      return null;
    case 'rallies': {
      const place = firstDifferingRally(copy, other);
      if (!place) return null;
      const rally = replayMatch(match, games).games[place.game].rallies[place.rally];
      const text = rally.hitterId
        ? joined(nameOf(rally.hitterId), rallyEnding(t, match.format, rally))
        : t('restore.pointTo', { name: sideNames(match, rally.pointTo, nameOf) });
      return t('restore.rally', { game: place.game + 1, rally: place.rally + 1, text });
    }
  }
}
