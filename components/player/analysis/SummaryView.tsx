import type { ReactElement } from 'react';
import type { OpenFigure } from '@/components/charts/FigureSheet';
import type { Summary } from '@/services/analysis/summary';
import { Findings } from './Findings';
import { HitFromCard } from './HitFromCard';
import { PointsCard } from './PointsCard';
import { ShotsCard } from './ShotsCard';
import { ZoneCard } from './ZoneCard';
import type { OpenZone } from './ZoneCell';
import { ZoneList } from './ZoneList';

interface Props {
  summary: Summary;
  onOpen: OpenFigure;
  onZone: OpenZone;
}

export function SummaryView({ summary, onOpen, onZone }: Props): ReactElement {
  const { zones, profile } = summary;
  return (
    <>
      <Findings summary={summary} onOpen={onOpen} />
      <PointsCard summary={summary} onOpen={onOpen} />
      {profile.recordedGames > 0 && (
        <>
          <HitFromCard summary={summary} onOpen={onOpen} />
          <ZoneCard zones={zones} onZone={onZone} onOpen={onOpen} />
          <ZoneList kind="strong" zones={zones} onZone={onZone} />
          <ZoneList kind="weak" zones={zones} onZone={onZone} />
          <ShotsCard summary={summary} onOpen={onOpen} />
        </>
      )}
    </>
  );
}
