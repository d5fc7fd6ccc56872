import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import { useNameOf } from '@/components/shared/names';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useLibrary } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import { useListWrite } from '@/hooks/writes';
import { deletePlayer } from '@/services/players';
import type { Player } from '@/services/rules/model';
import { playsIn } from '@/services/rules/sides';
import type { Navigation } from '../routes';

interface Props {
  player: Player;
  /** The player is deleted, or their matches are being opened instead. */
  onDone: () => void;
  onDismiss: () => void;
}

export function DeletePlayerDialog({ player, onDone, onDismiss }: Props): ReactElement {
  const { t } = useText();
  const nameOf = useNameOf();
  const navigation = useNavigation<Navigation>();
  const { save, isSaving } = useListWrite(deletePlayer);
  const count = useLibrary().matches.filter((match) => playsIn(match, player.id)).length;
  const showMatches = (): void => {
    onDone();
    navigation.navigate('PlayerMatches', { playerId: player.id, opens: 'editor' });
  };
  return count ? (
    <Dialog
      title={t('players.cannotDelete')}
      onDismiss={onDismiss}
      action={{ label: t('players.editMatches'), onPress: showMatches }}
    >
      <Text kind="row">{nameOf(player.id)}</Text>
      <Text>{t('problem.playerInUse', { count })}</Text>
    </Dialog>
  ) : (
    <ConfirmDialog
      title={t('players.delete')}
      message={t('players.deleteMessage', { name: nameOf(player.id) })}
      confirmLabel={t('common.delete')}
      locked={isSaving}
      onConfirm={() => void save(player.id, onDone)}
      onDismiss={onDismiss}
    />
  );
}
