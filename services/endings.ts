import type { Ending, MatchRecord } from './rules/model';
import { endingKinds } from './rules/progress';
import { Refusal } from './rules/refusal';
import { factsOf, replayMatch } from './rules/replay';
import type { Repository } from './storage/repository-types';

export const endMatch = (
  repository: Repository,
  { matchId, ending }: { matchId: string; ending: Ending },
): Promise<MatchRecord> =>
  repository.write(async ({ matches, records }) => {
    const before = await records.get(matchId);
    if (before.match.status !== 'in_progress') throw new Refusal('changedElsewhere');
    if (!endingKinds(before).includes(ending.kind)) throw new Refusal('lateWalkover');
    const record = replayMatch(
      { ...before.match, ending, updatedAt: new Date().toISOString() },
      factsOf(before),
    );
    await matches.put(record.match);
    return record;
  });
