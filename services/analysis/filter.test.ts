import { matchOf } from '@/testing/samples';
import { filterFor, halvesOf } from './compare';
import { NO_FILTER, passesFilter, presetPeriod } from './filter';

test.each([
  [{ from: '2026-04-01', to: '2026-04-01' }, true],
  [{ from: '2026-04-02' }, false],
  [{ to: '2026-03-31' }, false],
  [{ format: 'singles' }, false],
  [{ opponentId: 'B2' }, true],
  [{ opponentId: 'A2' }, false],
  [{ partnerId: 'A2' }, true],
  [{ partnerId: 'A1' }, false],
  [{ partnerId: 'B2' }, false],
  [{ matchId: 'another' }, false],
])('the filter %j keeps a doubles match: %s', (filter, isKept) => {
  expect(passesFilter(matchOf('doubles'), 'A1', { ...NO_FILTER, ...filter })).toBe(isKept);
});

test('a period includes both ends', () => {
  expect(presetPeriod('month', '2026-03-01')).toEqual({ from: '2026-01-31', to: '2026-03-01' });
});

test.each([
  ['1223', '0 321'],
  ['1112', '210 3'],
  ['11111', '10 432'],
  ['1', ' 0'],
])('matches on the days %s are halved as %j', (days, expected) => {
  const matches = [...days].map((day, id) => ({ id, date: `2026-04-0${day}`, createdAt: `T${id}` }));
  expect(
    halvesOf(matches)
      .map((half) => half.map(({ id }) => id).join(''))
      .join(' '),
  ).toBe(expected);
});

test.each([
  ['B1', { opponentId: 'B1' }, { opponentId: 'A1' }],
  ['A2', { partnerId: 'A2', opponentId: 'B1' }, { partnerId: 'A1', opponentId: 'B1' }],
  ['B2', { matchId: 'match', opponentId: 'B1' }, { matchId: 'match' }],
  ['C', { matchId: 'match', format: 'singles' }, { format: 'singles' }],
  ['C', { opponentId: 'B1', partnerId: 'A2', to: '2030-01-01' }, { opponentId: 'B1', to: '2030-01-01' }],
])("compared with %s, A1's filter %j becomes %j", (otherId, filter, expected) => {
  const matches = [matchOf('doubles'), matchOf('singles', { id: 'other', sideA: ['C'] })];
  expect(filterFor(otherId, 'A1', { ...NO_FILTER, ...filter }, matches)).toEqual({
    ...NO_FILTER,
    ...expected,
  });
});
