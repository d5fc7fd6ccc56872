import type { HTMLAttributes, ReactElement } from 'react';
import type { ViewProps } from './View';

/** One plain element, where react-native-web's View runs a dozen hooks and makes a paint layer. */
export function View({
  className = '',
  pointerEvents,
  testID,
  accessibilityActions,
  accessibilityViewIsModal,
  accessible,
  collapsable,
  onAccessibilityAction,
  onAccessibilityEscape,
  ...shared
}: ViewProps): ReactElement {
  return (
    <div
      {...(shared as HTMLAttributes<HTMLDivElement>)}
      data-testid={testID}
      data-touches={pointerEvents}
      className={`view ${className}`}
    />
  );
}
