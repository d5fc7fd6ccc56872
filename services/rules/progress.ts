import {
  ENDING_KINDS,
  type EndingKind,
  type GameRecord,
  type Match,
  type MatchRecord,
  type PlayState,
  type Side,
  SIDES,
} from './model';
import { gamesToWin, hasGamePoint } from './play';

export const presentState = (played: GameRecord): PlayState => played.states[played.states.length - 1];

export const stateBefore = (played: GameRecord, position: number): PlayState =>
  played.states[position] ?? presentState(played);

export const findGame = (record: MatchRecord, gameId: string | undefined): GameRecord | undefined =>
  record.games.find(({ game }) => game.id === gameId);

export const countedGames = (record: MatchRecord): GameRecord[] =>
  record.games.filter((played) => played.isCounted);

/** The games that a result lists. Once play has stopped, one without rallies was never begun. */
export const gamesInResult = (record: MatchRecord): GameRecord[] =>
  countedGames(record).filter(({ rallies }) => rallies.length > 0 || record.match.status === 'in_progress');

export const unfinishedGames = (record: MatchRecord): GameRecord[] =>
  countedGames(record).filter(({ game }) => game.status === 'in_progress');

export const lastCountedGame = (record: MatchRecord): GameRecord => countedGames(record).at(-1)!;

export const gameToScore = (record: MatchRecord): GameRecord =>
  unfinishedGames(record).at(-1) ?? lastCountedGame(record);

export const acceptsRallies = (record: MatchRecord, played: GameRecord): boolean =>
  record.match.status !== 'abandoned' && !record.match.ending && unfinishedGames(record).includes(played);

/** The side that serves first in the next game, or null if no game can be started now. */
export function nextGameServer(record: MatchRecord): Side | null {
  const hasRoom = record.match.status === 'in_progress' && record.games.length < record.match.bestOf;
  return hasRoom ? lastCountedGame(record).game.winnerSide : null;
}

/** How the match can end early. A walkover is possible only before the first rally. */
export const endingKinds = ({ games }: MatchRecord): EndingKind[] =>
  ENDING_KINDS.filter((kind) => kind !== 'walkover' || games.every(({ rallies }) => rallies.length === 0));

export function stakesFor(
  record: MatchRecord,
  state: PlayState,
  side: Side,
): 'gamePoint' | 'matchPoint' | null {
  if (state.winner || !hasGamePoint(record.match, state, side)) return null;
  return record.gamesWon[side] + 1 === gamesToWin(record.match) ? 'matchPoint' : 'gamePoint';
}

/** The side at the scorer's end of the court. */
export const nearSide = (match: Match, state: PlayState): Side =>
  SIDES[Number(state.endsChanged !== match.endsSwapped)];

export const newestFirst = (a: Match, b: Match): number => {
  if (a.date !== b.date) return a.date < b.date ? 1 : -1;
  if (a.createdAt !== b.createdAt) return a.createdAt < b.createdAt ? 1 : -1;
  return a.id < b.id ? -1 : Number(a.id > b.id);
};
