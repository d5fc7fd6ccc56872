import type { ReactElement } from 'react';
import type { OpenFigure } from '@/components/charts/FigureSheet';
import { Meter } from '@/components/charts/Meter';
import { useNameOf } from '@/components/shared/names';
import { joined } from '@/components/shared/wording';
import { Pill } from '@/components/ui/Pill';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import type { Finding } from '@/services/analysis/findings';
import type { Summary } from '@/services/analysis/summary';
import { FindingPicture } from './FindingPicture';
import { findingWords } from './wording';

interface Props {
  summary: Summary;
  finding: Finding;
  onOpen: OpenFigure;
}

/** One finding, set closer the more of them share the card. */
export function FindingRow({ summary: { findings, zones, profile }, finding, onOpen }: Props): ReactElement {
  const { t } = useText();
  const nameOf = useNameOf();
  const colors = useColors();
  const { opponentId } = profile.filter;
  const { figure } = finding;
  const outcome = finding.isStrength ? 'won' : 'lost';
  const { mark, title, sentence, scope } = findingWords(
    t,
    finding,
    zones.hands,
    opponentId && nameOf(opponentId),
  );
  const control = { testID: `finding-${finding.id}`, onPress: () => onOpen({ title, figure }) };
  const meter = <Meter share={figure.count / figure.of} others={figure.others} color={colors[outcome]} />;
  const scopeText = (
    <Text kind="caption" tone="muted" tight className="shrink">
      {scope}
    </Text>
  );

  if (findings.length === 1) {
    return (
      <Tappable {...control} className="grow gap-2 py-3">
        <View className="flex-row items-center gap-2">
          <Pill look={outcome} label={mark} />
          <Text kind="section" tight whole className="flex-1">
            {title}
          </Text>
        </View>
        <View className="grow flex-row items-center gap-3">
          <FindingPicture finding={finding} size={88} />
          <Text className="flex-1">{sentence}</Text>
        </View>
        {meter}
        {scopeText}
      </Tappable>
    );
  }
  const isRoomy = findings.length === 2;
  return (
    <Tappable
      {...control}
      className={`grow flex-row items-center gap-2 py-1 ${finding === findings[0] ? '' : 'border-t border-line'}`}
    >
      <FindingPicture finding={finding} size={isRoomy ? 64 : 48} />
      <View className={isRoomy ? 'flex-1 gap-1' : 'flex-1'}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text kind="label" tone={outcome} tight className="shrink">
            {joined(mark, title)}
          </Text>
          {scopeText}
        </View>
        <Text kind={isRoomy ? 'secondary' : 'caption'}>{sentence}</Text>
        {isRoomy && meter}
      </View>
    </Tappable>
  );
}
