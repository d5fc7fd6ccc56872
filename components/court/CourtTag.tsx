import type { ReactElement, ReactNode } from 'react';
import { View } from '@/components/ui/View';
import type { Spot } from '@/services/rules/model';
import type { Projection } from './projection';

interface Props {
  projection: Projection;
  spot: Spot;
  width: number;
  /** Runs along a back line of a court that lies on its side. */
  upright?: boolean;
  children: ReactNode;
}

const HEIGHT = 44;

/** Centres a label on a spot of the court. */
export function CourtTag({ projection, spot, width, upright, children }: Props): ReactElement {
  const { x, y } = projection.pointOf(spot);
  const transform = upright ? `rotate(${x < projection.width / 2 ? -90 : 90}deg)` : undefined;
  return (
    <View
      className="absolute items-center justify-center"
      pointerEvents="box-none"
      style={{
        left: x - width / 2,
        top: y - HEIGHT / 2,
        width,
        height: HEIGHT,
        ...(transform && { transform }),
      }}
    >
      {children}
    </View>
  );
}
