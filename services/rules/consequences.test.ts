import { matchOf, replayed, scripted } from '@/testing/samples';
import { consequencesOf, consequencesOfRallies } from './consequences';
import { pointOnly } from './judge';
import { editedRecord } from './match-edit';

const play = (change, ...games) => replayed(scripted(matchOf('doubles', change), ...games));
const ofEdit = (record, edit) => consequencesOf(record, editedRecord(record, edit));
const ofRallies = (record, at, change) =>
  consequencesOfRallies(record, record.games[at].game.id, change(record.games[at].rallies));
const RETIRED = { kind: 'retired', side: 'A' };

test('a deleted rally reopens its game and the match', () => {
  const record = play({}, 'A*21', 'A*21');
  expect(ofRallies(record, 1, (rallies) => rallies)).toBeNull();
  expect(ofRallies(record, 1, (rallies) => rallies.slice(1))).toMatchObject({
    games: [{ after: { index: 2, scoreA: 20, winnerSide: null } }],
    match: { status: 'in_progress' },
    uncounted: null,
  });
});

test('an edit before a Set score shifts it, and one after it does not', () => {
  const record = play({}, 'A =11-7 B');
  expect(ofRallies(record, 0, (rallies) => rallies.slice(1))).toMatchObject({
    setScores: [{ before: { scoreAAfter: 11 }, after: { scoreAAfter: 10, scoreBAfter: 7 } }],
    games: [],
  });
  expect(ofRallies(record, 0, (rallies) => rallies.slice(0, -1))).toBeNull();
});

test('a retirement lapses once an inserted rally, or other rules, decide the match', () => {
  const lapse = { lapsed: RETIRED, match: { winnerSide: 'A', ending: null } };
  const record = play({ ending: RETIRED }, 'A*21', 'A*20');
  expect(ofRallies(record, 1, (rallies) => [{ ...pointOnly('A'), id: 'missed' }, ...rallies])).toMatchObject(
    lapse,
  );
  expect(ofEdit(record, { bestOf: 1 })).toMatchObject({ ...lapse, uncounted: 20 });
  expect(ofEdit(play({ ending: RETIRED }, 'B*21'), { bestOf: 1 })).toMatchObject({ lapsed: RETIRED });
  expect(ofRallies(record, 1, (rallies) => rallies.slice(1))).toBeNull();
});

test('other points or another cap name every game that they change', () => {
  expect(ofEdit(play({}, 'A*21', 'B*16'), { pointsPerGame: 15, cap: 21 })).toMatchObject({
    games: [{ after: { scoreA: 15 } }, { before: { winnerSide: null }, after: { winnerSide: 'B' } }],
    match: null,
    uncounted: 7,
  });
  expect(ofEdit(play({ pointsPerGame: 11, cap: 20, bestOf: 1 }, 'AB*11 BB'), { cap: 11 })).toMatchObject({
    games: [{ after: { scoreA: 11, scoreB: 10 } }],
    match: { winnerSide: 'A' },
  });
  expect(ofEdit(play({}, 'AB*3'), { pointsPerGame: 11, cap: 11, bestOf: 1 })).toBeNull();
});

test('a swap changes the result only across the net, and only once somebody has won', () => {
  const acrossNet = { sideA: ['B1', null], sideB: ['A1', null] };
  const won = play({ bestOf: 1 }, 'A*21');
  expect(ofEdit(won, acrossNet)).toMatchObject({ match: { winnerSide: 'A', sideA: ['B1', 'A2'] } });
  expect(ofEdit(won, { sideA: ['A2', 'A1'] })).toBeNull();
  expect(ofEdit(won, { sideA: ['newcomer', null] })).toBeNull();
  expect(ofEdit(play({}, 'A*5'), acrossNet)).toBeNull();
});
