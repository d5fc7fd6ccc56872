import type { ReactElement } from 'react';
import Svg from 'react-native-svg';
import { Marks, type MarkStyle } from '@/components/charts/Marks';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import { type Cell, CELLS, type Source } from '@/services/analysis/cells';
import { type Counted, figureOf, leadersOf, winRateOf } from '@/services/analysis/figures';
import type { Outcome } from '@/services/analysis/views';
import { SHOT_TYPES } from '@/services/rules/model';
import { HITTERS, sourceMark } from './source-marks';

const MOST_SHOTS_NAMED = 3;
const MARK_CENTRE = [{ x: 5, y: 5 }];

/** How a side's points were won, or how they were lost, and by which of its own shots most. */
export function OutcomeColumn({ counted, outcome }: { counted: Counted; outcome: Outcome }): ReactElement {
  const { t } = useText();
  const colors = useColors();
  const countOf = (cell: Cell): number => figureOf(counted, cell).count;
  const { keys: shots, count } = leadersOf(SHOT_TYPES, (shot) => countOf(CELLS.shots[shot][outcome]));
  const names =
    count === 0
      ? [t('interval.noShot')]
      : shots.length > MOST_SHOTS_NAMED
        ? [t('interval.manyTied', { shots: shots.length })]
        : shots.map((shot) => t(`shot.${shot}`));
  const row = (source: Source, mark?: MarkStyle): ReactElement => (
    <View key={source} accessible className="flex-row items-center gap-1">
      <Svg aria-hidden width={10} height={10}>
        {mark && <Marks {...mark} points={MARK_CENTRE} radius={4} />}
      </Svg>
      <Text kind="caption" tone="soft" tight whole numberOfLines={2} className="flex-1">
        {t(`source.${outcome}.${source}`)}
      </Text>
      <Text testID={`interval-${outcome}-${source}`} kind="label" tight>
        {countOf(CELLS.sources[source][outcome])}
      </Text>
    </View>
  );
  return (
    <View className="flex-1 gap-0.5">
      <View accessible className="flex-row items-center gap-1">
        <Text kind="label" tone={outcome} tight whole className="flex-1">
          {t(`points.${outcome}`)}
        </Text>
        <Text testID={`interval-${outcome}`} kind="title" tone={outcome} tight>
          {countOf(CELLS.total[outcome])}
        </Text>
      </View>
      {HITTERS.map((hitter) => row(hitter, sourceMark(colors, hitter, outcome)))}
      {winRateOf(counted, CELLS.sources.unrecorded).of > 0 && row('unrecorded')}
      <View testID={`interval-${outcome}-shot`} accessible className="mt-1 border-t border-line pt-1.5">
        <Text kind="caption" tone="muted" tight whole>
          {t(outcome === 'won' ? 'interval.earnedMost' : 'interval.costMost')}
        </Text>
        <View className="flex-row flex-wrap gap-x-1">
          {names.map((name, at) => (
            <Text key={name} kind="label" tone={count ? 'ink' : 'muted'} tight whole>
              {at < names.length - 1 ? `${name} ·` : name}
            </Text>
          ))}
          {count > 0 && (
            <Text kind="label" tone={outcome} tight whole className="grow text-right">
              {shots.length > 1 ? t('interval.each', { points: count }) : count}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}
