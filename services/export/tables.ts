import { viewsOf } from '../analysis/views';
import { COURT, spotOf } from '../rules/court';
import type { Match, MatchRecord, Side } from '../rules/model';
import { gamesInResult } from '../rules/progress';
import { csvFile, csvLines, type CsvValue } from './csv';
import { sideNames, teamsOn, type Words } from './phrases';
import { playingTimes } from './times';

export const TABLE_NAMES = ['matches', 'rallies'] as const;
export type TableName = (typeof TABLE_NAMES)[number];

const NAME_IN_FILE_NAME = 16;

const WHICH_MATCH = ['matchId', 'date', 'title', 'format', 'sideA', 'sideB'] as const;

// prettier-ignore
const COLUMNS = {
  matches: [
    'teamA', 'teamB', 'status', 'winningSide', 'ending', 'endingSide', 'gamesA', 'gamesB',
    'game1A', 'game1B', 'game2A', 'game2B', 'game3A', 'game3B', 'points', 'cap', 'bestOf', 'start', 'end', 'note',
  ],
  rallies: [
    'game', 'rally', 'scoreA', 'scoreB', 'server', 'serverSide', 'winningSide',
    'hitter', 'hitterTeam', 'hitterSide', 'shot', 'outcome', 'errorKind', 'x', 'y', 'zone', 'filled',
  ],
} as const;

type Row<Name extends TableName> = Record<(typeof COLUMNS)[Name][number], CsvValue>;

const metres = (share: number, size: number): number => Math.round(share * size * 1000) / 1000;

function whichMatch({ t, playerOf }: Words, match: Match): Record<(typeof WHICH_MATCH)[number], string> {
  const names = (side: Side): string => sideNames(match, side, (id) => playerOf(id).name);
  const { id, date, title, format } = match;
  return { matchId: id, date, title, format: t(`format.${format}`), sideA: names('A'), sideB: names('B') };
}

function matchRow(words: Words, record: MatchRecord): Row<'matches'> {
  const { t } = words;
  const { match, gamesWon } = record;
  const [first, second, third] = [0, 1, 2].map((at) => gamesInResult(record).at(at)?.game);
  return {
    teamA: teamsOn(words, match, 'A').join(' / '),
    teamB: teamsOn(words, match, 'B').join(' / '),
    status: t(`status.${match.status}`),
    winningSide: match.winnerSide,
    ending: match.ending && t(`scoreSheet.${match.ending.kind}`),
    endingSide: match.ending?.side,
    gamesA: gamesWon.A,
    gamesB: gamesWon.B,
    game1A: first?.scoreA,
    game1B: first?.scoreB,
    game2A: second?.scoreA,
    game2B: second?.scoreB,
    game3A: third?.scoreA,
    game3B: third?.scoreB,
    points: match.pointsPerGame,
    cap: match.cap,
    bestOf: match.bestOf,
    ...playingTimes(record),
    note: [match.isGuessed && t('handOut.guessed'), match.note].filter(Boolean).join('\n'),
  };
}

function rallyRows(words: Words, record: MatchRecord): Row<'rallies'>[] {
  const { t, playerOf } = words;
  return viewsOf(record).map(({ gameIndex, rally, before, error, zone }) => {
    const { hitterId, hitterSide, shotType, filled } = rally;
    const spot = spotOf(rally);
    return {
      game: gameIndex,
      rally: rally.seq,
      scoreA: filled ? null : rally.scoreAAfter,
      scoreB: filled ? null : rally.scoreBAfter,
      server: filled ? null : playerOf(before.serverId).name,
      serverSide: filled ? null : before.servingSide,
      winningSide: rally.pointTo,
      hitter: hitterId && playerOf(hitterId).name,
      hitterTeam: hitterId && playerOf(hitterId).team,
      hitterSide,
      shot: shotType && t(`shot.${shotType}`),
      outcome: hitterId && t(error ? 'csv.error' : 'ending.winner'),
      errorKind: error && t(`errorKind.${error}`),
      x: spot && metres(spot.x, COURT.width),
      y: spot && metres(spot.y, COURT.length),
      zone,
      filled: filled ? 1 : 0,
    };
  });
}

const inOrder = <Name extends TableName>(name: Name, rows: Row<Name>[]): CsvValue[][] =>
  rows.map((row) => COLUMNS[name].map((column: keyof Row<Name>) => row[column]));

/** One match's lines of a table, so that a long file can be written a match at a time. */
export function tableLines(words: Words, name: TableName, record: MatchRecord): string {
  const ofMatch = whichMatch(words, record.match);
  const lead = WHICH_MATCH.map((column): CsvValue => ofMatch[column]);
  const rows =
    name === 'matches' ? inOrder(name, [matchRow(words, record)]) : inOrder(name, rallyRows(words, record));
  return csvLines(rows.map((row) => lead.concat(row)));
}

export const tableFile = ({ t }: Words, name: TableName, lines: string[]): string =>
  csvFile(
    [...WHICH_MATCH, ...COLUMNS[name]].map((column) => t(`csv.column.${column}`)),
    lines,
  );

/** One match's file is named for its day and its sides' first players, so that a day's files differ. */
export function tableFileName(
  { playerOf }: Words,
  name: TableName,
  matches: readonly Match[],
  today: string,
): string {
  if (matches.length !== 1) return `badminton-${name}-${today}.csv`;
  const [{ date, sideA, sideB }] = matches;
  const letters = (id: string): string =>
    (playerOf(id).name.match(/[\p{L}\p{M}\p{N}]/gu) ?? []).slice(0, NAME_IN_FILE_NAME).join('');
  return `badminton-${name}-${date}-${letters(sideA[0])}-${letters(sideB[0])}.csv`;
}
