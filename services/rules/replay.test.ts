import { hasReference, referenceJson } from '@/testing/reference';
import { matchOf, replayed, scripted, WHEN } from '@/testing/samples';
import { judge } from './judge';
import { pauseBefore, pauseIn } from './pauses';
import { CAP_CHOICES } from './play';
import {
  acceptsRallies,
  endingKinds,
  gamesInResult,
  gameToScore,
  nextGameServer,
  presentState,
  stakesFor,
} from './progress';
import { replayMatch } from './replay';
import { undoableStep } from './steps';

const play = (change, ...games) => replayed(scripted(matchOf('singles', change), ...games));
const scores = (record) => record.games.map(({ game }) => `${game.scoreA}-${game.scoreB} ${game.winnerSide}`);

test.each([
  [21, 30],
  [15, 24],
  [11, 20],
])('a game to %i needs a lead of two, up to the default cap of %i', (pointsPerGame, cap) => {
  const system = { pointsPerGame, cap: CAP_CHOICES[pointsPerGame][0] };
  expect(scores(play(system, `B*${pointsPerGame - 2} A*${pointsPerGame}`))).toEqual([
    `${pointsPerGame}-${pointsPerGame - 2} A`,
  ]);
  expect(scores(play(system, `AB*${pointsPerGame - 1} A`))).toEqual([
    `${pointsPerGame}-${pointsPerGame - 1} null`,
  ]);
  expect(scores(play(system, `AB*${cap - 1}`))).toEqual([`${cap - 1}-${cap - 1} null`]);
  expect(scores(play(system, `AB*${cap - 1} B`))).toEqual([`${cap - 1}-${cap} B`]);
});

test('the match ends with the second game won, or the only one', () => {
  expect(play({}, 'A*21', 'B*21').match).toMatchObject({ status: 'in_progress', winnerSide: null });
  expect(play({}, 'A*21', 'B*21', 'B*21').match).toMatchObject({ status: 'completed', winnerSide: 'B' });
  expect(play({ bestOf: 1 }, 'A*21').match).toMatchObject({ status: 'completed', winnerSide: 'A' });
});

test('an abandoned match has no winner and no next game', () => {
  expect(play({ status: 'abandoned' }, 'A*21', 'A*21').match).toMatchObject({
    status: 'abandoned',
    winnerSide: null,
  });
  expect(nextGameServer(play({ status: 'abandoned' }, 'A*21'))).toBeNull();
});

test.each(['retired', 'disqualified'])(
  'a side that has %s loses whatever the score, and its rallies count',
  (kind) => {
    const record = play({ ending: { kind, side: 'A' } }, 'A*21', 'A*20');
    expect(record.match).toMatchObject({ status: 'completed', winnerSide: 'B' });
    expect([record.games[1].countedRallies, acceptsRallies(record, record.games[1])]).toEqual([20, false]);
  },
);

test('a retirement lapses once the rallies decide the match, and a disqualification stands', () => {
  const decided = (kind) => play({ ending: { kind, side: 'A' } }, 'A*21', 'A*21').match;
  expect(decided('retired')).toMatchObject({ winnerSide: 'A', ending: null });
  expect(decided('disqualified')).toMatchObject({ winnerSide: 'B' });
});

test('a walkover is on offer only before the first rally', () => {
  expect(
    [play({}, ''), play({}, 'A*21', '')].map((record) => endingKinds(record).includes('walkover')),
  ).toEqual([true, false]);
});

test('a game without rallies is in the result only while the match goes on', () => {
  const changes = [{}, { status: 'abandoned' }, { ending: { kind: 'retired', side: 'B' } }];
  expect(changes.map((change) => gamesInResult(play(change, 'A*21', '')).length)).toEqual([2, 1, 1]);
});

test('in a match changed to one game, later games never count, even if the first is unfinished', () => {
  const record = play({ bestOf: 1 }, 'A*20', 'B*21', 'B*21');
  expect([record.match.status, ...record.games.map(({ isCounted }) => isCounted)]).toEqual([
    'in_progress',
    true,
    false,
    false,
  ]);
});

test('an interval lasts 60 s from its rally, and a break 120 s, until the next rally', () => {
  function secondsOf(...games) {
    const record = play({}, ...games);
    const pause = pauseIn(record, record.games.at(-1));
    return pause && (pause.endsAt - Date.parse(WHEN)) / 1000;
  }
  expect([secondsOf('A*11'), secondsOf('A*21'), secondsOf('A*21', '')]).toEqual([60, 120, 120]);
  expect([secondsOf(''), secondsOf('A*12'), secondsOf('A*21', 'B'), secondsOf('A*21', 'A*21')]).toEqual([
    null,
    null,
    null,
    null,
  ]);
});

