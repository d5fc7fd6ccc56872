import { act, screen } from '@testing-library/react-native';
import type { TestInstance } from 'test-renderer';
import { boxOf, childViews, lineageOf, styleOf } from './layout';
import { settle } from './window';

interface Point {
  x: number;
  y: number;
}

/** The deepest, topmost view that takes a touch at this point of the window. */
function viewAt(point: Point, view = screen.container): TestInstance | undefined {
  const { display, overflow = 'visible', pointerEvents = view.props.pointerEvents } = styleOf(view);
  const box = boxOf(view);
  const isInside =
    point.x >= box.x && point.x <= box.x + box.width && point.y >= box.y && point.y <= box.y + box.height;
  if (display === 'none' || pointerEvents === 'none' || (!isInside && overflow !== 'visible')) return;
  const children = pointerEvents === 'box-only' ? [] : childViews(view);
  for (const child of children
    .sort((a, b) => (styleOf(a).zIndex ?? 0) - (styleOf(b).zIndex ?? 0))
    .reverse()) {
    const found = viewAt(point, child);
    if (found) return found;
  }
  return isInside && pointerEvents !== 'box-none' ? view : undefined;
}

/** The point at these shares of a view's width and height. */
export function pointIn(view: TestInstance, across = 0.5, down = 0.5): Point {
  const { x, y, width, height } = boxOf(view);
  return { x: x + across * width, y: y + down * height };
}

/** Puts a finger down and lifts it, at once. As on a phone, its location is relative to the view it hits. */
export async function touch(point: Point, target = viewAt(point)!) {
  const { x, y } = boxOf(target);
  const finger = {
    pageX: point.x,
    pageY: point.y,
    locationX: point.x - x,
    locationY: point.y - y,
    timestamp: performance.now(),
  };
  const event = {
    nativeEvent: { ...finger, touches: [finger], changedTouches: [finger] },
    timeStamp: finger.timestamp,
    currentTarget: { measure() {} },
    persist() {},
    stopPropagation() {},
  };
  const lineage = lineageOf(target);
  let responder: TestInstance | undefined;
  await act(() => {
    responder =
      lineage.findLast(({ props }) => props.onStartShouldSetResponderCapture?.(event)) ??
      lineage.find(({ props }) => props.onStartShouldSetResponder?.(event));
    responder?.props.onResponderGrant?.(event);
    for (const { props } of lineage) props.onTouchStart?.(event);
  });
  await act(() => {
    responder?.props.onResponderRelease?.(event);
    for (const { props } of lineage) props.onTouchEnd?.(event);
  });
  await settle();
}
