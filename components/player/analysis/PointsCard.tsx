import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { OpenFigure } from '@/components/charts/FigureSheet';
import { CountMeter } from '@/components/charts/Meter';
import { Card } from '@/components/layout/Card';
import { useCardWidth } from '@/components/layout/Page';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import type { Summary } from '@/services/analysis/summary';
import { OUTCOMES } from '@/services/analysis/views';
import { perGameWords } from './wording';

// From this width on, the player's figure and the others' share a line.
const ONE_LINE_WIDTH = 330;

/** Points won and lost, each with its biggest source. */
export function PointsCard({ summary, onOpen }: { summary: Summary; onOpen: OpenFigure }): ReactElement {
  const { t } = useText();
  const colors = useColors();
  const { points, biggest } = summary;
  const isNarrow = useCardWidth() / useWindowDimensions().fontScale < ONE_LINE_WIDTH;
  const most = Math.max(...[...biggest.won, ...biggest.lost].map(({ figure }) => figure.count));
  return (
    <Card>
      <View className="flex-row gap-4">
        {OUTCOMES.map((outcome) => (
          <View key={outcome} className="flex-1">
            <View className="flex-row flex-wrap items-baseline gap-x-1.5">
              <Text
                testID={`points-${outcome}`}
                kind="title"
                tone={outcome === 'won' ? 'accent' : 'lost'}
                tight
              >
                {points[outcome].count}
              </Text>
              <Text role="heading" kind="label" tone="soft" tight>
                {t(`points.${outcome}`)}
              </Text>
            </View>
            <Text kind="caption" tone="muted">
              {t(biggest[outcome].length > 0 ? `summary.biggest.${outcome}` : 'summary.noSource')}
            </Text>
            {biggest[outcome].map((leader) => {
              const { source, figure } = leader;
              const title = t(`source.${outcome}.${source}`);
              const { own, others } = perGameWords(t, leader);
              return (
                <Tappable
                  key={source}
                  testID={`biggest-${outcome}-${source}`}
                  className="gap-1"
                  onPress={() => onOpen({ title, figure })}
                >
                  <Text kind="label" tight whole numberOfLines={2}>
                    {title}
                  </Text>
                  <CountMeter figure={figure} most={most} color={colors[outcome]} />
                  <View className={isNarrow ? '' : 'flex-row justify-between'}>
                    <Text kind="caption" tight whole>
                      {own}
                    </Text>
                    <Text kind="caption" tone="muted" tight whole className="shrink">
                      {others || '\u00A0'}
                    </Text>
                  </View>
                </Tappable>
              );
            })}
          </View>
        ))}
      </View>
    </Card>
  );
}