test('at 29-all both sides have a game point, and for the side a game up it is match point', () => {
  const record = play({}, 'A*21', 'AB*29');
  expect(['A', 'B'].map((side) => stakesFor(record, presentState(record.games[1]), side))).toEqual([
    'matchPoint',
    'gamePoint',
  ]);
});

test('the interval changes ends only in the last possible game', () => {
  const pause = (...games) => pauseBefore(play({}, ...games).games.at(-1));
  expect([pause('A*11'), pause('A*11 B*11'), pause('A*21', ''), pause('A*21', 'B*21', 'B*11')]).toEqual([
    'interval',
    null,
    'changeEnds',
    'intervalAndEnds',
  ]);
});

describe('after a correction', () => {
  test('rallies past the end of a game stay, uncounted and safe from undo', () => {
    const [played] = play({}, 'A*21 B B').games;
    expect([played.rallies.length, played.countedRallies, played.game.scoreB]).toEqual([23, 21, 0]);
    expect(undoableStep(played)).toBeUndefined();
  });

  test('a game past the deciding one stays, uncounted', () => {
    const record = play({}, 'A*21', 'A*21', 'B*21');
    expect(record.gamesWon).toEqual({ A: 2, B: 0 });
    expect(record.games[2]).toMatchObject({ isCounted: false, countedRallies: 0, rallies: { length: 21 } });
  });

  test('scoring opens the latest unfinished game', () => {
    expect(gameToScore(play({}, 'A*20', 'B*21')).game.index).toBe(1);
    expect(gameToScore(play({}, 'A*20', 'B*3')).game.index).toBe(2);
  });

  test('a new winner of a game serves first in the next', () => {
    expect(play({}, 'B*21', '').games[1].game).toMatchObject({ firstServerId: 'B1', firstReceiverId: 'A1' });
  });
});

(hasReference ? describe : describe.skip)('against the reference data', () => {
  test('every server, receiver, court, end, score and interval of the service traces', () => {
    let checked = 0;
    for (const { format, games, ...system } of referenceJson('service-traces.json')) {
      const facts = games.map(({ firstServer, firstReceiver, rallies }, at) => ({
        id: String(at),
        firstServerId: firstServer,
        firstReceiverId: firstReceiver,
        rallies: rallies.map((line) => ({ hitterId: null, pointTo: line.split(' ')[4] })),
      }));
      const record = replayMatch(matchOf(format, system), facts);
      const lines = record.games.map(({ states, rallies }) =>
        rallies.map(({ pointTo }, at) => {
          const [before, after] = states.slice(at);
          const ends = before.endsChanged ? 'changed' : 'start';
          return `${before.serverId} ${before.receiverId} ${before.serviceCourt} ${ends} ${pointTo} ${after.scoreA}-${after.scoreB}${after.atInterval ? ' interval' : ''}`;
        }),
      );
      expect(lines).toEqual(games.map((game) => game.rallies));
      checked += lines.flat().length;
    }
    expect(checked).toBe(5830);
  });

  test('every call and score of the ShuttleSet matches', () => {
    const { matches, games, rallies } = referenceJson('shuttleset-backup.json');
    let judged = 0;
    for (const match of matches) {
      const own = games.filter(({ matchId }) => matchId === match.id);
      const facts = own.map((game) => ({
        ...game,
        rallies: rallies.filter(({ gameId }) => gameId === game.id),
      }));
      const record = replayMatch({ ...match, status: 'in_progress', winnerSide: null }, facts);
      expect(record.match).toEqual({ ...match, ending: null });
      expect(record.games.map(({ game }) => game)).toEqual(own);
      record.games.forEach((played, at) => {
        expect(played.rallies).toEqual(facts[at].rallies);
        for (const rally of played.rallies.filter(({ hitterId }) => hitterId)) {
          const tap =
            rally.landing === 'net' ? null : { spot: { x: rally.landingX, y: rally.landingY }, tolerance: 0 };
          const entry = { hitterId: rally.hitterId, shotType: rally.shotType, tap, calledOut: false };
          expect(rally).toMatchObject(judge(match, played.states[rally.seq - 1], entry).call);
          judged++;
        }
      });
    }
    expect(judged).toBe(2578 - 151);
  });
});
