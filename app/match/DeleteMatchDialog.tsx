import type { ReactElement } from 'react';
import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import { useNameOf } from '@/components/shared/names';
import { joined, versus } from '@/components/shared/wording';
import { useRecord } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import { useWrite } from '@/hooks/writes';
import { gameScores } from '@/services/export/phrases';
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
  const record = useRecord(match.id).data;
  const scores = joined(record && gameScores(record), match.ending && t(`endingKind.${match.ending.kind}`));
  const which = [versus(t, match, nameOf), scores, joined(day(match.date), match.title)].filter(Boolean);
  return (
    <ConfirmDialog
      title={t('matches.deleteTitle')}
      message={`${which.join('\n')}\n\n${t('matches.deleteMessage')}`}
      confirmLabel={t('common.delete')}
      locked={isSaving}
      onConfirm={() => void save(match.id, onDeleted)}
      onDismiss={onDismiss}
    />
  );
}
