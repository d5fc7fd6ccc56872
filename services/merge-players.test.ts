import { contentsOf, deviceWith, launch } from '@/testing/device';
import { matchOf, player, scripted, shotAt } from '@/testing/samples';
import { listMatches } from './matches';
import { mergePlayers, previewMerge } from './merge-players';

const club = {
  players: [
    { ...player('A1', 'Ann', 'North'), hand: 'left', formerIds: ['older'] },
    player('B1', 'Bea'),
    player('ann', 'Ann'),
  ],
  matches: [scripted(matchOf('singles', { title: 'Final' }), [shotAt('A1', 0.5, 0.8)])],
};

test('a merge moves the matches and their shots, fills in what is missing, and remembers every id', async () => {
  const { repository, values } = await deviceWith(club);
  const request = { keptId: 'ann', mergedId: 'A1' };
  expect(previewMerge(await listMatches(repository), request)).toEqual({ movedMatches: 1 });
  await mergePlayers(repository, request);
  for (const opened of [repository, launch(values)]) {
    const { players, records } = await contentsOf(opened);
    expect(players).toMatchObject([
      { id: 'B1' },
      { id: 'ann', team: 'North', hand: 'left', formerIds: ['A1', 'older'] },
    ]);
    expect(records[0].match).toMatchObject({ sideA: ['ann'], firstServerId: 'ann' });
    expect(records[0].games[0].rallies[0].hitterId).toBe('ann');
  }
});

test('two who played in one match are not merged, and the match is named', async () => {
  const { repository, values } = await deviceWith(club);
  const before = new Map(values);
  await expect(mergePlayers(repository, { keptId: 'A1', mergedId: 'B1' })).rejects.toMatchObject({
    code: 'playedTogether',
    detail: { value: '2026-04-01 Final' },
  });
  expect(values).toEqual(before);
});
