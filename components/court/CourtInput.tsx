import { type ReactElement, type ReactNode, useState } from 'react';
import { TouchSurface } from '@/components/ui/TouchSurface';
import type { Tap } from '@/services/rules/judge';
import type { Format, Spot } from '@/services/rules/model';
import type { Point, Projection } from './projection';
import { SpotDialog } from './SpotDialog';

interface Props {
  projection: Projection;
  format: Format;
  label: string;
  onTap: (tap: Tap) => void;
  children: ReactNode;
}

/** Takes a spot from a tap. A screen reader or keyboard has no place to give, and is asked for a zone. */
export function CourtInput({ projection, format, label, onTap, children }: Props): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  const ask = (): void => setIsAsking(true);

  // In a browser, a screen reader's double tap can look just like a touch at the very centre.
  const touch = (point: Point): void =>
    Math.abs(point.x - projection.width / 2) < 1 && Math.abs(point.y - projection.height / 2) < 1
      ? ask()
      : onTap(projection.tapAt(point));

  function choose(spot: Spot): void {
    setIsAsking(false);
    onTap({ spot, tolerance: 0 });
  }

  return (
    <>
      <TouchSurface label={label} onTouch={touch} onActivate={ask}>
        {children}
      </TouchSurface>
      {isAsking && <SpotDialog format={format} onChoose={choose} onDismiss={() => setIsAsking(false)} />}
    </>
  );
}
