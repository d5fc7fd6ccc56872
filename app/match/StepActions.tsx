import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { RemoveStepDialog } from '@/components/match/RemoveStepDialog';
import { MenuItem } from '@/components/ui/MenuItem';
import { useText } from '@/hooks/useText';
import { useMatchWrite } from '@/hooks/writes';
import { deleteRally } from '@/services/rallies';
import type { GameRecord, MatchRecord } from '@/services/rules/model';
import type { Step } from '@/services/rules/steps';
import type { Navigation } from '../routes';

export interface StepProps {
  record: MatchRecord;
  played: GameRecord;
  step: Step;
}

/** What can be done to a rally and a Set score alike. */
export function StepActions({ onDeleted, ...props }: StepProps & { onDeleted: () => void }): ReactElement {
  const { t } = useText();
  const navigation = useNavigation<Navigation>();
  const remove = useMatchWrite(deleteRally);
  const [isAsking, setIsAsking] = useState(false);
  const { id: rallyId, gameId, filled } = props.step.last;
  const target = { matchId: props.record.match.id, gameId, rallyId };
  return (
    <>
      <MenuItem
        testID="insert-rally"
        icon="add"
        label={t('edit.insertBefore')}
        onPress={() => navigation.replace('RallyEdit', { ...target, inserting: true })}
      />
      <MenuItem
        testID="delete-rally"
        danger
        icon="delete"
        label={t(filled ? 'edit.deleteSetScore' : 'edit.delete')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <RemoveStepDialog
          {...props}
          title={t(filled ? 'edit.deleteSetScoreTitle' : 'edit.deleteTitle')}
          label={t('common.delete')}
          locked={remove.isSaving}
          onConfirm={() =>
            void remove.save(target, () => {
              setIsAsking(false);
              onDeleted();
            })
          }
          onDismiss={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
