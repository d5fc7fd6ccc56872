import { Children, type ReactNode } from 'react';
import { PixelRatio, Platform, type TextProps } from 'react-native';
import { JAPANESE_FONTS, LATIN_FONTS, TEXT_KINDS, type TextKind, type Weight } from '@/constants/type';
import { JAPANESE } from './fonts';
import { TextBox } from './TextBox';

const LATIN_RUN = /([!-\u024F\u1E00-\u1EFF−][ -\u024F\u0300-\u036F\u1E00-\u1EFF–−]*)/;
const BEFORE_JAPANESE = new RegExp(`\\S(?=${JAPANESE.source})`, 'g');
const WORD_JOINER = '\u2060';

const SHORT_LINE = 20;

/**
 * Gives a text no more lines than it has words. Only a short one may shrink to fit them, since a phone
 * ignores `minimumFontScale` and goes down to 4 pt. Japanese counts double.
 */
export function keptWhole(text: string, maxLines = 1): TextProps {
  const numberOfLines = /\s/.test(text) ? maxLines : 1;
  const length = text.length + text.split(JAPANESE).length - 1;
  return { numberOfLines, adjustsFontSizeToFit: length <= SHORT_LINE * numberOfLines };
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

/** Does for a phone what a browser's font list and `word-break: keep-all` do. */
function withJapanese(props: TextProps, weight: Weight, isWhole: boolean): TextProps {
  if (!JAPANESE.test(String(props.children))) return props;
  const joined = (text: string): string =>
    isWhole && props.numberOfLines !== 1 ? text.replace(BEFORE_JAPANESE, `$&${WORD_JOINER}`) : text;
  return {
    ...props,
    style: [{ fontFamily: JAPANESE_FONTS[weight] }, props.style],
    children: Children.map(props.children, (child) =>
      typeof child === 'string' ? withLatinRuns(joined(child), weight) : child,
    ),
  };
}

/** Keeps a line from ending at a score's dash, in a text long enough to wrap. */
function withWholeScores(props: TextProps): TextProps {
  const text = props.children;
  if (typeof text !== 'string' || text.length <= SHORT_LINE || props.numberOfLines === 1) return props;
  return { ...props, children: text.replace(/\d–(?=\d)/g, `$&${WORD_JOINER}`) };
}

/** Android holds the size to `maxFontSizeMultiplier`, but not the line height. */
function withLimitedLines(props: TextProps, size: number, line: number): TextProps {
  const limit = props.maxFontSizeMultiplier;
  if (Platform.OS !== 'android' || !limit || PixelRatio.getFontScale() <= limit) return props;
  return {
    ...props,
    allowFontScaling: false,
    style: [{ fontSize: size * limit, lineHeight: line * limit }, props.style],
  };
}

export function setForPhone(props: TextProps, kind: TextKind, isWhole: boolean): TextProps {
  const [size, line, weight] = TEXT_KINDS[kind];
  return withLimitedLines(withJapanese(withWholeScores(props), weight, isWhole), size, line);
}
