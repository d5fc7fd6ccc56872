import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import { TextBox } from './TextBox';
import { type Tone, TONES } from './tones';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** The font is loaded at launch, so an icon is one character of text. */
export function Icon({ name, size = 24, tone = 'soft' }: Props): ReactElement {
  return (
    <TextBox
      aria-hidden
      allowFontScaling={false}
      className={`shrink-0 ${TONES[tone]}`}
      style={{ fontFamily: MaterialIcons.getFontFamily(), fontSize: size }}
    >
      {String.fromCodePoint(Number(MaterialIcons.glyphMap[name]))}
    </TextBox>
  );
}
