import type { Format, Lineup, Side } from '@/services/rules/model';
import { everyoneIn, playersPerSide, slotName } from '@/services/rules/sides';

export type SlotName = `${Side}${1 | 2}`;

/** A lineup while it is being chosen. */
export type Seats = Partial<Record<SlotName, string>>;

export const seatsOn = (format: Format, side: Side): SlotName[] =>
  ([`${side}1`, `${side}2`] as const).slice(0, playersPerSide(format));

export const seatsOf = (lineup: Lineup): Seats =>
  Object.fromEntries(everyoneIn(lineup).map((id) => [slotName(lineup, id), id]));

export function lineupOf(format: Format, seats: Seats): Lineup {
  const seated = (side: Side): string[] => seatsOn(format, side).flatMap((slot) => seats[slot] ?? []);
  return { sideA: seated('A'), sideB: seated('B') };
}

/** Also frees any other seat of the player, such as one that singles hides. */
export const withSeat = (seats: Seats, slot: SlotName, playerId: string): Seats => ({
  ...Object.fromEntries(Object.entries(seats).filter(([, id]) => id !== playerId)),
  [slot]: playerId,
});
