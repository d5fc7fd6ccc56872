import type { Match } from './rules/model';

const WEEK_MS = 7 * 86_400_000;

/** How many finished matches are newer than the last backup, once one of them has waited a week. Else 0. */
export function matchesDueForBackup(
  matches: readonly Match[],
  lastBackupAt: string | null,
  now: number,
): number {
  const unsaved = matches.filter(
    ({ status, updatedAt }) => status !== 'in_progress' && updatedAt > (lastBackupAt ?? ''),
  );
  const weekAgo = new Date(now - WEEK_MS).toISOString();
  return unsaved.some(({ updatedAt }) => updatedAt <= weekAgo) ? unsaved.length : 0;
}
