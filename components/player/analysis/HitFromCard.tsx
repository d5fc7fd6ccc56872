import type { ReactElement } from 'react';
import type { OpenFigure } from '@/components/charts/FigureSheet';
import { Meter } from '@/components/charts/Meter';
import { othersRate, rateWithCount } from '@/components/charts/wording';
import { Card, EmptyCard } from '@/components/layout/Card';
import { joined } from '@/components/shared/wording';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import { shareOf } from '@/services/analysis/figures';
import type { Summary } from '@/services/analysis/summary';
import { rowBox, ROWS } from '@/services/analysis/zones';
import { HalfCourt } from './HalfCourt';

const ROW_HEIGHT = 44;
const EDGE = 2;
const SIZE = ROWS.length * ROW_HEIGHT + 2 * EDGE;

/** The player's own half, with the net at the top, and how the shots from each row of it ended. */
export function HitFromCard({ summary, onOpen }: { summary: Summary; onOpen: OpenFigure }): ReactElement {
  const { t } = useText();
  const colors = useColors();
  const {
    hitFrom,
    zones: { format },
  } = summary;
  const title = t('summary.hitFrom');
  if (ROWS.every((row) => hitFrom[row].of === 0))
    return <EmptyCard title={title} why={t('summary.noHitFrom')} />;
  const areas = ROWS.map((row) => ({ box: rowBox(format, row), fill: colors.court }));
  return (
    <Card title={title} note={t('summary.hitFromNote')}>
      <View className="relative">
        <HalfCourt half="defence" format={format} size={SIZE} edge={EDGE} areas={areas} />
        <View className="absolute inset-x-0" style={{ top: EDGE }}>
          {ROWS.map((row) => {
            const figure = hitFrom[row];
            const name = joined(title, t(`zoneRow.${row}`));
            return (
              <Tappable
                key={row}
                testID={`from-${row}`}
                aria-label={joined(name, rateWithCount(figure), othersRate(t, figure))}
                className="flex-row items-center gap-2"
                style={{ height: ROW_HEIGHT }}
                onPress={() => onOpen({ title: name, figure })}
              >
                <Text kind="tag" tight whole className="text-center" style={{ width: SIZE }}>
                  {rateWithCount(figure)}
                </Text>
                <View className="flex-1 gap-1 pb-1">
                  <Text kind="secondary" tight whole>
                    {t(`zoneRow.${row}`)}
                  </Text>
                  <Meter share={shareOf(figure) ?? 0} others={figure.others} color={colors.won} />
                </View>
              </Tappable>
            );
          })}
        </View>
      </View>
    </Card>
  );
}
