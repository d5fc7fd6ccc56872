import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';
import { tv } from 'tailwind-variants/lite';
import { TIGHT_TEXT_SCALE } from '@/constants/tokens';
import { TextBox } from './TextBox';
import { type Tone, TONES } from './tones';

const text = tv({
  variants: {
    kind: {
      score: 'font-strong text-[34px] leading-[42px]',
      title: 'font-strong text-[24px] leading-[30px]',
      dialog: 'font-strong text-[20px] leading-[26px]',
      section: 'font-strong text-[18px] leading-[24px]',
      row: 'font-strong text-[16px] leading-[22px]',
      body: 'font-regular text-[16px] leading-[23px]',
      label: 'font-strong text-[14px] leading-[19px]',
      secondary: 'font-regular text-[14px] leading-[20px]',
      tag: 'font-strong text-[12px] leading-[16px]',
      caption: 'font-regular text-[12px] leading-[16px]',
      fine: 'font-regular text-[10px] leading-[13px]',
    },
    tone: TONES,
  },
});

export type TextKind = keyof typeof text.variants.kind;
export type { Tone };

interface Props extends TextProps {
  numberOfLines?: 1 | 2;
  kind?: TextKind;
  tone?: Tone;
  /** Limits how far the text grows with the system's text size. */
  tight?: boolean;
  /** For a name, number or short label: it wraps only at spaces, then shrinks, and at last is cut. */
  whole?: boolean;
}

export function Text({
  kind = 'body',
  tone = 'ink',
  tight,
  whole,
  className,
  ...props
}: Props): ReactElement {
  return (
    <TextBox
      className={text({ kind, tone, className })}
      maxFontSizeMultiplier={tight ? TIGHT_TEXT_SCALE : undefined}
      {...props}
      {...(whole && {
        adjustsFontSizeToFit: true,
        minimumFontScale: 0.75,
        numberOfLines: /\s/.test(String(props.children)) ? (props.numberOfLines ?? 1) : 1,
      })}
    />
  );
}
