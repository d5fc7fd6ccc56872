import type { TFunction } from 'i18next';
import type { Language, Lineup, Match, MatchRecord, Player, Score, Side } from '../rules/model';
import { gamesInResult } from '../rules/progress';
import { playersOn } from '../rules/sides';
import { isolated } from './isolate';

export type NameOf = (playerId: string) => string;

/** The language, and the names, that an export is written with. */
export interface Words {
  t: TFunction;
  language: Language;
  day: (isoDay: string) => string;
  /** A name as it stands in a sentence. */
  nameOf: NameOf;
  /** The name and team exactly as typed. */
  playerOf: (playerId: string) => Pick<Player, 'name' | 'team'>;
}

export const joined = (...parts: (string | false | null | undefined)[]): string =>
  parts.flatMap((part) => (part ? isolated(part) : [])).join(' · ');

export const scoreLine = ({ scoreA, scoreB }: Score): string => `${scoreA}–${scoreB}`;

export const sideNames = (lineup: Lineup, side: Side, nameOf: NameOf): string =>
  playersOn(lineup, side).map(nameOf).join(' / ');

/** A pair from one team names it once. */
export const teamsOn = (
  { playerOf }: { playerOf: (playerId: string) => Pick<Player, 'team'> | undefined },
  lineup: Lineup,
  side: Side,
): string[] => [...new Set(playersOn(lineup, side).flatMap((id) => playerOf(id)?.team || []))];

export const gameScores = (record: MatchRecord): string =>
  gamesInResult(record)
    .map(({ game }) => scoreLine(game))
    .join(', ');

/** Why the scores alone do not give the result, or null where they do. */
export function resultRemark(words: Words, match: Match): string | null {
  const { ending, status } = match;
  if (ending)
    return words.t(`handOut.${ending.kind}`, { names: sideNames(match, ending.side, words.nameOf) });
  return status === 'completed' ? null : words.t(`status.${status}`);
}
