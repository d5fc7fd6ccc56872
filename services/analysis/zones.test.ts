import * as fc from 'fast-check';
import { netted, profilesIn, times } from '@/testing/analysis';
import { seeded } from '@/testing/random';
import { matchOf, player, playOut, replayed, scripted, shotAt } from '@/testing/samples';
import { seenFrom, spotOf } from '../rules/court';
import { everyoneIn, otherSide } from '../rules/sides';
import { countsOf } from './counts';
import { viewsOf } from './views';
import { handsOf, rateChange, standingOf, strokeAt, zoneFiguresOf, zonePercent } from './zone-figures';
import { drawnSpot, zoneOf } from './zones';

const zonesOf = (entries, format = 'singles', id = 'A1', shot = null) =>
  zoneFiguresOf(profilesIn(...entries.map((entry) => scripted(matchOf(format), [entry])))(id), [], shot);
const listed = (zones) => zones.map(({ zone }) => zone);
const rearLeft = (won, lost) => [
  ...Array(won).fill(shotAt('A1', 0.1, 0.95)),
  ...Array(lost).fill(shotAt('A1', 0.1, 1.05)),
];

test.each([
  [3, 2, [6], []],
  [2, 3, [], [6]],
  [9, 6, [6], []],
  [6, 9, [], [6]],
  [4, 0, [], []],
  [0, 4, [], []],
  [5, 0, [6], []],
  [10, 7, [], []],
  [7, 10, [], []],
])('%i won and %i lost is strong in %j and weak in %j', (won, lost, strong, weak) => {
  const zones = zonesOf(rearLeft(won, lost));
  expect([zones.strong, zones.weak].map(listed)).toEqual([strong, weak]);
});

test('18 of 20 is surer than 5 of 5', () => {
  expect(listed(zonesOf([...Array(5).fill(shotAt('A1', 0.1, 0.55)), ...rearLeft(18, 2)]).strong)).toEqual([
    6, 0,
  ]);
});

test('column 0 is at the left hand in both halves, for both sides', () => {
  expect(zonesOf([shotAt('B1', 0.1, 0.05)]).conceded).toMatchObject([{ zone: 6 }]);
  expect(zonesOf([shotAt('A1', 0.9, 0.95)], 'singles', 'B1').conceded).toMatchObject([{ zone: 6 }]);
  expect(zonesOf([shotAt('B1', 0.9, 0.05)], 'singles', 'B1').attack[6].count).toBe(1);
});

test('each format has its own thirds, and a singles spot keeps its zone on a doubles court', () => {
  const spot = { x: 0.345, y: 0.6 };
  expect([zoneOf('singles', spot), zoneOf('doubles', spot)]).toEqual([0, 1]);
  const [view] = viewsOf(replayed(scripted(matchOf(), [shotAt('A1', spot.x, spot.y)])));
  expect(zoneOf('doubles', drawnSpot('doubles', 'attack', view))).toBe(0);
});

test("in doubles the attack is the player's own, and the defence the pair's", () => {
  const zones = zonesOf([shotAt('A1', 0.1, 0.9), shotAt('B2', 0.5, 0.1)], 'doubles', 'A2');
  expect([zones.attack.some(({ of }) => of), zones.defence[7].count]).toEqual([false, 1]);
});

test('a shot filter applies to the others too', () => {
  const theirs = [...times(5, shotAt('B1', 0.9, 0.05)), ...times(5, shotAt('B1', 0.9, -0.05, 'clear'))];
  const entries = [...rearLeft(3, 2), shotAt('A1', 0.02, 0.9, 'clear'), ...theirs];
  expect(zonesOf(entries).attack[6]).toMatchObject({ count: 3, of: 6, others: 0.5 });
  expect(zonesOf(entries, 'singles', 'A1', 'smash').attack[6]).toMatchObject({ count: 3, of: 5, others: 1 });
});

