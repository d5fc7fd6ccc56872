import { changeGame } from './games';
import type { RallyRef } from './rallies';
import { withScoreReached } from './rules/corrections';
import type { MatchRecord, Score } from './rules/model';
import { stateBefore } from './rules/progress';
import { Refusal } from './rules/refusal';
import { scoreProblem } from './rules/scores';
import { stepWith } from './rules/steps';
import type { Repository } from './storage/repository-types';

/** Gives a Set score, or a game of a typed result, another score. */
export const correctScore = (
  repository: Repository,
  request: RallyRef & { score: Score; newId: () => string },
): Promise<MatchRecord> =>
  changeGame(repository, request, ({ rallies }, { match }, played) => {
    const step = stepWith(played, request.rallyId);
    if (!step?.last.filled) throw new Refusal('gone');
    if (scoreProblem(match, stateBefore(played, step.rallies[0].seq - 1), request.score))
      throw new Refusal('badScore');
    return rallies.replaceAll(request, withScoreReached(match, played, step, request.score, request.newId));
  });
