import { callFor } from './rules/corrections';
import type { Entry } from './rules/judge';
import type { GameRecord, MatchRecord } from './rules/model';
import { acceptsRallies, findGame, undoableRally } from './rules/progress';
import { Refusal } from './rules/refusal';
import type { GameRef, Repository, Tables } from './storage/repository-types';

/** A rally has its id before it is saved, so asking twice for the same change makes it once. */
export interface RallyRef extends GameRef {
  rallyId: string;
}

export interface RallyRequest extends RallyRef {
  entry: Entry;
}

interface Found {
  record: MatchRecord;
  played: GameRecord;
  /** The rally's place in its game, or -1. */
  position: number;
}

const positionIn = (played: GameRecord, rallyId: string): number =>
  played.rallies.findIndex(({ id }) => id === rallyId);

const changeRally = (
  repository: Repository,
  ref: RallyRef,
  change: (rallies: Tables['rallies'], found: Found) => Promise<MatchRecord> | MatchRecord,
): Promise<MatchRecord> =>
  repository.write(async ({ records, rallies }) => {
    const record = await records.get(ref.matchId);
    const played = findGame(record, ref.gameId);
    if (!played) throw new Refusal('gone');
    return change(rallies, { record, played, position: positionIn(played, ref.rallyId) });
  });

/** Adds a rally at the end of a game in play, or, as a correction, before the rally `beforeId`. */
export const addRally = (
  repository: Repository,
  request: RallyRequest & { beforeId?: string },
): Promise<MatchRecord> =>
  changeRally(repository, request, (rallies, { record, played, position }) => {
    if (position >= 0) return record;
    const { beforeId } = request;
    if (!beforeId && !acceptsRallies(record, played)) throw new Refusal('changedElsewhere');
    const at = beforeId ? positionIn(played, beforeId) : played.rallies.length;
    if (at < 0) throw new Refusal('gone');
    const call = callFor(record.match, played, at, request.entry);
    return rallies.put(request, { ...call, id: request.rallyId, createdAt: Date.now() }, at);
  });

export const editRally = (repository: Repository, request: RallyRequest): Promise<MatchRecord> =>
  changeRally(repository, request, (rallies, { record, played, position }) => {
    if (position < 0) throw new Refusal('gone');
    const stored = played.rallies[position];
    return rallies.put(
      request,
      { ...stored, ...callFor(record.match, played, position, request.entry, stored) },
      position,
    );
  });

export const deleteRally = (repository: Repository, ref: RallyRef): Promise<MatchRecord> =>
  changeRally(repository, ref, (rallies, { record, position }) =>
    position < 0 ? record : rallies.remove(ref, ref.rallyId),
  );

export const undoRally = (repository: Repository, ref: RallyRef): Promise<MatchRecord> =>
  changeRally(repository, ref, (rallies, { record, played, position }) => {
    if (position < 0) return record;
    if (undoableRally(played)?.id !== ref.rallyId) throw new Refusal('changedElsewhere');
    return rallies.remove(ref, ref.rallyId);
  });
