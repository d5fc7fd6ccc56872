import type { ReactElement } from 'react';
import { CountMeter, Meter } from '@/components/charts/Meter';
import { othersRate, rateWithCount, wonOf } from '@/components/charts/wording';
import type { Frame } from '@/components/court/projection';
import { joined } from '@/components/shared/wording';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import {
  mostIn,
  type Verdict,
  verdictOf,
  type ZoneFigures,
  zonePercent,
} from '@/services/analysis/zone-figures';
import type { Half, Zone } from '@/services/analysis/zones';
import { zoneName, zoneRate } from './wording';

export type OpenZone = (half: Half, zone: Zone) => void;

const BADGES = {
  strong: { arrow: 'border-b-[7px] border-b-won-ink', tone: 'won', ground: 'border-won bg-won-tint' },
  weak: { arrow: 'border-t-[7px] border-t-lost-ink', tone: 'lost', ground: 'border-lost bg-lost-tint' },
} as const;

export function VerdictBadge({
  verdict,
  text,
  isSmall,
}: {
  verdict: Verdict;
  text: string;
  isSmall?: boolean;
}): ReactElement {
  const { arrow, tone, ground } = BADGES[verdict];
  return (
    <View className={`max-w-full flex-row items-center gap-px rounded border px-px ${ground}`}>
      <View className={`border-x-[3.5px] border-x-transparent ${arrow}`} />
      <Text kind={isSmall ? 'fine' : 'tag'} tone={tone} tight whole className="shrink">
        {text}
      </Text>
    </View>
  );
}

interface Props {
  zones: ZoneFigures;
  half: Half;
  zone: Zone;
  frame: Frame;
  /** The colour that can be read on the cell. */
  ink: string;
  /** Leaves out the figures, where spots are drawn. */
  isBare: boolean;
  /** Without it the cell is part of a still picture. */
  onZone?: OpenZone;
}

const CELL = 'absolute items-center justify-center';
const SMALL_BELOW = 48;

/** One zone's figures, laid over the court. */
export function ZoneCell({ zones, half, zone, frame, ink, isBare, onZone }: Props): ReactElement {
  const { t } = useText();
  const figure = zones[half][zone];
  const isAttack = half === 'attack';
  const isSmall = frame.width < SMALL_BELOW;
  const verdict = isAttack ? verdictOf(figure) : null;
  const label = joined(
    `${zoneName(t, half, zone, zones.hands)}: ${isAttack ? zoneRate(figure) : rateWithCount(figure)}`,
    verdict && t(`zones.verdict.${verdict}`),
    othersRate(t, figure),
  );
  const inked = { tone: 'given', tight: true, whole: true, style: { color: ink } } as const;
  const rate = `${zonePercent(figure)}%`;
  const figures = !isBare && (
    <>
      <Text {...inked} kind={!isAttack ? 'row' : isSmall ? 'fine' : 'caption'}>
        {isAttack ? `${wonOf(figure)} ` : figure.count}
      </Text>
      {verdict && <VerdictBadge verdict={verdict} text={rate} isSmall={isSmall} />}
      {isAttack && !verdict && figure.of > 0 && (
        <Text {...inked} kind={isSmall ? 'fine' : 'tag'}>
          {rate}
        </Text>
      )}
      {onZone && figure.of > 0 && (
        <View className="mt-1.5 w-2/3">
          {isAttack ? (
            <Meter isFine share={figure.count / figure.of} others={figure.others} color={ink} />
          ) : (
            <CountMeter isFine figure={figure} most={mostIn(zones, half)} color={ink} />
          )}
        </View>
      )}
    </>
  );
  return onZone ? (
    <Tappable
      testID={`${half}-zone-${zone}`}
      aria-label={label}
      className={CELL}
      style={frame}
      onPress={() => onZone(half, zone)}
    >
      {figures}
    </Tappable>
  ) : (
    <View accessible role="img" aria-label={label} className={CELL} style={frame}>
      {figures}
    </View>
  );
}
