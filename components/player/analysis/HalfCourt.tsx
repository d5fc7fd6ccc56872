import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { boxPath, Court } from '@/components/court/Court';
import { Spots } from '@/components/court/Markers';
import { projectCourt } from '@/components/court/projection';
import { useColors } from '@/components/ui/theme';
import type { Half } from '@/services/analysis/zones';
import { type Box, COURT } from '@/services/rules/court';
import type { Format, Spot } from '@/services/rules/model';

interface Props {
  half: Half;
  format: Format;
  size: number;
  /** Points shown beyond the net and the back line. */
  edge: number;
  areas?: readonly { box: Box; fill: string }[];
  crosses?: readonly Spot[];
}

/** One half in a square, seen from behind the player. */
export function HalfCourt({ half, format, size, edge, areas = [], crosses = [] }: Props): ReactElement {
  const colors = useColors();
  const focus = {
    spot: { x: 0.5, y: half === 'attack' ? 0.75 : 0.25 },
    metres: ((COURT.length / 2) * size) / (size - 2 * edge),
  };
  const projection = projectCourt({ width: size, height: size, nearSide: 'A', sideways: false, focus });
  return (
    <Court
      plain
      // Without its focus the court is drawn with fine lines, not a magnifier's.
      projection={{ ...projection, focus: undefined }}
      format={format}
      ground={areas.map(({ box, fill }, at) => (
        <Path key={at} d={boxPath(projection, box)} fill={fill} stroke={colors.courtLine} strokeWidth={0.5} />
      ))}
      marks={<Spots shape="cross" color={colors.lost} radius={3} projection={projection} spots={crosses} />}
    />
  );
}
