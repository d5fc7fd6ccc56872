import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { Marks, type MarkStyle } from '@/components/charts/Marks';
import { outline, SIDE_SHAPES } from '@/components/charts/shapes';
import { COLORS, SIDE_COLORS } from '@/constants/tokens';
import { serviceBox } from '@/services/rules/court';
import type { Format, PlayState, Side, Spot } from '@/services/rules/model';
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

export const sideMark = (side: Side): MarkStyle => ({ shape: SIDE_SHAPES[side], color: SIDE_COLORS[side] });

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
  testID,
}: {
  projection: Projection;
  spot: Spot;
  testID?: string;
}): ReactElement {
  const { x, y } = pointInView(projection, spot);
  const rings = [10, 1.5].map((radius) => `M${x} ${y}${outline('circle', radius)}`).join('');
  return <Path testID={testID} d={rings} fill="none" stroke={COLORS.danger} strokeWidth={2.5} />;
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
  const box = serviceBox(format, state.servingSide, state.serviceCourt);
  return <Path testID="service-box" d={boxPath(projection, box)} fill={COLORS.amber[100]} />;
}
