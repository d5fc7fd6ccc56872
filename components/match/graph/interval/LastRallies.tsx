import type { ReactElement } from 'react';
import { Card } from '@/components/layout/Card';
import { useNameOf } from '@/components/shared/names';
import { rallyEnding } from '@/components/shared/wording';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import type { Format, Side } from '@/services/rules/model';
import type { Step } from '@/services/rules/steps';

interface Props {
  format: Format;
  /** Whose score comes first. */
  side: Side;
  steps: readonly Step[];
}

const SHOWN = 5;

export function LastRallies({ format, side, steps }: Props): ReactElement {
  const { t } = useText();
  const nameOf = useNameOf();
  return (
    <Card>
      <View className="gap-1">
        <Text role="heading" kind="caption" tone="muted" tight>
          {t('interval.lastRallies')}
        </Text>
        {steps
          .slice(-SHOWN)
          .reverse()
          .map(({ rallies, last }) => {
            const outcome = last.pointTo === side ? 'won' : 'lost';
            const scores = [last.scoreAAfter, last.scoreBAfter];
            return (
              <View key={last.id} testID="interval-rally" accessible className="flex-row items-center gap-2">
                <Text kind="label" tight className="min-w-11">
                  {(side === 'A' ? scores : scores.reverse()).join('–')}
                </Text>
                {!last.filled && (
                  <Text kind="tag" tone={outcome} tight className="min-w-7">
                    {t(`interval.${outcome}`)}
                  </Text>
                )}
                <Text kind="secondary" tight whole className="shrink">
                  {last.filled ? t('graph.filled', { count: rallies.length }) : rallyEnding(t, format, last)}
                </Text>
                {last.hitterId && (
                  <Text
                    kind="caption"
                    tone="muted"
                    tight
                    numberOfLines={1}
                    className="min-w-10 flex-1 text-right"
                  >
                    {nameOf(last.hitterId)}
                  </Text>
                )}
              </View>
            );
          })}
      </View>
    </Card>
  );
}
