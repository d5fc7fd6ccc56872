import { type ReactElement, useState } from 'react';
import type { Series } from '@/components/charts/Curve';
import { LineChart } from '@/components/charts/LineChart';
import { Stepper } from '@/components/charts/Stepper';
import { wonOf } from '@/components/charts/wording';
import { Card, EmptyCard } from '@/components/layout/Card';
import { useNameOf } from '@/components/shared/names';
import { joined, matchTitle } from '@/components/shared/wording';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { useText } from '@/hooks/useText';
import { per100, sourceFigure } from '@/services/analysis/figures';
import { type Profile, trendOf, type TrendPoint } from '@/services/analysis/profile';
import { keyed, type Outcome, OUTCOMES } from '@/services/analysis/views';

// With more matches than this, only the selected one has its dots and values.
const MAX_PRINTED = 10;

export function TrendCard({ profile }: { profile: Profile }): ReactElement {
  const { t, day } = useText();
  const nameOf = useNameOf();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const colors = useColors();
  const trend = trendOf(profile);
  if (trend.length < 2) {
    return <EmptyCard title={t('trend.title')} why={t('trend.empty')} />;
  }

  const last = trend.length - 1;
  const found = trend.findIndex(({ match }) => match.id === chosenId);
  const position = found < 0 ? last : found;
  const select = (at: number): void => setChosenId(trend[at].match.id);
  const isPrinted = (at: number): boolean => trend.length <= MAX_PRINTED || at === position;
  const rates = keyed(OUTCOMES, (outcome) => trend.map((point) => per100(point, outcome)!));
  const lineOf = (outcome: Outcome): Pick<Series, 'color' | 'values' | 'dotAt' | 'textAt'> => ({
    color: colors[outcome],
    values: rates[outcome],
    dotAt: (at) => (isPrinted(at) ? 'solid' : null),
    textAt: (at) => (isPrinted(at) ? String(rates[outcome][at]) : null),
  });
  const figures = (point: TrendPoint): string =>
    t(
      'trend.figures',
      keyed(
        OUTCOMES,
        (outcome) => `${per100(point, outcome)} (${wonOf(sourceFigure(point, 'own', outcome))})`,
      ),
    );
  const leftOut = profile.matches.length - trend.length;
  const tickStep = Math.ceil(trend.length / MAX_PRINTED);
  const { match } = trend[position];
  return (
    <Card title={t('trend.title')} note={leftOut > 0 ? t('trend.leftOut', { count: leftOut }) : undefined}>
      <LineChart
        testID="trend"
        summary={t('trend.summary', { first: figures(trend[0]), last: figures(trend[last]) })}
        series={[
          { ...lineOf('won'), label: t('points.winners'), shape: 'circle', line: 'solid' },
          { ...lineOf('lost'), label: t('points.errors'), shape: 'triangle', line: 'dashed' },
        ]}
        xLabel={t('trend.matchAxis')}
        yLabel={t('trend.rateAxis')}
        xTicks={trend.flatMap((_, at) => (at % tickStep ? [] : [{ position: at, lines: [String(at + 1)] }]))}
        yMax={Math.max(...rates.won, ...rates.lost)}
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
