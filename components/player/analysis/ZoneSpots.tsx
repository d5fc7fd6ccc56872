import { memo, type ReactElement } from 'react';
import { Legend } from '@/components/charts/Legend';
import type { MarkStyle } from '@/components/charts/Marks';
import { Spots } from '@/components/court/Markers';
import type { Projection } from '@/components/court/projection';
import { COLORS, OUTCOME_COLORS } from '@/constants/tokens';
import { useText } from '@/hooks/useText';
import type { RallyView } from '@/services/analysis/views';
import { drawnSpot, type Half, type Zones } from '@/services/analysis/zones';
import type { Format } from '@/services/rules/model';

const KINDS = ['winners', 'outs', 'conceded'] as const;

export type SpotGroups = Partial<Record<(typeof KINDS)[number], readonly RallyView[]>>;

const MARKS: Record<keyof SpotGroups, MarkStyle> = {
  winners: { shape: 'circle', color: OUTCOME_COLORS.won },
  outs: { shape: 'cross', color: COLORS.ink },
  conceded: { shape: 'triangle', color: OUTCOME_COLORS.lost },
};

export const spotsOf = ({ attack, defence }: Zones): Record<Half, SpotGroups> => ({
  attack: { winners: attack.flatMap(({ won }) => won), outs: attack.flatMap(({ lost }) => lost) },
  defence: { conceded: defence.flat() },
});

const CROWDED = 400;

export function ZoneSpots({
  projection,
  format,
  groups,
}: {
  projection: Projection;
  format: Format;
  groups: SpotGroups;
}): ReactElement {
  const total = KINDS.reduce((sum, kind) => sum + (groups[kind]?.length ?? 0), 0);
  return (
    <>
      {KINDS.map((kind) => (
        <Spots
          key={kind}
          {...MARKS[kind]}
          projection={projection}
          radius={total > CROWDED ? 2 : 3.5}
          spots={(groups[kind] ?? []).map((view) =>
            drawnSpot(format, kind === 'conceded' ? 'defence' : 'attack', view),
          )}
        />
      ))}
    </>
  );
}

export const AllSpots = memo(function AllSpots({
  projection,
  zones,
}: {
  projection: Projection;
  zones: Zones;
}): ReactElement {
  const { attack, defence } = spotsOf(zones);
  return <ZoneSpots projection={projection} format={zones.format} groups={{ ...attack, ...defence }} />;
});

export function SpotLegend({ groups }: { groups: SpotGroups }): ReactElement {
  const { t } = useText();
  return (
    <Legend
      items={KINDS.flatMap((kind) =>
        groups[kind] ? [{ ...MARKS[kind], label: `${t(`zones.${kind}`)} ${groups[kind].length}` }] : [],
      )}
    />
  );
}
