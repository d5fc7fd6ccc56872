export type ValueKind = 'players' | 'matches' | 'games' | 'rallies' | 'settings';

/** How one version's rows become the next one's. A kind that is left out reads as it is. */
type Upgrade = Partial<Record<ValueKind, (row: unknown) => unknown>>;

const isSlot = (value: unknown): boolean => typeof value === 'number' && value >= 0 && value < 4;

// The numbers are those of the two formats, and must not follow later changes to the codecs.
const toVersion2: Upgrade = {
  // An outcome that version 1 did not know is −1. It is a cache, so "in progress" is safe.
  matches: (row) => (Array.isArray(row) && row[9] === -1 ? [...row.slice(0, 9), 0, ...row.slice(10)] : row),
  // Version 1 tells a rally's kind by its row's length.
  rallies(row) {
    if (!Array.isArray(row) || !isSlot(row[2])) return null;
    if (row.length === 3) return row;
    if (row.length === 4) return [row[0], row[1], 4 + row[2], row[3]];
    if (row.length !== 7 || (row[4] !== 0 && row[4] !== 1)) return null;
    return [row[0], row[1], (row[4] ? 12 : 8) + row[2], row[3], row[5], row[6]];
  },
};

const UPGRADES: readonly Upgrade[] = [toVersion2];

export const STORAGE_VERSION = UPGRADES.length + 1;

/** A value's rows in the newest format. */
export const upgradeRows = (kind: ValueKind, version: number, rows: unknown[]): unknown[] =>
  UPGRADES.slice(version - 1).reduce(
    (older, { [kind]: upgrade }) => (upgrade ? older.map(upgrade) : older),
    rows,
  );
