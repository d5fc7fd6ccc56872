import { memo, type ReactElement } from 'react';
import { useNameOf } from '@/components/shared/names';
import { SideBadge } from '@/components/shared/SideBadge';
import { sideNames } from '@/components/shared/wording';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import { type MatchRecord, type PlayState, type Side, SIDES } from '@/services/rules/model';
import { stakesFor } from '@/services/rules/progress';
import { scoreOf } from '@/services/rules/sides';

interface SideProps {
  side: Side;
  names: string;
  games: number;
  score: number;
  isServing: boolean;
  hasGamePoint: boolean;
}

const SERVING = { A: 'border-teal-500 bg-teal-50', B: 'border-orange-600 bg-orange-50' } as const;

const SideScore = memo(function SideScore({
  side,
  names,
  games,
  score,
  isServing,
  hasGamePoint,
}: SideProps): ReactElement {
  const { t } = useText();
  const direction = side === 'A' ? 'flex-row' : 'flex-row-reverse';
  return (
    <View
      className={`flex-1 items-center gap-1 rounded-xl border-2 px-1.5 ${direction} ${isServing ? SERVING[side] : 'border-transparent bg-page'}`}
    >
      <View className="flex-1 gap-0.5">
        <Text
          kind="tag"
          tone={side}
          tight
          numberOfLines={1}
          className={side === 'A' ? 'text-left' : 'text-right'}
        >
          {names}
        </Text>
        <View className={`items-center gap-1 ${direction}`}>
          <SideBadge side={side} />
          <Text
            testID={`games-${side}`}
            kind="caption"
            tone="soft"
            tight
            numberOfLines={1}
            className="shrink"
          >
            {t('scoring.gamesWon', { count: games })}
          </Text>
        </View>
      </View>
      <Text
        testID={`score-${side}`}
        kind="score"
        tone={hasGamePoint ? 'danger' : 'ink'}
        tight
        className="shrink-0 py-1"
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

export function Scoreboard({ record, state }: { record: MatchRecord; state: PlayState }): ReactElement {
  const nameOf = useNameOf();
  return (
    <View className="gap-1 px-2 py-1">
      <View className="flex-row gap-1.5">
        {SIDES.map((side) => (
          <SideScore
            key={side}
            side={side}
            names={sideNames(record.match, side, nameOf)}
            games={record.gamesWon[side]}
            score={scoreOf(state, side)}
            isServing={state.servingSide === side}
            hasGamePoint={stakesFor(record, state, side) !== null}
          />
        ))}
      </View>
      <View className="flex-row justify-center gap-2">
        <Role role="server" name={nameOf(state.serverId)} />
        <Role role="receiver" name={nameOf(state.receiverId)} />
      </View>
    </View>
  );
}
