import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Tappable } from './Tappable';

/** The dimmed area around a sheet or dialog. Both have a labelled way out of their own. */
export function Backdrop({ faint, onPress }: { faint?: boolean; onPress: () => void }): ReactElement {
  return (
    <Tappable
      quiet
      aria-hidden
      role="none"
      tabIndex={-1}
      testID="backdrop"
      className={`absolute inset-0 ${faint ? 'bg-black/20' : 'bg-black/50'}`}
      onPress={onPress}
    />
  );
}

/** Keeps screen readers and the keyboard out of what a sheet or dialog covers. */
export function Coverable({ covered, children }: { covered: boolean; children: ReactNode }): ReactElement {
  const hiding = Platform.OS === 'web' ? { inert: covered } : { 'aria-hidden': covered, collapsable: false };
  return (
    <View className="flex-1" {...hiding}>
      {children}
    </View>
  );
}
