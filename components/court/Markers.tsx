import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { Marks, type MarkStyle } from '@/components/charts/Marks';
import { outline, SIDE_SHAPES } from '@/components/charts/shapes';
import { useColors } from '@/components/ui/theme';
import { serviceBox } from '@/services/rules/court';
import type { Format, PlayState, Side, Spot } from '@/services/rules/model';
import { bySide } from '@/services/rules/sides';
import { boxPath } from './Court';
import type { Point, Projection } from './projection';

const EDGE = 4;

/** A spot tapped far out on a large screen stays in view on a small court. */
function pointInView(projection: Projection, spot: Spot): Point {
  const { x, y } = projection.pointOf(spot);
  return {
    x: Math.min(projection.width - EDGE, Math.max(EDGE, x)),
    y: Math.min(projection.height - EDGE, Math.max(EDGE, y)),
  };
}

export function useSideMarks(): Record<Side, MarkStyle> {
  const colors = useColors();
  return bySide((side) => ({ shape: SIDE_SHAPES[side], color: colors.side[side].solid }));
}

interface SpotsProps extends MarkStyle {
  projection: Projection;
  spots: readonly Spot[];
  radius: number;
}

export function Spots({ projection, spots, ...mark }: SpotsProps): ReactElement {
  return <Marks {...mark} points={spots.map((spot) => pointInView(projection, spot))} />;
}

/** The spot being entered or looked at. */
export function LandingMarker({
  projection,
  spot,
  radius = 10,
  testID,
}: {
  projection: Projection;
  spot: Spot;
  radius?: number;
  testID?: string;
}): ReactElement {
  const { x, y } = pointInView(projection, spot);
  const { danger } = useColors();
  const rings = [radius, 1.5].map((ring) => `M${x} ${y}${outline('circle', ring)}`).join('');
  return <Path testID={testID} d={rings} fill="none" stroke={danger} strokeWidth={2.5} />;
}

export function TargetServiceBox({
  projection,
  format,
  state,
}: {
  projection: Projection;
  format: Format;
  state: PlayState;
}): ReactElement {
  const { courtTarget } = useColors();
  const box = serviceBox(format, state.servingSide, state.serviceCourt);
  return <Path testID="service-box" d={boxPath(projection, box)} fill={courtTarget} />;
}
