import { COURT, crossedNet, seenFrom, sidelineOf, spotOf } from '../rules/court';
import type { Format, GameRecord, Match, MatchRecord, PlayState, Rally } from '../rules/model';
import { type Zone, zoneOf } from './zones';

/** Nothing is said on fewer rallies than this. */
export const MIN_RALLIES = 5;

export const OUT_KINDS = ['long', 'wide', 'serve'] as const;
export const ERROR_KINDS = ['net', ...OUT_KINDS] as const;
export type OutKind = (typeof OUT_KINDS)[number];
export type ErrorKind = (typeof ERROR_KINDS)[number];

/** A counted rally with what the analyses need around it. */
export interface RallyView {
  match: Match;
  gameIndex: number;
  rally: Rally;
  before: PlayState;
  error: ErrorKind | null;
  /** The zone in or nearest to which it landed, as its hitter saw it. Null if it did not cross the net. */
  zone: Zone | null;
}

export const OUTCOMES = ['won', 'lost'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export function keyed<Key extends string, Value>(
  keys: readonly Key[],
  make: (key: Key) => Value,
): Record<Key, Value> {
  return Object.fromEntries(keys.map((key) => [key, make(key)])) as Record<Key, Value>;
}

/** How a rally's last shot failed, whether or not the rally is counted. Null for a winner or a point only. */
export function errorOf(format: Format, rally: Rally): ErrorKind | null {
  if (rally.hitterSide === null || rally.landing === 'in') return null;
  const spot = spotOf(rally);
  if (!spot || !crossedNet(rally.hitterSide, spot)) return 'net';
  if (rally.shotType === 'serve') return 'serve';
  const aim = seenFrom(rally.hitterSide, spot);
  const pastBack = (aim.y - 1) * COURT.length;
  const pastSide = (Math.abs(aim.x - 0.5) - (0.5 - sidelineOf(format))) * COURT.width;
  return pastBack > pastSide ? 'long' : 'wide';
}

export function viewsOfGame(match: Match, played: GameRecord): RallyView[] {
  const views: RallyView[] = [];
  for (let at = 0; at < played.countedRallies; at++) {
    const rally = played.rallies[at];
    const error = errorOf(match.format, rally);
    const spot = error === 'net' ? null : spotOf(rally);
    const zone = spot && zoneOf(match.format, seenFrom(rally.hitterSide!, spot));
    views.push({ match, gameIndex: played.game.index, rally, before: played.states[at], error, zone });
  }
  return views;
}

export const viewsOf = ({ match, games }: MatchRecord): RallyView[] =>
  ([] as RallyView[]).concat(...games.map((played) => viewsOfGame(match, played)));
