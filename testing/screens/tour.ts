import { seeded } from '../random';
import { type Club, matchOf, player, playOut, scripted, storedValues } from '../samples';

export type Step =
  /** Taps the control with this test id. */
  | string
  | { type: string; into: string }
  /** Taps `court` at these shares of its width and height, from its top left corner. */
  | { court: [number, number] }
  /** Opens the file picker by this control, and picks a file with this content. On a phone, null never finishes loading. */
  | { file: string | null; via: string };

export type Platform = 'ios' | 'android' | 'web';

/** One walk through the app, from its launch. */
export interface Tour {
  /** Without it, the tour is walked on every platform. */
  only?: Platform[];
  /** What the device holds. Without it, `CLUB`. */
  stored?: () => Promise<Map<string, string>>;
  /** Each screen, sheet or dialog to check, with the steps to it from the stop before. */
  stops: Record<string, Step[]>;
}

const NAMES = {
  A1: 'Long Sample Name Of Forty Characters One',
  A2: '長い名前の見本'.repeat(6).slice(0, 40),
  B1: 'W'.repeat(40),
  B2: 'Sample KOSETSKAYA',
};

export const longDoubles = (id: string) =>
  matchOf('doubles', { id, title: 'A sample title that runs to the limit of sixty characters 大会' });

/** Names at their limit. `a-live` stands at 0–21, 10–10, and `done-1` to `done-3` are finished. */
export const CLUB: Club = {
  players: Object.entries(NAMES).map(([id, name]) => player(id, name, name)),
  matches: [
    scripted(longDoubles('a-live'), 'B*21', 'AB*10'),
    ...[1, 2, 3].map((seed) => playOut(seeded(seed), longDoubles(`done-${seed}`))),
  ],
};

export const storedFor = (tour: Tour) => tour.stored?.() ?? storedValues(CLUB);
