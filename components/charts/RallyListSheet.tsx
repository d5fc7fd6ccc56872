import { type ReactElement, useDeferredValue } from 'react';
import { CardList } from '@/components/layout/CardList';
import { RallyRow } from '@/components/match/RallyRow';
import { useNameOf } from '@/components/shared/names';
import { joined, matchTitle } from '@/components/shared/wording';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import { inListOrder, type RallyView } from '@/services/analysis/views';
import { sideOf } from '@/services/rules/sides';

interface Props {
  title: string;
  rallies: readonly RallyView[];
  /** Whom "Won" and "Lost" speak of. By default, each rally's hitter. */
  playerId?: string;
  header?: ReactElement;
  onOpen: (view: RallyView) => void;
  onDismiss: () => void;
}

/** The rallies behind a figure. */
export function RallyListSheet({ title, rallies, playerId, header, onOpen, onDismiss }: Props): ReactElement {
  const { t, day } = useText();
  const nameOf = useNameOf();
  // The sheet opens at once, and its rows follow a frame later.
  const isListed = useDeferredValue(true, false);
  return (
    <Sheet
      kind="list"
      title={joined(title, t('count.rallies', { count: rallies.length }))}
      onDismiss={onDismiss}
    >
      {!isListed ? (
        <View className="px-4 py-3">{header}</View>
      ) : (
        <CardList
          inset
          data={inListOrder(rallies)}
          keyExtractor={({ rally }) => rally.id}
          ListHeaderComponent={header}
          renderItem={({ item, index }) => (
            <RallyRow
              testID={`listed-rally-${index}`}
              match={item.match}
              rally={item.rally}
              side={playerId ? sideOf(item.match, playerId) : null}
              onPress={() => onOpen(item)}
            >
              <Text kind="caption" tone="muted">
                {joined(
                  playerId && day(item.match.date),
                  playerId && matchTitle(t, item.match, nameOf),
                  t('match.game', { index: item.gameIndex }),
                )}
              </Text>
            </RallyRow>
          )}
        />
      )}
    </Sheet>
  );
}
