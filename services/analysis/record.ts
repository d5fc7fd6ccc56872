import { ENDING_KINDS, type EndingKind, type Match } from '../rules/model';
import { sideOf } from '../rules/sides';
import { partnersOf } from './filter';
import { keyed, type Outcome } from './views';

export interface PlayerRecord extends Record<Outcome, number> {
  /** In progress or abandoned. */
  unfinished: number;
  /** Retirements and disqualifications are also in `won` and `lost`. Walkovers are not. */
  endings: Record<EndingKind, Record<Outcome, number>>;
}

export const resultFor = (match: Match, playerId: string): Outcome | null =>
  match.winnerSide && (match.winnerSide === sideOf(match, playerId) ? 'won' : 'lost');

/** `matches` are the player's own. */
export function recordOf(matches: readonly Match[], playerId: string): PlayerRecord {
  const endings = keyed(ENDING_KINDS, () => ({ won: 0, lost: 0 }));
  const record = { won: 0, lost: 0, unfinished: 0, endings };
  for (const match of matches) {
    const result = resultFor(match, playerId);
    if (result && match.ending) endings[match.ending.kind][result]++;
    if (match.ending?.kind !== 'walkover') record[result ?? 'unfinished']++;
  }
  return record;
}

/** The player's record with each partner, the most frequent first. */
export function pairsOf(
  matches: readonly Match[],
  playerId: string,
): { partnerId: string; record: PlayerRecord }[] {
  const together = new Map<string, Match[]>();
  for (const match of matches) {
    for (const id of partnersOf(match, playerId)) together.set(id, [...(together.get(id) ?? []), match]);
  }
  return [...together]
    .sort(([, a], [, b]) => b.length - a.length)
    .map(([partnerId, played]) => ({ partnerId, record: recordOf(played, playerId) }));
}
