import type { CSSProperties, ReactElement } from 'react';
import type { TextProps } from 'react-native';

const LINE_LIMITS = ['whitespace-pre-wrap', 'truncate', 'line-clamp-2 whitespace-pre-wrap'];

/** One plain element, where react-native-web's Text is three components. A screen has hundreds. */
export function TextBox({
  className,
  numberOfLines = 0,
  adjustsFontSizeToFit,
  testID,
  role,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  return (
    <span
      dir="auto"
      data-testid={testID}
      role={role}
      aria-level={role === 'heading' ? 2 : undefined}
      aria-live={props['aria-live']}
      aria-hidden={props['aria-hidden']}
      className={`text ${adjustsFontSizeToFit ? 'whole' : ''} ${LINE_LIMITS[numberOfLines]} ${className}`}
      style={style as CSSProperties}
    >
      {children}
    </span>
  );
}
