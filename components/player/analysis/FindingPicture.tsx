import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useColors } from '@/components/ui/theme';
import type { Finding } from '@/services/analysis/findings';
import type { ErrorKind } from '@/services/analysis/views';
import { rowBox, zoneBox } from '@/services/analysis/zones';
import type { ShotType, Spot } from '@/services/rules/model';
import { HalfCourt } from './HalfCourt';

const SIDE = 72;
const FLOOR = 60;

/** A shot seen from the side, hit from the left: its curve, and where on the floor it ends. */
const FLIGHTS: Record<ShotType, [curve: string, end: number]> = {
  serve: ['M22 50Q36 26', 50],
  clear: ['M7 34C40 0 66 -8', 67],
  smash: ['M9 18L', 60],
  drop: ['M7 28Q38 26', 45],
  drive: ['M14 42Q50 32', 63],
  net: ['M28 48Q38 26', 42],
  push: ['M28 35L', 60],
  lob: ['M27 54C42 2 64 2', 66],
  other: ['M16 48Q38 20', 56],
};

const across = (y: number): Spot[] => [0.25, 0.5, 0.75].map((x) => ({ x, y }));

const MISSES: Record<ErrorKind, Spot[]> = {
  net: across(0.5),
  long: across(1.045),
  serve: across(0.58),
  wide: [-0.08, 1.08].flatMap((x) => [0.68, 0.85].map((y) => ({ x, y }))),
};

export function FindingPicture({ finding, size }: { finding: Finding; size: number }): ReactElement {
  const colors = useColors();
  const { topic, format } = finding;
  const fill = finding.isStrength ? colors.won : colors.lost;
  const court = { format, size, edge: size / 8 };
  switch (topic.kind) {
    case 'zone':
      return (
        <HalfCourt
          {...court}
          half={topic.half}
          areas={[{ box: zoneBox(format, topic.half, topic.zone), fill }]}
        />
      );
    case 'from':
      return <HalfCourt {...court} half="defence" areas={[{ box: rowBox(format, topic.row), fill }]} />;
    case 'error':
      return <HalfCourt {...court} half="attack" crosses={MISSES[topic.error]} />;
    case 'shot': {
      const [curve, end] = FLIGHTS[topic.shot];
      return (
        <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${SIDE} ${SIDE}`} style={{ flexShrink: 0 }}>
          <Path
            d={`M2 ${FLOOR}H70M36 ${FLOOR}V44`}
            stroke={colors.field}
            strokeWidth={2}
            strokeLinecap="round"
          />
          <G transform={topic.family === 'conceded' ? `translate(${SIDE} 0) scale(-1 1)` : undefined}>
            <Path
              d={`${curve} ${end} ${FLOOR}`}
              fill="none"
              stroke={fill}
              strokeWidth={2.5}
              strokeLinecap="round"
            />
            <Circle cx={end} cy={FLOOR} r={4} fill={fill} />
          </G>
        </Svg>
      );
    }
  }
}
