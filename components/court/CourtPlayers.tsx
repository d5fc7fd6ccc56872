import { memo, type ReactElement } from 'react';
import { useShortNames } from '@/components/match/scoring/short-names';
import { SideBadge } from '@/components/shared/SideBadge';
import { sideNames } from '@/components/shared/wording';
import { Text } from '@/components/ui/Text';
import { SIDE_CLASSES } from '@/components/ui/theme';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import { playingArea, seenFrom } from '@/services/rules/court';
import {
  type Lineup,
  type PlayState,
  type ServiceCourt,
  type Side,
  SIDES,
  type Spot,
} from '@/services/rules/model';
import { everyoneIn, sideOf } from '@/services/rules/sides';
import { CourtTag } from './CourtTag';
import type { Projection } from './projection';

interface Props {
  projection: Projection;
  lineup: Lineup;
}

// Where labels stand, as the labelled side sees the court.
const BEHIND_BACK_LINE = 0.042;
const SERVICE_COURT_DEPTH = 0.24;

// Enough for the word "receiver". On a small court the label reaches over the sideline.
const NARROWEST_STANDER = 68;
const STANDER_PADDING = 12;
const END_BADGE = 30;
const END_LABEL_HEIGHT = 24;

function breadthOf(projection: Projection): number {
  const { width, height } = projection.frameOf(playingArea('doubles'));
  return Math.min(width, height);
}

const standerWidth = (projection: Projection): number =>
  Math.max(NARROWEST_STANDER, breadthOf(projection) * (projection.sideways ? 0.62 : 0.41));

function standingSpot(projection: Projection, court: ServiceCourt): Spot {
  const aside = projection.sideways ? 0.215 : standerWidth(projection) / breadthOf(projection) / 2 + 0.01;
  return { x: court === 'right' ? 0.5 + aside : 0.5 - aside, y: SERVICE_COURT_DEPTH };
}

/** A small court's margin is narrower than the label, which then lies on the line. */
function endSpot(projection: Projection): Spot {
  const { left, top, width, height } = projection.frameOf(playingArea('doubles'));
  const room = ((projection.sideways ? left : top) - END_LABEL_HEIGHT / 2) / Math.max(width, height);
  return { x: 0.5, y: -Math.min(BEHIND_BACK_LINE, room) };
}

/** Each side's names, behind its back line. */
export function EndLabels({ projection, lineup }: Props): ReactElement {
  const width = breadthOf(projection) * 1.3;
  const nameOf = useShortNames(lineup, (width - END_BADGE) / lineup.sideA.length - 8, 14);
  return (
    <>
      {SIDES.map((side) => (
        <CourtTag
          key={side}
          projection={projection}
          spot={seenFrom(side, endSpot(projection))}
          width={width}
          upright={projection.sideways}
        >
          <View testID={`end-${side}`} className="max-w-full flex-row items-center gap-1.5">
            <SideBadge side={side} />
            <Text kind="label" tone={side} tight whole className="shrink">
              {sideNames(lineup, side, nameOf)}
            </Text>
          </View>
        </CourtTag>
      ))}
    </>
  );
}

interface StanderProps {
  projection: Projection;
  side: Side;
  name: string;
  court: ServiceCourt;
  role: 'server' | 'receiver' | null;
}

const Stander = memo(function Stander({ projection, side, name, court, role }: StanderProps): ReactElement {
  const { t } = useText();
  const isServer = role === 'server';
  return (
    <CourtTag
      projection={projection}
      spot={seenFrom(side, standingSpot(projection, court))}
      width={standerWidth(projection)}
    >
      <View
        className={`max-w-full items-center rounded-lg px-1.5 py-0.5 ${isServer ? SIDE_CLASSES[side].solid : 'bg-surface'}`}
      >
        {role && (
          <Text kind="fine" tone={isServer ? 'onSolid' : 'soft'} maxFontSizeMultiplier={1.1} whole>
            {t(`scoring.${role}`)}
          </Text>
        )}
        <Text kind="tag" tone={isServer ? 'onSolid' : side} tight whole>
          {name}
        </Text>
      </View>
    </CourtTag>
  );
});

/** Every player in the service court where they stand for the next serve. */
export function Standers({ projection, lineup, state }: Props & { state: PlayState }): ReactElement {
  const nameOf = useShortNames(lineup, standerWidth(projection) - STANDER_PADDING, 12);
  return (
    <>
      {everyoneIn(lineup).map((id) => {
        const role = id === state.serverId ? 'server' : id === state.receiverId ? 'receiver' : null;
        const court = (role !== null) === (state.serviceCourt === 'right') ? 'right' : 'left';
        return (
          <Stander
            key={id}
            projection={projection}
            side={sideOf(lineup, id)}
            name={nameOf(id)}
            court={court}
            role={role}
          />
        );
      })}
    </>
  );
}
