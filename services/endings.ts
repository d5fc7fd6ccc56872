import { changeMatch } from './matches';
import type { Ending, MatchRecord } from './rules/model';
import { endingKinds } from './rules/progress';
import { Refusal } from './rules/refusal';
import type { Repository } from './storage/repository-types';

export const endMatch = (
  repository: Repository,
  { matchId, ending }: { matchId: string; ending: Ending },
): Promise<MatchRecord> =>
  changeMatch(repository, matchId, (before) => {
    if (before.match.status !== 'in_progress') throw new Refusal('changedElsewhere');
    if (!endingKinds(before).includes(ending.kind)) throw new Refusal('lateWalkover');
    return { ending };
  });
