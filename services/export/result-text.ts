import type { Match, MatchRecord, Side } from '../rules/model';
import { isolated } from './isolate';
import { gameScores, joined, resultRemark, sideNames, teamsOn, type Words } from './phrases';

function sideWithTeam(words: Words, match: Match, side: Side): string {
  const names = sideNames(match, side, (id) => isolated(words.playerOf(id).name));
  const team = teamsOn(words, match, side).map(isolated).join(' / ');
  return team ? words.t('handOut.withTeam', { names, team }) : names;
}

function resultLines(words: Words, record: MatchRecord): (string | null)[] {
  const { t } = words;
  const { match } = record;
  return [
    t('match.versus', { a: sideWithTeam(words, match, 'A'), b: sideWithTeam(words, match, 'B') }),
    joined(gameScores(record), resultRemark(words, match)),
    match.winnerSide && t('handOut.wonBy', { names: sideNames(match, match.winnerSide, words.nameOf) }),
    match.isGuessed ? t('handOut.guessed') : null,
  ];
}

/** Results for a chat, in the order given. Neighbours of one day and title share a heading. */
export function resultsText(words: Words, records: readonly MatchRecord[]): string {
  const headings = records.map(({ match }) => joined(words.day(match.date), match.title));
  return records
    .map((record, at) =>
      [headings[at] !== headings[at - 1] && headings[at], ...resultLines(words, record)]
        .filter(Boolean)
        .join('\n'),
    )
    .join('\n\n');
}
