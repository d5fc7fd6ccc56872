import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { View, type ViewProps } from './View';

const SHOW_EVENT = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';

/**
 * Keeps its content above the keyboard. `KeyboardAvoidingView` hears only later events, and so misses
 * a keyboard that is already up.
 */
export function KeyboardClear({ style, ...props }: ViewProps): ReactElement {
  const { y, height } = useSafeAreaFrame();
  const [keyboardTop, setKeyboardTop] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined,
  );
  useEffect(() => {
    const listeners = [
      Keyboard.addListener(SHOW_EVENT, ({ endCoordinates }) => setKeyboardTop(endCoordinates.screenY)),
      Keyboard.addListener('keyboardDidHide', () => setKeyboardTop(undefined)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return (
    <View
      {...props}
      style={keyboardTop ? { ...style, paddingBottom: Math.max(0, y + height - keyboardTop) } : style}
    />
  );
}
