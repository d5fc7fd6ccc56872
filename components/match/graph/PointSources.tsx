import type { ReactElement } from 'react';
import { BarCard } from '@/components/charts/BarCard';
import { useNameOf } from '@/components/shared/names';
import { Tappable } from '@/components/ui/Tappable';
import { useText } from '@/hooks/useText';
import { CELLS } from '@/services/analysis/cells';
import { figureOf } from '@/services/analysis/figures';
import { type Side, SIDES } from '@/services/rules/model';
import { playersOn, slotName } from '@/services/rules/sides';
import { type FigureProps, SideHeading, sideRow, useSideColumns } from './side-table';

/** Where each side's points came from. */
export function PointSources({
  onPlayer,
  ...props
}: FigureProps & { onPlayer: (playerId: string) => void }): ReactElement {
  const { t } = useText();
  const nameOf = useNameOf();
  const { analysis, match } = props;
  const columns = useSideColumns(match);
  const linkedNames = (side: Side): ReactElement[] =>
    playersOn(match, side).map((id) => (
      <Tappable
        key={id}
        testID={`analyse-${slotName(match, id)}`}
        aria-label={t('graph.analysePlayer', { name: nameOf(id) })}
        className="min-h-11 justify-center"
        onPress={() => onPlayer(id)}
      >
        <SideHeading isLink side={side} text={nameOf(id)} />
      </Tappable>
    ));
  const [a, b] = SIDES.map((side) => figureOf(analysis.sides[side], CELLS.total.won).count);
  return (
    <BarCard
      testID="sources"
      title={t('graph.sources', { score: `${a}–${b}` })}
      columns={columns.map((column, at) => ({
        ...column,
        heading: linkedNames(SIDES[at]),
      }))}
      whyEmpty={t('graph.empty')}
      onOpen={props.onOpen}
      rows={(['own', 'opponent', 'unrecorded'] as const).map((source) =>
        sideRow(analysis, source, t(`source.won.${source}`), CELLS.sources[source].won),
      )}
    />
  );
}
