import { scaleLinear } from 'd3-scale';
import type { ReactElement, ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useCardWidth } from '@/components/layout/Page';
import { useColors } from '@/components/ui/theme';
import { TouchSurface } from '@/components/ui/TouchSurface';
import { View } from '@/components/ui/View';
import { ChartLabel } from './ChartLabel';
import { Curve, CurveValues, type Plot, type Series } from './Curve';
import { Legend } from './Legend';

interface Props {
  /** The graph in words, for screen readers. */
  summary: string;
  series: readonly [Series, Series];
  xLabel: string;
  yLabel: string;
  /** A tick's text may have two lines. */
  xTicks: readonly { position: number; lines: readonly string[] }[];
  yMax: number;
  yTicks?: readonly number[];
  /** Drawn beneath the lines. */
  underlay?: (plot: Plot) => ReactNode;
  selected?: number | null;
  onSelect?: (position: number) => void;
  testID: string;
}

const HEIGHT = 236;
const MARGIN = { top: 34, right: 4, bottom: 56, left: 30 };
const INSET = 14;

/** Two lines, told apart by dash and dot shape as well as colour. */
export function LineChart(props: Props): ReactElement {
  const { series, summary, selected, onSelect } = props;
  const width = useCardWidth();
  const colors = useColors();
  const last = series[0].values.length - 1;
  const edges = {
    left: MARGIN.left,
    right: width - MARGIN.right,
    top: MARGIN.top,
    bottom: HEIGHT - MARGIN.bottom,
  };
  const x = scaleLinear([0, last], [edges.left + INSET, edges.right - INSET]).clamp(true);
  const y = scaleLinear([0, Math.max(1, props.yMax)], [edges.bottom, edges.top]);
  const yTicks = props.yTicks ?? y.ticks(4).filter(Number.isInteger);
  const plot: Plot = { x, y, ...edges };

  const drawing = (
    <Svg aria-hidden width={width} height={HEIGHT}>
      <Path
        d={yTicks.map((tick) => `M${edges.left} ${y(tick)}H${edges.right}`).join('')}
        stroke={colors.line}
      />
      {props.underlay?.(plot)}
      <ChartLabel x={0} y={11} anchor="start">
        {props.yLabel}
      </ChartLabel>
      {yTicks.map((tick) => (
        <ChartLabel key={tick} x={edges.left - 4} y={y(tick) + 4} anchor="end">
          {String(tick)}
        </ChartLabel>
      ))}
      {props.xTicks.flatMap(({ position, lines }) =>
        lines.map((text, row) => (
          <ChartLabel key={`${position}-${row}`} x={x(position)} y={edges.bottom + 26 + row * 13}>
            {text}
          </ChartLabel>
        )),
      )}
      <ChartLabel x={edges.right} y={HEIGHT - 3} anchor="end">
        {props.xLabel}
      </ChartLabel>
      {typeof selected === 'number' && (
        <Path d={`M${x(selected)} ${edges.top}V${edges.bottom}`} stroke={colors.ink} />
      )}
      <Curve series={series[1]} plot={plot} />
      <Curve series={series[0]} plot={plot} />
      <CurveValues pair={series} plot={plot} />
    </Svg>
  );
  return (
    <View className="gap-1">
      <Legend
        items={series.map(({ label, line: style, shape, color }) => ({ label, line: style, shape, color }))}
      />
      {onSelect ? (
        <TouchSurface
          testID={props.testID}
          label={summary}
          repeats
          onTouch={(point) => onSelect(Math.round(x.invert(point.x)))}
        >
          {drawing}
        </TouchSurface>
      ) : (
        <View testID={props.testID} accessible role="img" aria-label={summary}>
          {drawing}
        </View>
      )}
    </View>
  );
}
