import { type ReactElement, useMemo, useState } from 'react';
import { CardRow } from '@/components/layout/Card';
import { CardList } from '@/components/layout/CardList';
import { usePagePadding } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { usePlayerSearch } from '@/components/player/usePlayerSearch';
import { EmptyState } from '@/components/shared/EmptyState';
import { usePlayerOf } from '@/components/shared/names';
import { useListFromTop } from '@/components/shared/useListFromTop';
import { SearchBox } from '@/components/ui/SearchBox';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useLibrary } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import { nameWithTeam } from '@/services/export/shown-names';
import type { Player } from '@/services/rules/model';
import type { ScreenProps } from '../routes';
import { MergeDialog } from './MergeDialog';

function Candidates({ player }: { player: Player }): ReactElement {
  const { t } = useText();
  const { players } = useLibrary();
  const { paddingLeft, paddingRight } = usePagePadding();
  const [query, setQuery] = useState('');
  const [other, setOther] = useState<Player | null>(null);
  const others = useMemo(() => players.filter(({ id }) => id !== player.id), [players, player.id]);
  // Those whom the player's own name finds are offered first.
  const alike = usePlayerSearch(others, player.name);
  const found = usePlayerSearch(
    others,
    query,
    useMemo(() => alike.map(({ id }) => id), [alike]),
  );
  const list = useListFromTop<Player>(query);
  return (
    <>
      <View className="pt-3" style={{ paddingLeft, paddingRight }}>
        <SearchBox testID="merge-search" label={t('players.search')} query={query} onChange={setQuery} />
      </View>
      <CardList
        ref={list}
        data={found}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <Text kind="secondary" tone="soft" className="pb-3">
            {t('merge.how')}
          </Text>
        }
        ListEmptyComponent={<EmptyState icon="search" title={t('players.noneFound')} />}
        renderItem={({ item }) => (
          <CardRow
            isName
            testID={`merge-with-${item.id}`}
            title={item.name}
            subtitle={item.team}
            onPress={() => setOther(item)}
          />
        )}
      />
      {other && <MergeDialog player={player} other={other} onDismiss={() => setOther(null)} />}
    </>
  );
}

export function MergePlayerScreen({ navigation, route }: ScreenProps<'MergePlayer'>): ReactElement {
  const { t } = useText();
  const playerOf = usePlayerOf();
  // As opened, so that a player who is merged away is not reported gone while the screen slides out.
  const [player] = useState(playerOf(route.params.playerId));
  return (
    <Screen
      header={
        <TitleBar
          title={t('merge.open')}
          subtitle={player && nameWithTeam(player)}
          onBack={navigation.goBack}
        />
      }
    >
      {player ? <Candidates player={player} /> : <EmptyState icon="person-off" title={t('players.gone')} />}
    </Screen>
  );
}
