import type { GameRecord, Rally } from './model';

/** What the scorer entered at one time: a rally, or all the filled rallies of one Set score. */
export interface Step {
  rallies: Rally[];
  /** It has the score reached, and its id stands for the step. It is `filled` in a Set score. */
  last: Rally;
}

export function stepsOf(rallies: readonly Rally[]): Step[] {
  const steps: Step[] = [];
  let start = 0;
  rallies.forEach((last, at) => {
    if (last.filled && !last.serviceAfter && rallies[at + 1]?.filled) return;
    steps.push({ rallies: rallies.slice(start, at + 1), last });
    start = at + 1;
  });
  return steps;
}

export const stepWith = (played: GameRecord, rallyId: string): Step | undefined =>
  stepsOf(played.rallies).find(({ rallies }) => rallies.some(({ id }) => id === rallyId));

/** Undo never removes an uncounted rally: the score would not move, so the loss would go unseen. */
export function undoableStep(played: GameRecord): Step | undefined {
  const step = stepsOf(played.rallies).at(-1);
  return step && step.rallies[0].seq <= played.countedRallies ? step : undefined;
}

export const withoutStep = ({ rallies }: GameRecord, step: Step): Rally[] => [
  ...rallies.slice(0, step.rallies[0].seq - 1),
  ...rallies.slice(step.last.seq),
];
