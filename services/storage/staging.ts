import * as v from 'valibot';
import { Refusal } from '../rules/refusal';
import { parseOrUndefined } from './envelope';
import { unpackGameRows } from './game-rows';
import type { Progress } from './repository-types';
import { BEFORE_PREFIX, gamesKey, isAppKey, MATCHES_KEY, ralliesKey } from './store';
import { quietly, type Values } from './values';

/** A change to several keys. */
export interface Batch {
  /** New values, in the order to write them: a match's `games:` before its `rallies:`. */
  writes: Map<string, string | null>;
  /** The matches that have no `games:` key yet, each with its keys. */
  added?: Map<string, string[]>;
}

/** Values in which a change to several keys is all or nothing, though keys are written one at a time. */
export interface StagedValues extends Values {
  commit(batch: Batch, onProgress?: Progress): Promise<void>;
  /** Commits the list without a match, then removes that match's keys. */
  dropMatch(matchId: string, list: string): Promise<void>;
  eraseAll(): Promise<void>;
  /** Clears up after a change that was cut off. It must succeed before anything else is written. */
  settle(): Promise<void>;
  removeCopies(): Promise<void>;
}

// While a change is under way, `matches` holds a mark around the list that counts. The committing write
// replaces the mark, so a restore never needs more room than its result.
const markSchema = v.object({
  /** Keys whose true value is their `before:` copy. */
  putBack: v.array(v.string()),
  /** Matches whose keys are to be removed. */
  drop: v.array(v.string()),
});
type Mark = v.InferOutput<typeof markSchema>;

const MARK_START = '{"v":2,"mark":';
const MARK_END = ',"list":\n';
const ERASED = '{"v":1,"erased":true}';

const marked = (mark: Mark, list: string | null): string =>
  `${MARK_START}${JSON.stringify(mark)}${MARK_END}${list}}`;

// Cut out and not parsed, since the list may be damaged.
function unmarked(raw: string | null): { mark?: Mark; list: string | null } {
  if (!raw?.startsWith(MARK_START)) return { list: raw };
  const end = raw.indexOf(MARK_END);
  const mark = parseOrUndefined(raw.slice(MARK_START.length, end));
  const list = raw.slice(end + MARK_END.length, -1);
  return v.is(markSchema, mark) ? { mark, list: list === 'null' ? null : list } : { list: raw };
}

const sourceOf = (key: string, mark?: Mark): string =>
  mark?.putBack.includes(key) ? BEFORE_PREFIX + key : key;

export function stagedValues(values: Values): StagedValues {
  const state = async (): Promise<ReturnType<typeof unmarked>> => unmarked(await values.get(MATCHES_KEY));

  // Each games key comes after its rallies, so that whatever a removal leaves can be found from it.
  async function keysOf(matchIds: string[]): Promise<string[]> {
    const raws = await values.getMany(matchIds.map(gamesKey));
    return matchIds.flatMap((matchId, at) => [
      ...unpackGameRows(raws[at]).items.map(([id]) => ralliesKey(id)),
      gamesKey(matchId),
    ]);
  }

  async function removeWhere(isDoomed: (key: string) => boolean): Promise<void> {
    for (const key of await values.keys()) if (isDoomed(key)) await values.set(key, null);
  }

  const removeCopies = (): Promise<void> => removeWhere((key) => key.startsWith(BEFORE_PREFIX));

  async function settle(): Promise<void> {
    const { mark, list } = await state();
    if (list === ERASED) {
      await removeWhere((key) => isAppKey(key) && key !== MATCHES_KEY);
      await values.set(MATCHES_KEY, null);
    } else if (mark) {
      for (const key of await keysOf(mark.drop)) await values.set(key, null);
      // Backwards, through states that are known to fit.
      for (const key of [...mark.putBack].reverse())
        await values.set(key, await values.get(BEFORE_PREFIX + key));
      await values.set(MATCHES_KEY, list);
    }
  }

  async function commit({ writes, added = new Map() }: Batch, onProgress?: Progress): Promise<void> {
    const list = await values.get(MATCHES_KEY);
    const keys = [...writes.keys()].filter((key) => key !== MATCHES_KEY);
    const olds = await values.getMany(keys);
    const addedKeys = new Set([...added.values()].flat());
    const replaced = new Map<string, string | null>();
    const fresh: string[] = [];
    keys.forEach((key, at) => {
      const isChanged = olds[at] !== writes.get(key);
      // Rolling back removes every key of an added match, so one that was there before needs its copy.
      if (addedKeys.has(key) ? olds[at] !== null : isChanged) replaced.set(key, olds[at]);
      else if (isChanged) fresh.push(key);
    });
    const order = [...replaced.keys(), ...fresh];
    const newList = writes.get(MATCHES_KEY) ?? list;
    if (order.length === 1 && newList === list) return values.set(order[0], writes.get(order[0]) ?? null);
    try {
      for (const [key, old] of replaced) await values.set(BEFORE_PREFIX + key, old);
      if (order.length)
        await values.set(
          MATCHES_KEY,
          marked({ putBack: [...replaced.keys()], drop: [...added.keys()] }, list),
        );
      const staged = await values.get(MATCHES_KEY);
      for (const [at, key] of order.entries()) {
        await values.set(key, writes.get(key) ?? null);
        await onProgress?.(at / order.length);
        // Where there is no lock, another tab's write during that pause has rolled the change back.
        if ((await values.get(MATCHES_KEY)) !== staged) throw new Refusal('dataChanged');
      }
      await values.set(MATCHES_KEY, newList);
    } finally {
      await quietly(settle().then(removeCopies));
    }
  }

  async function commitThenSettle(raw: string): Promise<void> {
    await values.set(MATCHES_KEY, raw);
    await quietly(settle());
  }

  return {
    async get(key) {
      const { mark, list } = await state();
      if (list === ERASED) return null;
      return key === MATCHES_KEY ? list : values.get(sourceOf(key, mark));
    },
    async getMany(keys) {
      const { mark, list } = await state();
      const raws = await values.getMany(keys.map((key) => sourceOf(key, mark)));
      return raws.map((raw, at) => (keys[at] === MATCHES_KEY ? list : raw));
    },
    async keys() {
      const { mark, list } = await state();
      if (list === ERASED) return [];
      const keys = new Set(await values.keys());
      const kept = mark?.putBack.filter((key) => keys.has(BEFORE_PREFIX + key)) ?? [];
      if (mark) for (const key of [...(await keysOf(mark.drop)), ...mark.putBack]) keys.delete(key);
      return [...keys, ...kept];
    },
    set: values.set,
    commit,
    dropMatch: (matchId, list) => commitThenSettle(marked({ putBack: [], drop: [matchId] }, list)),
    eraseAll: () => commitThenSettle(ERASED),
    settle,
    removeCopies,
  };
}
