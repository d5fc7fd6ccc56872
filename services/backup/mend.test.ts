import { backupText, deviceWith, launch, planOf, restoredFrom, restoreFile } from '@/testing/device';
import { faultyStore } from '@/testing/faulty-store';
import { clubOf, matchOf, player, scripted } from '@/testing/samples';
import { endMatch } from '../endings';
import { abandonMatch, openMatch, resumeMatch, saveNote } from '../matches';
import { addPlayers, changePlayer, listPlayers } from '../players';
import { addRally, deleteRally, editRally, undoRally } from '../rallies';
import { repairStorage } from '../repair';
import { createRepository } from '../storage/repository';

const RETIRED = { matchId: 'match', ending: { kind: 'retired', side: 'B' } };
const rally = (name, pointTo = 'B', gameId = 'match-g1') => ({
  matchId: 'match',
  gameId,
  rallyId: `${gameId}-${name}`,
  entry: { pointTo },
});
const matchOn = async (values) => (await openMatch(launch(values), 'match')).match;
const gamesOn = async (values) => (await openMatch(launch(values), 'match')).games;
const lose =
  (...keys) =>
  (values) =>
    keys.forEach((key) => values.delete(key));
const breakRally = (gameId, name) => (values) =>
  values.set(`rallies:${gameId}`, values.get(`rallies:${gameId}`).replace(`["=${gameId}-${name}"`, '#'));

async function backedUp(...games) {
  const { values, repository } = await deviceWith(clubOf(scripted(matchOf('doubles'), ...games)));
  return { values, repository, file: await backupText(repository) };
}

describe.each(['at once', 'after Repair'])('an older backup, restored %s,', (when) => {
  async function mend(values, damage, file) {
    damage(values);
    if (when === 'after Repair') await repairStorage(launch(values));
    await restoreFile(launch(values), file);
  }

  const edit = (phone) => editRally(phone, rally('r2'));
  const insertion = (phone) => addRally(phone, { ...rally('new'), beforeId: 'match-g1-r2' });
  const deletion = (phone) => deleteRally(phone, rally('r2'));
  const undo = (phone) => undoRally(phone, rally('r21'));

  test.each([
    ...[edit, insertion, deletion, undo].flatMap((correct) => [
      [correct.name, 'the row', correct, lose('matches')],
      [correct.name, 'the game list', correct, lose('games:match')],
      [correct.name, 'another game', correct, breakRally('match-g2', 'r2')],
    ]),
    ...[edit, insertion].map((correct) => [correct.name, 'that game', correct, breakRally('match-g1', 'r9')]),
  ])('keeps a later %s when it mends %s', async (_, __, correct, damage) => {
    const { values, repository, file } = await backedUp('A*21', 'B*3');
    await correct(repository);
    const before = await gamesOn(values);
    await mend(values, damage, file);
    expect(await gamesOn(values)).toEqual(before);
  });

  test('keeps what was played after an Undo, though the first rally took every time with it', async () => {
    const { values, repository, file } = await backedUp('A*3');
    await undoRally(repository, rally('r3'));
    await addRally(repository, rally('new'));
    await mend(values, breakRally('match-g1', 'r1'), file);
    expect((await gamesOn(values))[0].game).toMatchObject({ scoreA: 2, scoreB: 1 });
  });

  test('does not stop a match that was resumed and played on', async () => {
    const { values, repository } = await backedUp('A*21', 'A*20');
    await abandonMatch(repository, 'match');
    const file = await backupText(repository);
    await resumeMatch(repository, 'match');
    await addRally(repository, rally('new', 'A', 'match-g2'));
    await mend(values, lose('matches'), file);
    expect(await matchOn(values)).toMatchObject({ status: 'completed', winnerSide: 'A' });
  });

  test('leaves the match marked if the damaged game is not in it', async () => {
    const { values } = await backedUp('A*21', 'B*3');
    await mend(values, breakRally('match-g2', 'r2'), (await backedUp('A*21')).file);
    expect((await matchOn(values)).isGuessed).toBe(true);
  });

  test('leaves the match marked if the lost rally is not in it', async () => {
    const { values, repository, file } = await backedUp('A*3');
    for (const name of ['lost', 'last']) await addRally(repository, rally(name));
    await mend(values, breakRally('match-g1', 'lost'), file);
    expect((await matchOn(values)).isGuessed).toBe(true);
    expect((await planOf(launch(values), file)).matches[0].action).toBe('leave');
  });
});

test('a restore that fails or is cut off keeps the rallies that were left without their games', async () => {
  const { values, repository, file } = await backedUp('A*3');
  await addRally(repository, rally('since'));
  lose('matches', 'games:match')(values);
  for (const kind of ['fail', 'dead'])
    for (let at = 0; at < 6; at++) {
      const tried = new Map(values);
      await Promise.allSettled([restoreFile(createRepository(faultyStore(tried, { at, kind }).store), file)]);
      await restoreFile(launch(tried), file);
      expect((await gamesOn(tried))[0].rallies).toHaveLength(4);
    }
});

test('an older backup keeps what was played since, where only the rallies are left', async () => {
  const { values, repository } = await backedUp('A*3');
  await abandonMatch(repository, 'match');
  const file = await backupText(repository);
  await resumeMatch(repository, 'match');
  await addRally(repository, rally('since'));
  const before = await gamesOn(values);
  lose('matches', 'games:match')(values);
  await restoreFile(launch(values), file);
  expect([await gamesOn(values), (await matchOn(values)).status]).toEqual([before, 'in_progress']);
});

test('an ending and a note given to a marked match reach another phone, and outlast the mending', async () => {
  const { values, file } = await backedUp('A*3');
  values.delete('matches');
  const phone = launch(values);
  await repairStorage(phone);
  const other = await restoredFrom(await backupText(phone));
  await endMatch(phone, RETIRED);
  await saveNote(phone, { id: 'match', note: 'Ankle' });
  const ended = await backupText(phone);
  expect((await planOf(await restoredFrom(file), ended)).matches[0].action).toBe('ask');
  await restoreFile(other, ended);
  await restoreFile(other, file);
  expect((await openMatch(other, 'match')).match).toMatchObject({
    sideA: ['A1', 'A2'],
    ending: RETIRED.ending,
    note: 'Ankle',
    isGuessed: false,
  });
});

test.each([0, 1])('two copies with different damage mend each other (%i)', async (own) => {
  const { values } = await backedUp('A*3');
  const copies = [new Map(values), new Map(values)];
  lose('matches')(copies[0]);
  breakRally('match-g1', 'r2')(copies[1]);
  await restoreFile(launch(copies[own]), await backupText(launch(copies[1 - own])));
  expect(await gamesOn(copies[own])).toEqual(await gamesOn(values));
});

test('a lost name comes back without doubling a player who was added again, and a typed team stays', async () => {
  const { values, file } = await backedUp('A');
  values.delete('players');
  const phone = launch(values);
  await repairStorage(phone);
  await addPlayers(phone, [player('again', 'Player A1')]);
  await changePlayer(phone, { id: 'B1', team: 'North' });
  await restoreFile(phone, file);
  expect((await listPlayers(phone)).map(({ name, team }) => name + team).sort()).toEqual([
    'Player A1',
    'Player A2',
    'Player B1North',
    'Player B2',
  ]);
  expect((await matchOn(values)).sideA).toEqual(['again', 'A2']);
});
