import { isDeepStrictEqual } from 'node:util';
import { backupText, contentsOf, deviceWith, launch, restoreFile } from '@/testing/device';
import { crampedStore, faultyStore } from '@/testing/faulty-store';
import { seeded } from '@/testing/random';
import {
  clubOf,
  matchOf,
  OPENING,
  player,
  playOut,
  randomEntry,
  scripted,
  storedValues,
} from '@/testing/samples';
import { version1Values } from '@/testing/version-1';
import { correctOpening, startNextGame } from './games';
import { abandonMatch, deleteMatch, editMatch, resumeMatch, setEndsSwapped, startMatch } from './matches';
import { mergePlayers } from './merge-players';
import { addPlayers, changePlayer, deletePlayer } from './players';
import { addRally, deleteRally, editRally, undoRally } from './rallies';
import { repairStorage } from './repair';
import { openingState } from './rules/play';
import { changeSettings, eraseEverything, loadSettings, tidyStorage } from './settings';
import { createRepository } from './storage/repository';

const SEEDS = 6;
const SHORT = { pointsPerGame: 11, cap: 11 };

beforeAll(() =>
  jest.useFakeTimers({ now: Date.parse('2026-05-01T00:00:00Z'), doNotFake: ['nextTick', 'queueMicrotask'] }),
);
afterAll(() => jest.useRealTimers());

/** A device with a match at or near match point, one between games, and an abandoned one; and every write that can be asked of it. */
async function scene(seed) {
  const random = seeded(seed);
  const format = random.pick(['singles', 'doubles']);
  const live = matchOf(format, { ...SHORT, id: 'live', bestOf: 1 });
  const club = clubOf(
    scripted(live, `B*${1 + random.below(3)} A*${9 + random.below(2)}`),
    scripted(matchOf(format, { ...SHORT, id: 'between' }), 'A*11'),
    playOut(random, matchOf(format, { ...SHORT, id: 'left', status: 'abandoned' }), 1 + random.below(6)),
  );
  // Every other device is of version 1, so that each write is also an upgrade.
  const values = await (seed % 2 ? version1Values : storedValues)({
    ...club,
    players: [...club.players, player('spare')],
  });
  await changeSettings(launch(values), { language: 'en' });

  const visitor = (id) => playOut(random, matchOf('singles', { id, sideB: ['guest'] }), 1 + random.below(4));
  const other = await deviceWith({
    players: [player('A1'), player('guest')],
    matches: [visitor('v1'), visitor('v2')],
  });
  const backup = await backupText(other.repository);

  const further = await backupText(
    (await deviceWith(clubOf(scripted(club.matches[1].match, 'A*11', 'B*11', 'B*11')))).repository,
  );
  const good = await backupText(launch(values));
  const damaged = new Map(values);
  for (const key of ['matches', 'players', 'rallies:live-g1'])
    damaged.set(key, values.get(key).slice(0, -20));

  const { rallies } = club.matches[0].games[0];
  const entry = { ...randomEntry(random, live, openingState(live, OPENING, 1)), shotType: 'smash' };
  const fresh = { matchId: 'live', gameId: 'live-g1', rallyId: random.uuid(), entry };
  const stored = { ...fresh, rallyId: random.pick(rallies).id };
  const { sideA, sideB, date } = live;
  const doomed = random.pick(['live', 'between', 'left']);
  const operations = {
    addPlayer: async (repository) =>
      (await repository.read(({ players }) => players.get('new'))) ?? addPlayers(repository, [player('new')]),
    editPlayer: (repository) => changePlayer(repository, { id: 'A1', name: 'Renamed', team: 'Club' }),
    deletePlayer: (repository) => deletePlayer(repository, 'spare'),
    startMatch: (repository) =>
      startMatch(repository, {
        id: 'new',
        firstGameId: 'new-g1',
        title: '',
        date,
        format,
        sideA,
        sideB,
        ...SHORT,
        bestOf: 3,
        ...OPENING,
      }),
    editMatch: (repository) =>
      editMatch(repository, {
        id: 'live',
        title: 'Edited',
        date,
        sideA: ['spare', ...sideA.slice(1)],
        sideB,
      }),
    deleteMatch: (repository) => deleteMatch(repository, doomed),
    abandon: (repository) => abandonMatch(repository, 'live'),
    resume: (repository) => resumeMatch(repository, 'left'),
    swapEnds: (repository) => setEndsSwapped(repository, { id: 'live', endsSwapped: true }),
    nextGame: (repository) =>
      startNextGame(repository, { matchId: 'between', gameId: 'between-g2', ...OPENING }),
    addRally: (repository) => addRally(repository, fresh),
    insertRally: (repository) => addRally(repository, { ...fresh, beforeId: stored.rallyId }),
    editRally: (repository) => editRally(repository, stored),
    deleteRally: (repository) => deleteRally(repository, stored),
    undo: (repository) => undoRally(repository, { ...fresh, rallyId: rallies.at(-1).id }),
    settings: (repository) => changeSettings(repository, { pointsPerGame: 15 }),
    restore: (repository) => restoreFile(repository, backup),
    update: (repository) => restoreFile(repository, further),
    merge: (repository) => mergePlayers(repository, { keptId: 'spare', mergedId: 'A1' }),
    correctOpening: (repository) =>
      correctOpening(repository, { ...fresh, firstServerId: 'B1', firstReceiverId: sideA.at(-1) }),
    erase: eraseEverything,
  };
  return [
    ...Object.entries(operations).map(([name, operate]) => ({ name, operate, initial: values })),
    { name: 'repair', operate: repairStorage, initial: damaged },
    { name: 'repair by restore', operate: (repository) => restoreFile(repository, good), initial: damaged },
  ];
}

