import { line } from 'd3-shape';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { Point } from '@/components/court/projection';
import { useColors } from '@/components/ui/theme';
import { ChartLabel } from './ChartLabel';
import { DASHES, type LegendItem } from './Legend';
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

// The width of a printed digit, and the height of a printed value.
const DIGIT = 6;
const VALUE_HEIGHT = 10;

const pointsOf = ({ values }: Series, plot: Plot): (Point & { position: number; value: number })[] =>
  values.flatMap((value, position) =>
    value === null ? [] : [{ position, value, x: plot.x(position), y: plot.y(value) }],
  );

/** One line of a graph, with its dots. */
export function Curve({ series, plot }: { series: Series; plot: Plot }): ReactElement {
  const { shape, color } = series;
  const path = line<number | null>()
    .defined((value) => value !== null)
    .x((_, position) => plot.x(position))
    .y((value) => plot.y(value ?? 0))(series.values);
  const dots = (kind: 'solid' | 'hollow'): Point[] =>
    pointsOf(series, plot).filter(({ position }) => series.dotAt(position) === kind);
  return (
    <>
      {series.line && (
        <Path
          d={path ?? ''}
          fill="none"
          stroke={color}
          strokeWidth={2}
          strokeLinejoin="round"
          strokeDasharray={series.line === 'dashed' ? DASHES : undefined}
        />
      )}
      <Marks shape={shape} color={color} points={dots('solid')} radius={4} />
      <Marks shape={shape} color={color} points={dots('hollow')} radius={4} hollow />
    </>
  );
}

/** The printed values of two lines, each on a patch so that no line runs through it. */
export function CurveValues({ pair, plot }: { pair: readonly [Series, Series]; plot: Plot }): ReactElement {
  const { surface } = useColors();
  const labels = pair.flatMap((own, at) =>
    pointsOf(own, plot).flatMap(({ position, value, x, y }) => {
      const text = own.textAt(position);
      // The higher line prints above its dot and the lower one below, so they never collide.
      const rival = pair[1 - at].values[position] ?? -1;
      const isAbove = value > rival || (value === rival && at === 0);
      return text === null
        ? []
        : [{ key: `${at}-${position}`, text, color: own.color, x, y: isAbove ? y - 8 : y + 15 }];
    }),
  );
  const patches = labels.map(({ text, x, y }) => {
    const width = text.length * DIGIT;
    return `M${x - width / 2} ${y + 1}h${width}v${-VALUE_HEIGHT}h${-width}z`;
  });
  return (
    <>
      <Path d={patches.join('')} fill={surface} />
      {labels.map(({ key, text, ...label }) => (
        <ChartLabel key={key} {...label} bold>
          {text}
        </ChartLabel>
      ))}
    </>
  );
}
