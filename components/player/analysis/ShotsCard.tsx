import type { ReactElement } from 'react';
import { BarCard } from '@/components/charts/BarCard';
import type { OpenFigure } from '@/components/charts/FigureSheet';
import { signed, skippedNote } from '@/components/charts/wording';
import { useColors } from '@/components/ui/theme';
import { useText } from '@/hooks/useText';
import type { Summary } from '@/services/analysis/summary';
import { OUTCOMES } from '@/services/analysis/views';

export function ShotsCard({ summary, onOpen }: { summary: Summary; onOpen: OpenFigure }): ReactElement {
  const { t } = useText();
  const colors = useColors();
  return (
    <BarCard
      testID="shots"
      title={t('points.byShot')}
      note={skippedNote(t, summary.skippedShots)}
      whyEmpty={t('points.noShots')}
      onOpen={onOpen}
      columns={OUTCOMES.map((outcome) => ({ label: t(`source.${outcome}.own`), color: colors[outcome] }))}
      rows={summary.shots.map(({ shot, won, lost }) => ({
        key: shot,
        label: t(`shot.${shot}`),
        note: signed(won.count - lost.count),
        bars: [won, lost],
      }))}
    />
  );
}
