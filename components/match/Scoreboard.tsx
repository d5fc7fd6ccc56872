import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SideBadge } from '@/components/shared/SideBadge';
import { type NameOf, sideNames } from '@/components/shared/wording';
import { Text } from '@/components/ui/Text';
import { useText } from '@/hooks/useText';
import { type MatchRecord, type PlayState, type Side, SIDES } from '@/services/rules/model';
import { stakesFor } from '@/services/rules/progress';
import { scoreOf } from '@/services/rules/sides';

interface Props {
  record: MatchRecord;
  state: PlayState;
  nameOf: NameOf;
}

const SERVING = { A: 'border-teal-500 bg-teal-50', B: 'border-orange-600 bg-orange-50' } as const;

function SideScore({ record, state, nameOf, side }: Props & { side: Side }): ReactElement {
  const { t } = useText();
  const stakes = stakesFor(record, state, side);
  const align = side === 'A' ? 'text-left' : 'text-right';
  return (
    <View
      className={`flex-1 items-center gap-1 rounded-xl border-2 px-1.5 ${side === 'A' ? 'flex-row' : 'flex-row-reverse'} ${state.servingSide === side ? SERVING[side] : 'border-transparent bg-page'}`}
    >
      <View className="flex-1 gap-0.5">
        <Text kind="tag" tone={side} tight numberOfLines={1} className={align}>
          {sideNames(record.match, side, nameOf)}
        </Text>
        <View className={`items-center gap-1 ${side === 'A' ? 'flex-row' : 'flex-row-reverse'}`}>
          <SideBadge side={side} />
          <Text
            testID={`games-${side}`}
            kind="caption"
            tone="soft"
            tight
            numberOfLines={1}
            className="shrink"
          >
            {t('scoring.gamesWon', { count: record.gamesWon[side] })}
          </Text>
        </View>
      </View>
      <Text
        testID={`score-${side}`}
        kind="score"
        tone={stakes ? 'danger' : 'ink'}
        tight
        className="shrink-0 py-1"
      >
        {scoreOf(state, side)}
      </Text>
    </View>
  );
}

function Role({ label, name, testID }: { label: string; name: string; testID: string }): ReactElement {
  return (
    <View className="max-w-[49%] flex-row gap-1">
      <Text kind="caption" tone="muted" tight className="shrink-0">
        {label}
      </Text>
      <Text testID={testID} kind="tag" tight numberOfLines={1} className="shrink">
        {name}
      </Text>
    </View>
  );
}

export function Scoreboard(props: Props): ReactElement {
  const { t } = useText();
  const { state, nameOf } = props;
  return (
    <View className="gap-1 px-2 py-1">
      <View className="flex-row gap-1.5">
        {SIDES.map((side) => (
          <SideScore key={side} side={side} {...props} />
        ))}
      </View>
      <View className="flex-row justify-center gap-2">
        <Role testID="server" label={t('scoring.server')} name={nameOf(state.serverId)} />
        <Role testID="receiver" label={t('scoring.receiver')} name={nameOf(state.receiverId)} />
      </View>
    </View>
  );
}
