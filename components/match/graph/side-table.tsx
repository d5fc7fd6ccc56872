import type { ReactElement } from 'react';
import type { BarColumn, BarRow } from '@/components/charts/BarCard';
import type { OpenFigure } from '@/components/charts/FigureSheet';
import { useNameOf } from '@/components/shared/names';
import { SideBadge } from '@/components/shared/SideBadge';
import { sideNames } from '@/components/shared/wording';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { View } from '@/components/ui/View';
import type { Cell } from '@/services/analysis/cells';
import { figureOf } from '@/services/analysis/figures';
import type { MatchAnalysis } from '@/services/analysis/match';
import { type Match, type Side, SIDES } from '@/services/rules/model';

// The parts of a bar table that has a column for each side.

export interface FigureProps {
  match: Match;
  analysis: MatchAnalysis;
  onOpen: OpenFigure;
}

export function SideHeading({
  side,
  text,
  isLink,
}: {
  side: Side;
  text: string;
  isLink?: boolean;
}): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <SideBadge side={side} />
      <Text
        kind="tag"
        tone={side}
        tight
        whole
        numberOfLines={2}
        className={isLink ? 'shrink underline' : 'shrink'}
      >
        {text}
      </Text>
    </View>
  );
}

export function useSideColumns(match: Match): BarColumn[] {
  const nameOf = useNameOf();
  const colors = useColors();
  return SIDES.map((side) => {
    const label = sideNames(match, side, nameOf);
    return { label, color: colors.side[side].solid, heading: <SideHeading side={side} text={label} /> };
  });
}

export const sideRow = ({ sides }: MatchAnalysis, key: string, label: string, cell: Cell): BarRow => ({
  key,
  label,
  bars: SIDES.map((side) => figureOf(sides[side], cell)),
});
