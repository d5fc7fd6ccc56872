import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { Measured, type Size } from '@/components/layout/Measured';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import { spotOf } from '@/services/rules/court';
import type { Tap } from '@/services/rules/judge';
import type { GameRecord, Match } from '@/services/rules/model';
import { nearSide, presentState } from '@/services/rules/progress';
import { Court } from './Court';
import { EndLabels, Standers } from './CourtPlayers';
import { sideMark, Spots, TargetServiceBox } from './Markers';
import { projectCourt, type Projection } from './projection';

interface Props {
  match: Match;
  played: GameRecord;
  /** Draws the spot being entered. */
  marker: (projection: Projection) => ReactElement;
  onTap: (tap: Tap) => void;
}

function Play({
  projection,
  match,
  played,
  marker,
  onTap,
}: Props & { projection: Projection }): ReactElement {
  const { t } = useText();
  const state = presentState(played);
  const lastRally = played.rallies.at(-1);
  const lastSpot = lastRally && spotOf(lastRally);
  return (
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
            <Spots projection={projection} spots={[lastSpot]} radius={5} {...sideMark(lastRally.pointTo)} />
          )}
          {marker(projection)}
        </>
      }
    >
      <EndLabels projection={projection} lineup={match} />
      <Standers projection={projection} lineup={match} state={state} />
    </Court>
  );
}

function FittedCourt({ size, match, played, marker, onTap }: Props & { size: Size }): ReactElement {
  const near = nearSide(match, presentState(played));
  const projection = useMemo(
    () => projectCourt({ ...size, nearSide: near, sideways: size.width > size.height }),
    [size, near],
  );
  // The score and the ends are drawn first; the players and the last landing follow a frame later.
  const drawn = useDeferredValue(played);
  return (
    <View className="absolute">
      <Play projection={projection} match={match} played={drawn} marker={marker} onTap={onTap} />
    </View>
  );
}

/** The court as the scorer sees it, filling the space that it is given. */
export function PlayCourt(props: Props): ReactElement {
  return <Measured testID="court-area">{(size) => <FittedCourt {...props} size={size} />}</Measured>;
}
