import { type Box, LINES, metresBetween, nearestIn } from '@/services/rules/court';
import type { Spot } from '@/services/rules/model';

const across = (y: number, beyond = 0): Box => ({ minX: -beyond, maxX: 1 + beyond, minY: y, maxY: y });
const along = (x: number, minY = 0, maxY = 1): Box => ({ minX: x, maxX: x, minY, maxY });

/** Each painted line, as a box with no breadth. */
export const PAINTED_LINES: readonly Box[] = [
  ...[0, LINES.singlesSide].flatMap((x) => [along(x), along(1 - x)]),
  ...[1, LINES.longService, LINES.shortService].flatMap((y) => [across(y), across(1 - y)]),
  along(LINES.centre, LINES.shortService, 1),
  along(LINES.centre, 0, 1 - LINES.shortService),
];

export const NET_LINE = across(LINES.net, 0.04);

export const metresToLine = (spot: Spot): number =>
  Math.min(...[...PAINTED_LINES, NET_LINE].map((line) => metresBetween(spot, nearestIn(line, spot))));
