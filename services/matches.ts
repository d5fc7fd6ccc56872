import { DEFAULT_SETTINGS, type Match, type MatchRecord } from './rules/model';
import { CAP_CHOICES } from './rules/play';
import { newestFirst } from './rules/progress';
import { Refusal, refuseIf } from './rules/refusal';
import { factsOf, hasOutcome, replayMatch } from './rules/replay';
import { everyoneIn, playsIn } from './rules/sides';
import { detailsProblem, type MatchDetails, type MatchSetup, setupProblem } from './rules/validation';
import type { Repository, Tables } from './storage/repository-types';
import { quietly } from './storage/values';

/** The ids are made before saving, so that a second try finds the match instead of adding another. */
export type NewMatch = MatchSetup & { id: string; firstGameId: string };

export interface History {
  records: MatchRecord[];
  unreadableCount: number;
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

/** Every readable match of a player, newest first. */
export const historyOf = (repository: Repository, playerId: string): Promise<History> =>
  repository.read(async ({ matches, records }) => {
    const played = (await matches.list()).filter((match) => playsIn(match, playerId)).sort(newestFirst);
    const loaded = await records.list(played);
    return { records: loaded.records, unreadableCount: loaded.unreadable.length };
  });

async function requirePlayers({ players }: Tables, playerIds: string[]): Promise<void> {
  for (const id of playerIds) if (!(await players.get(id))) throw new Refusal('unknownPlayer');
}

export const startMatch = (repository: Repository, request: NewMatch): Promise<MatchRecord> =>
  repository.write(async (tables) => {
    const { matches, records, settings } = tables;
    if (await matches.get(request.id)) return records.get(request.id);
    refuseIf(setupProblem(request));
    await requirePlayers(tables, everyoneIn(request));

    const { firstGameId, firstReceiverId, ...setup } = request;
    const now = new Date().toISOString();
    const match: Match = {
      ...setup,
      title: setup.title.trim(),
      status: 'in_progress',
      winnerSide: null,
      endsSwapped: false,
      ending: null,
      note: '',
      takenBackAt: null,
      isGuessed: false,
      createdAt: now,
      updatedAt: now,
    };
    const games = [{ id: firstGameId, firstServerId: match.firstServerId, firstReceiverId, rallies: [] }];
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
  change: Partial<Match>,
): Promise<MatchRecord> =>
  repository.write(async ({ matches, records }) => {
    const before = await records.get(matchId);
    const record = replayMatch(
      { ...before.match, ...change, updatedAt: new Date().toISOString() },
      factsOf(before),
    );
    await matches.put(record.match);
    return record;
  });

export const abandonMatch = (repository: Repository, matchId: string): Promise<MatchRecord> =>
  changeMatch(repository, matchId, { status: 'abandoned' });

export const resumeMatch = (repository: Repository, matchId: string): Promise<MatchRecord> =>
  changeMatch(repository, matchId, { status: 'in_progress' });

export const setEndsSwapped = (
  repository: Repository,
  request: Pick<Match, 'id' | 'endsSwapped'>,
): Promise<MatchRecord> => changeMatch(repository, request.id, { endsSwapped: request.endsSwapped });

export async function saveNote(
  repository: Repository,
  { id, note }: Pick<Match, 'id' | 'note'>,
): Promise<MatchRecord> {
  return changeMatch(repository, id, { note: note.trim() });
}

/** A player put in another's place takes over that place's serves and shots. */
export const editMatch = (
  repository: Repository,
  request: Omit<MatchDetails, 'format'> & { id: string },
): Promise<void> =>
  repository.write(async (tables) => {
    const before = await tables.matches.get(request.id);
    if (!before) throw new Refusal('gone');
    const { title, date, sideA, sideB } = request;
    const match: Match = {
      ...before,
      title: title.trim(),
      date,
      sideA,
      sideB,
      updatedAt: new Date().toISOString(),
    };
    refuseIf(detailsProblem(match));
    const lineup = everyoneIn(match);
    await requirePlayers(
      tables,
      lineup.filter((id) => !playsIn(before, id)),
    );
    await tables.matches.put({
      ...match,
      firstServerId: lineup[everyoneIn(before).indexOf(before.firstServerId)],
    });
  });

export const deleteMatch = (repository: Repository, matchId: string): Promise<void> =>
  repository.write(({ matches }) => matches.remove(matchId));
