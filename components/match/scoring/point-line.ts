import type { Score, Side } from '@/services/rules/model';
import { otherSide, scoreOf } from '@/services/rules/sides';

/** Such as "B 9–12": the side that scored, with its own points first, as an umpire calls them. */
export const pointLine = (score: Score, side: Side): string =>
  `${side} ${scoreOf(score, side)}–${scoreOf(score, otherSide(side))}`;
