import type { ReactElement } from 'react';
import { useNameOf } from '@/components/shared/names';
import { SideBadge } from '@/components/shared/SideBadge';
import { Choice } from '@/components/ui/Choice';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import type { Format, Side } from '@/services/rules/model';
import { type Seats, seatsOn, type SlotName } from './seats';

interface Props {
  format: Format;
  seats: Seats;
  /** The place that the next pick fills. */
  active?: SlotName;
  /** The picker shows the places too, and takes over their test ids. */
  isCovered?: boolean;
  onPick: (slot: SlotName) => void;
}

/** The match's players on either side of a net line. */
export function LineupSlots({ format, seats, active, isCovered, onPick }: Props): ReactElement {
  const { t } = useText();
  const nameOf = useNameOf();
  const half = (side: Side): ReactElement => (
    <View className="flex-row items-center gap-2">
      <SideBadge side={side} />
      {seatsOn(format, side).map((slot) => {
        const id = seats[slot];
        const label = id ? nameOf(id) : t('setup.choosePlayer');
        return (
          <Choice
            key={slot}
            testID={isCovered ? undefined : `slot-${slot}`}
            label={label}
            aria-label={`${t('setup.slot', { side, number: slot[1] })}: ${label}`}
            leading={!id && <Icon name="add" size={18} tone="accent" />}
            selected={active && slot === active}
            className="flex-1 self-stretch"
            onPress={() => onPick(slot)}
          />
        );
      })}
    </View>
  );
  return (
    <View className="gap-1">
      {half('A')}
      <View aria-hidden className="flex-row items-center gap-2">
        <View className="h-px flex-1 bg-field" />
        <Text kind="caption" tone="muted" tight>
          {t('ending.net')}
        </Text>
        <View className="h-px flex-1 bg-field" />
      </View>
      {half('B')}
    </View>
  );
}
