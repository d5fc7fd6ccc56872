import * as fc from 'fast-check';
import { shortNames } from './shortening';

test.each([
  [['佐々木 翔太', '佐々木 健太'], 6, ['佐々木 翔太', '佐々木 健太']],
  [['佐々木 翔太', '佐々木 健太', '田中 一郎'], 3, ['翔太', '健太', '田中']],
  [['佐々木翔太', '佐々木健太'], 3, ['…翔太', '…健太']],
  [['佐々木　翔太', '佐々木　健太', '田中　翔太'], 3.5, ['佐 翔太', '健太', '田中']],
  [['Anthony Sinisuka GINTING', 'Kento MOMOTA'], 10, ['Anthony Sinisuka', 'Kento MOMOTA']],
  [['Ann Lee (North)', 'Ann Lee (South)'], 6.5, ['Lee (North)', 'Lee (South)']],
  [['Ann Lee (North)', 'Ann Lee (South)'], 3, ['No…', 'So…']],
  [['Christopher de Montgomery', 'Bo'], 4, ['Chris…', 'Bo']],
])('%j in %d ems read %j', (names, room, short) => {
  expect(shortNames(names, room)).toEqual(short);
});

test('different names never read alike, however narrow the label', () => {
  const part = fc.constantFrom(
    '佐々木',
    '佐藤',
    '翔太',
    '健太',
    'Christo',
    'Christian',
    'POPOV',
    'Lee',
    '(North)',
    '(North High)',
  );
  const name = fc
    .tuple(fc.array(part, { minLength: 1, maxLength: 3 }), fc.constantFrom(' ', ''))
    .map(([parts, gap]) => parts.join(gap));
  const lineup = fc.uniqueArray(name, {
    minLength: 4,
    maxLength: 4,
    selector: (text) => text.replaceAll(' ', ''),
  });
  fc.assert(
    fc.property(lineup, fc.integer({ min: 2, max: 12 }), (names, room) => {
      expect(new Set(shortNames(names, room)).size).toBe(4);
    }),
    { seed: 12, numRuns: 1000 },
  );
});
