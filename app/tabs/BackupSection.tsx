import type { ReactElement } from 'react';
import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Page';
import { ProgressDialog } from '@/components/shared/ProgressDialog';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useBackup } from '@/hooks/useBackup';
import { useText } from '@/hooks/useText';

export function BackupSection(): ReactElement {
  const { t } = useText();
  const { step, save, pick, restore, dismiss } = useBackup();
  return (
    <Section title={t('backup.title')}>
      <Card note={t('backup.hint')}>
        <Button testID="save-backup" icon="save-alt" label={t('backup.save')} onPress={save} />
        <Button
          testID="restore-backup"
          icon="restore"
          look="tinted"
          label={t('backup.restore')}
          onPress={pick}
        />
      </Card>
      {step?.kind === 'working' && (
        <ProgressDialog title={t(`backup.${step.task}`)} shareDone={step.shareDone} />
      )}
      {step?.kind === 'confirm' && (
        <Dialog
          title={t('backup.confirmTitle')}
          onDismiss={dismiss}
          action={{
            testID: 'restore-confirm',
            label: t('backup.restore'),
            onPress: () => restore(step.plan),
          }}
        >
          <Text testID="restore-plan">
            {step.plan.matches + step.plan.players === 0
              ? t('backup.nothingNew')
              : t('backup.willAdd', {
                  matches: t('count.matches', { count: step.plan.matches }),
                  players: t('count.players', { count: step.plan.players }),
                })}
          </Text>
        </Dialog>
      )}
      {step?.kind === 'notice' && (
        <Dialog
          title={step.title}
          onDismiss={dismiss}
          secondary={null}
          action={{ label: t('common.close'), onPress: dismiss }}
        >
          <Text testID="backup-notice">{step.message}</Text>
        </Dialog>
      )}
    </Section>
  );
}
