import { type Format, type Hand, type Player, SHOT_TYPES, type ShotType } from '../rules/model';
import { otherSide, playersOn, sideOf } from '../rules/sides';
import { type Cell, CELLS } from './cells';
import { type Figure, figureOf, type Leaders, leadersOf, winRateOf } from './figures';
import type { Profile } from './profile';
import { keyed, MIN_RALLIES, OUT_KINDS, type OutKind } from './views';
import { type Half, HALVES, STRONG_RATE, WEAK_RATE, type Zone, ZONES } from './zones';

export const VERDICTS = ['strong', 'weak'] as const;
export type Verdict = (typeof VERDICTS)[number];

/** The hand of all who stood in each half, where it is known and the same. */
export type Hands = Record<Half, Hand | null>;

// 95% of what chance does lies within this many standard errors.
const Z = 1.96;
const ALIKE_WITHIN_PERCENT = 10;
// One stray shot is no difference, even from others who never missed.
const TELLING_SHOTS = 2;
const MOST_CONCEDED = 3;

type Standing = 'alike' | 'unsure' | 'above' | 'below' | 'tooFew';

export interface ListedZone {
  kind: Verdict | 'conceded';
  half: Half;
  zone: Zone;
  figure: Figure;
  /** Null until the others are counted. */
  standing: Standing | null;
  /** The shots behind most of the zone's `of` winners, misses or points conceded. */
  shots: Leaders<ShotType> & { of: number };
  /** How often the player put those shots into the net, which no zone shows. Null in the own half. */
  netErrors: number | null;
  /** How a weak zone is mostly missed. */
  miss: Leaders<OutKind> | null;
}

export interface ZoneFigures extends Record<ListedZone['kind'], ListedZone[]> {
  shot: ShotType | null;
  /** The court to draw: doubles as soon as one of the matches is. */
  format: Format;
  hands: Hands;
  /** By zone of the opponent half: the player's winners, of their winners and out shots there. */
  attack: Figure[];
  /** By zone of the own half: the opponents' winners, of all their winners. */
  defence: Figure[];
  netErrors: Figure;
}

export function handsOf({ matches, viewer }: Profile, players: readonly Player[]): Hands {
  const handOf = new Map(players.map(({ id, hand }) => [id, hand]));
  return keyed(HALVES, (half) => {
    const stood = matches.flatMap(({ match }) => {
      const side = sideOf(match, viewer.playerId);
      return match.ending?.kind === 'walkover'
        ? []
        : playersOn(match, half === 'defence' ? side : otherSide(side));
    });
    const [hand = null, ...more] = new Set(stood.map((id) => handOf.get(id)));
    return more.length === 0 ? hand : null;
  });
}

/** The stroke with which whoever stands in a half covers a zone. The opponents face the other way. */
export function strokeAt(hands: Hands, half: Half, zone: Zone): 'forehand' | 'backhand' | null {
  if (!hands[half] || zone % 3 === 1) return null;
  const isAtTheirRight = (zone % 3 === 2) === (half === 'defence');
  return isAtTheirRight === (hands[half] === 'right') ? 'forehand' : 'backhand';
}

/** The largest count in a half. */
export const mostIn = (zones: ZoneFigures, half: Half): number =>
  Math.max(...zones[half].map(({ count }) => count));

export const isJudged = ({ of }: Figure): boolean => of >= MIN_RALLIES;

export function verdictOf(figure: Figure): Verdict | null {
  if (!isJudged(figure)) return null;
  const rate = figure.count / figure.of;
  return rate >= STRONG_RATE ? 'strong' : rate <= WEAK_RATE ? 'weak' : null;
}

/** A zone's rate as it is shown. It keeps a decimal where rounding would put it on a limit that it misses. */
export function zonePercent({ count, of }: Figure): number {
  const exact = (count * 100) / of;
  const [whole, tenths] = [Math.round(exact), Math.round(exact * 10) / 10];
  if (whole === WEAK_RATE * 100 && exact > whole) return Math.max(tenths, whole + 0.1);
  if (whole === STRONG_RATE * 100 && exact < whole) return Math.min(tenths, whole - 0.1);
  return whole;
}

