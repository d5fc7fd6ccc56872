import type { GameRecord, MatchRecord } from './model';
import { lastCountedGame, presentState } from './progress';

const INTERVAL_MS = 60_000;
const BREAK_MS = 120_000;

interface Pause {
  kind: 'interval' | 'break';
  /** The game whose last rally began it. */
  gameId: string;
  /** Milliseconds since 1970. */
  endsAt: number;
}

/** The pause that the players are in. The break lasts into the next game, until its first rally. */
export function pauseIn(record: MatchRecord, played: GameRecord): Pause | null {
  if (record.match.status !== 'in_progress') return null;
  const last = played.rallies.at(-1);
  if (!last) {
    const previous = record.games[played.game.index - 2];
    return previous?.game.winnerSide ? pauseIn(record, previous) : null;
  }
  const { winner, atInterval } = presentState(played);
  if (atInterval) return { kind: 'interval', gameId: last.gameId, endsAt: last.createdAt + INTERVAL_MS };
  const latest = lastCountedGame(record);
  const isBreak = winner && (latest.game.id === last.gameId || latest.rallies.length === 0);
  return isBreak ? { kind: 'break', gameId: last.gameId, endsAt: last.createdAt + BREAK_MS } : null;
}

/** What the players do before the next rally. */
export function pauseBefore(played: GameRecord): 'interval' | 'intervalAndEnds' | 'changeEnds' | null {
  const state = presentState(played);
  if (state.atInterval)
    return state.endsChanged === played.states[0].endsChanged ? 'interval' : 'intervalAndEnds';
  return played.game.index > 1 && played.rallies.length === 0 ? 'changeEnds' : null;
}
