import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { Marks, type MarkStyle } from './Marks';

export interface LegendItem extends MarkStyle {
  label: string;
  line?: 'solid' | 'dashed';
}

export const DASHES = '5 3';

export function Legend({ items }: { items: readonly LegendItem[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      {items.map(({ label, line, ...mark }) => {
        const width = line ? 30 : 12;
        return (
          <View key={`${mark.shape}${label}`} className="max-w-full flex-row items-center gap-1.5">
            <Svg aria-hidden width={width} height={12} style={{ flexShrink: 0 }}>
              {line && (
                <Path
                  d="M0 6h30"
                  stroke={mark.color}
                  strokeWidth={2}
                  strokeDasharray={line === 'dashed' ? DASHES : undefined}
                />
              )}
              <Marks {...mark} points={[{ x: width / 2, y: 6 }]} radius={4} />
            </Svg>
            <Text kind="caption" tone="soft" className="shrink">
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
