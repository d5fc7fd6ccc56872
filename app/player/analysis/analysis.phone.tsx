import * as cells from '@/services/analysis/cells';
import { find, findText, press, start } from '@/testing/phone/app';
import { seeded } from '@/testing/random';
import { matchOf, playOut } from '@/testing/samples';

test('each match is counted once, and a new rally recounts only its own', async () => {
  const played = (id, change) => playOut(seeded(1), matchOf('singles', { id, ...change }), 6);
  await start(played('live'), played('own'), played('theirs', { sideA: ['A2'], firstServerId: 'A2' }));
  const visits = jest.spyOn(cells, 'visitCells');
  const visitsTo = (id) => visits.mock.calls.filter(([{ match }]) => match.id === id).length;
  await press('tab-players', 'player-A1');
  await findText('The others: 2 players, 18 rallies');
  expect(['live', 'own', 'theirs'].map(visitsTo)).toEqual([12, 12, 12]);

  visits.mockClear();
  await press('back', 'tab-matches', 'match-live', 'point-A', 'back', 'tab-players', 'player-A1');
  await findText('The others: 2 players, 19 rallies');
  expect(await find('basis')).toHaveTextContent('2 matches · 13 rallies');
  expect(['live', 'own', 'theirs'].map(visitsTo)).toEqual([14, 0, 0]);
  visits.mockRestore();
});
