import { type ReactElement, useState } from 'react';
import { PlayerFields } from '@/components/player/PlayerFields';
import { Dialog } from '@/components/ui/Dialog';
import { useLibrary } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import { useListWrite } from '@/hooks/writes';
import { newId } from '@/services/device/ids';
import { addPlayers, type PlayerDraft } from '@/services/players';
import { teamsOf } from '@/services/roster/teams';
import type { Player } from '@/services/rules/model';
import { playerProblem } from '@/services/rules/validation';
import { noteAdded } from './just-added';

interface Props {
  name?: string;
  onSaved: (player: Player) => void;
  onDismiss: () => void;
}

export function NewPlayerDialog({ name = '', onSaved, onDismiss }: Props): ReactElement {
  const { t } = useText();
  const { players } = useLibrary();
  const { save, isSaving } = useListWrite(addPlayers);
  const [start] = useState((): PlayerDraft => ({ id: newId(), name, team: '', hand: null }));
  const [draft, setDraft] = useState(start);
  const [hasTried, setHasTried] = useState(false);
  const problem = playerProblem(draft, players);
  function finish(added: Player[]): void {
    noteAdded(added);
    onSaved(added[0]);
  }
  const submit = (): void => (problem ? setHasTried(true) : void save([draft], finish));
  return (
    <Dialog
      insists
      title={t('players.add')}
      locked={isSaving}
      hasChanges={draft.name !== start.name || draft.team !== start.team}
      onDismiss={onDismiss}
      action={{ label: t('common.save'), onPress: submit }}
    >
      <PlayerFields
        autoFocus
        form={draft}
        start={start}
        problem={problem === 'nameMissing' && !hasTried ? null : problem}
        teams={teamsOf(players)}
        teamLabel={t('players.team')}
        onChange={(change) => setDraft((now) => ({ ...now, ...change }))}
        onSubmit={submit}
      />
    </Dialog>
  );
}
