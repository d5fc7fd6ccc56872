import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { boxPath, Court } from '@/components/court/Court';
import { courtAspect, projectCourt } from '@/components/court/projection';
import { useColors } from '@/components/ui/theme';
import { mostIn, type ZoneFigures } from '@/services/analysis/zone-figures';
import { HALVES, zoneBox, ZONES } from '@/services/analysis/zones';
import { type OpenZone, ZoneCell } from './ZoneCell';
import { type SpotGroups, ZoneSpots } from './ZoneSpots';

interface Props {
  zones: ZoneFigures;
  /** From sideline to sideline, with the margins. */
  breadth: number;
  sideways?: boolean;
  /** Shown in place of the heatmaps. */
  spots?: SpotGroups;
  /** Without it the court is a still picture, for comparing. */
  onZone?: OpenZone;
}

// In metres: room for the net's ends, and for most out shots.
const HEAT_MARGIN = 0.25;
const SPOTS_MARGIN = 0.55;
export const ZONE_COURT_ASPECT = courtAspect(HEAT_MARGIN);

/** Both heatmaps on one court, with the player at the bottom, or at the left if it lies sideways. */
export function ZoneCourt({ zones, breadth, sideways = false, spots, onZone }: Props): ReactElement {
  const colors = useColors();
  const length = breadth * ZONE_COURT_ASPECT;
  const projection = projectCourt({
    width: sideways ? length : breadth,
    height: sideways ? breadth : length,
    nearSide: 'A',
    sideways,
    margin: spots ? SPOTS_MARGIN : HEAT_MARGIN,
  });
  const cells = HALVES.flatMap((half) => {
    const steps = colors.heat[half];
    const most = Math.max(1, mostIn(zones, half));
    return ZONES.map((zone) => ({
      half,
      zone,
      box: zoneBox(zones.format, half, zone),
      step: steps[spots ? 0 : Math.ceil((zones[half][zone].count / most) * (steps.length - 1))],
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
        <Path key={fill} d={path} fill={fill} stroke={colors.field} strokeWidth={0.5} />
      ))}
      marks={spots && <ZoneSpots projection={projection} format={zones.format} groups={spots} />}
    >
      {cells.map(({ half, zone, box, step }) => (
        <ZoneCell
          key={`${half}${zone}`}
          zones={zones}
          half={half}
          zone={zone}
          frame={projection.frameOf(box)}
          ink={step.text}
          isBare={Boolean(spots)}
          onZone={onZone}
        />
      ))}
    </Court>
  );
}