/** The difference between two rates as they are shown, where both have enough shots. */
export const rateChange = (first: Figure, second: Figure): number | null =>
  isJudged(first) && isJudged(second)
    ? Math.round((zonePercent(second) - zonePercent(first)) * 10) / 10
    : null;

/** How a rate stands to the others'. It is `unsure` where the gap is wide, but the shots too few to trust it. */
export function standingOf({ count, of, others }: Figure): Standing {
  if (others === null) return 'tooFew';
  if (Math.abs(count - others * of) >= TELLING_SHOTS) {
    if (others < wilsonLowerBound(count, of)) return 'above';
    if (others > 1 - wilsonLowerBound(of - count, of)) return 'below';
  }
  const gap = Math.round((count * 100) / of) - Math.round(others * 100);
  return Math.abs(gap) < ALIKE_WITHIN_PERCENT ? 'alike' : 'unsure';
}

/** The lower end of the 95% Wilson interval for a rate of `hits` in `size`. */
function wilsonLowerBound(hits: number, size: number): number {
  const z2 = Z ** 2;
  return (hits + z2 / 2 - Z * Math.sqrt((hits * (size - hits)) / size + z2 / 4)) / (size + z2);
}

/** `shot` keeps only the rallies that ended with it, whoever hit it, for the player and the others alike. */
export function zoneFiguresOf(
  profile: Profile,
  players: readonly Player[],
  shot: ShotType | null,
): ZoneFigures {
  const [own, conceded] = [CELLS.shots[shot ?? 'all'], CELLS.conceded[shot ?? 'all']];
  const attack = own.zones.map((split) => winRateOf(profile, split));
  const defence = conceded.zones.map((cell) => figureOf(profile, cell, [conceded.total]));
  const countOf = (cell: Cell): number => figureOf(profile, cell).count;
  const leadingShots = (of: number, cellOf: (each: ShotType) => Cell): ListedZone['shots'] => ({
    ...leadersOf(shot ? [shot] : SHOT_TYPES, (each) => countOf(cellOf(each))),
    of,
  });

  const compared = (figure: Figure): Pick<ListedZone, 'figure' | 'standing'> => ({
    figure,
    standing: profile.others && standingOf(figure),
  });

  function surestFirst(kind: Verdict): ListedZone[] {
    const outcome = kind === 'strong' ? 'won' : 'lost';
    const hits = (zone: Zone): number => countOf(own.zones[zone][outcome]);
    const sureness = (zone: Zone): number => wilsonLowerBound(hits(zone), attack[zone].of);
    return ZONES.filter((zone) => verdictOf(attack[zone]) === kind)
      .sort((a, b) => sureness(b) - sureness(a))
      .map((zone) => {
        const shots = leadingShots(hits(zone), (each) => CELLS.shots[each].zones[zone][outcome]);
        const netErrors = shots.keys.reduce((sum, each) => sum + countOf(CELLS.shots[each].errors.net), 0);
        const miss = kind === 'weak' ? leadersOf(OUT_KINDS, (way) => countOf(own.outs[zone][way])) : null;
        return { kind, half: 'attack', zone, ...compared(attack[zone]), shots, netErrors, miss };
      });
  }

  // A zone that ties with the last one listed is listed too.
  const fewest = Math.max(1, defence.map(({ count }) => count).sort((a, b) => b - a)[MOST_CONCEDED - 1]);
  return {
    shot,
    format: profile.hasDoubles ? 'doubles' : 'singles',
    hands: handsOf(profile, players),
    attack,
    defence,
    netErrors: figureOf(profile, own.errors.net),
    ...keyed(VERDICTS, surestFirst),
    conceded: ZONES.filter((zone) => defence[zone].count >= fewest)
      .sort((a, b) => defence[b].count - defence[a].count)
      .map((zone) => ({
        kind: 'conceded',
        half: 'defence',
        zone,
        ...compared(defence[zone]),
        shots: leadingShots(defence[zone].count, (each) => CELLS.conceded[each].zones[zone]),
        netErrors: null,
        miss: null,
      })),
  };
}
