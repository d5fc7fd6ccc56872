import { type GameRecord, type Match, SHOT_TYPES, type ShotType, type Side } from '../rules/model';
import { type Step, stepsOf } from '../rules/steps';
import { addPoints, emptyPoints, type Points } from './points';
import { type Tally, viewsOfGame } from './views';

const RECENT_STEPS = 5;

/** The shots that share the highest count. There are none if no shot was named. */
export interface LeadingShots {
  shots: ShotType[];
  count: number;
}

/** One game so far, as one side saw it. */
export interface GameBrief {
  points: Points;
  /** Among the side's own winners, and among its own errors. */
  leading: Record<keyof Tally, LeadingShots>;
  /** Newest first. */
  recent: Step[];
}

function leadingShots({ shots }: Points, outcome: keyof Tally): LeadingShots {
  const count = Math.max(...SHOT_TYPES.map((shot) => shots[shot][outcome].length));
  return { count, shots: SHOT_TYPES.filter((shot) => count > 0 && shots[shot][outcome].length === count) };
}

export function briefOn(match: Match, played: GameRecord, side: Side): GameBrief {
  const views = viewsOfGame(match, played);
  const points = addPoints(emptyPoints(), views, side, null);
  return {
    points,
    leading: { won: leadingShots(points, 'won'), lost: leadingShots(points, 'lost') },
    recent: stepsOf(views.map(({ rally }) => rally))
      .slice(-RECENT_STEPS)
      .reverse(),
  };
}
