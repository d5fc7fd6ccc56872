import { player } from '@/testing/samples';
import { shownNames } from './shown-names';

const shown = (...pairs) => [
  ...shownNames(pairs.map(([name, team], at) => player(String(at), name, team))).values(),
];

test('only players who share a name are shown with their team', () => {
  expect(shown(['Ann', 'North'], ['ANN', 'South'], ['Ann', ''], ['Bea', 'North'])).toEqual([
    'Ann (North)',
    'ANN (South)',
    'Ann',
    'Bea',
  ]);
  expect(shown(['山田　太郎', '北'], ['山田太郎', '南'])).toEqual(['山田　太郎 (北)', '山田太郎 (南)']);
});

test('right-to-left names and teams are isolated from the line around them', () => {
  expect(shown(['דן', ''], ['علي', 'نادي'], ['علي', 'North'])).toEqual([
    '\u200E\u2068דן\u2069',
    '\u200E\u2068علي\u2069 (\u200E\u2068نادي\u2069)',
    '\u200E\u2068علي\u2069 (North)',
  ]);
});
