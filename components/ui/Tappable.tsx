import { type ReactElement, use } from 'react';
import { PressArea, type PressAreaProps, type PressPlace } from './PressArea';
import { RaiseShield } from './TapShield';

export interface TappableProps extends PressAreaProps {
  /** Leaves the look unchanged while pressed. */
  quiet?: boolean;
  /** For a control meant to be tapped in quick succession. */
  repeats?: boolean;
}

/** The base of every control: it shows the press, and a double tap acts once. */
export function Tappable({ onPress, quiet, repeats, className = '', ...props }: TappableProps): ReactElement {
  const raiseShield = use(RaiseShield);
  const press = (place: PressPlace | null): void => {
    if (place && !repeats) raiseShield(place.page);
    onPress(place);
  };
  return (
    <PressArea
      role="button"
      className={quiet ? className : `active:opacity-60 ${className}`}
      onPress={press}
      {...props}
    />
  );
}
