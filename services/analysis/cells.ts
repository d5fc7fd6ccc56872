import { type GameLength, SHOT_TYPES, type ShotType, type Side } from '../rules/model';
import { ERROR_KINDS, keyed, OUT_KINDS, type Outcome, type RallyView } from './views';
import { acrossNet, type Row, ROWS, ZONES } from './zones';

/** Whose shot ended the rally. With won or lost, it gives a point's one source. */
export const SOURCES = ['own', 'partner', 'opponent', 'unrecorded'] as const;
export const TURNS = ['serving', 'receiving'] as const;
export const SITUATIONS = [...TURNS, 'opening', 'middle', 'last', 'close'] as const;

export type Source = (typeof SOURCES)[number];
type Situation = (typeof SITUATIONS)[number];

/** Where a shot is usually hit from. */
const HIT_FROM: Partial<Record<ShotType, Row>> = {
  net: 'front',
  push: 'front',
  lob: 'front',
  drive: 'mid',
  smash: 'rear',
  clear: 'rear',
  drop: 'rear',
};

const CLOSE_FINISH_WITHIN = 4;
const SHOT_KEYS = [...SHOT_TYPES, 'skipped', 'all'] as const;

/** A kind of rally that is counted, as its place in a row of counts. */
export type Cell = number;
export type Split = Record<Outcome, Cell>;

let cellCount = 0;
const cell = (): Cell => cellCount++;
const split = (): Split => ({ won: cell(), lost: cell() });

const personal = {
  own: split(),
  partner: split(),
  /** Rallies whose last shot is known. */
  recorded: cell(),
  /** Rallies in which this very player served or received. */
  turns: keyed(TURNS, split),
  hitFrom: keyed(ROWS, split),
  /** Own last shots. `zones` and `outs` are by zone of the opponent half. */
  shots: keyed(SHOT_KEYS, () => ({
    ...split(),
    errors: keyed(ERROR_KINDS, cell),
    zones: ZONES.map(split),
    outs: ZONES.map(() => keyed(OUT_KINDS, cell)),
  })),
};

/** The cells from here on are the same for both partners of a pair. */
export const FIRST_SHARED_CELL = cellCount;

const { own, partner, ...others } = personal;

export const CELLS = {
  ...others,
  total: split(),
  sources: { own, partner, opponent: split(), unrecorded: split() },
  recordedBySide: cell(),
  situations: keyed(SITUATIONS, split),
  /** The opponents' winners. `zones` is by zone of the own half. */
  conceded: keyed(SHOT_KEYS, () => ({ total: cell(), zones: ZONES.map(cell) })),
};

export const CELL_COUNT = cellCount;

function thirdOf(leadingScore: number, target: GameLength): Situation {
  if (leadingScore * 3 < target) return 'opening';
  return leadingScore * 3 < target * 2 ? 'middle' : 'last';
}

function sourceOf({ rally }: RallyView, side: Side, playerId: string | null): Source {
  if (rally.hitterSide === null) return 'unrecorded';
  if (rally.hitterSide !== side) return 'opponent';
  return playerId === null || rally.hitterId === playerId ? 'own' : 'partner';
}

type Visit = (cell: Cell) => void;

function visitOwnShot(cells: typeof CELLS.shots.all, { error, zone }: RallyView, visit: Visit): void {
  const outcome = error ? 'lost' : 'won';
  visit(cells[outcome]);
  if (error) visit(cells.errors[error]);
  if (error === 'net') return;
  visit(cells.zones[zone!][outcome]);
  if (error) visit(cells.outs[zone!][error]);
}

function visitConceded(cells: typeof CELLS.conceded.all, { zone }: RallyView, visit: Visit): void {
  visit(cells.total);
  visit(cells.zones[acrossNet(zone!)]);
}

/**
 * Visits each cell that a rally belongs to, for a player on `side`, or for the whole side if `playerId` is
 * null. Counts and rally lists both come from here, so a bar and its list cannot disagree.
 */
export function visitCells(view: RallyView, side: Side, playerId: string | null, visit: Visit): void {
  const { rally, before } = view;
  const outcome = rally.pointTo === side ? 'won' : 'lost';
  const source = sourceOf(view, side, playerId);
  visit(CELLS.total[outcome]);
  visit(CELLS.sources[source][outcome]);
  // Its place in the order of play is unknown, and so are its server and its score.
  if (rally.filled) return;

  const target = view.match.pointsPerGame;
  const turn = before.servingSide === side ? 'serving' : 'receiving';
  visit(CELLS.situations[turn][outcome]);
  if (before.serverId === playerId || before.receiverId === playerId) visit(CELLS.turns[turn][outcome]);
  visit(CELLS.situations[thirdOf(Math.max(before.scoreA, before.scoreB), target)][outcome]);
  if (Math.min(before.scoreA, before.scoreB) >= target - CLOSE_FINISH_WITHIN)
    visit(CELLS.situations.close[outcome]);
  if (source === 'unrecorded') return;

  visit(CELLS.recorded);
  visit(CELLS.recordedBySide);
  const shot = rally.shotType ?? 'skipped';
  if (source === 'own') {
    visitOwnShot(CELLS.shots.all, view, visit);
    visitOwnShot(CELLS.shots[shot], view, visit);
    const row = rally.shotType && HIT_FROM[rally.shotType];
    if (row) visit(CELLS.hitFrom[row][outcome]);
  } else if (source === 'opponent' && outcome === 'lost') {
    visitConceded(CELLS.conceded.all, view, visit);
    visitConceded(CELLS.conceded[shot], view, visit);
  }
}
