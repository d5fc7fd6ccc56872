import * as fc from 'fast-check';
import {
  backupText,
  compareFile,
  contentsOf,
  deviceWith,
  launch,
  planOf,
  restoredFrom,
  restoreFile,
} from '@/testing/device';
import { crampedStore, sizeOf } from '@/testing/faulty-store';
import { seeded } from '@/testing/random';
import {
  clubOf,
  matchOf,
  noProgress,
  OPENING,
  player,
  playOut,
  sampleClub,
  scripted,
  storedValues,
} from '@/testing/samples';
import { version1Values } from '@/testing/version-1';
import { endMatch } from '../endings';
import { startNextGame } from '../games';
import { openMatch, resumeMatch } from '../matches';
import { mergePlayers } from '../merge-players';
import { changePlayer, listPlayers } from '../players';
import { addRally, undoRally } from '../rallies';
import { changeSettings, loadSettings, tidyStorage } from '../settings';
import { memoryStore } from '../storage/memory-store';
import { createRepository } from '../storage/repository';
import { differencesOf } from './copies';
import { preselectedAnswers } from './plan';
import { restoreBackup } from './restore';

beforeEach(() =>
  jest.useFakeTimers({ now: Date.parse('2026-05-01T00:00:00Z'), doNotFake: ['nextTick', 'queueMicrotask'] }),
);
afterAll(() => jest.useRealTimers());

const SHORT = matchOf('singles', { pointsPerGame: 11, cap: 15, bestOf: 1 });
const GAME = { matchId: 'match', gameId: 'match-g1' };
const RETIRED = { kind: 'retired', side: 'B' };

const later = () => jest.advanceTimersByTime(1000);
const phoneWith = async (club) => (await deviceWith(club)).repository;
const fileWith = async (club) => backupText(await phoneWith(club));
const actionsOf = async (repository, file) =>
  (await planOf(repository, file)).matches.map(({ action }) => action);
const scoresOn = async (repository) =>
  (await openMatch(repository, 'match')).games.map(({ game }) => `${game.scoreA}–${game.scoreB}`).join(' ');

async function score(repository, sides, ref = GAME) {
  for (const pointTo of sides) {
    later();
    await addRally(repository, { ...ref, rallyId: `r${Date.now()}`, entry: { pointTo } });
  }
}

const singles = (id, a, b, rallies = 3) =>
  playOut(
    seeded([...id].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 1e6, 0)),
    { ...SHORT, id, sideA: [a], sideB: [b], firstServerId: a },
    rallies,
  );

