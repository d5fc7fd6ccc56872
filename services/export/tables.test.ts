import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';
import { contentsOf, deviceWith, restoreFile } from '@/testing/device';
import { hasReference, referenceBytes, referenceJson } from '@/testing/reference';
import { matchOf, player, replayed, scripted, shotAt } from '@/testing/samples';
import { wordsFor } from '@/testing/words';
import { tableFile, tableFileName, tableLines } from './tables';

const play = (change, ...games) => replayed(scripted(matchOf('singles', change), ...games));
const fileOf = (name, records, words = wordsFor()) =>
  tableFile(
    words,
    name,
    records.map((record) => tableLines(words, name, record)),
  );
const rowsOf = (...table) => parse(fileOf(...table), { bom: true, columns: true });
const named = (name, team = '') => wordsFor([player('A1', name, team), player('B1', 'Bob')]);

/** A player's figures, from nothing but the rows. */
function countedFrom(rows, name) {
  const figures = {
    points: {},
    ownErrors: {},
    shots: {},
    serving: [0, 0],
    receiving: [0, 0],
    attack: Array.from({ length: 9 }, () => [0, 0]),
    defence: Array(9).fill(0),
  };
  const add = (counts, key) => (counts[key] = (counts[key] ?? 0) + 1);
  const own = rows.filter((row) => [row['Side A'], row['Side B']].includes(name));
  for (const row of own) {
    const isWon = row[`Side ${row['Winning side']}`] === name;
    const [outcome, at] = isWon ? ['won', 0] : ['lost', 1];
    const isOwn = row.Hitter === name;
    add(figures.points, outcome);
    add(figures.points, row.Hitter ? `${isOwn ? 'own' : 'opponent'}${row.Outcome}s` : `${outcome}Unrecorded`);
    figures[row.Server === name ? 'serving' : 'receiving'][at]++;
    if (isOwn && row['Error kind']) add(figures.ownErrors, row['Error kind'].toLowerCase());
    if (isOwn && row.Shot) (figures.shots[row.Shot.split(' ')[0].toLowerCase()] ??= [0, 0])[at]++;
    if (isOwn && row.Zone) figures.attack[row.Zone][at]++;
    if (!isOwn && row.Outcome === 'Winner') figures.defence[Number(row.Zone) + 2 - 2 * (row.Zone % 3)]++;
  }
  return { ...figures, matches: new Set(own.map((row) => row['Match ID'])).size };
}

(hasReference ? test : test.skip)(
  'the ShuttleSet files, read by another parser, give the expected totals',
  async () => {
    const { repository } = await deviceWith();
    await restoreFile(repository, referenceBytes('shuttleset-backup.json'));
    const { players, records } = await contentsOf(repository);
    const [matches, rallies] = ['matches', 'rallies'].map((name) => rowsOf(name, records, wordsFor(players)));
    expect([matches.length, rallies.length]).toEqual([31, 2578]);
    for (const [name, { strong, weak, ...expected }] of Object.entries(
      referenceJson('shuttleset-expected.json'),
    )) {
      expect(countedFrom(rallies, name)).toEqual(expected);
      const points = ['A', 'B'].flatMap((side) =>
        matches
          .filter((row) => row[`Side ${side}`] === name)
          .flatMap((row) => [1, 2, 3].map((game) => Number(row[`Game ${game} ${side}`]))),
      );
      expect(points.reduce((sum, each) => sum + each)).toBe(expected.points.won);
    }
  },
);

test('a file starts with one byte-order mark and one header, in the app’s language', () => {
  const record = play({}, [shotAt('A1', 0.5, 0.9)]);
  const lines = fileOf('rallies', [record, play({}, []), record], wordsFor(undefined, 'ja')).split('\r\n');
  expect(lines).toEqual([
    expect.stringMatching(/^\uFEFF試合ID,日付,/),
    expect.stringContaining('スマッシュ,エース'),
    lines[1],
    '',
  ]);
});

test('a spot is in metres, and a negative one is a plain number', () => {
  expect(fileOf('rallies', [play({}, [shotAt('B1', -0.1, -0.02, 'clear')])])).toContain(
    ',1,1,1,0,Player A1,A,A,Player B1,,B,Clear,Error,Wide,-0.61,-0.268,8,0\r\n',
  );
});

test('a filled rally is marked and has no server or score, and an uncounted one has no row', () => {
  const rows = rowsOf('rallies', [play({}, '=20-0 A B')]);
  expect(rows).toHaveLength(21);
  expect(rows[19]).toMatchObject({
    Filled: '1',
    Server: '',
    'Server side': '',
    'Score A': '',
    'Score B': '',
    'Winning side': 'A',
  });
  expect(rows[20]).toMatchObject({ Filled: '0', Server: 'Player A1', 'Score A': '21', 'Score B': '0' });
});

test('a retirement by the side that leads names both sides, and a game never begun has no score', () => {
  expect(rowsOf('matches', [play({ ending: { kind: 'retired', side: 'A' } }, 'B*4 A*21', [])])).toMatchObject(
    [
      {
        'Winning side': 'B',
        Ending: 'Retired',
        'Ending side': 'A',
        'Games A': '1',
        'Game 1 A': '21',
        'Game 1 B': '4',
        'Game 2 A': '',
      },
    ],
  );
});

test.each(['=1+1', '+1', '-1', '@A1', '＝1+1', '=1+1\nmore', '3-2'])(
  '%j stays text in every column',
  (text) => {
    const record = play({ title: text, note: text }, [shotAt('A1', 0.5, 0.9)]);
    const [[match], [rally]] = ['matches', 'rallies'].map((name) =>
      rowsOf(name, [record], named(text, text)),
    );
    expect([match.Title, match.Note, match['Side A'], match['Team A'], rally.Server, rally.Hitter]).toEqual(
      Array(6).fill(`'${text}`),
    );
  },
);

test('any note comes back as it was typed', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'a",;\r\n 髙𠮷<') }), (rest) => {
      expect(rowsOf('matches', [play({ note: `x${rest}` }, 'A')])).toMatchObject([{ Note: `x${rest}` }]);
    }),
    { seed: 14, numRuns: 50 },
  );
});

test('a file’s name holds only what any file system takes', () => {
  const nameFor = (matches) => tableFileName(named('../山田 太郎: <b>'), 'rallies', matches, '2026-05-05');
  expect(nameFor([matchOf()])).toBe('badminton-rallies-2026-04-01-山田太郎b-Bob.csv');
  expect(nameFor([matchOf(), matchOf()])).toBe('badminton-rallies-2026-05-05.csv');
});
