import type { ReactElement } from 'react';
import { useNameOf } from '@/components/shared/names';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import type { Format } from '@/services/rules/model';
import type { Pair } from './recent';
import { allSeats, pairFits, type Seats, type SlotName, withPair, withSeat } from './seats';

interface Props {
  slot: SlotName;
  format: Format;
  seats: Seats;
  pairs: readonly Pair[];
  onChange: (seats: Seats) => void;
}

const PAIRS_SHOWN = 4;

/** One tap in place of two: a recent pair for an empty place, or a swap for a taken one. */
export function SeatShortcuts({ slot, format, seats, pairs, onChange }: Props): ReactElement | null {
  const { t } = useText();
  const nameOf = useNameOf();
  const isTaken = seats[slot] !== undefined;
  const shortcuts = isTaken
    ? allSeats(format).flatMap((other) => {
        const id = other !== slot && seats[other];
        return id ? { testID: `swap-${other}`, ids: [id], result: withSeat(seats, slot, id) } : [];
      })
    : pairs.slice(0, format === 'doubles' ? PAIRS_SHOWN : 0).map((pair) => ({
        testID: `pair-${pair.join('-')}`,
        ids: pair,
        // One that does not fit keeps its room, so that no name moves between two picks.
        result: pairFits(seats, slot, pair) && withPair(seats, slot, pair),
      }));
  if (shortcuts.length === 0) return null;
  return (
    <View>
      <Text kind="label" tone="soft">
        {t(isTaken ? 'setup.swapWith' : 'setup.recentPairs')}
      </Text>
      <View className="flex-row flex-wrap gap-x-1.5">
        {shortcuts.map(({ testID, ids, result }) => (
          <Chip
            key={testID}
            testID={testID}
            icon={isTaken ? 'swap-vert' : 'people'}
            label={ids.map(nameOf).join(' / ')}
            disabled={!result}
            className={result ? '' : 'opacity-40'}
            onPress={() => result && onChange(result)}
          />
        ))}
      </View>
    </View>
  );
}
