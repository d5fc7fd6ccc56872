import { type ReactElement, useLayoutEffect } from 'react';
import { Platform } from 'react-native';
import { createStore, useStore } from 'zustand';
import type { Point } from '@/components/court/projection';
import type { PressPlace } from './PressArea';
import { View } from './View';

const REACH = 30;

/** For how long a second tap is ignored, by what it would hit. */
export const GUARD_MS = { none: 0, point: 250, opened: 300, uncovered: 500, undo: 500 } as const;

export type Guard = keyof typeof GUARD_MS;

// Taps are timed from the finger coming down. A long press must not use up the time before it has acted.
const LONGEST_TAP_MS = 150;

const shielded = createStore<Point | null>(() => null);
let lastTap: { point: Point; time: number; guardedUntil: number } | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

function lower(): void {
  clearTimeout(timer);
  shielded.setState(null);
}

/** Says what the last tap has brought under the thumb. The time always runs from that tap. */
export function guardLastTap(guard: Guard): void {
  if (!lastTap) return;
  const until = lastTap.time + GUARD_MS[guard];
  const now = performance.now();
  if (until <= Math.max(now, lastTap.guardedUntil)) return;
  lastTap.guardedUntil = until;
  clearTimeout(timer);
  timer = setTimeout(lower, until - now);
  shielded.setState(lastTap.point);
}

export function noteTap({ page, time }: PressPlace, guard: Guard): void {
  lastTap = { point: page, time: Math.max(time, performance.now() - LONGEST_TAP_MS), guardedUntil: 0 };
  lower();
  guardLastTap(guard);
}

/** For a sheet or dialog: it guards itself as it opens, and what it uncovers as it closes. */
export function usePanelGuard(isOpen: boolean): void {
  useLayoutEffect(() => {
    if (!isOpen) return;
    guardLastTap('opened');
    return () => guardLastTap('uncovered');
  }, [isOpen]);
}

/**
 * Covers the spot just tapped for a moment. The second half of a double tap then reaches neither the
 * same control nor whatever has appeared under the thumb, while the rest of the screen stays live.
 */
export function DoubleTapShield({ onIgnored }: { onIgnored?: () => void }): ReactElement | null {
  const point = useStore(shielded);
  useLayoutEffect(() => {
    lastTap = null;
    lower();
  }, []);
  return (
    point && (
      <View
        testID="tap-shield"
        collapsable={false}
        className="absolute rounded-full"
        style={{
          zIndex: 20_000,
          left: point.x - REACH,
          top: point.y - REACH,
          width: 2 * REACH,
          height: 2 * REACH,
        }}
        {...(Platform.OS === 'web' ? { onPointerDown: onIgnored } : { onTouchStart: onIgnored })}
      />
    )
  );
}
