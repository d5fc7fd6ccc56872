import { type GameLength, SHOT_TYPES, type ShotType, type Side } from '../rules/model';
import { emptyTally, ERROR_KINDS, type ErrorKind, keyed, type RallyView, type Tally } from './views';

/** Whose shot ended the rally. With won or lost, it gives a point's one source. */
export const SOURCES = ['own', 'partner', 'opponent', 'unrecorded'] as const;
export const SITUATIONS = ['serving', 'receiving', 'opening', 'middle', 'last', 'close'] as const;

export type Source = (typeof SOURCES)[number];
export type Situation = (typeof SITUATIONS)[number];
export type ErrorsByKind = Record<ErrorKind, RallyView[]>;

const CLOSE_FINISH_WITHIN = 4;

export interface Points {
  total: Tally;
  sources: Record<Source, Tally>;
  errors: ErrorsByKind;
  /** Own last shots, without skipped ones. */
  shots: Record<ShotType, Tally>;
  shotErrors: Record<ShotType, ErrorsByKind>;
  /** Opponents' winners. */
  beatenBy: Record<ShotType, RallyView[]>;
  situations: Record<Situation, Tally>;
}

const noErrors = (): ErrorsByKind => keyed(ERROR_KINDS, () => []);

export const emptyPoints = (): Points => ({
  total: emptyTally(),
  sources: keyed(SOURCES, emptyTally),
  errors: noErrors(),
  shots: keyed(SHOT_TYPES, emptyTally),
  shotErrors: keyed(SHOT_TYPES, noErrors),
  beatenBy: keyed(SHOT_TYPES, () => []),
  situations: keyed(SITUATIONS, emptyTally),
});

function thirdOf(leadingScore: number, target: GameLength): Situation {
  if (leadingScore * 3 < target) return 'opening';
  return leadingScore * 3 < target * 2 ? 'middle' : 'last';
}

function sourceOf({ rally }: RallyView, side: Side, playerId: string | null): Source {
  if (rally.hitterSide === null) return 'unrecorded';
  if (rally.hitterSide !== side) return 'opponent';
  return playerId === null || rally.hitterId === playerId ? 'own' : 'partner';
}

/** Adds rallies of one match as seen by a player on `side`, or by the whole side if `playerId` is null. */
export function addPoints(
  points: Points,
  views: readonly RallyView[],
  side: Side,
  playerId: string | null,
): Points {
  const { situations } = points;
  for (const view of views) {
    const { rally, before, error } = view;
    const { shotType } = rally;
    const target = view.match.pointsPerGame;
    const outcome = rally.pointTo === side ? 'won' : 'lost';
    const source = sourceOf(view, side, playerId);

    points.total[outcome].push(view);
    points.sources[source][outcome].push(view);
    situations[before.servingSide === side ? 'serving' : 'receiving'][outcome].push(view);
    situations[thirdOf(Math.max(before.scoreA, before.scoreB), target)][outcome].push(view);
    if (Math.min(before.scoreA, before.scoreB) >= target - CLOSE_FINISH_WITHIN)
      situations.close[outcome].push(view);

    if (source === 'own' && error) points.errors[error].push(view);
    if (!shotType) continue;
    if (source === 'own') points.shots[shotType][outcome].push(view);
    if (source === 'own' && error) points.shotErrors[shotType][error].push(view);
    if (source === 'opponent' && outcome === 'lost') points.beatenBy[shotType].push(view);
  }
  return points;
}
