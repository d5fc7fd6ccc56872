import type { ReactElement } from 'react';
import { wonOf } from '@/components/charts/wording';
import { Card } from '@/components/layout/Card';
import { SideBadge } from '@/components/shared/SideBadge';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import type { MatchAnalysis, SideFigures } from '@/services/analysis/match';
import { SIDES } from '@/services/rules/model';
import { otherSide } from '@/services/rules/sides';

export function MomentumCard({
  sides,
  note,
}: Pick<MatchAnalysis, 'sides'> & { note?: string }): ReactElement {
  const { t } = useText();
  const lines: [string, (own: SideFigures, other: SideFigures) => string | number][] = [
    [t('graph.longestRun'), (own) => own.longestRun],
    [t('graph.largestLead'), (own) => own.largestLead],
    [t('graph.gamePointsWon'), (own) => wonOf(own.gamePoints)],
    [t('graph.gamePointsSaved'), (_, { gamePoints: { count, of } }) => wonOf({ count: of - count, of })],
  ];
  return (
    <Card testID="momentum" title={t('graph.momentum')} note={note}>
      <View className="flex-row justify-end">
        {SIDES.map((side) => (
          <View key={side} className="w-1/4">
            <SideBadge side={side} />
          </View>
        ))}
      </View>
      {lines.map(([label, valueOf]) => (
        <View key={label} className="flex-row items-center">
          <Text kind="secondary" tight whole numberOfLines={2} className="w-1/2 pr-2">
            {label}
          </Text>
          {SIDES.map((side) => {
            const value = valueOf(sides[side], sides[otherSide(side)]);
            return (
              <Text key={side} kind="label" tight accessibilityLabel={`${side}: ${value}`} className="w-1/4">
                {value}
              </Text>
            );
          })}
        </View>
      ))}
    </Card>
  );
}
