import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { LineupSlots } from '@/components/match/LineupSlots';
import { lineupOf, nextEmptySeat, type Seats, type SlotName } from '@/components/match/seats';
import type { Format, Lineup } from '@/services/rules/model';
import { SeatPicker } from './SeatPicker';

interface LineupChoice {
  lineup: Lineup & { format: Format };
  /** Also asks for the first player that the format lacks. */
  chooseFormat: (format: Format) => void;
  /** The places, for the form. */
  slots: ReactElement;
  /** The picker of the tapped place, for the screen's sheet. It moves on until no place is empty. */
  picker: ReactElement | null;
}

export function useLineupChoice(initialFormat: Format, initialSeats: Seats): LineupChoice {
  const [format, setFormat] = useState(initialFormat);
  const [seats, setSeats] = useState(initialSeats);
  const [picking, setPicking] = useState<SlotName | null>(null);
  function pick(slot: SlotName | null): void {
    // The title's keyboard, or that of the last search, would hide the players.
    Keyboard.dismiss();
    setPicking(slot);
  }
  return {
    lineup: { format, ...lineupOf(format, seats) },
    chooseFormat(chosen) {
      setFormat(chosen);
      pick(nextEmptySeat(chosen, seats));
    },
    slots: <LineupSlots format={format} seats={seats} isCovered={picking !== null} onPick={pick} />,
    picker: picking && (
      <SeatPicker
        slot={picking}
        format={format}
        seats={seats}
        onSlot={pick}
        onChange={(changed) => {
          setSeats(changed);
          pick(nextEmptySeat(format, changed, picking));
        }}
        onDismiss={() => pick(null)}
      />
    ),
  };
}
