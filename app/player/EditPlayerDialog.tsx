import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { PlayerFields } from '@/components/player/PlayerFields';
import { Dialog } from '@/components/ui/Dialog';
import { MenuItem } from '@/components/ui/MenuItem';
import { View } from '@/components/ui/View';
import { useLibrary } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import { teamsOf } from '@/services/roster/teams';
import type { Player } from '@/services/rules/model';
import type { Navigation } from '../routes';
import { DeletePlayerDialog } from './DeletePlayerDialog';
import { usePlayerEdit } from './usePlayerEdit';

interface Props {
  /** As stored now. */
  player: Player;
  onDismiss: () => void;
}

export function EditPlayerDialog({ player, onDismiss }: Props): ReactElement | null {
  const { t } = useText();
  const navigation = useNavigation<Navigation>();
  const isInFront = useIsFocused();
  const { players } = useLibrary();
  const teams = useMemo(() => teamsOf(players.filter(({ id }) => id !== player.id)), [players, player.id]);
  const edit = usePlayerEdit(player, players, onDismiss);
  const [isDeleting, setIsDeleting] = useState(false);

  function openMerge(): void {
    // A form with unsaved text waits, hidden, for the way back.
    if (!edit.hasChanges) onDismiss();
    navigation.navigate('MergePlayer', { playerId: player.id });
  }

  if (!isInFront) return null;
  if (isDeleting)
    return <DeletePlayerDialog player={player} onDone={onDismiss} onDismiss={() => setIsDeleting(false)} />;
  return (
    <Dialog
      insists
      title={t('players.edit')}
      locked={edit.isSaving}
      hasChanges={edit.hasChanges}
      onDismiss={onDismiss}
      secondary={
        edit.hasChanges
          ? undefined
          : { testID: 'dialog-cancel', label: t('common.close'), onPress: onDismiss }
      }
      action={{ label: t('common.save'), disabled: edit.problem !== null, onPress: edit.submit }}
    >
      <PlayerFields
        form={edit.form}
        start={edit.start}
        problem={edit.problem}
        teams={teams}
        teamLabel={t('players.teamSaved')}
        onChange={edit.change}
        onSubmit={edit.submit}
      />
      <View className="border-t border-line pt-1">
        {players.length > 1 && (
          <MenuItem testID="merge-player" icon="merge" label={t('merge.open')} onPress={openMerge} />
        )}
        <MenuItem
          testID="delete-player"
          danger
          icon="delete"
          label={t('players.delete')}
          onPress={() => setIsDeleting(true)}
        />
      </View>
    </Dialog>
  );
}
