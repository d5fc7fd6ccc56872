import type { ReactElement } from 'react';
import { BADGES_LENGTH, BetweenEnds } from '@/components/court/BetweenEnds';
import { Court } from '@/components/court/Court';
import { Spots } from '@/components/court/Markers';
import { courtAspect, projectCourt } from '@/components/court/projection';
import { useCardWidth } from '@/components/layout/Page';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import { CELLS } from '@/services/analysis/cells';
import { figureOf, ralliesBehind } from '@/services/analysis/figures';
import type { MatchAnalysis } from '@/services/analysis/match';
import { OUTCOMES } from '@/services/analysis/views';
import { spotOf } from '@/services/rules/court';
import type { Format, Side } from '@/services/rules/model';
import { otherSide } from '@/services/rules/sides';
import { HITTERS, sourceMark } from './source-marks';

interface Props {
  analysis: MatchAnalysis;
  format: Format;
  /** Drawn at the left. */
  side: Side;
}

const MAX_WIDTH = 300;

export function GameSpots({ format, side, analysis: { views, sides } }: Props): ReactElement {
  const { t } = useText();
  const colors = useColors();
  const width = Math.min(useCardWidth() - BADGES_LENGTH, MAX_WIDTH);
  const projection = projectCourt({ width, height: width / courtAspect(), nearSide: side, sideways: true });
  const nettedBy = (hitter: Side): number => figureOf(sides[hitter], CELLS.shots.all.errors.net).count;
  const marks = HITTERS.flatMap((hitter) =>
    OUTCOMES.map((outcome) => (
      <Spots
        key={hitter + outcome}
        projection={projection}
        spots={ralliesBehind(views, figureOf(sides[side], CELLS.sources[hitter][outcome])).flatMap(
          ({ rally }) => spotOf(rally) ?? [],
        )}
        radius={4}
        {...sourceMark(colors, hitter, outcome)}
      />
    )),
  );
  return (
    <View testID="interval-spots">
      <BetweenEnds projection={projection}>
        <Court label={t('interval.spots')} projection={projection} format={format} marks={marks} />
      </BetweenEnds>
      <Text kind="caption" tone="soft" tight className="text-center">
        {t('interval.netNote', { own: nettedBy(side), opponent: nettedBy(otherSide(side)) })}
      </Text>
    </View>
  );
}
