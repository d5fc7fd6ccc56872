import { Dimensions, Platform, StyleSheet } from 'react-native';
import type { TestInstance } from 'test-renderer';
import { JAPANESE } from '../screens/text-faults';
import { advanceOf, naturalLineHeight } from './fonts';

export interface Glyph {
  character: string;
  family: string;
  size: number;
  width: number;
  lineHeight: number;
}

function typeset(text: string, { style, allowFontScaling = true, maxFontSizeMultiplier }): Glyph[] {
  const { fontFamily: family, fontSize = 14, fontVariant = [], letterSpacing = 0 } = style;
  const systemScale = allowFontScaling ? Dimensions.get('window').fontScale : 1;
  const scale = Math.min(systemScale, maxFontSizeMultiplier || Infinity);
  // Android limits the letters' size, but not the line's.
  const lineHeight = style.lineHeight
    ? style.lineHeight * (Platform.OS === 'android' ? systemScale : scale)
    : naturalLineHeight(family) * fontSize * scale;
  const isTabular = fontVariant.includes('tabular-nums');
  return [...text].map((character) => ({
    character,
    family,
    size: fontSize * scale,
    lineHeight,
    width: advanceOf(family, character, isTabular) * fontSize * scale + letterSpacing,
  }));
}

/** The characters of a text or an input. Nested texts inherit from the outer one. */
export function glyphsOf({ type, props, children }: TestInstance, outer = { style: {} }): Glyph[] {
  const own = { ...outer, ...props, style: { ...outer.style, ...StyleSheet.flatten(props.style) } };
  if (type === 'TextInput')
    return typeset(props.value || props.defaultValue || props.placeholder || 'I', own);
  return children.flatMap((child) =>
    typeof child === 'string' ? typeset(child, own) : glyphsOf(child, own),
  );
}

const NEVER_FIRST = /[ \u00A0\u202F\u2060,.:;!?%)\]/–…、。，．・：；！？％）」』】〜々]/;
const NEVER_LAST = /[\u00A0\u202F\u2060([（「『【]/;

/** Unicode's line breaking rules, as far as English and Japanese need them. */
function mayBreak(before: string, after: string) {
  if (NEVER_FIRST.test(after) || NEVER_LAST.test(before)) return false;
  if (/[-/]/.test(before)) return !/\d/.test(after);
  return /[\s\u200B–—]/.test(before) || JAPANESE.test(before + after);
}

export const textOf = (glyphs: Glyph[]) => glyphs.map(({ character }) => character).join('');

const widthOf = (line: Glyph[]) =>
  line
    .slice(0, line.findLastIndex(({ character }) => character !== ' ') + 1)
    .reduce((sum, { width }) => sum + width, 0);

/** Fills each line in turn. A word wider than the line breaks where the line ends, as on a phone. */
export function breakLines(glyphs: Glyph[], maxWidth: number): Glyph[][] {
  const lines: Glyph[][] = [];
  for (let start = 0, end = 0; start < glyphs.length; start = end) {
    let [width, lastChance] = [glyphs[start].width, 0];
    for (end = start + 1; end < glyphs.length && glyphs[end - 1].character !== '\n'; end++) {
      if (mayBreak(glyphs[end - 1].character, glyphs[end].character)) lastChance = end;
      width += glyphs[end].width;
      if (width > maxWidth + 0.01 && !/[ \n]/.test(glyphs[end].character)) {
        end = lastChance || end;
        break;
      }
    }
    lines.push(glyphs.slice(start, end));
  }
  return lines;
}

export function measureText(glyphs: Glyph[], maxWidth: number, maxLines: number) {
  const lines = breakLines(glyphs, maxWidth);
  const isWrapped = lines.slice(0, -1).some((line) => line.at(-1)!.character !== '\n');
  return {
    // Text that wraps takes all the width that it was offered.
    width: isWrapped ? maxWidth : Math.max(0, ...lines.map(widthOf)),
    height: lines
      .slice(0, maxLines)
      .reduce((sum, line) => sum + Math.max(...line.map(({ lineHeight }) => lineHeight)), 0),
  };
}
