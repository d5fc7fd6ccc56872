import { memo, type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import type { NameOf } from '@/components/shared/wording';
import { useText } from '@/hooks/useText';
import { spotOf } from '@/services/rules/court';
import type { Tap } from '@/services/rules/judge';
import type { Match, PlayState, Rally, Side } from '@/services/rules/model';
import { projectCourt, type Projection } from '@/services/rules/projection';
import { Court } from './Court';
import { EndLabels, Standers } from './CourtPlayers';
import { sideMark, Spots, TargetServiceBox } from './Markers';

interface Props {
  match: Match;
  state: PlayState;
  nearSide: Side;
  nameOf: NameOf;
  lastRally?: Rally;
  /** Draws the spot being entered. */
  marker: (projection: Projection) => ReactElement;
  onTap: (tap: Tap) => void;
}

/** The court as the scorer sees it, filling the space that it is given. */
export const PlayCourt = memo(function PlayCourt({
  match,
  state,
  nearSide,
  nameOf,
  lastRally,
  marker,
  onTap,
}: Props): ReactElement {
  const { t } = useText();
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  const projection = useMemo(
    () => size && projectCourt({ ...size, nearSide, sideways: size.width > size.height }),
    [size, nearSide],
  );
  const lastSpot = lastRally && spotOf(lastRally);
  return (
    <View
      testID="court-area"
      className="flex-1 overflow-hidden"
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      {projection && (
        <View className="absolute">
          <Court
            testID="court"
            label={t('scoring.court')}
            projection={projection}
            format={match.format}
            onTap={onTap}
            ground={<TargetServiceBox projection={projection} format={match.format} state={state} />}
            marks={
              <>
                {lastSpot && (
                  <Spots
                    projection={projection}
                    spots={[lastSpot]}
                    radius={5}
                    {...sideMark(lastRally.pointTo)}
                  />
                )}
                {marker(projection)}
              </>
            }
          >
            <EndLabels projection={projection} lineup={match} nameOf={nameOf} />
            <Standers projection={projection} lineup={match} nameOf={nameOf} state={state} />
          </Court>
        </View>
      )}
    </View>
  );
});
