import type { Progress } from '@/services/storage/repository-types';

const PAINT_EVERY_MS = 100;

/** Reports progress ten times a second, and lets the screen paint each report. */
export function pacedProgress(report: (shareDone: number) => void): Progress {
  let due = 0;
  return async (shareDone) => {
    if (Date.now() < due) return;
    report(shareDone);
    await new Promise((resume) => setTimeout(resume, 0));
    due = Date.now() + PAINT_EVERY_MS;
  };
}
