import * as v from 'valibot';
import { type GameFacts, type Lineup, MAX_GAMES } from '../rules/model';
import { openingProblem } from '../rules/validation';
import { pack, unpack, type Unpacked } from './envelope';
import { slotsOf, storedId, zeroToThree } from './rows';

export type GameHeader = Omit<GameFacts, 'rallies'>;

// [id, first server, first receiver]. Game 1's server is stored in the match's row, and is null here.
const gameRow = v.tuple([storedId, v.nullable(zeroToThree), zeroToThree]);
export type GameRow = v.InferOutput<typeof gameRow>;

export const unpackGameRows = (raw: string | null): Unpacked<GameRow> =>
  unpack(raw, { kind: 'games', decode: (row) => (v.is(gameRow, row) ? row : null) });

/** The slot with `slot`'s place in its pair, on the side that faces `opponent`. */
export const slotFacing = (opponent: number, slot: number): number => (opponent < 2 ? 2 : 0) + (slot % 2);

export function packGames(lineup: Lineup, games: readonly GameHeader[], takenBackAt: string | null): string {
  const slots = slotsOf(lineup);
  const rows = games.map(({ id, firstServerId, firstReceiverId }, at) => [
    id,
    at === 0 ? null : slots.indexOf(firstServerId),
    slots.indexOf(firstReceiverId),
  ]);
  return pack(rows, takenBackAt);
}

export function unpackGames(
  match: Lineup & { firstServerId: string },
  raw: string | null,
): Unpacked<GameHeader> {
  const slots = slotsOf(match);
  const rows = unpackGameRows(raw);
  const items = rows.items
    .map(([id, stored, receiver], at) => {
      const server = at === 0 || stored === null ? slots.indexOf(match.firstServerId) : stored;
      return {
        id,
        firstServerId: slots[server] ?? '',
        firstReceiverId: slots[slotFacing(server, receiver)] ?? '',
      };
    })
    .filter((game) => !openingProblem(match, game))
    .slice(0, MAX_GAMES);
  const isWhole = items.length > 0 && items.length === rows.items.length;
  return { ...rows, items, fault: rows.fault ?? (isWhole ? null : 'damaged') };
}
