import type { ComponentType } from 'react';
import { View as NativeView, type ViewProps as NativeProps, type ViewStyle } from 'react-native';

type SharedProp =
  | Extract<keyof NativeProps, `aria-${string}`>
  | 'children'
  | 'className'
  | 'onPointerDown'
  | 'onTouchStart'
  | 'pointerEvents'
  | 'role'
  | 'tabIndex'
  | 'testID';

type PhoneProp =
  | 'accessibilityActions'
  | 'accessibilityViewIsModal'
  | 'accessible'
  | 'collapsable'
  | 'onAccessibilityAction'
  | 'onAccessibilityEscape';

/** Only what the browser's twin can honour. Measuring and gestures need React Native's own view. */
export interface ViewProps extends Pick<NativeProps, SharedProp | PhoneProp> {
  style?: Pick<ViewStyle, Extract<keyof ViewStyle, keyof CSSStyleDeclaration>>;
}

/** A view that holds an absolute child must be `relative`, and so must one that covers such a sibling. */
export const View: ComponentType<ViewProps> = NativeView;
