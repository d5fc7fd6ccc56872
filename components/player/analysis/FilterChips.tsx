import type { ReactElement, ReactNode } from 'react';
import { useNameOf } from '@/components/shared/names';
import { Chip } from '@/components/ui/Chip';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import type { MatchFilter } from '@/services/analysis/filter';
import type { Match } from '@/services/rules/model';
import { filterParts } from './wording';

interface Props {
  filter: MatchFilter;
  matches: readonly Match[];
  onChange: (change: Partial<MatchFilter>) => void;
  /** Controls that stand before the chips. */
  children?: ReactNode;
}

/** Names each filter in force. A tap clears it. */
export function FilterChips({ filter, matches, onChange, children }: Props): ReactElement {
  const parts = filterParts(useText(), useNameOf(), filter, matches);
  return (
    <View className="-my-1.5 flex-row flex-wrap gap-x-1.5">
      {children}
      {parts.map(({ key, label, cleared }) => (
        <Chip key={key} clears testID={`clear-${key}`} label={label} onPress={() => onChange(cleared)} />
      ))}
    </View>
  );
}
