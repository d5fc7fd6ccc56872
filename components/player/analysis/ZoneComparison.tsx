import type { ReactElement } from 'react';
import { Card } from '@/components/layout/Card';
import { useCardWidth } from '@/components/layout/Page';
import { joined, rateWithCount, signed, zoneName } from '@/components/shared/wording';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import type { PlayerAnalysis } from '@/services/analysis/player';
import { rateChanges, ZONES, type Zones } from '@/services/analysis/zones';
import { ZoneCourt } from './ZoneCourt';

export interface Compared {
  title: string;
  analysis: PlayerAnalysis;
  zones: Zones;
}

const MAX_COURT_WIDTH = 260;
const GAP = 8;

export function ZoneComparison({ first, second }: { first: Compared; second: Compared }): ReactElement {
  const { t } = useText();
  const width = Math.min((useCardWidth() - GAP) / 2, MAX_COURT_WIDTH);
  const changes = rateChanges(first.zones, second.zones);
  const isPair = first.analysis.hasDoubles || second.analysis.hasDoubles;
  return (
    <>
      <Card
        note={`${t('zones.attackLegend')}\n${t(isPair ? 'zones.defenceLegendPair' : 'zones.defenceLegend')}\n${t('compare.shading')}`}
      >
        <View className="flex-row justify-around" style={{ gap: GAP }}>
          {[first, second].map(({ title, analysis, zones }, at) => (
            <View key={at} testID={`compared-${at + 1}`} className="gap-1" style={{ width }}>
              <View className="grow">
                <Text kind="label">{title}</Text>
                <Text kind="caption" tone="soft">
                  {joined(
                    t('count.matches', { count: analysis.records.length }),
                    t('count.rallies', { count: analysis.rallyCount }),
                  )}
                </Text>
              </View>
              <ZoneCourt zones={zones} width={width} />
              <Text kind="caption" tone="soft" className="text-center">
                {t('zones.netErrors', { count: zones.netErrors.length })}
              </Text>
            </View>
          ))}
        </View>
      </Card>
      <Card title={t('compare.change')} note={t('compare.changeNote')}>
        {changes.every((change) => change === null) && (
          <Text kind="secondary" tone="soft">
            {t('compare.nothing')}
          </Text>
        )}
        {ZONES.map((zone) => {
          const change = changes[zone];
          if (change === null) return null;
          const points = Math.round(change * 100);
          return (
            <View key={zone} testID={`change-zone-${zone}`} className="flex-row items-center gap-2">
              <View className="flex-1">
                <Text kind="label">{zoneName(t, zone)}</Text>
                <Text
                  kind="caption"
                  tone="soft"
                >{`${rateWithCount(first.zones.attack[zone])} → ${rateWithCount(second.zones.attack[zone])}`}</Text>
              </View>
              <Pill look={points > 0 ? 'won' : points < 0 ? 'lost' : 'grey'} label={signed(points)} />
            </View>
          );
        })}
      </Card>
    </>
  );
}
