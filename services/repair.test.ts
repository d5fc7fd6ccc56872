import * as fc from 'fast-check';
import { backupText, clubOn, contentsOf, launch, planOf, restoredFrom, restoreFile } from '@/testing/device';
import { seeded } from '@/testing/random';
import { hasReference, referenceBytes } from '@/testing/reference';
import {
  clubOf,
  matchOf,
  noProgress,
  playOut,
  sampleClub,
  scripted,
  shotAt,
  storedValues,
} from '@/testing/samples';
import { version1Values } from '@/testing/version-1';
import { writeBackup } from './backup/writer';
import { openMatch } from './matches';
import { listPlayers } from './players';
import { checkStorage, repairStorage } from './repair';
import { localDay } from './rules/days';
import { tidyStorage } from './settings';

const ALL_WELL = { lostMatches: 0, lostPlayers: 0, percentFull: null };
const byId = (items) => [...items].sort((a, b) => ((a.match ?? a).id < (b.match ?? b).id ? -1 : 1));
const resultsOn = async (repository) =>
  byId((await contentsOf(repository)).records).map(({ match, games }) => [
    match.id,
    match.format,
    match.winnerSide,
    games.map(({ game, rallies }) => [game.scoreA, game.scoreB, rallies.map(({ landingX }) => landingX)]),
  ]);
const asideIn = (values) => [...values].filter(([key]) => key.startsWith('aside:')).map(([, raw]) => raw);
const firstKey = (values, prefix) => [...values.keys()].find((key) => key.startsWith(prefix));
const cut = (prefix) => (values) =>
  values.set(firstKey(values, prefix), values.get(firstKey(values, prefix)).slice(0, -25));
const remove =
  (...prefixes) =>
  (values) =>
    [...values.keys()]
      .filter((key) => prefixes.some((prefix) => key.startsWith(prefix)))
      .forEach((key) => values.delete(key));

describe.each([
  ['missing', remove('matches')],
  ['unreadable', (values) => values.set('matches', '\0\0\0')],
])('with the match list %s', (_, damage) => {
  async function check(values) {
    const before = await resultsOn(launch(values));
    damage(values);
    const damaged = new Map(values);
    const repository = launch(values);
    await tidyStorage(repository);
    expect(values).toEqual(damaged);
    expect((await checkStorage(repository)).lostMatches).toBe(before.length);
    expect(await resultsOn(await restoredFrom(await backupText(repository)))).toEqual(before);

    expect(await repairStorage(repository)).toBe(before.length);
    expect(await resultsOn(launch(values))).toEqual(before);
    expect((await contentsOf(repository)).records.every(({ match }) => match.isGuessed)).toBe(true);
    expect(asideIn(values)).toEqual(damaged.has('matches') ? [damaged.get('matches')] : []);
    expect(await checkStorage(repository)).toEqual(ALL_WELL);
  }

  test('nothing is swept, a backup holds every match, and Repair brings each back, marked', async () =>
    check(await storedValues(sampleClub(4, 6))));

  (hasReference ? test : test.skip)(
    'the same holds for the ShuttleSet matches, stored by version 1',
    async () =>
      check(version1Values(await clubOn(await restoredFrom(referenceBytes('shuttleset-backup.json'))))),
  );
});

test('matches lost with the list are still not swept once a new list exists', async () => {
  const values = await storedValues(sampleClub(4, 2));
  values.delete('matches');
  const repository = launch(values);
  await repository.write(({ records }) => records.add(clubOf(scripted(matchOf(), 'A'))));
  await tidyStorage(repository);
  expect(await repairStorage(repository)).toBe(2);
});

test.each([
  [{ pointsPerGame: 21, cap: 30, bestOf: 3 }, ['AB*6']],
  [{ pointsPerGame: 15, cap: 21, bestOf: 3 }, ['AB*20 A', 'A*3']],
  [{ pointsPerGame: 11, cap: 20, bestOf: 1 }, ['B*4 A*11']],
])('Repair guesses %j from the play, and the date from the first rally', async (rules, games) => {
  const values = await storedValues(clubOf(scripted(matchOf('singles', rules), ...games)));
  values.delete('matches');
  await repairStorage(launch(values));
  expect((await openMatch(launch(values), 'match')).match).toMatchObject({
    ...rules,
    date: '2026-04-01',
    sideA: ['?A1'],
    firstServerId: '?A1',
  });
});

