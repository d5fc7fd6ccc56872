import type { ReactElement } from 'react';
import { useNameOf } from '@/components/shared/names';
import { SideBadge } from '@/components/shared/SideBadge';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import type { Format, Side } from '@/services/rules/model';
import { type Seats, seatsOn, type SlotName } from './seats';

interface Props {
  format: Format;
  seats: Seats;
  onPick: (slot: SlotName) => void;
}

/** The match's players on either side of a net line. */
export function LineupSlots({ format, seats, onPick }: Props): ReactElement {
  const { t } = useText();
  const nameOf = useNameOf();
  const half = (side: Side): ReactElement => (
    <View className="flex-row items-center gap-2">
      <SideBadge side={side} />
      {seatsOn(format, side).map((slot) => {
        const id = seats[slot];
        const label = id ? nameOf(id) : t('setup.choosePlayer');
        return (
          <Button
            key={slot}
            testID={`slot-${slot}`}
            look="tinted"
            label={label}
            aria-label={`${t('setup.slot', { side, number: slot[1] })}: ${label}`}
            className={`flex-1 self-stretch ${id ? '' : 'border-dashed'}`}
            onPress={() => onPick(slot)}
          />
        );
      })}
    </View>
  );
  return (
    <View className="gap-2">
      {half('A')}
      <View aria-hidden className="flex-row items-center gap-2">
        <View className="h-0.5 flex-1 bg-ink" />
        <Text kind="caption" tone="soft">
          {t('ending.net')}
        </Text>
        <View className="h-0.5 flex-1 bg-ink" />
      </View>
      {half('B')}
    </View>
  );
}
