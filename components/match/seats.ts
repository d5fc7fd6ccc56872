import { type Format, type Lineup, type Side, SIDES } from '@/services/rules/model';
import { everyoneIn, playersPerSide, slotName } from '@/services/rules/sides';
import type { Pair } from './recent';

export type SlotName = `${Side}${1 | 2}`;

/** A lineup while it is being chosen. */
export type Seats = Partial<Record<SlotName, string>>;

const sideOfSeat = (slot: SlotName): Side => slot[0] as Side;

export const seatsOn = (format: Format, side: Side): SlotName[] =>
  ([`${side}1`, `${side}2`] as const).slice(0, playersPerSide(format));

export const allSeats = (format: Format): SlotName[] => SIDES.flatMap((side) => seatsOn(format, side));

export const seatsOf = (lineup: Lineup): Seats =>
  Object.fromEntries(everyoneIn(lineup).map((id) => [slotName(lineup, id), id]));

export function lineupOf(format: Format, seats: Seats): Lineup {
  const seated = (side: Side): string[] => seatsOn(format, side).flatMap((slot) => seats[slot] ?? []);
  return { sideA: seated('A'), sideB: seated('B') };
}

/** A player who has another seat, even one that singles hides, trades it for this one. */
export const withSeat = (seats: Seats, slot: SlotName, playerId: string): Seats => ({
  ...Object.fromEntries(
    Object.entries(seats).map(([seat, id]) => [seat, id === playerId ? seats[slot] : id]),
  ),
  [slot]: playerId,
});

/** Whether a pair would complete the side of `slot`: with whoever is there, and nobody from across the net. */
export const pairFits = (seats: Seats, slot: SlotName, pair: Pair): boolean =>
  allSeats('doubles').every(
    (seat) => !seats[seat] || pair.includes(seats[seat]) === (sideOfSeat(seat) === sideOfSeat(slot)),
  );

export function withPair(seats: Seats, slot: SlotName, [first, second]: Pair): Seats {
  const side = sideOfSeat(slot);
  return { ...seats, [`${side}1`]: first, [`${side}2`]: second };
}

/** The first empty seat from `slot` on, going round. */
export function nextEmptySeat(format: Format, seats: Seats, slot: SlotName = 'A1'): SlotName | null {
  const empty = allSeats(format).filter((seat) => !seats[seat]);
  return empty.find((seat) => seat >= slot) ?? empty[0] ?? null;
}
