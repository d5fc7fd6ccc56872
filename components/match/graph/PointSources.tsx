import type { ReactElement } from 'react';
import { BarCard } from '@/components/charts/BarCard';
import { useText } from '@/hooks/useText';
import { CELLS } from '@/services/analysis/cells';
import { figureOf } from '@/services/analysis/figures';
import { SIDES } from '@/services/rules/model';
import { type FigureProps, sideRow, useSideColumns } from './side-table';

/** Where each side's points came from. */
export function PointSources({
  match,
  analysis,
  onOpen,
  onPlayer,
}: FigureProps & { onPlayer: (playerId: string) => void }): ReactElement {
  const { t } = useText();
  const columns = useSideColumns(match, onPlayer);
  const [a, b] = SIDES.map((side) => figureOf(analysis.sides[side], CELLS.total.won).count);
  return (
    <BarCard
      testID="sources"
      title={t('graph.sources', { score: `${a}–${b}` })}
      columns={columns}
      whyEmpty={t('graph.empty')}
      onOpen={onOpen}
      rows={(['own', 'opponent', 'unrecorded'] as const).map((source) =>
        sideRow(analysis, source, t(`source.won.${source}`), CELLS.sources[source].won),
      )}
    />
  );
}
