import type { ReactElement } from 'react';
import { joined } from '@/components/shared/wording';
import { Pill } from '@/components/ui/Pill';
import { Tappable, type TappableProps } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { SOFT_SHADOW } from '@/constants/tokens';
import { useText } from '@/hooks/useText';
import { type Match, type MatchRecord, SIDES } from '@/services/rules/model';
import { gamesInResult } from '@/services/rules/progress';
import { scoreOf } from '@/services/rules/sides';
import { SideLine } from './SideLine';
import { type MatchFault, StatusBadge } from './StatusBadge';

interface Props extends TappableProps {
  match: Match;
  /** Gives the game scores, once it is read. */
  record?: MatchRecord;
  fault?: MatchFault;
  /** For a list that is not grouped by day. */
  showsDate?: boolean;
}

/** A match as a result: a line for each side, and a column for each game. */
export function MatchRow({ match, record, fault, showsDate, ...props }: Props): ReactElement {
  const { t, day } = useText();
  const games = record ? gamesInResult(record) : [];
  return (
    <Tappable
      testID={`match-${match.id}`}
      className="gap-1.5 rounded-xl border border-line bg-surface px-4 pb-3 pt-2.5"
      style={SOFT_SHADOW}
      {...props}
    >
      <View className="flex-row items-center gap-2">
        <Text kind="caption" tone="muted" numberOfLines={showsDate ? 2 : 1} className="flex-1">
          {joined(showsDate && day(match.date), match.title || t(`format.${match.format}`))}
        </Text>
        {match.isGuessed && !fault ? (
          <Pill look="notice" label={t('matches.guessed')} />
        ) : (
          <StatusBadge match={match} fault={fault} />
        )}
      </View>
      {SIDES.map((side) => (
        <SideLine key={side} match={match} side={side}>
          {games.map(({ game }) => (
            <Text
              key={game.index}
              testID={`listed-score-${side}${game.index}`}
              kind={game.winnerSide === side ? 'row' : 'body'}
              tone={game.winnerSide === side ? 'ink' : 'muted'}
              tight
              numberOfLines={1}
              className="w-7 text-right"
            >
              {scoreOf(game, side)}
            </Text>
          ))}
        </SideLine>
      ))}
    </Tappable>
  );
}
