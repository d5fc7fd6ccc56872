import { type ReactElement, useState } from 'react';
import { LineupSlots } from '@/components/match/LineupSlots';
import { recentPairs, recentPlayers } from '@/components/match/recent';
import { lineupOf, type Seats, type SlotName, withSeat } from '@/components/match/seats';
import { SeatShortcuts } from '@/components/match/SeatShortcuts';
import { PlayerPicker } from '@/components/player/PlayerPicker';
import { View } from '@/components/ui/View';
import { useLibrary } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import type { Format } from '@/services/rules/model';
import { everyoneIn } from '@/services/rules/sides';
import { NewPlayerDialog } from '../player/NewPlayerDialog';

interface Props {
  slot: SlotName;
  format: Format;
  seats: Seats;
  onSlot: (slot: SlotName) => void;
  onChange: (seats: Seats) => void;
  onDismiss: () => void;
}

/** Fills one place in a match from the player list, or with a new player. */
export function SeatPicker({ slot, format, seats, onSlot, onChange, onDismiss }: Props): ReactElement {
  const { t } = useText();
  const { players, matches } = useLibrary();
  const [newName, setNewName] = useState<string | null>(null);
  const seat = (playerId: string): void => {
    setNewName(null);
    onChange(withSeat(seats, slot, playerId));
  };
  return (
    <>
      <PlayerPicker
        title={t('setup.slot', { side: slot[0], number: slot[1] })}
        players={players}
        recentIds={recentPlayers(matches)}
        takenIds={everyoneIn(lineupOf(format, seats)).filter((id) => id !== seats[slot])}
        header={
          <View className="gap-3 px-1 pb-2 pt-1">
            <LineupSlots format={format} seats={seats} active={slot} onPick={onSlot} />
            <SeatShortcuts
              slot={slot}
              format={format}
              seats={seats}
              pairs={recentPairs(matches)}
              onChange={onChange}
            />
          </View>
        }
        onPick={seat}
        onCreate={setNewName}
        onDismiss={onDismiss}
      />
      {newName !== null && (
        <NewPlayerDialog name={newName} onSaved={({ id }) => seat(id)} onDismiss={() => setNewName(null)} />
      )}
    </>
  );
}
