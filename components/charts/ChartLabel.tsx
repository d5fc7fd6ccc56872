import type { ReactElement } from 'react';
import { Text as SvgText } from 'react-native-svg';
import { COLORS, FONTS } from '@/constants/tokens';

interface Props {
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
}: Props): ReactElement {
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
