import type { GameRecord, MatchRecord, Opening } from './rules/model';
import { findGame, nextGameServer } from './rules/progress';
import { Refusal, refuseIf } from './rules/refusal';
import { firstServers } from './rules/service';
import { sideOf } from './rules/sides';
import { openingProblem } from './rules/validation';
import type { GameRef, Repository, Tables } from './storage/repository-types';

/** Reads the game inside the write queue, so that `change` sees what is stored now. */
export const changeGame = (
  repository: Repository,
  ref: GameRef,
  change: (tables: Tables, record: MatchRecord, played: GameRecord) => Promise<MatchRecord> | MatchRecord,
): Promise<MatchRecord> =>
  repository.write(async (tables) => {
    const record = await tables.records.get(ref.matchId);
    const played = findGame(record, ref.gameId);
    if (!played) throw new Refusal('gone');
    return change(tables, record, played);
  });

export const startNextGame = (repository: Repository, request: GameRef & Opening): Promise<MatchRecord> =>
  repository.write(async ({ records, games }) => {
    const { matchId, gameId, firstServerId, firstReceiverId } = request;
    const record = await records.get(matchId);
    if (findGame(record, gameId)) return record;
    refuseIf(openingProblem(record.match, request));
    if (sideOf(record.match, firstServerId) !== nextGameServer(record)) throw new Refusal('changedElsewhere');
    return games.put(matchId, { id: gameId, firstServerId, firstReceiverId });
  });

export const correctOpening = (repository: Repository, request: GameRef & Opening): Promise<MatchRecord> =>
  changeGame(repository, request, ({ games }, record, played) => {
    const { matchId, gameId, firstServerId, firstReceiverId } = request;
    refuseIf(openingProblem(record.match, request));
    if (!firstServers(record, played).includes(firstServerId)) throw new Refusal('changedElsewhere');
    return games.put(matchId, { id: gameId, firstServerId, firstReceiverId });
  });
