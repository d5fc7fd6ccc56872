import { player, storedValues } from '@/testing/samples';
import { addPlayers, changePlayer, listPlayers } from './players';
import { memoryStore } from './storage/memory-store';
import { createRepository } from './storage/repository';

const draft = (name, team = '') => ({ id: name, name, team, hand: null });
const withAnn = async () =>
  createRepository(
    memoryStore(await storedValues({ players: [player('ann', 'Ann', 'North')], matches: [] })),
  );
const listed = async (repository) =>
  (await listPlayers(repository)).map(({ name, team, hand }) => [name, team, hand]);

test('several players are added trimmed', async () => {
  const repository = await withAnn();
  await addPlayers(repository, [draft(' Bea ', '　East'), { ...draft('Ann'), hand: 'left' }]);
  expect(await listed(repository)).toEqual([
    ['Ann', 'North', null],
    ['Bea', 'East', null],
    ['Ann', '', 'left'],
  ]);
});

test.each([
  [draft('ANN', 'north'), 'playerExists'],
  [draft('ＢＥＡ'), 'playerExists'],
  [draft(' '), 'nameMissing'],
])('one refused player, %j, adds nobody', async (refused, code) => {
  const repository = await withAnn();
  await expect(addPlayers(repository, [draft('Bea'), refused])).rejects.toMatchObject({ code });
  expect(await listed(repository)).toEqual([['Ann', 'North', null]]);
});

test('a change leaves the other fields as they are stored', async () => {
  const repository = await withAnn();
  await changePlayer(repository, { id: 'ann', name: 'Anna ', hand: 'left' });
  await changePlayer(repository, { id: 'ann', team: 'South' });
  expect(await listed(repository)).toEqual([['Anna', 'South', 'left']]);
});

test('a change does not bring back a player who is gone', async () => {
  await expect(changePlayer(await withAnn(), { id: 'bea', name: 'Bea' })).rejects.toMatchObject({
    code: 'gone',
  });
});
