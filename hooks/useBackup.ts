import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { planRestore, restoreBackup, type RestorePlan } from '@/services/backup/restore';
import { writeBackup } from '@/services/backup/writer';
import { handOverFile, pickFile } from '@/services/device/files';
import { localDay } from '@/services/rules/days';
import { Refusal } from '@/services/rules/refusal';
import type { Progress } from '@/services/storage/repository-types';
import { useRepository } from './DataProvider';
import { explain, useText } from './useText';
import { showToast } from './useToast';
import { refreshEverything } from './writes';

type Task = 'saving' | 'checking' | 'restoring';

export type BackupStep =
  | { kind: 'working'; task: Task; shareDone: number }
  | { kind: 'confirm'; plan: RestorePlan }
  | { kind: 'notice'; title: string; message: string };

export interface BackupFlow {
  step: BackupStep | null;
  save: () => void;
  pick: () => void;
  restore: (plan: RestorePlan) => void;
  dismiss: () => void;
}

const PAINT_EVERY_MS = 100;

/** Reports progress ten times a second, and lets the screen paint each report. */
function pacedProgress(report: (shareDone: number) => void): Progress {
  let due = 0;
  return async (shareDone) => {
    if (Date.now() < due) return;
    report(shareDone);
    await new Promise((resume) => setTimeout(resume, 0));
    due = Date.now() + PAINT_EVERY_MS;
  };
}

const fileName = (part: number, parts: number): string =>
  `badminton-backup-${localDay(new Date())}${parts > 1 ? `-${part + 1}of${parts}` : ''}.json`;

export function useBackup(): BackupFlow {
  const { t } = useText();
  const repository = useRepository();
  const client = useQueryClient();
  const [step, setStep] = useState<BackupStep | null>(null);
  const isBusy = useRef(false);

  async function run(task: Task, work: (onProgress: Progress) => Promise<BackupStep | null>): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    const onProgress = pacedProgress((shareDone) => setStep({ kind: 'working', task, shareDone }));
    const next = await onProgress(0)
      .then(() => work(onProgress))
      .catch((error: unknown): BackupStep => ({
        kind: 'notice',
        title: t(`backup.failed.${task}`),
        message: error instanceof Refusal ? explain(t, error) : t(`backup.cause.${task}`),
      }));
    isBusy.current = false;
    setStep(next);
  }

  const save = (): Promise<void> =>
    run('saving', async (onProgress) => {
      const { texts, unreadableMatches } = await writeBackup(repository, onProgress);
      for (const [part, text] of texts.entries()) await handOverFile(fileName(part, texts.length), text);
      if (!unreadableMatches) return null;
      return {
        kind: 'notice',
        title: t('backup.title'),
        message: t('backup.leftOut', { count: unreadableMatches }),
      };
    });

  async function pick(): Promise<void> {
    // The phones' pickers refuse a second call while one is open.
    if (isBusy.current) return;
    isBusy.current = true;
    const file = await pickFile().catch(() => showToast(t('backup.cause.checking'), true));
    isBusy.current = false;
    if (file)
      await run('checking', async (onProgress) => ({
        kind: 'confirm',
        plan: await planRestore(repository, file, onProgress),
      }));
  }

  const restore = ({ backup }: RestorePlan): Promise<void> =>
    run('restoring', async (onProgress) => {
      const added = await restoreBackup(repository, backup, onProgress);
      await refreshEverything(client);
      showToast(
        t('backup.restored', {
          matches: t('count.matches', { count: added.matches }),
          players: t('count.players', { count: added.players }),
        }),
      );
      return null;
    });

  return { step, save, pick, restore, dismiss: () => setStep(null) };
}
