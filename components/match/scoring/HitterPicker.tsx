import type { ReactElement } from 'react';
import { useNameOf } from '@/components/shared/names';
import { SideBadge } from '@/components/shared/SideBadge';
import { Choice } from '@/components/ui/Choice';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import { type Lineup, SIDES } from '@/services/rules/model';
import { playersOn, slotName } from '@/services/rules/sides';

interface Props {
  lineup: Lineup;
  value: string | null;
  onChange: (playerId: string) => void;
}

export function HitterPicker({ lineup, value, onChange }: Props): ReactElement {
  const { t } = useText();
  const nameOf = useNameOf();
  return (
    <View role="radiogroup" aria-label={t('rally.whoHit')} className="flex-row gap-1.5">
      {SIDES.map((side) => (
        <View key={side} className="flex-1 gap-1.5">
          {playersOn(lineup, side).map((id) => (
            <Choice
              key={id}
              testID={`hitter-${slotName(lineup, id)}`}
              label={nameOf(id)}
              lines={2}
              leading={<SideBadge side={side} />}
              selected={id === value}
              className="grow"
              onPress={() => onChange(id)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
