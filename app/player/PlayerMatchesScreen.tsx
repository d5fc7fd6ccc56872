import type { ReactElement } from 'react';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { MatchRow } from '@/components/match/MatchRow';
import { EmptyState } from '@/components/shared/EmptyState';
import { useNameOf } from '@/components/shared/names';
import { useLibrary } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import { playsIn } from '@/services/rules/sides';
import type { ScreenProps } from '../routes';

/** The matches that keep a player from being deleted. Each opens in the match editor. */
export function PlayerMatchesScreen({ navigation, route }: ScreenProps<'PlayerMatches'>): ReactElement {
  const { t } = useText();
  const nameOf = useNameOf();
  const { playerId } = route.params;
  const matches = useLibrary().matches.filter((match) => playsIn(match, playerId));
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
        ListEmptyComponent={<EmptyState icon="check" title={t('players.noMatchesLeft')} />}
        renderItem={({ item }) => (
          <MatchRow
            testID={`used-in-${item.id}`}
            match={item}
            status={item.status}
            onPress={() => navigation.navigate('MatchEdit', { matchId: item.id })}
          />
        )}
      />
    </Screen>
  );
}
