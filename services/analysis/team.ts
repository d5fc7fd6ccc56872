import type { Player } from '../rules/model';
import { CELLS } from './cells';
import type { MatchCounts } from './counts';
import { figureOf, per100 } from './figures';
import { NO_FILTER, type Period } from './filter';
import { type Finding, findingsOf } from './findings';
import type { Everyone } from './others';
import { profileOf } from './profile';
import type { PlayerRecord } from './record';
import { MIN_RALLIES } from './views';
import { type Hands, handsOf } from './zone-figures';

/** One player's row of the team table. */
export interface MemberLine {
  playerId: string;
  matchCount: number;
  record: PlayerRecord;
  recordedRallies: number;
  /** Per 100 recorded rallies. Null with too few. */
  winners: number | null;
  errors: number | null;
  first?: { finding: Finding; hands: Hands };
}

export function memberLineOf(
  all: { items: readonly MatchCounts[]; everyone: Everyone },
  players: readonly Player[],
  playerId: string,
  period: Period,
): MemberLine {
  const profile = profileOf(all.items, playerId, { ...NO_FILTER, ...period }, all.everyone);
  const recordedRallies = figureOf(profile, CELLS.recorded).count;
  const hasRates = recordedRallies >= MIN_RALLIES;
  const finding = findingsOf(profile).at(0);
  return {
    playerId,
    matchCount: profile.matches.length,
    record: profile.record,
    recordedRallies,
    winners: hasRates ? per100(profile, 'won') : null,
    errors: hasRates ? per100(profile, 'lost') : null,
    first: finding && { finding, hands: handsOf(profile, players) },
  };
}
