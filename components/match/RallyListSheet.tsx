import { type ReactElement, useDeferredValue } from 'react';
import { CardList } from '@/components/layout/CardList';
import { joined, matchTitle, type NameOf } from '@/components/shared/wording';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import { inListOrder, type RallyView } from '@/services/analysis/views';
import { sideOf } from '@/services/rules/sides';
import { RallyRow } from './RallyRow';

interface Props {
  title: string;
  rallies: readonly RallyView[];
  nameOf: NameOf;
  /** Whom "Won" and "Lost" speak of. By default, each rally's hitter. */
  playerId?: string;
  header?: ReactElement;
  onOpen: (view: RallyView) => void;
  onDismiss: () => void;
}

/** The rallies behind a figure. */
export function RallyListSheet({
  title,
  rallies,
  nameOf,
  playerId,
  header,
  onOpen,
  onDismiss,
}: Props): ReactElement {
  const { t, day } = useText();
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
              nameOf={nameOf}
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
