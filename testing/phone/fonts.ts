/** The file of each font family that the app has loaded. */
export const fontFiles: Record<string, string> = {};

const fonts = new Map();
const advances = new Map<string, number>();

function fontOf(family: string) {
  if (!fonts.has(family) && family in fontFiles)
    fonts.set(family, phoneTools.fontkit.openSync(fontFiles[family]));
  return fonts.get(family);
}

export const hasGlyph = (family: string, character: string): boolean =>
  Boolean(fontOf(family)?.hasGlyphForCodePoint(character.codePointAt(0)));

function measureAdvance(family: string, character: string, isTabular: boolean) {
  if (/[\p{Cf}\n]/u.test(character)) return 0;
  // The system's font takes over.
  if (!hasGlyph(family, character)) return character < '\u2000' ? 0.55 : 1;
  const font = fontOf(family);
  return font.layout(character, isTabular ? ['tnum'] : []).advanceWidth / font.unitsPerEm;
}

/** A character's width, in ems. */
export function advanceOf(family: string, character: string, isTabular: boolean): number {
  const key = `${family} ${character} ${isTabular}`;
  if (!advances.has(key)) advances.set(key, measureAdvance(family, character, isTabular));
  return advances.get(key)!;
}

/** The height of a line that is given none, in ems. */
export function naturalLineHeight(family: string): number {
  const font = fontOf(family);
  return font ? (font.ascent - font.descent + font.lineGap) / font.unitsPerEm : 1.2;
}
