import type { ReactElement } from 'react';
import { BarCard, type BarRow } from '@/components/charts/BarCard';
import { skippedNote } from '@/components/charts/wording';
import { useNameOf } from '@/components/shared/names';
import { useColors } from '@/components/ui/theme';
import { useText } from '@/hooks/useText';
import { CELLS, TURNS } from '@/services/analysis/cells';
import { countedAlone, figureOf, winRateOf } from '@/services/analysis/figures';
import { ERROR_KINDS, type Outcome, OUTCOMES } from '@/services/analysis/views';
import { SHOT_TYPES, SIDES } from '@/services/rules/model';
import { everyoneIn, sideOf } from '@/services/rules/sides';
import { MomentumCard } from './MomentumCard';
import { type FigureProps, sideRow, useSideColumns } from './side-table';

/** The graphs below the score progression. */
export function MatchFigures({ match, analysis, onOpen }: FigureProps): ReactElement {
  const { t } = useText();
  const nameOf = useNameOf();
  const colors = useColors();
  const { views, sides, filledCount } = analysis;
  const table = { columns: useSideColumns(match), onOpen };
  const orderNote = filledCount ? t('graph.filledLeftOut', { count: filledCount }) : undefined;

  function byShot(outcome: Outcome): { rows: BarRow[]; note?: string } {
    const [a, b] = SIDES.map((side) => figureOf(sides[side], CELLS.shots.skipped[outcome]).count);
    return {
      rows: SHOT_TYPES.map((shot) => sideRow(analysis, shot, t(`shot.${shot}`), CELLS.shots[shot][outcome])),
      note: skippedNote(t, a + b),
    };
  }

  function playerRow(playerId: string): BarRow {
    const counted = countedAlone(views, { playerId });
    const bars = OUTCOMES.map((outcome) => figureOf(counted, CELLS.sources.own[outcome]));
    return { key: playerId, label: nameOf(playerId), note: sideOf(match, playerId), bars };
  }

  return (
    <>
      <BarCard
        {...table}
        testID="endings"
        title={t('graph.winnersAndErrors')}
        rows={[
          sideRow(analysis, 'winners', t('points.winners'), CELLS.sources.own.won),
          sideRow(analysis, 'errors', t('points.errors'), CELLS.sources.own.lost),
        ]}
      />
      {match.format === 'doubles' && (
        <BarCard
          testID="by-player"
          title={t('graph.byPlayer')}
          onOpen={onOpen}
          columns={[
            { label: t('points.winners'), color: colors.won },
            { label: t('points.errors'), color: colors.lost },
          ]}
          rows={everyoneIn(match).map(playerRow)}
        />
      )}
      <BarCard
        {...table}
        testID="error-kinds"
        title={t('points.errorsByKind')}
        whyEmpty={t('points.noErrors')}
        rows={ERROR_KINDS.map((kind) =>
          sideRow(analysis, kind, t(`errorKind.${kind}`), CELLS.shots.all.errors[kind]),
        )}
      />
      <BarCard
        {...table}
        {...byShot('won')}
        testID="shot-winners"
        title={t('graph.winnersByShot')}
        whyEmpty={t('points.noShotWinners')}
      />
      <BarCard
        {...table}
        {...byShot('lost')}
        testID="shot-errors"
        title={t('points.errorsByShot')}
        whyEmpty={t('points.noShotErrors')}
      />
      <BarCard
        {...table}
        testID="serve-rates"
        title={t('graph.serveRates')}
        note={orderNote}
        rows={TURNS.map((turn) => ({
          key: turn,
          label: t(`situation.${turn}`),
          isRate: true,
          bars: SIDES.map((side) => winRateOf(sides[side], CELLS.situations[turn])),
        }))}
      />
      <MomentumCard sides={sides} note={orderNote} />
    </>
  );
}
