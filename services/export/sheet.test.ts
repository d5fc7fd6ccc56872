import * as fc from 'fast-check';
import { seeded } from '@/testing/random';
import { hasReference, referenceJson } from '@/testing/reference';
import { matchOf, playOut, replayed, scripted } from '@/testing/samples';
import { replayMatch } from '../rules/replay';
import { gamesOnSheet, layOutSheet, marksIn, squaresOf } from './sheet';

const play = (change, ...games) => replayed(scripted(matchOf('doubles', change), ...games));

/** Each column in a word, such as "A2:3", with "|" where the interval follows. */
function written(record, played) {
  const { rows, bands } = layOutSheet(record, played, 12);
  return bands.flat().map(({ kind, points, intervalFollows, score, ending }) => {
    if (kind === 'result') return `(${score.scoreA}-${score.scoreB})`;
    if (kind === 'ending') return `${ending.side} ${ending.kind}`;
    if (kind !== 'points') return kind;
    const cells = rows.flatMap(({ playerId }, at) =>
      points[at] === null ? [] : `${playerId}:${points[at]}`,
    );
    return cells.join(' ') + (intervalFollows ? '|' : '');
  });
}
const sheetOf = (record) => gamesOnSheet(record).map((played) => written(record, played));
const roles = (record, at = 0) => layOutSheet(record, record.games[at], 12).rows.map(({ role }) => role);

(hasReference ? test : test.skip)('the rows agree with an umpire panel in 84 matches', () => {
  let checked = 0;
  for (const { format, games, ...system } of referenceJson('service-traces.json')) {
    const facts = games.map(({ firstServer, firstReceiver, rallies }) => ({
      firstServerId: firstServer,
      firstReceiverId: firstReceiver,
      rallies: rallies.map((line) => ({ hitterId: null, pointTo: line.split(' ')[4] })),
    }));
    const record = replayMatch(matchOf(format, system), facts);
    games.forEach(({ firstServer, firstReceiver, rallies }, index) => {
      const servers = rallies.map((line) => line.slice(0, 2));
      // No rally follows the last: a side that kept the serve keeps its server, and else its other player is due.
      function dueAtEnd(side) {
        const latest = servers.findLast((id) => id[0] === side) ?? firstReceiver;
        return format === 'singles' || latest === servers.at(-1) ? latest : side + (3 - latest[1]);
      }
      const expected = rallies.map((line, at) => {
        const [side, score, interval] = line.split(' ').slice(4);
        const points = score.split('-')[side === 'A' ? 0 : 1];
        return `${servers[at + 1] ?? dueAtEnd(side)}:${points}${interval ? '|' : ''}`;
      });
      expect(written(record, record.games[index]).filter((word) => word !== 'extraPoints')).toEqual([
        [`${firstServer}:0`, `${firstReceiver}:0`].sort().join(' '),
        ...expected,
        `(${rallies.at(-1).split(' ')[5]})`,
      ]);
      expect(roles(record, index)).toEqual(
        [...record.match.sideA, ...record.match.sideB].map(
          (id) => ({ [firstServer]: 'S', [firstReceiver]: 'R' })[id] ?? null,
        ),
      );
      checked += expected.length;
    });
  }
  expect(checked).toBe(5830);
});

test('extra points are marked once, at 20-all, and never in a game without them', () => {
  expect(sheetOf(play({}, 'A*20 B*20 A B B B'))[0].slice(40)).toEqual([
    'B2:20',
    'extraPoints',
    'A2:21',
    'B1:21',
    'B1:22',
    'B1:23',
    '(21-23)',
  ]);
  expect(sheetOf(play({ pointsPerGame: 11, cap: 11 }, 'AB*10 A'))[0]).not.toContain('extraPoints');
});

test('a set score shows only the score reached, in the rows of the next server and receiver', () => {
  const record = play({}, 'A =13-7/B1/A2 B');
  expect(sheetOf(record)).toEqual([['A1:0 B1:0', 'A1:1', 'gap', 'A2:13 B1:7', 'B1:8']]);
  expect(marksIn([layOutSheet(record, record.games[0], 12)])).toEqual(['roles', 'gap']);
});

test('a game known only by its result names no first server', () => {
  const record = play({}, '=21-15');
  expect(sheetOf(record)[0].slice(1)).toEqual(['gap', expect.stringMatching(/^A\d:21 B\d:15$/), '(21-15)']);
  expect(roles(record)).toEqual([null, null, null, null]);
});

test('an ending is written after the last rally played, and a game never begun is left off', () => {
  const ended = (kind, ...games) =>
    sheetOf(play({ ending: { kind, side: 'B' } }, ...games)).map((game) => game.slice(-2));
  expect(ended('retired', 'A*21', 'A')).toEqual([
    ['A1:21', '(21-0)'],
    ['A1:1', 'B retired'],
  ]);
  expect(ended('disqualified', 'A*21', [])).toEqual([['(21-0)', 'B disqualified']]);
  expect(ended('walkover', [])).toEqual([['B walkover']]);
});

test('rallies and games that do not count are not on the sheet', () => {
  expect(sheetOf(play({}, 'A*21 B B', 'A*21', 'B*5')).map((game) => game.length)).toEqual([23, 23]);
});

test('at any width every rally is there once, in order, and no band is empty or too long', () => {
  fc.assert(
    fc.property(fc.nat(), fc.integer({ min: 4, max: 60 }), (seed, squares) => {
      const record = replayed(playOut(seeded(seed), matchOf('doubles')));
      for (const played of record.games) {
        const { bands } = layOutSheet(record, played, squares);
        expect(bands.flat().flatMap(({ rallyId }) => rallyId ?? [])).toEqual(
          played.rallies.map(({ id }) => id),
        );
        expect(bands.every((band) => band.length > 0 && squaresOf(band).length <= squares)).toBe(true);
      }
    }),
    { seed: 14, numRuns: 50 },
  );
});
