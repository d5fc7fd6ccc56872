import { matchOf, replayed, sampleClub, scripted, shotAt, SLOT_PLAYERS } from '@/testing/samples';
import { countsOf } from './counts';
import { everyoneOf } from './others';
import { memberLineOf } from './team';

const on = (date) => matchOf('singles', { id: date, date, bestOf: 1 });
const winner = shotAt('A1', 0.5, 0.8);
const nettedClear = { hitterId: 'A1', shotType: 'clear', tap: null, calledOut: false };
const items = [
  scripted(on('2026-01-10'), [...Array(4).fill(winner), ...Array(16).fill(nettedClear), 'B*5']),
  scripted(on('2026-02-10'), '=21-3'),
  ...sampleClub(1, 12, 10).matches,
].map((facts) => countsOf(replayed(facts)));

const lineFor = (from, to) =>
  memberLineOf({ items, everyone: everyoneOf(items) }, SLOT_PLAYERS, 'A1', { from, to });

test('rates are per 100 recorded rallies, and the surest finding is given', () => {
  expect(lineFor(null, null)).toMatchObject({
    matchCount: 2,
    record: { won: 1, lost: 1 },
    recordedRallies: 20,
    winners: 20,
    errors: 80,
    first: { finding: { id: 'errors-shot-clear' } },
  });
});

test('a period with only a typed result has a record, but no rate or finding', () => {
  expect(lineFor('2026-02-10', '2026-02-10')).toMatchObject({
    record: { won: 1, lost: 0 },
    winners: null,
    errors: null,
    first: undefined,
  });
});
