import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Tappable } from './Tappable';

/** In a browser an opening panel takes the focus itself, so that none of its buttons looks chosen. */
export const TAKES_FOCUS = Platform.OS === 'web' ? ({ tabIndex: 0 } as const) : {};

/** The dimmed area around a sheet or dialog. Both have a labelled way out of their own. */
export function Backdrop({ faint, onPress }: { faint?: boolean; onPress: () => void }): ReactElement {
  return (
    <Tappable
      quiet
      aria-hidden
      role="none"
      tabIndex={-1}
      testID="backdrop"
      className={`absolute inset-0 ${faint ? 'bg-scrim/20' : 'bg-scrim/50'}`}
      onPress={onPress}
    />
  );
}
