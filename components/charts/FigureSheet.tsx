import type { ReactElement } from 'react';
import { CardList } from '@/components/layout/CardList';
import { RallyRow } from '@/components/match/RallyRow';
import { useNameOf } from '@/components/shared/names';
import { joined, sideNames } from '@/components/shared/wording';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useText } from '@/hooks/useText';
import { sideOfViewer } from '@/services/analysis/counts';
import { type Figure, ralliesBehind } from '@/services/analysis/figures';
import type { RallyView } from '@/services/analysis/views';
import { otherSide } from '@/services/rules/sides';

export interface OpenedFigure {
  title: string;
  figure: Figure;
}

export type OpenFigure = (opened: OpenedFigure) => void;

interface Props extends OpenedFigure {
  /** The rallies that the screen is about, in the order in which to list them. */
  views: readonly RallyView[];
  header?: (rallies: readonly RallyView[]) => ReactElement;
  onOpen: (view: RallyView) => void;
  onDismiss: () => void;
}

/** The rallies behind a figure, each as its viewer saw it. */
export function FigureSheet({ title, figure, views, header, onOpen, onDismiss }: Props): ReactElement {
  const { t, day } = useText();
  const nameOf = useNameOf();
  const rallies = ralliesBehind(views, figure);
  return (
    <Sheet
      kind="list"
      title={joined(title, t('count.rallies', { count: rallies.length }).replace(' ', '\u00A0'))}
      onDismiss={onDismiss}
    >
      <CardList
        inset
        data={rallies}
        ItemSeparatorComponent={null}
        keyExtractor={({ rally }) => rally.id}
        ListHeaderComponent={header?.(rallies)}
        renderItem={({ item, index }) => {
          const { match, rally, gameIndex } = item;
          const side = sideOfViewer(match, figure.viewer);
          return (
            <RallyRow
              testID={`listed-rally-${index}`}
              match={match}
              rally={rally}
              side={side}
              onPress={() => onOpen(item)}
            >
              <Text kind="caption" tone="muted" whole numberOfLines={2}>
                {t('filter.against', { name: sideNames(match, otherSide(side), nameOf) })}
              </Text>
              <Text kind="caption" tone="muted">
                {joined(day(match.date), t('match.game', { index: gameIndex }))}
              </Text>
            </RallyRow>
          );
        }}
      />
    </Sheet>
  );
}
