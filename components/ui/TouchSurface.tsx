import { type ReactElement, type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import type { Point } from '@/services/rules/projection';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  onTouch: (point: Point) => void;
  repeats?: boolean;
  testID?: string;
  children: ReactNode;
}

/** Reports where a drawing was tapped. */
export function TouchSurface({ label, onTouch, children, ...props }: Props): ReactElement {
  // The web gives the position only when the press begins. A press by keyboard has none, and is ignored.
  const pressedAt = useRef<Point | null>(null);
  return (
    <Tappable
      {...props}
      quiet
      aria-label={label}
      onPressIn={({ nativeEvent: { locationX: x, locationY: y } }) => {
        pressedAt.current = Number.isFinite(x) && Number.isFinite(y) ? { x, y } : null;
      }}
      onPress={() => {
        const point = pressedAt.current;
        pressedAt.current = null;
        if (point) onTouch(point);
      }}
    >
      {/* On a phone the position is relative to the view that was touched, so no child may take the touch. */}
      <View style={{ pointerEvents: 'none' }}>{children}</View>
    </Tappable>
  );
}
