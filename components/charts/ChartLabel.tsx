import type { ReactElement } from 'react';
import { Text as SvgText } from 'react-native-svg';
import { fontFor } from '@/components/ui/fonts';
import { useColors } from '@/components/ui/theme';

interface Props {
  x: number;
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  color?: string;
  bold?: boolean;
  children: string;
}

export function ChartLabel({ x, y, anchor = 'middle', color, bold, children }: Props): ReactElement {
  const { soft } = useColors();
  return (
    <SvgText
      x={x}
      y={y}
      textAnchor={anchor}
      fill={color ?? soft}
      fontSize={10}
      fontFamily={fontFor(children, bold ? 'bold' : 'regular')}
    >
      {children}
    </SvgText>
  );
}
