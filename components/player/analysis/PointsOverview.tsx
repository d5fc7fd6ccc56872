import type { ReactElement } from 'react';
import { BarTable, type OpenRallies } from '@/components/charts/BarTable';
import { Card } from '@/components/layout/Card';
import { joined, percent } from '@/components/shared/wording';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { OUTCOME_COLORS } from '@/constants/tokens';
import { type Translate, useText } from '@/hooks/useText';
import type { Highlight } from '@/services/analysis/highlights';
import type { PlayerAnalysis } from '@/services/analysis/player';
import { SOURCES } from '@/services/analysis/points';
import { OUTCOMES } from '@/services/analysis/views';

const ICONS: Record<Highlight['kind'], IconName> = {
  costlyShot: 'trending-down',
  bestShot: 'trending-up',
  errors: 'error-outline',
  situation: 'flag',
};

function sentence(t: Translate, highlight: Highlight): string {
  switch (highlight.kind) {
    case 'costlyShot':
    case 'bestShot':
      return t(`highlight.${highlight.kind}`, {
        shots: t(`shots.${highlight.shot}`),
        won: highlight.won,
        lost: highlight.lost,
      });
    case 'errors':
      return t(`highlight.errors.${highlight.error}`, { part: highlight.count, of: highlight.of });
    case 'situation':
      return t('highlight.situation', {
        when: t(`highlight.when.${highlight.situation}`),
        won: highlight.won,
        of: highlight.of,
        rate: percent(highlight.won / highlight.of),
      });
  }
}

/** The first screenful: what stands out, and where the points came from and went. */
export function PointsOverview({
  analysis,
  onOpen,
}: {
  analysis: PlayerAnalysis;
  onOpen: OpenRallies;
}): ReactElement {
  const { t } = useText();
  const { points, results, highlights } = analysis;
  return (
    <>
      {highlights.length > 0 && (
        <Card testID="highlights" title={t('highlight.title')}>
          {highlights.map((highlight) => (
            <View key={highlight.kind} className="flex-row gap-2">
              <Icon name={ICONS[highlight.kind]} size={20} />
              <Text kind="secondary" className="flex-1">
                {sentence(t, highlight)}
              </Text>
            </View>
          ))}
        </Card>
      )}
      <BarTable
        testID="sources"
        title={t('points.bySource')}
        onOpen={onOpen}
        columns={OUTCOMES.map((outcome) => ({
          label: t(`points.${outcome}`),
          color: OUTCOME_COLORS[outcome],
          heading: (
            <>
              <Text kind="tag" tone="soft">
                {t(`points.${outcome}`)}
              </Text>
              <Text
                testID={`points-${outcome}`}
                kind="score"
                tone={outcome === 'won' ? 'accent' : 'danger'}
                tight
              >
                {points.total[outcome].length}
              </Text>
            </>
          ),
        }))}
        rows={SOURCES.filter((source) => source !== 'partner' || analysis.hasDoubles).map((source) => ({
          key: source,
          bars: OUTCOMES.map((outcome) => ({
            rallies: points.sources[source][outcome],
            caption: t(`source.${outcome}.${source}`),
          })),
        }))}
      />
      <Card title={t('points.matchRecord')}>
        <Text testID="results" kind="secondary">
          {joined(
            t('points.results', { won: results.won, lost: results.lost }),
            results.unfinished > 0 && t('points.unfinished', { count: results.unfinished }),
          )}
        </Text>
      </Card>
    </>
  );
}
