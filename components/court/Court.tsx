import type { ReactElement, ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/components/ui/theme';
import { TouchSurface } from '@/components/ui/TouchSurface';
import { View } from '@/components/ui/View';
import { type Box, playingArea } from '@/services/rules/court';
import type { Tap } from '@/services/rules/judge';
import type { Format } from '@/services/rules/model';
import { CourtInput } from './CourtInput';
import { NET_LINE, PAINTED_LINES } from './lines';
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

function linesPath(projection: Projection, lines: readonly Box[]): string {
  return lines
    .map((line) => {
      const { left, top, width, height } = projection.frameOf(line);
      return `M${left} ${top}l${width} ${height}`;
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
  const colors = useColors();
  const { width, height } = projection;
  const inPlay = boxPath(projection, playingArea(format));
  const weight = Math.max(width, height) > 400 || projection.focus ? 2 : 1;
  const drawing = (
    <View className="relative" style={{ width, height }}>
      <Svg aria-hidden width={width} height={height}>
        <Path d={inPlay} fill={colors.court} />
        {ground}
        {!plain && (
          <Path
            d={linesPath(projection, PAINTED_LINES)}
            fill="none"
            stroke={colors.courtLine}
            strokeWidth={weight * 0.6}
          />
        )}
        <Path d={inPlay} fill="none" stroke={colors.courtEdge} strokeWidth={weight * 1.25} />
        <Path
          d={linesPath(projection, [NET_LINE])}
          stroke={colors.ink}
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
  if (!onTap) {
    return (
      <View accessible role="img" aria-label={label}>
        {drawing}
      </View>
    );
  }
  return projection.focus ? (
    <TouchSurface repeats label={label} onTouch={(point) => onTap(projection.tapAt(point))}>
      {drawing}
    </TouchSurface>
  ) : (
    <CourtInput projection={projection} format={format} label={label} onTap={onTap}>
      {drawing}
    </CourtInput>
  );
}
