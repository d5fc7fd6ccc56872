import { type ReactElement, useState } from 'react';
import type { OpenRallies } from '@/components/charts/BarTable';
import { Card } from '@/components/layout/Card';
import { useCardWidth } from '@/components/layout/Page';
import { Choices } from '@/components/ui/Choice';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import type { Half, Zone, Zones } from '@/services/analysis/zones';
import type { ShotType } from '@/services/rules/model';
import { HeatLegend } from './HeatLegend';
import { ShotFilter } from './ShotFilter';
import { ZoneCourt } from './ZoneCourt';
import { SpotLegend, type SpotGroups } from './ZoneSpots';

interface Props {
  zones: Zones;
  name: string;
  shot: ShotType | null;
  onShot: (shot: ShotType | null) => void;
  onZone: (half: Half, zone: Zone) => void;
  onOpen: OpenRallies;
}

const MAX_COURT_WIDTH = 420;

const spotsOf = ({ attack, defence }: Zones): SpotGroups => ({
  winners: attack.flatMap(({ won }) => won),
  outs: attack.flatMap(({ lost }) => lost),
  conceded: defence.flat(),
});

/** The court with its shot filter, its heatmap-or-spots switch and its legends. */
export function ZoneCard({ zones, name, shot, onShot, onZone, onOpen }: Props): ReactElement {
  const { t } = useText();
  const [showsSpots, setShowsSpots] = useState(false);
  const width = Math.min(useCardWidth(), MAX_COURT_WIDTH);
  const spots = showsSpots ? spotsOf(zones) : undefined;
  return (
    <Card note={t('zones.viewpoint', { name })}>
      <ShotFilter value={shot} onChange={onShot} />
      <Choices
        label={t('zones.display')}
        value={showsSpots}
        onChange={setShowsSpots}
        options={[
          { value: false, label: t('zones.heatmap'), testID: 'show-heatmap' },
          { value: true, label: t('zones.spots'), testID: 'show-spots' },
        ]}
      />
      {spots ? (
        <SpotLegend groups={spots} />
      ) : (
        <HeatLegend zones={zones} half="attack" label={t('zones.attackLegend')} />
      )}
      <View testID="zone-court" className="self-center">
        <ZoneCourt
          zones={zones}
          width={width}
          spots={spots}
          onZone={onZone}
          onNet={() => onOpen(t('errorKind.net'), zones.netErrors)}
        />
      </View>
      {!spots && (
        <HeatLegend
          zones={zones}
          half="defence"
          label={t(zones.format === 'doubles' ? 'zones.defenceLegendPair' : 'zones.defenceLegend')}
        />
      )}
    </Card>
  );
}
