import { matchOf, player, replayed, scripted } from '@/testing/samples';
import { wordsFor } from '@/testing/words';
import { isolated } from './isolate';
import { resultsText } from './result-text';

const PLAYERS = [
  player('A1', 'Ann', 'North'),
  player('A2', 'Amy', 'North'),
  player('B1', 'Bea', 'South'),
  player('B2', '<b>', 'West'),
];
const play = (format, change, ...games) =>
  replayed(scripted(matchOf(format, { title: 'Open', ...change }), ...games));

test('results of one day and title share a heading, and each says how it ended', () => {
  const records = [
    play('doubles', {}, 'B*15 A*21', 'A*17 B*21', 'B*21'),
    play('singles', { ending: { kind: 'retired', side: 'A' } }, 'A*21', []),
    play('singles', { ending: { kind: 'walkover', side: 'B' } }, []),
    play('singles', { date: '2026-03-31', title: '' }, 'A*3'),
  ];
  expect(resultsText(wordsFor(PLAYERS), records)).toBe(`2026-04-01 · Open
Ann / Amy (North) vs Bea / <b> (South / West)
21–15, 17–21, 0–21
Winner: Bea / <b>

Ann (North) vs Bea (South)
21–0 · Ann retired
Winner: Bea

Ann (North) vs Bea (South)
Walkover
Winner: Ann

2026-03-31
Ann (North) vs Bea (South)
3–0 · In progress`);
});

test('between namesakes the winner is named with the team', () => {
  const words = wordsFor([player('A1', 'Ann', 'North'), player('B1', 'Ann', 'South')]);
  expect(resultsText(words, [play('singles', { bestOf: 1 }, 'B*21')])).toContain('Winner: Ann (South)');
});

test('only right-to-left text is isolated', () => {
  for (const name of ['Núñez', '髙橋 𠮷', 'สมชาย', '🏸']) expect(isolated(name)).toBe(name);
  for (const name of ['محمد', 'דוד 2']) expect(isolated(name)).toBe(`\u200E\u2068${name}\u2069`);
});