test('a listed zone names every shot that ties, with their net errors, and how it is missed', () => {
  const zones = zonesOf([
    ...['net', 'drop'].flatMap((shot) => [...times(3, shotAt('A1', 0.1, 0.6, shot)), netted('A1', shot)]),
    ...rearLeft(1, 4),
  ]);
  expect(zones.strong).toMatchObject([{ shots: { keys: ['drop', 'net'], count: 3, of: 6 }, netErrors: 2 }]);
  expect(zones.weak).toMatchObject([{ shots: { keys: ['smash'] }, netErrors: 0, miss: { keys: ['long'] } }]);
});

test.each([
  [30, 50, 0.55, 'alike'],
  [5, 6, 0.6, 'unsure'],
  [50, 60, 0.6, 'above'],
  [10, 60, 0.4, 'below'],
  [20, 200, 0.03, 'above'],
  [5, 6, 1, 'unsure'],
  [10, 60, null, 'tooFew'],
])("%i of %i beside the others' %s is %s", (count, of, others, standing) => {
  expect(standingOf({ count, of, others })).toBe(standing);
});

test('a shown rate is on the same side of 40% and 60% as the true one', () => {
  expect(zonePercent({ count: 17, of: 42 })).toBe(40.5);
  const misleading = [];
  for (let of = 1; of <= 600; of++) {
    for (let count = 0; count <= of; count++) {
      const shown = zonePercent({ count, of });
      if (shown <= 40 !== count * 5 <= of * 2 || shown >= 60 !== count * 5 >= of * 3)
        misleading.push([count, of]);
    }
  }
  expect(misleading).toEqual([]);
});

test('a change is the difference of the shown rates, and needs five shots on both courts', () => {
  expect(rateChange({ count: 17, of: 30 }, { count: 4, of: 9 })).toBe(44 - 57);
  expect(rateChange({ count: 17, of: 30 }, { count: 4, of: 4 })).toBeNull();
});

test('forehand and backhand are named only where all who stood there have one known hand', () => {
  const strokes = (hands) => {
    const players = Object.entries(hands).map(([id, hand]) => ({ ...player(id), hand }));
    const known = handsOf(profilesIn(scripted(matchOf('doubles'), 'A'))(), players);
    return ['defence', 'attack'].map((half) => [6, 7, 8].map((zone) => strokeAt(known, half, zone)).join());
  };
  expect(strokes({ A1: 'right', A2: 'right', B1: 'right', B2: 'right' })).toEqual([
    'backhand,,forehand',
    'forehand,,backhand',
  ]);
  expect(strokes({ A1: 'left', A2: 'left', B1: 'left', B2: 'left' })).toEqual([
    'forehand,,backhand',
    'backhand,,forehand',
  ]);
  expect(strokes({ A1: 'right', A2: 'left', B1: 'right', B2: null })).toEqual([',,', ',,']);
});

describe('for any match', () => {
  const anyMatch = fc
    .tuple(fc.nat(), fc.constantFrom('singles', 'doubles'))
    .map(([seed, format]) => playOut(seeded(seed), matchOf(format)));
  const always = (check) => fc.assert(fc.property(anyMatch, check), { seed: 4, numRuns: 40 });

  test('swapping the sides and turning the spots changes nothing', () =>
    always(({ match, games }) => {
      const turn = (rally) => {
        const spot = spotOf(rally) && seenFrom('B', spotOf(rally));
        return {
          ...rally,
          pointTo: otherSide(rally.pointTo),
          landingX: spot?.x ?? null,
          landingY: spot?.y ?? null,
        };
      };
      const swapped = {
        match: { ...match, sideA: match.sideB, sideB: match.sideA },
        games: games.map((game) => ({ ...game, rallies: game.rallies.map(turn) })),
      };
      const result = (facts, id) => countsOf(replayed(facts)).byPlayer.get(id).join();
      for (const id of everyoneIn(match)) expect(result(swapped, id)).toBe(result({ match, games }, id));
    }));

  test("zone counts and net errors make up the player's last shots", () =>
    always((facts) => {
      const record = replayed(facts);
      for (const id of everyoneIn(facts.match)) {
        const { attack, netErrors } = zoneFiguresOf(profilesIn(facts)(id), [], null);
        expect(viewsOf(record).filter(({ rally }) => rally.hitterId === id)).toHaveLength(
          attack.reduce((sum, { of }) => sum + of, netErrors.count),
        );
      }
    }));
});
