import { newId } from './device/ids';
import { changeGame } from './games';
import type { RallyRef } from './rallies';
import { fillUpTo } from './rules/fill';
import type { Match, MatchRecord, RallyFacts, Score, Service } from './rules/model';
import { acceptsRallies, presentState } from './rules/progress';
import { Refusal, refuseIf } from './rules/refusal';
import { scoreProblem } from './rules/scores';
import { asOpening, serversAfter, serversAt, withServiceAfter } from './rules/service';
import { stepWith } from './rules/steps';
import { openingProblem } from './rules/validation';
import type { Repository } from './storage/repository-types';

/** `rallyId` is that of the Set score's last rally. */
interface ServiceRequest extends RallyRef {
  service: Service;
}

function requireService(match: Match, servers: string[], service: Service): void {
  refuseIf(openingProblem(match, asOpening(service)));
  if (!servers.includes(service.serverId)) throw new Refusal('changedElsewhere');
}

export const setScore = (
  repository: Repository,
  request: ServiceRequest & { score: Score },
): Promise<MatchRecord> =>
  changeGame(repository, request, ({ rallies }, record, played) => {
    const { rallyId, score, service } = request;
    if (stepWith(played, rallyId)) return record;
    if (!acceptsRallies(record, played)) throw new Refusal('changedElsewhere');
    const from = presentState(played);
    if (scoreProblem(record.match, from, score)) throw new Refusal('badScore');
    requireService(record.match, serversAt(record.match, from, score), service);

    const createdAt = Date.now();
    const last = score.scoreA + score.scoreB - played.rallies.length - 1;
    const stamp = (at: number): Pick<RallyFacts, 'id' | 'createdAt'> => ({
      id: at === last ? rallyId : newId(),
      createdAt,
    });
    return rallies.replaceAll(request, [
      ...played.rallies,
      ...fillUpTo(record.match, from, score, stamp, service),
    ]);
  });

export const correctService = (repository: Repository, request: ServiceRequest): Promise<MatchRecord> =>
  changeGame(repository, request, ({ rallies }, { match }, played) => {
    const step = stepWith(played, request.rallyId);
    if (!step?.last.filled) throw new Refusal('gone');
    requireService(match, serversAfter(match, played, step), request.service);
    return rallies.replaceAll(request, withServiceAfter(match, played, step, request.service));
  });
