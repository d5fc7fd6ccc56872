import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import { View } from './View';

/** Keeps a phone's screen reader out of what a sheet or dialog covers. In a browser `aria-modal` does. */
export function Coverable({ covered, children }: { covered: boolean; children: ReactNode }): ReactElement {
  return (
    <View className="flex-1" collapsable={false} aria-hidden={covered && Platform.OS !== 'web'}>
      {children}
    </View>
  );
}
