import * as fc from 'fast-check';
import { seeded } from '@/testing/random';
import { matchOf, playOut, replayed, scripted, shotAt } from '@/testing/samples';
import { seenFrom, spotOf } from '../rules/court';
import { everyoneIn, otherSide } from '../rules/sides';
import { sizeOf, viewsOf } from './views';
import { analyseZones, drawnSpot, rateChanges, usualMiss, zoneOf } from './zones';

const zonesOf = (entries, format = 'singles', id = 'A1', shot = null) =>
  analyseZones(
    entries.map((entry) => replayed(scripted(matchOf(format), [entry]))),
    id,
    shot,
  );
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
  expect(zonesOf(rearLeft(won, lost))).toMatchObject({ strong, weak });
});

test('18 of 20 is surer than 5 of 5', () => {
  expect(zonesOf([...Array(5).fill(shotAt('A1', 0.1, 0.55)), ...rearLeft(18, 2)]).strong).toEqual([6, 0]);
});

test('column 0 is at the left hand in both halves, for both sides', () => {
  expect(zonesOf([shotAt('B1', 0.1, 0.05)]).mostConceded).toEqual([6]);
  expect(zonesOf([shotAt('A1', 0.9, 0.95)], 'singles', 'B1').mostConceded).toEqual([6]);
  expect(zonesOf([shotAt('B1', 0.9, 0.05)], 'singles', 'B1').attack[6].won).toHaveLength(1);
});

test('each format has its own thirds, and a singles spot keeps its zone on a doubles court', () => {
  const spot = { x: 0.345, y: 0.6 };
  expect([zoneOf('singles', spot), zoneOf('doubles', spot)]).toEqual([0, 1]);
  const [view] = zonesOf([shotAt('A1', spot.x, spot.y)]).attack[0].won;
  expect(zoneOf('doubles', drawnSpot('doubles', 'attack', view))).toBe(0);
});

test("in doubles the attack is the player's own, and the defence the pair's", () => {
  const zones = zonesOf([shotAt('A1', 0.1, 0.9), shotAt('B2', 0.5, 0.1)], 'doubles', 'A2');
  expect([zones.attack.some(sizeOf), zones.defence[7].length]).toEqual([false, 1]);
});

test('a shot filter, the usual miss and a comparison', () => {
  const entries = [...rearLeft(3, 2), shotAt('A1', 0.02, 0.9, 'clear')];
  const [all, smashes] = [zonesOf(entries), zonesOf(entries, 'singles', 'A1', 'smash')];
  expect(usualMiss(all.attack[6].lost)).toEqual({ kind: 'long', count: 2 });
  expect(rateChanges(all, smashes)).toEqual([...Array(6).fill(null), expect.closeTo(0.1), null, null]);
  expect(rateChanges(all, zonesOf(rearLeft(4, 0)))[6]).toBeNull();
});

describe('for any match', () => {
  const anyMatch = fc
    .tuple(fc.nat(), fc.constantFrom('singles', 'doubles'))
    .map(([seed, format]) => playOut(seeded(seed), matchOf(format)));
  const always = (check) => fc.assert(fc.property(anyMatch, check), { seed: 4, numRuns: 60 });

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
      const result = (facts, id) =>
        JSON.stringify(analyseZones([replayed(facts)], id, null), (_, value) =>
          value?.rally ? [value.rally.id, value.error] : value,
        );
      for (const id of everyoneIn(match)) expect(result(swapped, id)).toBe(result({ match, games }, id));
    }));

  test("zone counts and net errors make up the player's last shots", () =>
    always((facts) => {
      const record = replayed(facts);
      for (const id of everyoneIn(facts.match)) {
        const { attack, netErrors } = analyseZones([record], id, null);
        expect(viewsOf(record).filter(({ rally }) => rally.hitterId === id)).toHaveLength(
          attack.reduce((sum, tally) => sum + sizeOf(tally), netErrors.length),
        );
      }
    }));
});
