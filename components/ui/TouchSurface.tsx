import type { ReactElement, ReactNode } from 'react';
import type { Point } from '@/components/court/projection';
import { Tappable, type TappableProps } from './Tappable';
import { View } from './View';

interface Props extends Pick<TappableProps, 'repeats' | 'testID'> {
  label: string;
  onTouch: (point: Point) => void;
  /** For a press with no place, by keyboard or screen reader. */
  onActivate?: () => void;
  children: ReactNode;
}

/** Reports where a drawing was tapped. */
export function TouchSurface({ label, onTouch, onActivate, children, ...props }: Props): ReactElement {
  return (
    <Tappable
      quiet
      aria-label={label}
      onPress={(place) => (place ? onTouch(place.local) : onActivate?.())}
      {...props}
    >
      {/* On a phone a position is relative to the view that was touched, so no child may take the touch. */}
      <View pointerEvents="none">{children}</View>
    </Tappable>
  );
}
