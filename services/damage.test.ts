import { backupText, contentsOf, launch, restoreFile } from '@/testing/device';
import { crampedStore } from '@/testing/faulty-store';
import { clubOf, matchOf, OPENING, player, scripted, storedValues } from '@/testing/samples';
import { abandonMatch, deleteMatch, openMatch, startMatch } from './matches';
import { mergePlayers } from './merge-players';
import { addPlayers, deletePlayer } from './players';
import { addRally } from './rallies';
import { changeSettings, eraseEverything, listFaults, tidyStorage } from './settings';
import { createRepository } from './storage/repository';

const DAMAGES = {
  'cut short': [(raw) => raw.slice(0, -12), 'damaged'],
  'with a row of the wrong shape': [(raw) => raw.replace(/\n[^\n]*\n]}$/, '\n["x",{}]\n]}'), 'damaged'],
  'of the wrong shape': [() => '{"v":1,"rows":{}}', 'damaged'],
  empty: [() => '', 'damaged'],
  'of a newer version': [(raw) => raw.replace('"v":2', '"v":3'), 'newerData'],
};

const point = (matchId) => ({ matchId, gameId: `${matchId}-g1`, rallyId: 'new', entry: { pointTo: 'A' } });

async function twoMatches() {
  const values = await storedValues(
    clubOf(...['sound', 'hurt'].map((id) => scripted(matchOf('singles', { id }), 'AB*4'))),
  );
  await changeSettings(launch(values), { language: 'ja' });
  return values;
}

describe.each(['players', 'matches', 'settings', 'games:hurt', 'rallies:hurt-g1'])('with %s', (key) => {
  describe.each(Object.keys(DAMAGES))('%s', (kind) => {
    const [damage, fault] = DAMAGES[kind];
    let values, raw, repository;

    beforeEach(async () => {
      values = await twoMatches();
      raw = damage(values.get(key));
      repository = launch(values.set(key, raw));
    });

    test('the app says what is damaged', async () => {
      if (key.includes(':'))
        await expect(openMatch(repository, 'hurt')).rejects.toMatchObject({ code: fault });
      else expect(await listFaults(repository)).toEqual([{ key, fault }]);
    });

    test('nothing overwrites or sweeps the value, and a backup carries it', async () => {
      const others = [...values.keys()];
      await Promise.allSettled([
        addPlayers(repository, [player('new')]),
        mergePlayers(repository, { keptId: 'A2', mergedId: 'A1' }),
        deletePlayer(repository, 'B2'),
        startMatch(repository, {
          ...matchOf('singles', { id: 'new', pointsPerGame: 15, cap: 21 }),
          ...OPENING,
          firstGameId: 'new-g1',
        }),
        addRally(repository, point('hurt')),
        abandonMatch(repository, 'hurt'),
        changeSettings(repository, { language: 'en' }),
        tidyStorage(repository),
      ]);
      expect(values.get(key)).toBe(raw);
      expect([...values.keys()]).toEqual(expect.arrayContaining(others));
      expect(JSON.parse(await backupText(repository)).unreadable[key]).toBe(raw);
    });

    // With no row of the match list left, there is no other match to reach.
    if (key !== 'matches' || /cut|row/.test(kind)) {
      test('the other match scores, is read, and survives backup, delete all and restore', async () => {
        await addRally(repository, point('sound'));
        expect((await contentsOf(repository)).records.map(({ match }) => match.id)).toContain('sound');
        const backup = await backupText(repository);
        await eraseEverything(repository);
        await restoreFile(repository, backup);
        expect((await openMatch(repository, 'sound')).games[0].game).toMatchObject({ scoreA: 5, scoreB: 4 });
        expect(await listFaults(repository)).toEqual([]);
      });
    }
  });
});

test('a match whose games are missing is damaged, not empty', async () => {
  const values = await twoMatches();
  values.delete('games:hurt');
  await expect(openMatch(launch(values), 'hurt')).rejects.toMatchObject({ code: 'damaged' });
});

test('an unreadable orphan is not swept', async () => {
  const values = await twoMatches();
  values.set('games:orphan', 'garbage');
  await tidyStorage(launch(values));
  expect(values.get('games:orphan')).toBe('garbage');
});

describe('with storage full', () => {
  test('a rally is refused whole, a backup is written, and deleting a match makes room', async () => {
    const values = await twoMatches();
    const before = new Map(values);
    const repository = createRepository(crampedStore(values, 0));
    await expect(addRally(repository, point('sound'))).rejects.toThrow('storage full');
    expect(values).toEqual(before);
    expect(JSON.parse(await backupText(repository)).rallies).toHaveLength(16);
    await deleteMatch(repository, 'hurt');
    expect((await addRally(repository, point('sound'))).games[0].rallies).toHaveLength(9);
  });

  test('delete all removes every key, set-aside and staged ones too', async () => {
    const values = (await twoMatches()).set('aside:1:matches', '#').set('before:players', '#');
    await eraseEverything(createRepository(crampedStore(values, 0)));
    expect(values.size).toBe(0);
  });
});