describe('a match', () => {
  test('backed up at 3–2 and at 11–4 ends at 11–4, in either order', async () => {
    const first = await phoneWith(clubOf(scripted(SHORT, 'A*3 B*2')));
    const early = await backupText(first);
    await score(first, 'BBAAAAAAAA');
    const late = await backupText(first);
    for (const [one, other, action] of [
      [early, late, 'update'],
      [late, early, 'leave'],
    ]) {
      const second = await restoredFrom(one);
      expect(await actionsOf(second, other)).toEqual([action]);
      await restoreFile(second, other);
      expect(await scoresOn(second)).toBe('11–4');
      expect(await contentsOf(second)).toEqual(await contentsOf(first));
    }
  });

  test.each([
    ['a game', (phone) => startNextGame(phone, { matchId: 'match', gameId: 'second', ...OPENING })],
    ['an ending', (phone) => endMatch(phone, { matchId: 'match', ending: RETIRED })],
  ])('is updated by a copy that adds %s', async (_, add) => {
    const club = clubOf(scripted(matchOf(), 'A*21'));
    const [first, second] = [await phoneWith(club), await phoneWith(club)];
    await add(first);
    await restoreFile(second, await backupText(first));
    expect(await contentsOf(second)).toEqual(await contentsOf(first));
  });

  test('does not get back an undone rally unasked, but does get what was played after the Undo', async () => {
    const phone = await phoneWith(clubOf(scripted(SHORT, 'A*3')));
    const beforeUndo = await backupText(phone);
    await undoRally(phone, { ...GAME, rallyId: 'match-g1-r3' });
    expect(await actionsOf(phone, beforeUndo)).toEqual(['ask']);
    expect(await actionsOf(await restoredFrom(beforeUndo), await backupText(phone))).toEqual(['ask']);
    await restoreFile(phone, beforeUndo);
    expect(await scoresOn(phone)).toBe('2–0');

    const other = await phoneWith(clubOf(scripted(SHORT, 'A*2')));
    await score(other, 'B');
    await restoreFile(phone, await backupText(other));
    expect(await scoresOn(phone)).toBe('2–1');
  });

  test('does not get back unasked the rallies that the user gave up for a file', async () => {
    const phone = await phoneWith(clubOf(scripted(SHORT, 'A*4')));
    const other = await phoneWith(clubOf(scripted(SHORT, 'A*3')));
    await undoRally(other, { ...GAME, rallyId: 'match-g1-r3' });
    later();
    await undoRally(phone, { ...GAME, rallyId: 'match-g1-r4' });
    const givenUp = await backupText(phone);
    await restoreFile(phone, await backupText(other), { fromFile: ['match'] });
    await restoreFile(phone, givenUp);
    expect(await scoresOn(phone)).toBe('2–0');
  });

  test('is not added in part when a tab without a lock writes during the restore', async () => {
    const { repository, values } = await deviceWith(clubOf());
    const before = new Map(values);
    const comparison = await compareFile(repository, await fileWith(sampleClub(1, 2, 4)));
    const otherTab = async (share) => share > 0.3 && tidyStorage(launch(values));
    await expect(
      restoreBackup(
        createRepository({ ...memoryStore(values), peers: { exclusive: (task) => task() } }),
        comparison,
        preselectedAnswers(comparison),
        otherTab,
      ),
    ).rejects.toMatchObject({ code: 'dataChanged' });
    expect(values).toEqual(before);
  });

  test('does not get back an ending after Resume unasked', async () => {
    const phone = await phoneWith(clubOf(scripted(SHORT, 'A*3')));
    await endMatch(phone, { matchId: 'match', ending: RETIRED });
    const ended = await backupText(phone);
    await resumeMatch(phone, 'match');
    expect(await actionsOf(phone, ended)).toEqual(['ask']);
  });

  test.each([
    [['title'], scripted({ ...SHORT, title: 'Final' }, 'A B')],
    [['date', 'rallies'], scripted({ ...SHORT, date: '2026-04-02' }, 'A B A')],
    [['rules'], scripted({ ...SHORT, cap: 11 }, 'A B')],
    [['note'], scripted({ ...SHORT, note: 'Windy' }, 'A B')],
    [['rallies'], scripted(SHORT, 'B A A')],
  ])(
    'that differs in %j is asked about, and changes only if the file is chosen',
    async (differences, facts) => {
      const phone = await phoneWith(clubOf(scripted(SHORT, 'A B')));
      const before = await contentsOf(phone);
      const file = await fileWith(clubOf(facts));
      const [{ action, own, filed }] = (await planOf(phone, file)).matches;
      expect([action, differencesOf(own, filed)]).toEqual(['ask', differences]);
      await restoreFile(phone, file);
      expect(await contentsOf(phone)).toEqual(before);
      await restoreFile(phone, file, { fromFile: ['match'] });
      expect(await backupText(phone)).toBe(file);
    },
  );

  test('taken from a file with fewer games leaves no key behind', async () => {
    const shorter = clubOf(scripted(matchOf(), 'B'));
    const { repository, values } = await deviceWith(clubOf(scripted(matchOf(), 'A*21', 'A')));
    await restoreFile(repository, await fileWith(shorter), { fromFile: ['match'] });
    expect(values).toEqual(await storedValues(shorter));
  });

  test('that changes while the plan is shown stops the restore', async () => {
    const phone = await phoneWith(clubOf(scripted(SHORT, 'A')));
    const comparison = await compareFile(phone, await fileWith(clubOf(scripted(SHORT, 'A A'))));
    await score(phone, 'B');
    await expect(
      restoreBackup(phone, comparison, preselectedAnswers(comparison), noProgress),
    ).rejects.toMatchObject({ code: 'dataChanged' });
    expect(await scoresOn(phone)).toBe('1–1');
  });
});

