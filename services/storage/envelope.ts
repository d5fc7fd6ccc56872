import * as v from 'valibot';
import { isoTime, isTime } from '../rules/days';
import { STORAGE_VERSION, upgradeRows, type ValueKind } from './upgrades';

export type Fault = 'damaged' | 'newerData';

export interface RowReader<T> {
  kind: ValueKind;
  /** Takes a row of the newest format. Null for one that is not valid. */
  decode(row: unknown): T | null;
}

export interface Unpacked<T> {
  /** With a fault, the rows that can still be read. */
  items: T[];
  fault: Fault | null;
  takenBackAt?: string;
}

const STATED_VERSION = /^\{"v":([1-9]\d*)/;
const versionSchema = v.object({ v: v.pipe(v.number(), v.integer(), v.minValue(1)) });
const envelopeSchema = v.object({
  ...versionSchema.entries,
  takenBackAt: v.optional(v.custom<number>(isTime)),
  rows: v.custom<unknown[]>(Array.isArray),
});

/** One row a line, so that the rows around a damaged one can still be read. */
export function pack(rows: readonly unknown[], takenBackAt: string | null = null): string {
  const stamp = takenBackAt ? `"takenBackAt":${Date.parse(takenBackAt)},` : '';
  return `{"v":${STORAGE_VERSION},${stamp}"rows":[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]}`;
}

export function parseOrUndefined(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

const decoded = <T>(reader: RowReader<T>, version: number, rows: unknown[]): T[] =>
  upgradeRows(reader.kind, version, rows)
    .map(reader.decode)
    .filter((item) => item !== null);

/** Where the version is lost too, the one that reads the most lines is taken. */
function readableLines<T>(raw: string, reader: RowReader<T>, version: number): T[] {
  const rows = raw.split('\n').map((line) => parseOrUndefined(line.replace(/,$/, '')));
  const versions = version ? [version] : Array.from({ length: STORAGE_VERSION }, (_, at) => at + 1);
  return versions
    .map((each) => decoded(reader, each, rows))
    .reduce((most, items) => (items.length >= most.length ? items : most));
}

/** An absent value is an empty list. */
export function unpack<T>(raw: string | null, reader: RowReader<T>): Unpacked<T> {
  if (raw === null) return { items: [], fault: null };
  const json = parseOrUndefined(raw);
  if (v.is(envelopeSchema, json) && json.v <= STORAGE_VERSION) {
    const items = decoded(reader, json.v, json.rows);
    return {
      items,
      fault: items.length === json.rows.length ? null : 'damaged',
      takenBackAt: json.takenBackAt === undefined ? undefined : isoTime(json.takenBackAt),
    };
  }
  const version = v.is(versionSchema, json) ? json.v : Number(STATED_VERSION.exec(raw)?.[1] ?? 0);
  return version > STORAGE_VERSION
    ? { items: [], fault: 'newerData' }
    : { items: readableLines(raw, reader, version), fault: 'damaged' };
}
