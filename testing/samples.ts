import { seenFrom } from '@/services/rules/court';
import { fillUpTo } from '@/services/rules/fill';
import { type Entry, judge } from '@/services/rules/judge';
import type {
  Format,
  GameFacts,
  Match,
  MatchFacts,
  MatchRecord,
  Player,
  PlayState,
  RallyFacts,
  ShotType,
  Side,
} from '@/services/rules/model';
import { gamesToWin, openingState, stateAfter, withService } from '@/services/rules/play';
import { replayMatch } from '@/services/rules/replay';
import { everyoneIn, otherSide, playersOn, sideOf } from '@/services/rules/sides';
import { memoryStore } from '@/services/storage/memory-store';
import { createRepository } from '@/services/storage/repository';
import { type Random, seeded } from './random';

export const WHEN = '2026-04-01T09:00:00.000Z';

export const player = (id: string, name = id, team = ''): Player => ({
  id,
  name,
  team,
  hand: null,
  formerIds: [],
  createdAt: WHEN,
  updatedAt: WHEN,
});

/** A match whose players' ids are their slots: A1, A2, B1, B2. */
export const matchOf = (format: Format = 'singles', change: Partial<Match> = {}): Match => ({
  id: 'match',
  title: '',
  date: '2026-04-01',
  format,
  sideA: format === 'singles' ? ['A1'] : ['A1', 'A2'],
  sideB: format === 'singles' ? ['B1'] : ['B1', 'B2'],
  pointsPerGame: 21,
  cap: 30,
  bestOf: 3,
  firstServerId: 'A1',
  status: 'in_progress',
  winnerSide: null,
  endsSwapped: false,
  ending: null,
  note: '',
  takenBackAt: null,
  isGuessed: false,
  createdAt: WHEN,
  updatedAt: WHEN,
  ...change,
});

export const OPENING = { firstServerId: 'A1', firstReceiverId: 'B1' };

export const shotAt = (
  hitterId: string,
  x: number,
  y: number,
  shotType: ShotType | null = 'smash',
  tolerance = 0,
) => ({
  hitterId,
  shotType,
  tap: { spot: { x, y }, tolerance },
  calledOut: false,
});

/**
 * A game is a list of entries, or a script such as "AB*20 A A": who won each rally.
 * "=11-7" is a Set score, and "=11-7/B2/A1" one that names the next server and receiver.
 */
export function scripted(match: Match, ...games: (string | (Entry | string)[])[]): MatchFacts {
  const movesOf = (script: string): (Entry | string)[] =>
    script.split(' ').flatMap((word): (Entry | string)[] => {
      if (word.startsWith('=')) return [word];
      const [sides, times = '1'] = word.split('*');
      return [...sides.repeat(Number(times))].map((side) => ({ pointTo: side as Side }));
    });
  return {
    match,
    games: games.map((game, at) => {
      const id = `${match.id}-g${at + 1}`;
      const rallies: RallyFacts[] = [];
      const stamp = (ahead: number) => ({
        id: `${id}-r${rallies.length + ahead + 1}`,
        createdAt: Date.parse(WHEN),
      });
      let state = openingState(match, OPENING, at + 1);

      function ralliesOf(move: Entry | string): RallyFacts[] {
        if (typeof move !== 'string') return [{ ...judge(match, state, move).call, ...stamp(0) }];
        const [score, serverId, receiverId] = move.slice(1).split('/');
        const [scoreA, scoreB] = score.split('-').map(Number);
        return fillUpTo(
          match,
          state,
          { scoreA, scoreB },
          stamp,
          serverId ? { serverId, receiverId } : undefined,
        );
      }

      for (const move of [game].flat().flatMap((part) => (typeof part === 'string' ? movesOf(part) : part))) {
        for (const rally of ralliesOf(move)) {
          rallies.push(rally);
          state = stateAfter(match, at + 1, state, rally.pointTo);
          if (rally.serviceAfter) state = withService(match, state, rally.serviceAfter);
        }
      }
      return { id, ...OPENING, rallies };
    }),
  };
}

export const replayed = ({ match, games }: MatchFacts) => replayMatch(match, games);

/** A record without the times that the repository sets by itself. */
export const unstamped = (record: Pick<MatchRecord, 'match'>) => ({
  ...record,
  match: { ...record.match, updatedAt: WHEN, takenBackAt: null },
});