describe('a player', () => {
  const clubWithAnn = (id, name, team) => ({
    players: [player(id, name, team), player('bea', 'Bea')],
    matches: [singles(`of-${id}`, id, 'bea')],
  });
  const annsOn = async (phone) => (await listPlayers(phone)).filter(({ id }) => id !== 'bea');
  const sidesA = async (phone) => (await contentsOf(phone)).records.flatMap(({ match }) => match.sideA);

  test('joined by name and team stays joined after the team changes, on both phones', async () => {
    const one = await phoneWith(clubWithAnn('ann1', 'Ann', 'North'));
    const two = await phoneWith(clubWithAnn('ann2', 'ＡＮＮ', 'north'));
    const file = await backupText(two);
    await restoreFile(one, file);
    await changePlayer(one, { id: 'ann1', team: 'North High' });
    expect(await planOf(one, file)).toMatchObject({
      players: { added: [], joined: [], namesakes: [] },
      matches: [{ action: 'leave' }],
    });
    await restoreFile(one, file);
    expect(await annsOn(one)).toMatchObject([{ name: 'Ann', team: 'North High', formerIds: ['ann2'] }]);
    expect(JSON.stringify((await contentsOf(one)).records)).not.toContain('"ann2"');
    await restoreFile(two, await backupText(one));
    expect(await sidesA(two)).toEqual(['ann2', 'ann2']);
  });

  test.each([
    ['different people, unless told', undefined, ['ann1', 'ann2']],
    ['one, if the user says so', { samePerson: new Map([['ann2', 'ann1']]) }, ['ann1', 'ann1']],
  ])('and a namesake with no team are %s', async (_, answers, expected) => {
    const phone = await phoneWith(clubWithAnn('ann1', 'Ann', 'North'));
    const file = await fileWith(clubWithAnn('ann2', 'Ann', ''));
    expect((await planOf(phone, file)).players.namesakes).toMatchObject([
      { own: { id: 'ann1' }, filed: { id: 'ann2' } },
    ]);
    await restoreFile(phone, file, answers);
    expect(await sidesA(phone)).toEqual(expected);
    expect((await planOf(phone, file)).players.namesakes).toEqual([]);
  });

  test('merged on one phone is merged on the other, and an older file does not part them', async () => {
    const one = await phoneWith(clubWithAnn('ann1', 'Ann', 'North'));
    await restoreFile(one, await fileWith(clubWithAnn('ann2', 'Annie', '')));
    const apart = await backupText(one);
    const two = await restoredFrom(apart);
    await mergePlayers(one, { keptId: 'ann2', mergedId: 'ann1' });
    await restoreFile(two, await backupText(one));
    await restoreFile(two, apart);
    expect(await annsOn(two)).toMatchObject([{ id: 'ann2' }]);
    expect(await sidesA(two)).toEqual(['ann2', 'ann2']);
  });

  test('is not joined with an opponent, and the plan says so', async () => {
    const phone = await phoneWith(clubWithAnn('ann1', 'Ann', 'North'));
    const file = await fileWith({
      players: [player('ann1', 'Ann', 'South'), player('ann2', 'Ann', 'North')],
      matches: [singles('derby', 'ann1', 'ann2')],
    });
    expect((await planOf(phone, file)).players.skipped).toMatchObject([
      { gone: { id: 'ann2' }, kept: { id: 'ann1' } },
    ]);
    await restoreFile(phone, file);
    expect((await openMatch(phone, 'derby')).match).toMatchObject({ sideA: ['ann1'], sideB: ['ann2'] });
    expect(await annsOn(phone)).toHaveLength(2);
  });
});

test("settings are offered, and preselected only on an empty device; a device's own are not among them", async () => {
  const source = await phoneWith(clubOf());
  const shared = { language: 'ja', pointsPerGame: 15, theme: 'dark' };
  await changeSettings(source, { ...shared, teamFilter: 'North', lastBackupAt: new Date().toISOString() });
  const file = await backupText(source);
  const used = await phoneWith(clubOf());
  const defaults = await loadSettings(used);
  expect((await planOf(used, file)).settings).toEqual(shared);
  await restoreFile(used, file);
  expect(await loadSettings(used)).toEqual(defaults);
  await restoreFile(used, file, { takesSettings: true });
  expect(await loadSettings(used)).toEqual({ ...defaults, ...shared });
  expect(await loadSettings(await restoredFrom(file))).toEqual({ ...defaults, ...shared });
});

