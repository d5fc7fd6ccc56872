import type { ReactElement } from 'react';
import { SideBadge } from '@/components/shared/SideBadge';
import { View } from '@/components/ui/View';
import { COURT, nearestIn, spotOf } from '@/services/rules/court';
import { type Format, type Rally, SIDES, type Spot } from '@/services/rules/model';
import { Court } from './Court';
import { LandingMarker, sideMark, Spots } from './Markers';
import { courtAspect, projectCourt } from './projection';

interface Props {
  width: number;
  format: Format;
  label: string;
  /** Plotted by the side that won them. */
  rallies?: readonly Rally[];
  selected?: Rally;
}

const NET_CENTRE = { x: 0.5, y: 0.5 };

// Scoring's margins can be wider than these, so a spot far out is drawn at the edge, and not beyond it.
const [ACROSS, ALONG] = [COURT.width, COURT.length].map((metres) => (0.7 * COURT.margin) / metres);
const IN_VIEW = { minX: -ACROSS, maxX: 1 + ACROSS, minY: -ALONG, maxY: 1 + ALONG };

function drawnSpot(rally: Rally): Spot | null {
  const spot = spotOf(rally);
  return spot && nearestIn(IN_VIEW, spot);
}

/** The width that the two badges take. They stand outside the drawing, where they can hide no spot. */
export const BADGES_WIDTH = 48;

/** A small court on its side, with Side A at the left whichever end it had. */
export function ReviewCourt({ width, format, label, rallies = [], selected }: Props): ReactElement {
  const drawn = width - BADGES_WIDTH;
  const projection = projectCourt({
    width: drawn,
    height: drawn / courtAspect(),
    nearSide: 'A',
    sideways: true,
  });
  const marked = selected && (selected.landing === 'net' ? NET_CENTRE : drawnSpot(selected));
  return (
    <View className="flex-row items-center justify-between self-center" style={{ width }}>
      <View testID="end-A">
        <SideBadge side="A" />
      </View>
      <Court
        label={label}
        projection={projection}
        format={format}
        marks={
          <>
            {SIDES.map((side) => (
              <Spots
                key={side}
                projection={projection}
                spots={rallies.flatMap((rally) => (rally.pointTo === side && drawnSpot(rally)) || [])}
                radius={4}
                {...sideMark(side)}
              />
            ))}
            {marked && <LandingMarker testID="selected-spot" projection={projection} spot={marked} />}
          </>
        }
      />
      <View testID="end-B">
        <SideBadge side="B" />
      </View>
    </View>
  );
}
