import * as fc from 'fast-check';
import { entryOfInput, inputOf } from '@/components/match/scoring/draft';
import { deviceWith, launch } from '@/testing/device';
import { faultyStore } from '@/testing/faulty-store';
import { seeded } from '@/testing/random';
import {
  clubOf,
  matchOf,
  OPENING,
  playOut,
  randomEntry,
  scripted,
  shotAt,
  storedValues,
  unstamped,
} from '@/testing/samples';
import { startNextGame } from './games';
import { abandonMatch, editMatch, listMatches, openMatch, resumeMatch } from './matches';
import { deletePlayer } from './players';
import { addRally, deleteRally, editRally, undoRally } from './rallies';
import { judge } from './rules/judge';
import { acceptsRallies, stateBefore } from './rules/progress';
import { replayMatch } from './rules/replay';
import { undoableStep } from './rules/steps';
import { createRepository } from './storage/repository';

const ref = { matchId: 'match', gameId: 'match-g1' };
const point = (rallyId, pointTo = 'A') => ({ ...ref, rallyId, entry: { pointTo } });
const deviceAt = (...games) => deviceWith(clubOf(scripted(matchOf(), ...games)));

test('a rally is one write, and rewrites the match list only when the status changes', async () => {
  const { store, written } = faultyStore(
    await storedValues(clubOf(scripted(matchOf('singles', { bestOf: 1 }), 'A*19'))),
  );
  const repository = createRepository(store);
  await addRally(repository, point('20'));
  await addRally(repository, point('21'));
  expect(written).toEqual(['rallies:match-g1', 'rallies:match-g1', 'matches']);
});

test('the same rally, undo or next game asked for twice at once happens once', async () => {
  const { repository } = await deviceAt('A*20');
  const twice = async (act) => (await Promise.all([act(), act()]))[1];
  expect((await twice(() => addRally(repository, point('x', 'B')))).games[0].rallies).toHaveLength(21);
  expect((await twice(() => undoRally(repository, point('x')))).games[0].rallies).toHaveLength(20);
  await addRally(repository, point('y'));
  expect(
    (await twice(() => startNextGame(repository, { ...ref, gameId: 'g2', ...OPENING }))).games,
  ).toHaveLength(2);
});

test.each([
  [
    'a rally in a finished game',
    'A*21',
    (repository) => addRally(repository, point('x')),
    'changedElsewhere',
  ],
  [
    'an undo of a rally that is no longer last',
    'A B',
    (repository) => undoRally(repository, point('match-g1-r1')),
    'changedElsewhere',
  ],
  [
    'a next game too early',
    'A',
    (repository) => startNextGame(repository, { ...ref, gameId: 'g2', ...OPENING }),
    'changedElsewhere',
  ],
  [
    'a serve by the receiver',
    'A',
    (repository) => addRally(repository, { ...point('x'), entry: shotAt('B1', 0.2, 0.2, 'serve') }),
    'notServer',
  ],
  ['deleting a player who is in a match', 'A', (repository) => deletePlayer(repository, 'B1'), 'playerInUse'],
])('%s is refused, and nothing changes', async (_, script, act, code) => {
  const { repository, values } = await deviceAt(script);
  const before = new Map(values);
  await expect(act(repository)).rejects.toMatchObject({ code });
  expect(values).toEqual(before);
});

test('an abandoned match takes no rally until it is resumed', async () => {
  const { repository } = await deviceAt('A');
  await abandonMatch(repository, 'match');
  await expect(addRally(repository, point('x'))).rejects.toMatchObject({ code: 'changedElsewhere' });
  await resumeMatch(repository, 'match');
  expect((await addRally(repository, point('x'))).games[0].game.scoreA).toBe(2);
});

