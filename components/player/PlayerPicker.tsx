import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useListFromTop } from '@/components/shared/useListFromTop';
import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { SearchBox } from '@/components/ui/SearchBox';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import type { Player } from '@/services/rules/model';
import { usePlayerSearch } from './usePlayerSearch';

interface Props {
  /** A new title is a new question, so the search starts afresh. */
  title: string;
  players: readonly Player[];
  /** Shown, but not to be picked. */
  takenIds?: readonly string[];
  /** Offered first, in this order. */
  recentIds?: readonly string[];
  /** Above the players, while nothing is searched for. */
  header?: ReactNode;
  onPick: (playerId: string) => void;
  /** Offers a new player, named as far as the search was typed. */
  onCreate?: (name: string) => void;
  onDismiss: () => void;
}

// On a narrower window, or with large text, a third of the width would break a family name.
const THREE_COLUMNS_FROM = 360;

export function PlayerPicker({
  title,
  players,
  takenIds = [],
  recentIds,
  header,
  onPick,
  onCreate,
  onDismiss,
}: Props): ReactElement {
  const { t } = useText();
  const { width, fontScale } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const [askedFor, setAskedFor] = useState(title);
  if (askedFor !== title) {
    setAskedFor(title);
    setQuery('');
  }
  const found = usePlayerSearch(players, query, recentIds);
  const list = useListFromTop<Player>(title + query);
  return (
    <Sheet kind="list" title={title} onDismiss={onDismiss}>
      <View className="flex-row gap-2 px-4 pb-2">
        <View className="flex-1">
          <SearchBox testID="picker-search" label={t('players.search')} query={query} onChange={setQuery} />
        </View>
        {onCreate && (
          <Button
            look="tinted"
            tight
            testID="picker-add"
            label={t('players.new')}
            onPress={() => onCreate(query)}
          />
        )}
      </View>
      <FlashList
        ref={list}
        data={found}
        numColumns={width / fontScale < THREE_COLUMNS_FROM ? 2 : 3}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 12, paddingBottom: 12 }}
        ListHeaderComponent={header && !query ? <View className="px-1 pb-1">{header}</View> : null}
        ListEmptyComponent={
          <Text tone="soft" className="p-4 text-center">
            {t(players.length ? 'players.noneFound' : 'players.empty')}
          </Text>
        }
        renderItem={({ item }) => (
          <View className="min-h-[72px] grow p-1">
            <Choice
              testID={`pick-${item.id}`}
              label={item.name}
              lines={3}
              disabled={takenIds.includes(item.id)}
              className="grow"
              onPress={() => onPick(item.id)}
            >
              {item.team ? (
                <Text kind="caption" tone="muted" tight numberOfLines={1} className="text-center">
                  {item.team}
                </Text>
              ) : null}
            </Choice>
          </View>
        )}
      />
    </Sheet>
  );
}
