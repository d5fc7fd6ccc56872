import { scoreLine } from '@/components/shared/wording';
import type { Translate } from '@/hooks/useText';
import type { Score, Side } from '@/services/rules/model';
import type { ScoreProblem } from '@/services/rules/scores';

export type TypedScore = Record<Side, string>;

function readPoints(text: string): number {
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** What is not a whole number becomes NaN, which the rules refuse. */
export const readScore = ({ A, B }: TypedScore): Score => ({ scoreA: readPoints(A), scoreB: readPoints(B) });

export const explainScore = (t: Translate, problem: ScoreProblem): string =>
  t(`scoreProblem.${problem.code}`, {
    cap: 'cap' in problem ? problem.cap : 0,
    score: 'score' in problem ? scoreLine(problem.score) : '',
  });
