import { readFileSync } from 'node:fs';
import { backupText, clubOn, contentsOf, launch, restoredFrom, restoreFile } from '@/testing/device';
import { hasReference, referenceBytes, referenceJson } from '@/testing/reference';
import { clubOf, matchOf, scripted } from '@/testing/samples';
import { version1Values } from '@/testing/version-1';
import { openMatch } from '../matches';
import { addRally, undoRally } from '../rallies';
import { playsIn, sideOf } from '../rules/sides';
import { loadSettings, tidyStorage } from '../settings';

const frozenBackup = (version) => readFileSync(`testing/frozen/backup-v${version}.json`, 'utf8');
const frozenValues = (version) =>
  new Map(Object.entries(JSON.parse(readFileSync(`testing/frozen/storage-v${version}.json`, 'utf8'))));

// The files in testing/frozen are what each version wrote. They never change.
describe.each([1, 2])('version %i', (version) => {
  const written = JSON.parse(frozenBackup(version));

  test.each([
    ['stored data', async () => launch(frozenValues(version))],
    ['backup', () => restoredFrom(frozenBackup(version))],
  ])('%s opens whole', async (_, open) => {
    const repository = await open();
    const { players, records, unreadable, faults } = await contentsOf(repository);
    const games = records.flatMap((record) => record.games);
    expect([...unreadable, ...faults]).toEqual([]);
    expect(players).toMatchObject(written.players);
    expect(records.map(({ match }) => match)).toMatchObject(written.matches);
    expect(games.map(({ game }) => game)).toMatchObject(written.games);
    expect(games.flatMap(({ rallies }) => rallies)).toMatchObject(
      written.rallies.map((rally) => ({ ...rally, createdAt: Date.parse(rally.createdAt) })),
    );
    expect(await loadSettings(repository)).toMatchObject(written.settings);
  });

  test('stored data is backed up with every field that it had, and reading it writes nothing', async () => {
    const values = frozenValues(version);
    expect(JSON.parse(await backupText(launch(values)))).toMatchObject({ ...written, version: 2 });
    expect(values).toEqual(frozenValues(version));
  });
});

test("the tests' version 1 writer gives the frozen sample", async () => {
  const frozen = frozenValues(1);
  frozen.delete('settings');
  expect(version1Values(await clubOn(launch(frozen)))).toEqual(frozen);
});

test('a version 1 match with the outcome −1 and the year 0027 opens and restores', async () => {
  const values = version1Values(
    clubOf(scripted(matchOf('singles', { date: '0027-01-06', bestOf: 1 }), 'A*21')),
  );
  values.set('matches', values.get('matches').replace('30,1,0,1,0', '30,1,0,-1,0'));
  expect(values.get('matches')).toContain(',-1,');
  const { match } = await openMatch(await restoredFrom(await backupText(launch(values))), 'match');
  expect(match).toMatchObject({ date: '0027-01-06', winnerSide: 'A', isGuessed: false });
});

describe('a change that version 1 was cut off in', () => {
  test('a restore loses nothing, and restoring again completes it', async () => {
    const club = clubOf(scripted(matchOf(), 'A*21', 'B'));
    const whole = launch(version1Values(club));
    const values = version1Values(club);
    values.set(
      'players',
      values.get('players').replace('"rows"', '"pending":{"matchId":"match","count":4},"rows"'),
    );
    values.delete('matches');
    await tidyStorage(launch(values));
    await restoreFile(launch(values), await backupText(whole));
    expect(await contentsOf(launch(values))).toEqual(await contentsOf(whole));
  });

  test('"Delete all data" shows nothing, and is finished', async () => {
    const values = frozenValues(1).set('matches', '{"v":1,"erased":true}');
    expect(await backupText(launch(values))).toBe(await backupText(launch(new Map())));
    await tidyStorage(launch(values));
    expect(values.size).toBe(0);
  });
});

(hasReference ? test : test.skip)(
  'the ShuttleSet matches, stored by version 1, open and can be scored on',
  async () => {
    const source = await restoredFrom(referenceBytes('shuttleset-backup.json'));
    const values = version1Values(await clubOn(source));
    const repository = launch(values);
    const contents = await contentsOf(repository);
    // The analysis tests hold the restored matches to every expected figure.
    expect(contents).toEqual(await contentsOf(source));
    const expected = referenceJson('shuttleset-expected.json');
    for (const { id, name } of contents.players) {
      const won = contents.records
        .filter(({ match }) => playsIn(match, id))
        .flatMap(({ match, games }) =>
          games.flatMap(({ rallies }) => rallies.filter(({ pointTo }) => pointTo === sideOf(match, id))),
        );
      expect(won).toHaveLength(expected[name].points.won);
    }

    for (const { match, games } of contents.records) {
      const { id, gameId, pointTo } = games.at(-1).rallies.at(-1);
      const ref = { matchId: match.id, gameId };
      expect((await undoRally(repository, { ...ref, rallyId: id })).match.status).toBe('in_progress');
      await addRally(repository, { ...ref, rallyId: 'again', entry: { pointTo } });
      expect((await openMatch(launch(values), match.id)).games.map(({ game }) => game)).toEqual(
        games.map(({ game }) => game),
      );
    }
    expect(new Set([...values.values()].map((raw) => JSON.parse(raw).v))).toEqual(new Set([1, 2]));
  },
);
