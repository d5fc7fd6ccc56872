import { changeGame } from './games';
import { callFor } from './rules/corrections';
import type { Entry } from './rules/judge';
import type { GameRecord, MatchRecord } from './rules/model';
import { acceptsRallies } from './rules/progress';
import { Refusal } from './rules/refusal';
import { type Step, stepWith, undoableStep, withoutStep } from './rules/steps';
import type { GameRef, Repository } from './storage/repository-types';

/** A rally has its id before it is saved, so asking twice for the same change makes it once. */
export interface RallyRef extends GameRef {
  rallyId: string;
}

export interface RallyRequest extends RallyRef {
  entry: Entry;
}

const positionIn = (played: GameRecord, rallyId: string): number =>
  played.rallies.findIndex(({ id }) => id === rallyId);

/** A Set score is never split. */
function positionBefore(played: GameRecord, rallyId: string): number {
  const step = stepWith(played, rallyId);
  if (!step) throw new Refusal('gone');
  return step.rallies[0].seq - 1;
}

/** Adds a rally at the end of a game in play, or, as a correction, before the rally `beforeId`. */
export const addRally = (
  repository: Repository,
  request: RallyRequest & { beforeId?: string },
): Promise<MatchRecord> =>
  changeGame(repository, request, ({ rallies }, record, played) => {
    if (positionIn(played, request.rallyId) >= 0) return record;
    const { beforeId } = request;
    if (!beforeId && !acceptsRallies(record, played)) throw new Refusal('changedElsewhere');
    const at = beforeId ? positionBefore(played, beforeId) : played.rallies.length;
    const call = callFor(record.match, played, at, request.entry);
    return rallies.put(request, { ...call, id: request.rallyId, createdAt: Date.now() }, at);
  });

export const editRally = (repository: Repository, request: RallyRequest): Promise<MatchRecord> =>
  changeGame(repository, request, ({ rallies }, record, played) => {
    const position = positionIn(played, request.rallyId);
    const stored = played.rallies[position];
    if (!stored || stored.filled) throw new Refusal('gone');
    return rallies.put(
      request,
      { ...stored, ...callFor(record.match, played, position, request.entry, stored) },
      position,
    );
  });

/** Any rally of a Set score stands for all of it. */
export const deleteRally = (repository: Repository, ref: RallyRef): Promise<MatchRecord> =>
  changeGame(repository, ref, ({ rallies }, record, played) => {
    const step = stepWith(played, ref.rallyId);
    return step ? rallies.replaceAll(ref, withoutStep(played, step)) : record;
  });

export const undoRally = (repository: Repository, ref: RallyRef): Promise<MatchRecord> =>
  changeGame(repository, ref, ({ rallies }, record, played) => {
    if (positionIn(played, ref.rallyId) < 0) return record;
    const step = undoableStep(played);
    if (step?.last.id !== ref.rallyId || record.match.ending) throw new Refusal('changedElsewhere');
    return rallies.replaceAll(ref, withoutStep(played, step));
  });

/** Puts an undone step back as it was, with its ids and times. */
export const redoRally = (repository: Repository, request: GameRef & { step: Step }): Promise<MatchRecord> =>
  changeGame(repository, request, ({ rallies }, record, played) => {
    const { step } = request;
    if (positionIn(played, step.last.id) >= 0) return record;
    if (!acceptsRallies(record, played) || step.rallies[0].seq !== played.rallies.length + 1)
      throw new Refusal('changedElsewhere');
    return rallies.replaceAll(request, [...played.rallies, ...step.rallies]);
  });
