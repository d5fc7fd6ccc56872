import * as v from 'valibot';
import { SPOT_STEPS } from '../rules/court';
import { isTime } from '../rules/days';
import { type Lineup, type RallyFacts, SHOT_TYPES, SIDES } from '../rules/model';
import { otherSide } from '../rules/sides';
import { pack, unpack, type Unpacked } from './envelope';
import { type Slots, slotsOf } from './rows';
import { expandId, shortenId } from './short-id';

// A row is [id, gap, kind * 4 + who, …the kind's fields, {named fields}?]. Append kinds, never reorder.
const KINDS = ['point', 'net', 'out', 'in', 'filled'] as const;
const SLOT_COUNT = 4;
const SHOT_CODES = [null, ...SHOT_TYPES];

const filledFields = v.object({ next: v.tuple([v.number(), v.number()]) });

function encode(slots: Slots, rally: RallyFacts, gap: number): unknown[] {
  const { hitterId, landingX, landingY, serviceAfter } = rally;
  const kind = KINDS.indexOf(rally.landing ?? (rally.filled ? 'filled' : 'point'));
  const who = hitterId === null ? SIDES.indexOf(rally.pointTo) : slots.indexOf(hitterId);
  const row: unknown[] = [shortenId(rally.id), gap, kind * SLOT_COUNT + who];
  if (hitterId !== null) row.push(SHOT_CODES.indexOf(rally.shotType));
  if (landingX !== null && landingY !== null)
    row.push(Math.round(landingX * SPOT_STEPS), Math.round(landingY * SPOT_STEPS));
  if (serviceAfter)
    row.push({ next: [slots.indexOf(serviceAfter.serverId), slots.indexOf(serviceAfter.receiverId)] });
  return row;
}

function asFilled(slots: Slots, rally: RallyFacts, fields: unknown): RallyFacts | null {
  if (fields === undefined) return { ...rally, filled: true };
  const [serverId, receiverId] = v.is(filledFields, fields) ? fields.next.map((slot) => slots[slot]) : [];
  return serverId && receiverId ? { ...rally, filled: true, serviceAfter: { serverId, receiverId } } : null;
}

// Checked by hand, not by schema: an analysis reads ten thousand of these rows at once.
function decode(slots: Slots, row: unknown): RallyFacts | null {
  if (!Array.isArray(row) || typeof row[0] !== 'string') return null;
  const id = expandId(row[0]);
  if (!id || !Number.isInteger(row[1]) || !Number.isInteger(row[2])) return null;
  const kind = KINDS[Math.floor(row[2] / SLOT_COUNT)];
  const who = row[2] % SLOT_COUNT;
  const rally: RallyFacts = {
    id,
    createdAt: row[1],
    hitterId: null,
    shotType: null,
    landing: null,
    landingX: null,
    landingY: null,
    pointTo: SIDES[who],
  };
  if (kind === 'point') return rally.pointTo && typeof row[3] !== 'number' ? rally : null;
  if (kind === 'filled') return rally.pointTo ? asFilled(slots, rally, row[3]) : null;

  const hitterId = slots[who];
  const shotType = typeof row[3] === 'number' ? SHOT_CODES[row[3]] : undefined;
  if (!kind || hitterId === undefined || shotType === undefined) return null;
  const side = SIDES[Math.floor(who / 2)];
  rally.hitterId = hitterId;
  rally.shotType = shotType;
  rally.landing = kind;
  rally.pointTo = kind === 'in' ? side : otherSide(side);
  if (kind === 'net') return rally;
  rally.landingX = row[4] / SPOT_STEPS;
  rally.landingY = row[5] / SPOT_STEPS;
  return Number.isInteger(row[4]) && Number.isInteger(row[5]) ? rally : null;
}

export function packRallies(
  lineup: Lineup,
  rallies: readonly RallyFacts[],
  takenBackAt: string | null,
): string {
  const slots = slotsOf(lineup);
  return pack(
    rallies.map((rally, at) => encode(slots, rally, rally.createdAt - (at ? rallies[at - 1].createdAt : 0))),
    takenBackAt,
  );
}

export function unpackRallies(lineup: Lineup, raw: string | null): Unpacked<RallyFacts> {
  const slots = slotsOf(lineup);
  const list = unpack(raw, { kind: 'rallies', decode: (row) => decode(slots, row) });
  // Each row holds the milliseconds since the one before.
  let time = 0;
  for (const rally of list.items) {
    if (isTime(time + rally.createdAt)) time += rally.createdAt;
    else list.fault = 'damaged';
    rally.createdAt = time;
  }
  return list;
}