test.each([
  [1, version1Values],
  [2, storedValues],
])(
  'the backup of a full version %i store fits into an empty one of the same size',
  async (version, store) => {
    const club = sampleClub(3, 4, 6);
    const values = await store(club);
    if (version === 2) {
      await changeSettings(launch(values), { language: 'ja' });
      for (const { match, games } of club.matches)
        await undoRally(launch(values), {
          matchId: match.id,
          gameId: games.at(-1).id,
          rallyId: games.at(-1).rallies.at(-1).id,
        });
    }
    const empty = createRepository(crampedStore(new Map(), sizeOf(values)));
    await restoreFile(empty, await backupText(launch(values)));
    expect(await backupText(empty)).toBe(await backupText(launch(values)));
  },
);

test('two devices that score, edit teams and exchange backups in any order end with the same matches and no doubled player', async () => {
  const NAMES = ['Ann', 'Bea', 'Cal', '大輔'];

  async function take(phone, file) {
    const { namesakes } = (await planOf(phone, file)).players;
    await restoreFile(phone, file, {
      samePerson: new Map(namesakes.map(({ own, filed }) => [filed.id, own.id])),
    });
  }

  async function byName(phone) {
    const { players, records } = await contentsOf(phone);
    const names = new Map(players.map(({ id, name }) => [id, name]));
    expect(new Set(names.values()).size).toBe(players.length);
    return records.map((record) => JSON.stringify(record, (_, value) => names.get(value) ?? value)).sort();
  }

  await fc.assert(
    fc.asyncProperty(fc.nat(), async (seed) => {
      const random = seeded(seed);
      const devices = [0, 1].map(() => ({ phone: launch(new Map()), games: [], files: [] }));
      for (let step = 0; step < 30; step++) {
        const { phone, games, files } = random.pick(devices);
        const known = await listPlayers(phone);
        const deed = random.pick(['start', 'score', 'score', 'team', 'save', 'save', 'restore', 'restore']);
        if (deed === 'start') {
          const first = random.below(4);
          const pair = [first, (first + 1 + random.below(3)) % 4].map(
            (at) =>
              known.find(({ name }) => name === NAMES[at]) ??
              player(random.uuid(), NAMES[at], random.pick(['', 'North'])),
          );
          const lineup = { sideA: [pair[0].id], sideB: [pair[1].id], firstServerId: pair[0].id };
          const facts = playOut(random, { ...SHORT, ...lineup, id: random.uuid() }, 8);
          await phone.write(({ records }) => records.add({ players: pair, matches: [facts] }));
          games.push({ matchId: facts.match.id, gameId: facts.games[0].id });
        } else if (deed === 'score' && games.length) {
          const game = random.pick(games);
          for (
            let left = 4;
            left && (await openMatch(phone, game.matchId)).match.status === 'in_progress';
            left--
          )
            await score(phone, random.pick('AAB'), game);
        } else if (deed === 'team' && known.length) {
          await changePlayer(phone, {
            id: random.pick(known).id,
            team: random.pick(['', 'North', 'North High']),
          });
        } else if (deed === 'save') files.push(await backupText(phone));
        else if (deed === 'restore' && devices.some((each) => each.files.length))
          await take(phone, random.pick(devices.flatMap((each) => each.files)));
      }
      const [one, two] = devices.map(({ phone }) => phone);
      const scored = await Promise.all(
        devices.map(async ({ phone, games }) =>
          (await byName(phone)).filter((text) => games.some(({ matchId }) => text.includes(matchId))),
        ),
      );
      const fromOne = await backupText(one);
      await take(one, await backupText(two));
      await take(two, random.pick([fromOne, await backupText(one)]));
      expect(await byName(one)).toEqual(scored.flat().sort());
      expect(await byName(two)).toEqual(scored.flat().sort());
    }),
    { seed: 10, numRuns: 60, endOnFailure: true },
  );
});
