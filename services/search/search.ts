import Fuse from 'fuse.js';
import { plainWords, rearranged } from './spelling';

// Longer than any name with its team. A pasted page would take seconds to match loosely.
const MAX_QUERY_LENGTH = 100;
// Japanese and Chinese names are typed whole, however they are stored.
const UNSPACED_SCRIPT = /[ぁ-鿿]/;
const NEAREST = { limit: 20 };
const ONE_LETTER_IN_THREE = { threshold: 0.34, ignoreLocation: true, isCaseSensitive: true };

export type SearchOrder = 'bestFirst' | 'asGiven';

interface Field {
  words: string[];
  /** Without blanks, so that 山田太郎 finds 山田 太郎. */
  whole: string;
}

interface Entry<Item> {
  item: Item;
  fields: Field[];
  text: string;
}

function entriesOf<Item>(items: readonly Item[], textsOf: (item: Item) => string[]): Entry<Item>[] {
  // Teams, titles and the names in matches repeat.
  const known = new Map<string, Field>();
  function fieldOf(text: string): Field {
    if (!known.has(text)) {
      const words = plainWords(text);
      known.set(text, { words, whole: words.join('') });
    }
    return known.get(text)!;
  }
  return items.map((item) => {
    const fields = textsOf(item).map(fieldOf);
    return { item, fields, text: fields.map(({ whole }) => whole).join(' ') };
  });
}

/** Fuse reads each distinct word once, and not each item. */
function vocabularyOf(entries: readonly Entry<unknown>[]): Fuse<string> {
  const words = new Set<string>();
  for (const field of new Set(entries.flatMap(({ fields }) => fields))) {
    field.words.forEach((word) => words.add(word));
    if (UNSPACED_SCRIPT.test(field.whole)) words.add(field.whole);
  }
  return new Fuse([...words], ONE_LETTER_IN_THREE);
}

/** Lower for an earlier spelling; then for the start of a word in the first field, inside it, or elsewhere. */
function distanceOf({ text, fields: [first] }: Entry<unknown>, spellings: string[]): number {
  const at = spellings.findIndex((spelling) => text.includes(spelling));
  const startsWord = first.words.some((word) => word.startsWith(spellings[at]));
  return at * 3 + (startsWord ? 0 : first.whole.includes(spellings[at]) ? 1 : 2);
}

/**
 * Gives the items whose texts hold every word of a query, in any order, or else those that hold near
 * spellings. Nothing is indexed until the first query.
 */
export function searchIn<Item>(
  items: readonly Item[],
  textsOf: (item: Item) => string[],
  order: SearchOrder,
): (query: string) => readonly Item[] {
  let indexed: Entry<Item>[] | undefined;
  let vocabulary: Fuse<string> | undefined;

  return (query) => {
    const words = plainWords(query.slice(0, MAX_QUERY_LENGTH));
    if (!words.length) return items;
    const entries = (indexed ??= entriesOf(items, textsOf));
    const holding = (wanted: string[][]): Entry<Item>[] =>
      entries.filter(({ text }) =>
        wanted.every((spellings) => spellings.some((each) => text.includes(each))),
      );
    // To Fuse a swap is two mistakes, too many for a short word, so swaps are tried as they stand.
    function nearSpellings(word: string): string[] {
      const isKnown = entries.some(({ text }) => text.includes(word));
      const near = isKnown ? [] : (vocabulary ??= vocabularyOf(entries)).search(word, NEAREST);
      return [word, ...rearranged(word), ...near.map(({ item }) => item)];
    }

    let wanted = words.map((word) => [word]);
    let found = holding(wanted);
    if (!found.length) {
      wanted = words.map(nearSpellings);
      found = holding(wanted);
    }
    if (order === 'asGiven') return found.map(({ item }) => item);
    return found
      .map((entry) => ({ entry, distance: wanted.reduce((sum, each) => sum + distanceOf(entry, each), 0) }))
      .sort((a, b) => a.distance - b.distance)
      .map(({ entry }) => entry.item);
  };
}
