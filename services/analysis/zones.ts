import { type Box, LINES, seenFrom, sidelineOf, spotOf } from '../rules/court';
import type { Format, Match, Rally, Spot } from '../rules/model';
import { otherSide } from '../rules/sides';

/** `row * 3 + column`: row 0 is at the net, column 0 at the player's left hand, in both halves. */
export const ZONES = [0, 1, 2, 3, 4, 5, 6, 7, 8] as const;
export type Zone = (typeof ZONES)[number];
export const HALVES = ['attack', 'defence'] as const;
export type Half = (typeof HALVES)[number];

export const ROWS = ['front', 'mid', 'rear'] as const;
export type Row = (typeof ROWS)[number];
const COLUMNS = ['left', 'centre', 'right'] as const;

export const STRONG_RATE = 0.6;
export const WEAK_RATE = 0.4;

export const rowOf = (zone: Zone): Row => ROWS[Math.floor(zone / 3)];
export const columnOf = (zone: Zone): (typeof COLUMNS)[number] => COLUMNS[zone % 3];

/** The same zone as the other side sees it. */
export const acrossNet = (zone: Zone): Zone => (zone + 2 - 2 * (zone % 3)) as Zone;

const third = (share: number): number => Math.min(2, Math.max(0, Math.floor(share * 3)));

/** The zone of a spot as a player sees it; a spot outside the court gets the nearest one. */
export function zoneOf(format: Format, { x, y }: Spot): Zone {
  const sideline = sidelineOf(format);
  return (third(Math.abs(y - LINES.net) * 2) * 3 + third((x - sideline) / (1 - 2 * sideline))) as Zone;
}

export function zoneBox(format: Format, half: Half, zone: Zone): Box {
  const sideline = sidelineOf(format);
  const width = (1 - 2 * sideline) / 3;
  const row = Math.floor(zone / 3);
  const minX = sideline + (zone % 3) * width;
  const minY = half === 'attack' ? LINES.net + row / 6 : LINES.net - (row + 1) / 6;
  return { minX, maxX: minX + width, minY, maxY: minY + 1 / 6 };
}

/** A whole row of the own half. */
export function rowBox(format: Format, row: Row): Box {
  return { ...zoneBox(format, 'defence', (ROWS.indexOf(row) * 3) as Zone), maxX: 1 - sidelineOf(format) };
}

/** Where to draw a landing for the analysed player. On a doubles court, singles spots are spread to keep their zone. */
export function drawnSpot(
  format: Format,
  half: Half,
  { match, rally }: { match: Match; rally: Rally },
): Spot {
  const { x, y } = seenFrom(
    half === 'attack' ? rally.hitterSide! : otherSide(rally.hitterSide!),
    spotOf(rally)!,
  );
  const spread = (1 - 2 * sidelineOf(format)) / (1 - 2 * sidelineOf(match.format));
  return { x: 0.5 + (x - 0.5) * spread, y };
}
