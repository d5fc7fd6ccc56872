import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { lineupOf, type Seats, type SlotName, withSeat } from '@/components/match/seats';
import { PlayerPicker } from '@/components/player/PlayerPicker';
import { useLibrary } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import type { Format } from '@/services/rules/model';
import { everyoneIn } from '@/services/rules/sides';
import { NewPlayerDialog } from '../player/NewPlayerDialog';

interface Props {
  slot: SlotName;
  format: Format;
  seats: Seats;
  onChange: (seats: Seats) => void;
  onDismiss: () => void;
}

/** Fills one place in a match from the player list, or with a new player. */
export function SeatPicker({ slot, format, seats, onChange, onDismiss }: Props): ReactElement {
  const { t } = useText();
  const { players } = useLibrary();
  const [newName, setNewName] = useState<string | null>(null);
  const seat = (playerId: string): void => {
    Keyboard.dismiss();
    onChange(withSeat(seats, slot, playerId));
    onDismiss();
  };
  return (
    <>
      <PlayerPicker
        title={t('setup.slot', { side: slot[0], number: slot[1] })}
        players={players}
        takenIds={everyoneIn(lineupOf(format, seats)).filter((id) => id !== seats[slot])}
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
