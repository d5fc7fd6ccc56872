import type { ReactElement } from 'react';
import { type BarRow, BarTable } from '@/components/charts/BarTable';
import { useNameOf } from '@/components/shared/names';
import { useColors } from '@/components/ui/theme';
import { useText } from '@/hooks/useText';
import { ERROR_KINDS } from '@/services/analysis/views';
import { SHOT_TYPES } from '@/services/rules/model';
import { sideOf } from '@/services/rules/sides';
import { MomentumCard } from './MomentumCard';
import { type FigureProps, sideRow, useSideColumns } from './side-table';

/** The graphs below the score progression. */
export function MatchFigures(props: FigureProps): ReactElement {
  const { t } = useText();
  const nameOf = useNameOf();
  const { match, analysis, onOpen } = props;
  const colors = useColors();
  const { rallyCount, filledCount } = analysis;
  const orderNote = filledCount ? t('graph.filledLeftOut', { count: filledCount }) : undefined;
  const table = { columns: useSideColumns(match), onOpen };
  const byShot = (outcome: 'won' | 'lost'): BarRow[] =>
    SHOT_TYPES.map((shot) =>
      sideRow(analysis, shot, t(`shot.${shot}`), ({ shots }) => ({ rallies: shots[shot][outcome] })),
    );
  return (
    <>
      <BarTable
        {...table}
        testID="endings"
        title={t('graph.winnersAndErrors')}
        rows={[
          sideRow(analysis, 'winners', t('points.winners'), ({ sources }) => ({ rallies: sources.own.won })),
          sideRow(analysis, 'errors', t('points.errors'), ({ sources }) => ({ rallies: sources.own.lost })),
        ]}
      />
      {match.format === 'doubles' && (
        <BarTable
          testID="by-player"
          title={t('graph.byPlayer')}
          onOpen={onOpen}
          columns={[
            { label: t('points.winners'), color: colors.won },
            { label: t('points.errors'), color: colors.lost },
          ]}
          rows={[...analysis.players].map(([id, { won, lost }]) => ({
            key: id,
            label: nameOf(id),
            note: sideOf(match, id),
            bars: [{ rallies: won }, { rallies: lost }],
          }))}
        />
      )}
      <BarTable
        {...table}
        testID="error-kinds"
        title={t('points.errorsByKind')}
        whyEmpty={t('points.noErrors')}
        rows={ERROR_KINDS.map((kind) =>
          sideRow(analysis, kind, t(`errorKind.${kind}`), ({ errors }) => ({ rallies: errors[kind] })),
        )}
      />
      <BarTable
        {...table}
        testID="shot-winners"
        title={t('graph.winnersByShot')}
        whyEmpty={t('points.noShotWinners')}
        rows={byShot('won')}
      />
      <BarTable
        {...table}
        testID="shot-errors"
        title={t('points.errorsByShot')}
        whyEmpty={t('points.noShotErrors')}
        rows={byShot('lost')}
      />
      {filledCount < rallyCount && (
        <>
          <BarTable
            {...table}
            testID="serve-rates"
            note={orderNote}
            title={t('graph.serveRates')}
            rows={(['serving', 'receiving'] as const).map((key) =>
              sideRow(analysis, key, t(`situation.${key}`), ({ situations }) => ({ rate: situations[key] })),
            )}
          />
          <MomentumCard sides={analysis.sides} note={orderNote} />
        </>
      )}
    </>
  );
}