test("a replacement takes over the player's serves and shots", async () => {
  const { repository } = await deviceAt([shotAt('A1', 0.5, 0.8)]);
  await editMatch(repository, {
    id: 'match',
    title: ' Final ',
    date: '2026-05-01',
    sideA: ['A2'],
    sideB: ['B1'],
  });
  expect(await openMatch(repository, 'match')).toMatchObject({
    match: { title: 'Final', firstServerId: 'A2' },
    games: [{ game: { firstServerId: 'A2' }, rallies: [{ hitterId: 'A2' }] }],
  });
});

test('a listed status that failed to be written is repaired when the match is opened', async () => {
  const values = await storedValues(clubOf(scripted(matchOf('singles', { bestOf: 1 }), 'A*20')));
  await addRally(createRepository(faultyStore(values, { at: 1, kind: 'dead' }).store), point('x'));
  const repository = launch(values);
  expect((await listMatches(repository))[0].status).toBe('in_progress');
  expect((await openMatch(repository, 'match')).match.status).toBe('completed');
  expect((await listMatches(repository))[0].status).toBe('completed');
});

describe('for any match', () => {
  const anyMatch = fc.tuple(fc.nat(), fc.constantFrom('singles', 'doubles'), fc.integer({ min: 1, max: 90 }));
  const always = (check) =>
    fc.assert(
      fc.asyncProperty(anyMatch, async ([seed, format, length]) => {
        const random = seeded(seed);
        const facts = playOut(random, matchOf(format, { pointsPerGame: 11, cap: 15 }), length);
        await check({ random, facts, ...(await deviceWith(clubOf(facts))) });
      }),
      { seed: 7, numRuns: 60 },
    );

  test('after any adds, undos, edits, inserts and deletes, what is stored equals a fresh replay', () =>
    always(async ({ random, facts: { match, games }, repository, values }) => {
      for (let step = 0; step < 25; step++) {
        const record = replayMatch(match, games);
        const played = random.pick(record.games);
        const { rallies } = games[played.game.index - 1];
        const kind = rallies.length ? random.pick(['add', 'undo', 'edit', 'insert', 'delete']) : 'add';
        const at = { add: rallies.length, undo: rallies.length - 1 }[kind] ?? random.below(rallies.length);
        const entry = randomEntry(random, match, stateBefore(played, at));
        const { call } = judge(match, stateBefore(played, at), entry);
        const fresh = { matchId: match.id, gameId: played.game.id, rallyId: random.uuid(), entry };
        const existing = { ...fresh, rallyId: rallies[at]?.id };
        if (kind === 'insert' || (kind === 'add' && acceptsRallies(record, played))) {
          await addRally(repository, { ...fresh, beforeId: existing.rallyId });
          rallies.splice(at, 0, { ...call, id: fresh.rallyId, createdAt: expect.any(Number) });
        } else if (kind === 'edit') {
          await editRally(repository, existing);
          rallies[at] = { ...rallies[at], ...call };
        } else if (kind === 'delete' || (kind === 'undo' && undoableStep(played))) {
          await (kind === 'undo' ? undoRally : deleteRally)(repository, existing);
          rallies.splice(at, 1);
        }
        const expected = replayMatch(match, games);
        const [listed] = await listMatches(launch(values));
        expect(unstamped({ match: listed }).match).toEqual(expected.match);
        expect(unstamped(await openMatch(launch(values), match.id))).toEqual(expected);
      }
    }));

  test('an edit and its reverse restore it exactly', () =>
    always(async ({ random, facts: { match }, repository, values }) => {
      const record = await openMatch(repository, match.id);
      for (let step = 0; step < 10; step++) {
        const played = random.pick(record.games);
        const rally = random.pick(played.rallies);
        const target = { matchId: match.id, gameId: rally.gameId, rallyId: rally.id };
        await editRally(repository, {
          ...target,
          entry: randomEntry(random, match, stateBefore(played, rally.seq - 1)),
        });
        await editRally(repository, { ...target, entry: entryOfInput(match, inputOf(rally)) });
        expect(unstamped(await openMatch(launch(values), match.id))).toEqual(record);
      }
    }));
});
