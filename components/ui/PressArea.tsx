import { type ReactElement, useRef } from 'react';
import { Pressable } from 'react-native';
import type { Point } from '@/components/court/projection';
import type { ViewProps } from './View';

/** Where a press was: in the window, and within the pressed view. */
export interface PressPlace {
  page: Point;
  local: Point;
  /** When the finger came down, by `performance.now()`. */
  time: number;
}

export interface PressAreaProps extends ViewProps {
  disabled?: boolean;
  /** A press by keyboard or screen reader has no place. */
  onPress: (place: PressPlace | null) => void;
}

export function PressArea({ onPress, ...props }: PressAreaProps): ReactElement {
  // Where the finger came down, not where it may have rolled to before lifting.
  const place = useRef<PressPlace | null>(null);
  return (
    <Pressable
      {...props}
      onPressIn={({ nativeEvent: { pageX, pageY, locationX, locationY } }) => {
        place.current = {
          page: { x: pageX, y: pageY },
          local: { x: locationX, y: locationY },
          time: performance.now(),
        };
      }}
      // TalkBack's press has no position, and must not take that of an earlier touch that slid away.
      onPress={(event) => onPress(event?.nativeEvent?.pageX === undefined ? null : place.current)}
      // Without this, VoiceOver's double tap arrives as a touch at the view's centre.
      onAccessibilityTap={() => props.disabled || onPress(null)}
    />
  );
}