async function snapshot(repository) {
  const { players, records, unreadable, faults } = await contentsOf(repository);
  // The remembered cap is a preference that is written after the match, and may be lost.
  const { language, pointsPerGame } = await loadSettings(repository);
  const matches = records.map(({ match, games }) => [
    // This moves with the cached status.
    { ...match, updatedAt: null },
    games.map(({ game, rallies }) => [game, rallies]),
  ]);
  return { players, matches, unreadable, faults, language, pointsPerGame };
}

test('whichever write fails or is the last before a stop, the data is wholly as before or wholly as after', async () => {
  let cases = 0;
  const wrong = [];
  for (let seed = 0; seed < SEEDS; seed++) {
    for (const { name, operate, initial } of await scene(seed)) {
      const before = await snapshot(launch(initial));
      const finished = new Map(initial);
      const clean = faultyStore(finished);
      await operate(createRepository(clean.store));
      const after = await snapshot(launch(finished));

      for (const kind of ['fail', 'dead', 'sticky']) {
        for (let at = 0; at <= clean.written.length; at++) {
          if (kind !== 'dead' && at === clean.written.length) continue;
          const values = new Map(initial);
          const running = createRepository(faultyStore(values, { at, kind }).store);
          const saidSaved = await operate(running).then(
            () => true,
            () => false,
          );
          const expectThat = (holds, what) =>
            holds || wrong.push(`seed ${seed}, ${name}, ${kind} at write ${at}: ${what}`);

          const truth = saidSaved ? after : before;
          expectThat(
            isDeepStrictEqual(await snapshot(launch(values)), truth),
            'a restart contradicts the message',
          );
          const next = kind === 'dead' ? launch(values) : running;
          if (kind !== 'dead')
            expectThat(
              isDeepStrictEqual(await snapshot(running), truth),
              'the screen contradicts the message',
            );
          await operate(next);
          await tidyStorage(next);
          expectThat(
            isDeepStrictEqual(await snapshot(launch(values)), after),
            'a retry does not give the same result',
          );
          expectThat(
            [...values.keys()].sort().join() === [...finished.keys()].sort().join(),
            'keys are left behind',
          );
          cases++;
        }
      }
    }
  }
  expect(wrong.slice(0, 10)).toEqual([]);
  expect(cases).toBeGreaterThanOrEqual(1500);
});

test('wherever the space runs out, a change is made whole or leaves every value as it was', async () => {
  const refused = new Set();
  for (const seed of [0, 1]) {
    for (const { name, operate, initial } of await scene(seed)) {
      const finished = new Map(initial);
      await operate(launch(finished));
      for (let spare = 0, fits = false; !fits; spare += 40) {
        const values = new Map(initial);
        fits = await operate(createRepository(crampedStore(values, spare))).then(
          () => true,
          () => false,
        );
        if (fits) expect(await snapshot(launch(values))).toEqual(await snapshot(launch(finished)));
        else expect(values).toEqual(initial);
        if (!fits) refused.add(name);
      }
    }
  }
  expect([...refused]).toEqual(expect.arrayContaining(['restore', 'update', 'merge', 'repair']));
  for (const name of ['deleteMatch', 'erase']) expect(refused).not.toContain(name);
});
