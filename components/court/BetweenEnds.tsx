import type { ReactElement, ReactNode } from 'react';
import { SideBadge } from '@/components/shared/SideBadge';
import { View } from '@/components/ui/View';
import type { Side } from '@/services/rules/model';
import { otherSide } from '@/services/rules/sides';
import type { Projection } from './projection';

/** What the two badges add to the court's length. */
export const BADGES_LENGTH = 48;

/** Names a court's ends from outside the drawing, where a badge can hide no spot. */
export function BetweenEnds({
  projection,
  children,
}: {
  projection: Projection;
  children: ReactNode;
}): ReactElement {
  const { nearSide, sideways } = projection;
  const first = sideways ? nearSide : otherSide(nearSide);
  const badge = (side: Side): ReactElement => (
    <View testID={`end-${side}`}>
      <SideBadge side={side} />
    </View>
  );
  return (
    <View className={`items-center justify-center gap-0.5 ${sideways ? 'flex-row' : ''}`}>
      {badge(first)}
      {children}
      {badge(otherSide(first))}
    </View>
  );
}
