import { memo, type ReactElement } from 'react';
import { useNameOf } from '@/components/shared/names';
import { SideBadge } from '@/components/shared/SideBadge';
import { sideNames } from '@/components/shared/wording';
import { Text } from '@/components/ui/Text';
import { SIDE_CLASSES } from '@/components/ui/theme';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import type { MatchRecord, PlayState, Side } from '@/services/rules/model';
import { stakesFor } from '@/services/rules/progress';
import { otherSide, scoreOf } from '@/services/rules/sides';
import { useShortNames } from './short-names';

interface Props {
  record: MatchRecord;
  state: PlayState;
  width: number;
  leftSide: Side;
}

interface SideProps {
  side: Side;
  isLeft: boolean;
  names: string;
  games: number;
  score: number;
  isServing: boolean;
  hasGamePoint: boolean;
}

// What a side's frame and score take from its half of the board.
const AROUND_NAMES = 66;

const SideScore = memo(function SideScore({
  side,
  isLeft,
  names,
  games,
  score,
  isServing,
  hasGamePoint,
}: SideProps): ReactElement {
  const { t } = useText();
  const { border, tint } = SIDE_CLASSES[side];
  const direction = isLeft ? 'flex-row' : 'flex-row-reverse';
  return (
    <View
      className={`flex-1 items-center gap-1 rounded-xl border-2 px-1.5 ${direction} ${isServing ? `${border} ${tint}` : 'border-transparent bg-page'}`}
    >
      <View className="flex-1">
        <Text kind="tag" tone={side} tight whole className={isLeft ? 'text-left' : 'text-right'}>
          {names}
        </Text>
        <View className={`items-center gap-1 ${direction}`}>
          <SideBadge side={side} />
          <Text testID={`games-${side}`} kind="caption" tone="soft" tight whole className="shrink">
            {t('scoring.gamesWon', { count: games })}
          </Text>
        </View>
      </View>
      <Text
        testID={`score-${side}`}
        kind="score"
        tone={hasGamePoint ? 'danger' : 'ink'}
        maxFontSizeMultiplier={1}
        className="shrink-0"
      >
        {score}
      </Text>
    </View>
  );
});

function Role({ role, name }: { role: 'server' | 'receiver'; name: string }): ReactElement {
  const { t } = useText();
  return (
    <View className="max-w-[49%] flex-row gap-1">
      <Text kind="caption" tone="muted" tight className="shrink-0">
        {t(`scoring.${role}`)}
      </Text>
      <Text testID={role} kind="tag" tight numberOfLines={1} className="shrink">
        {name}
      </Text>
    </View>
  );
}

export function Scoreboard({ record, state, width, leftSide }: Props): ReactElement {
  const nameOf = useNameOf();
  const shortName = useShortNames(
    record.match,
    (width / 2 - AROUND_NAMES + 10) / record.match.sideA.length - 10,
    12,
  );
  return (
    <>
      <View className="flex-row gap-1.5">
        {[leftSide, otherSide(leftSide)].map((side) => (
          <SideScore
            key={side}
            side={side}
            isLeft={side === leftSide}
            names={sideNames(record.match, side, shortName)}
            games={record.gamesWon[side]}
            score={scoreOf(state, side)}
            isServing={state.servingSide === side}
            hasGamePoint={stakesFor(record, state, side) !== null}
          />
        ))}
      </View>
      <View className="flex-row justify-center gap-3 pb-px pt-[3px]">
        <Role role="server" name={nameOf(state.serverId)} />
        <Role role="receiver" name={nameOf(state.receiverId)} />
      </View>
    </>
  );
}
