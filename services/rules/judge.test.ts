import * as fc from 'fast-check';
import { projectCourt } from '@/components/court/projection';
import { draftFrom, entryOfInput, inputOf, outlookOf } from '@/components/match/scoring/draft';
import { matchOf, OPENING, shotAt } from '@/testing/samples';
import { seenFrom } from './court';
import { judge, judgeEdit } from './judge';
import { openingState } from './play';

const singles = matchOf('singles');
const doubles = matchOf('doubles');
const start = openingState(singles, OPENING, 1);
const callOf = (match, entry, state = start) => judge(match, state, entry).call;
/** A shot at metres from Side A's left doubles sideline and back line. */
const metres = (hitter, x, y, shot = 'smash', tolerance = 0) =>
  shotAt(hitter, x / 6.1, y / 13.4, shot, tolerance);

describe('a shot in play', () => {
  test.each([
    ['the middle of the far half', singles, 3, 10, 'in'],
    ['the singles sideline', singles, 0.46, 10, 'in'],
    ['the tramline, in singles', singles, 0.45, 10, 'out'],
    ['the other tramline, in singles', singles, 5.65, 10, 'out'],
    ['the tramline, in doubles', doubles, 0.2, 10, 'in'],
    ['past the doubles sideline', doubles, 6.11, 10, 'out'],
    ['the back line', doubles, 3, 13.4, 'in'],
    ['past the back line', doubles, 3, 13.41, 'out'],
    ['just over the net', singles, 3, 6.71, 'in'],
    ['the own half', singles, 3, 6.69, 'out'],
  ])('on %s', (_, match, x, y, landing) => {
    expect(callOf(match, metres('A1', x, y))).toMatchObject({
      landing,
      pointTo: landing === 'in' ? 'A' : 'B',
    });
  });

  test('in the net has no spot and scores for the other side', () => {
    expect(callOf(singles, { ...shotAt('B1', 0, 0), tap: null })).toMatchObject({
      landing: 'net',
      landingX: null,
      landingY: null,
      pointTo: 'A',
    });
  });
});

describe.each([
  ['singles', 0, [0.46, 3.05, 8.68, 13.4]],
  ['singles', 1, [3.05, 5.64, 8.68, 13.4]],
  ['doubles', 0, [0, 3.05, 8.68, 12.64]],
  ['doubles', 1, [3.05, 6.1, 8.68, 12.64]],
])('a %s serve at score %i', (format, score, [left, right, near, far]) => {
  const [midX, midY] = [(left + right) / 2, (near + far) / 2];
  test.each([
    ['left', left, midY, -0.01, 0],
    ['right', right, midY, 0.01, 0],
    ['short', midX, near, 0, -0.01],
    ['long', midX, far, 0, 0.01],
  ])('is in on the %s line and out 1 cm past it, from both ends', (_, x, y, dx, dy) => {
    const match = matchOf(format);
    const fromA = (px, py) =>
      callOf(match, metres('A1', px, py, 'serve'), { ...start, scoreA: score }).landing;
    const fromB = (px, py) =>
      callOf(match, metres('B1', 6.1 - px, 13.4 - py, 'serve'), { ...start, scoreB: score }).landing;
    expect([fromA(x, y), fromA(x + dx, y + dy), fromB(x, y), fromB(x + dx, y + dy)]).toEqual([
      'in',
      'out',
      'in',
      'out',
    ]);
  });
});

