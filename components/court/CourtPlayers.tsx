import { memo, type ReactElement } from 'react';
import { useNameOf } from '@/components/shared/names';
import { SideBadge } from '@/components/shared/SideBadge';
import { sideNames } from '@/components/shared/wording';
import { Text } from '@/components/ui/Text';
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
const BEHIND_BACK_LINE: Spot = { x: 0.5, y: -0.042 };
const IN_SERVICE_COURT = { right: { x: 0.715, y: 0.24 }, left: { x: 0.285, y: 0.24 } } as const;

const SERVER_LOOKS = { A: 'bg-teal-600', B: 'bg-orange-600' } as const;

function breadthOf(projection: Projection): number {
  const { width, height } = projection.frameOf(playingArea('doubles'));
  return Math.min(width, height);
}

/** Each side's names, behind its back line. */
export function EndLabels({ projection, lineup }: Props): ReactElement {
  const nameOf = useNameOf();
  return (
    <>
      {SIDES.map((side) => (
        <CourtTag
          key={side}
          projection={projection}
          spot={seenFrom(side, BEHIND_BACK_LINE)}
          width={breadthOf(projection) * 1.25}
          upright={projection.sideways}
        >
          <View testID={`end-${side}`} className="max-w-full flex-row items-center gap-1.5">
            <SideBadge side={side} />
            <Text kind="label" tone={side} tight numberOfLines={1} className="shrink">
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
      spot={seenFrom(side, IN_SERVICE_COURT[court])}
      width={breadthOf(projection) * (projection.sideways ? 0.55 : 0.41)}
    >
      <View
        className={`max-w-full items-center rounded-lg px-1.5 py-0.5 ${isServer ? SERVER_LOOKS[side] : 'bg-surface'}`}
      >
        {role && (
          <Text kind="fine" tone={isServer ? 'onSolid' : 'soft'} tight numberOfLines={1}>
            {t(`scoring.${role}`)}
          </Text>
        )}
        <Text kind="tag" tone={isServer ? 'onSolid' : side} tight numberOfLines={1}>
          {name}
        </Text>
      </View>
    </CourtTag>
  );
});

/** Every player in the service court where they stand for the next serve. */
export function Standers({ projection, lineup, state }: Props & { state: PlayState }): ReactElement {
  const nameOf = useNameOf();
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
