import { comparable } from '@/services/rules/names';

// A word such as "de" or "J." names nobody.
const PARTICLE = /^([a-z]{1,3}|[A-Z]\.?)$/;
const BARE_TEAM = /^\(([^)]*)\)?$/;

const letterWidth = (letter: string): number =>
  letter > '\u2000' ? 1 : /[A-Zmw]/.test(letter) ? 0.72 : /[ ijl().]/.test(letter) ? 0.3 : 0.56;

/** An estimate, in ems of the bold face. */
const widthOf = (text: string): number => [...text].reduce((sum, letter) => sum + letterWidth(letter), 0);

function clipped(text: string, room: number): string {
  const letters = [...text];
  if (letters.length <= 3 || widthOf(text) <= room) return text;
  while (letters.length > 2 && widthOf(`${letters.join('')}…`) > room) letters.pop();
  return `${letters.join('').trimEnd()}…`;
}

/** The name from the first letter at which it differs from all the others. */
function ownEnd(name: string, others: readonly string[]): string {
  const letters = [...name];
  const from = letters.findIndex(
    (_, at) => !others.some((other) => other.startsWith(letters.slice(0, at + 1).join(''))),
  );
  return from > 0 ? `…${letters.slice(from).join('').trim()}` : name;
}

/** Short forms of a name, the most natural first: whole words, an initial and a word, then parts of words. */
function formsOf(name: string, others: readonly string[], room: number): string[] {
  const words = name.split(/[\s・]+/);
  const runs = words.flatMap((_, from) =>
    words.slice(from).map((__, less) => words.slice(from, words.length - less).join(' ')),
  );
  const initialled = words.slice(1).map((word) => `${[...name][0]} ${word}`);
  const isName = (form: string): boolean => !PARTICLE.test(form.split(' ').at(-1)!);
  return [
    ...[...runs, ...initialled].filter((form) => isName(form) && widthOf(form) <= room),
    ...[name, ...words, ownEnd(name, others)].map((form) => clipped(form, room)),
  ];
}

/**
 * Each name whole if it fits in `room` ems, and else a part of it that none of the other names has.
 * Where no part does, the player's number in the match goes first.
 */
export const shortNames = (names: readonly string[], room: number): string[] =>
  names.map((name, at) => {
    if (widthOf(name) <= room) return name;
    const others = names.filter((_, other) => other !== at);
    const isOwn = (form: string): boolean =>
      !others.some((other) =>
        form.split(/[ …]/).every((part) => comparable(other).includes(comparable(part))),
      );
    return (
      formsOf(name, others, room).find(isOwn)?.replace(BARE_TEAM, '$1') ?? clipped(`${at + 1} ${name}`, room)
    );
  });
