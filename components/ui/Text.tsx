import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';
import { TIGHT_TEXT_SCALE } from '@/constants/tokens';
import { TextBox } from './TextBox';

const KINDS = {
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
} as const;

const TONES = {
  ink: 'text-ink',
  soft: 'text-soft',
  muted: 'text-muted',
  onSolid: 'text-on-solid',
  accent: 'text-accent-ink',
  danger: 'text-red-700',
  A: 'text-teal-700',
  B: 'text-orange-700',
  /** The colour comes from `className` or `style`. */
  given: '',
} as const;

export type TextKind = keyof typeof KINDS;
export type Tone = keyof typeof TONES;

interface Props extends TextProps {
  numberOfLines?: 1 | 2;
  kind?: TextKind;
  tone?: Tone;
  /** Limits how far the text grows with the system's text size. */
  tight?: boolean;
}

export function Text({ kind = 'body', tone = 'ink', tight, className = '', ...props }: Props): ReactElement {
  return (
    <TextBox
      className={`${KINDS[kind]} ${TONES[tone]} ${className}`}
      maxFontSizeMultiplier={tight ? TIGHT_TEXT_SCALE : undefined}
      {...props}
    />
  );
}
