import { memo, type ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { SIDE_CLASSES } from '@/components/ui/theme';
import { View } from '@/components/ui/View';
import type { Side } from '@/services/rules/model';

/** A is a circle and B a square, here and on every court and graph. */
export const SideBadge = memo(function SideBadge({ side }: { side: Side }): ReactElement {
  return (
    <View
      className={`h-[22px] w-[22px] items-center justify-center ${SIDE_CLASSES[side].solid} ${side === 'A' ? 'rounded-full' : 'rounded'}`}
    >
      <Text kind="tag" tone="onSolid" tight>
        {side}
      </Text>
    </View>
  );
});
