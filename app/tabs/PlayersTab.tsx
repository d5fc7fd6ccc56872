import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useState } from 'react';
import { CardRow } from '@/components/layout/Card';
import { CardList } from '@/components/layout/CardList';
import { usePagePadding } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { usePlayerSearch } from '@/components/player/usePlayerSearch';
import { EmptyState } from '@/components/shared/EmptyState';
import { IconButton } from '@/components/ui/Button';
import { Input } from '@/components/ui/Field';
import { View } from '@/components/ui/View';
import { useLibrary } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import type { Player } from '@/services/rules/model';
import { EditPlayerDialog } from '../player/EditPlayerDialog';
import { NewPlayerDialog } from '../player/NewPlayerDialog';
import type { Navigation } from '../routes';
import { FaultWarnings } from './FaultWarnings';

const ListedPlayer = memo(function ListedPlayer({
  player,
  onEdit,
}: {
  player: Player;
  onEdit: (player: Player) => void;
}): ReactElement {
  const { t } = useText();
  const navigation = useNavigation<Navigation>();
  return (
    <View className="relative justify-center">
      <CardRow
        testID={`player-${player.id}`}
        title={player.name}
        subtitle={player.team}
        trailing={<View className="w-7" />}
        onPress={() => navigation.navigate('PlayerAnalysis', { playerId: player.id })}
      />
      {/* Beside the row, not in it: a button inside a button is out of a screen reader's reach. */}
      <View className="absolute right-1">
        <IconButton
          testID={`edit-player-${player.id}`}
          icon="edit"
          label={t('players.editNamed', { name: player.name })}
          onPress={() => onEdit(player)}
        />
      </View>
    </View>
  );
});

export function PlayersTab(): ReactElement {
  const { t } = useText();
  const { players } = useLibrary();
  const { paddingLeft, paddingRight } = usePagePadding();
  const [query, setQuery] = useState('');
  const [editing, setEditing] = useState<Player | 'new' | null>(null);
  const found = usePlayerSearch(players, query);
  const close = (): void => setEditing(null);
  const add = { testID: 'add-player', label: t('players.add'), onPress: () => setEditing('new') };
  const isEmpty = players.length === 0;
  return (
    <Screen inTab header={<TitleBar title={t('tabs.players')} action={isEmpty ? undefined : add} />}>
      {!isEmpty && (
        <View className="pt-3" style={{ paddingLeft, paddingRight }}>
          <Input
            testID="player-search"
            label={t('players.search')}
            placeholder={t('players.search')}
            returnKeyType="search"
            initialText={query}
            onChangeText={setQuery}
          />
        </View>
      )}
      <CardList
        data={found}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ListedPlayer player={item} onEdit={setEditing} />}
        ListHeaderComponent={FaultWarnings}
        ListEmptyComponent={
          isEmpty ? (
            <EmptyState icon="person-add" title={t('players.empty')} action={add} />
          ) : (
            <EmptyState icon="search" title={t('players.noneFound')} />
          )
        }
      />
      {editing === 'new' && <NewPlayerDialog onSaved={close} onDismiss={close} />}
      {editing && editing !== 'new' && <EditPlayerDialog player={editing} onDismiss={close} />}
    </Screen>
  );
}
