import * as fc from 'fast-check';
import {
  backupText,
  contentsOf,
  deviceWith,
  launch,
  planOf,
  restoredFrom,
  restoreFile,
} from '@/testing/device';
import { seeded } from '@/testing/random';
import { clubOf, matchOf, OPENING, randomEntry, unstamped } from '@/testing/samples';
import { endMatch } from '../endings';
import { correctOpening, startNextGame } from '../games';
import { abandonMatch, editMatch, openMatch, resumeMatch, saveNote, startMatch } from '../matches';
import { addRally, deleteRally, editRally } from '../rallies';
import { ENDING_KINDS, SIDES } from '../rules/model';
import { Refusal } from '../rules/refusal';
import { asService } from '../rules/service';
import { correctScore } from '../score-correction';
import { correctService, setScore } from '../set-score';
import { lastMove, redoMove, undoMove } from '../undo';

jest.mock('../device/ids', () => ({ newId: () => crypto.randomUUID() }));

beforeAll(() =>
  jest.useFakeTimers({ now: Date.parse('2026-05-01T00:00:00Z'), doNotFake: ['nextTick', 'queueMicrotask'] }),
);
afterAll(() => jest.useRealTimers());

/** Tries one of all the things that a user can do to a match. */
async function act(random, phone) {
  jest.advanceTimersByTime(1000);
  const record = await openMatch(phone, 'match');
  const { match } = record;
  const played = random.pick([random.pick(record.games), record.games.at(-1)]);
  const [sideA, sideB] = random.pick([
    [match.sideA, match.sideB],
    [[...match.sideB].reverse(), match.sideA],
  ]);
  const opening = { firstServerId: random.pick(sideA), firstReceiverId: random.pick(sideB) };
  const reached = (score) => random.pick([11, score + random.below(3)]);
  const fresh = {
    matchId: 'match',
    gameId: played.game.id,
    rallyId: random.uuid(),
    entry: randomEntry(random, match, played.states.at(-1)),
    score: { scoreA: reached(played.game.scoreA), scoreB: reached(played.game.scoreB) },
    service: asService(opening),
    newId: random.uuid,
    ...opening,
  };
  const stored = { ...fresh, rallyId: random.pick(played.rallies)?.id };
  const move = lastMove(record, played);
  await random
    .pick([
      () => addRally(phone, fresh),
      () => addRally(phone, { ...fresh, beforeId: stored.rallyId }),
      () => editRally(phone, stored),
      () => deleteRally(phone, stored),
      () => setScore(phone, fresh),
      () => correctScore(phone, stored),
      () => correctService(phone, stored),
      () => correctOpening(phone, fresh),
      () => startNextGame(phone, { ...fresh, gameId: random.uuid() }),
      async () => move && undoMove(phone, move),
      async () => move && undoMove(phone, move).then(() => redoMove(phone, move)),
      () =>
        endMatch(phone, {
          matchId: 'match',
          ending: { kind: random.pick(ENDING_KINDS), side: random.pick(SIDES) },
        }),
      async () => match.status === 'in_progress' && abandonMatch(phone, 'match'),
      () => resumeMatch(phone, 'match'),
      () => saveNote(phone, { id: 'match', note: random.pick(['', '風\n"強い"']) }),
      () => editMatch(phone, { id: 'match', sideA, sideB }),
      () =>
        editMatch(phone, {
          id: 'match',
          bestOf: random.pick([1, 3]),
          pointsPerGame: random.pick([11, 11, 15]),
        }),
    ])()
    .catch((error) => expect(error).toBeInstanceOf(Refusal));
}

test('after any corrections a backup restores to the same match, and no older one changes it unasked', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(), async (seed) => {
      const random = seeded(seed);
      const { values, repository: phone } = await deviceWith(clubOf());
      const scores = [
        { scoreA: 11, scoreB: 9 },
        { scoreA: 14, scoreB: 15 },
        { scoreA: 0, scoreB: 11 },
      ];
      await startMatch(phone, {
        ...matchOf(random.pick(['singles', 'doubles']), { pointsPerGame: 11, cap: 15 }),
        ...OPENING,
        firstGameId: 'first',
        result: random.below(3) ? undefined : { scores, newId: random.uuid },
      });
      const files = [await backupText(phone)];
      const other = await restoredFrom(files[0]);
      for (let step = 0; step < 25; step++) {
        await act(random, phone);
        const contents = await contentsOf(launch(values));
        const file = await backupText(phone);
        expect(await contentsOf(await restoredFrom(file))).toEqual(contents);
        expect(['leave', 'ask']).toContain((await planOf(phone, random.pick(files))).matches[0].action);
        files.push(file);
        if (random.below(2)) continue;
        await restoreFile(other, file, { fromFile: ['match'] });
        expect(unstamped(await openMatch(other, 'match'))).toEqual(unstamped(contents.records[0]));
      }
    }),
    { seed: 10, numRuns: 12, endOnFailure: true },
  ));
