import { useWindowDimensions } from 'react-native';
import { useNameOf } from '@/components/shared/names';
import type { NameOf } from '@/components/shared/wording';
import { TIGHT_TEXT_SCALE } from '@/constants/tokens';
import { isolated } from '@/services/export/isolate';
import type { Lineup } from '@/services/rules/model';
import { comparable } from '@/services/rules/names';
import { everyoneIn } from '@/services/rules/sides';

const DIRECTION_MARKS = /[\u200E\u2068\u2069]/g;
// In ems. A word such as "de" names nobody.
const SHORTEST_WORD = 1.2;

/** An estimate, in ems of the bold face. */
const widthOf = (text: string): number =>
  [...text].reduce(
    (sum, letter) =>
      sum + (letter > '\u2000' ? 1 : /[A-Zmw]/.test(letter) ? 0.76 : /[ ijl().]/.test(letter) ? 0.32 : 0.59),
    0,
  );

function clipped(text: string, room: number): string {
  if (widthOf(text) <= room) return text;
  const letters = [...text];
  while (letters.length > 2 && widthOf(`${letters.join('')}…`) > room) letters.pop();
  return `${letters.join('').trimEnd()}…`;
}

/** Short forms of a name, the most natural first. */
function formsOf(name: string, others: readonly string[], room: number): string[] {
  const words = name.split(/[\s・]+/);
  const runs = words.flatMap((_, from) =>
    words.slice(from).map((__, less) => words.slice(from, words.length - less).join(' ')),
  );
  const letters = [...name];
  const firstOwn = letters.findIndex(
    (_, at) => !others.some((other) => other.startsWith(letters.slice(0, at + 1).join(''))),
  );
  return [
    ...[...runs, ...words.slice(1).map((word) => `${letters[0]} ${word}`)].filter(
      (form) => widthOf(form) <= room && (widthOf(form) > SHORTEST_WORD || form > '\u2000'),
    ),
    clipped(name, room),
    ...(firstOwn > 0 ? [clipped(`…${letters.slice(firstOwn).join('').trim()}`, room)] : []),
  ];
}

/** Each name whole if it fits in `room` ems, and else a part of it that none of the other names has. */
export const shortNames = (names: readonly string[], room: number): string[] =>
  names.map((name, at) => {
    if (widthOf(name) <= room) return name;
    const others = names.filter((_, other) => other !== at);
    const isOwn = (form: string): boolean =>
      !others.some((other) =>
        form.split(/[ …]/).every((part) => comparable(other).includes(comparable(part))),
      );
    const forms = formsOf(name, others, room);
    return forms.find(isOwn) ?? forms[forms.length - 1];
  });

/** The names of a match's players, for a label `width` points wide in text of `fontSize`. */
export function useShortNames(lineup: Lineup, width: number, fontSize: number): NameOf {
  const nameOf = useNameOf();
  const { fontScale } = useWindowDimensions();
  const ids = everyoneIn(lineup);
  const names = shortNames(
    ids.map((id) => nameOf(id).replace(DIRECTION_MARKS, '')),
    width / fontSize / Math.min(fontScale, TIGHT_TEXT_SCALE),
  );
  return (playerId) => isolated(names[ids.indexOf(playerId)] ?? '');
}
