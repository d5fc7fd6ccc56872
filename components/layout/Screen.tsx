import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Coverable } from '@/components/ui/Coverable';
import { KeyboardClear } from '@/components/ui/KeyboardClear';
import { ToastRow } from '@/components/ui/Toast';
import { View } from '@/components/ui/View';

interface Props {
  header: ReactNode;
  /** Shown over the screen, which is then out of reach. */
  sheet?: ReactNode;
  /** The tab bar keeps clear of the bottom edge itself. */
  inTab?: boolean;
  children?: ReactNode;
}

/** A fixed header over a page, clear of the notch, the home bar and the keyboard. */
export function Screen({ header, sheet, inTab, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    // Android draws edge to edge and no longer resizes the window, so it needs the padding too.
    <KeyboardClear className="flex-1">
      <View className="relative flex-1 bg-page">
        <Coverable covered={Boolean(sheet)}>
          <View className="border-b border-line bg-surface" style={{ ...sides, paddingTop: insets.top }}>
            {header}
          </View>
          <View className="flex-1" style={{ ...sides, paddingBottom: inTab ? 0 : insets.bottom }}>
            {children}
            <ToastRow />
          </View>
        </Coverable>
        {sheet}
      </View>
    </KeyboardClear>
  );
}
