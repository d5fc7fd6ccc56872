import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { boxPath, Court } from '@/components/court/Court';
import { CourtTag } from '@/components/court/CourtTag';
import { percent, rateWithCount, wonOf, zoneName } from '@/components/shared/wording';
import { Pill } from '@/components/ui/Pill';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { COLORS, HEAT_STEPS } from '@/constants/tokens';
import { useText } from '@/hooks/useText';
import { rateOf } from '@/services/analysis/views';
import {
  type Half,
  HALVES,
  heatCounts,
  type Zone,
  zoneBox,
  ZONES,
  type Zones,
} from '@/services/analysis/zones';
import { COURT } from '@/services/rules/court';
import { courtAspect, projectCourt } from '@/services/rules/projection';
import { type SpotGroups, ZoneSpots } from './ZoneSpots';

interface Props {
  zones: Zones;
  width: number;
  /** Drawn in place of the heatmaps. */
  spots?: SpotGroups;
  /** Without it the court is a small, still picture for comparing. */
  onZone?: (half: Half, zone: Zone) => void;
  onNet?: () => void;
}

const COMPACT_MARGIN = 0.05;

/** Both heatmaps on one court, with the player at the bottom. */
export function ZoneCourt({ zones, width, spots, onZone, onNet }: Props): ReactElement {
  const { t } = useText();
  const margin = onZone ? COURT.margin : COMPACT_MARGIN;
  const projection = projectCourt({
    width,
    height: width * courtAspect(margin),
    nearSide: 'A',
    sideways: false,
    margin,
  });
  const cells = HALVES.flatMap((half) => {
    const counts = heatCounts(zones, half);
    const steps = HEAT_STEPS[half];
    const most = Math.max(1, ...counts);
    return ZONES.map((zone) => {
      const step = steps[spots ? 0 : Math.ceil((counts[zone] / most) * (steps.length - 1))];
      return {
        key: `${half}-zone-${zone}`,
        half,
        zone,
        count: counts[zone],
        box: zoneBox(zones.format, half, zone),
        ...step,
      };
    });
  });
  return (
    <Court
      plain
      projection={projection}
      format={zones.format}
      ground={cells.map(({ key, box, fill }) => (
        <Path key={key} d={boxPath(projection, box)} fill={fill} stroke={COLORS.field} strokeWidth={0.5} />
      ))}
      marks={spots && <ZoneSpots projection={projection} format={zones.format} groups={spots} />}
    >
      {cells.map(({ key, half, zone, count, box, text }) => {
        const tally = zones.attack[zone];
        const name = `${t(`zones.${half}`)}, ${zoneName(t, zone)}: ${half === 'attack' ? rateWithCount(tally) : count}`;
        const cell = {
          'aria-label': name,
          className: 'absolute items-center justify-center',
          style: projection.frameOf(box),
        };
        const ink = {
          tone: 'given',
          tight: true,
          style: { color: text },
          className: 'text-center',
        } as const;
        const figures = !spots && (
          <>
            <Text
              {...ink}
              kind={onZone ? (half === 'attack' ? 'tag' : 'row') : half === 'attack' ? 'fine' : 'tag'}
            >
              {half === 'attack' ? `${wonOf(tally)} ` : count}
            </Text>
            {half === 'attack' && rateOf(tally) !== null && (
              <Text {...ink} kind={onZone ? 'secondary' : 'fine'}>
                {percent(rateOf(tally))}
              </Text>
            )}
          </>
        );
        return onZone ? (
          <Tappable key={key} testID={key} {...cell} onPress={() => onZone(half, zone)}>
            {figures}
          </Tappable>
        ) : (
          <View key={key} accessible role="img" {...cell}>
            {figures}
          </View>
        );
      })}
      {onNet && (
        <CourtTag projection={projection} spot={{ x: 0.5, y: 0.5 }} width={width}>
          <Tappable testID="net-errors" className="min-h-11 justify-center" onPress={onNet}>
            <Pill look="grey" label={t('zones.netErrors', { count: zones.netErrors.length })} />
          </Tappable>
        </CourtTag>
      )}
    </Court>
  );
}

/** Says what a half's colours count. */
export function HeatLegend({
  zones,
  half,
  label,
}: {
  zones: Zones;
  half: Half;
  label: string;
}): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Text kind="caption" tone="soft" className="min-w-[140px] flex-1">
        {label}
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
