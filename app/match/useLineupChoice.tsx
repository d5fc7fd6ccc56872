import { type ReactElement, useState } from 'react';
import { LineupSlots } from '@/components/match/LineupSlots';
import { lineupOf, type Seats, type SlotName } from '@/components/match/seats';
import type { Format, Lineup } from '@/services/rules/model';
import { SeatPicker } from './SeatPicker';

interface LineupChoice {
  lineup: Lineup & { format: Format };
  /** The places, for the form. */
  slots: ReactElement;
  /** The picker of the tapped place, for the screen's sheet. */
  picker: ReactElement | null;
}

export function useLineupChoice(format: Format, initial: Seats): LineupChoice {
  const [seats, setSeats] = useState(initial);
  const [picking, setPicking] = useState<SlotName | null>(null);
  return {
    lineup: { format, ...lineupOf(format, seats) },
    slots: <LineupSlots format={format} seats={seats} onPick={setPicking} />,
    picker: picking && (
      <SeatPicker
        slot={picking}
        format={format}
        seats={seats}
        onChange={setSeats}
        onDismiss={() => setPicking(null)}
      />
    ),
  };
}
