import type { Call, Format, ServiceCourt, Side, Spot } from './model';

/** In metres. */
export const COURT = {
  length: 13.4,
  width: 6.1,
  singlesWidth: 5.18,
  shortService: 1.98,
  longServiceInset: 0.76,
  margin: 1,
} as const;

/** Spots are kept in ten-thousandths of the court, about a millimetre. */
export const SPOT_STEPS = 10_000;

export interface Box {
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

/** No spot lies further out than this. */
export const SPOT_LIMITS: Box = { minX: -1, maxX: 2, minY: -1, maxY: 2 };

// Adding 0 turns -0 into 0.
const toStep = (value: number): number => Math.round(value * SPOT_STEPS) / SPOT_STEPS + 0;

export const roundSpot = ({ x, y }: Spot): Spot => ({ x: toStep(x), y: toStep(y) });

// Lines lie on the same steps as spots, so a spot on a line stays on it when stored.
export const LINES = {
  net: 0.5,
  centre: 0.5,
  singlesSide: toStep((COURT.width - COURT.singlesWidth) / 2 / COURT.width),
  shortService: toStep(0.5 + COURT.shortService / COURT.length),
  longService: toStep(1 - COURT.longServiceInset / COURT.length),
} as const;

export const NET_CENTRE: Spot = { x: LINES.centre, y: LINES.net };

export const sidelineOf = (format: Format): number => (format === 'singles' ? LINES.singlesSide : 0);

/** The spot as it would be stored had `side` been Side A. It is its own inverse. */
export const seenFrom = (side: Side, spot: Spot): Spot =>
  side === 'A' ? spot : { x: toStep(1 - spot.x), y: toStep(1 - spot.y) };

function boxSeenFrom(side: Side, box: Box): Box {
  if (side === 'A') return box;
  const low = seenFrom(side, { x: box.maxX, y: box.maxY });
  const high = seenFrom(side, { x: box.minX, y: box.minY });
  return { minX: low.x, maxX: high.x, minY: low.y, maxY: high.y };
}

export function playingArea(format: Format): Box {
  const sideline = sidelineOf(format);
  return { minX: sideline, maxX: toStep(1 - sideline), minY: 0, maxY: 1 };
}

/** The half that a shot by `hitterSide` must land in. */
export const targetHalf = (format: Format, hitterSide: Side): Box =>
  boxSeenFrom(hitterSide, { ...playingArea(format), minY: LINES.net });

/** The box diagonally opposite the server's service court. */
export function serviceBox(format: Format, servingSide: Side, court: ServiceCourt): Box {
  const area = playingArea(format);
  return boxSeenFrom(servingSide, {
    minX: court === 'right' ? area.minX : LINES.centre,
    maxX: court === 'right' ? LINES.centre : area.maxX,
    minY: LINES.shortService,
    maxY: format === 'singles' ? 1 : LINES.longService,
  });
}

export const crossedNet = (hitterSide: Side, spot: Spot): boolean =>
  hitterSide === 'A' ? spot.y > LINES.net : spot.y < LINES.net;

/** Within a metre of the net, where a shuttle that went into it falls. */
export const isAtNet = ({ y }: Spot): boolean => Math.abs(y - LINES.net) * COURT.length <= 1;

export const nearestIn = (box: Box, { x, y }: Spot): Spot => ({
  x: Math.min(box.maxX, Math.max(box.minX, x)),
  y: Math.min(box.maxY, Math.max(box.minY, y)),
});

export const metresBetween = (from: Spot, to: Spot): number =>
  Math.hypot((from.x - to.x) * COURT.width, (from.y - to.y) * COURT.length);

export const spotOf = ({ landingX, landingY }: Call): Spot | null =>
  landingX === null || landingY === null ? null : { x: landingX, y: landingY };
