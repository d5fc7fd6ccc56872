import { memo, type ReactElement } from 'react';
import Svg, { Line } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import { type SheetColumn, SPANS } from '@/services/export/sheet';
import type { Ending } from '@/services/rules/model';

export const SQUARE = 26;

function Diagonal(): ReactElement {
  return (
    <Svg width="100%" height="100%">
      <Line x1="0" y1="100%" x2="100%" y2="0" stroke={useColors().ink} strokeWidth={1.5} />
    </Svg>
  );
}

function WrittenEnding({ kind, side }: Ending): ReactElement {
  const { t } = useText();
  return (
    <View
      className={`h-1/2 justify-center px-0.5 ${side === 'A' ? '' : 'self-end'}`}
      style={{ width: SPANS.ending * SQUARE }}
    >
      <Text kind="tag" tight whole className="max-w-full self-start bg-surface px-1">
        {t(`scoreSheet.${kind}`)}
      </Text>
    </View>
  );
}

export const SheetMark = memo(function SheetMark({
  column,
  isSelected,
}: {
  column: SheetColumn;
  isSelected: boolean;
}): ReactElement {
  const size = { width: SPANS[column.kind] * SQUARE };
  switch (column.kind) {
    case 'points':
      return (
        <View
          className={`relative ${column.intervalFollows ? 'border-r-2 border-ink' : 'border-r border-line'} ${isSelected ? 'bg-accent' : ''}`}
          style={size}
        >
          {column.points.map(
            (points, row) =>
              points !== null && (
                <View
                  key={row}
                  className="absolute inset-x-0 items-center justify-center"
                  style={{ top: row * SQUARE, height: SQUARE }}
                >
                  <Text kind="tag" tone={isSelected ? 'onSolid' : 'ink'} tight numberOfLines={1}>
                    {points}
                  </Text>
                </View>
              ),
          )}
        </View>
      );
    case 'gap':
      return (
        <View className="items-center justify-around border-r border-line" style={size}>
          <Text kind="tag" tone="muted" tight>
            …
          </Text>
          <Text kind="tag" tone="muted" tight>
            …
          </Text>
        </View>
      );
    case 'extraPoints':
      return (
        <View className="border-r border-line" style={size}>
          <Diagonal />
        </View>
      );
    case 'result':
      return (
        <View className="items-center justify-center" style={size}>
          <View className="h-12 w-12 items-center justify-center rounded-full border-2 border-ink bg-surface">
            <Text kind="tag" tight>
              {column.score.scoreA}
            </Text>
            <View className="h-px w-6 bg-ink" />
            <Text kind="tag" tight>
              {column.score.scoreB}
            </Text>
          </View>
        </View>
      );
    case 'ending':
      return <WrittenEnding {...column.ending} />;
  }
});
