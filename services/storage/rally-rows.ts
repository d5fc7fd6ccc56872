import { SPOT_STEPS } from '../rules/court';
import { type Lineup, type RallyFacts, SHOT_TYPES, SIDES } from '../rules/model';
import { otherSide } from '../rules/sides';
import { pack, unpack, type Unpacked } from './envelope';
import { MAX_TIME, slotsOf } from './rows';
import { expandId, shortenId } from './short-id';

// A row's length tells its kind. `gap` is the milliseconds since the row before.
const POINT_ONLY = 3; // [id, gap, side]
const NET = 4; // [id, gap, hitter, shot]
const LANDED = 7; // [id, gap, hitter, shot, in, x, y]

const SHOT_CODES = [null, ...SHOT_TYPES];

export function packRallies(lineup: Lineup, rallies: readonly RallyFacts[]): string {
  const slots = slotsOf(lineup);
  let previous = 0;
  return pack(
    rallies.map(({ id, createdAt, hitterId, shotType, landing, landingX, landingY, pointTo }) => {
      const row: (string | number)[] = [shortenId(id), createdAt - previous];
      previous = createdAt;
      if (hitterId === null) row.push(SIDES.indexOf(pointTo));
      else row.push(slots.indexOf(hitterId), SHOT_CODES.indexOf(shotType));
      if (landingX !== null && landingY !== null) {
        row.push(
          Number(landing === 'in'),
          Math.round(landingX * SPOT_STEPS),
          Math.round(landingY * SPOT_STEPS),
        );
      }
      return row;
    }),
  );
}

// Checked by hand, not by schema: an analysis reads ten thousand of these rows at once.
function isRallyRow(row: unknown): row is [string, ...number[]] {
  if (!Array.isArray(row) || typeof row[0] !== 'string') return false;
  for (let at = 1; at < row.length; at++) if (!Number.isInteger(row[at])) return false;
  return (
    row.length === POINT_ONLY ||
    row.length === NET ||
    (row.length === LANDED && (row[4] === 0 || row[4] === 1))
  );
}

export function unpackRallies(lineup: Lineup, raw: string | null): Unpacked<RallyFacts> {
  const slots = slotsOf(lineup);
  let time = 0;
  return unpack(raw, (row): RallyFacts | null => {
    if (!isRallyRow(row)) return null;
    const id = expandId(row[0]);
    time += row[1];
    const isPointOnly = row.length === POINT_ONLY;
    const hasSpot = row.length === LANDED;
    const side = SIDES[isPointOnly ? row[2] : Math.floor(row[2] / 2)];
    const hitterId = isPointOnly ? null : slots[row[2]];
    const shotType = isPointOnly ? null : SHOT_CODES[row[3]];
    if (id === null || !side || hitterId === undefined || shotType === undefined || Math.abs(time) > MAX_TIME)
      return null;
    const isIn = hasSpot && row[4] === 1;
    return {
      id,
      createdAt: time,
      hitterId,
      shotType,
      landing: hasSpot ? (isIn ? 'in' : 'out') : isPointOnly ? null : 'net',
      landingX: hasSpot ? row[5] / SPOT_STEPS : null,
      landingY: hasSpot ? row[6] / SPOT_STEPS : null,
      pointTo: isPointOnly || isIn ? side : otherSide(side),
    };
  });
}
