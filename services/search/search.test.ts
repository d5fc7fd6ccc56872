import * as fc from 'fast-check';
import { player } from '@/testing/samples';
import { byName, playerTexts } from './players';
import { searchIn } from './search';

const PLAYERS = [
  ['Kento MOMOTA', 'NTT East'],
  ['Alice Brown', 'North'],
  ['Alice Green', 'South'],
  ['Brian Northcote', 'South'],
  ['Ann O’Neil', ''],
  ['José Núñez', 'Málaga'],
  ['Jan Ø. Jørgensen', ''],
  ['Nguyễn Tiến Đạt', ''],
  ['CHOU Tien-Chen', ''],
  ['髙橋 礼華', '西高校'],
  ['山崎　太郎', '緑ヶ丘'],
  ['渡邊 勇大', ''],
  ['𠮷田 葛\u{E0100}子', ''],
  ['桃田 賢斗', ''],
  ['ゴトウ', ''],
  ['コトウ', ''],
  ['はんだ', ''],
  ['パンダ', ''],
  ['안세영', ''],
].map(([name, team]) => player(name, name, team));

const search = searchIn(PLAYERS, playerTexts, 'bestFirst');
const found = (query) => search(query).map(({ name }) => name);

test.each([
  ['word order', 'momota kento', ['Kento MOMOTA']],
  ['word order', 'chen chou tien', ['CHOU Tien-Chen']],
  ['word order', 'Momota, Kento', ['Kento MOMOTA']],
  ['word order', '賢斗桃田', ['桃田 賢斗']],
  ['name and team', 'alice north', ['Alice Brown']],
  ['name and team', 'sou ali', ['Alice Green']],
  ['name and team', '西高　高橋', ['髙橋 礼華']],
  ['swapped letters', 'alcie', ['Alice Brown', 'Alice Green']],
  ['swapped letters', 'cohu', ['CHOU Tien-Chen']],
  ['swapped letters', 'alcie nroth', ['Alice Brown']],
  ['a wrong or missing letter', 'momoda', ['Kento MOMOTA']],
  ['a wrong or missing letter', 'alice gren', ['Alice Green']],
  ['a wrong or missing letter', '桃田健斗', ['桃田 賢斗']],
  ['accents', 'nunez', ['José Núñez']],
  ['accents', 'malaga', ['José Núñez']],
  ['accents', 'kénto', ['Kento MOMOTA']],
  ['accents', 'jorg', ['Jan Ø. Jørgensen']],
  ['accents', 'dat', ['Nguyễn Tiến Đạt']],
  ['variant kanji', '高橋', ['髙橋 礼華']],
  ['variant kanji', '山﨑', ['山崎　太郎']],
  ['variant kanji', '渡邉', ['渡邊 勇大']],
  ['variant kanji', '吉田', ['𠮷田 葛\u{E0100}子']],
  ['variant kanji', '葛子', ['𠮷田 葛\u{E0100}子']],
  ['kana', 'ごとう', ['ゴトウ']],
  ['kana', 'ことう', ['コトウ']],
  ['kana', 'ﾊﾟ', ['パンダ']],
  ['kana', 'ハ', ['はんだ']],
  ['kana', 'ケ丘', ['山崎　太郎']],
  ['blanks, width and punctuation', '山崎太', ['山崎　太郎']],
  ['blanks, width and punctuation', ' ＫＥＮＴＯ ', ['Kento MOMOTA']],
  ['blanks, width and punctuation', "o'n", ['Ann O’Neil']],
  ['blanks, width and punctuation', 'tienchen', ['CHOU Tien-Chen']],
  ['another script', '세영', ['안세영']],
])('search sees through %s: %s', (_, query, names) => {
  expect(found(query)).toEqual(names);
});

test.each(['zzzz', 'alice malaga', '鈴木', '[*'])('%s finds nobody', (query) => {
  expect(found(query)).toEqual([]);
});

test('a blank query gives everyone', () => {
  expect(search('　 ')).toBe(PLAYERS);
});

test('the start of a name comes first, then the rest of a name, then a team', () => {
  expect(found('an')).toEqual(['Ann O’Neil', 'Brian Northcote', 'Jan Ø. Jørgensen']);
  expect(found('north')).toEqual(['Brian Northcote', 'Alice Brown']);
});

test('a list can keep its own order', () => {
  expect(searchIn(PLAYERS, playerTexts, 'asGiven')('north')).toEqual([PLAYERS[1], PLAYERS[3]]);
});

test('names are sorted without regard to case, accents or kana', () => {
  const names = ['adam', 'Émile', 'Eve', 'Zoe', 'アベ', 'いとう', 'ウエダ'];
  expect(byName([...names].reverse().map((name) => ({ name })))).toEqual(names.map((name) => ({ name })));
});

test('a player is found by their words in any order, and with any two neighbouring letters swapped', () => {
  const words = fc.array(fc.stringMatching(/^[a-z]{3,9}$/), { minLength: 3, maxLength: 3 });
  fc.assert(
    fc.property(words, fc.nat(), ([given, family, team], pick) => {
      const wanted = player('wanted', `${given} ${family}`, team);
      const among = searchIn([...PLAYERS, wanted], playerTexts, 'bestFirst');
      const at = pick % (family.length - 1);
      const slip = family.slice(0, at) + family[at + 1] + family[at] + family.slice(at + 2);
      expect(among(`${team} ${family} ${given}`)).toContain(wanted);
      expect(among(`${slip} ${team} ${given}`)).toContain(wanted);
    }),
    { seed: 1 },
  );
});