describe('a close call', () => {
  const justLong = metres('A1', 3.05, 13.55, 'clear', 0.2);

  test('counts as in, and is stored on the line', () => {
    expect(judge(singles, start, justLong)).toMatchObject({
      isClose: true,
      call: { landing: 'in', landingY: 1 },
    });
  });

  test('keeps its true spot when it was out', () => {
    expect(callOf(singles, { ...justLong, calledOut: true })).toMatchObject({
      landing: 'out',
      landingY: 1.0112,
      pointTo: 'B',
    });
  });

  test('does not exist at the net', () => {
    expect(judge(singles, start, metres('A1', 3, 6.65, 'net', 0.3))).toMatchObject({
      isClose: false,
      call: { landing: 'out' },
    });
  });

  test('ends 8 points from the line at any scale', () => {
    for (const [width, height] of [
      [320, 380],
      [1024, 1200],
      [716, 330],
    ]) {
      const projection = projectCourt({ width, height, nearSide: 'A', sideways: width > height });
      const line = projection.pointOf({ x: 0.5, y: 1 });
      const past = (points) =>
        projection.tapAt(width > height ? { ...line, x: line.x + points } : { ...line, y: line.y - points });
      expect([7.9, 8.1].map((points) => callOf(singles, { ...justLong, tap: past(points) }).landing)).toEqual(
        ['in', 'out'],
      );
    }
  });
});

describe('the sheet', () => {
  const tap = { spot: { x: 0.8, y: 0.8 }, tolerance: 0.2 };

  test('preselects the singles player opposite the tap, but nobody in doubles or for the net', () => {
    const hitter = (match, draft) => outlookOf(match, start, draft).hitterId;
    expect(hitter(singles, draftFrom(tap))).toBe('A1');
    expect(hitter(singles, draftFrom({ ...tap, spot: { x: 0.8, y: 0.2 } }))).toBe('B1');
    expect(hitter(doubles, draftFrom(tap))).toBeNull();
    expect(hitter(singles, { ...draftFrom(tap), isNet: true })).toBeNull();
  });

  test('offers a serve to the server alone, with its own call', () => {
    expect(outlookOf(singles, start, draftFrom(tap))).toMatchObject({
      inPlay: { call: { pointTo: 'A' } },
      asServe: { call: { pointTo: 'B' } },
    });
    expect(outlookOf(singles, start, { ...draftFrom(tap), chosenHitter: 'B1' })).toMatchObject({
      canServe: false,
      asServe: null,
    });
  });
});

test('an edit keeps the stored call unless the spot, the side or "serve" changes', () => {
  const serve = callOf(doubles, metres('A1', 1, 10, 'serve'));
  const otherCourt = { ...start, scoreA: 1 };
  const entry = entryOfInput(doubles, inputOf(serve));
  const landingAfter = (change) =>
    judgeEdit(doubles, otherCourt, serve, { ...entry, ...change }).call.landing;
  expect(landingAfter({})).toBe('in');
  expect(landingAfter({ hitterId: 'A2' })).toBe('in');
  expect(landingAfter({ hitterId: 'B1' })).toBe('out');
  expect(landingAfter({ tap: metres('A1', 1.1, 10).tap })).toBe('out');
});

describe('for any spot', () => {
  const step = fc.integer({ min: -2000, max: 12_000 }).map((value) => value / 10_000);
  const spot = fc.record({ x: step, y: step });

  test('both sides are judged alike', () => {
    fc.assert(
      fc.property(
        spot,
        fc.constantFrom(singles, doubles),
        fc.constantFrom('serve', 'drop'),
        (at, match, shot) => {
          const turned = seenFrom('B', at);
          expect(callOf(match, shotAt('B1', turned.x, turned.y, shot, 0.2)).landing).toBe(
            callOf(match, shotAt('A1', at.x, at.y, shot, 0.2)).landing,
          );
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });

  test('a tap gives it back however the court is drawn', () => {
    fc.assert(
      fc.property(
        spot,
        fc.constantFrom('A', 'B'),
        fc.boolean(),
        fc.integer({ min: 200, max: 1400 }),
        (at, nearSide, sideways, width) => {
          const projection = projectCourt({ width, height: 600, nearSide, sideways });
          expect(projection.tapAt(projection.pointOf(at)).spot).toEqual({
            x: expect.closeTo(at.x, 6),
            y: expect.closeTo(at.y, 6),
          });
        },
      ),
      { seed: 2 },
    );
  });
});
