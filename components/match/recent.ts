import type { Match } from '@/services/rules/model';
import { everyoneIn } from '@/services/rules/sides';

// About one day of a tournament. Each function takes the matches newest first.
const RECENT_MATCHES = 12;
const RECENT_PLAYERS = 12;

export type Pair = readonly [string, string];

/** A repair's guesses say nothing of what the scorer does. */
const recent = (matches: readonly Match[]): Match[] =>
  matches.filter(({ isGuessed }) => !isGuessed).slice(0, RECENT_MATCHES);

/** What the next match of a day takes over from that day's last one. */
export function carriedOver(
  matches: readonly Match[],
  day: string,
): Pick<Match, 'title' | 'format' | 'bestOf'> {
  const last = matches.find(({ date, isGuessed }) => date === day && !isGuessed);
  return { title: last?.title ?? '', format: last?.format ?? 'singles', bestOf: last?.bestOf ?? 3 };
}

export const recentPlayers = (matches: readonly Match[]): string[] =>
  [...new Set(recent(matches).flatMap(everyoneIn))].slice(0, RECENT_PLAYERS);

export function recentPairs(matches: readonly Match[]): Pair[] {
  const pairs = recent(matches.filter(({ format }) => format === 'doubles')).flatMap(({ sideA, sideB }) =>
    [sideA, sideB].map(([first, second]): Pair => [first, second]),
  );
  return pairs.filter((pair) => pairs.find((other) => other.every((id) => pair.includes(id))) === pair);
}
