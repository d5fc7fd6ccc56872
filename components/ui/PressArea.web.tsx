import {
  type KeyboardEvent,
  type MouseEvent,
  type ReactElement,
  type SyntheticEvent,
  type TouchEvent,
  useRef,
} from 'react';
import { View } from 'react-native';
import type { Point } from '@/services/rules/projection';
import type { PressAreaProps } from './PressArea';

// A finger that moves further than this is scrolling or swiping.
const TAP_SLOP = 15;

/**
 * react-native-web's Pressable waits for the mouse events that a browser makes up after a touch, and
 * redraws for each. This acts as the finger lifts, and leaves the pressed look to CSS.
 */
export function PressArea({ onPress, disabled, className = '', ...props }: PressAreaProps): ReactElement {
  const touchedAt = useRef<Point | null>(null);

  function press({ currentTarget }: SyntheticEvent, page: Point): void {
    const { left, top } = currentTarget.getBoundingClientRect();
    onPress({ page, local: { x: page.x - left, y: page.y - top } });
  }

  const handlers = {
    onTouchStart({ changedTouches: { 0: touch } }: TouchEvent): void {
      touchedAt.current = { x: touch.clientX, y: touch.clientY };
    },
    onTouchEnd(event: TouchEvent): void {
      const start = touchedAt.current;
      const { clientX, clientY } = event.changedTouches[0];
      touchedAt.current = null;
      // A touch that scrolled, or that stopped a scroll, cannot be cancelled.
      if (!start || !event.cancelable) return;
      event.preventDefault();
      if (Math.hypot(clientX - start.x, clientY - start.y) > TAP_SLOP) return;
      // The cancelled mouse events would have taken the focus away, and with it the keyboard.
      (document.activeElement as HTMLElement | null)?.blur();
      press(event, start);
    },
    onClick(event: MouseEvent): void {
      if (event.detail === 0) onPress(null);
      else press(event, { x: event.clientX, y: event.clientY });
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
