import type { ReactElement } from 'react';
import { PressArea, type PressAreaProps, type PressPlace } from './PressArea';
import { type Guard, noteTap } from './TapShield';

export interface TappableProps extends PressAreaProps {
  /** Leaves the look unchanged while pressed. */
  quiet?: boolean;
  /** For a control meant to be tapped in quick succession. */
  repeats?: boolean;
  guard?: Guard;
}

/** The base of every control: it shows the press, and a double tap acts once. */
export function Tappable({
  onPress,
  quiet,
  repeats,
  guard,
  className = '',
  ...props
}: TappableProps): ReactElement {
  // Choosing twice does no harm. Any other control may put a new one in its place.
  const usualGuard = repeats || props.role === 'radio' ? 'none' : 'opened';
  const press = (place: PressPlace | null): void => {
    if (place) noteTap(place, guard ?? usualGuard);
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
