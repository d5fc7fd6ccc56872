import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { localDay } from '../rules/days';
import type { Format, Match } from '../rules/model';
import { otherSide, playersOn, sideOf } from '../rules/sides';

/** Local days, both included. Null leaves that end open. */
export interface Period {
  from: string | null;
  to: string | null;
}

export interface MatchFilter extends Period {
  format: Format | null;
  opponentId: string | null;
  partnerId: string | null;
  matchId: string | null;
}

export const NO_FILTER: MatchFilter = {
  from: null,
  to: null,
  format: null,
  opponentId: null,
  partnerId: null,
  matchId: null,
};

export const opponentsOf = (match: Match, playerId: string): string[] =>
  playersOn(match, otherSide(sideOf(match, playerId)));

export const partnersOf = (match: Match, playerId: string): string[] =>
  playersOn(match, sideOf(match, playerId)).filter((id) => id !== playerId);

export const passesFilter = (match: Match, playerId: string, filter: MatchFilter): boolean =>
  (!filter.from || match.date >= filter.from) &&
  (!filter.to || match.date <= filter.to) &&
  (!filter.format || match.format === filter.format) &&
  (!filter.matchId || match.id === filter.matchId) &&
  (!filter.partnerId || partnersOf(match, playerId).includes(filter.partnerId)) &&
  (!filter.opponentId || opponentsOf(match, playerId).includes(filter.opponentId));

export const PRESETS = ['all', 'today', 'month', 'quarter', 'year'] as const;
export type Preset = (typeof PRESETS)[number];

const PRESET_DAYS = { today: 1, month: 30, quarter: 90, year: 365 } as const;

export function presetPeriod(preset: Preset, today: string): Period {
  if (preset === 'all') return { from: null, to: null };
  return { from: localDay(subDays(parseISO(today), PRESET_DAYS[preset] - 1)), to: today };
}

/** The first and last day of matches that are listed newest first. */
export const spanOf = (matches: readonly Match[], today: string): Record<keyof Period, string> => ({
  from: matches.at(-1)?.date ?? today,
  to: matches.at(0)?.date ?? today,
});
