import {
  type KeyboardEvent,
  type MouseEvent,
  type ReactElement,
  type SyntheticEvent,
  type TouchEvent,
  useRef,
} from 'react';
import type { Point } from '@/components/court/projection';
import type { PressAreaProps } from './PressArea';
import { View } from './View';

// A press that moves further than this is scrolling or swiping.
const TAP_SLOP = 15;

/**
 * react-native-web's Pressable waits for the mouse events that a browser makes up after a touch, and
 * redraws for each. This acts as the finger lifts, and leaves the pressed look to CSS.
 */
export function PressArea({ onPress, disabled, className = '', ...props }: PressAreaProps): ReactElement {
  const pressedAt = useRef<Point | null>(null);

  function release(
    { currentTarget }: SyntheticEvent,
    page: Point,
    end: { clientX: number; clientY: number },
  ): void {
    if (Math.hypot(end.clientX - page.x, end.clientY - page.y) > TAP_SLOP) return;
    const { left, top } = currentTarget.getBoundingClientRect();
    onPress({ page, local: { x: page.x - left, y: page.y - top } });
  }

  const handlers = {
    onTouchStart({ changedTouches: { 0: touch } }: TouchEvent): void {
      pressedAt.current = { x: touch.clientX, y: touch.clientY };
    },
    onTouchEnd(event: TouchEvent): void {
      const start = pressedAt.current;
      pressedAt.current = null;
      // A touch that scrolled, or that stopped a scroll, cannot be cancelled.
      if (!start || !event.cancelable) return;
      event.preventDefault();
      // The cancelled mouse events would have taken the focus away, and with it the keyboard.
      (document.activeElement as HTMLElement | null)?.blur();
      release(event, start, event.changedTouches[0]);
    },
    onMouseDown({ clientX, clientY }: MouseEvent): void {
      pressedAt.current = { x: clientX, y: clientY };
    },
    onClick(event: MouseEvent): void {
      const start = pressedAt.current;
      pressedAt.current = null;
      if (start) release(event, start, event);
      else onPress(null);
    },
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== 'Enter' && event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) onPress(null);
    },
  };
  return (
    <View
      tabIndex={disabled ? -1 : 0}
      aria-disabled={disabled}
      className={`touch-manipulation select-none text-left ${disabled ? '' : 'cursor-pointer'} ${className}`}
      {...props}
      {...(!disabled && (handlers as object))}
    />
  );
}
