import * as fc from 'fast-check';
import { netted, profilesIn, times } from '@/testing/analysis';
import { seeded } from '@/testing/random';
import { matchOf, playOut, replayed, scripted, shotAt } from '@/testing/samples';
import { countedGames } from '../rules/progress';
import { everyoneIn, scoreOf, sideOf } from '../rules/sides';
import { CELL_COUNT, CELLS } from './cells';
import { countsOf } from './counts';
import { figureOf, per100, ralliesBehind, winRateOf } from './figures';
import { trendOf } from './profile';
import { pairsOf } from './record';
import { summaryOf } from './summary';
import { viewsOf } from './views';

const sum = (numbers) => numbers.reduce((total, value) => total + value, 0);
const pairIn = (profile) => (split) => [split.won, split.lost].map((cell) => figureOf(profile, cell).count);
const winner = (hitter) => shotAt(hitter, 0.5, hitter.startsWith('A') ? 0.8 : 0.2);

test('errors are net, serve, long or wide', () => {
  const entries = [
    shotAt('A1', 0.9, 0.8, 'serve'),
    netted('A1', 'serve'),
    shotAt('A1', 0.5, 0.4),
    shotAt('A1', 0.07, 1.02),
    shotAt('A1', 0, 1.01),
  ];
  const views = viewsOf(replayed(scripted(matchOf(), entries)));
  expect(views.map(({ error }) => error)).toEqual(['serve', 'net', 'net', 'long', 'wide']);
});

test('thirds go by the leading score, and a close finish starts at 17-all', () => {
  const pair = pairIn(profilesIn(scripted(matchOf(), 'A*17 B*17 A*4'))());
  const { opening, middle, last, close } = CELLS.situations;
  expect([opening, middle, last, close].map(pair).join(' ')).toBe('7,0 7,0 7,17 4,0');
});

test('five rallies are enough, and four are not', () => {
  const isEnough = (script) => profilesIn(scripted(matchOf(), script))().hasEnoughData;
  expect(['A*4', 'A*5'].map(isEnough)).toEqual([false, true]);
});

test('filled rallies are points that were not recorded, and are in no situation', () => {
  const pair = pairIn(profilesIn(scripted(matchOf(), '=11-7/A1/B1 B'))());
  expect([CELLS.total, CELLS.sources.unrecorded].map(pair).join(' ')).toBe('11,8 11,8');
  expect(Object.values(CELLS.situations).map(pair).join(' ')).toBe('0,1 0,0 0,0 0,1 0,0 0,0');
});

test('point-only rallies lower no rate, and a match of nothing else has none', () => {
  const shots = scripted(matchOf(), [winner('A1'), ...times(4, netted('A1', 'lob')), 'A*15']);
  const pointsOnly = scripted(matchOf('singles', { id: 'plus-one' }), 'A*21', '=21-3');
  const profile = profilesIn(shots, pointsOnly)();
  expect([per100(profile, 'won'), per100(profile, 'lost')]).toEqual([20, 80]);
  expect(trendOf(profile).map(({ match }) => match.id)).toEqual(['match']);
  expect(summaryOf(profile, []).biggest.lost).toMatchObject([
    { source: 'own', perGame: 4, othersPerGame: 0 },
  ]);

  const alone = profilesIn(pointsOnly)();
  expect([per100(alone, 'lost'), alone.others]).toEqual([null, { players: 0, rallies: 0 }]);
  expect(summaryOf(alone, [])).toMatchObject({ findings: [], biggest: { won: [], lost: [] } });
  expect(winRateOf(alone, CELLS.situations.serving).others).toBeNull();
});

test('a game cut short or joined late counts only in part towards points a game', () => {
  const winners = (count) => times(count, winner('A1'));
  const perGame = (second) =>
    summaryOf(profilesIn(scripted(matchOf(), winners(21), second))(), []).biggest.won[0].perGame;
  for (const second of [winners(2), ['=18-0/A1/B1', ...winners(3)], ['A*10', ...winners(11)]])
    expect(perGame(second)).toBeCloseTo(21);
});

test('shots that tie are the commonest together', () => {
  const entries = ['lob', 'lob', 'net', 'net', 'drop'].map((shot) => netted('A1', shot));
  expect(summaryOf(profilesIn(scripted(matchOf(), entries))(), []).commonest).toMatchObject({
    won: null,
    lost: {
      shots: ['net', 'lob'],
      figure: { count: 2, of: 5, cells: [CELLS.shots.net.lost, CELLS.shots.lob.lost] },
    },
  });
});

test('sources that tie are both the biggest, and skipped shots are counted', () => {
  const entries = [...times(3, winner('A1')), ...times(3, netted('B1', 'net')), netted('A1', null)];
  const { biggest, skippedShots } = summaryOf(profilesIn(scripted(matchOf(), entries))(), []);
  expect([biggest.won.map(({ source }) => source), skippedShots]).toEqual([['own', 'opponent'], 1]);
});

