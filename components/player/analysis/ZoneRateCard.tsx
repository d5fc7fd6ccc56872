import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { Series } from '@/components/charts/Curve';
import { LineChart } from '@/components/charts/LineChart';
import { Card, EmptyCard } from '@/components/layout/Card';
import { rateWithCount, wonOf, zoneName } from '@/components/shared/wording';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { COLORS, OUTCOME_COLORS } from '@/constants/tokens';
import { useText } from '@/hooks/useText';
import { rateOf, sizeOf, type Tally } from '@/services/analysis/views';
import {
  columnOf,
  isJudged,
  rowOf,
  STRONG_RATE,
  WEAK_RATE,
  ZONES,
  type Zones,
} from '@/services/analysis/zones';

const GUIDES = [WEAK_RATE * 100, STRONG_RATE * 100];

function rateLine(tallies: Tally[]): Pick<Series, 'values' | 'dotAt' | 'textAt'> {
  const values = tallies.map((tally) => (sizeOf(tally) ? rateOf(tally)! * 100 : null));
  return {
    values,
    dotAt: (zone) => (isJudged(tallies[zone]) ? 'solid' : 'hollow'),
    textAt: (zone) => values[zone]?.toFixed(0) ?? null,
  };
}

export function ZoneRateCard({ zones, name }: { zones: Zones; name: string }): ReactElement {
  const { t } = useText();
  const { attack, opponents } = zones;
  if (![...attack, ...opponents].some(sizeOf)) {
    return <EmptyCard title={t('zones.rateTitle')} why={t('zones.noSpots')} />;
  }
  return (
    <Card title={t('zones.rateTitle')} note={t('zones.rateNote')}>
      <LineChart
        testID="zone-rates"
        summary={ZONES.map(
          (zone) =>
            `${zoneName(t, zone)}: ${rateWithCount(attack[zone])}, ${t('zones.opponents')} ${rateWithCount(opponents[zone])}`,
        ).join('. ')}
        series={[
          { ...rateLine(attack), label: name, color: OUTCOME_COLORS.won, shape: 'circle', line: 'solid' },
          {
            ...rateLine(opponents),
            label: t('zones.opponents'),
            color: COLORS.muted,
            shape: 'square',
            line: 'dashed',
          },
        ]}
        xLabel={t('zones.zoneAxis')}
        yLabel={t('zones.rateAxis')}
        xTicks={ZONES.map((zone) => ({
          position: zone,
          lines: [
            t(`zoneColumnShort.${columnOf(zone)}`),
            ...(columnOf(zone) === 'centre' ? [t(`zoneRow.${rowOf(zone)}`)] : []),
          ],
        }))}
        yMax={100}
        yTicks={[0, ...GUIDES, 100]}
        underlay={({ y, left, right }) => (
          <Path
            d={GUIDES.map((guide) => `M${left} ${y(guide)}H${right}`).join('')}
            stroke={COLORS.field}
            strokeDasharray="2 3"
          />
        )}
      />
      <View aria-hidden className="flex-row flex-wrap gap-y-2">
        {ZONES.map((zone) => (
          <View key={zone} className="w-1/3 pr-1">
            <Text kind="caption" tone="soft">
              {zoneName(t, zone)}
            </Text>
            <Text kind="tag" tone="accent">{`● ${wonOf(attack[zone])}`}</Text>
            <Text kind="caption" tone="muted">{`■ ${wonOf(opponents[zone])}`}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
