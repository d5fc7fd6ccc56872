import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { Point } from '@/components/court/projection';
import { useColors } from '@/components/ui/theme';
import { marksPath, outline, type Shape } from './shapes';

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
  const { surface } = useColors();
  if (points.length === 0) return null;
  // A dot as the round end of a very short line is far quicker to parse and draw than two arcs.
  if (shape === 'circle' && !hollow)
    return (
      <Path
        d={marksPath('h.1', points)}
        fill="none"
        stroke={color}
        strokeWidth={2 * radius}
        strokeLinecap="round"
      />
    );
  const isStroked = hollow || shape === 'cross';
  return (
    <Path
      d={marksPath(outline(shape, radius), points)}
      fill={shape === 'cross' ? 'none' : hollow ? surface : color}
      stroke={isStroked ? color : undefined}
      strokeWidth={1.5}
    />
  );
}
