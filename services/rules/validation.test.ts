import { matchOf, OPENING, player } from '@/testing/samples';
import { confirmsErase, playerProblem, setupProblem } from './validation';

const existing = [player('1', '山田　太郎', 'North'), player('2', 'ヤマモト'), player('3', 'Player Three')];

test.each([
  ['山田太郎', 'ＮＯＲＴＨ', 'playerExists'],
  [' 山田 太郎\u200B ', 'north ', 'playerExists'],
  ['ﾔﾏﾓﾄ', '', 'playerExists'],
  ['山田太郎', 'South', null],
  ['Player', 'Three', null],
  ['　 ', '', 'nameMissing'],
  ['𠮷'.repeat(40), '', null],
  ['𠮷'.repeat(41), '', 'nameTooLong'],
  ['x', 'y'.repeat(41), 'teamTooLong'],
])('the player %j of %j gives %s', (name, team, problem) => {
  expect(playerProblem({ id: 'new', name, team }, existing)).toBe(problem);
});

test.each([
  [{}, null],
  [{ sideB: ['B1'] }, 'needDoubles'],
  [{ format: 'singles' }, 'needSingles'],
  [{ sideB: ['B1', 'A2'] }, 'playerTwice'],
  [{ title: 'x'.repeat(61) }, 'titleTooLong'],
  [{ date: '2026-02-30' }, 'badDate'],
  [{ date: '0027-01-06' }, 'badYear'],
  [{ cap: 20 }, 'badCap'],
  [{ firstReceiverId: 'A2' }, 'badOpening'],
])('a doubles setup with %j gives %s', (change, problem) => {
  expect(setupProblem({ ...matchOf('doubles'), ...OPENING, ...change })).toBe(problem);
});

test('the erase word may be in either case, or full-width', () => {
  expect(['DELETE', 'delete ', 'ＤＥＬＥＴＥ', 'ｄｅｌｅｔｅ', 'delet', ''].map(confirmsErase)).toEqual([
    true,
    true,
    true,
    true,
    false,
    false,
  ]);
});
