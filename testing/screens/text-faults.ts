export const JAPANESE = /[\u3000-\u30FF\u3400-\u9FFF\uFF00-\uFFEF]/;

/** Longer runs than these may have to break, or end in an ellipsis. */
const LONGEST_WORD = 20;
const LONGEST_LABEL = 10;

const WORD_JOINER = '\u2060';
const WORDS = /[\p{sc=Latin}\d'’]+/gu;
const NUMBERS = /[+−]?\d+(?:[.,:/–-]\d+)*%?/gu;
const PHRASES = /[^\s\u200B、。・·：／/（）()「」–〜-]+/g;

/** The word, number or short Japanese label that a line ending at this offset would split. */
function unitSplitAt(text: string, offset: number) {
  const around = (pattern: RegExp, longest: number) =>
    [...text.matchAll(pattern)].find(
      ({ 0: unit, index }) => index < offset && offset < index + unit.length && unit.length <= longest,
    );
  // A Japanese sentence may break between any two characters.
  const isSentence = /[。？]|(ます|ません|ました|です|ください)$/.test(text);
  return (
    around(NUMBERS, LONGEST_WORD) ??
    around(WORDS, LONGEST_WORD) ??
    (isSentence ? undefined : around(PHRASES, LONGEST_LABEL))
  );
}

/** What is wrong with a text that was set in these lines, and perhaps cut off after `shownLines`. */
export function textFaults(setLines: string[], shownLines: number): string[] {
  const lines = setLines.map((line) => line.replaceAll(WORD_JOINER, ''));
  const text = lines.join('');
  const faults: string[] = [];
  for (let line = 1; line < Math.min(lines.length, shownLines); line++) {
    const offset = lines.slice(0, line).join('').length;
    const unit = unitSplitAt(text, offset);
    if (unit)
      faults.push(`breaks inside ${text.slice(unit.index, offset)}⏎${unit[0].slice(offset - unit.index)}`);
  }
  const isShort = (text.length <= LONGEST_LABEL && !text.endsWith('…')) || !/\p{L}/u.test(text);
  if (lines.length > shownLines && isShort) faults.push('cut short');
  if (/\{\{|^[a-z]+\.[a-zA-Z.]+$/.test(text)) faults.push('untranslated');
  return faults;
}
