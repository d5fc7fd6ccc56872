import type { Format, Lineup, Score, Side } from './model';

export const otherSide = (side: Side): Side => (side === 'A' ? 'B' : 'A');

export const playersOn = (lineup: Lineup, side: Side): string[] =>
  side === 'A' ? lineup.sideA : lineup.sideB;

export const everyoneIn = (lineup: Lineup): string[] => [...lineup.sideA, ...lineup.sideB];

export const playsIn = (lineup: Lineup, playerId: string): boolean =>
  lineup.sideA.includes(playerId) || lineup.sideB.includes(playerId);

export const sideOf = (lineup: Lineup, playerId: string): Side =>
  lineup.sideA.includes(playerId) ? 'A' : 'B';

export const scoreOf = (score: Score, side: Side): number => (side === 'A' ? score.scoreA : score.scoreB);

export const withPoints = ({ scoreA, scoreB }: Score, side: Side, points: number): Score =>
  side === 'A' ? { scoreA: scoreA + points, scoreB } : { scoreA, scoreB: scoreB + points };

export const playersPerSide = (format: Format): number => (format === 'singles' ? 1 : 2);

/** A singles player is their own partner, so that one serving rule covers both formats. */
export function partnerOf(lineup: Lineup, playerId: string): string {
  const pair = playersOn(lineup, sideOf(lineup, playerId));
  return pair[0] === playerId ? pair[pair.length - 1] : pair[0];
}

/** "A1", "A2", "B1" or "B2". */
export function slotName(lineup: Lineup, playerId: string): string {
  const side = sideOf(lineup, playerId);
  return `${side}${playersOn(lineup, side).indexOf(playerId) + 1}`;
}

export const bySide = <T>(valueOf: (side: Side) => T): Record<Side, T> => ({
  A: valueOf('A'),
  B: valueOf('B'),
});
