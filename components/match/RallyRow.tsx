import type { ReactElement } from 'react';
import { tv } from 'tailwind-variants/lite';
import { useNameOf } from '@/components/shared/names';
import { rallyEnding, scoreAfter, scoreLine } from '@/components/shared/wording';
import { Pill } from '@/components/ui/Pill';
import { Tappable, type TappableProps } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import type { Match, Rally, Side } from '@/services/rules/model';

const row = tv({
  base: 'min-h-11 flex-row items-center gap-2 border-b border-l-4 border-b-line py-1 pl-1 pr-3',
  variants: {
    selected: { true: 'border-l-accent bg-accent-tint', false: 'border-l-surface bg-surface' },
    isFirst: { true: 'rounded-t-xl' },
    isLast: { true: 'rounded-b-xl' },
  },
});

interface Props extends TappableProps {
  match: Match;
  rally: Rally;
  /** For a Set score, of which `rally` is the last: how many points it added. */
  filledCount?: number;
  /** Whom "Won" and "Lost" speak of, and whose score comes first. By default, the hitter and Side A. */
  side?: Side | null;
  isCounted?: boolean;
  selected?: boolean;
  isFirst?: boolean;
  isLast?: boolean;
}

export function RallyRow({
  match,
  rally,
  filledCount,
  side,
  isCounted = true,
  selected,
  isFirst,
  isLast,
  children,
  ...props
}: Props): ReactElement {
  const { t } = useText();
  const nameOf = useNameOf();
  const viewer = side ?? rally.hitterSide;
  const outcome = rally.pointTo === viewer ? 'won' : 'lost';
  const ending = rallyEnding(t, match.format, rally);
  const [title, subtitle] = filledCount
    ? [t('setScore.title'), t('match.filled', { count: filledCount })]
    : rally.hitterId
      ? [nameOf(rally.hitterId), ending]
      : [ending];
  const marker = viewer
    ? ({ look: outcome, label: t(`rally.${outcome}`) } as const)
    : { look: rally.pointTo, label: `${rally.pointTo} +1` };
  // Within a Set score the order of the points, and so the running score, is unknown.
  const hasScore = isCounted && Boolean(filledCount || !rally.filled);
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      className={row({ selected: Boolean(selected), isFirst, isLast })}
      {...props}
    >
      <Text kind="caption" tone="soft" tight whole className="min-w-6 text-center">
        {rally.filled ? '…' : rally.seq}
      </Text>
      <View className="flex-1">
        <Text kind="label" whole numberOfLines={2}>
          {title}
        </Text>
        {subtitle && (
          <Text kind="caption" tone="soft" whole numberOfLines={2}>
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {!isCounted && <Pill look="grey" label={t('rally.notCounted')} />}
      {isCounted && !filledCount && <Pill {...marker} />}
      {hasScore && (
        <Text kind="label" tight whole className="min-w-12 text-right">
          {side === 'B'
            ? scoreLine({ scoreA: rally.scoreBAfter, scoreB: rally.scoreAAfter })
            : scoreAfter(rally)}
        </Text>
      )}
    </Tappable>
  );
}
