import { type Box, SPOT_LIMITS, spotOf, targetHalf } from './court';
import type { Match, RallyFacts, Spot } from './model';
import { bySide, otherSide, playsIn, sideOf } from './sides';

const TARGETS = {
  singles: bySide((side) => targetHalf('singles', side)),
  doubles: bySide((side) => targetHalf('doubles', side)),
};

const isWithin = (box: Box, { x, y }: Spot): boolean =>
  x >= box.minX && x <= box.maxX && y >= box.minY && y <= box.maxY;

/** Whether hitter, landing, spot and point agree. Calls are not judged again, so any spot may be "out". */
export function isCoherent(match: Match, rally: RallyFacts): boolean {
  const { hitterId, landing, filled, serviceAfter: next } = rally;
  if (next && !(filled && playsIn(match, next.serverId) && playsIn(match, next.receiverId))) return false;
  const hasNoSpot = rally.landingX === null && rally.landingY === null;
  if (hitterId === null) return landing === null && rally.shotType === null && hasNoSpot;
  const side = sideOf(match, hitterId);
  if (filled || rally.pointTo !== (landing === 'in' ? side : otherSide(side))) return false;
  if (landing === 'net') return hasNoSpot;
  const spot = spotOf(rally);
  if (!spot || !landing) return false;
  return isWithin(landing === 'out' ? SPOT_LIMITS : TARGETS[match.format][side], spot);
}
