import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { OpenFigure } from '@/components/charts/FigureSheet';
import { Card } from '@/components/layout/Card';
import { useCardWidth } from '@/components/layout/Page';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import { mostIn, VERDICTS, type ZoneFigures } from '@/services/analysis/zone-figures';
import type { Half } from '@/services/analysis/zones';
import { underShot } from './wording';
import { type OpenZone, VerdictBadge } from './ZoneCell';
import { ZONE_COURT_ASPECT, ZoneCourt } from './ZoneCourt';
import { type SpotGroups, SpotLegend } from './ZoneSpots';

interface Props {
  zones: ZoneFigures;
  /** Shown in place of the heatmaps. */
  spots?: SpotGroups;
  onZone: OpenZone;
  onOpen: OpenFigure;
  /** Controls, above the court. */
  children?: ReactNode;
}

// The least keeps every zone large enough for a thumb.
const BREADTH = { least: 186, most: 196 };
const KEY_WIDTH = 74;
const HEADER_HEIGHT = 124;

/** Names a half, and says what its colours count. */
function HalfKey({
  zones,
  half,
  hasHeat,
}: {
  zones: ZoneFigures;
  half: Half;
  hasHeat: boolean;
}): ReactElement {
  const { t } = useText();
  const { heat } = useColors();
  return (
    <View className="flex-1 items-start justify-center gap-1">
      <Text kind="tag" tight whole numberOfLines={2}>
        {t(`zones.${half}`)}
      </Text>
      <Text kind="caption" tone="soft" tight whole numberOfLines={2} className="max-w-full">
        {t(`zones.key.${half}`)}
      </Text>
      {half === 'defence' && zones.format === 'doubles' && (
        <Text kind="caption" tone="soft" tight whole className="max-w-full">
          {t('zones.key.pair')}
        </Text>
      )}
      {hasHeat && (
        <View aria-hidden className="flex-row flex-wrap items-center">
          {heat[half].map(({ fill }) => (
            <View key={fill} className="h-2.5 w-2.5 border border-line" style={{ backgroundColor: fill }} />
          ))}
          <Text kind="fine" tone="soft" tight className="pl-1">
            {`0–${mostIn(zones, half)}`}
          </Text>
        </View>
      )}
      {hasHeat && half === 'attack' && (
        <View className="flex-row flex-wrap gap-1">
          {VERDICTS.map((verdict) => (
            <VerdictBadge key={verdict} verdict={verdict} text={t(`zones.verdict.${verdict}`)} />
          ))}
        </View>
      )}
    </View>
  );
}

/** The court, as large as fits on one screen, with each half's key and the net errors alongside. */
export function ZoneCard({ zones, spots, onZone, onOpen, children }: Props): ReactElement {
  const { t } = useText();
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const cardWidth = useCardWidth();
  const sideways = width > height;
  const room = height - top - bottom - HEADER_HEIGHT;
  const fitting = sideways
    ? Math.min(room, cardWidth / ZONE_COURT_ASPECT)
    : Math.min(cardWidth - KEY_WIDTH, room / ZONE_COURT_ASPECT);
  const breadth = Math.max(BREADTH.least, Math.min(BREADTH.most, fitting));
  const netErrors = t('zones.netErrors');
  return (
    <Card title={underShot(t, t('zones.title'), zones)}>
      {children}
      <View testID="zone-court" className={sideways ? 'self-center' : 'flex-row justify-center gap-0.5'}>
        <ZoneCourt zones={zones} breadth={breadth} sideways={sideways} spots={spots} onZone={onZone} />
        <View className={sideways ? 'flex-row-reverse items-start gap-4' : 'max-w-32 flex-1'}>
          <HalfKey zones={zones} half="attack" hasHeat={!spots} />
          <Tappable
            testID="net-errors"
            className="min-h-11 items-center justify-center rounded-lg bg-sunken p-1"
            onPress={() => onOpen({ title: underShot(t, netErrors, zones), figure: zones.netErrors })}
          >
            <Text kind="caption" tone="soft" tight whole numberOfLines={2} className="text-center">
              {netErrors}
            </Text>
            <Text kind="row" tight whole>
              {zones.netErrors.count}
            </Text>
          </Tappable>
          <HalfKey zones={zones} half="defence" hasHeat={!spots} />
        </View>
      </View>
      {spots ? (
        <SpotLegend groups={spots} />
      ) : (
        <Text kind="caption" tone="muted">
          {t('zones.note')}
        </Text>
      )}
    </Card>
  );
}
