import * as fc from 'fast-check';
import { deviceWith, launch } from '@/testing/device';
import { faultyStore } from '@/testing/faulty-store';
import { seeded } from '@/testing/random';
import {
  clubOf,
  matchOf,
  OPENING,
  playOut,
  replayed,
  scripted,
  shotAt,
  storedValues,
} from '@/testing/samples';
import { editMatch, listMatches, openMatch, resumeMatch, saveNote, startMatch } from './matches';
import { editBetween, editedRecord } from './rules/match-edit';
import { GAME_LENGTHS } from './rules/model';
import { CAP_CHOICES } from './rules/play';
import { stepsOf } from './rules/steps';
import { correctScore } from './score-correction';
import { createRepository } from './storage/repository';

const reopened = (values) => openMatch(launch(values), 'match');
const scoresOf = (record) => record.games.map(({ game: { scoreA, scoreB } }) => ({ scoreA, scoreB }));

function randomSystem(random) {
  const pointsPerGame = random.pick(GAME_LENGTHS);
  return { pointsPerGame, cap: random.pick(CAP_CHOICES[pointsPerGame]), bestOf: random.pick([1, 3]) };
}

const forSeeds = (check) =>
  fc.assert(
    fc.asyncProperty(fc.nat(), (seed) => check(seeded(seed))),
    { seed: 1, numRuns: 40 },
  );

describe('Result only', () => {
  const setupOf = ({ id, title, date, format, sideA, sideB, pointsPerGame, cap, bestOf }, scores) => ({
    id,
    title,
    date,
    format,
    sideA,
    sideB,
    pointsPerGame,
    cap,
    bestOf,
    ...OPENING,
    firstGameId: 'first',
    result: { scores, newId: seeded(1).uuid },
  });

  test('any result that can occur is stored once, as one Set score a game', () =>
    forSeeds(async (random) => {
      const played = replayed(
        playOut(random, matchOf(random.pick(['singles', 'doubles']), randomSystem(random))),
      );
      const { repository, values } = await deviceWith(clubOf());
      const setup = setupOf(played.match, scoresOf(played));
      await Promise.all([startMatch(repository, setup), startMatch(repository, setup)]);
      const typed = await reopened(values);
      expect(scoresOf(typed)).toEqual(scoresOf(played));
      expect(await listMatches(launch(values))).toMatchObject([
        { status: 'completed', winnerSide: played.match.winnerSide },
      ]);
      for (const { rallies, countedRallies } of typed.games) {
        expect(stepsOf(rallies)).toHaveLength(1);
        expect(countedRallies).toBe(rallies.length);
      }
    }));

  test.each([
    '21-15',
    '21-15 15-21',
    '21-15 21-15 21-15',
    '21-20 21-15',
    '25-15 21-15',
    '31-29 21-15',
    '21-x 21-15',
  ])('%s is refused, and nothing is stored', async (line) => {
    const result = line
      .split(' ')
      .map((game) => game.split('-').map(Number))
      .map(([scoreA, scoreB]) => ({ scoreA, scoreB }));
    const { repository } = await deviceWith(clubOf());
    await expect(startMatch(repository, setupOf(matchOf(), result))).rejects.toMatchObject({
      code: 'badScore',
    });
    expect(await listMatches(repository)).toEqual([]);
  });
});

