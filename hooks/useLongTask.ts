import { useRef, useState } from 'react';
import type { Progress } from '@/services/storage/repository-types';
import { pacedProgress } from './progress';

export type Task = 'saving' | 'checking' | 'restoring' | 'repairing';

export type TaskState = { task: Task; shareDone: number } | { task: Task; error: unknown };

export interface LongTask {
  state: TaskState | null;
  /** Does nothing while another task runs. */
  run: (task: Task, work: (onProgress: Progress) => Promise<void>) => Promise<void>;
  dismiss: () => void;
}

/** A task over the whole store, with its progress or its failure. */
export function useLongTask(): LongTask {
  const [state, setState] = useState<TaskState | null>(null);
  const isRunning = useRef(false);
  return {
    state,
    dismiss: () => setState(null),
    async run(task, work) {
      if (isRunning.current) return;
      isRunning.current = true;
      const onProgress = pacedProgress((shareDone) => setState({ task, shareDone }));
      await onProgress(0)
        .then(() => work(onProgress))
        .then(
          () => setState(null),
          (error: unknown) => setState({ task, error }),
        );
      isRunning.current = false;
    },
  };
}
