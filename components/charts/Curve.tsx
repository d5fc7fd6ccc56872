import { line } from 'd3-shape';
import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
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

interface Props {
  own: Series;
  other: Series;
  /** Prints above the other line where the two are equal. */
  first: boolean;
  plot: Plot;
}

/** One line of a graph, with its dots and printed values. */
export function Curve({ own, other, first, plot }: Props): ReactElement {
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
