import { type Format, SHOT_TYPES, type ShotType } from '../rules/model';
import { type Cell, CELLS } from './cells';
import { countIn } from './counts';
import { type Figure, figureOf } from './figures';
import { chanceOfAtLeast } from './fisher';
import type { FormatSample, Profile } from './profile';
import { ERROR_KINDS, type ErrorKind, MIN_RALLIES, type Outcome, OUTCOMES } from './views';
import { type Half, type Row, ROWS, type Zone, ZONES } from './zones';

/** With fewer, the others only mirror the player. */
export const MIN_OTHERS = 5;
// Some fifty cells are tried for each player, so a looser limit shows mostly chance.
const MAX_CHANCE = 0.002;
const MAX_FINDINGS = 3;

type Topic =
  | { kind: 'shot'; family: 'winners' | 'errors' | 'conceded'; shot: ShotType }
  | { kind: 'zone'; half: Half; zone: Zone }
  | { kind: 'error'; error: ErrorKind }
  | { kind: 'from'; row: Row; outcome: Outcome };

interface Candidate {
  id: string;
  topic: Topic;
  /** Otherwise it is something to work on. */
  isStrength: boolean;
  cell: Cell;
}

/** A way in which a player differs from the others by more than chance. */
export interface Finding extends Omit<Candidate, 'cell'> {
  format: Format;
  figure: Figure;
  chance: number;
  /** The shot's or zone's rallies that went the other way, if they are more. Left unsaid, they would belie it. */
  outweighedBy: number | null;
}

const shotFamily = (
  family: 'winners' | 'errors' | 'conceded',
  cellOf: (shot: ShotType) => Cell,
): Candidate[] =>
  SHOT_TYPES.map((shot) => ({
    id: `${family}-shot-${shot}`,
    topic: { kind: 'shot', family, shot },
    isStrength: family === 'winners',
    cell: cellOf(shot),
  }));

const zoneFamily = (half: Half, cellOf: (zone: Zone) => Cell): Candidate[] =>
  ZONES.map((zone) => ({
    id: `${half === 'attack' ? 'winners' : 'conceded'}-zone-${zone}`,
    topic: { kind: 'zone', half, zone },
    isStrength: half === 'attack',
    cell: cellOf(zone),
  }));

const FAMILIES: Candidate[][] = [
  shotFamily('winners', (shot) => CELLS.shots[shot].won),
  shotFamily('errors', (shot) => CELLS.shots[shot].lost),
  shotFamily('conceded', (shot) => CELLS.conceded[shot].total),
  zoneFamily('attack', (zone) => CELLS.shots.all.zones[zone].won),
  zoneFamily('defence', (zone) => CELLS.conceded.all.zones[zone]),
  ERROR_KINDS.map((error) => ({
    id: `errors-kind-${error}`,
    topic: { kind: 'error', error },
    isStrength: false,
    cell: CELLS.shots.all.errors[error],
  })),
  ...ROWS.map((row): Candidate[] =>
    OUTCOMES.map((outcome) => ({
      id: `from-${row}-${outcome}`,
      topic: { kind: 'from', row, outcome },
      isStrength: outcome === 'won',
      cell: CELLS.hitFrom[row][outcome],
    })),
  ),
];

function oppositeOf(topic: Topic): Cell | null {
  if (topic.kind === 'zone' && topic.half === 'attack') return CELLS.shots.all.zones[topic.zone].lost;
  if (topic.kind !== 'shot' || topic.family === 'conceded') return null;
  return CELLS.shots[topic.shot][topic.family === 'winners' ? 'lost' : 'won'];
}

export const hasEnoughOthers = ({ otherIds }: FormatSample): boolean => otherIds.length >= MIN_OTHERS;

function findingsIn({ viewer }: Profile, sample: FormatSample): Finding[] {
  const { format, own, others } = sample;
  if (!others || !hasEnoughOthers(sample)) return [];
  return FAMILIES.flatMap((family) => {
    const whole = family.map(({ cell }) => cell);
    return family.flatMap(({ cell, ...candidate }) => {
      const { topic } = candidate;
      // "Other" names nothing to practise.
      if (topic.kind === 'shot' && topic.shot === 'other') return [];
      const figure = figureOf({ viewer, samples: [sample] }, cell, whole);
      const { count, of } = figure;
      if (count < MIN_RALLIES || figure.others === null || count / of <= figure.others) return [];
      const chance = chanceOfAtLeast(count, of, others[cell], countIn(others, whole));
      if (chance > MAX_CHANCE) return [];
      const opposite = oppositeOf(topic);
      const outweighedBy = opposite !== null && own[opposite] > count ? own[opposite] : null;
      return [{ ...candidate, format, figure: { ...figure, format }, chance, outweighedBy }];
    });
  });
}

/** The surest first. What is found in both formats is given once. */
export const findingsOf = (profile: Profile): Finding[] =>
  profile.samples
    .flatMap((sample) => findingsIn(profile, sample))
    .sort((a, b) => a.chance - b.chance)
    .filter(({ id }, at, all) => all.findIndex((each) => each.id === id) === at)
    .slice(0, MAX_FINDINGS);
