import * as v from 'valibot';

const FORMAT_VERSION = 1;
const OPENING = `{"v":${FORMAT_VERSION},`;

export type Fault = 'damaged' | 'newerData';

/** The last `count` rows exist only if the match `matchId` does. */
export interface Pending {
  matchId: string;
  count: number;
}

export interface Unpacked<T> {
  /** With a fault, the rows that can still be read. */
  items: T[];
  fault: Fault | null;
  pending?: Pending;
}

const versionSchema = v.object({ v: v.number() });
const envelopeSchema = v.object({
  v: v.literal(FORMAT_VERSION),
  rows: v.custom<unknown[]>(Array.isArray),
  pending: v.optional(
    v.object({ matchId: v.string(), count: v.pipe(v.number(), v.integer(), v.minValue(1)) }),
  ),
});

/** One row a line, so that the rows before a cut can still be read. */
export function pack(rows: readonly unknown[], pending?: Pending): string {
  const lines = rows.map((row) => JSON.stringify(row)).join(',\n');
  return `${OPENING}${pending ? `"pending":${JSON.stringify(pending)},` : ''}"rows":[\n${lines}\n]}`;
}

function parseOrUndefined(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

const salvage = (raw: string): unknown[] =>
  raw.startsWith(OPENING) ? raw.split('\n').map((line) => parseOrUndefined(line.replace(/,$/, ''))) : [];

/** `decode` gives null for a row that is not valid. An absent value is an empty list. */
export function unpack<T>(raw: string | null, decode: (row: unknown) => T | null): Unpacked<T> {
  if (raw === null) return { items: [], fault: null };
  const json = parseOrUndefined(raw);
  const envelope = v.is(envelopeSchema, json) ? json : null;
  if (!envelope && v.is(versionSchema, json) && json.v > FORMAT_VERSION)
    return { items: [], fault: 'newerData' };
  const rows = envelope?.rows ?? salvage(raw);
  const items = rows.map(decode).filter((item) => item !== null);
  return envelope && items.length === rows.length
    ? { items, fault: null, pending: envelope.pending }
    : { items, fault: 'damaged' };
}
