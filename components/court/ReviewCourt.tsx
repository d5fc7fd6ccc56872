import type { ReactElement } from 'react';
import { View } from '@/components/ui/View';
import { spotOf } from '@/services/rules/court';
import { type Format, type Rally, SIDES } from '@/services/rules/model';
import { Court } from './Court';
import { EndBadges } from './CourtTag';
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

/** A small court on its side, with Side A at the left whichever end it had. */
export function ReviewCourt({ width, format, label, rallies = [], selected }: Props): ReactElement {
  const projection = projectCourt({ width, height: width / courtAspect(), nearSide: 'A', sideways: true });
  const marked = selected && (selected.landing === 'net' ? NET_CENTRE : spotOf(selected));
  return (
    <View className="self-center">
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
                spots={rallies.flatMap((rally) => (rally.pointTo === side && spotOf(rally)) || [])}
                radius={4}
                {...sideMark(side)}
              />
            ))}
            {marked && <LandingMarker testID="selected-spot" projection={projection} spot={marked} />}
          </>
        }
      >
        <EndBadges projection={projection} />
      </Court>
    </View>
  );
}