describe('the match editor', () => {
  test('saves, in one write, just what it announced, and the reverse edit brings everything back', () =>
    forSeeds(async (random) => {
      const facts = playOut(random, matchOf('doubles', randomSystem(random)));
      const values = await storedValues(clubOf(facts));
      const before = await reopened(values);
      const ids = ['A1', 'A2', 'B1', 'B2'];
      const take = () => ids.splice(random.below(ids.length), 1)[0];
      const form = {
        ...before.match,
        ...randomSystem(random),
        sideA: [take(), take()],
        sideB: [take(), take()],
      };
      const edit = editBetween(before.match, form);
      const { store, written } = faultyStore(values);
      const repository = createRepository(store);
      await editMatch(repository, { id: 'match', ...edit });
      expect(written).toEqual(['matches']);
      expect((await openMatch(repository, 'match')).games).toEqual(editedRecord(before, edit).games);
      await editMatch(repository, { id: 'match', ...editBetween(form, before.match) });
      expect((await openMatch(repository, 'match')).games).toEqual(before.games);
    }));

  test('rallies and serves stay with the place when two players swap', async () => {
    const { repository, values } = await deviceWith(
      clubOf(scripted(matchOf('doubles'), [shotAt('A1', 0.5, 0.8), '=5-3/A2/B2'])),
    );
    await editMatch(repository, { id: 'match', sideA: ['A2', 'A1'] });
    const [{ game, rallies, states }] = (await reopened(values)).games;
    expect([game.firstServerId, rallies[0].hitterId, states.at(-1).serverId]).toEqual(['A2', 'A2', 'A1']);
  });

  test('a form left open puts back nothing that was changed elsewhere', async () => {
    const opened = matchOf();
    const { repository, values } = await deviceWith(clubOf(scripted(opened, 'AB')));
    const save = (change) =>
      editMatch(repository, { id: 'match', ...editBetween(opened, { ...opened, ...change }) });
    await save({ title: ' Final ', sideA: ['A2'], bestOf: 1 });
    await saveNote(repository, { id: 'match', note: 'Windy' });
    await save({ date: '2026-04-02', sideB: ['B2'], pointsPerGame: 15, cap: 21 });
    expect((await reopened(values)).match).toMatchObject({
      title: 'Final',
      date: '2026-04-02',
      sideA: ['A2'],
      sideB: ['B2'],
      pointsPerGame: 15,
      cap: 21,
      bestOf: 1,
      note: 'Windy',
    });
    await expect(save({ sideB: ['A2'] })).rejects.toMatchObject({ code: 'playerTwice' });
  });

  test.each([
    [{ pointsPerGame: 11 }, 'badCap'],
    [{ date: '0027-04-01' }, 'badYear'],
    [{ sideA: ['nobody'] }, 'unknownPlayer'],
  ])('refuses %j', async (edit, code) => {
    const { repository } = await deviceWith(clubOf(scripted(matchOf(), 'A')));
    await expect(editMatch(repository, { id: 'match', ...edit })).rejects.toMatchObject({ code });
  });

  test('saving a repaired match confirms it', async () => {
    const { repository, values } = await deviceWith(
      clubOf(scripted(matchOf('singles', { isGuessed: true }), 'A')),
    );
    await saveNote(repository, { id: 'match', note: 'Ask the desk' });
    expect((await reopened(values)).match.isGuessed).toBe(true);
    await editMatch(repository, { id: 'match' });
    expect((await reopened(values)).match.isGuessed).toBe(false);
  });

  test('a player can be taken out of a match whose games are damaged', async () => {
    const values = await storedValues(clubOf(scripted(matchOf(), 'A')));
    values.set('games:match', '{');
    await editMatch(launch(values), { id: 'match', sideA: ['A2'] });
    expect(await listMatches(launch(values))).toMatchObject([{ sideA: ['A2'], firstServerId: 'A2' }]);
    expect(values.get('games:match')).toBe('{');
  });
});

test('a note has up to 500 characters', async () => {
  const { repository, values } = await deviceWith(clubOf(scripted(matchOf(), 'A')));
  const note = '𠮷'.repeat(500);
  await saveNote(repository, { id: 'match', note: `${note}\n` });
  await expect(saveNote(repository, { id: 'match', note: `${note}.` })).rejects.toMatchObject({
    code: 'noteTooLong',
  });
  expect((await reopened(values)).match.note).toBe(note);
});

test('Resume takes an ending back', async () => {
  const retired = matchOf('singles', { ending: { kind: 'retired', side: 'A' } });
  const { repository, values } = await deviceWith(clubOf(scripted(retired, 'AAB')));
  await resumeMatch(repository, 'match');
  expect((await reopened(values)).match).toMatchObject({
    status: 'in_progress',
    winnerSide: null,
    ending: null,
  });
});

test('a mistyped Set score is corrected in place, and keeps its service and the rallies around it', async () => {
  const { repository, values } = await deviceWith(clubOf(scripted(matchOf('doubles'), 'AB =11-7/B2/A1 B')));
  const request = { matchId: 'match', gameId: 'match-g1', rallyId: 'match-g1-r18', newId: seeded(1).uuid };
  const correct = (scoreA, scoreB) => correctScore(repository, { ...request, score: { scoreA, scoreB } });
  await expect(correct(0, 7)).rejects.toMatchObject({ code: 'badScore' });
  await correct(12, 9);
  const steps = stepsOf((await reopened(values)).games[0].rallies).map(({ last }) => last);
  expect(steps.map((last) => `${last.scoreAAfter}-${last.scoreBAfter}`)).toEqual([
    '1-0',
    '1-1',
    '12-9',
    '12-10',
  ]);
  expect(steps[2]).toMatchObject({ id: request.rallyId, serverIdAfter: 'B2' });
  expect((await correct(5, 1)).games[0].game).toMatchObject({ scoreA: 5, scoreB: 2 });
});
