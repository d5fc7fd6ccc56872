import type { CSSProperties, ReactElement, ReactNode } from 'react';
import type { TextProps } from 'react-native';

const LINE_LIMITS = ['whitespace-pre-wrap', 'truncate', 'line-clamp-2 whitespace-pre-wrap'];

const SMALLEST_SCALE = 0.7;

function shrinkToFit(text: HTMLElement): void {
  text.style.removeProperty('font-size');
  const { clientWidth, scrollWidth } = text;
  if (scrollWidth <= clientWidth) return;
  const scale = Math.max(SMALLEST_SCALE, (clientWidth - 1) / scrollWidth);
  text.style.fontSize = `${parseFloat(getComputedStyle(text).fontSize) * scale}px`;
}

// An observer is told after layout, so a text that fits costs none of its own. It may not resize what it watches.
const fitter = new ResizeObserver((entries) => {
  for (const text of entries.map(({ target }) => target as HTMLElement))
    if (text.style.fontSize || text.scrollWidth > text.clientWidth)
      requestAnimationFrame(() => shrinkToFit(text));
});

function keepFitted(text: HTMLElement): () => void {
  fitter.observe(text);
  return () => fitter.unobserve(text);
}

const SCORE = /(\d+–\d+)/;

/** A browser would break a line after a score's dash. */
function withWholeScores(text: ReactNode): ReactNode {
  if (typeof text !== 'string' || !SCORE.test(text)) return text;
  return text.split(SCORE).map((part, at) =>
    at % 2 ? (
      <span key={at} className="whitespace-nowrap">
        {part}
      </span>
    ) : (
      part
    ),
  );
}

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
  const fits = adjustsFontSizeToFit && !(style as CSSProperties | undefined)?.fontSize;
  return (
    <span
      // A longer text in a box of the same size must be fitted anew.
      key={fits ? String(children).length : undefined}
      ref={fits ? keepFitted : undefined}
      dir="auto"
      data-testid={testID}
      role={role}
      aria-level={role === 'heading' ? 2 : undefined}
      aria-live={props['aria-live']}
      aria-hidden={props['aria-hidden']}
      className={`text ${LINE_LIMITS[numberOfLines]} ${className}`}
      style={style as CSSProperties}
    >
      {numberOfLines === 1 ? children : withWholeScores(children)}
    </span>
  );
}
