import type { ReactElement } from 'react';
import { Choices } from '@/components/ui/Choice';
import { Field, TextField } from '@/components/ui/Field';
import { useText } from '@/hooks/useText';
import type { Team } from '@/services/roster/teams';
import { HANDS, type Player } from '@/services/rules/model';
import type { RefusalCode } from '@/services/rules/refusal';
import { TeamField } from './TeamField';

export type PlayerForm = Pick<Player, 'name' | 'team' | 'hand'>;

interface Props {
  form: PlayerForm;
  /** What the fields started from. When one of these changes, its field shows the form's text afresh. */
  start: PlayerForm;
  problem: RefusalCode | null;
  teams: readonly Team[];
  teamLabel: string;
  autoFocus?: boolean;
  onChange: (change: Partial<PlayerForm>) => void;
  onSubmit: () => void;
}

export function PlayerFields({
  form,
  start,
  problem,
  teams,
  teamLabel,
  autoFocus,
  onChange,
  onSubmit,
}: Props): ReactElement {
  const { t } = useText();
  const error = problem && t(`problem.${problem}`);
  return (
    <>
      <TextField
        key={`name ${start.name}`}
        testID="name-input"
        label={t('players.name')}
        autoFocus={autoFocus}
        autoCapitalize="words"
        initialText={form.name}
        error={problem === 'teamTooLong' ? null : error}
        onChangeText={(name) => onChange({ name })}
        onSubmitEditing={onSubmit}
      />
      <TeamField
        key={`team ${start.team}`}
        label={teamLabel}
        team={form.team}
        teams={teams}
        error={problem === 'teamTooLong' ? error : null}
        onChange={(team) => onChange({ team })}
        onSubmit={onSubmit}
      />
      <Field label={t('players.hand')}>
        <Choices
          label={t('players.hand')}
          value={form.hand}
          onChange={(hand) => onChange({ hand })}
          options={[...HANDS, null].map((value) => ({
            value,
            label: t(`players.hands.${value ?? 'unknown'}`),
            testID: `hand-${value ?? 'unknown'}`,
          }))}
        />
      </Field>
    </>
  );
}
