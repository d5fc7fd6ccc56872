import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';
import { launch } from '@/testing/device';
import { faultyStore } from '@/testing/faulty-store';
import { seeded } from '@/testing/random';
import {
  clubOf,
  matchOf,
  OPENING,
  player,
  replayed,
  sampleClub,
  scripted,
  shotAt,
  storedValues,
  WHEN,
} from '@/testing/samples';
import { checkStorage } from '../repair';
import { DEFAULT_SETTINGS } from '../rules/model';
import { deviceStore } from './device-store';
import { memoryStore } from './memory-store';
import { createRepository } from './repository';
import { expandId, shortenId } from './short-id';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('./quota', () => ({ QUOTA: 1000 }));

describe.each([
  ['memory', () => memoryStore()],
  ['AsyncStorage', () => deviceStore],
])('the repository over %s', (_, createStore) => {
  const ref = { matchId: 'match', gameId: 'match-g1' };
  let store;
  // A new repository each time shows that the store has it, and not a cache.
  const run = (task) => createRepository(store).write(task);

  beforeEach(async () => {
    await AsyncStorage.clear();
    store = createStore();
    await run(({ records }) => records.add(clubOf(scripted(matchOf(), 'A B'))));
  });

  test.each([
    ['players', player('new', '"引用"\n{{x}}'), { team: 'Club' }],
    [
      'matches',
      matchOf('doubles', { id: 'new', endsSwapped: true, firstServerId: 'B2' }),
      { title: 'Final' },
    ],
  ])('lists, gets, puts and removes %s', async (table, item, change) => {
    const before = await run((tables) => tables[table].list());
    await run((tables) => tables[table].put(item));
    expect(await run((tables) => tables[table].get('new'))).toEqual(item);
    await run((tables) => tables[table].put({ ...item, ...change }));
    expect(await run((tables) => tables[table].list())).toEqual([...before, { ...item, ...change }]);
    await run((tables) => tables[table].remove('new'));
    expect(await run((tables) => tables[table].list())).toEqual(before);
  });

  test('lists, gets, puts and removes games', async () => {
    const second = { ...ref, gameId: 'second' };
    await run(({ games }) => games.put('match', { id: 'second', ...OPENING }));
    expect(await run(({ games }) => games.get(second))).toMatchObject({
      index: 2,
      scoreA: 0,
      status: 'in_progress',
    });
    await run(({ games }) => games.remove(second));
    expect(await run(({ games }) => games.list('match'))).toMatchObject([{ index: 1, scoreA: 1, scoreB: 1 }]);
  });

  test('lists, gets, puts and removes rallies', async () => {
    const facts = {
      id: 'r',
      createdAt: Date.parse(WHEN),
      hitterId: 'B1',
      shotType: 'drop',
      landing: 'out',
      landingX: -0.1,
      landingY: 0.4,
      pointTo: 'A',
    };
    await run(({ rallies }) => rallies.put(ref, facts, 1));
    expect(await run(({ rallies }) => rallies.get(ref, 'r'))).toEqual({
      ...facts,
      gameId: ref.gameId,
      seq: 2,
      hitterSide: 'B',
      scoreAAfter: 2,
      scoreBAfter: 0,
      serverIdAfter: 'A1',
    });
    await run(({ rallies }) => rallies.remove(ref, 'match-g1-r1'));
    expect(await run(({ rallies }) => rallies.list(ref))).toMatchObject([
      { id: 'r', seq: 1 },
      { scoreAAfter: 1, scoreBAfter: 1 },
    ]);
  });

  test("uses the spec's keys, and erases them and no others", async () => {
    await run(({ settings }) => settings.put(DEFAULT_SETTINGS));
    expect([...(await store.keys())].sort()).toEqual([
      'games:match',
      'matches',
      'players',
      'rallies:match-g1',
      'settings',
    ]);
    await store.set('another-app', 'kept');
    await run((tables) => tables.eraseAll());
    expect(await store.keys()).toEqual(['another-app']);
  });

  test('gives back whole matches as they were', async () => {
    const club = sampleClub(5, 6);
    await run(({ records }) => records.add(club));
    const { records } = await run((tables) => tables.records.list(club.matches.map(({ match }) => match)));
    expect(records).toEqual(club.matches.map(replayed));
  });

  test('throws when a write fails, and keeps what it had', async () => {
    const repository = createRepository({ ...store, set: () => Promise.reject(new Error('full')) });
    await expect(repository.write(({ players }) => players.put(player('new')))).rejects.toThrow('full');
    expect(await repository.read(({ players }) => players.get('new'))).toBeUndefined();
  });
});

