import { crossedNet, metresBetween, nearestIn, roundSpot, serviceBox, spotOf, targetHalf } from './court';
import type { Call, Match, PlayState, ShotType, Side, Spot } from './model';
import { serviceCourtAt } from './play';
import { otherSide, scoreOf, sideOf } from './sides';

export interface Tap {
  spot: Spot;
  /** The line tolerance in metres, at the scale of the court that was tapped. */
  tolerance: number;
}

export interface ShotEntry {
  hitterId: string;
  shotType: ShotType | null;
  /** Null when the shuttle did not cross the net. */
  tap: Tap | null;
  /** Overrules the tolerance on a close call. */
  calledOut: boolean;
}

export type Entry = ShotEntry | { pointTo: Side };

export interface Judgement {
  call: Call;
  /** The tap lies outside a line, but within the tolerance. */
  isClose: boolean;
}

const NO_SPOT = { landingX: null, landingY: null };

export const pointOnly = (pointTo: Side): Call => ({
  hitterId: null,
  shotType: null,
  landing: null,
  ...NO_SPOT,
  pointTo,
});

export function judge(match: Match, before: PlayState, entry: Entry): Judgement {
  if ('pointTo' in entry) return { call: pointOnly(entry.pointTo), isClose: false };
  const { hitterId, shotType, tap } = entry;
  const side = sideOf(match, hitterId);
  if (!tap)
    return {
      call: { hitterId, shotType, landing: 'net', ...NO_SPOT, pointTo: otherSide(side) },
      isClose: false,
    };

  const spot = roundSpot(tap.spot);
  const target =
    shotType === 'serve'
      ? serviceBox(match.format, side, serviceCourtAt(scoreOf(before, side)))
      : targetHalf(match.format, side);
  const nearest = nearestIn(target, spot);
  const miss = crossedNet(side, spot) ? metresBetween(spot, nearest) : Infinity;
  const isClose = miss > 0 && miss <= tap.tolerance;
  const isIn = miss === 0 || (isClose && !entry.calledOut);
  const { x: landingX, y: landingY } = isIn ? nearest : spot;
  return {
    call: {
      hitterId,
      shotType,
      landing: isIn ? 'in' : 'out',
      landingX,
      landingY,
      pointTo: isIn ? side : otherSide(side),
    },
    isClose,
  };
}

/** Judges an edited rally. The stored call stands unless the spot, the hitter's side or "serve" changed. */
export function judgeEdit(
  match: Match,
  before: PlayState,
  stored: Call | undefined,
  entry: Entry,
): Judgement {
  const storedSpot = stored && spotOf(stored);
  if ('pointTo' in entry || !entry.tap || !stored || !storedSpot || stored.hitterId === null)
    return judge(match, before, entry);
  const { hitterId, shotType } = entry;
  const stands =
    metresBetween(storedSpot, roundSpot(entry.tap.spot)) === 0 &&
    sideOf(match, hitterId) === sideOf(match, stored.hitterId) &&
    (shotType === 'serve') === (stored.shotType === 'serve');
  if (!stands) return judge(match, before, entry);
  const { landing, landingX, landingY, pointTo } = stored;
  return { call: { hitterId, shotType, landing, landingX, landingY, pointTo }, isClose: false };
}

/** A stored serve stays a serve even if an edit to an earlier rally has since changed the server. */
export const mayServe = (before: PlayState, hitterId: string | null, stored?: Call): boolean =>
  hitterId === before.serverId || (stored?.shotType === 'serve' && stored.hitterId === hitterId);

/** Whether the shuttle failed to cross: a net rally, or a spot in the hitter's own half. */
export function isNetted(call: Call): boolean {
  const spot = spotOf(call);
  return (
    call.landing === 'net' ||
    (call.landing === 'out' && spot !== null && !crossedNet(otherSide(call.pointTo), spot))
  );
}
