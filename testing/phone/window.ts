import { act, screen } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';
import type { TestInstance } from 'test-renderer';
import type { Size } from '../screens';
import { frameOf, layOut } from './layout';

// By the window's width: an iPhone SE, an iPhone 14 both ways up, and Android with three buttons and a cutout.
const INSETS = {
  ios: { 320: { top: 20 }, 390: { top: 47, bottom: 34 }, 844: { left: 47, right: 47, bottom: 21 } },
  android: {
    320: { top: 24, bottom: 48 },
    390: { top: 40, bottom: 48 },
    844: { top: 24, left: 40, right: 48 },
  },
};

export const currentInsets = () => ({
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
  ...INSETS[Platform.OS][Dimensions.get('window').width],
});

export function setWindow({ width, height, fontScale }: Size) {
  const window = { width, height, fontScale, scale: 3 };
  Dimensions.set({ window, screen: window });
}

const lastEvents = new WeakMap<TestInstance, string>();

/** The layout and inset events that a phone would send now. */
function dueEvents() {
  layOut(screen.container);
  return screen.container
    .queryAll(({ props }) => props.onLayout || props.onInsetsChange)
    .flatMap((view) => {
      const { onLayout, onInsetsChange } = view.props;
      const frame = frameOf(view);
      const nativeEvent = onInsetsChange ? { frame, insets: currentInsets() } : { layout: frame };
      if (lastEvents.get(view) === JSON.stringify(nativeEvent)) return [];
      lastEvents.set(view, JSON.stringify(nativeEvent));
      return () => (onInsetsChange ?? onLayout)({ nativeEvent, persist() {} });
    });
}

/** Moves the clock on. It stands still otherwise, so no test waits or depends on the machine's speed. */
export const wait = (milliseconds: number) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

const FRAME_MS = 16;

/** Runs frames until two pass in which nothing moves. */
export async function settle() {
  for (let frames = 0, quietFrames = 0; quietFrames < 2; frames++) {
    if (frames > 60) throw new Error('The layout never comes to rest');
    await wait(FRAME_MS);
    const events = dueEvents();
    quietFrames = events.length ? 0 : quietFrames + 1;
    if (events.length) await act(() => events.forEach((send) => send()));
  }
}

export async function resize(size: Size) {
  const { width, fontScale } = Dimensions.get('window');
  if (width === size.width && fontScale === size.fontScale) return;
  await act(() => setWindow(size));
  await settle();
}