test('hit from follows the shot, and holds net errors', () => {
  const shots = ['net', 'push', 'lob', 'drive', 'clear', 'drop', 'other', null];
  const entries = [netted('A1', 'serve'), winner('A1'), ...shots.map((shot) => netted('A1', shot))];
  expect(summaryOf(profilesIn(scripted(matchOf(), entries))(), []).hitFrom).toMatchObject({
    front: { count: 0, of: 3 },
    mid: { count: 0, of: 1 },
    rear: { count: 1, of: 3 },
  });
});

test("a retirement is a result whatever the score, and a walkover is in nobody's record", () => {
  const ended = (kind, side, rallies) =>
    scripted(matchOf('singles', { id: kind, ending: { kind, side } }), rallies);
  const profile = profilesIn(
    ended('retired', 'A', 'A*9'),
    ended('walkover', 'B', []),
    scripted(matchOf(), 'B'),
  );
  expect(profile('A1').record).toMatchObject({
    won: 0,
    lost: 1,
    unfinished: 1,
    endings: { retired: { lost: 1 }, walkover: { won: 1 } },
  });
  expect(profile('B1')).toMatchObject({ rallyCount: 10, record: { won: 1, lost: 0 } });
});

test("a pair's rallies are split by who served and who received", () => {
  // A1 serves twice, B2 serves to A1, A2 serves once, and B1 serves to A2 and then to A1.
  const facts = scripted(matchOf('doubles'), 'A B A B B A');
  const turns = (id) =>
    Object.values(CELLS.turns)
      .map(pairIn(profilesIn(facts)(id)))
      .join(' ');
  expect(['A1', 'A2'].map(turns)).toEqual(['1,1 2,0', '0,1 0,1']);
  expect(pairsOf([facts.match, matchOf()], 'A1')).toMatchObject([
    { partnerId: 'A2', record: { unfinished: 1 } },
  ]);
});

describe('for any match', () => {
  const anyMatch = fc
    .tuple(fc.nat(), fc.constantFrom('singles', 'doubles'), fc.integer({ min: 0, max: 200 }))
    .map(([seed, format, length]) => playOut(seeded(seed), matchOf(format), length));
  const always = (check, numRuns = 40) => fc.assert(fc.property(anyMatch, check), { seed: 3, numRuns });

  test('the sources and the situations sum to the scoreboard', () =>
    always((facts) => {
      const profile = profilesIn(facts);
      const games = countedGames(replayed(facts));
      for (const id of everyoneIn(facts.match)) {
        const pair = pairIn(profile(id));
        const scored = sum(games.map(({ game }) => scoreOf(game, sideOf(facts.match, id))));
        const { serving, receiving, opening, middle, last } = CELLS.situations;
        const parts = [
          [CELLS.total],
          Object.values(CELLS.sources),
          [serving, receiving],
          [opening, middle, last],
        ];
        expect(parts.map((splits) => sum(splits.map((split) => pair(split)[0])))).toEqual(times(4, scored));
      }
      expect(pairIn(profile('A1'))(CELLS.total)).toEqual(pairIn(profile('B1'))(CELLS.total).reverse());
    }));

  test('every figure lists as many rallies as it counts', () =>
    always((facts) => {
      const [profile, views] = [profilesIn(facts)('B1'), viewsOf(replayed(facts))];
      const figures = Array.from({ length: CELL_COUNT }, (_, cell) => figureOf(profile, cell));
      expect(figures.map((figure) => ralliesBehind(views, figure).length)).toEqual(
        figures.map(({ count }) => count),
      );
    }, 8));

  test('skipped shots count everywhere but in the figures by shot', () =>
    always((facts) => {
      const games = facts.games.map((game) => ({
        ...game,
        rallies: game.rallies.map((rally) => ({ ...rally, shotType: null })),
      }));
      const [named, skipped] = [profilesIn(facts)(), profilesIn({ ...facts, games })()];
      const splits = [CELLS.sources, CELLS.situations, CELLS.shots.all.zones].flatMap(Object.values);
      expect(splits.map(pairIn(skipped))).toEqual(splits.map(pairIn(named)));
      expect(summaryOf(skipped, [])).toMatchObject({
        shots: [],
        skippedShots: sum(pairIn(named)(CELLS.sources.own)),
      });
    }));

  test('uncounted rallies count nowhere', () =>
    always((facts) => {
      const record = replayed(facts);
      const games = facts.games.map((game, at) =>
        record.games[at].game.winnerSide ? { ...game, rallies: [...game.rallies, ...game.rallies] } : game,
      );
      if (record.match.winnerSide) games.push({ ...games[0], id: 'extra' });
      expect(countsOf(replayed({ ...facts, games })).everyone.join()).toBe(countsOf(record).everyone.join());
    }));
});