test('a value that Android could not read back is not written', async () => {
  await expect(deviceStore.set('matches', 'あ'.repeat(700_000))).rejects.toThrow('too large');
});

test('the store says how full it is, and the app warns from 80%', async () => {
  await AsyncStorage.clear();
  const percentWith = async (length) => {
    await deviceStore.set('other', 'x'.repeat(length - 'other'.length));
    return (await checkStorage(createRepository(deviceStore))).percentFull;
  };
  expect([await percentWith(799), await percentWith(800)]).toEqual([null, 80]);
});

describe('one write', () => {
  const ref = { matchId: 'match', gameId: 'match-g2' };
  const opening =
    (firstServerId, firstReceiverId) =>
    ({ games }) =>
      games.put('match', { id: 'match-g1', firstServerId, firstReceiverId });

  test.each([
    [
      'corrects the first server',
      'matches',
      opening('B2', 'A1'),
      { games: [{ game: { firstServerId: 'B2', firstReceiverId: 'A1' } }, {}] },
    ],
    [
      'corrects the first receiver',
      'games:match',
      opening('A1', 'B2'),
      { games: [{ game: { firstReceiverId: 'B2' } }, {}] },
    ],
    [
      'corrects the best-of, and keeps every game',
      'matches',
      ({ matches }) => matches.put(matchOf('doubles', { bestOf: 1 })),
      { match: { winnerSide: 'A' }, games: [{ isCounted: true }, { isCounted: false }] },
    ],
    [
      'takes back a rally and stamps the time',
      'rallies:match-g2',
      ({ rallies }) => rallies.remove(ref, 'match-g2-r2'),
      { match: { takenBackAt: expect.any(String) } },
    ],
  ])('%s', async (_, key, change, expected) => {
    const values = await storedValues(clubOf(scripted(matchOf('doubles'), 'A*21', 'A B')));
    const { store, written } = faultyStore(values);
    await createRepository(store).write(change);
    expect(written).toEqual([key]);
    expect(await launch(values).read(({ records }) => records.get('match'))).toMatchObject(expected);
  });
});

test('any id survives shortening', () => {
  fc.assert(
    fc.property(fc.oneof(fc.uuid(), fc.string({ minLength: 1 })), (id) =>
      expect(expandId(shortenId(id))).toBe(id),
    ),
    { seed: 5, numRuns: 500 },
  );
});

test('the longest possible match takes under 10 KB, and a rally under 80 bytes', async () => {
  const random = seeded(6);
  const game = (last) => [
    ...Array(29)
      .fill([shotAt('A2', 1.1234, 1.0123), shotAt('B2', -0.1234, -0.0123)])
      .flat(),
    { pointTo: last },
  ];
  const { match, games } = scripted(
    matchOf('doubles', { id: random.uuid(), title: 'あ'.repeat(60) }),
    game('A'),
    game('B'),
    game('A'),
  );
  const renamed = games.map((each) => ({
    ...each,
    id: random.uuid(),
    rallies: each.rallies.map((rally, at) => ({
      ...rally,
      id: random.uuid(),
      createdAt: Date.parse(WHEN) + at * 45_000,
    })),
  }));
  const values = await storedValues({ players: [], matches: [{ match, games: renamed }] });
  expect(Buffer.byteLength([...values].flat().join(''))).toBeLessThanOrEqual(10 * 1024);
  expect(values.get(`rallies:${renamed[0].id}`).length / 59).toBeLessThanOrEqual(80);
});
