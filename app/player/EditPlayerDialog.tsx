import { type ReactElement, useState } from 'react';
import { PlayerFields } from '@/components/player/PlayerFields';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useLibrary } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import { useWrite } from '@/hooks/writes';
import { savePlayer } from '@/services/players';
import type { Player } from '@/services/rules/model';
import { playerProblem } from '@/services/rules/validation';
import { DeletePlayerDialog } from './DeletePlayerDialog';

export function EditPlayerDialog({
  player,
  onDismiss,
}: {
  player: Player;
  onDismiss: () => void;
}): ReactElement {
  const { t } = useText();
  const { players } = useLibrary();
  const whole = useWrite(savePlayer);
  const teamOnly = useWrite(savePlayer);
  const [details, setDetails] = useState({ id: player.id, name: player.name, team: player.team });
  const [isDeleting, setIsDeleting] = useState(false);
  const problem = playerProblem(details, players);

  function changeTeam(team: string): void {
    setDetails((now) => ({ ...now, team }));
    // A team that cannot be saved leaves the old one, not the half that was typed on the way.
    const typed = { ...player, team };
    void teamOnly.save(playerProblem(typed, players) ? player : typed);
  }
  const submit = (): void => void (problem || whole.save(details, onDismiss));

  if (isDeleting)
    return <DeletePlayerDialog player={player} onDone={onDismiss} onDismiss={() => setIsDeleting(false)} />;
  return (
    <Dialog
      insists
      title={t('players.edit')}
      locked={whole.isSaving}
      onDismiss={onDismiss}
      secondary={{ testID: 'dialog-cancel', label: t('common.close'), onPress: onDismiss }}
      action={{ label: t('common.save'), disabled: problem !== null, onPress: submit }}
    >
      <PlayerFields
        details={details}
        problem={problem}
        onName={(name) => setDetails((now) => ({ ...now, name }))}
        onTeam={changeTeam}
        onSubmit={submit}
      />
      <Text kind="caption" tone="muted">
        {t('players.teamSaved')}
      </Text>
      <Button
        testID="delete-player"
        look="dangerLink"
        icon="delete"
        label={t('players.delete')}
        onPress={() => setIsDeleting(true)}
      />
    </Dialog>
  );
}
