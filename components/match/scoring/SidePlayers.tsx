import type { ReactElement } from 'react';
import { useNameOf } from '@/components/shared/names';
import { Text } from '@/components/ui/Text';
import type { Lineup, Side } from '@/services/rules/model';
import { playersOn } from '@/services/rules/sides';

/** A line for each, so that a pair never wraps in the middle of a name. */
export function SidePlayers({ lineup, side }: { lineup: Lineup; side: Side }): ReactElement[] {
  const nameOf = useNameOf();
  const ids = playersOn(lineup, side);
  return ids.map((id) => (
    <Text key={id} kind="label" tone={side} tight whole numberOfLines={ids.length === 1 ? 2 : 1}>
      {nameOf(id)}
    </Text>
  ));
}
