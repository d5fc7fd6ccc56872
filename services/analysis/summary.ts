import { type Player, SHOT_TYPES, type ShotType } from '../rules/model';
import { CELLS, type Source } from './cells';
import { type Figure, figureOf, leadersOf, sourceFigure, winRateOf } from './figures';
import { type Finding, findingsOf } from './findings';
import type { Profile } from './profile';
import { keyed, MIN_RALLIES, type Outcome, OUTCOMES } from './views';
import { type ZoneFigures, zoneFiguresOf } from './zone-figures';
import { type Row, ROWS } from './zones';

export interface BiggestSource {
  source: Source;
  figure: Figure;
  perGame: number;
  /** What the others would have in games as long as the player's, since games differ in length. */
  othersPerGame: number | null;
}

interface ShotFigures extends Record<Outcome, Figure> {
  shot: ShotType;
}

/** The shot behind most winners or errors, or those that tie. The count is each one's, and the rallies all theirs. */
export interface CommonestShots {
  shots: ShotType[];
  figure: Figure;
}

/** All that the Summary shows, on the screen and on paper. */
export interface Summary {
  profile: Profile;
  findings: Finding[];
  points: Record<Outcome, Figure>;
  /** Several if they tie, and none if no last shot was recorded. */
  biggest: Record<Outcome, BiggestSource[]>;
  commonest: Record<Outcome, CommonestShots | null>;
  hitFrom: Record<Row, Figure>;
  zones: ZoneFigures;
  /** The shots that the player ended a rally with, the best balance first. */
  shots: ShotFigures[];
  skippedShots: number;
}

function biggestSources(profile: Profile, outcome: Outcome): BiggestSource[] {
  // A few rallies are not stretched into a game.
  const games = Math.max(1, profile.recordedGames);
  const figureFor = (source: Source): Figure => sourceFigure(profile, source, outcome);
  const { keys } = leadersOf<Source>(['own', 'partner', 'opponent'], (source) => figureFor(source).count);
  return keys.map((source) => {
    const figure = figureFor(source);
    const othersPerGame = figure.others === null ? null : (figure.others * figure.of) / games;
    return { source, figure, perGame: figure.count / games, othersPerGame };
  });
}

/** Each shot is a share of the winners, or of the errors, that have a shot type. */
function shotFigures(profile: Profile): ShotFigures[] {
  const named = keyed(OUTCOMES, (outcome) => SHOT_TYPES.map((shot) => CELLS.shots[shot][outcome]));
  const balance = ({ won, lost }: ShotFigures): number => won.count - lost.count;
  return SHOT_TYPES.map((shot) => ({
    shot,
    ...keyed(OUTCOMES, (outcome) => figureOf(profile, CELLS.shots[shot][outcome], named[outcome])),
  }))
    .filter(({ won, lost }) => won.count + lost.count > 0)
    .sort((a, b) => balance(b) - balance(a));
}

function commonestOf(all: ShotFigures[], outcome: Outcome): CommonestShots | null {
  const { keys, count } = leadersOf(all, (each) => each[outcome].count);
  if (count === 0) return null;
  const figure = keys[0][outcome];
  return {
    shots: keys.map(({ shot }) => shot),
    figure: {
      ...figure,
      others: keys.length === 1 && count >= MIN_RALLIES ? figure.others : null,
      cells: keys.flatMap((each) => each[outcome].cells),
    },
  };
}

export function summaryOf(profile: Profile, players: readonly Player[]): Summary {
  const shots = shotFigures(profile);
  return {
    profile,
    findings: findingsOf(profile),
    points: keyed(OUTCOMES, (outcome) => figureOf(profile, CELLS.total[outcome])),
    biggest: keyed(OUTCOMES, (outcome) => biggestSources(profile, outcome)),
    commonest: keyed(OUTCOMES, (outcome) => commonestOf(shots, outcome)),
    hitFrom: keyed(ROWS, (row) => winRateOf(profile, CELLS.hitFrom[row])),
    zones: zoneFiguresOf(profile, players, null),
    shots,
    skippedShots: winRateOf(profile, CELLS.shots.skipped).of,
  };
}