test('a match with no rallies comes back dated today', async () => {
  const values = await storedValues(clubOf(scripted(matchOf(), '')));
  values.delete('matches');
  await repairStorage(launch(values));
  expect((await openMatch(launch(values), 'match')).match.date).toBe(localDay(new Date()));
});

describe.each([
  ['rallies cut short', cut('rallies:')],
  [
    'a broken rally among good ones',
    (values) =>
      values.set(
        firstKey(values, 'rallies:'),
        values.get(firstKey(values, 'rallies:')).replace('],\n[', '],\n#'),
      ),
  ],
  ['games cut short', cut('games:')],
  ['games missing', remove('games:')],
  ['the match list cut short', cut('matches')],
  ['the match list missing', remove('matches')],
  ['the player list cut short', cut('players')],
  ['the player list missing', remove('players')],
  ['only rallies left', remove('matches', 'games:', 'players')],
])('with %s', (_, damage) => {
  test.each(['at once', 'after Repair'])('a good backup gives everything back %s', async (when) => {
    const values = await storedValues(sampleClub(5, 3, 5));
    const before = await contentsOf(launch(values));
    const good = await backupText(launch(values));
    const sound = new Set(values.values());
    damage(values);
    const damagedTexts = [...values.values()].filter((raw) => !sound.has(raw));
    const repository = launch(values);
    if (when === 'after Repair') await repairStorage(repository);
    await restoreFile(repository, good);
    const after = await contentsOf(launch(values));
    expect([byId(after.records), byId(after.players), after.faults]).toEqual([
      byId(before.records),
      byId(before.players),
      [],
    ]);
    expect(Object.values(JSON.parse(await backupText(repository)).unreadable ?? {})).toEqual(
      expect.arrayContaining(damagedTexts),
    );
    expect(new Set((await planOf(repository, good)).matches.map(({ action }) => action))).toEqual(
      new Set(['leave']),
    );
  });

  test('its own backup changes nothing on a sound device', async () => {
    const values = await storedValues(sampleClub(5, 3, 5));
    const [before, damaged] = [new Map(values), new Map(values)];
    damage(damaged);
    await restoreFile(launch(values), await backupText(launch(damaged)));
    expect(values).toEqual(before);
  });
});

test.each([
  ['row', remove('matches')],
  [
    'second rally',
    (values) =>
      values.set('rallies:match-g1', values.get('rallies:match-g1').replace('["=match-g1-r2"', '#')),
  ],
])('an older backup gives a match its lost %s, and what was played since stays', async (lost, damage) => {
  const match = matchOf('singles', { title: 'Final' });
  const older = await backupText(launch(await storedValues(clubOf(scripted(match, 'A*3 B*2')))));
  const values = await storedValues(clubOf(scripted(match, 'A*3 B*2 A*18', 'A*21')));
  const before = await contentsOf(launch(values));
  damage(values);
  await restoreFile(launch(values), older);
  // A rally played since may be lost too.
  before.records[0].match.isGuessed = lost !== 'row';
  expect(await contentsOf(launch(values))).toEqual(before);
});

test('once the user has confirmed a guess, restore asks before it changes the match', async () => {
  const values = await storedValues(clubOf(scripted(matchOf(), 'A*3')));
  const good = await backupText(launch(values));
  values.delete('matches');
  const repository = launch(values);
  await repairStorage(repository);
  expect((await planOf(repository, good)).matches[0].action).toBe('repair');
  await repository.write(async ({ matches }) =>
    matches.put({ ...(await matches.get('match')), isGuessed: false }),
  );
  expect((await planOf(repository, good)).matches[0].action).toBe('ask');
});

test('a game without a match is named by each backup until Repair puts it aside', async () => {
  const values = await storedValues(clubOf(scripted(matchOf(), 'A')));
  const raw = values.get('rallies:match-g1');
  const repository = launch(values.set('rallies:stray', raw));
  expect((await writeBackup(repository, noProgress)).leftOut).toMatchObject({ strayGames: 1 });
  await repairStorage(repository);
  const { texts, leftOut } = await writeBackup(repository, noProgress);
  expect([leftOut, JSON.parse(texts[0]).unreadable]).toEqual([null, { 'aside:1:rallies:stray': raw }]);
});

