import type { ReactElement } from 'react';
import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import { useNameOf } from '@/components/shared/names';
import { joined, versus } from '@/components/shared/wording';
import { useText } from '@/hooks/useText';
import { useWrite } from '@/hooks/writes';
import { deleteMatch } from '@/services/matches';
import type { Match } from '@/services/rules/model';

interface Props {
  match: Match;
  onDeleted: () => void;
  onDismiss: () => void;
}

export function DeleteMatchDialog({ match, onDeleted, onDismiss }: Props): ReactElement {
  const { t, day } = useText();
  const nameOf = useNameOf();
  const { save, isSaving } = useWrite(deleteMatch);
  return (
    <ConfirmDialog
      title={t('matches.deleteTitle')}
      message={`${joined(versus(t, match, nameOf), day(match.date), match.title)}\n\n${t('matches.deleteMessage')}`}
      confirmLabel={t('common.delete')}
      locked={isSaving}
      onConfirm={() => void save(match.id, onDeleted)}
      onDismiss={onDismiss}
    />
  );
}
