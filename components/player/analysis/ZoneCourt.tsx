import { type ReactElement, useMemo } from 'react';
import { G, Path } from 'react-native-svg';
import { boxPath, Court } from '@/components/court/Court';
import { CourtTag } from '@/components/court/CourtTag';
import { courtAspect, projectCourt } from '@/components/court/projection';
import { percent, rateWithCount, wonOf, zoneName } from '@/components/shared/wording';
import { Pill } from '@/components/ui/Pill';
import { Tappable } from '@/components/ui/Tappable';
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
import { ZoneCell } from './ZoneCell';
import { AllSpots } from './ZoneSpots';

interface Props {
  zones: Zones;
  width: number;
  /** Shown in place of the heatmaps. Hidden, they are kept ready, since thousands take frames to place. */
  spots?: { of: Zones; isShown: boolean };
  /** Without it the court is a small, still picture for comparing. */
  onZone?: (half: Half, zone: Zone) => void;
  onNet?: () => void;
}

const COMPACT_MARGIN = 0.05;

function figuresOf(zones: Zones, half: Half, zone: Zone): { said: string; count: string; rate?: string } {
  if (half === 'defence') {
    const count = String(zones.defence[zone].length);
    return { said: count, count };
  }
  const tally = zones.attack[zone];
  const rate = rateOf(tally);
  return {
    said: rateWithCount(tally),
    count: `${wonOf(tally)} `,
    rate: rate === null ? undefined : percent(rate),
  };
}

/** Both heatmaps on one court, with the player at the bottom. */
export function ZoneCourt({ zones, width, spots, onZone, onNet }: Props): ReactElement {
  const { t } = useText();
  const margin = onZone ? COURT.margin : COMPACT_MARGIN;
  const projection = useMemo(
    () =>
      projectCourt({ width, height: width * courtAspect(margin), nearSide: 'A', sideways: false, margin }),
    [width, margin],
  );
  const cells = HALVES.flatMap((half) => {
    const counts = heatCounts(zones, half);
    const steps = HEAT_STEPS[half];
    const most = Math.max(1, ...counts);
    return ZONES.map((zone) => ({
      half,
      zone,
      box: zoneBox(zones.format, half, zone),
      step: steps[spots?.isShown ? 0 : Math.ceil((counts[zone] / most) * (steps.length - 1))],
    }));
  });
  // One path for each colour, not for each zone.
  const paths = new Map<string, string>();
  for (const { box, step } of cells)
    paths.set(step.fill, (paths.get(step.fill) ?? '') + boxPath(projection, box));
  return (
    <Court
      plain
      projection={projection}
      format={zones.format}
      ground={[...paths].map(([fill, path]) => (
        <Path key={fill} d={path} fill={fill} stroke={COLORS.field} strokeWidth={0.5} />
      ))}
      marks={
        spots && (
          <G testID="spots" display={spots.isShown ? undefined : 'none'}>
            <AllSpots projection={projection} zones={spots.of} />
          </G>
        )
      }
    >
      {cells.map(({ half, zone, box, step }) => {
        const { said, ...figures } = figuresOf(zones, half, zone);
        return (
          <ZoneCell
            key={`${half}${zone}`}
            half={half}
            zone={zone}
            label={`${t(`zones.${half}`)}, ${zoneName(t, zone)}: ${said}`}
            ink={step.text}
            onZone={onZone}
            {...projection.frameOf(box)}
            {...(!spots?.isShown && figures)}
          />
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
