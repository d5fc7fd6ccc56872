import { type ReactElement, type ReactNode, use } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { RaiseShield } from './TapShield';

export interface TappableProps extends Omit<PressableProps, 'onPress' | 'children'> {
  onPress: () => void;
  children?: ReactNode;
  /** Leaves the look unchanged while pressed. */
  quiet?: boolean;
  /** For a control meant to be tapped in quick succession. */
  repeats?: boolean;
}

/** The base of every control: it shows the press, and a double tap acts once. */
export function Tappable({ onPress, quiet, repeats, className = '', ...props }: TappableProps): ReactElement {
  const raiseShield = use(RaiseShield);
  return (
    <Pressable
      role="button"
      className={quiet ? className : `active:opacity-60 ${className}`}
      onPress={(event) => {
        if (!repeats) raiseShield(event);
        onPress();
      }}
      {...props}
    />
  );
}
