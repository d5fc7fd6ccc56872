import type { ReactElement, ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { TouchSurface } from '@/components/ui/TouchSurface';
import { View } from '@/components/ui/View';
import { COLORS } from '@/constants/tokens';
import { type Box, LINES, playingArea } from '@/services/rules/court';
import type { Tap } from '@/services/rules/judge';
import type { Format } from '@/services/rules/model';
import type { Projection } from './projection';

interface Props {
  projection: Projection;
  format: Format;
  /** The accessible name. Leave it out when the children speak for the court. */
  label?: string;
  /** SVG drawn beneath the lines. */
  ground?: ReactNode;
  /** SVG drawn over the lines. */
  marks?: ReactNode;
  /** Leaves out the service lines, where zones are drawn instead. */
  plain?: boolean;
  onTap?: (tap: Tap) => void;
  testID?: string;
  /** Views laid over the drawing. */
  children?: ReactNode;
}

type Segment = readonly [x1: number, y1: number, x2: number, y2: number];

const across = (y: number): Segment => [0, y, 1, y];
const along = (x: number, from = 0, to = 1): Segment => [x, from, x, to];

const INNER_LINES: readonly Segment[] = [
  along(LINES.singlesSide),
  along(1 - LINES.singlesSide),
  across(LINES.shortService),
  across(1 - LINES.shortService),
  across(LINES.longService),
  across(1 - LINES.longService),
  along(LINES.centre, LINES.shortService, 1),
  along(LINES.centre, 0, 1 - LINES.shortService),
];
const NET: Segment = [-0.04, LINES.net, 1.04, LINES.net];

function segmentsPath({ pointOf }: Projection, segments: readonly Segment[]): string {
  return segments
    .map(([x1, y1, x2, y2]) => {
      const [from, to] = [pointOf({ x: x1, y: y1 }), pointOf({ x: x2, y: y2 })];
      return `M${from.x} ${from.y}L${to.x} ${to.y}`;
    })
    .join('');
}

export function boxPath(projection: Projection, box: Box): string {
  const { left, top, width, height } = projection.frameOf(box);
  return `M${left} ${top}h${width}v${height}h${-width}z`;
}

/** The one court, to scale, for scoring, review, editing and heatmaps. The area in play is tinted. */
export function Court({
  projection,
  format,
  label,
  ground,
  marks,
  plain,
  onTap,
  testID,
  children,
}: Props): ReactElement {
  const { width, height } = projection;
  const inPlay = boxPath(projection, playingArea(format));
  const weight = Math.max(width, height) > 400 || projection.focus ? 2 : 1;
  const drawing = (
    <View className="relative" style={{ width, height }}>
      <Svg aria-hidden width={width} height={height}>
        <Path d={inPlay} fill={COLORS.teal[50]} />
        {ground}
        {!plain && (
          <Path
            d={boxPath(projection, playingArea('doubles')) + segmentsPath(projection, INNER_LINES)}
            fill="none"
            stroke={COLORS.teal[500]}
            strokeWidth={weight * 0.6}
          />
        )}
        <Path d={inPlay} fill="none" stroke={COLORS.teal[700]} strokeWidth={weight * 1.25} />
        <Path
          d={segmentsPath(projection, [NET])}
          stroke={COLORS.ink}
          strokeWidth={weight * 2}
          strokeLinecap="round"
        />
        {marks}
      </Svg>
      {testID && (
        <View
          testID={testID}
          className="absolute"
          pointerEvents="none"
          style={projection.frameOf(playingArea('doubles'))}
        />
      )}
      {children}
    </View>
  );
  if (label === undefined) return drawing;
  return onTap ? (
    <TouchSurface
      label={label}
      repeats={Boolean(projection.focus)}
      onTouch={(point) => onTap(projection.tapAt(point))}
    >
      {drawing}
    </TouchSurface>
  ) : (
    <View accessible role="img" aria-label={label}>
      {drawing}
    </View>
  );
}
