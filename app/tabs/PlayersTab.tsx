import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { CardList } from '@/components/layout/CardList';
import { usePagePadding } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { EmptyState } from '@/components/shared/EmptyState';
import { useListFromTop } from '@/components/shared/useListFromTop';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { SearchBox } from '@/components/ui/SearchBox';
import { View } from '@/components/ui/View';
import { useLibrary } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import type { Match, Player } from '@/services/rules/model';
import { everyoneIn } from '@/services/rules/sides';
import { EditPlayerDialog } from '../player/EditPlayerDialog';
import { ListedPlayer } from '../player/ListedPlayer';
import { NewPlayerDialog } from '../player/NewPlayerDialog';
import { useShownPlayers } from '../player/useShownPlayers';
import { useTeamFilter } from '../player/useTeamFilter';
import type { Navigation } from '../routes';
import { FaultWarnings } from './FaultWarnings';

function countByPlayer(matches: readonly Match[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const id of matches.flatMap(everyoneIn)) counts.set(id, (counts.get(id) ?? 0) + 1);
  return counts;
}

export function PlayersTab(): ReactElement {
  const { t } = useText();
  const navigation = useNavigation<Navigation>();
  const { players, matches } = useLibrary();
  const matchCounts = useMemo(() => countByPlayer(matches), [matches]);
  const padding = usePagePadding();
  const { team, choose, chip, sheet } = useTeamFilter();
  const { query, setQuery, found, newIds } = useShownPlayers(players, team);
  const list = useListFromTop<Player>([query, team?.name, newIds[0]].join());
  const [isAdding, setIsAdding] = useState(false);
  const [editedId, setEditedId] = useState<string | null>(null);
  const edited = players.find(({ id }) => id === editedId);
  const isEmpty = players.length === 0;

  const add: ButtonProps = {
    testID: 'add-player',
    label: t('players.add'),
    onPress: () => setIsAdding(true),
  };
  const searchAll: ButtonProps = {
    testID: 'search-all-teams',
    look: 'tinted',
    label: t('teams.searchAll'),
    onPress: () => choose(null),
  };
  const addSeveral = (
    <Button
      testID="add-several"
      look="link"
      tight
      label={t('several.title')}
      onPress={() => navigation.navigate('AddPlayers')}
    />
  );
  const tools = (
    <View className="-mt-2 flex-row flex-wrap items-center justify-between pb-1">
      {chip}
      <View className="flex-row gap-1">
        <Button
          testID="team-table"
          look="link"
          tight
          label={t('teams.table')}
          onPress={() => navigation.navigate('TeamTable')}
        />
        {addSeveral}
      </View>
    </View>
  );
  const nobody = isEmpty ? (
    <View className="items-center">
      <EmptyState icon="person-add" title={t('players.empty')} action={add} />
      <View className="-mt-8">{addSeveral}</View>
    </View>
  ) : team ? (
    <EmptyState icon="search" title={t('teams.noMemberFound', { team: team.name })} action={searchAll} />
  ) : (
    <EmptyState icon="search" title={t('players.noneFound')} hint={t('players.noneFoundHint')} />
  );

  return (
    <Screen
      inTab
      header={
        <>
          <TitleBar title={t('tabs.players')} action={isEmpty ? undefined : add} />
          {!isEmpty && (
            <View style={{ ...padding, paddingTop: 0 }}>
              <SearchBox
                testID="player-search"
                label={t('players.search')}
                query={query}
                onChange={setQuery}
              />
            </View>
          )}
        </>
      }
      sheet={sheet}
    >
      <CardList
        ref={list}
        data={found}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ListedPlayer
            player={item}
            matchCount={matchCounts.get(item.id) ?? 0}
            isNew={newIds.includes(item.id)}
            onEdit={setEditedId}
          />
        )}
        ListHeaderComponent={
          <>
            {!isEmpty && tools}
            <FaultWarnings />
          </>
        }
        ListEmptyComponent={nobody}
      />
      {isAdding && (
        <NewPlayerDialog
          name={found.length ? '' : query}
          onSaved={() => setIsAdding(false)}
          onDismiss={() => setIsAdding(false)}
        />
      )}
      {edited && <EditPlayerDialog player={edited} onDismiss={() => setEditedId(null)} />}
    </Screen>
  );
}
