import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { HEAT_STEPS } from '@/constants/tokens';
import { useText } from '@/hooks/useText';
import { type Half, heatCounts, type Zones } from '@/services/analysis/zones';

/** Says what a half's colours count. */
export function HeatLegend({ zones, half }: { zones: Zones; half: Half }): ReactElement {
  const { t } = useText();
  const isPair = half === 'defence' && zones.format === 'doubles';
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Text kind="caption" tone="soft" className="min-w-[140px] flex-1">
        {t(isPair ? 'zones.defenceLegendPair' : `zones.${half}Legend`)}
      </Text>
      <View aria-hidden className="flex-row items-center">
        <Text kind="caption" tone="soft" className="pr-1">
          0
        </Text>
        {HEAT_STEPS[half].map(({ fill }) => (
          <View key={fill} className="h-3 w-3.5 border border-line" style={{ backgroundColor: fill }} />
        ))}
        <Text kind="caption" tone="soft" className="pl-1">
          {Math.max(...heatCounts(zones, half))}
        </Text>
      </View>
    </View>
  );
}
