import type { ReactElement } from 'react';
import { BarTable, type OpenRallies } from '@/components/charts/BarTable';
import { signed } from '@/components/shared/wording';
import { OUTCOME_COLORS } from '@/constants/tokens';
import { useText } from '@/hooks/useText';
import { type Points, SITUATIONS } from '@/services/analysis/points';
import { balanceOf, ERROR_KINDS, OUTCOMES } from '@/services/analysis/views';
import { SHOT_TYPES, type ShotType } from '@/services/rules/model';

const rankedBy = (weight: (shot: ShotType) => number): ShotType[] =>
  [...SHOT_TYPES].sort((a, b) => weight(b) - weight(a));

export function PointsDetail({ points, onOpen }: { points: Points; onOpen: OpenRallies }): ReactElement {
  const { t } = useText();
  const { shots, shotErrors, beatenBy, errors, situations } = points;
  const named = (shot: ShotType): { key: string; label: string } => ({ key: shot, label: t(`shot.${shot}`) });
  return (
    <>
      <BarTable
        testID="shots"
        title={t('points.byShot')}
        note={t('points.byShotNote')}
        whyEmpty={t('points.noShots')}
        onOpen={onOpen}
        columns={OUTCOMES.map((outcome) => ({
          label: t(`points.${outcome}`),
          color: OUTCOME_COLORS[outcome],
        }))}
        rows={rankedBy((shot) => balanceOf(shots[shot])).map((shot) => ({
          ...named(shot),
          note: signed(balanceOf(shots[shot])),
          bars: OUTCOMES.map((outcome) => ({ rallies: shots[shot][outcome] })),
        }))}
      />
      <BarTable
        testID="beaten-by"
        title={t('points.beatenBy')}
        whyEmpty={t('points.noShotWinners')}
        onOpen={onOpen}
        columns={[{ label: t('source.lost.opponent'), color: OUTCOME_COLORS.lost }]}
        rows={rankedBy((shot) => beatenBy[shot].length).map((shot) => ({
          ...named(shot),
          bars: [{ rallies: beatenBy[shot] }],
        }))}
      />
      <BarTable
        testID="error-kinds"
        title={t('points.errorsByKind')}
        whyEmpty={t('points.noErrors')}
        onOpen={onOpen}
        columns={[{ label: t('source.lost.own'), color: OUTCOME_COLORS.lost }]}
        rows={ERROR_KINDS.map((kind) => ({
          key: kind,
          label: t(`errorKind.${kind}`),
          bars: [{ rallies: errors[kind] }],
        }))}
      />
      <BarTable
        testID="shot-errors"
        title={t('points.errorsByShot')}
        whyEmpty={t('points.noShotErrors')}
        onOpen={onOpen}
        columns={ERROR_KINDS.map((kind) => ({ label: t(`errorKind.${kind}`), color: OUTCOME_COLORS.lost }))}
        rows={rankedBy((shot) => shots[shot].lost.length).map((shot) => ({
          ...named(shot),
          bars: ERROR_KINDS.map((kind) => ({ rallies: shotErrors[shot][kind] })),
        }))}
      />
      <BarTable
        testID="situations"
        title={t('points.bySituation')}
        note={t('points.bySituationNote')}
        onOpen={onOpen}
        columns={[{ label: t('points.ralliesWon'), color: OUTCOME_COLORS.won }]}
        rows={SITUATIONS.map((key) => ({
          key,
          label: t(`situation.${key}`),
          bars: [{ rate: situations[key] }],
        }))}
      />
    </>
  );
}
