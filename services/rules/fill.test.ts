import * as fc from 'fast-check';
import { readScore } from '@/components/match/scoring/typed-score';
import { matchOf, OPENING, replayed, scripted } from '@/testing/samples';
import { fillUpTo, likelyService } from './fill';
import { CAP_CHOICES, openingState, stateAfter } from './play';
import { presentState } from './progress';
import { replayMatch } from './replay';
import { LOVE_ALL, resultProblem, scoreProblem } from './scores';
import { serversAt } from './service';
import { stepsOf } from './steps';

const score = (text) => readScore({ A: text.split(':')[0], B: text.split(':')[1] });
const key = ({ scoreA, scoreB }) => `${scoreA}:${scoreB}`;
const gameOf = (script, match = matchOf('doubles')) => replayed(scripted(match, script)).games[0];
const stamp = (at) => ({ id: `filled-${at}`, createdAt: 0 });

const SYSTEMS = Object.entries(CAP_CHOICES).flatMap(([points, caps]) =>
  caps.map((cap) => [Number(points), cap]),
);

/** Every score that rallies can lead to, with the sides that can be serving at it. */
function reachable(match, from) {
  const found = new Map();
  for (const waiting = [from]; waiting.length > 0;) {
    const state = waiting.pop();
    for (const side of ['A', 'B']) {
      const next = stateAfter(match, 1, state, side);
      if (!found.has(key(next)) && !next.winner) waiting.push(next);
      found.set(key(next), [...(found.get(key(next)) ?? []), `${side}1`].sort());
    }
  }
  return found;
}

test.each(SYSTEMS)('to %i with cap %i, a score can be set exactly if it can occur', (pointsPerGame, cap) => {
  const match = matchOf('singles', { pointsPerGame, cap });
  for (const script of ['', 'A*9 B*3', `B*${pointsPerGame - 1}`, `AB*${pointsPerGame - 1}`]) {
    const played = gameOf(script, match);
    const from = presentState(played);
    const settable = new Map();
    for (let scoreA = 0; scoreA <= cap + 1; scoreA++) {
      for (let scoreB = 0; scoreB <= cap + 1; scoreB++) {
        const to = { scoreA, scoreB };
        if (scoreProblem(match, from, to)) continue;
        const reached = serversAt(match, from, to).map((serverId) => {
          const service = { serverId, receiverId: serverId === 'A1' ? 'B1' : 'A1' };
          const rallies = [...played.rallies, ...fillUpTo(match, from, to, stamp, service)];
          const state = presentState(replayMatch(match, [{ id: 'g', ...OPENING, rallies }]).games[0]);
          return key(state) === key(to) ? state.serverId : key(state);
        });
        settable.set(key(to), reached);
      }
    }
    expect(Object.fromEntries(settable)).toEqual(Object.fromEntries(reachable(match, from)));
  }
});

test.each([
  ['5:', { code: 'notNumber' }],
  ['5.5:4', { code: 'notNumber' }],
  ['1e1:4', { code: 'notNumber' }],
  ['-6:4', { code: 'notNumber' }],
  ['4:9', { code: 'falls', score: score('5:3') }],
  ['5:3', { code: 'same' }],
  ['31:29', { code: 'overCap', cap: 30 }],
  ['30:30', { code: 'overCap', cap: 30 }],
  ['25:10', { code: 'pastEnd', score: score('21:10') }],
  ['22:25', { code: 'pastEnd', score: score('22:24') }],
  ['　１１:07 ', null],
])('from 5–3, the typed score %s gives %j', (typed, problem) => {
  expect(scoreProblem(matchOf(), score('5:3'), score(typed))).toEqual(problem);
});

test('a result must end the game', () => {
  expect(
    ['0:0', '21:20', '23:20', '30:29'].map((typed) => resultProblem(matchOf(), score(typed))?.code),
  ).toEqual(['unfinished', 'unfinished', 'pastEnd', undefined]);
});

test('a game joined late, with the true server and receiver, goes on as if every rally had been entered', () => {
  const match = matchOf('doubles', { bestOf: 1 });
  const winners = fc.array(fc.constantFrom('A', 'B'), { minLength: 59, maxLength: 59 });
  fc.assert(
    fc.property(winners, fc.nat(), (sides, chance) => {
      const { states } = gameOf(sides.join(''), match);
      const joinedAt = 1 + (chance % (states.length - 1));
      const { scoreA, scoreB, serverId, receiverId } = states[joinedAt];
      const late = gameOf(
        `=${scoreA}-${scoreB}/${serverId}/${receiverId} ${sides.slice(joinedAt).join('')}`,
        match,
      );
      expect(late.states.slice(joinedAt)).toEqual(states.slice(joinedAt));
    }),
    { seed: 12, numRuns: 200 },
  );
});

test('after a missed run by one side, the preselected service is the true one', () => {
  const match = matchOf('doubles');
  const { serverId, receiverId } = presentState(gameOf('B*4'));
  expect(likelyService(match, openingState(match, OPENING, 1), score('0:4'))).toEqual({
    serverId,
    receiverId,
  });
  expect(serversAt(match, LOVE_ALL, score('0:4'))).toEqual(['B1', 'B2']);
});

test('an edit before a Set score shifts it, and its players serve from the court of the new score', () => {
  const { match, games } = scripted(matchOf('doubles'), 'A =6-3/A2/B2');
  const stateOf = (rallies) => presentState(replayMatch(match, [{ ...games[0], rallies }]).games[0]);
  const service = { serverId: 'A2', receiverId: 'B2' };
  expect(stateOf(games[0].rallies)).toMatchObject({
    ...service,
    scoreA: 6,
    rightCourt: { A: 'A2', B: 'B2' },
  });
  expect(stateOf(games[0].rallies.slice(1))).toMatchObject({
    ...service,
    scoreA: 5,
    rightCourt: { A: 'A1', B: 'B1' },
  });
});

test('the side that won the last point serves, whichever way round the service is stored', () => {
  const { match, games } = scripted(matchOf('doubles'), '=6-3/A2/B2');
  games[0].rallies.at(-1).serviceAfter = { serverId: 'B2', receiverId: 'A2' };
  expect(presentState(replayMatch(match, games).games[0])).toMatchObject({
    serverId: 'A2',
    receiverId: 'B2',
  });
});

test('each Set score is one step, even next to another', () => {
  expect(stepsOf(gameOf('A =3-2 =5-2 B').rallies).map(({ rallies }) => rallies.length)).toEqual([1, 4, 2, 1]);
});
