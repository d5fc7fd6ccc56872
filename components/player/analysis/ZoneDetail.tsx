import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { boxPath, Court } from '@/components/court/Court';
import { projectCourt } from '@/components/court/projection';
import { rateWithCount, zoneName } from '@/components/shared/wording';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { COLORS } from '@/constants/tokens';
import { useText } from '@/hooks/useText';
import { type Half, shotCounts, type Zone, zoneBox, type Zones } from '@/services/analysis/zones';
import { SpotLegend, type SpotGroups, ZoneSpots } from './ZoneSpots';

const SIZE = 150;
const METRES = 4.4;

export const ralliesIn = (zones: Zones, half: Half, zone: Zone): Zones['netErrors'] =>
  half === 'attack' ? [...zones.attack[zone].won, ...zones.attack[zone].lost] : zones.defence[zone];

/** A zone's spots and counts by shot, above the list of its rallies. */
export function ZoneDetail({ zones, half, zone }: { zones: Zones; half: Half; zone: Zone }): ReactElement {
  const { t } = useText();
  const tally = zones.attack[zone];
  const groups: SpotGroups =
    half === 'attack' ? { winners: tally.won, outs: tally.lost } : { conceded: zones.defence[zone] };
  const box = zoneBox(zones.format, half, zone);
  const spot = { x: (box.minX + box.maxX) / 2, y: (box.minY + box.maxY) / 2 };
  const projection = projectCourt({
    width: SIZE,
    height: SIZE,
    nearSide: 'A',
    sideways: false,
    focus: { spot, metres: METRES },
  });
  return (
    <View testID="zone-detail" className="gap-2 pb-3">
      <View className="flex-row gap-3">
        <View className="self-start overflow-hidden rounded-xl border border-line bg-page">
          <Court
            label={zoneName(t, zone)}
            projection={projection}
            format={zones.format}
            ground={<Path d={boxPath(projection, box)} fill={COLORS.amber[100]} />}
            marks={<ZoneSpots projection={projection} format={zones.format} groups={groups} />}
          />
        </View>
        <View className="flex-1">
          {half === 'attack' && <Text kind="row">{rateWithCount(tally)}</Text>}
          {shotCounts(ralliesIn(zones, half, zone)).map(({ shot, count }) => (
            <Text key={shot} kind="secondary">
              {`${t(`shot.${shot}`)} ${half === 'attack' ? `${tally.won.filter(({ rally }) => rally.shotType === shot).length}/` : ''}${count}`}
            </Text>
          ))}
        </View>
      </View>
      <SpotLegend groups={groups} />
    </View>
  );
}
