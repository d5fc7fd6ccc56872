import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import type { ReactElement, ReactNode } from 'react';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';
import { useCardWidth } from '@/components/layout/Page';
import { TouchSurface } from '@/components/ui/TouchSurface';
import { View } from '@/components/ui/View';
import { COLORS, FONTS } from '@/constants/tokens';
import { DASHES, Legend, type LegendItem } from './Legend';
import { Marks } from './Marks';

export interface Series extends LegendItem {
  /** One for each position on the x axis. Null leaves a gap. */
  values: readonly (number | null)[];
  /** The dot at a position; none where this gives null. */
  dotAt: (position: number) => 'solid' | 'hollow' | null;
  /** The text printed beside a dot. */
  textAt: (position: number) => string | null;
}

export interface Plot {
  x: (position: number) => number;
  y: (value: number) => number;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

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

interface LabelProps {
  x: number;
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  color?: string;
  bold?: boolean;
  children: string;
}

export function ChartLabel({
  x,
  y,
  anchor = 'middle',
  color = COLORS.soft,
  bold,
  children,
}: LabelProps): ReactElement {
  return (
    <SvgText
      x={x}
      y={y}
      textAnchor={anchor}
      fill={color}
      fontSize={10}
      fontFamily={bold ? FONTS.bold : FONTS.regular}
    >
      {children}
    </SvgText>
  );
}

function Curve({
  own,
  other,
  first,
  plot,
}: {
  own: Series;
  other: Series;
  first: boolean;
  plot: Plot;
}): ReactElement {
  const points = own.values.flatMap((value, position) =>
    value === null ? [] : [{ position, value, x: plot.x(position), y: plot.y(value) }],
  );
  const path = line<number | null>()
    .defined((value) => value !== null)
    .x((_, position) => plot.x(position))
    .y((value) => plot.y(value ?? 0))(own.values);
  const dots = (kind: 'solid' | 'hollow'): typeof points =>
    points.filter(({ position }) => own.dotAt(position) === kind);
  return (
    <G>
      <Path
        d={path ?? ''}
        fill="none"
        stroke={own.color}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeDasharray={own.line === 'dashed' ? DASHES : undefined}
      />
      <Marks shape={own.shape} color={own.color} points={dots('solid')} radius={4} />
      <Marks shape={own.shape} color={own.color} points={dots('hollow')} radius={4} hollow />
      {points.map(({ position, value, x, y }) => {
        const text = own.textAt(position);
        // The higher line prints above its dot and the lower one below, so they never collide.
        const rival = other.values[position] ?? -1;
        const isAbove = value > rival || (value === rival && first);
        return text === null ? null : (
          <ChartLabel key={position} x={x} y={isAbove ? y - 8 : y + 15} color={own.color} bold>
            {text}
          </ChartLabel>
        );
      })}
    </G>
  );
}

/** Two lines, told apart by dash and dot shape as well as colour. */
export function LineChart(props: Props): ReactElement {
  const { series, summary, selected, onSelect } = props;
  const width = useCardWidth();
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
        stroke={COLORS.line}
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
        <Path d={`M${x(selected)} ${edges.top}V${edges.bottom}`} stroke={COLORS.ink} />
      )}
      <Curve own={series[1]} other={series[0]} first={false} plot={plot} />
      <Curve own={series[0]} other={series[1]} first plot={plot} />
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
