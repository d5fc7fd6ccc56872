import { Children, type ReactElement, type ReactNode } from 'react';
import { Dimensions, PixelRatio, Platform, type TextProps } from 'react-native';
import { createStore, useStore } from 'zustand';
import { JAPANESE_FONTS, LATIN_FONTS, TEXT_KINDS, type TextKind, type Weight } from '@/constants/type';
import { JAPANESE } from './fonts';
import { TextBox } from './TextBox';

const LATIN_RUN = /([!-\u024F\u1E00-\u1EFF−][ -\u024F\u0300-\u036F\u1E00-\u1EFF–−]*)/;
const PHRASE = /[^\s、。・·：／/（）()「」–〜]+/g;
// Never before a mark, such as a kanji's variation selector, which must stay with its character.
const BEFORE_LETTER = /.(?=[\w々ぁ-ゖァ-ー\u3400-\u9FFF\uD840-\uD8BF\uF900-\uFAFF\uFF10-\uFF5A])/g;
const WORD_JOINER = '\u2060';

const SHORT_LABEL = 10;
const SHORT_LINE = 20;
const TWO_SHORT_LINES = 28;

/** A longer label must be free to wrap, since Japanese has no spaces. */
export const isShortLabel = (text: string): boolean => text.length <= SHORT_LABEL;

/**
 * Gives a text no more lines than it has words. Only a short one may shrink to fit them, since a phone
 * ignores `minimumFontScale` and goes down to 4 pt. Japanese counts double.
 */
export function keptWhole(text: string, maxLines = 1): TextProps {
  const numberOfLines = Math.min(maxLines, text.split(/\s+/).length);
  const length = text.length + text.split(JAPANESE).length - 1;
  return {
    numberOfLines,
    adjustsFontSizeToFit: length <= (numberOfLines === 1 ? SHORT_LINE : TWO_SHORT_LINES),
  };
}

function withLatinRuns(text: string, weight: Weight): ReactNode {
  return text.split(LATIN_RUN).map((run, at) =>
    at % 2 ? (
      <TextBox key={at} style={{ fontFamily: LATIN_FONTS[weight] }}>
        {run}
      </TextBox>
    ) : (
      run || null
    ),
  );
}

/** Does for a phone what a browser's font list does. */
function withFaces(props: TextProps, weight: Weight): TextProps {
  if (!JAPANESE.test(String(props.children))) return props;
  return {
    ...props,
    style: [{ fontFamily: JAPANESE_FONTS[weight] }, props.style],
    children: Children.map(props.children, (child) =>
      typeof child === 'string' ? withLatinRuns(child, weight) : child,
    ),
  };
}

/** Keeps a line from ending inside a short Japanese phrase, or at the dash of a score in a sentence. */
function withJoiners(props: TextProps): TextProps {
  const text = props.children;
  if (typeof text !== 'string' || props.numberOfLines === 1) return props;
  const joined = (phrase: string): string =>
    phrase !== text && isShortLabel(phrase) && JAPANESE.test(phrase)
      ? phrase.replace(BEFORE_LETTER, `$&${WORD_JOINER}`)
      : phrase;
  const phrased = JAPANESE.test(text) ? text.replace(PHRASE, joined) : text;
  return {
    ...props,
    children: text.length > SHORT_LINE ? phrased.replace(/\d–(?=\d)/g, `$&${WORD_JOINER}`) : phrased,
  };
}

// One listener serves every text, and a rotation redraws none.
const fontScale = createStore(() => PixelRatio.getFontScale());
Dimensions.addEventListener('change', () => fontScale.setState(PixelRatio.getFontScale()));

/** Android holds the size to `maxFontSizeMultiplier`, but not the line height. */
function withLimitedLines(props: TextProps, size: number, line: number, scale: number): TextProps {
  const limit = props.maxFontSizeMultiplier;
  if (Platform.OS !== 'android' || !limit || scale <= limit) return props;
  return {
    ...props,
    allowFontScaling: false,
    style: [{ fontSize: size * limit, lineHeight: line * limit }, props.style],
  };
}

export function PhoneText({ kind, ...props }: TextProps & { kind: TextKind }): ReactElement {
  const scale = useStore(fontScale);
  const [size, line, weight] = TEXT_KINDS[kind];
  return <TextBox {...withLimitedLines(withFaces(withJoiners(props), weight), size, line, scale)} />;
}
