import { type ReactElement, useState } from 'react';
import { CardRow } from '@/components/layout/Card';
import { CardList } from '@/components/layout/CardList';
import { EmptyState } from '@/components/shared/EmptyState';
import { useListFromTop } from '@/components/shared/useListFromTop';
import { useSearch } from '@/components/shared/useSearch';
import { SearchBox } from '@/components/ui/SearchBox';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import { type Team, teamTexts } from '@/services/roster/teams';

interface Props {
  teams: readonly Team[];
  chosen: Team | undefined;
  /** Null is all teams. */
  onPick: (name: string | null) => void;
  onDismiss: () => void;
}

const FEW_TEAMS = 8;

export function TeamSheet({ teams, chosen, onPick, onDismiss }: Props): ReactElement {
  const { t } = useText();
  const [query, setQuery] = useState('');
  const found = useSearch(teams, teamTexts, query);
  const list = useListFromTop<Team>(query);
  return (
    <Sheet kind="list" title={t('teams.choose')} onDismiss={onDismiss}>
      {teams.length > FEW_TEAMS && (
        <View className="px-4">
          <SearchBox testID="team-search" label={t('teams.search')} query={query} onChange={setQuery} />
        </View>
      )}
      <CardList
        inset
        ref={list}
        data={found}
        keyExtractor={({ name }) => name}
        ListHeaderComponent={
          query ? null : (
            <View className="pb-2">
              <CardRow
                isName
                testID="team-all"
                title={t('teams.all')}
                selected={!chosen}
                onPress={() => onPick(null)}
              />
            </View>
          )
        }
        ListEmptyComponent={<EmptyState icon="search" title={t('teams.noneFound')} />}
        renderItem={({ item, index }) => (
          <CardRow
            isName
            testID={`team-${index}`}
            title={item.name}
            selected={item === chosen}
            trailing={
              <Text kind="secondary" tone="muted" tight whole>
                {t('count.players', { count: item.members.length })}
              </Text>
            }
            onPress={() => onPick(item.name)}
          />
        )}
      />
    </Sheet>
  );
}
