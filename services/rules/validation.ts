import { isCalendarDay, isFormDay } from './days';
import type { Format, Lineup, Match, Opening, Player, ScoringSystem } from './model';
import { codePoints, comparable, identityOf } from './names';
import { CAP_CHOICES } from './play';
import type { RefusalCode } from './refusal';
import { everyoneIn, playersPerSide, playsIn, sideOf } from './sides';

const MAX_NAME_LENGTH = 40;
const MAX_TITLE_LENGTH = 60;
export const MAX_NOTE_LENGTH = 500;
export const ERASE_WORD = 'DELETE';

export type PlayerDetails = Pick<Player, 'id' | 'name' | 'team'>;
export type MatchDetails = Pick<Match, 'title' | 'date' | 'format' | 'sideA' | 'sideB'>;
export type MatchSetup = MatchDetails & ScoringSystem & Opening;

export function playerProblem(details: PlayerDetails, players: readonly Player[]): RefusalCode | null {
  if (!comparable(details.name)) return 'nameMissing';
  if (codePoints(details.name.trim()) > MAX_NAME_LENGTH) return 'nameTooLong';
  if (codePoints(details.team.trim()) > MAX_NAME_LENGTH) return 'teamTooLong';
  const identity = identityOf(details);
  return players.some((other) => other.id !== details.id && identityOf(other) === identity)
    ? 'playerExists'
    : null;
}

export const titleProblem = (title: string): RefusalCode | null =>
  codePoints(title.trim()) > MAX_TITLE_LENGTH ? 'titleTooLong' : null;

export const noteProblem = (note: string): RefusalCode | null =>
  codePoints(note.trim()) > MAX_NOTE_LENGTH ? 'noteTooLong' : null;

export function dateProblem(date: string): RefusalCode | null {
  if (!isCalendarDay(date)) return 'badDate';
  return isFormDay(date) ? null : 'badYear';
}

export function lineupProblem(lineup: Lineup & { format: Format }): RefusalCode | null {
  const needed = playersPerSide(lineup.format);
  if (lineup.sideA.length !== needed || lineup.sideB.length !== needed) {
    return lineup.format === 'singles' ? 'needSingles' : 'needDoubles';
  }
  return new Set(everyoneIn(lineup)).size < needed * 2 ? 'playerTwice' : null;
}

export const detailsProblem = (details: MatchDetails): RefusalCode | null =>
  titleProblem(details.title) ?? dateProblem(details.date) ?? lineupProblem(details);

export const capProblem = ({ pointsPerGame, cap }: ScoringSystem): RefusalCode | null =>
  cap >= pointsPerGame && cap <= CAP_CHOICES[pointsPerGame][0] ? null : 'badCap';

export function openingProblem(
  lineup: Lineup,
  { firstServerId, firstReceiverId }: Opening,
): RefusalCode | null {
  const facing =
    playsIn(lineup, firstServerId) &&
    playsIn(lineup, firstReceiverId) &&
    sideOf(lineup, firstServerId) !== sideOf(lineup, firstReceiverId);
  return facing ? null : 'badOpening';
}

export const setupProblem = (setup: MatchSetup): RefusalCode | null =>
  detailsProblem(setup) ?? capProblem(setup) ?? openingProblem(setup, setup);

export const confirmsErase = (typed: string): boolean => comparable(typed) === comparable(ERASE_WORD);
