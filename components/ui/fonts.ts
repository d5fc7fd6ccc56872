import { Platform } from 'react-native';
import { fontList, JAPANESE_FONTS, LATIN_FONTS, type Weight } from '@/constants/type';

// Circled numbers and shapes, kana, kanji, full-width forms, and the first half of a rare kanji's pair.
export const JAPANESE = /[\u2460-\u25FF\u2E80-\u9FFF\uD840-\uD8BF\uF900-\uFAFF\uFF00-\uFFEF]/;

/** A phone takes one font, with no list to fall back on, so the text decides. */
export function fontFor(text: string, weight: Weight): string {
  if (Platform.OS === 'web') return fontList(weight);
  return (JAPANESE.test(text) ? JAPANESE_FONTS : LATIN_FONTS)[weight];
}
