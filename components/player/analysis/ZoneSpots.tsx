import type { ReactElement } from 'react';
import { G } from 'react-native-svg';
import { Legend } from '@/components/charts/Legend';
import type { MarkStyle } from '@/components/charts/Marks';
import { Spots } from '@/components/court/Markers';
import type { Projection } from '@/components/court/projection';
import { useColors } from '@/components/ui/theme';
import { useText } from '@/hooks/useText';
import type { RallyView } from '@/services/analysis/views';
import { drawnSpot, type Half } from '@/services/analysis/zones';
import type { Format } from '@/services/rules/model';

const KINDS = ['winners', 'outs', 'conceded'] as const;
const CROWDED = 400;

export type SpotGroups = Partial<Record<(typeof KINDS)[number], readonly RallyView[]>>;

export const spotGroups = (half: Half, views: readonly RallyView[]): SpotGroups =>
  half === 'attack'
    ? { winners: views.filter(({ error }) => !error), outs: views.filter(({ error }) => error) }
    : { conceded: views };

function useMarks(): Record<keyof SpotGroups, MarkStyle> {
  const { won, lost, ink } = useColors();
  return {
    winners: { shape: 'circle', color: won },
    outs: { shape: 'cross', color: ink },
    conceded: { shape: 'triangle', color: lost },
  };
}

interface Props {
  projection: Projection;
  format: Format;
  groups: SpotGroups;
}

export function ZoneSpots({ projection, format, groups }: Props): ReactElement {
  const marks = useMarks();
  const total = KINDS.reduce((sum, kind) => sum + (groups[kind]?.length ?? 0), 0);
  return (
    <G testID="spots">
      {KINDS.map((kind) => (
        <Spots
          key={kind}
          {...marks[kind]}
          projection={projection}
          radius={total > CROWDED ? 2 : 3}
          spots={(groups[kind] ?? []).map((view) =>
            drawnSpot(format, kind === 'conceded' ? 'defence' : 'attack', view),
          )}
        />
      ))}
    </G>
  );
}

export function SpotLegend({ groups }: { groups: SpotGroups }): ReactElement {
  const { t } = useText();
  const marks = useMarks();
  return (
    <Legend
      items={KINDS.flatMap((kind) =>
        groups[kind] ? [{ ...marks[kind], label: `${t(`zones.${kind}`)} ${groups[kind].length}` }] : [],
      )}
    />
  );
}
