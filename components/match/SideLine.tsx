import type { ReactElement, ReactNode } from 'react';
import { useNameOf, usePlayerOf } from '@/components/shared/names';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import { isolated } from '@/services/export/isolate';
import { teamsOn } from '@/services/export/phrases';
import type { Match, Side } from '@/services/rules/model';
import { playersOn } from '@/services/rules/sides';

interface Props {
  match: Match;
  side: Side;
  leading?: ReactNode;
  /** Given to the names, if this side won. */
  winnerTestID?: string;
  /** The side's scores. */
  children: ReactNode;
}

/** One side of a result: its players and team, a tick if it won, and how it ended the match if it did. */
export function SideLine({ match, side, leading, winnerTestID, children }: Props): ReactElement {
  const { t } = useText();
  const nameOf = useNameOf();
  const playerOf = usePlayerOf();
  const ids = playersOn(match, side);
  const teams = teamsOn({ playerOf }, match, side);
  const hasWon = match.winnerSide === side;
  const hasLost = match.winnerSide !== null && !hasWon;
  // A walkover is written beside the side that gets it, as on a draw.
  const isEnder = match.ending?.kind === 'walkover' ? hasWon : match.ending?.side === side;
  return (
    <View className="flex-row items-center gap-1.5">
      {leading}
      <View
        testID={hasWon ? winnerTestID : undefined}
        className="flex-1 flex-row flex-wrap items-center gap-x-1.5"
      >
        {ids.map((id, at) => (
          <Text
            key={at}
            kind={hasWon ? 'row' : 'body'}
            tone={hasLost ? 'soft' : 'ink'}
            whole
            numberOfLines={2}
            className="max-w-full"
          >
            {`${isolated(playerOf(id)?.name ?? nameOf(id))}${at < ids.length - 1 ? '\u00A0/' : ''}`}
          </Text>
        ))}
        {teams.length > 0 && (
          <Text kind="caption" tone="muted" whole className="max-w-full">
            {teams.map(isolated).join(' / ')}
          </Text>
        )}
        {match.ending && isEnder && (
          <Text kind="tag" tone={hasWon ? 'accent' : 'lost'} whole>
            {t(`endingKind.${match.ending.kind}`)}
          </Text>
        )}
      </View>
      {hasWon && (
        <View accessible role="img" aria-label={t('match.winner')}>
          <Icon name="check-circle" size={18} tone="accent" />
        </View>
      )}
      {children}
    </View>
  );
}
