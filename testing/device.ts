import { type Answers, type Comparison, planRestore, preselectedAnswers } from '@/services/backup/plan';
import { compareBackup, restoreBackup } from '@/services/backup/restore';
import { writeBackup } from '@/services/backup/writer';
import { factsOf } from '@/services/rules/replay';
import { memoryStore } from '@/services/storage/memory-store';
import { createRepository } from '@/services/storage/repository';
import type { Repository } from '@/services/storage/repository-types';
import { type Club, noProgress, storedValues } from './samples';

/** Starts the app's services on stored values, as after a restart. */
export const launch = (values: Map<string, string>) => createRepository(memoryStore(values));

export async function deviceWith(club?: Club) {
  const values = club ? await storedValues(club) : new Map<string, string>();
  return { values, repository: launch(values) };
}

/** Everything that a user can see. */
export const contentsOf = (repository: Repository) =>
  repository.read(async (tables) => ({
    players: await tables.players.list(),
    ...(await tables.records.list(await tables.matches.list())),
    faults: await tables.faults(),
  }));

export function fileOf(content: string | Uint8Array) {
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  return { size: bytes.length, bytes: async () => bytes };
}

export const compareFile = (repository: Repository, content: string | Uint8Array): Promise<Comparison> =>
  compareBackup(repository, fileOf(content), noProgress);

export const planOf = async (repository: Repository, content: string) =>
  planRestore(await compareFile(repository, content), new Map());

/** Restores with the preselected answers, but for those given. */
export async function restoreFile(
  repository: Repository,
  content: string | Uint8Array,
  answers: Partial<Answers> = {},
) {
  const comparison = await compareFile(repository, content);
  return restoreBackup(repository, comparison, { ...preselectedAnswers(comparison), ...answers }, noProgress);
}

export const backupText = async (repository: Repository) =>
  (await writeBackup(repository, noProgress)).texts[0];

export async function clubOn(repository: Repository): Promise<Club> {
  const { players, records } = await contentsOf(repository);
  return { players, matches: records.map((record) => ({ match: record.match, games: factsOf(record) })) };
}

/** A new device that has restored the file. */
export async function restoredFrom(content: string | Uint8Array) {
  const { repository } = await deviceWith();
  await restoreFile(repository, content);
  return repository;
}
