import * as fc from 'fast-check';
import { seeded } from '@/testing/random';
import { matchOf, playOut, replayed, scripted, shotAt } from '@/testing/samples';
import { countedGames } from '../rules/progress';
import { everyoneIn, scoreOf, sideOf } from '../rules/sides';
import { halvesOf, NO_FILTER, presetPeriod } from './filter';
import { analyseMatch } from './match';
import { analysePlayer } from './player';

const count = (tally) => [tally.won.length, tally.lost.length];
const sum = (numbers) => numbers.reduce((total, value) => total + value, 0);
const analyse = (facts, id = 'A1', filter = {}) =>
  analysePlayer([replayed(facts)], id, { ...NO_FILTER, ...filter });
const netted = (hitter, shot) => ({ ...shotAt(hitter, 0, 0, shot), tap: null });

test('errors are net, serve, long or wide', () => {
  const entries = [
    shotAt('A1', 0.9, 0.8, 'serve'),
    netted('A1', 'serve'),
    shotAt('A1', 0.5, 0.4),
    shotAt('A1', 0.07, 1.02),
    shotAt('A1', 0, 1.01),
  ];
  const { errors } = analyse(scripted(matchOf(), entries)).points;
  expect(Object.values(errors).map((views) => views.map(({ rally }) => rally.seq))).toEqual([
    [2, 3],
    [4],
    [5],
    [1],
  ]);
});

test('thirds go by the leading score, and a close finish starts at 17-all', () => {
  const { situations } = analyse(scripted(matchOf(), 'A*17 B*17 A*4')).points;
  expect([situations.opening, situations.middle, situations.last, situations.close].map(count)).toEqual([
    [7, 0],
    [7, 0],
    [7, 17],
    [4, 0],
  ]);
});

test('five rallies are enough, and four are not', () => {
  expect(['A*4', 'A*5'].map((script) => analyse(scripted(matchOf(), script)).hasEnoughData)).toEqual([
    false,
    true,
  ]);
});

test('a highlight needs five rallies of its own', () => {
  const highlights = (times) =>
    analyse(scripted(matchOf(), [...Array(times).fill(netted('A1', 'net')), { pointTo: 'B' }])).highlights;
  expect(highlights(4)).toEqual([]);
  expect(highlights(5)).toEqual([
    { kind: 'costlyShot', shot: 'net', won: 0, lost: 5 },
    { kind: 'errors', error: 'net', count: 5, of: 5 },
  ]);
});

test.each([
  [{ from: '2026-04-01', to: '2026-04-01' }, 1],
  [{ from: '2026-04-02' }, 0],
  [{ to: '2026-03-31' }, 0],
  [{ format: 'singles' }, 0],
  [{ opponentId: 'B2' }, 1],
  [{ opponentId: 'A2' }, 0],
  [{ matchId: 'another' }, 0],
])('the filter %j keeps %i of one doubles match', (filter, kept) => {
  expect(analyse(scripted(matchOf('doubles'), 'A*5'), 'A1', filter).records).toHaveLength(kept);
});

test('periods include both ends, and the halves share no day', () => {
  expect(presetPeriod('month', '2026-03-01')).toEqual({ from: '2026-01-31', to: '2026-03-01' });
  expect(halvesOf(['01', '02', '02', '03'].map((day) => ({ date: `2026-04-${day}` })))).toEqual([
    { from: '2026-04-01', to: '2026-04-01' },
    { from: '2026-04-02', to: '2026-04-03' },
  ]);
});

test('a match has its runs, leads and game points', () => {
  const { sides, games } = analyseMatch(replayed(scripted(matchOf(), 'A*20 B*20 A B B B', 'B*3')), null);
  expect([sides.A.longestRun, sides.B.longestRun, sides.A.largestLead, sides.B.largestLead]).toEqual([
    20, 20, 20, 3,
  ]);
  expect([count(sides.A.gamePoints), count(sides.B.gamePoints)]).toEqual([
    [0, 21],
    [1, 0],
  ]);
  expect(games.map(({ intervalAt }) => intervalAt)).toEqual([11, null]);
});

describe('for any match', () => {
  const anyMatch = fc
    .tuple(fc.nat(), fc.constantFrom('singles', 'doubles'), fc.integer({ min: 0, max: 200 }))
    .map(([seed, format, length]) => playOut(seeded(seed), matchOf(format), length));
  const always = (check) => fc.assert(fc.property(anyMatch, check), { seed: 3, numRuns: 60 });

  test('the sources and the situations sum to the scoreboard', () =>
    always((facts) => {
      for (const id of everyoneIn(facts.match)) {
        const { sources, situations, errors, total } = analyse(facts, id).points;
        const scored = sum(
          countedGames(replayed(facts)).map(({ game }) => scoreOf(game, sideOf(facts.match, id))),
        );
        const won = (...tallies) => sum(tallies.map((tally) => tally.won.length));
        const { serving, receiving, opening, middle, last } = situations;
        expect([
          won(total),
          won(...Object.values(sources)),
          won(serving, receiving),
          won(opening, middle, last),
        ]).toEqual(Array(4).fill(scored));
        expect(Object.values(errors).flat()).toHaveLength(sources.own.lost.length);
      }
    }));

  test('what one side won, the other lost', () =>
    always((facts) => {
      const { A, B } = analyseMatch(replayed(facts), null).sides;
      expect(count(A.points.total)).toEqual(count(B.points.total).reverse());
      expect(count(A.points.sources.own)).toEqual(count(B.points.sources.opponent).reverse());
      expect(count(analyse(facts, 'A1').points.total)).toEqual(
        count(analyse(facts, 'B1').points.total).reverse(),
      );
    }));

  test('skipped shots count everywhere but in the shot bars', () =>
    always((facts) => {
      const games = facts.games.map((game) => ({
        ...game,
        rallies: game.rallies.map((rally) => ({ ...rally, shotType: null })),
      }));
      const [named, skipped] = [analyse(facts).points, analyse({ ...facts, games }).points];
      for (const part of ['sources', 'situations'])
        expect(Object.values(skipped[part]).map(count)).toEqual(Object.values(named[part]).map(count));
      expect(
        [...Object.values(skipped.shots).flatMap(count), Object.values(skipped.beatenBy).flat().length].some(
          Boolean,
        ),
      ).toBe(false);
    }));

  test('uncounted rallies count nowhere', () =>
    always((facts) => {
      const record = replayed(facts);
      const games = facts.games.map((game, at) =>
        record.games[at].game.winnerSide ? { ...game, rallies: [...game.rallies, ...game.rallies] } : game,
      );
      if (record.match.winnerSide) games.push({ ...games[0], id: 'extra' });
      const idsIn = ({ points }) => JSON.stringify(points, (_, value) => value?.rally?.id ?? value);
      expect(idsIn(analyse({ ...facts, games }))).toBe(idsIn(analyse(facts)));
      expect(analyseMatch(replayed({ ...facts, games }), null).rallyCount).toBe(analyse(facts).rallyCount);
    }));
});
