import {
  createContext,
  type ReactElement,
  type ReactNode,
  type Ref,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import type { Point } from '@/components/court/projection';
import { View } from './View';

const SHIELD_SIZE = 40;
const DOUBLE_TAP_MS = 300;

type Raise = (point: Point) => void;

export const RaiseShield = createContext<Raise>(() => {});

function Shield({ ref }: { ref: Ref<Raise> }): ReactElement | null {
  const [corner, setCorner] = useState<{ left: number; top: number } | null>(null);

  useImperativeHandle(
    ref,
    () =>
      ({ x, y }) =>
        setCorner({ left: x - SHIELD_SIZE / 2, top: y - SHIELD_SIZE / 2 }),
    [],
  );

  useEffect(() => {
    if (!corner) return;
    const timer = setTimeout(() => setCorner(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [corner]);

  const prolong = (): void => setCorner(corner && { ...corner });
  return (
    corner && (
      <View
        testID="tap-shield"
        collapsable={false}
        style={{ position: 'absolute', zIndex: 20_000, width: SHIELD_SIZE, height: SHIELD_SIZE, ...corner }}
        onTouchStart={prolong}
        onPointerDown={prolong}
      />
    )
  );
}

/**
 * Covers the spot just tapped for a moment. The second half of a double tap then reaches neither the
 * same control nor whatever has appeared under the thumb, while the rest of the screen stays live.
 */
export function TapShield({ children }: { children: ReactNode }): ReactElement {
  const shield = useRef<Raise>(null);
  const raise: Raise = (point) => shield.current?.(point);
  return (
    <RaiseShield value={raise}>
      {children}
      <Shield ref={shield} />
    </RaiseShield>
  );
}
