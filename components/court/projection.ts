import { type Box, COURT, nearestIn, NET_CENTRE, SPOT_LIMITS } from '@/services/rules/court';
import type { Tap } from '@/services/rules/judge';
import type { Side, Spot } from '@/services/rules/model';

/** A tap this many screen points outside a line still counts as in. */
const LINE_TOLERANCE_POINTS = 8;

export interface Point {
  x: number;
  y: number;
}

export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

interface CourtView {
  width: number;
  height: number;
  /** Drawn at the bottom, or at the left when the court lies on its side. */
  nearSide: Side;
  sideways: boolean;
  /** Metres shown beyond the doubles lines. */
  margin?: number;
  /** Magnifies: this many metres around a spot fill the view. */
  focus?: { spot: Spot; metres: number };
}

/** Maps between stored spots and screen points. */
export interface Projection extends CourtView {
  pointOf(spot: Spot): Point;
  frameOf(box: Box): Frame;
  tapAt(point: Point): Tap;
}

/** Length over width of the court with its margins. */
export const courtAspect = (margin: number = COURT.margin): number =>
  (COURT.length + 2 * margin) / (COURT.width + 2 * margin);

export function projectCourt(view: CourtView): Projection {
  const { width, height, sideways, focus, margin = COURT.margin } = view;
  const [across, along] = sideways ? [height, width] : [width, height];
  const pointsPerMetre = focus
    ? Math.min(width, height) / focus.metres
    : Math.min(across / (COURT.width + 2 * margin), along / (COURT.length + 2 * margin));
  const centre = focus?.spot ?? NET_CENTRE;
  const turn = view.nearSide === 'A' ? 1 : -1;
  const scaleX = COURT.width * pointsPerMetre * turn;
  const scaleY = COURT.length * pointsPerMetre * turn;

  function pointOf(spot: Spot): Point {
    const right = (spot.x - centre.x) * scaleX;
    const ahead = (spot.y - centre.y) * scaleY;
    return sideways
      ? { x: width / 2 + ahead, y: height / 2 + right }
      : { x: width / 2 + right, y: height / 2 - ahead };
  }

  return {
    ...view,
    pointOf,
    frameOf(box) {
      const from = pointOf({ x: box.minX, y: box.minY });
      const to = pointOf({ x: box.maxX, y: box.maxY });
      return {
        left: Math.min(from.x, to.x),
        top: Math.min(from.y, to.y),
        width: Math.abs(to.x - from.x),
        height: Math.abs(to.y - from.y),
      };
    },
    tapAt({ x, y }) {
      const [right, ahead] = sideways ? [y - height / 2, x - width / 2] : [x - width / 2, height / 2 - y];
      const spot = nearestIn(SPOT_LIMITS, { x: centre.x + right / scaleX, y: centre.y + ahead / scaleY });
      return { spot, tolerance: LINE_TOLERANCE_POINTS / pointsPerMetre };
    },
  };
}
