import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { LineChart } from '@/components/charts/LineChart';
import { othersRate } from '@/components/charts/wording';
import { Card, EmptyCard } from '@/components/layout/Card';
import { useNameOf } from '@/components/shared/names';
import { joined } from '@/components/shared/wording';
import { useColors } from '@/components/ui/theme';
import { useText } from '@/hooks/useText';
import { isJudged, type ZoneFigures, zonePercent } from '@/services/analysis/zone-figures';
import { columnOf, rowOf, STRONG_RATE, WEAK_RATE, ZONES } from '@/services/analysis/zones';
import { underShot, zoneName, zoneRate } from './wording';

/** The zones along the axis. The gaps break the line between rows, whose ends are not neighbours on court. */
const PLACES = [0, 1, 2, null, 3, 4, 5, null, 6, 7, 8] as const;

export function ZoneRateCard({ zones, playerId }: { zones: ZoneFigures; playerId: string }): ReactElement {
  const { t } = useText();
  const nameOf = useNameOf();
  const colors = useColors();
  const { attack, hands } = zones;
  const title = underShot(t, t('zones.rateTitle'), zones);
  const figures = PLACES.map((zone) => (zone !== null && attack[zone].of > 0 ? attack[zone] : null));
  if (!figures.some(Boolean)) return <EmptyCard title={title} why={t('zones.noSpots')} />;
  const rates = figures.map((figure) => figure && zonePercent(figure));
  return (
    <Card title={title} note={t('zones.rateNote')}>
      <LineChart
        testID="zone-rates"
        summary={ZONES.map((zone) =>
          joined(
            `${zoneName(t, 'attack', zone, hands)}: ${zoneRate(attack[zone])}`,
            othersRate(t, attack[zone]),
          ),
        ).join('. ')}
        series={[
          {
            label: nameOf(playerId),
            color: colors.won,
            shape: 'circle',
            line: 'solid',
            values: rates,
            dotAt: (at) => (isJudged(figures[at]!) ? 'solid' : 'hollow'),
            textAt: (at) => String(rates[at]),
          },
          {
            label: t('others.name'),
            color: colors.ink,
            shape: 'tick',
            values: figures.map((figure) => (figure && figure.others !== null ? figure.others * 100 : null)),
            dotAt: () => 'solid',
            textAt: () => null,
          },
        ]}
        xLabel={t('zones.zoneAxis')}
        yLabel={t('zones.rateAxis')}
        xTicks={PLACES.flatMap((zone, position) => {
          if (zone === null) return [];
          const row = columnOf(zone) === 'centre' ? [t(`zoneRow.${rowOf(zone)}`)] : [];
          return [{ position, lines: [t(`zoneColumnShort.${columnOf(zone)}`), ...row] }];
        })}
        yMax={100}
        yTicks={[0, WEAK_RATE * 100, STRONG_RATE * 100, 100]}
        underlay={({ x, top, bottom }) => (
          <Path
            d={PLACES.map((zone, at) => (zone === null ? `M${x(at)} ${top}V${bottom + 40}` : '')).join('')}
            stroke={colors.line}
          />
        )}
      />
    </Card>
  );
}
