import type { ReactElement } from 'react';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { EmptyState } from '@/components/shared/EmptyState';
import { useNameOf, usePlayerOf } from '@/components/shared/names';
import { Text } from '@/components/ui/Text';
import { useLibrary } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import { playsIn } from '@/services/rules/sides';
import { ListedMatch } from '../match/ListedMatch';
import type { ScreenProps } from '../routes';

export function PlayerMatchesScreen({ navigation, route }: ScreenProps<'PlayerMatches'>): ReactElement {
  const { t } = useText();
  const nameOf = useNameOf();
  const playerOf = usePlayerOf();
  const { playerId } = route.params;
  const isEditing = route.params.opens === 'editor';
  const matches = useLibrary().matches.filter((match) => playsIn(match, playerId));
  const nothing = !playerOf(playerId) ? (
    <EmptyState icon="person-off" title={t('players.gone')} />
  ) : isEditing ? (
    <EmptyState icon="check" title={t('players.noMatchesLeft')} />
  ) : (
    <EmptyState icon="scoreboard" title={t('players.noMatches')} hint={t('players.noMatchesHint')} />
  );
  return (
    <Screen
      header={
        <TitleBar
          title={nameOf(playerId)}
          subtitle={t('count.matches', { count: matches.length })}
          onBack={navigation.goBack}
        />
      }
    >
      <CardList
        data={matches}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          isEditing && matches.length > 0 ? (
            <Text kind="secondary" tone="soft" className="pb-3">
              {t('players.editHint')}
            </Text>
          ) : null
        }
        ListEmptyComponent={nothing}
        renderItem={({ item }) => (
          <ListedMatch
            showsDate
            match={item}
            {...(isEditing && {
              testID: `used-in-${item.id}`,
              onPress: () => navigation.navigate('MatchEdit', { matchId: item.id }),
            })}
          />
        )}
      />
    </Screen>
  );
}
