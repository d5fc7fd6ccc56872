import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import { COLORS } from '@/constants/tokens';
import { TextBox } from './TextBox';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** The font is loaded at launch, so an icon is one character of text. */
export function Icon({ name, size = 24, color = COLORS.soft }: Props): ReactElement {
  return (
    <TextBox
      aria-hidden
      allowFontScaling={false}
      className="shrink-0"
      style={{ fontFamily: MaterialIcons.getFontFamily(), fontSize: size, color }}
    >
      {String.fromCodePoint(Number(MaterialIcons.glyphMap[name]))}
    </TextBox>
  );
}
