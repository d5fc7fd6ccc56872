import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { layers } from './layers';
import { Text } from './Text';
import { View } from './View';

export interface ToastMessage {
  text: string;
  isError: boolean;
}

const BelowPage = createContext<ToastMessage | null>(null);

function Toast({ text, isError }: ToastMessage): ReactElement {
  return (
    <View
      testID="toast"
      className={`mx-4 my-1.5 self-center rounded-3xl px-5 py-2 ${isError ? 'bg-danger' : 'bg-ink'}`}
    >
      <Text kind="row" tone="onSolid" tight className="text-center">
        {text}
      </Text>
    </View>
  );
}

function FocusedToast(message: ToastMessage): ReactElement | null {
  return useIsFocused() ? (
    <View className="border-t border-line">
      <Toast {...message} />
    </View>
  ) : null;
}

/** A row of its own at the foot of a screen, so that the toast covers nothing. */
export function ToastRow(): ReactElement {
  const message = use(BelowPage);
  // The screen that reports a crash may stand outside the navigator.
  const Shown = use(NavigationContext) ? FocusedToast : Toast;
  return <View role="status">{message && <Shown {...message} />}</View>;
}

/** A sheet or dialog hides the screen's row, so the toast then floats over the dimmed title bar. */
export function ToastHost({
  message,
  children,
}: {
  message: ToastMessage | null;
  children: ReactNode;
}): ReactElement {
  const { top } = useSafeAreaInsets();
  const floating = useStore(layers, ({ closers }) => (closers.length > 0 ? message : null));
  return (
    <>
      <BelowPage value={floating ? null : message}>{children}</BelowPage>
      <View
        role="status"
        className="absolute inset-x-0"
        style={{ top, pointerEvents: 'none', zIndex: 10_000 }}
      >
        {floating && <Toast {...floating} />}
      </View>
    </>
  );
}
