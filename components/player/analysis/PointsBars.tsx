import type { ReactElement } from 'react';
import { BarCard, type BarRow } from '@/components/charts/BarCard';
import type { OpenFigure } from '@/components/charts/FigureSheet';
import { skippedNote } from '@/components/charts/wording';
import { useColors } from '@/components/ui/theme';
import { useText } from '@/hooks/useText';
import { type Cell, CELLS, SITUATIONS, SOURCES } from '@/services/analysis/cells';
import { figureOf, sourceFigure, winRateOf } from '@/services/analysis/figures';
import type { Profile } from '@/services/analysis/profile';
import { ERROR_KINDS, OUTCOMES } from '@/services/analysis/views';
import { SHOT_TYPES, type ShotType } from '@/services/rules/model';

const sizeOf = ({ bars }: BarRow): number => bars.reduce((sum, { count }) => sum + count, 0);

/** Sources, errors and situations. */
export function PointsBars({ profile, onOpen }: { profile: Profile; onOpen: OpenFigure }): ReactElement {
  const { t } = useText();
  const colors = useColors();
  const { all, skipped } = CELLS.shots;

  function byShot(cellsOf: (shot: ShotType) => Cell[]): BarRow[] {
    const whole = SHOT_TYPES.flatMap(cellsOf);
    return SHOT_TYPES.map((shot) => ({
      key: shot,
      label: t(`shot.${shot}`),
      bars: cellsOf(shot).map((cell) => figureOf(profile, cell, whole)),
    })).sort((a, b) => sizeOf(b) - sizeOf(a));
  }

  return (
    <>
      <BarCard
        testID="sources"
        title={t('points.bySource')}
        onOpen={onOpen}
        columns={OUTCOMES.map((outcome) => ({ label: t(`points.${outcome}`), color: colors[outcome] }))}
        rows={SOURCES.filter((source) => source !== 'partner' || profile.hasDoubles).map((source) => ({
          key: source,
          bars: OUTCOMES.map((outcome) => ({
            ...sourceFigure(profile, source, outcome),
            caption: t(`source.${outcome}.${source}`),
          })),
        }))}
      />
      <BarCard
        testID="error-kinds"
        title={t('points.errorsByKind')}
        whyEmpty={t('points.noErrors')}
        onOpen={onOpen}
        columns={[{ label: t('source.lost.own'), color: colors.lost }]}
        rows={ERROR_KINDS.map((kind) => ({
          key: kind,
          label: t(`errorKind.${kind}`),
          bars: [figureOf(profile, all.errors[kind], [all.lost])],
        }))}
      />
      <BarCard
        testID="shot-errors"
        title={t('points.errorsByShot')}
        note={skippedNote(t, figureOf(profile, skipped.lost).count)}
        whyEmpty={t('points.noShotErrors')}
        onOpen={onOpen}
        columns={ERROR_KINDS.map((kind) => ({ label: t(`errorKindShort.${kind}`), color: colors.lost }))}
        rows={byShot((shot) => ERROR_KINDS.map((kind) => CELLS.shots[shot].errors[kind]))}
      />
      <BarCard
        testID="beaten-by"
        title={t(profile.hasDoubles ? 'points.beatenByPair' : 'points.beatenBy')}
        note={skippedNote(t, figureOf(profile, CELLS.conceded.skipped.total).count)}
        whyEmpty={t('points.noShotWinners')}
        onOpen={onOpen}
        columns={[{ label: t('source.lost.opponent'), color: colors.lost }]}
        rows={byShot((shot) => [CELLS.conceded[shot].total])}
      />
      <BarCard
        testID="situations"
        title={t('points.bySituation')}
        note={t('points.bySituationNote')}
        whyEmpty={t('points.noSituations')}
        onOpen={onOpen}
        columns={[{ label: t('points.winRate'), color: colors.won }]}
        rows={SITUATIONS.map((key) => ({
          key,
          isRate: true,
          label: t(`situation.${key}`),
          bars: [winRateOf(profile, CELLS.situations[key])],
        }))}
      />
    </>
  );
}
