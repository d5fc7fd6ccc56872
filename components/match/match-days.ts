import type { Match } from '@/services/rules/model';

export interface MatchDay {
  date: string;
  matches: Match[];
}

export type ListEntry = MatchDay | Match;

export const isDay = (entry: ListEntry): entry is MatchDay => 'matches' in entry;

/** Puts each day before its matches, which must be in order of date. */
export function underDays(matches: readonly Match[]): ListEntry[] {
  const days: MatchDay[] = [];
  for (const match of matches) {
    if (days.at(-1)?.date !== match.date) days.push({ date: match.date, matches: [] });
    days.at(-1)!.matches.push(match);
  }
  return days.flatMap((day) => [day, ...day.matches]);
}
