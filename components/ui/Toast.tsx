import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './Text';
import { View } from './View';

const ABOVE_BOTTOM_BAR = 70;

/** Never takes a touch. */
export function Toast({ text, isError }: { text: string | null; isError: boolean }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="status"
      className="absolute inset-x-4 items-center"
      style={{ bottom: insets.bottom + ABOVE_BOTTOM_BAR, pointerEvents: 'none', zIndex: 10_000 }}
    >
      {text !== null && (
        <View testID="toast" className={`rounded-3xl px-5 py-2 ${isError ? 'bg-danger' : 'bg-ink'}`}>
          <Text kind="row" tone="onSolid" className="text-center">
            {text}
          </Text>
        </View>
      )}
    </View>
  );
}
