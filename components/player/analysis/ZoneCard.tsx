import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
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
import { SpotLegend, spotsOf } from './ZoneSpots';

interface Props {
  zones: Zones;
  /** `zones`, once the first frame is drawn. */
  settled: Zones;
  name: string;
  shot: ShotType | null;
  onShot: (shot: ShotType | null) => void;
  onZone: (half: Half, zone: Zone) => void;
  onOpen: OpenRallies;
}

const MAX_COURT_WIDTH = 420;
// On a phone held sideways the controls stand beside the court, which is as small as its figures allow.
const LOW_WINDOW = 500;
const LOW_COURT_WIDTH = 262;

/** The court with its shot filter, its heatmap-or-spots switch and its legends. */
export function ZoneCard({ zones, settled, name, shot, onShot, onZone, onOpen }: Props): ReactElement {
  const { t } = useText();
  const [showsSpots, setShowsSpots] = useState(false);
  const cardWidth = useCardWidth();
  const beside = useWindowDimensions().height < LOW_WINDOW && cardWidth > 2 * LOW_COURT_WIDTH;
  const width = beside ? LOW_COURT_WIDTH : Math.min(cardWidth, MAX_COURT_WIDTH);
  const spots = showsSpots ? spotsOf(zones) : undefined;
  // Both kinds of legend take the same room, so that the switch moves nothing.
  const legendOf = (half: Half): ReactElement => (
    <View className="min-h-8 justify-center">
      {spots ? <SpotLegend groups={spots[half]} /> : <HeatLegend zones={zones} half={half} />}
    </View>
  );
  return (
    <Card note={t('zones.viewpoint', { name })}>
      <View className={beside ? 'flex-row gap-2' : 'gap-2'}>
        <View className={beside ? 'flex-1 gap-2' : 'gap-2'}>
          <ShotFilter wraps={beside} value={shot} onChange={onShot} />
          <Choices
            label={t('zones.display')}
            value={showsSpots}
            onChange={setShowsSpots}
            options={[
              { value: false, label: t('zones.heatmap'), testID: 'show-heatmap' },
              { value: true, label: t('zones.spots'), testID: 'show-spots' },
            ]}
          />
          {legendOf('attack')}
          {beside && legendOf('defence')}
        </View>
        <View testID="zone-court" className="self-center">
          <ZoneCourt
            zones={zones}
            width={width}
            spots={{ of: showsSpots ? zones : settled, isShown: showsSpots }}
            onZone={onZone}
            onNet={() => onOpen(t('errorKind.net'), zones.netErrors)}
          />
        </View>
      </View>
      {!beside && legendOf('defence')}
    </Card>
  );
}
