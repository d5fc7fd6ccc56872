import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { ChartLabel } from '@/components/charts/ChartLabel';
import type { Plot } from '@/components/charts/Curve';
import { DASHES } from '@/components/charts/Legend';
import { Marks } from '@/components/charts/Marks';
import { SIDE_SHAPES } from '@/components/charts/shapes';
import type { Point } from '@/components/court/projection';
import { useColors } from '@/components/ui/theme';
import { useText } from '@/hooks/useText';
import type { Progression, Run } from '@/services/analysis/match';
import { SIDES } from '@/services/rules/model';
import { scoreOf } from '@/services/rules/sides';
import type { Step } from '@/services/rules/steps';

export function RunBands({ plot, runs }: { plot: Plot; runs: readonly Run[] }): ReactElement[] {
  const colors = useColors();
  const { x, top, bottom } = plot;
  return runs.map(({ side, start, length }) => (
    <G key={start}>
      <Rect
        x={x(start)}
        y={top}
        width={x(start + length) - x(start)}
        height={bottom - top}
        fill={colors.side[side].tint}
      />
      <ChartLabel x={x(start + length / 2)} y={bottom + 11} color={colors.side[side].ink} bold>
        {`${side}${length}`}
      </ChartLabel>
    </G>
  ));
}

export function IntervalLine({ plot, at }: { plot: Plot; at: number }): ReactElement {
  const { t } = useText();
  const colors = useColors();
  return (
    <G>
      <Path d={`M${plot.x(at)} ${plot.top - 4}V${plot.bottom}`} stroke={colors.field} strokeDasharray="2 3" />
      <ChartLabel x={plot.x(at) - 10} y={plot.top - 8} anchor="end">
        {t('scoring.interval')}
      </ChartLabel>
    </G>
  );
}

/** Each side's score, with its mark on every rally that it won. A Set score is one straight, dashed stroke. */
export function ScoreLines({ plot, progression }: { plot: Plot; progression: Progression }): ReactElement[] {
  const colors = useColors();
  const { played, steps } = progression;
  const recorded = steps.filter(({ last }) => !last.filled);
  const filled = steps.filter(({ last }) => last.filled);
  return SIDES.map((side) => {
    const color = colors.side[side].solid;
    const pointAt = (at: number): Point => ({ x: plot.x(at), y: plot.y(scoreOf(played.states[at], side)) });
    const strokeOf = ({ rallies, last }: Step): string => {
      const [from, to] = [pointAt(last.seq - rallies.length), pointAt(last.seq)];
      return `M${from.x} ${from.y}L${to.x} ${to.y}`;
    };
    return (
      <G key={side}>
        <Path d={recorded.map(strokeOf).join('')} stroke={color} strokeWidth={2} strokeLinecap="round" />
        {filled.length > 0 && (
          <Path
            testID={`filled-line-${side}`}
            d={filled.map(strokeOf).join('')}
            stroke={color}
            strokeWidth={2}
            strokeDasharray={DASHES}
          />
        )}
        <Marks
          shape={SIDE_SHAPES[side]}
          color={color}
          radius={2.75}
          hollow={side === 'B'}
          points={recorded.filter(({ last }) => last.pointTo === side).map(({ last }) => pointAt(last.seq))}
        />
      </G>
    );
  });
}
