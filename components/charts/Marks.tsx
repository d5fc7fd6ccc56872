import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { COLORS } from '@/constants/tokens';
import type { Point } from '@/services/rules/projection';
import { marksPath, type Shape } from './shapes';

export interface MarkStyle {
  shape: Shape;
  color: string;
  hollow?: boolean;
}

export function Marks({
  shape,
  color,
  hollow,
  points,
  radius,
}: MarkStyle & { points: readonly Point[]; radius: number }): ReactElement | null {
  if (points.length === 0) return null;
  const isStroked = hollow || shape === 'cross';
  return (
    <Path
      d={marksPath(shape, points, radius)}
      fill={shape === 'cross' ? 'none' : hollow ? COLORS.white : color}
      stroke={isStroked ? color : undefined}
      strokeWidth={1.5}
    />
  );
}
