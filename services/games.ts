import type { MatchRecord, Opening } from './rules/model';
import { findGame, nextGameServer } from './rules/progress';
import { Refusal, refuseIf } from './rules/refusal';
import { sideOf } from './rules/sides';
import { openingProblem } from './rules/validation';
import type { GameRef, Repository } from './storage/repository-types';

export const startNextGame = (repository: Repository, request: GameRef & Opening): Promise<MatchRecord> =>
  repository.write(async ({ records, games }) => {
    const { matchId, gameId, firstServerId, firstReceiverId } = request;
    const record = await records.get(matchId);
    if (findGame(record, gameId)) return record;
    refuseIf(openingProblem(record.match, request));
    if (sideOf(record.match, firstServerId) !== nextGameServer(record)) throw new Refusal('changedElsewhere');
    return games.put(matchId, { id: gameId, firstServerId, firstReceiverId });
  });
