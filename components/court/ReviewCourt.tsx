import type { ReactElement } from 'react';
import { COURT, nearestIn, NET_CENTRE, spotOf } from '@/services/rules/court';
import { type Format, type Rally, SIDES, type Spot } from '@/services/rules/model';
import { BADGES_LENGTH, BetweenEnds } from './BetweenEnds';
import { Court } from './Court';
import { LandingMarker, Spots, useSideMarks } from './Markers';
import { courtAspect, projectCourt } from './projection';

interface Props {
  width: number;
  format: Format;
  label: string;
  /** Plotted by the side that won them. */
  rallies?: readonly Rally[];
  selected?: Rally;
}

// Scoring's margins can be wider than these, so a spot far out is drawn at the edge, and not beyond it.
const [ACROSS, ALONG] = [COURT.width, COURT.length].map((metres) => (0.7 * COURT.margin) / metres);
const IN_VIEW = { minX: -ACROSS, maxX: 1 + ACROSS, minY: -ALONG, maxY: 1 + ALONG };

function drawnSpot(rally: Rally): Spot | null {
  const spot = spotOf(rally);
  return spot && nearestIn(IN_VIEW, spot);
}

/** The badges, and room for the marker's ring behind each back line. */
export const BADGES_WIDTH = BADGES_LENGTH + 16;

/** A small court on its side, with Side A at the left whichever end it had. */
export function ReviewCourt({ width, format, label, rallies = [], selected }: Props): ReactElement {
  const marks = useSideMarks();
  const projection = projectCourt({
    width: width - BADGES_LENGTH,
    height: (width - BADGES_WIDTH) / courtAspect(),
    nearSide: 'A',
    sideways: true,
  });
  const marked = selected && (selected.landing === 'net' ? NET_CENTRE : drawnSpot(selected));
  return (
    <BetweenEnds projection={projection}>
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
                {...marks[side]}
              />
            ))}
            {marked && <LandingMarker testID="selected-spot" projection={projection} spot={marked} />}
          </>
        }
      />
    </BetweenEnds>
  );
}
