import { DEFAULT_SETTINGS, type Settings } from './rules/model';
import type { ListFault, Repository } from './storage/repository-types';
import { quietly } from './storage/values';

export const loadSettings = (repository: Repository): Promise<Settings> =>
  repository.read(async ({ settings }) => (await settings.get()) ?? DEFAULT_SETTINGS);

export const changeSettings = (repository: Repository, change: Partial<Settings>): Promise<void> =>
  repository.write(async ({ settings }) =>
    settings.put({ ...((await settings.get()) ?? DEFAULT_SETTINGS), ...change }),
  );

/** The backup is saved by now, so a full or damaged store must not make it look failed. */
export const recordBackup = (repository: Repository, lastBackupAt: string): Promise<void> =>
  quietly(changeSettings(repository, { lastBackupAt }));

export const eraseEverything = (repository: Repository): Promise<void> =>
  repository.write((tables) => tables.eraseAll());

export const listFaults = (repository: Repository): Promise<ListFault[]> =>
  repository.read((tables) => tables.faults());

/** Frees the space of a delete or restore that was cut off. */
export const tidyStorage = (repository: Repository): Promise<void> =>
  quietly(repository.write((tables) => tables.sweep()));
