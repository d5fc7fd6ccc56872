import { AxeBuilder } from '@axe-core/playwright';
import { seeded } from '@/testing/random';
import { matchOf, player, playOut, scripted } from '@/testing/samples';
import { expect, test } from './app';
import { layoutFaults } from './layout-faults';

const NAMES = {
  A1: 'Long Sample Name Of Forty Characters One',
  A2: '長い名前の見本'.repeat(6).slice(0, 40),
  B1: 'W'.repeat(40),
  B2: 'Short',
};
const doubles = (id: string) =>
  matchOf('doubles', { id, title: 'A sample title that runs to the limit of sixty characters 大会' });
const CLUB = {
  players: Object.entries(NAMES).map(([id, name]) => player(id, name, name)),
  matches: [
    scripted(doubles('a-live'), 'B*21', 'AB*10'),
    ...[1, 2, 3].map((seed) => playOut(seeded(seed), doubles(`done-${seed}`))),
  ],
};

// The browser has no system text size, so every text style is enlarged as a phone would at 130%.
const LARGE_TEXT = [
  [34, 42],
  [24, 30],
  [20, 26],
  [18, 24],
  [16, 23],
  [14, 20],
  [12, 16],
  [10, 13],
]
  .map(
    ([size, height]) =>
      `[class*="text-[${size}px]"]:not([data-testid=notice]) { font-size: ${size * 1.3}px !important; line-height: ${height * 1.3}px !important }`,
  )
  .join('\n');

const SCREENS: [string, string[]][] = [
  ['matches', []],
  ['scoring', ['match-a-live']],
  ['interval', ['point-A']],
  ['sheet', ['net', 'hitter-A1']],
  ['menu', ['sheet-cancel', 'menu']],
  ['abandon', ['menu-abandon']],
  ['game-end', ['dialog-cancel', 'sheet-close', ...Array(10).fill('point-A')]],
  ['detail', ['leave', 'match-done-1', 'all-points']],
  ['match-edit', ['edit-match']],
  ['rally-edit', ['back', 'rally-1', 'edit-rally']],
  ['graph', ['back', 'graph', 'progression-1']],
  ['new-match', ['back', 'back', 'new-match', 'slot-A1', 'pick-A1', 'slot-B1', 'pick-B1']],
  ['picker', ['slot-A1']],
  ['players', ['sheet-close', 'back', 'tab-players']],
  ['player-edit', ['edit-player-A1']],
  ['analysis', ['dialog-cancel', 'player-A1']],
  ['filters', ['filters']],
  ['zone', ['sheet-close', 'attack-zone-6']],
  ['compare', ['sheet-close', 'compare']],
  ['settings', ['back', 'back', 'tab-settings']],
  ['erase', ['erase']],
];

for (const [width, height, isLarge] of [
  [320, 568, false],
  [390, 844, false],
  [390, 844, true],
  [844, 390, false],
  [1024, 1366, false],
] as const) {
  for (const locale of ['en-GB', 'ja-JP']) {
    test.describe(`${width}×${height} ${locale}${isLarge ? ' large text' : ''}`, () => {
      test.use({ viewport: { width, height }, locale });

      test('every screen fits, with 40-character names', async ({ app, page }, info) => {
        await app.open(CLUB);
        if (isLarge) await page.addStyleTag({ content: LARGE_TEXT });
        for (const [screen, taps] of SCREENS) {
          for (const testId of taps) {
            await app.tap(testId);
            await app.pause();
          }
          await page.screenshot({ path: info.outputPath(`${screen}.png`) });
          expect.soft([...new Set(await page.evaluate(layoutFaults))], screen).toEqual([]);
          if (width !== 390 || isLarge) continue;
          const { violations } = await new AxeBuilder({ page }).analyze();
          const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
          expect
            .soft(
              serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
              screen,
            )
            .toEqual([]);
        }
      });
    });
  }
}
