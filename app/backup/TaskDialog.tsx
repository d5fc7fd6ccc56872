import type { ReactElement } from 'react';
import { ProgressDialog } from '@/components/shared/ProgressDialog';
import { Text } from '@/components/ui/Text';
import type { LongTask, Task } from '@/hooks/useLongTask';
import { explain, type Translate, useText } from '@/hooks/useText';
import { BadFile } from '@/services/backup/bad-file';
import { Refusal } from '@/services/rules/refusal';
import { ReportDialog } from './ReportDialog';

function causeOf(t: Translate, task: Task, error: unknown): string {
  if (error instanceof Refusal) return explain(t, error);
  if (!(error instanceof BadFile)) return t(`backup.cause.${task}`);
  const { value = '', count = 0, game = 0 } = error.detail;
  return t(`problem.${error.code}`, { value, count, game, subject: '' });
}

/** A long task's progress, or why it failed. */
export function TaskDialog({ task: { state, dismiss } }: { task: LongTask }): ReactElement | null {
  const { t } = useText();
  if (!state) return null;
  if ('shareDone' in state)
    return <ProgressDialog title={t(`backup.${state.task}`)} shareDone={state.shareDone} />;
  const { about, place } = state.error instanceof BadFile ? state.error.detail : {};
  return (
    <ReportDialog title={t(`backup.failed.${state.task}`)} onDismiss={dismiss}>
      {about?.length ? <Text kind="label">{about.join('\n')}</Text> : null}
      <Text>{causeOf(t, state.task, state.error)}</Text>
      {place ? (
        <Text kind="secondary" tone="soft">
          {t('backup.place', { place })}
        </Text>
      ) : null}
    </ReportDialog>
  );
}
