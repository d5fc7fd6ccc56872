import type { ReactElement } from 'react';
import { Platform, type TextProps } from 'react-native';
import { tv } from 'tailwind-variants/lite';
import { TIGHT_TEXT_SCALE } from '@/constants/tokens';
import type { TextKind } from '@/constants/type';
import { TextBox } from './TextBox';
import { type Tone, TONES } from './tones';
import { keptWhole, PhoneText } from './typesetting';

const text = tv({
  variants: {
    kind: {
      score: 'font-strong text-score',
      title: 'font-strong text-title',
      dialog: 'font-strong text-dialog',
      section: 'font-strong text-section',
      row: 'font-strong text-row',
      body: 'font-regular text-body',
      label: 'font-strong text-label',
      secondary: 'font-regular text-secondary',
      tag: 'font-strong text-tag',
      caption: 'font-regular text-caption',
      fine: 'font-regular text-fine',
    },
    tone: TONES,
    wraps: {
      atSpaces: 'web:text-ellipsis web:break-keep web:[overflow-wrap:normal]',
      byPhrase: 'web:break-keep',
      freely: '',
    },
  },
});

export type { TextKind, Tone };

interface Props extends TextProps {
  numberOfLines?: 1 | 2 | 3;
  kind?: TextKind;
  tone?: Tone;
  /** Limits how far the text grows with the system's text size. */
  tight?: boolean;
  /** For a name, number or short label: it wraps only at spaces, then shrinks, and at last is cut. */
  whole?: boolean;
}

export function Text({ kind = 'body', tone = 'ink', tight, whole, className, ...rest }: Props): ReactElement {
  const content = String(rest.children);
  const wraps = whole ? 'atSpaces' : /[。？]/.test(content) ? 'freely' : 'byPhrase';
  const props = {
    className: text({ kind, tone, wraps, className }),
    maxFontSizeMultiplier: tight ? TIGHT_TEXT_SCALE : undefined,
    ...rest,
    ...(whole && keptWhole(content, rest.numberOfLines)),
  };
  return Platform.OS === 'web' ? <TextBox {...props} /> : <PhoneText {...props} kind={kind} />;
}
