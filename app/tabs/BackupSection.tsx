import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';
import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Page';
import { Button } from '@/components/ui/Button';
import { MenuItem } from '@/components/ui/MenuItem';
import { Text } from '@/components/ui/Text';
import { useLibrary } from '@/hooks/reads';
import { useBackup } from '@/hooks/useBackup';
import { useText } from '@/hooks/useText';
import { localDay } from '@/services/rules/days';
import { LeftOutDialog } from '../backup/LeftOutDialog';
import { RestoreDialog } from '../backup/RestoreDialog';
import { TaskDialog } from '../backup/TaskDialog';
import { useRepair } from '../backup/useRepair';
import { useDestination } from '../sharing/useDestination';

export function BackupSection(): ReactElement {
  const { t, day } = useText();
  const { task, outcome, save, pick, restore, dismiss } = useBackup();
  const destination = useDestination();
  const repair = useRepair();
  const { lastBackupAt } = useLibrary().settings;
  const last = lastBackupAt && new Date(lastBackupAt);
  return (
    <Section title={t('backup.title')}>
      <Card note={t('backup.hint')}>
        <Text testID="last-backup" kind="secondary" tone="soft">
          {last
            ? t('backup.last', { day: day(localDay(last)), time: lightFormat(last, 'HH:mm') })
            : t('backup.never')}
        </Text>
        <Button
          testID="save-backup"
          icon="save-alt"
          label={t('backup.save')}
          onPress={() => destination.ask(save)}
        />
        <MenuItem testID="restore-backup" icon="restore" label={t('backup.restore')} onPress={pick} />
      </Card>
      {destination.dialog}
      {repair.dialog}
      <TaskDialog task={task} />
      {outcome &&
        ('leftOut' in outcome ? (
          <LeftOutDialog
            leftOut={outcome.leftOut}
            onRepair={() => {
              dismiss();
              repair.button.onPress();
            }}
            onDismiss={dismiss}
          />
        ) : (
          <RestoreDialog
            comparison={outcome.comparison}
            onConfirm={(answers) => restore(outcome.comparison, answers)}
            onDismiss={dismiss}
          />
        ))}
    </Section>
  );
}
