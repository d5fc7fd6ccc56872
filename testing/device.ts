import { planRestore, restoreBackup } from '@/services/backup/restore';
import { writeBackup } from '@/services/backup/writer';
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

export async function restoreFile(repository: Repository, content: string | Uint8Array) {
  const { backup } = await planRestore(repository, fileOf(content), noProgress);
  return restoreBackup(repository, backup, noProgress);
}

export const backupText = async (repository: Repository) =>
  (await writeBackup(repository, noProgress)).texts[0];
