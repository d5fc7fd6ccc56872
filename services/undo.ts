import { endMatch } from './endings';
import { resumeMatch } from './matches';
import { redoRally, undoRally } from './rallies';
import type { Ending, GameRecord, MatchRecord } from './rules/model';
import { type Step, undoableStep } from './rules/steps';
import type { GameRef, Repository } from './storage/repository-types';

/** What one Undo takes back, with all that Redo needs to bring it back. */
export type Move = { matchId: string; ending: Ending } | (GameRef & { step: Step });

/** The ending if there is one, and else the last step of this game, never one of another. */
export function lastMove({ match }: MatchRecord, played: GameRecord): Move | undefined {
  if (match.ending) return { matchId: match.id, ending: match.ending };
  const step = undoableStep(played);
  return step && { matchId: match.id, gameId: played.game.id, step };
}

export const undoMove = (repository: Repository, move: Move): Promise<MatchRecord> =>
  'ending' in move
    ? resumeMatch(repository, move.matchId)
    : undoRally(repository, { ...move, rallyId: move.step.last.id });

export const redoMove = (repository: Repository, move: Move): Promise<MatchRecord> =>
  'ending' in move ? endMatch(repository, move) : redoRally(repository, move);
