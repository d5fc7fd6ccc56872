import { type Format, FORMATS, isPlaceholder } from '../rules/model';
import { addUp, type Counts, type MatchCounts } from './counts';
import { keyed } from './views';

interface Field {
  counts: Counts;
  rallies: number;
  /** Each player's counts, match by match. */
  byPlayer: Map<string, Counts[]>;
}

/** Every player on the device, in each format. */
export type Everyone = Record<Format, Field>;

interface Others {
  counts: Counts;
  playerIds: string[];
  rallies: number;
}

/** A match without a recorded shot says nothing about how anyone plays, and is left out. */
export const everyoneOf = (all: readonly MatchCounts[]): Everyone =>
  keyed(FORMATS, (format) => {
    const matches = all.filter(({ match, recordedGames }) => match.format === format && recordedGames > 0);
    const byPlayer = new Map<string, Counts[]>();
    for (const match of matches) {
      for (const [id, counts] of match.byPlayer) {
        if (!byPlayer.has(id)) byPlayer.set(id, []);
        byPlayer.get(id)!.push(counts);
      }
    }
    return {
      counts: addUp(matches.map(({ everyone }) => everyone)),
      rallies: matches.reduce((sum, { rallies }) => sum + rallies, 0),
      byPlayer,
    };
  });

/** Everyone but one player. What that player's pair shares goes with them. */
export function othersOf({ counts, rallies, byPlayer }: Field, playerId: string): Others {
  const own = addUp(byPlayer.get(playerId) ?? []);
  return {
    counts: counts.map((count, cell) => count - own[cell]),
    playerIds: [...byPlayer.keys()].filter((id) => id !== playerId && !isPlaceholder(id)),
    rallies,
  };
}
