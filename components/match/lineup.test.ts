import { matchOf } from '@/testing/samples';
import { carriedOver, recentPairs, recentPlayers } from './recent';
import { lineupOf, nextEmptySeat, pairFits, withSeat } from './seats';

const doubles = (a, b, change) => matchOf('doubles', { sideA: [...a], sideB: [...b], ...change });

test("a new match takes over the title, format and best-of of the same day's last one only", () => {
  const matches = [
    matchOf('singles', { title: 'Next week', date: '2026-04-08' }),
    matchOf('singles', { isGuessed: true }),
    doubles('pq', 'rs', { title: 'Spring Cup', bestOf: 1 }),
    matchOf('singles', { title: 'Warm-up' }),
  ];
  expect(carriedOver(matches, '2026-04-01')).toEqual({ title: 'Spring Cup', format: 'doubles', bestOf: 1 });
  expect(carriedOver(matches, '2026-04-02')).toEqual({ title: '', format: 'singles', bestOf: 3 });
});

test('recent players and pairs come newest first, each once', () => {
  const matches = [
    matchOf('singles', { sideA: ['t'], sideB: ['p'] }),
    doubles('pq', 'rs'),
    doubles('qp', 'rt'),
  ];
  expect(recentPlayers(matches).join('')).toBe('tpqrs');
  expect(recentPairs(matches).map((pair) => pair.join(''))).toEqual(['pq', 'rs', 'rt']);
});

test.each([
  [{}, 'A1', ['pq', 'rs', 'rt']],
  [{ A1: 'r' }, 'A2', ['rs', 'rt']],
  [{ A1: 'p', A2: 's' }, 'B1', ['rt']],
])('with %j seated, %s is offered the pairs %j', (seats, slot, offered) => {
  expect(['pq', 'rs', 'rt'].filter((pair) => pairFits(seats, slot, [...pair]))).toEqual(offered);
});

test.each([
  ['singles', { A1: 'p' }, 'A1', 'B1'],
  ['singles', { B1: 'p' }, 'B1', 'A1'],
  ['singles', { A1: 'p', B1: 'q' }, 'B1', null],
  ['doubles', { A2: 'p', B1: 'q' }, 'A2', 'B2'],
])('in %s with %j seated, picking for %s moves on to %s', (format, seats, slot, next) => {
  expect(nextEmptySeat(format, seats, slot)).toBe(next);
});

test('a seated player trades places, and leaves a seat that singles hides', () => {
  expect(withSeat({ A1: 'p', B1: 'q' }, 'A1', 'q')).toEqual({ A1: 'q', B1: 'p' });
  expect(lineupOf('doubles', withSeat({ A1: 'p', A2: 'q' }, 'B1', 'q'))).toEqual({
    sideA: ['p'],
    sideB: ['q'],
  });
});
