import { type ReactElement, useState } from 'react';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { PastedRow } from '@/components/player/PastedRow';
import { TeamField } from '@/components/player/TeamField';
import { TextField } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useLibrary } from '@/hooks/reads';
import { type Translate, useText } from '@/hooks/useText';
import { showToast } from '@/hooks/useToast';
import { useListWrite } from '@/hooks/writes';
import { newId } from '@/services/device/ids';
import { addPlayers } from '@/services/players';
import { MAX_LINES, type PastedLine, readPastedList } from '@/services/roster/pasted-list';
import { teamsOf } from '@/services/roster/teams';
import type { ScreenProps } from '../routes';
import { useLeaveGuard } from '../useLeaveGuard';
import { noteAdded } from './just-added';

function firstError(t: Translate, lines: readonly PastedLine[] | null): string | null {
  if (!lines) return t('several.tooLong', { most: MAX_LINES });
  const { number, problem } = lines.find((line) => line.problem) ?? {};
  if (!problem) return null;
  const cause = problem === 'severalCommas' ? t('several.severalCommas') : t(`problem.${problem}`);
  return t('several.atLine', { number, cause });
}

export function AddPlayersScreen({ navigation }: ScreenProps<'AddPlayers'>): ReactElement {
  const { t } = useText();
  const { players } = useLibrary();
  const { save, isSaving } = useListWrite(addPlayers);
  const [text, setText] = useState('');
  const [defaultTeam, setDefaultTeam] = useState('');
  const guard = useLeaveGuard(text.trim() !== '');

  const lines = readPastedList(text, defaultTeam, players);
  const counted = (verdict: PastedLine['verdict']): PastedLine[] =>
    lines?.filter((line) => line.verdict === verdict) ?? [];
  const fresh = counted('new');
  const error = firstError(t, lines);

  function add(): void {
    const drafts = fresh.map(({ name, team }) => ({ id: newId(), name, team, hand: null }));
    void save(drafts, (added) => {
      noteAdded(added);
      showToast(t('several.added', { count: drafts.length }));
      guard.leave(navigation.goBack);
    });
  }

  return (
    <Screen
      header={
        <TitleBar
          title={t('several.title')}
          onBack={navigation.goBack}
          action={{
            testID: 'several-add',
            label: fresh.length ? t('several.addCount', { number: fresh.length }) : t('several.add'),
            disabled: isSaving || error !== null || fresh.length === 0,
            onPress: add,
          }}
        />
      }
    >
      <CardList
        data={lines}
        keyExtractor={({ number }) => String(number)}
        renderItem={({ item }) => <PastedRow line={item} />}
        ListHeaderComponent={
          <View className="gap-4 pb-2">
            <Text kind="secondary" tone="soft">
              {t('several.how')}
            </Text>
            <TextField
              testID="several-input"
              kind="lines"
              label={t('several.list')}
              autoCapitalize="words"
              error={error}
              onChangeText={setText}
            />
            <TeamField
              label={t('several.defaultTeam')}
              team={defaultTeam}
              teams={teamsOf(players)}
              onChange={setDefaultTeam}
            />
            {lines?.length ? (
              <Text testID="several-plan" role="heading" kind="label" aria-live="polite">
                {t('several.plan', { fresh: fresh.length, known: counted('exists').length })}
              </Text>
            ) : null}
          </View>
        }
      />
      {guard.dialog}
    </Screen>
  );
}
