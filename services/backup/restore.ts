import { Refusal } from '../rules/refusal';
import type { Progress, Repository, Tables } from '../storage/repository-types';
import { quietly } from '../storage/values';
import { type Additions, additionsFrom } from './merge';
import { type Backup, readBackup } from './reader';
import { MAX_BACKUP_BYTES } from './schema';

export interface BackupSource {
  size: number;
  bytes(): Promise<Uint8Array>;
}

export interface RestoreCounts {
  players: number;
  matches: number;
}

export interface RestorePlan extends RestoreCounts {
  backup: Backup;
}

const missingFrom = async ({ players, matches }: Tables, backup: Backup): Promise<Additions> =>
  additionsFrom(backup, await players.list(), await matches.list());

const countsOf = ({ players, matches }: Additions): RestoreCounts => ({
  players: players.length,
  matches: matches.length,
});

/** Checks the whole file and says what a restore would add. Writes nothing. */
export async function planRestore(
  repository: Repository,
  file: BackupSource,
  onProgress: Progress,
): Promise<RestorePlan> {
  if (file.size > MAX_BACKUP_BYTES) throw new Refusal('fileTooLarge');
  const reading = readBackup(await file.bytes());
  let step = reading.next();
  for (; !step.done; step = reading.next()) await onProgress(step.value);
  const backup = step.value;
  return { backup, ...countsOf(await repository.read((tables) => missingFrom(tables, backup))) };
}

export const restoreBackup = (
  repository: Repository,
  backup: Backup,
  onProgress: Progress,
): Promise<RestoreCounts> =>
  repository.write(
    async (tables) => {
      const additions = await missingFrom(tables, backup);
      const hasSettings = (await tables.settings.get()) !== undefined;
      await tables.records.add(additions);
      await onProgress(1);
      if (backup.settings && !hasSettings) await quietly(tables.settings.put(backup.settings));
      return countsOf(additions);
    },
    { isLong: true },
  );