// Each shot's usual distance from the net, as a share of the half, and how often it ends in the net.
const SHOT_HABITS: [ShotType | null, number, number][] = [
  ['smash', 0.58, 0.12],
  ['smash', 0.66, 0.12],
  ['smash', 0.5, 0.12],
  ['clear', 0.98, 0.02],
  ['lob', 1, 0.2],
  ['drop', 0.24, 0.4],
  ['net', 0.1, 0.65],
  ['push', 0.78, 0.2],
  ['drive', 0.7, 0.35],
  ['other', 0.3, 0.6],
  [null, 0.7, 0.25],
];

export function randomEntry(random: Random, match: Match, before: PlayState): Entry {
  const kind = random.next();
  if (kind < 0.04) return { pointTo: random.pick(['A', 'B'] as const) };
  const isServe = kind < 0.07;
  const hitterId = isServe ? before.serverId : random.pick(everyoneIn(match));
  const [shotType, depth, netShare] = isServe ? (['serve', 0.4, 0.3] as const) : random.pick(SHOT_HABITS);
  if (random.next() < netShare) return { hitterId, shotType, tap: null, calledOut: false };
  const scatter = () => random.next() + random.next() - 1;
  const aim = {
    x: random.pick([0.11, 0.11, 0.5, 0.93, 0.93]) + scatter() * 0.17,
    y: 0.5 + (depth + scatter() * 0.2) / 2,
  };
  return {
    hitterId,
    shotType,
    tap: { spot: seenFrom(sideOf(match, hitterId), aim), tolerance: 0.2 },
    calledOut: random.next() < 0.7,
  };
}

/** Plays a match to its end, or until `maxRallies`. */
export function playOut(random: Random, match: Match, maxRallies = Infinity): MatchFacts {
  const games: GameFacts[] = [];
  const won = { A: 0, B: 0 };
  let time = Date.parse(match.createdAt);
  let firstServerId = match.firstServerId;
  let left = maxRallies;
  for (;;) {
    const opening = {
      firstServerId,
      firstReceiverId: random.pick(playersOn(match, otherSide(sideOf(match, firstServerId)))),
    };
    const rallies: RallyFacts[] = [];
    games.push({ id: random.uuid(), ...opening, rallies });
    let state = openingState(match, opening, games.length);
    while (!state.winner && left-- > 0) {
      const { call } = judge(match, state, randomEntry(random, match, state));
      time += 12_000 + random.below(40_000);
      rallies.push({ ...call, id: random.uuid(), createdAt: time });
      state = stateAfter(match, games.length, state, call.pointTo);
    }
    if (!state.winner || ++won[state.winner] === gamesToWin(match) || left <= 0) return { match, games };
    firstServerId = random.pick(playersOn(match, state.winner));
  }
}

export interface Club {
  players: Player[];
  matches: MatchFacts[];
}

const TEAMS = ['North Club', 'South Club', 'East School', '西高校'];

/** Finished matches, a third of them doubles. The first player is in every fifth, and nobody has more. */
export function sampleClub(seed: number, matchCount: number, playerCount = 40): Club {
  const random = seeded(seed);
  const players = Array.from({ length: playerCount }, (_, at) =>
    player(random.uuid(), `Player ${at + 1}`, TEAMS[at % TEAMS.length]),
  );
  const matches = Array.from({ length: matchCount }, (_, at) => {
    const format = at % 3 === 2 ? 'doubles' : 'singles';
    const ids = new Set(at % 5 === 0 ? [players[0].id] : []);
    while (ids.size < (format === 'doubles' ? 4 : 2)) ids.add(players[1 + random.below(playerCount - 1)].id);
    const lineup = at % 2 ? [...ids].reverse() : [...ids];
    const createdAt = new Date(Date.parse(WHEN) - at * 86_400_000).toISOString();
    const sides = { sideA: lineup.slice(0, ids.size / 2), sideB: lineup.slice(ids.size / 2) };
    const details = {
      id: random.uuid(),
      title: `Club league, round ${matchCount - at}`,
      date: createdAt.slice(0, 10),
      createdAt,
      updatedAt: createdAt,
    };
    return playOut(random, matchOf(format, { ...sides, ...details, firstServerId: random.pick(lineup) }));
  });
  return { players, matches };
}

/** The players and matches as stored values. */
export async function storedValues(club: Club): Promise<Map<string, string>> {
  const values = new Map<string, string>();
  await createRepository(memoryStore(values)).write(({ records }) => records.add(club));
  return values;
}

export const SLOT_PLAYERS = ['A1', 'A2', 'B1', 'B2'].map((id) => player(id, `Player ${id}`));

export const clubOf = (...matches: MatchFacts[]): Club => ({ players: SLOT_PLAYERS, matches });

export const noProgress = async () => {};
