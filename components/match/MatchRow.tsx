import type { ReactElement } from 'react';
import { CardRow } from '@/components/layout/Card';
import { useNameOf } from '@/components/shared/names';
import { joined, scoreLine, versus } from '@/components/shared/wording';
import { Pill, type PillLook } from '@/components/ui/Pill';
import type { TappableProps } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import type { Match, MatchRecord } from '@/services/rules/model';
import { countedGames } from '@/services/rules/progress';

const STATUS_LOOKS = {
  in_progress: 'accent',
  completed: 'won',
  abandoned: 'grey',
  damaged: 'lost',
  newerData: 'lost',
} as const satisfies Record<string, PillLook>;

export type ShownStatus = keyof typeof STATUS_LOOKS;

export function StatusBadge({ status }: { status: ShownStatus }): ReactElement {
  const { t } = useText();
  return <Pill label={t(`status.${status}`)} look={STATUS_LOOKS[status]} />;
}

interface Props extends TappableProps {
  match: Match;
  /** Gives the game scores, once it is read. */
  record?: MatchRecord;
  status: ShownStatus;
}

export function MatchRow({ match, record, status, ...props }: Props): ReactElement {
  const { t, day } = useText();
  const nameOf = useNameOf();
  return (
    <CardRow
      testID={`match-${match.id}`}
      title={versus(t, match, nameOf)}
      subtitle={joined(day(match.date), match.title)}
      {...props}
    >
      <View className="flex-row items-center justify-between gap-2 pt-1">
        <Text kind="label" className="shrink">
          {record &&
            countedGames(record)
              .map(({ game }) => scoreLine(game))
              .join(', ')}
        </Text>
        <StatusBadge status={status} />
      </View>
    </CardRow>
  );
}
