export type Weight = 'regular' | 'bold';

/** Its digits are all of one width, with no font feature to switch on. */
export const LATIN_FONTS = { regular: 'HankenGrotesk_400Regular', bold: 'HankenGrotesk_700Bold' } as const;

/** Has every JIS kanji. A phone's own fallback would draw Chinese forms unless it is set to Japanese. */
export const JAPANESE_FONTS = { regular: 'BIZUDPGothic_400Regular', bold: 'BIZUDPGothic_700Bold' } as const;

/** A browser picks from this list for each character. */
export const fontList = (weight: Weight): string =>
  `${LATIN_FONTS[weight]}, ${JAPANESE_FONTS[weight]}, sans-serif`;

/** Size, line height and weight. */
export const TEXT_KINDS = {
  score: [34, 42, 'bold'],
  title: [24, 30, 'bold'],
  dialog: [20, 26, 'bold'],
  section: [18, 24, 'bold'],
  row: [16, 22, 'bold'],
  body: [16, 23, 'regular'],
  label: [14, 19, 'bold'],
  secondary: [14, 20, 'regular'],
  tag: [12, 16, 'bold'],
  caption: [12, 16, 'regular'],
  fine: [10, 13, 'regular'],
} as const;

export type TextKind = keyof typeof TEXT_KINDS;
