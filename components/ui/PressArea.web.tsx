import {
  type KeyboardEvent,
  type MouseEvent,
  type ReactElement,
  type SyntheticEvent,
  type TouchEvent,
  useRef,
} from 'react';
import type { PressAreaProps, PressPlace } from './PressArea';
import { View } from './View';

type Start = Omit<PressPlace, 'local'>;

// A press that moves further than this is scrolling or swiping.
const TAP_SLOP = 15;

/**
 * react-native-web's Pressable waits for the mouse events that a browser makes up after a touch, and
 * redraws for each. This acts as the finger lifts, and leaves the pressed look to CSS.
 */
export function PressArea({ onPress, disabled, className = '', ...props }: PressAreaProps): ReactElement {
  const pressedAt = useRef<Start | null>(null);

  function release(
    { currentTarget }: SyntheticEvent,
    { page, time }: Start,
    end: { clientX: number; clientY: number },
  ): void {
    if (Math.hypot(end.clientX - page.x, end.clientY - page.y) > TAP_SLOP) return;
    const { left, top } = currentTarget.getBoundingClientRect();
    onPress({ page, time, local: { x: page.x - left, y: page.y - top } });
  }

  const handlers = {
    onPointerDown({ clientX, clientY, timeStamp }: MouseEvent): void {
      pressedAt.current = { page: { x: clientX, y: clientY }, time: timeStamp };
    },
    // A browser may move a pointer event towards the nearest control. The touch has the true place.
    onTouchStart({ changedTouches: { 0: touch }, timeStamp }: TouchEvent): void {
      pressedAt.current = { page: { x: touch.clientX, y: touch.clientY }, time: timeStamp };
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
    onClick(event: MouseEvent): void {
      const start = pressedAt.current;
      pressedAt.current = null;
      if (start) release(event, start, event);
      // A counted click that did not begin here began on the shield, which has gone since.
      else if (event.detail === 0) onPress(null);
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
