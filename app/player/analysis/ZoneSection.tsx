import { type ReactElement, useDeferredValue } from 'react';
import type { RallyList } from '@/app/useRallyList';
import { FarDown, Section } from '@/components/layout/Page';
import { ZoneCard } from '@/components/player/analysis/ZoneCard';
import { ralliesIn, ZoneDetail } from '@/components/player/analysis/ZoneDetail';
import { ZoneLists } from '@/components/player/analysis/ZoneLists';
import { ZoneRateCard } from '@/components/player/analysis/ZoneRateCard';
import { joined, zoneName } from '@/components/shared/wording';
import { Button } from '@/components/ui/Button';
import { View } from '@/components/ui/View';
import { useZones } from '@/hooks/analyses';
import { useText } from '@/hooks/useText';
import type { Half, Zone, Zones } from '@/services/analysis/zones';
import type { MatchRecord, ShotType } from '@/services/rules/model';

interface Props {
  records: readonly MatchRecord[];
  playerId: string;
  name: string;
  shot: ShotType | null;
  onShot: (shot: ShotType | null) => void;
  onOpen: RallyList['open'];
  onCompare: () => void;
}

function useZoneOpener(zones: Zones, open: RallyList['open']): (half: Half, zone: Zone) => void {
  const { t } = useText();
  return (half, zone) =>
    open(
      joined(t(`zones.${half}`), zoneName(t, zone)),
      ralliesIn(zones, half, zone),
      <ZoneDetail zones={zones} half={half} zone={zone} />,
    );
}

/** The court, the lists and the line of Player Analysis, under their own shot filter. */
export function ZoneSection({
  records,
  playerId,
  name,
  shot,
  onShot,
  onOpen,
  onCompare,
}: Props): ReactElement {
  const { t } = useText();
  const zones = useZones(records, playerId, shot);
  // The court fills the screen, so what lies below it follows a frame later.
  const below = useDeferredValue(zones);
  const openZone = useZoneOpener(zones, onOpen);
  const openZoneBelow = useZoneOpener(below, onOpen);
  return (
    <View className="gap-2">
      <Section title={t('zones.title')}>
        <ZoneCard
          zones={zones}
          settled={below}
          name={name}
          shot={shot}
          onShot={onShot}
          onZone={openZone}
          onOpen={onOpen}
        />
      </Section>
      <FarDown>
        <ZoneLists zones={below} onZone={openZoneBelow} />
        <View className="mt-4 gap-2">
          <ZoneRateCard zones={below} name={name} />
          <Button
            testID="compare"
            look="tinted"
            icon="compare"
            label={t('compare.title')}
            onPress={onCompare}
          />
        </View>
      </FarDown>
    </View>
  );
}
