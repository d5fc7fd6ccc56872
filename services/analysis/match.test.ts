import * as fc from 'fast-check';
import { seeded } from '@/testing/random';
import { matchOf, playOut, replayed, scripted } from '@/testing/samples';
import { CELLS } from './cells';
import { figureOf, winRateOf } from './figures';
import { analyseMatch } from './match';

const analysed = (...games) => analyseMatch(replayed(scripted(matchOf(), ...games)), null);
const momentum = ({ longestRun, largestLead, gamePoints }) => [
  longestRun,
  largestLead,
  `${gamePoints.count}/${gamePoints.of}`,
];

test('runs and leads stay within a game, and each game point is won or saved', () => {
  const { sides, games } = analysed('A*20 B*20 A B B B', 'B*3');
  expect(momentum(sides.A)).toEqual([20, 20, '0/21']);
  expect(momentum(sides.B)).toEqual([20, 3, '1/1']);
  expect(games.map(({ intervalAt }) => intervalAt)).toEqual([11, null]);
});

test('a typed result has points, but no run, lead, game point, serve or interval', () => {
  const { sides, games, filledCount } = analysed('=21-5', '=30-29');
  expect(filledCount).toBe(85);
  expect(figureOf(sides.A, CELLS.sources.unrecorded.won).count).toBe(51);
  expect([sides.A, sides.B].map(momentum)).toEqual([
    [0, 0, '0/0'],
    [0, 0, '0/0'],
  ]);
  expect(winRateOf(sides.A, CELLS.situations.serving).of).toBe(0);
  expect(games.map(({ steps, intervalAt }) => [steps.length, intervalAt])).toEqual([
    [1, null],
    [1, null],
  ]);
});

test('a Set score breaks a run, and marks the interval only if it stops there', () => {
  const { sides, games } = analysed('A A =11-4 A A A');
  expect(games[0].runs).toEqual([
    { side: 'A', start: 0, length: 2 },
    { side: 'A', start: 15, length: 3 },
  ]);
  expect(games[0].intervalAt).toBe(15);
  expect(momentum(sides.A)).toEqual([3, 10, '0/0']);
  expect(momentum(sides.B)).toEqual([0, 0, '0/0']);
  expect(analysed('A A =12-4').games[0].intervalAt).toBeNull();
});

test('a game without rallies has no graph', () => {
  expect(analysed('A*21', []).games).toHaveLength(1);
  expect(analysed([]).games).toEqual([]);
});

test("a side's points are the scoreboard's, and its largest lead is the largest that stood", () => {
  fc.assert(
    fc.property(fc.nat(), fc.constantFrom('singles', 'doubles'), (seed, format) => {
      const record = replayed(playOut(seeded(seed), matchOf(format)));
      const { B } = analyseMatch(record, null).sides;
      const leads = record.games.flatMap(({ states }) => states.map(({ scoreA, scoreB }) => scoreB - scoreA));
      expect(B.largestLead).toBe(Math.max(...leads));
      expect(figureOf(B, CELLS.total.won).count).toBe(
        record.games.reduce((sum, { game }) => sum + game.scoreB, 0),
      );
    }),
    { seed: 1, numRuns: 40 },
  );
});
