import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import type { ButtonProps } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useRepository } from '@/hooks/DataProvider';
import { refreshEverything } from '@/hooks/refresh';
import { useLongTask } from '@/hooks/useLongTask';
import { useText } from '@/hooks/useText';
import { showToast } from '@/hooks/useToast';
import { repairStorage } from '@/services/repair';
import { TaskDialog } from './TaskDialog';

/** The Repair button, and the dialogs that it opens. */
export function useRepair(): { button: ButtonProps & { onPress: () => void }; dialog: ReactNode } {
  const { t } = useText();
  const repository = useRepository();
  const client = useQueryClient();
  const task = useLongTask();
  const [isAsking, setIsAsking] = useState(false);

  function repair(): void {
    setIsAsking(false);
    void task.run('repairing', async (onProgress) => {
      const count = await repairStorage(repository, onProgress);
      await refreshEverything(client);
      showToast(count ? t('repair.doneMatches', { count }) : t('repair.done'));
    });
  }

  return {
    button: { testID: 'repair', label: t('repair.action'), onPress: () => setIsAsking(true) },
    dialog: isAsking ? (
      <Dialog
        title={t('repair.title')}
        onDismiss={() => setIsAsking(false)}
        action={{ label: t('repair.action'), onPress: repair }}
      >
        <Text>{t('repair.explanation')}</Text>
        <Text kind="secondary" tone="soft">
          {t('repair.afterwards')}
        </Text>
      </Dialog>
    ) : (
      <TaskDialog task={task} />
    ),
  };
}
