import type { ReactElement } from 'react';
import { ProgressDialog } from '@/components/shared/ProgressDialog';
import { Text } from '@/components/ui/Text';
import type { LongTask, Task } from '@/hooks/useLongTask';
import { explain, type Translate, useText } from '@/hooks/useText';
import { BadFile } from '@/services/backup/bad-file';
import { isCalendarDay } from '@/services/rules/days';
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
  const { t, day } = useText();
  if (!state) return null;
  if ('shareDone' in state)
    return <ProgressDialog title={t(`backup.${state.task}`)} shareDone={state.shareDone} />;
  const { about, place } = state.error instanceof BadFile ? state.error.detail : {};
  return (
    <ReportDialog title={t(`backup.failed.${state.task}`)} onDismiss={dismiss}>
      <Text kind={about ? 'row' : 'body'}>{causeOf(t, state.task, state.error)}</Text>
      {about?.length ? (
        <Text kind="secondary">
          {about.map((part) => (isCalendarDay(part) ? day(part) : part)).join('\n')}
        </Text>
      ) : null}
      {place ? (
        <Text kind="secondary" tone="soft">
          {t('backup.place', { place })}
        </Text>
      ) : null}
    </ReportDialog>
  );
}
