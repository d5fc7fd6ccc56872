import Fuse from 'fuse.js';
import { plainText, rearranged } from './spelling';

// Longer than any name with its team. A pasted page would take seconds to match loosely.
const MAX_QUERY_LENGTH = 100;
const MISTAKES_PER_LETTER = 0.34;
const LOOSELY = { threshold: MISTAKES_PER_LETTER, ignoreLocation: true, isCaseSensitive: true };
const NEAREST = { limit: 20 };
// Japanese and Chinese names are typed whole, however they are stored.
const UNSPACED_SCRIPT = /[ぁ-鿿]/;

export type SearchOrder = 'bestFirst' | 'asGiven';

interface Field {
  words: string[];
  /** Without blanks, so that 山田太郎 finds 山田 太郎. */
  whole: string;
}

interface Entry<Item> {
  item: Item;
  first: Field;
  text: string;
}

interface Index<Item> {
  entries: Entry<Item>[];
  /** Each distinct word once. */
  vocabulary: string[];
  /** Each distinct field once, to tell with one look whether a spelling occurs at all. */
  everything: string;
}

function indexOf<Item>(items: readonly Item[], textsOf: (item: Item) => string[]): Index<Item> {
  const fields = new Map<string, Field>();
  const vocabulary = new Set<string>();
  // Teams, titles and the names in matches repeat.
  function fieldOf(text: string): Field {
    if (!fields.has(text)) {
      const words = plainText(text).split(' ');
      const whole = words.join('');
      for (const word of words) vocabulary.add(word);
      if (UNSPACED_SCRIPT.test(whole)) vocabulary.add(whole);
      fields.set(text, { words, whole });
    }
    return fields.get(text)!;
  }
  const together = (some: Field[]): string => some.map(({ whole }) => whole).join(' ');
  const entries = items.map((item) => {
    const own = textsOf(item).map(fieldOf);
    return { item, first: own[0], text: together(own) };
  });
  return { entries, vocabulary: [...vocabulary], everything: together([...fields.values()]) };
}

/** Cut into one piece more than it may have mistakes, a word has one piece right. Fuse reads only words with one. */
function nearWords(vocabulary: string[], word: string): string[] {
  const count = Math.floor(word.length * MISTAKES_PER_LETTER) + 1;
  const cutAt = (piece: number): number => Math.round((piece * word.length) / count);
  const pieces = Array.from({ length: count }, (_, at) => word.slice(cutAt(at), cutAt(at + 1)));
  const candidates = vocabulary.filter((each) => pieces.some((piece) => each.includes(piece)));
  return new Fuse(candidates, LOOSELY).search(word, NEAREST).map(({ item }) => item);
}

/** To Fuse a swap is two mistakes, too many for a short word, so swaps are looked up as they stand. */
function nearSpellings({ everything, vocabulary }: Index<unknown>, word: string): string[] {
  const occurring = [word, ...rearranged(word)].filter((spelling) => everything.includes(spelling));
  return occurring[0] === word ? occurring : [...occurring, ...nearWords(vocabulary, word)];
}

/** Lower for an earlier spelling; then for the start of a word in the first field, inside it, or elsewhere. */
function distanceOf({ text, first }: Entry<unknown>, spellings: string[]): number {
  const at = spellings.findIndex((spelling) => text.includes(spelling));
  const startsWord = first.words.some((word) => word.startsWith(spellings[at]));
  return at * 3 + (startsWord ? 0 : first.whole.includes(spellings[at]) ? 1 : 2);
}

/** `wanted` has, for each word of a query, the spellings that may stand for it. */
function holding<Item>({ entries }: Index<Item>, wanted: string[][], order: SearchOrder): Item[] {
  const found = entries.filter(({ text }) =>
    wanted.every((spellings) => spellings.some((each) => text.includes(each))),
  );
  if (order === 'asGiven') return found.map(({ item }) => item);
  return found
    .map((entry) => ({ entry, distance: wanted.reduce((sum, each) => sum + distanceOf(entry, each), 0) }))
    .sort((a, b) => a.distance - b.distance)
    .map(({ entry }) => entry.item);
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
  let built: Index<Item> | undefined;
  return (query) => {
    const words = plainText(query.slice(0, MAX_QUERY_LENGTH)).split(' ');
    if (!words[0]) return items;
    const index = (built ??= indexOf(items, textsOf));
    const spelt = (spellingsOf: (word: string) => string[]): Item[] =>
      holding(index, words.map(spellingsOf), order);
    const exact = spelt((word) => [word]);
    return exact.length ? exact : spelt((word) => nearSpellings(index, word));
  };
}
