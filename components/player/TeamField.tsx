import { type ReactElement, useState } from 'react';
import { useSearch } from '@/components/shared/useSearch';
import { Chips } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import { findTeam, type Team, teamTexts } from '@/services/roster/teams';

interface Props {
  label: string;
  team: string;
  /** The teams to suggest from. */
  teams: readonly Team[];
  error?: string | null;
  onChange: (team: string) => void;
  onSubmit?: () => void;
}

const MOST_SUGGESTED = 5;

export function TeamField({ label, team, teams, error, onChange, onSubmit }: Props): ReactElement {
  const { t } = useText();
  const suggested = useSearch(teams, teamTexts, team).slice(0, MOST_SUGGESTED);
  // The input is uncontrolled, so a picked team is put into a new one.
  const [picks, setPicks] = useState(0);
  return (
    <View>
      <TextField
        key={picks}
        testID="team-input"
        label={label}
        autoCapitalize="words"
        initialText={team}
        error={error}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
      />
      {/* The row keeps its height with nothing to suggest, or the form would jump under the thumb. */}
      {teams.length > 0 && (
        <View className="-mb-2 min-h-11 justify-center">
          {suggested.length > 0 ? (
            <Chips
              label={t('players.suggestedTeams')}
              options={suggested.map(({ name }, at) => ({
                value: name,
                label: name,
                testID: `suggested-team-${at}`,
              }))}
              value={findTeam(suggested, team)?.name}
              onChange={(name) => {
                setPicks(picks + 1);
                onChange(name);
              }}
            />
          ) : (
            <Text kind="caption" tone="muted">
              {t('players.newTeam')}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
