import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { othersRate, rateWithCount, wonOf } from '@/components/charts/wording';
import { boxPath, Court } from '@/components/court/Court';
import { projectCourt } from '@/components/court/projection';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import type { RallyView } from '@/services/analysis/views';
import type { ZoneFigures } from '@/services/analysis/zone-figures';
import { type Half, type Zone, zoneBox } from '@/services/analysis/zones';
import { SHOT_TYPES } from '@/services/rules/model';
import { zoneName, zoneRate } from './wording';
import { spotGroups, SpotLegend, ZoneSpots } from './ZoneSpots';

const SIZE = 150;
const METRES = 4.4;

interface Props {
  zones: ZoneFigures;
  half: Half;
  zone: Zone;
  rallies: readonly RallyView[];
}

/** A zone's spots and counts by shot, above the list of its rallies. */
export function ZoneDetail({ zones, half, zone, rallies }: Props): ReactElement {
  const { t } = useText();
  const colors = useColors();
  const figure = zones[half][zone];
  const groups = spotGroups(half, rallies);
  const box = zoneBox(zones.format, half, zone);
  const focus = { spot: { x: (box.minX + box.maxX) / 2, y: (box.minY + box.maxY) / 2 }, metres: METRES };
  const projection = projectCourt({ width: SIZE, height: SIZE, nearSide: 'A', sideways: false, focus });
  const shots = [...SHOT_TYPES, null]
    .map((shot) => {
      const ended = rallies.filter(({ rally }) => rally.shotType === shot);
      return { shot, count: ended.filter(({ error }) => !error).length, of: ended.length };
    })
    .filter(({ of }) => of > 0)
    .sort((a, b) => b.of - a.of);
  return (
    <View testID="zone-detail" className="gap-2 pb-3">
      <View className="flex-row gap-3">
        <View className="self-start overflow-hidden rounded-xl border border-line bg-page">
          <Court
            label={zoneName(t, half, zone, zones.hands)}
            projection={projection}
            format={zones.format}
            ground={<Path d={boxPath(projection, box)} fill={colors.courtTarget} />}
            marks={<ZoneSpots projection={projection} format={zones.format} groups={groups} />}
          />
        </View>
        <View className="flex-1">
          <Text kind="row">{half === 'attack' ? zoneRate(figure) : rateWithCount(figure)}</Text>
          <Text kind="caption" tone="soft" className="pb-1">
            {othersRate(t, figure)}
          </Text>
          {shots.map(({ shot, ...ended }) => (
            <Text key={shot} kind="secondary">
              {`${t(`shot.${shot ?? 'skipped'}`)} ${half === 'attack' ? wonOf(ended) : ended.of}`}
            </Text>
          ))}
        </View>
      </View>
      <SpotLegend groups={groups} />
    </View>
  );
}