test('a lost player gets a stand-in that can be renamed', async () => {
  const values = await storedValues(clubOf(scripted(matchOf(), 'A')));
  values.delete('players');
  const repository = launch(values);
  expect((await checkStorage(repository)).lostPlayers).toBe(2);
  await repairStorage(repository);
  expect(await listPlayers(repository)).toMatchObject([{ name: '? A1' }, { name: '? B1' }]);
});

test('a rally with an impossible spot is backed up as its point, and its match is named', async () => {
  const values = await storedValues(
    clubOf(scripted(matchOf(), [shotAt('A1', 0.5, 0.8), shotAt('A1', 0.4, 0.7)])),
  );
  values.set('rallies:match-g1', values.get('rallies:match-g1').replace('5000,8000', '95000,8000'));
  const { texts, leftOut } = await writeBackup(launch(values), noProgress);
  expect(leftOut).toMatchObject({ lists: [], matches: [{ id: 'match' }] });
  expect((await openMatch(await restoredFrom(texts[0]), 'match')).games[0].rallies).toMatchObject([
    { landing: null, scoreAAfter: 1 },
    { landingX: 0.4, scoreAAfter: 2 },
  ]);
});

test('whatever is stored, its backup restores, holds every rally and names what is left out, and Repair leaves no fault', async () => {
  const VALUES = [
    '-1',
    '0',
    '1',
    '2',
    '3',
    '7',
    '17',
    '99999',
    '1.5',
    '9e15',
    'null',
    '""',
    '" "',
    '{}',
    '[]',
    `"${'x'.repeat(600)}"`,
  ];

  function damage(random, values) {
    const key = random.pick([...values.keys()]);
    const raw = values.get(key);
    const at = random.below(raw.length);
    const lines = raw.split('\n');
    const token = random.pick([...raw.matchAll(/"[^"]*"|-?\d+/g)]);
    const changeValue = () =>
      values.set(
        key,
        token
          ? raw.slice(0, token.index) + random.pick(VALUES) + raw.slice(token.index + token[0].length)
          : '',
      );
    random.pick([
      () => values.delete(key),
      () => values.set(key, raw.slice(0, at)),
      () => values.set(key, raw.slice(at)),
      () => values.set(key, random.pick([...values.values()])),
      () => values.set(key, [lines[0], lines[1], ...lines.slice(1)].join('\n')),
      ...Array(5).fill(changeValue),
    ])();
  }

  await fc.assert(
    fc.asyncProperty(fc.nat(), async (seed) => {
      const random = seeded(seed);
      const club = clubOf(
        playOut(random, matchOf('doubles', { id: 'one', pointsPerGame: 11, cap: 11 }), 24),
        playOut(random, matchOf('singles', { id: 'two' }), 4),
      );
      const filled = scripted(
        matchOf('doubles', { note: 'Windy', ending: { kind: 'retired', side: 'A' } }),
        'A =2-2',
      );
      const values = random.below(3)
        ? await storedValues(clubOf(...club.matches, filled))
        : version1Values(club);
      for (let count = 1 + random.below(3); count; count--) damage(random, values);

      const {
        texts: [text],
        leftOut,
      } = await writeBackup(launch(values), noProgress);
      const { unreadable = {}, rallies } = JSON.parse(text);
      const elsewhere = await contentsOf(await restoredFrom(text));
      expect([...elsewhere.faults, ...elsewhere.unreadable]).toEqual([]);
      for (const [key, raw] of values)
        if (key.startsWith('rallies:') && unreadable[key] !== raw)
          expect(rallies.filter(({ gameId }) => key === `rallies:${gameId}`)).toHaveLength(
            JSON.parse(raw).rows.length,
          );
      if (Object.keys(unreadable).length) expect(leftOut).not.toBeNull();

      const repository = launch(values);
      await repairStorage(repository);
      const repaired = await contentsOf(launch(values));
      // A changed version number makes newer data, whose whole match Repair leaves alone.
      if (![...values.values()].some((raw) => Number(/^\{"v":(\w+)/.exec(raw)?.[1]) > 2))
        expect([...repaired.faults, ...repaired.unreadable]).toEqual([]);
      expect(byId(repaired.records).map(({ games }) => games)).toEqual(
        byId(elsewhere.records).map(({ games }) => games),
      );
      expect([...values.values()]).toEqual(expect.arrayContaining(Object.values(unreadable)));
      const once = new Map(values);
      await repairStorage(repository);
      expect(values).toEqual(once);
    }),
    { seed: 8, numRuns: 300, endOnFailure: true },
  );
});
