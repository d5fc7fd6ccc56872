import * as fc from 'fast-check';
import { deviceWith, launch } from '@/testing/device';
import { seeded } from '@/testing/random';
import { hasReference, referenceJson } from '@/testing/reference';
import { clubOf, matchOf, playOut, scripted, unstamped } from '@/testing/samples';
import { endMatch } from './endings';
import { correctOpening } from './games';
import { openMatch } from './matches';
import { addRally, deleteRally } from './rallies';
import { likelyService } from './rules/fill';
import { gameToScore, presentState } from './rules/progress';
import { scoreProblem } from './rules/scores';
import { stepsOf } from './rules/steps';
import { correctService, setScore } from './set-score';
import { lastMove, redoMove, undoMove } from './undo';

jest.mock('./device/ids', () => ({ newId: () => crypto.randomUUID() }));

const ref = { matchId: 'match', gameId: 'match-g1' };
const doublesAt = (...games) => deviceWith(clubOf(scripted(matchOf('doubles'), ...games)));
const setting = (scoreA, scoreB, serverId = 'A2', receiverId = 'B1') => ({
  ...ref,
  rallyId: 'set',
  score: { scoreA, scoreB },
  service: { serverId, receiverId },
});
const ending = (kind, side = 'A') => ({ matchId: 'match', ending: { kind, side } });

test('any number of undos, then as many redos, changes nothing', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(), fc.constantFrom('singles', 'doubles'), async (seed, format) => {
      const random = seeded(seed);
      const match = matchOf(format, { pointsPerGame: 11, cap: 15 });
      const { repository, values } = await deviceWith(clubOf(playOut(random, match, 1 + random.below(60))));
      let record = await openMatch(repository, 'match');
      const { game } = gameToScore(record);
      const from = presentState(gameToScore(record));
      const score = { scoreA: from.scoreA + random.below(4), scoreB: from.scoreB + random.below(4) };
      if (!from.winner && !scoreProblem(match, from, score)) {
        const service = likelyService(match, from, score);
        record = await setScore(repository, { ...ref, gameId: game.id, rallyId: 'set', score, service });
      }
      if (record.match.status === 'in_progress' && random.below(2))
        await endMatch(repository, ending('retired'));

      const before = (record = await openMatch(launch(values), 'match'));
      const moves = [];
      for (let left = 1 + random.below(6); left > 0; left--) {
        const move = lastMove(record, record.games[game.index - 1]);
        if (!move) break;
        moves.unshift(move);
        record = await undoMove(repository, move);
      }
      expect(unstamped(record)).not.toEqual(unstamped(before));
      for (const move of moves) await redoMove(repository, move);
      expect(unstamped(await openMatch(launch(values), 'match'))).toEqual(unstamped(before));
    }),
    { seed: 12, numRuns: 80 },
  ));

test('Undo takes the ending first, then a whole Set score, and never a rally of another game', async () => {
  const { repository } = await doublesAt('A*21', 'B =5-3');
  let record = await endMatch(repository, ending('retired'));
  const seen = [];
  for (let move; (move = lastMove(record, record.games[1]));) {
    record = await undoMove(repository, move);
    seen.push(`${record.match.status} ${record.games.map(({ rallies }) => rallies.length)}`);
  }
  expect(seen).toEqual(['in_progress 21,8', 'in_progress 21,1', 'in_progress 21,0']);
});

test('a Set score asked for twice is made once, is never split by an insert, and is deleted whole', async () => {
  const { repository } = await doublesAt('B');
  const sizes = (record) => stepsOf(record.games[0].rallies).map(({ rallies }) => rallies.length);
  await setScore(repository, setting(11, 7));
  const record = await setScore(repository, setting(11, 7));
  expect(sizes(record)).toEqual([1, 17]);
  const { id } = record.games[0].rallies[9];
  expect(
    sizes(await addRally(repository, { ...ref, rallyId: 'x', entry: { pointTo: 'A' }, beforeId: id })),
  ).toEqual([1, 1, 17]);
  expect(sizes(await deleteRally(repository, { ...ref, rallyId: id }))).toEqual([1, 1]);
});

test("a Set score's service can be given to the other side, and outlasts a corrected opening", async () => {
  const { repository, values } = await doublesAt('B');
  await setScore(repository, setting(20, 20));
  await correctService(repository, setting(0, 0, 'B2', 'A1'));
  await correctOpening(repository, { ...ref, firstServerId: 'B1', firstReceiverId: 'A2' });
  const [played] = (await openMatch(launch(values), 'match')).games;
  expect(played.states[0]).toMatchObject({ serverId: 'B1', receiverId: 'A2' });
  expect(presentState(played)).toMatchObject({ scoreA: 20, scoreB: 20, serverId: 'B2', receiverId: 'A1' });
});

test.each([
  ['a score that cannot occur', setScore, setting(25, 3), 'badScore'],
  ['a server whose side gained nothing', setScore, setting(0, 5), 'changedElsewhere'],
  ['a server who serves to their partner', setScore, setting(5, 5, 'A1', 'A2'), 'badOpening'],
  [
    'a first server who lost the game before',
    correctOpening,
    { firstServerId: 'B1', firstReceiverId: 'A1' },
    'changedElsewhere',
  ],
  ['a walkover after the first rally', endMatch, ending('walkover'), 'lateWalkover'],
])('%s is refused, and nothing changes', async (_, service, request, code) => {
  const { repository, values } = await doublesAt('A*21', '');
  const before = new Map(values);
  await expect(service(repository, { ...request, ...ref, gameId: 'match-g2' })).rejects.toMatchObject({
    code,
  });
  expect(values).toEqual(before);
});

(hasReference ? test : test.skip)('corrected openings give the rotation of the service traces', async () => {
  for (const { format, games, pointsPerGame, cap, bestOf } of referenceJson('service-traces.json')) {
    const scripts = games.map(({ rallies }) => rallies.map((line) => line.split(' ')[4]).join(''));
    const { repository, values } = await deviceWith(
      clubOf(scripted(matchOf(format, { pointsPerGame, cap, bestOf }), ...scripts)),
    );
    for (const [at, { firstServer, firstReceiver }] of games.entries()) {
      await correctOpening(repository, {
        ...ref,
        gameId: `match-g${at + 1}`,
        firstServerId: firstServer,
        firstReceiverId: firstReceiver,
      });
    }
    const record = await openMatch(launch(values), 'match');
    expect(
      record.games.map(({ states }) =>
        states.slice(0, -1).map((state) => `${state.serverId} ${state.receiverId} ${state.serviceCourt}`),
      ),
    ).toEqual(games.map(({ rallies }) => rallies.map((line) => line.split(' ', 3).join(' '))));
  }
});
