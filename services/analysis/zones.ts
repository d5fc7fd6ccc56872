import { type Box, LINES, seenFrom, sidelineOf, spotOf } from '../rules/court';
import {
  type Format,
  type MatchRecord,
  type Rally,
  SHOT_TYPES,
  type ShotType,
  type Spot,
} from '../rules/model';
import { otherSide, sideOf } from '../rules/sides';
import { emptyTally, MIN_RALLIES, type RallyView, rateOf, sizeOf, type Tally, viewsOf } from './views';

/** `row * 3 + column`: row 0 is at the net, column 0 at the player's left hand, in both halves. */
export const ZONES = [0, 1, 2, 3, 4, 5, 6, 7, 8] as const;
export type Zone = (typeof ZONES)[number];
export const HALVES = ['attack', 'defence'] as const;
export type Half = (typeof HALVES)[number];

export const ROWS = ['front', 'mid', 'rear'] as const;
export type Row = (typeof ROWS)[number];
const COLUMNS = ['left', 'centre', 'right'] as const;

export const STRONG_RATE = 0.6;
export const WEAK_RATE = 0.4;
const WILSON_Z = 1.96;
const MOST_CONCEDED = 3;

export interface Zones {
  /** The player's winners and out shots, by zone of the opponent half. */
  attack: Tally[];
  /** The same for the opponents, as they saw the court. */
  opponents: Tally[];
  /** The opponents' winners, by zone of the player's half. */
  defence: RallyView[][];
  netErrors: RallyView[];
  strong: Zone[];
  weak: Zone[];
  mostConceded: Zone[];
  /** The court to draw: doubles as soon as one of the matches is. */
  format: Format;
}

export const rowOf = (zone: Zone): (typeof ROWS)[number] => ROWS[Math.floor(zone / 3)];
export const columnOf = (zone: Zone): (typeof COLUMNS)[number] => COLUMNS[zone % 3];

/** The same zone as the other side sees it. */
export const acrossNet = (zone: Zone): Zone => (zone + 2 - 2 * (zone % 3)) as Zone;

const third = (share: number): number => Math.min(2, Math.max(0, Math.floor(share * 3)));

/** The zone of a spot as a player sees it; a spot outside the court gets the nearest one. */
export function zoneOf(format: Format, { x, y }: Spot): Zone {
  const sideline = sidelineOf(format);
  return (third(Math.abs(y - LINES.net) * 2) * 3 + third((x - sideline) / (1 - 2 * sideline))) as Zone;
}

export function zoneBox(format: Format, half: Half, zone: Zone): Box {
  const sideline = sidelineOf(format);
  const width = (1 - 2 * sideline) / 3;
  const row = Math.floor(zone / 3);
  const minX = sideline + (zone % 3) * width;
  const minY = half === 'attack' ? LINES.net + row / 6 : LINES.net - (row + 1) / 6;
  return { minX, maxX: minX + width, minY, maxY: minY + 1 / 6 };
}

/** A shot's landing as its hitter saw it (`attack`), or as the other side did (`defence`). */
const landingIn = (half: Half, rally: Rally): Spot =>
  seenFrom(half === 'attack' ? rally.hitterSide! : otherSide(rally.hitterSide!), spotOf(rally)!);

/** Where to draw a landing for the analysed player. On a doubles court, singles spots are spread to keep their zone. */
export function drawnSpot(format: Format, half: Half, view: RallyView): Spot {
  const { x, y } = landingIn(half, view.rally);
  const spread = (1 - 2 * sidelineOf(format)) / (1 - 2 * sidelineOf(view.match.format));
  return { x: 0.5 + (x - 0.5) * spread, y };
}

/** The lower end of the 95% Wilson interval for a rate of `hits` in `size`. */
function wilsonLowerBound(hits: number, size: number): number {
  const z2 = WILSON_Z ** 2;
  return (hits + z2 / 2 - WILSON_Z * Math.sqrt((hits * (size - hits)) / size + z2 / 4)) / (size + z2);
}

export const isJudged = (tally: Tally): boolean => sizeOf(tally) >= MIN_RALLIES;

function surestFirst(attack: Tally[], outcome: keyof Tally, qualifies: (rate: number) => boolean): Zone[] {
  const sureness = (zone: Zone): number =>
    wilsonLowerBound(attack[zone][outcome].length, sizeOf(attack[zone]));
  return ZONES.filter((zone) => isJudged(attack[zone]) && qualifies(rateOf(attack[zone])!)).sort(
    (a, b) => sureness(b) - sureness(a),
  );
}

/** `shot` keeps only the rallies that ended with it, whoever hit it. */
export function analyseZones(
  records: readonly MatchRecord[],
  playerId: string,
  shot: ShotType | null,
): Zones {
  const attack = ZONES.map(emptyTally);
  const opponents = ZONES.map(emptyTally);
  const defence = ZONES.map((): RallyView[] => []);
  const netErrors: RallyView[] = [];
  for (const record of records) {
    const { format } = record.match;
    const side = sideOf(record.match, playerId);
    for (const view of viewsOf(record)) {
      const { rally, error } = view;
      if (rally.hitterSide === null || (shot && rally.shotType !== shot)) continue;
      const isOwn = rally.hitterId === playerId;
      if (error === 'net') {
        if (isOwn) netErrors.push(view);
      } else if (isOwn) {
        attack[zoneOf(format, landingIn('attack', rally))][error ? 'lost' : 'won'].push(view);
      } else if (rally.hitterSide !== side) {
        opponents[zoneOf(format, landingIn('attack', rally))][error ? 'lost' : 'won'].push(view);
        if (!error) defence[zoneOf(format, landingIn('defence', rally))].push(view);
      }
    }
  }
  return {
    attack,
    opponents,
    defence,
    netErrors,
    strong: surestFirst(attack, 'won', (rate) => rate >= STRONG_RATE),
    weak: surestFirst(attack, 'lost', (rate) => rate <= WEAK_RATE),
    mostConceded: ZONES.filter((zone) => defence[zone].length)
      .sort((a, b) => defence[b].length - defence[a].length)
      .slice(0, MOST_CONCEDED),
    format: records.some(({ match }) => match.format === 'doubles') ? 'doubles' : 'singles',
  };
}

/** What a half's heatmap counts: points won in the opponent half, points lost in the own. */
export const heatCounts = (zones: Zones, half: Half): number[] =>
  half === 'attack'
    ? zones.attack.map(({ won }) => won.length)
    : zones.defence.map((conceded) => conceded.length);

/** The named shots among some rallies, commonest first. */
export function shotCounts(views: readonly RallyView[]): { shot: ShotType; count: number }[] {
  return SHOT_TYPES.map((shot) => ({
    shot,
    count: views.filter(({ rally }) => rally.shotType === shot).length,
  }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);
}

/** How a zone's out shots mostly miss; `mixed` if two ways tie. */
export function usualMiss(misses: readonly RallyView[]): {
  kind: 'long' | 'wide' | 'serve' | 'mixed';
  count: number;
} {
  const [first, second] = (['long', 'wide', 'serve'] as const)
    .map((kind) => ({ kind, count: misses.filter(({ error }) => error === kind).length }))
    .sort((a, b) => b.count - a.count);
  return first.count === second.count ? { kind: 'mixed', count: first.count } : first;
}

/** The change of win rate in each zone where both analyses have enough shots, else null. */
export const rateChanges = (first: Zones, second: Zones): (number | null)[] =>
  ZONES.map((zone) =>
    isJudged(first.attack[zone]) && isJudged(second.attack[zone])
      ? rateOf(second.attack[zone])! - rateOf(first.attack[zone])!
      : null,
  );
