import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import type { OpenFigure } from '@/components/charts/FigureSheet';
import { Meter } from '@/components/charts/Meter';
import { useCardWidth } from '@/components/layout/Page';
import { useNameOf } from '@/components/shared/names';
import { joined } from '@/components/shared/wording';
import { Pill } from '@/components/ui/Pill';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { View } from '@/components/ui/View';
import { CARD_PADDING } from '@/constants/tokens';
import { useText } from '@/hooks/useText';
import type { Summary } from '@/services/analysis/summary';
import { FindingPicture } from './FindingPicture';
import { findingWords, whyNoFindings } from './wording';

interface Props {
  summary: Summary;
  onOpen: OpenFigure;
}

const CARD = 'gap-1 rounded-xl border border-line bg-surface p-3';
const GAP = 8;
const PEEK = 28;
const NARROW = 340;
const WIDE = 640;

function FindingCard({ summary, at, width, onOpen }: Props & { at: number; width: number }): ReactElement {
  const { t } = useText();
  const nameOf = useNameOf();
  const colors = useColors();
  const { findings, zones, profile } = summary;
  const { opponentId } = profile.filter;
  const finding = findings[at];
  const { figure } = finding;
  const outcome = finding.isStrength ? 'won' : 'lost';
  const { mark, title, sentence, scope } = findingWords(
    t,
    finding,
    zones.hands,
    opponentId && nameOf(opponentId),
  );
  return (
    <Tappable
      testID={`finding-${finding.id}`}
      className={CARD}
      style={{ width }}
      onPress={() => onOpen({ title, figure })}
    >
      <View className="flex-row items-center gap-2">
        <Pill look={outcome} label={mark} />
        <Text kind="row" tight whole className="flex-1">
          {title}
        </Text>
      </View>
      <View className="grow flex-row items-center gap-3">
        <FindingPicture finding={finding} />
        <View className="flex-1 gap-2">
          <Text kind="secondary">{sentence}</Text>
          <Meter share={figure.count / figure.of} others={figure.others} color={colors[outcome]} />
        </View>
      </View>
      <Text kind="caption" tone="muted" numberOfLines={1}>
        {joined(findings.length > 1 && t('finding.place', { place: at + 1, of: findings.length }), scope)}
      </Text>
    </Tappable>
  );
}

/** The findings stand side by side in room that is kept for them, so that their coming moves nothing. */
export function Findings(props: Props): ReactElement {
  const { t } = useText();
  const { findings, profile } = props.summary;
  const room = useCardWidth() + 2 * (CARD_PADDING + 1);
  const { fontScale } = useWindowDimensions();
  // Larger text needs more lines, and taller ones.
  const minHeight = 90 + (room < NARROW ? 140 : 100) * fontScale ** 2;
  if (findings.length === 0) {
    return (
      <View testID="no-findings" className={`justify-center ${CARD}`} style={{ minHeight }}>
        {profile.others && (
          <Text kind="row" className="text-center">
            {t('finding.none')}
          </Text>
        )}
        <Text kind="secondary" tone="soft" className="text-center">
          {profile.others ? whyNoFindings(t, profile) : t('finding.looking')}
        </Text>
      </View>
    );
  }
  const abreast = Math.min(findings.length, room < WIDE ? 1 : 2);
  const width = (room - (findings.length > abreast ? PEEK : 0) - GAP * (abreast - 1)) / abreast;
  return (
    <ScrollView
      horizontal
      snapToInterval={width + GAP}
      decelerationRate="fast"
      contentContainerStyle={{ gap: GAP, minHeight }}
    >
      {findings.map(({ id }, at) => (
        <FindingCard key={id} {...props} at={at} width={width} />
      ))}
    </ScrollView>
  );
}
