import type { ReactElement } from 'react';
import { TextField } from '@/components/ui/Field';
import { useText } from '@/hooks/useText';
import type { RefusalCode } from '@/services/rules/refusal';
import type { PlayerDetails } from '@/services/rules/validation';

interface Props {
  details: PlayerDetails;
  problem: RefusalCode | null;
  autoFocus?: boolean;
  onName: (name: string) => void;
  onTeam: (team: string) => void;
  onSubmit: () => void;
}

export function PlayerFields({ details, problem, autoFocus, onName, onTeam, onSubmit }: Props): ReactElement {
  const { t } = useText();
  const isNameProblem = problem === 'nameMissing' || problem === 'nameTooLong' || problem === 'playerExists';
  return (
    <>
      <TextField
        testID="name-input"
        label={t('players.name')}
        autoFocus={autoFocus}
        autoCapitalize="words"
        initialText={details.name}
        error={isNameProblem ? t(`problem.${problem}`) : null}
        onChangeText={onName}
        onSubmitEditing={onSubmit}
      />
      <TextField
        testID="team-input"
        label={t('players.team')}
        autoCapitalize="words"
        initialText={details.team}
        error={problem === 'teamTooLong' ? t('problem.teamTooLong') : null}
        onChangeText={onTeam}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
