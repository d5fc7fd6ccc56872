import { editedMatch, editedRecord, type MatchEdit } from './rules/match-edit';
import { DEFAULT_SETTINGS, type Match, type MatchRecord, type Score } from './rules/model';
import { newMatch } from './rules/new-match';
import { CAP_CHOICES } from './rules/play';
import { newestFirst } from './rules/progress';
import { Refusal, refuseIf } from './rules/refusal';
import { factsOf, hasOutcome, replayMatch } from './rules/replay';
import { everyoneIn, playsIn } from './rules/sides';
import { gamesOfResult, isWholeResult } from './rules/typed-result';
import { capProblem, detailsProblem, type MatchSetup, noteProblem, setupProblem } from './rules/validation';
import type { Repository, Tables } from './storage/repository-types';
import { quietly } from './storage/values';

/** The ids are made before saving, so that a second try finds the match instead of adding another. */
export interface NewMatch extends MatchSetup {
  id: string;
  firstGameId: string;
  /** For a match of which only the result is known: each game's score, and ids for its games and rallies. */
  result?: { scores: Score[]; newId: () => string };
}

export const listMatches = (repository: Repository): Promise<Match[]> =>
  repository.read(async ({ matches }) => [...(await matches.list())].sort(newestFirst));

export async function openMatch(repository: Repository, matchId: string): Promise<MatchRecord> {
  const [record, listed] = await repository.read(
    async ({ records, matches }) => [await records.get(matchId), await matches.get(matchId)] as const,
  );
  if (!hasOutcome(listed, record.match)) {
    void quietly(repository.write(async ({ records }) => records.cacheStatus(await records.get(matchId))));
  }
  return record;
}

async function requirePlayers({ players }: Tables, playerIds: string[]): Promise<void> {
  for (const id of playerIds) if (!(await players.get(id))) throw new Refusal('unknownPlayer');
}

export const startMatch = (repository: Repository, request: NewMatch): Promise<MatchRecord> =>
  repository.write(async (tables) => {
    const { matches, records, settings } = tables;
    if (await matches.get(request.id)) return records.get(request.id);
    refuseIf(setupProblem(request));
    if (request.result && !isWholeResult(request, request.result.scores)) throw new Refusal('badScore');
    await requirePlayers(tables, everyoneIn(request));

    const { firstGameId, firstReceiverId, result, ...setup } = request;
    const match = newMatch(setup, new Date().toISOString());
    const opening = { firstServerId: match.firstServerId, firstReceiverId };
    const games = result
      ? gamesOfResult(match, opening, result.scores, result.newId)
      : [{ id: firstGameId, ...opening, rallies: [] }];
    const saved = (await settings.get()) ?? DEFAULT_SETTINGS;
    await records.add({ players: [], matches: [{ match, games }] });
    if (CAP_CHOICES[match.pointsPerGame].length > 1) {
      await quietly(settings.put({ ...saved, caps: { ...saved.caps, [match.pointsPerGame]: match.cap } }));
    }
    return replayMatch(match, games);
  });

export const changeMatch = (
  repository: Repository,
  matchId: string,
  change: (before: MatchRecord) => Partial<Match>,
): Promise<MatchRecord> =>
  repository.write(async ({ matches, records }) => {
    const before = await records.get(matchId);
    const record = replayMatch(
      { ...before.match, ...change(before), updatedAt: new Date().toISOString() },
      factsOf(before),
    );
    await matches.put(record.match);
    return record;
  });

export const abandonMatch = (repository: Repository, matchId: string): Promise<MatchRecord> =>
  changeMatch(repository, matchId, () => ({ status: 'abandoned' }));

/** Takes back an abandonment or an ending. */
export const resumeMatch = (repository: Repository, matchId: string): Promise<MatchRecord> =>
  changeMatch(repository, matchId, () => ({ status: 'in_progress', ending: null }));

export const setEndsSwapped = (
  repository: Repository,
  request: Pick<Match, 'id' | 'endsSwapped'>,
): Promise<MatchRecord> => changeMatch(repository, request.id, () => ({ endsSwapped: request.endsSwapped }));

export async function saveNote(
  repository: Repository,
  { id, note }: Pick<Match, 'id' | 'note'>,
): Promise<MatchRecord> {
  refuseIf(noteProblem(note));
  return changeMatch(repository, id, () => ({ note: note.trim() }));
}

/** Works on a match whose games are damaged too, so that a player can be taken out of it. */
export const editMatch = (
  repository: Repository,
  { id, ...edit }: MatchEdit & { id: string },
): Promise<void> =>
  repository.write(async (tables) => {
    const before = await tables.matches.get(id);
    if (!before) throw new Refusal('gone');
    const match = editedMatch(before, edit);
    refuseIf(detailsProblem(match) ?? capProblem(match));
    await requirePlayers(
      tables,
      everyoneIn(match).filter((playerId) => !playsIn(before, playerId)),
    );
    const [record] = (await tables.records.list([before])).records;
    await tables.matches.put({
      ...(record ? editedRecord(record, edit).match : match),
      updatedAt: new Date().toISOString(),
    });
  });

export const deleteMatch = (repository: Repository, matchId: string): Promise<void> =>
  repository.write(({ matches }) => matches.remove(matchId));
