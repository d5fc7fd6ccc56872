import type { ReactElement } from 'react';
import type { BarColumn, BarRow } from '@/components/charts/BarCard';
import type { OpenFigure } from '@/components/charts/FigureSheet';
import { useCardWidth } from '@/components/layout/Page';
import { useNameOf } from '@/components/shared/names';
import { SideBadge } from '@/components/shared/SideBadge';
import { sideNames } from '@/components/shared/wording';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { View } from '@/components/ui/View';
import { TEXT_KINDS } from '@/constants/type';
import { useText } from '@/hooks/useText';
import type { Cell } from '@/services/analysis/cells';
import { figureOf } from '@/services/analysis/figures';
import type { MatchAnalysis } from '@/services/analysis/match';
import { type Match, SIDES } from '@/services/rules/model';
import { playersOn, sideOf, slotName } from '@/services/rules/sides';
import { useShortNames } from '../scoring/short-names';

// The parts of a bar table that has a column for each side.

const COLUMN_SHARE = 0.35;
/** The badge and the gaps. */
const BESIDE_NAME = 38;

export interface FigureProps {
  match: Match;
  analysis: MatchAnalysis;
  onOpen: OpenFigure;
}

/** Given `onPlayer`, each name in the headings is a link. */
export function useSideColumns(match: Match, onPlayer?: (playerId: string) => void): BarColumn[] {
  const { t } = useText();
  const nameOf = useNameOf();
  const colors = useColors();
  const shortNameOf = useShortNames(match, useCardWidth() * COLUMN_SHARE - BESIDE_NAME, TEXT_KINDS.tag[0]);
  function nameLine(playerId: string): ReactElement {
    const name = (
      <Text
        key={playerId}
        kind="tag"
        tone={sideOf(match, playerId)}
        tight
        numberOfLines={1}
        className={onPlayer && 'underline'}
      >
        {shortNameOf(playerId)}
      </Text>
    );
    if (!onPlayer) return name;
    return (
      <Tappable
        key={playerId}
        testID={`analyse-${slotName(match, playerId)}`}
        aria-label={t('graph.analysePlayer', { name: nameOf(playerId) })}
        className="min-h-11 justify-center"
        onPress={() => onPlayer(playerId)}
      >
        {name}
      </Tappable>
    );
  }
  return SIDES.map((side) => ({
    label: sideNames(match, side, nameOf),
    color: colors.side[side].solid,
    heading: (
      <View className="flex-row items-center gap-1">
        <SideBadge side={side} />
        <View className="flex-1">{playersOn(match, side).map(nameLine)}</View>
      </View>
    ),
  }));
}

export const sideRow = ({ sides }: MatchAnalysis, key: string, label: string, cell: Cell): BarRow => ({
  key,
  label,
  bars: SIDES.map((side) => figureOf(sides[side], cell)),
});
