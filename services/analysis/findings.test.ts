import { netted, profilesIn, times } from '@/testing/analysis';
import { seeded } from '@/testing/random';
import { matchOf, replayed, sampleClub, scripted, shotAt } from '@/testing/samples';
import { playsIn } from '../rules/sides';
import { CELLS } from './cells';
import { figureOf, ralliesBehind, winRateOf } from './figures';
import { findingsOf } from './findings';
import { chanceOfAtLeast } from './fisher';
import { viewsOf } from './views';

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
const idsOf = (profile) => findingsOf(profile).map(({ id }) => id);

/** Turns about a third of the chosen errors into lobs. */
function withLobErrors(seed, matches, isChosen) {
  const random = seeded(-seed - 9);
  const change = (match) => (rally) =>
    rally.hitterId && rally.landing !== 'in' && isChosen(rally, match) && random.next() < 1 / 3
      ? { ...rally, shotType: 'lob' }
      : rally;
  return matches.map(({ match, games }) => ({
    match,
    games: games.map((game) => ({ ...game, rallies: game.rallies.map(change(match)) })),
  }));
}

test.each([
  [4, 4, 0, 4, 1 / 70],
  [3, 4, 1, 4, 17 / 70],
  [0, 4, 4, 4, 1],
  [20_000, 20_000, 0, 20_000, 0],
])("Fisher's test of %i/%i against %i/%i gives %f", (count, size, othersCount, othersSize, chance) => {
  expect(chanceOfAtLeast(count, size, othersCount, othersSize)).toBeCloseTo(chance, 12);
});

test('a planted weakness is found, and comes first', () => {
  for (const seed of SEEDS) {
    const { players, matches } = sampleClub(seed, 30, 12);
    const { id } = players[0];
    const profile = profilesIn(...withLobErrors(seed, matches, ({ hitterId }) => hitterId === id))(id);
    expect(findingsOf(profile)[0]).toMatchObject({ id: 'errors-shot-lob', isStrength: false });
  }
});

test('of players who are all alike, fewer than one in ten gets a finding in a format', () => {
  const found = SEEDS.flatMap((seed) => {
    const { players, matches } = sampleClub(seed, 60, 20);
    const profile = profilesIn(...matches);
    return players.flatMap(({ id }) =>
      ['singles', 'doubles'].map((format) => idsOf(profile(id, { format })).length > 0),
    );
  });
  expect(found.filter(Boolean).length / found.length).toBeLessThan(0.1);
});

test('a doubles player among singles players gets no finding for the way doubles is played', () => {
  for (const seed of SEEDS) {
    const { players, matches } = sampleClub(seed, 60, 12);
    const { id } = players[0];
    const kept = matches.filter(({ match }) => match.format === 'doubles' || !playsIn(match, id));
    const club = withLobErrors(seed, kept, (_, { format }) => format === 'doubles');
    expect(idsOf(profilesIn(...club)(id))).not.toContain('errors-shot-lob');

    const onlyDoubles = club.find(({ match }) => playsIn(match, id));
    const singles = club.filter(({ match }) => match.format === 'singles');
    expect(idsOf(profilesIn(onlyDoubles, ...singles)(id))).toEqual([]);
  }
});

test("a finding of both formats is given once, and opens its own format's rallies", () => {
  const { players, matches } = sampleClub(1, 150, 12);
  const { id } = players[0];
  const club = withLobErrors(1, matches, ({ hitterId }) => hitterId === id);
  const profile = profilesIn(...club);
  const lobs = (format) =>
    findingsOf(profile(id, { format })).filter((each) => each.id === 'errors-shot-lob');
  expect([lobs('singles'), lobs('doubles'), lobs(null)].map(({ length }) => length)).toEqual([1, 1, 1]);
  const views = club
    .filter(({ match }) => playsIn(match, id))
    .map(replayed)
    .flatMap(viewsOf);
  expect(ralliesBehind(views, lobs(null)[0].figure)).toHaveLength(lobs('singles')[0].figure.count);
});

test('a finding needs five others, and five rallies of its own', () => {
  const findings = (others, lobs) => {
    const matches = others.map((other, at) =>
      scripted(matchOf('singles', { id: other, sideB: [other] }), [
        ...times(9, netted(other, 'net')),
        ...times(at ? 0 : lobs, netted('A1', 'lob')),
      ]),
    );
    return idsOf(profilesIn(...matches)());
  };
  expect(findings([...'BCDEF'], 5)).toEqual(['errors-shot-lob']);
  expect(findings([...'BCDEF'], 4)).toEqual([]);
  expect(findings([...'BCDE', '?B1'], 5)).toEqual([]);
});

describe('the others', () => {
  const smashes = (hitter, won, lost) => [
    ...times(won, shotAt(hitter, 0.5, 0.2)),
    ...times(lost, netted(hitter, 'smash')),
  ];
  const singles = scripted(matchOf(), [...smashes('A1', 0, 3), ...smashes('B1', 4, 1)]);
  const doubles = scripted(matchOf('doubles', { id: 'doubles' }), [
    ...smashes('A1', 0, 1),
    ...smashes('B2', 2, 3),
  ]);
  const fromRear = (profile) => winRateOf(profile, CELLS.hitFrom.rear).others;

  test("are weighted by the player's own count in each format", () => {
    const profile = profilesIn(singles, doubles);
    expect(fromRear(profile('A1', { format: 'doubles' }))).toBeCloseTo(0.4);
    expect(fromRear(profile('A1'))).toBeCloseTo((3 * 0.8 + 1 * 0.4) / 4);
  });

  test('are the same whatever the period, opponent or match', () => {
    const elsewhere = scripted(
      matchOf('singles', { id: 'old', date: '2020-01-01', sideA: ['C'] }),
      smashes('B1', 0, 5),
    );
    const profile = profilesIn(singles, elsewhere)('A1', {
      from: '2026-01-01',
      opponentId: 'B1',
      matchId: 'match',
    });
    expect([fromRear(profile), profile.others]).toEqual([expect.closeTo(0.4), { players: 2, rallies: 13 }]);
  });

  test("count a winner against a pair once, and never one against the player's pair", () => {
    const entries = [...times(5, shotAt('A2', 0.5, 0.8, 'push')), ...smashes('B1', 3, 0)];
    const profile = profilesIn(scripted(matchOf('doubles'), entries))();
    const { all, smash } = CELLS.conceded;
    expect(profile.samples[0].others[all.total]).toBe(5);
    expect(figureOf(profile, smash.total, [all.total])).toMatchObject({ count: 3, of: 3, others: 0 });
  });
});
