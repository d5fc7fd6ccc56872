import * as fc from 'fast-check';
import { player } from '@/testing/samples';
import { MAX_LINES, readPastedList } from './pasted-list';
import { findTeam, teamsOf } from './teams';

const PLAYERS = [
  player('1', 'Ann', 'North'),
  player('2', '山田　太郎', '西高校'),
  player('3', 'Cy', 'ＮＯＲＴＨ'),
  player('4', 'Di'),
];

const read = (text, defaultTeam = '') => readPastedList(text, defaultTeam, PLAYERS);
const pairs = (...list) => read(...list).map(({ name, team }) => `${name}|${team}`);

test.each([
  ['a spreadsheet', 'Bea\tEast\r\nEve\t\r\n\t\r\n'],
  [
    'a spreadsheet with headings, numbers and more columns',
    'No.\tName\tTeam\n1\tBea\tEast\t3rd year\n2\tEve\t\t1st year',
  ],
  ['Japanese headings', '氏名\t所属\nBea\tEast\nEve'],
  ['a CSV file', '\uFEFF"Bea","East"\nEve,\n,\n'],
  ['a chat', ' Bea ,  East \n\n　Eve　\n'],
  ['Japanese commas', 'Bea、East\nEve，'],
  ['a numbered list', '1. Bea, East\n２）Eve'],
  ['a list with bullets', '- Bea, East\r・Eve'],
])('a list pasted from %s gives the same players', (_, text) => {
  expect(pairs(text)).toEqual(['Bea|East', 'Eve|']);
});

test.each([
  ['Lee, Bea\tEast', 'Lee, Bea|East'],
  ['"Lee, Bea", East', 'Lee, Bea|East'],
  ['"Bee" Lee, East', '"Bee" Lee|East'],
  ['ジョン・スミス', 'ジョン・スミス|'],
  ['=1+1, 2年3組', '=1+1|2年3組'],
])('%s keeps its punctuation', (text, pair) => {
  expect(pairs(text)).toEqual([pair]);
});

test('the default team goes only to lines without one', () => {
  expect(pairs('Bea, East\nEve', ' North ')).toEqual(['Bea|East', 'Eve|North']);
});

test('each line says what adding it would do', () => {
  const lines = read(`ann, north\n山田太郎\t西高校\nAnn\n\nANN\n, North\n${'x'.repeat(41)}\nBea, Eve, Flo`);
  expect(
    lines.map(({ number, verdict, problem, namesake }) => [number, problem ?? verdict, namesake?.id]),
  ).toEqual([
    [1, 'exists', undefined],
    [2, 'exists', undefined],
    [3, 'new', '1'],
    [5, 'repeated', undefined],
    [6, 'nameMissing', undefined],
    [7, 'nameTooLong', undefined],
    [8, 'severalCommas', undefined],
  ]);
});

test('a list past the limit is refused whole', () => {
  expect(read('Bea\n'.repeat(MAX_LINES))).toHaveLength(MAX_LINES);
  expect(read('Bea\n'.repeat(MAX_LINES + 1))).toBeNull();
  expect(read('x'.repeat(1_000_000))).toBeNull();
});

test('any list, pasted a second time, adds nobody', () => {
  const text = fc.string({
    unit: fc.constantFrom(...'aAｂ山1.- 　,、"\t\r\n\u200B\uFEFF'),
    maxLength: 60,
    size: 'max',
  });
  fc.assert(
    fc.property(text, (list) => {
      const newIn = (players) => readPastedList(list, '', players).filter(({ verdict }) => verdict === 'new');
      expect(newIn(newIn([]).map(({ name, team }, at) => player(String(at), name, team)))).toEqual([]);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('teams are compared as names are, and the largest comes first', () => {
  const teams = teamsOf([player('0', 'Al', 'Alpha'), ...PLAYERS]);
  expect(teams.map(({ name, members }) => `${name} ${members.length}`)).toEqual([
    'North 2',
    'Alpha 1',
    '西高校 1',
  ]);
  expect([' north', 'South', null].map((name) => findTeam(teams, name)?.name)).toEqual([
    'North',
    undefined,
    undefined,
  ]);
});
