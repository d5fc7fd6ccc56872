import { type ReactElement, useState } from 'react';
import { PlayerFields } from '@/components/player/PlayerFields';
import { Dialog } from '@/components/ui/Dialog';
import { useLibrary } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import { useWrite } from '@/hooks/writes';
import { newId } from '@/services/device/ids';
import { savePlayer } from '@/services/players';
import type { Player } from '@/services/rules/model';
import { playerProblem } from '@/services/rules/validation';

interface Props {
  name?: string;
  onSaved: (player: Player) => void;
  onDismiss: () => void;
}

export function NewPlayerDialog({ name = '', onSaved, onDismiss }: Props): ReactElement {
  const { t } = useText();
  const { players } = useLibrary();
  const { save, isSaving } = useWrite(savePlayer);
  const [details, setDetails] = useState(() => ({ id: newId(), name, team: '' }));
  const [hasTried, setHasTried] = useState(false);
  const problem = playerProblem(details, players);
  const submit = (): void => (problem ? setHasTried(true) : void save(details, onSaved));
  return (
    <Dialog
      insists
      title={t('players.add')}
      locked={isSaving}
      onDismiss={onDismiss}
      action={{ label: t('common.save'), onPress: submit }}
    >
      <PlayerFields
        autoFocus
        details={details}
        problem={problem === 'nameMissing' && !hasTried ? null : problem}
        onName={(typed) => setDetails((now) => ({ ...now, name: typed }))}
        onTeam={(team) => setDetails((now) => ({ ...now, team }))}
        onSubmit={submit}
      />
    </Dialog>
  );
}
