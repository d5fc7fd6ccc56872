import { type ReactElement, useState } from 'react';
import type { Series } from '@/components/charts/Curve';
import { LineChart } from '@/components/charts/LineChart';
import { Stepper } from '@/components/charts/Stepper';
import { Card, EmptyCard } from '@/components/layout/Card';
import { useNameOf } from '@/components/shared/names';
import { joined, matchTitle } from '@/components/shared/wording';
import { Text } from '@/components/ui/Text';
import { OUTCOME_COLORS } from '@/constants/tokens';
import { useText } from '@/hooks/useText';
import { per100Rallies, type TrendPoint } from '@/services/analysis/player';

// With more matches than this, only the selected one has its dots and values.
const MAX_PRINTED = 10;

export function TrendCard({ trend }: { trend: readonly TrendPoint[] }): ReactElement {
  const { t, day } = useText();
  const nameOf = useNameOf();
  const [chosenId, setChosenId] = useState<string | null>(null);
  if (trend.length < 2) {
    return <EmptyCard title={t('trend.title')} why={t('trend.empty')} />;
  }

  const last = trend.length - 1;
  const found = trend.findIndex(({ match }) => match.id === chosenId);
  const position = found < 0 ? last : found;
  const select = (at: number): void => setChosenId(trend[at].match.id);
  const isPrinted = (at: number): boolean => trend.length <= MAX_PRINTED || at === position;
  const lineOf = (kind: 'winners' | 'errors'): Pick<Series, 'label' | 'values' | 'dotAt' | 'textAt'> => ({
    label: t(`points.${kind}`),
    values: trend.map((point) => per100Rallies(point, kind)),
    dotAt: (at) => (isPrinted(at) ? 'solid' : null),
    textAt: (at) => (isPrinted(at) ? per100Rallies(trend[at], kind).toFixed(0) : null),
  });
  const figures = (point: TrendPoint): string =>
    t('trend.figures', {
      winners: point.winners,
      errors: point.errors,
      rallies: point.rallies,
      winnerRate: per100Rallies(point, 'winners').toFixed(0),
      errorRate: per100Rallies(point, 'errors').toFixed(0),
    });
  const tickStep = Math.ceil(trend.length / MAX_PRINTED);
  const { match } = trend[position];
  return (
    <Card title={t('trend.title')}>
      <LineChart
        testID="trend"
        summary={t('trend.summary', { first: figures(trend[0]), last: figures(trend[last]) })}
        series={[
          { ...lineOf('winners'), color: OUTCOME_COLORS.won, shape: 'circle', line: 'solid' },
          { ...lineOf('errors'), color: OUTCOME_COLORS.lost, shape: 'triangle', line: 'dashed' },
        ]}
        xLabel={t('trend.matchAxis')}
        yLabel={t('trend.rateAxis')}
        xTicks={trend.flatMap((_, at) => (at % tickStep ? [] : [{ position: at, lines: [String(at + 1)] }]))}
        yMax={Math.max(
          ...trend.flatMap((point) => [per100Rallies(point, 'winners'), per100Rallies(point, 'errors')]),
        )}
        selected={position}
        onSelect={select}
      />
      <Stepper position={position} count={trend.length} onStep={select}>
        <Text kind="tag" className="text-center">
          {joined(day(match.date), matchTitle(t, match, nameOf))}
        </Text>
        <Text testID="trend-figures" kind="caption" tone="soft" className="text-center">
          {figures(trend[position])}
        </Text>
      </Stepper>
    </Card>
  );
}
