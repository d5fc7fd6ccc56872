import { type ReactElement, useState } from 'react';
import type { OpenFigure } from '@/components/charts/FigureSheet';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Choices } from '@/components/ui/Choice';
import { useText } from '@/hooks/useText';
import { ralliesBehind } from '@/services/analysis/figures';
import { viewsOf } from '@/services/analysis/views';
import type { ZoneFigures } from '@/services/analysis/zone-figures';
import type { Half } from '@/services/analysis/zones';
import type { MatchRecord, ShotType } from '@/services/rules/model';
import { ShotFilter } from './ShotFilter';
import { ZoneCard } from './ZoneCard';
import type { OpenZone } from './ZoneCell';
import { ZoneList } from './ZoneList';
import { ZoneRateCard } from './ZoneRateCard';
import { type SpotGroups, spotGroups } from './ZoneSpots';

interface Props {
  zones: ZoneFigures;
  playerId: string;
  /** The matches that `zones` counts. */
  records: readonly MatchRecord[];
  onShot: (shot: ShotType | null) => void;
  onOpen: OpenFigure;
  onZone: OpenZone;
  onCompare: () => void;
}

function spotsOf(records: readonly MatchRecord[], zones: ZoneFigures): SpotGroups {
  const views = records.flatMap(viewsOf).filter(({ zone }) => zone !== null);
  const spotsIn = (half: Half): SpotGroups =>
    spotGroups(
      half,
      ralliesBehind(views, { ...zones[half][0], cells: zones[half].flatMap(({ cells }) => cells) }),
    );
  return { ...spotsIn('attack'), ...spotsIn('defence') };
}

export function ZonesView({
  zones,
  playerId,
  records,
  onShot,
  onOpen,
  onZone,
  onCompare,
}: Props): ReactElement {
  const { t } = useText();
  const [showsSpots, setShowsSpots] = useState(false);
  const { shot } = zones;
  return (
    <>
      <ShotFilter value={shot} onChange={onShot} />
      <ZoneCard
        zones={zones}
        spots={showsSpots ? spotsOf(records, zones) : undefined}
        onZone={onZone}
        onOpen={onOpen}
      >
        <Choices
          label={t('zones.display')}
          value={showsSpots}
          onChange={setShowsSpots}
          options={[
            { value: false, label: t('zones.heatmap'), testID: 'show-heatmap' },
            { value: true, label: t('zones.spots'), testID: 'show-spots' },
          ]}
        />
      </ZoneCard>
      <Button testID="compare" look="tinted" icon="compare" label={t('compare.title')} onPress={onCompare} />
      <ZoneRateCard zones={zones} playerId={playerId} />
      {shot && (
        <Chip
          clears
          testID="clear-shot"
          label={t(`shot.${shot}`)}
          className="self-start"
          onPress={() => onShot(null)}
        />
      )}
      <ZoneList kind="strong" zones={zones} onZone={onZone} />
      <ZoneList kind="weak" zones={zones} onZone={onZone} />
      <ZoneList kind="conceded" zones={zones} onZone={onZone} />
    </>
  );
}
