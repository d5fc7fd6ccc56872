import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import type { Answers, Comparison } from '@/services/backup/plan';
import { compareBackup, restoreBackup } from '@/services/backup/restore';
import { type LeftOut, writeBackup } from '@/services/backup/writer';
import { handOverFiles, pickFile } from '@/services/device/files';
import type { Destination, OutgoingFile } from '@/services/device/files-types';
import { localDay } from '@/services/rules/days';
import { recordBackup } from '@/services/settings';
import { useRepository } from './DataProvider';
import { refreshEverything, refreshLibrary } from './refresh';
import { type LongTask, useLongTask } from './useLongTask';
import { useText } from './useText';
import { showToast } from './useToast';

export interface BackupFlow {
  task: LongTask;
  /** A checked file whose plan awaits the user, or what a saved backup could not hold in full. */
  outcome: { comparison: Comparison } | { leftOut: LeftOut } | null;
  save: (destination: Destination) => void;
  pick: () => void;
  restore: (comparison: Comparison, answers: Answers) => void;
  dismiss: () => void;
}

const filesOf = (texts: readonly string[], day: string): OutgoingFile[] =>
  texts.map((text, part) => ({
    name: `badminton-backup-${day}${texts.length > 1 ? `-${part + 1}of${texts.length}` : ''}.json`,
    mimeType: 'application/json',
    text,
  }));

export function useBackup(): BackupFlow {
  const { t } = useText();
  const repository = useRepository();
  const client = useQueryClient();
  const task = useLongTask();
  const [outcome, setOutcome] = useState<BackupFlow['outcome']>(null);
  const isPicking = useRef(false);

  const save = (destination: Destination): Promise<void> =>
    task.run('saving', async (onProgress) => {
      const now = new Date();
      const { texts, leftOut } = await writeBackup(repository, onProgress);
      if (!(await handOverFiles(filesOf(texts, localDay(now)), destination))) return;
      await recordBackup(repository, now.toISOString());
      await refreshLibrary(client);
      if (leftOut) setOutcome({ leftOut });
    });

  async function pick(): Promise<void> {
    // The phones' pickers refuse a second call while one is open.
    if (isPicking.current) return;
    isPicking.current = true;
    const file = await pickFile().catch(() => showToast(t('backup.cause.checking'), true));
    isPicking.current = false;
    if (!file) return;
    await task.run('checking', async (onProgress) =>
      setOutcome({ comparison: await compareBackup(repository, file, onProgress) }),
    );
  }

  function restore(comparison: Comparison, answers: Answers): void {
    setOutcome(null);
    void task.run('restoring', async (onProgress) => {
      const count = await restoreBackup(repository, comparison, answers, onProgress);
      await refreshEverything(client);
      showToast(count ? t('restore.doneMatches', { count }) : t('restore.done'));
    });
  }

  return { task, outcome, save, pick, restore, dismiss: () => setOutcome(null) };
}
