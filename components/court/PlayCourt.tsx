import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { SideBadge } from '@/components/shared/SideBadge';
import { type NameOf, sideNames } from '@/components/shared/wording';
import { Text } from '@/components/ui/Text';
import { useText } from '@/hooks/useText';
import { playingArea, seenFrom, spotOf } from '@/services/rules/court';
import type { Tap } from '@/services/rules/judge';
import { type Match, type PlayState, type Rally, type Side, SIDES, type Spot } from '@/services/rules/model';
import { nearSide } from '@/services/rules/progress';
import { projectCourt, type Projection } from '@/services/rules/projection';
import { playersOn } from '@/services/rules/sides';
import { Court } from './Court';
import { CourtTag } from './CourtTag';
import { LandingMarker, sideMark, Spots, TargetServiceBox } from './Markers';

interface Props {
  match: Match;
  state: PlayState;
  nameOf: NameOf;
  lastRally?: Rally;
  marker: Spot | null;
  onTap: (tap: Tap) => void;
}

interface EndProps extends Pick<Props, 'match' | 'state' | 'nameOf'> {
  projection: Projection;
  side: Side;
}

// Where labels stand, as the labelled side sees the court.
const BEHIND_BACK_LINE: Spot = { x: 0.5, y: -0.042 };
const IN_SERVICE_COURT = { right: { x: 0.715, y: 0.24 }, left: { x: 0.285, y: 0.24 } } as const;

/** One side's name behind its back line, and its players in their service courts. */
function End({ projection, match, state, nameOf, side }: EndProps): ReactElement {
  const { t } = useText();
  const frame = projection.frameOf(playingArea('doubles'));
  const breadth = Math.min(frame.width, frame.height);
  const isServing = side === state.servingSide;
  return (
    <>
      <CourtTag
        projection={projection}
        spot={seenFrom(side, BEHIND_BACK_LINE)}
        width={breadth * 1.25}
        upright={projection.sideways}
      >
        <View testID={`end-${side}`} className="max-w-full flex-row items-center gap-1.5">
          <SideBadge side={side} />
          <Text kind="label" tone={side} tight numberOfLines={1} className="shrink">
            {sideNames(match, side, nameOf)}
          </Text>
        </View>
      </CourtTag>
      {playersOn(match, side).map((id) => {
        const isUp = id === (isServing ? state.serverId : state.receiverId);
        const court = isUp === (state.serviceCourt === 'right') ? 'right' : 'left';
        const isServer = isUp && isServing;
        const look = isServer
          ? side === 'A'
            ? 'bg-teal-600'
            : 'bg-orange-600'
          : 'border border-line bg-white';
        return (
          <CourtTag
            key={id}
            projection={projection}
            spot={seenFrom(side, IN_SERVICE_COURT[court])}
            width={breadth * (projection.sideways ? 0.55 : 0.41)}
          >
            <View className={`max-w-full items-center rounded-lg px-1.5 py-0.5 ${look}`}>
              {isUp && (
                <Text kind="fine" tone={isServer ? 'white' : 'soft'} tight numberOfLines={1}>
                  {t(isServing ? 'scoring.server' : 'scoring.receiver')}
                </Text>
              )}
              <Text kind="tag" tone={isServer ? 'white' : side} tight numberOfLines={1}>
                {nameOf(id)}
              </Text>
            </View>
          </CourtTag>
        );
      })}
    </>
  );
}

function SizedCourt({
  width,
  height,
  match,
  state,
  nameOf,
  lastRally,
  marker,
  onTap,
}: Props & { width: number; height: number }): ReactElement {
  const { t } = useText();
  const near = nearSide(match, state);
  const projection = projectCourt({ width, height, nearSide: near, sideways: width > height });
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
          {marker && <LandingMarker testID="marker" projection={projection} spot={marker} />}
        </>
      }
    >
      {SIDES.map((side) => (
        <End key={side} projection={projection} match={match} state={state} nameOf={nameOf} side={side} />
      ))}
    </Court>
  );
}

/** The court as the scorer sees it, filling the space that it is given. */
export function PlayCourt(props: Props): ReactElement {
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  return (
    <View
      testID="court-area"
      className="flex-1 overflow-hidden"
      // On the web a screen underneath measures as nothing; it keeps its last size.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize({ width: layout.width, height: layout.height })
      }
    >
      <View className="absolute">{size && <SizedCourt {...props} {...size} />}</View>
    </View>
  );
}
